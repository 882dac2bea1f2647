import {
  formatByteCount,
  formatCount,
  formatDuration,
  formatNumber,
} from "@cropmap/contracts/formatting";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner, type BannerProps } from "../../../ui/Banner.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import type { DownloadProblem } from "./photo-downloader.ts";
import type { PhotoTransfer } from "./usePhotoTransfer.ts";

const PROBLEM_TEXTS: Record<DownloadProblem, Pick<BannerProps, "title" | "message">> = {
  disconnected: {
    title: "The download stopped",
    message: "Check that the drone is on and close by. The copied photos are safe.",
  },
  other_card: {
    title: "Some photos aren't on this card",
    message: "Put in the memory card that was used for the flight.",
  },
  storage_full: {
    title: "This phone is out of space",
    message: "Free some space, or wait for the copied photos to upload. Then download the rest.",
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
  return remainingByteCount > 0 ? `${formatByteCount(remainingByteCount)} left` : "";
}

type TransferProps = PropsWithChildren<{ transfer: PhotoTransfer }>;

function DownloadProgress({ transfer, children }: TransferProps): ReactElement {
  const { photoCount, transferredPhotoCount } = transfer;
  return (
    <Column gap={10} style={styles.progress}>
      <Row isSpread isWrapping>
        <AppText variant="bodyStrong" isTabular>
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
  );
}

function getNotice(transfer: PhotoTransfer): BannerProps | null {
  const { photoCount, otherDevicePhotoCount, hasUncheckedSession, isDownloadComplete, problem } =
    transfer;
  if (problem && !isDownloadComplete) return { tone: "danger", ...PROBLEM_TEXTS[problem] };
  if (hasUncheckedSession)
    return {
      tone: "info",
      title: "The drone may have more photos",
      message: "Switch it on and connect it, so the app can check its card.",
    };
  if (otherDevicePhotoCount > 0)
    return {
      tone: "info",
      title: `${formatCount(otherDevicePhotoCount, "photo")} from another device`,
      message: "Upload them from that device, or import them here from the drone's memory card.",
    };
  if (!isDownloadComplete || photoCount === 0) return null;
  return {
    tone: "success",
    title: `${formatCount(photoCount, "photo")} copied from the drone`,
    message: "You can switch the drone off. The photos stay on its card, too.",
  };
}

interface TransferCardProps extends TransferProps {
  hasImportRow: boolean;
}

/** `children` appear below the progress of an unfinished download. */
export function TransferCard({
  transfer,
  hasImportRow,
  children,
}: TransferCardProps): ReactElement {
  const notice = getNotice(transfer);
  const hasProgress = transfer.photoCount > 0 && !transfer.isDownloadComplete;
  return (
    <>
      {notice && <Banner {...notice} />}
      {(hasProgress || hasImportRow) && (
        <ListCard>
          {hasProgress && <DownloadProgress transfer={transfer}>{children}</DownloadProgress>}
          {hasImportRow && (
            <ListRow
              icon={HardDriveDownload}
              title="Import from memory card"
              subtitle="Fastest for a large flight"
              onPress={transfer.openCardImport}
            />
          )}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { padding: 14 } });
