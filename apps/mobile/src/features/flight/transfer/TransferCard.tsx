import {
  formatByteCount,
  formatCount,
  formatDuration,
  formatNumber,
} from "@cropmap/contracts/formatting";
import { StackActions, useNavigation } from "@react-navigation/native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Download from "lucide-react-native/icons/download";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import Pause from "lucide-react-native/icons/pause";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { FlightMission } from "../../../drone/flight-mission.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner, type BannerProps } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import type { DownloadProblem } from "./photo-downloader.ts";
import type { PhotoTransfer } from "./usePhotoTransfer.ts";

const PROBLEM_TEXTS: Record<DownloadProblem, Pick<BannerProps, "title" | "message">> = {
  disconnected: {
    title: "The download stopped",
    message: "Check that the drone is on and close by. It will go on where it stopped.",
  },
  other_card: {
    title: "Some photos aren't on this card",
    message: "Put in the memory card that was used for the flight.",
  },
  storage_full: {
    title: "This phone is out of space",
    message: "Let the downloaded photos upload, then go on. Their space is reused.",
  },
  unusable_files: {
    title: "Some photos couldn't be read",
    message: "Try again, or import them from the memory card.",
  },
};

function describeRemainder({
  isRunning,
  remainingSeconds,
  remainingByteCount,
}: PhotoTransfer): string {
  if (isRunning && remainingSeconds) return `${formatDuration(remainingSeconds)} left`;
  return remainingByteCount > 0 ? `${formatByteCount(remainingByteCount)} to go` : "";
}

function CardImportRow({ mission }: { mission: FlightMission }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon={HardDriveDownload}
      title="Import from memory card"
      subtitle="The fastest way for a large flight"
      onPress={() => navigate("ImportPhotos", { fieldId: mission.fieldId, missionId: mission.id })}
    />
  );
}

interface TransferCardProps extends PropsWithChildren {
  mission: FlightMission;
  transfer: PhotoTransfer;
}

export function TransferCard({ mission, transfer, children }: TransferCardProps): ReactElement {
  const { photoCount, transferredPhotoCount, hasUncheckedSession, isComplete, problem } = transfer;
  if (isComplete && photoCount > 0)
    return (
      <Banner
        tone="success"
        title={`${formatCount(photoCount, "photo")} copied from the drone`}
        message="You can switch the drone off. The photos stay on its card, too."
      />
    );
  return (
    <>
      {problem && <Banner tone="danger" {...PROBLEM_TEXTS[problem]} />}
      {hasUncheckedSession && (
        <Banner
          tone="info"
          title="The drone may have more photos"
          message="Switch it on and connect it, so the app can check its card."
        />
      )}
      <ListCard>
        {photoCount > 0 && (
          <Column gap={10} style={styles.progress}>
            <Row isSpread isWrapping>
              <AppText variant="bodyStrong">
                {formatNumber(transferredPhotoCount)} of {formatCount(photoCount, "photo")} copied
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {describeRemainder(transfer)}
              </AppText>
            </Row>
            <ProgressBar
              label="Photos copied from the drone"
              progressPct={(transferredPhotoCount / photoCount) * 100}
            />
            {children}
          </Column>
        )}
        <CardImportRow mission={mission} />
      </ListCard>
    </>
  );
}

/** The transfer's next step. */
export function TransferButton({
  transfer,
  variant,
}: {
  transfer: PhotoTransfer;
  variant: "primary" | "secondary";
}): ReactElement {
  const navigation = useNavigation();
  if (transfer.isComplete && transfer.photoCount === 0)
    return <Button label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />;
  if (transfer.isComplete)
    return (
      <Button
        label="Show uploads"
        icon={CloudUpload}
        onPress={() => navigation.navigate("Tabs", { screen: "Uploads" }, { pop: true })}
      />
    );
  if (transfer.isRunning)
    return (
      <Button
        variant="secondary"
        label="Pause download"
        icon={Pause}
        onPress={transfer.stopDownload}
      />
    );
  return (
    <Button
      variant={variant}
      label="Download from drone"
      icon={Download}
      disabledReason={transfer.blocker}
      onPress={transfer.startDownload}
    />
  );
}

const styles = StyleSheet.create({ progress: { padding: 14 } });
