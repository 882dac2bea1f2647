import { formatCount, formatNumber } from "@cropmap/contracts/formatting";
import { compact } from "es-toolkit";
import FolderOpen from "lucide-react-native/icons/folder-open";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import ImageOff from "lucide-react-native/icons/image-off";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../../../ui/EmptyState.tsx";
import { PermissionExplanation } from "../../../ui/PermissionExplanation.tsx";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { formatTimeLeft } from "../../uploads/remaining-time.ts";
import type { ImportOrigin } from "../import-plan.ts";
import type { ScanProgress } from "../scan-files.ts";
import { IMPORT_TITLE, ImportReview, PICK_AGAIN_LABEL } from "./ImportReview.tsx";
import { RejectedFiles } from "./RejectedFiles.tsx";
import { type CardScan, useCardScan } from "./useCardScan.ts";

export function ImportPhotosScreen({ route }: ScreenProps<"ImportPhotos">): ReactElement {
  const origin = route.params ?? {};
  const scan = useCardScan(origin);
  return (
    <>
      <ImportStep scan={scan} origin={origin} />
      {scan.hasRedactedPositions && (
        <PermissionExplanation
          permission="mediaLocation"
          message="A map needs to know where each photo was taken, and Android hides that. Allow photo access in settings, and the card is read again."
          dismissLabel="Not now"
          onDismiss={scan.dismissRedactionNotice}
        />
      )}
    </>
  );
}

function ImportStep({ scan, origin }: { scan: CardScan; origin: ImportOrigin }): ReactElement {
  const { pickCard, isPending, hasFailed, progress, card } = scan;
  const failureBanner = hasFailed && (
    <Banner
      tone="danger"
      title="Couldn't read that folder"
      message="Check that the card is still connected, then choose it again."
    />
  );
  if (card && card.plan.flights.length > 0) {
    return (
      <ImportReview card={card} origin={origin} notice={failureBanner} onPickCard={pickCard} />
    );
  }
  if (progress) return <ScanProgressView {...progress} />;

  const label = card ? PICK_AGAIN_LABEL : "Choose card or folder";
  return (
    <Screen
      title={IMPORT_TITLE}
      hasBackButton
      footer={<Button label={label} icon={FolderOpen} isLoading={isPending} onPress={pickCard} />}
    >
      {failureBanner}
      {card ? (
        <>
          <EmptyState
            illustration={<IconIllustration icon={ImageOff} tone="warning" />}
            title="No drone photos here"
            message="Maps need the original JPEG or TIFF files, with their GPS positions. They are in the card's DCIM folder."
          />
          <RejectedFiles files={card.plan.rejectedFiles} />
        </>
      ) : (
        <EmptyState
          illustration={<IconIllustration icon={HardDriveDownload} />}
          title="Connect the memory card"
          message="Plug in a card reader and choose the DCIM folder. Nothing is deleted from the card."
        />
      )}
    </Screen>
  );
}

function ScanProgressView({
  scannedCount,
  fileCount,
  remainingSeconds,
}: ScanProgress): ReactElement {
  const lines = [
    `${formatNumber(scannedCount)} of ${formatCount(fileCount, "file")} checked`,
    formatTimeLeft(remainingSeconds),
  ];
  return (
    <Screen title={IMPORT_TITLE} hasBackButton>
      <EmptyState
        illustration={<IconIllustration icon={ScanSearch} />}
        title="Looking for flights"
        message={compact(lines).join("\n")}
      >
        <ProgressBar label="Files checked" progressPct={(100 * scannedCount) / (fileCount || 1)} />
      </EmptyState>
    </Screen>
  );
}
