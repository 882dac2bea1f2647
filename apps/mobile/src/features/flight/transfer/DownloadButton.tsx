import Download from "lucide-react-native/icons/download";
import Pause from "lucide-react-native/icons/pause";
import type { ReactElement } from "react";
import { Button } from "../../../ui/Button.tsx";
import type { PhotoTransfer } from "./usePhotoTransfer.ts";

interface DownloadButtonProps {
  transfer: PhotoTransfer;
  variant: "primary" | "secondary";
}

export function DownloadButton({ transfer, variant }: DownloadButtonProps): ReactElement {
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
      label={transfer.transferredPhotoCount > 0 ? "Download the rest" : "Download from drone"}
      icon={Download}
      disabledReason={transfer.blocker}
      onPress={transfer.startDownload}
    />
  );
}
