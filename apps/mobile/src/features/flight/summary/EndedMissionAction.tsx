import { useNavigation } from "@react-navigation/native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { countConfirmedPhotos } from "../../../drone/mission-progress.ts";
import { Button } from "../../../ui/Button.tsx";
import { DownloadButton } from "../transfer/DownloadButton.tsx";
import type { PhotoTransfer } from "../transfer/usePhotoTransfer.ts";
import { isLandingUnreported, type MissionRecord } from "../useMissionRecord.ts";

interface EndedMissionActionProps {
  record: MissionRecord;
  transfer: PhotoTransfer;
}

/** The next step from a mission's photos to its map. */
export function EndedMissionAction({ record, transfer }: EndedMissionActionProps): ReactElement {
  const navigation = useNavigation();
  const { id: missionId, fieldId } = record.mission;
  const hasPhotos = countConfirmedPhotos(record.progress) > 0;
  if (!transfer.isDownloadComplete) return <DownloadButton transfer={transfer} variant="primary" />;
  if (record.missionStatus === "done")
    return (
      <Button
        label="Open map"
        icon={MapIcon}
        onPress={() => navigation.navigate("MapViewer", { fieldId, missionId })}
      />
    );
  if (transfer.otherDevicePhotoCount > 0 || (!hasPhotos && isLandingUnreported(record)))
    return (
      <Button
        label="Import from memory card"
        icon={HardDriveDownload}
        onPress={transfer.openCardImport}
      />
    );
  if (!hasPhotos) return <Button label="Done" onPress={navigation.goBack} />;
  return (
    <Button
      label="Show uploads"
      icon={CloudUpload}
      onPress={() => navigation.navigate("Tabs", { screen: "Uploads" }, { pop: true })}
    />
  );
}
