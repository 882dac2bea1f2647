import { formatByteCount } from "@cropmap/contracts/formatting";
import { useNavigation } from "@react-navigation/native";
import { partition, sumBy } from "es-toolkit";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Eraser from "lucide-react-native/icons/eraser";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactElement } from "react";
import { useSnapshot } from "valtio";
import { useAccount, useSettings } from "../../../account/AccountContext.ts";
import { updateSettings } from "../../../database/records.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { useConfirmation } from "../../../ui/Confirmation.tsx";
import { EmptyState, IconIllustration } from "../../../ui/EmptyState.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { QueryView } from "../../../ui/QueryView.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { SwitchRow } from "../../../ui/SwitchRow.tsx";
import { clearUploadedPhotos } from "../../photos/clear-uploaded-photos.ts";
import { createClearingConfirmation } from "../../photos/clearing-confirmation.ts";
import { estimateRemainingSeconds } from "../remaining-time.ts";
import { findUploadBlocker } from "../upload-blocker.ts";
import { getUploadPhase } from "../upload-phase.ts";
import {
  readUploadSummaries,
  UPLOAD_SUMMARY_TABLES,
  type UploadSummary,
} from "../upload-summaries.ts";
import { useUploads } from "../UploadsProvider.tsx";
import { useUploadAction } from "../useUploadAction.ts";
import { useUploadConditions } from "../useUploadConditions.ts";
import { UploadCard } from "./UploadCard.tsx";

const IMPORT_LABEL = "Import from memory card";

export function UploadsScreen(): ReactElement {
  const navigation = useNavigation();
  const { database } = useAccount();
  const settings = useSettings();
  const { runAction } = useUploadAction();
  const query = useDatabaseQuery({
    queryKey: ["upload-summaries"],
    tables: UPLOAD_SUMMARY_TABLES,
    read: readUploadSummaries,
  });
  const openImport = (): void => navigation.navigate("ImportPhotos", {});

  return (
    <Screen title="Uploads" subtitle="Photos stay on this phone until they are uploaded.">
      <ListCard>
        <SwitchRow
          icon={Wifi}
          title="Upload on Wi-Fi only"
          isOn={settings.isWifiOnly}
          onChange={(isWifiOnly) => runAction(() => updateSettings(database, { isWifiOnly }))}
        />
      </ListCard>
      <QueryView query={query} subject="your uploads" skeletonHeights={[180, 180]}>
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon={CloudUpload} />}
              title="No photos waiting"
              message="Fly a mission, or import the photos of a flight you have already made."
            >
              <Button label={IMPORT_LABEL} icon={HardDriveDownload} onPress={openImport} />
            </EmptyState>
          ) : (
            <>
              <UploadCards summaries={summaries} />
              <StorageActions summaries={summaries} onImport={openImport} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

/** Unfinished missions in upload order, then finished ones from newest to oldest. */
function UploadCards({ summaries }: { summaries: UploadSummary[] }): ReactElement[] {
  const { importer, queue } = useUploads();
  const importStatuses = useSnapshot(importer.statuses);
  const { bytesPerSecond } = useSnapshot(queue.state);
  const blocker = findUploadBlocker(useUploadConditions());
  const remainingSeconds = bytesPerSecond
    ? estimateRemainingSeconds(summaries, importStatuses, bytesPerSecond)
    : [];
  const statuses = summaries.map((summary, index) => ({
    summary,
    blocker,
    importStatus: importStatuses[summary.missionId],
    remainingSeconds: remainingSeconds[index] ?? null,
  }));
  const [finished, unfinished] = partition(
    statuses,
    ({ summary }) => getUploadPhase(summary) === "done",
  );
  return [...unfinished, ...finished.reverse()].map((status) => (
    <UploadCard key={status.summary.missionId} {...status} />
  ));
}

interface StorageActionsProps {
  summaries: UploadSummary[];
  onImport: () => void;
}

function StorageActions({ summaries, onImport }: StorageActionsProps): ReactElement {
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const { runAction } = useUploadAction();
  const clearableByteCount = sumBy(summaries, (summary) => summary.clearableByteCount);

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation(createClearingConfirmation(clearableByteCount));
    if (isConfirmed) runAction(() => clearUploadedPhotos(account));
  }

  return (
    <ListCard>
      <ListRow icon={HardDriveDownload} title={IMPORT_LABEL} onPress={onImport} />
      {clearableByteCount > 0 && (
        <ListRow
          icon={Eraser}
          title="Clear uploaded photos"
          value={formatByteCount(clearableByteCount)}
          trailing={null}
          onPress={confirmClearing}
        />
      )}
    </ListCard>
  );
}
