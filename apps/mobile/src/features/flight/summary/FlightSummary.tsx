import { hasFlightEnded } from "@cropmap/contracts/mission-status";
import type { ReactElement } from "react";
import { LandedMapScreen } from "../map/LandedMapScreen.tsx";
import { RemainingFlightStats } from "../RemainingFlightStats.tsx";
import { DownloadButton } from "../transfer/DownloadButton.tsx";
import { TransferCard } from "../transfer/TransferCard.tsx";
import { usePhotoTransfer } from "../transfer/usePhotoTransfer.ts";
import type { MissionRecord } from "../useMissionRecord.ts";
import { EndedMissionAction } from "./EndedMissionAction.tsx";
import { FlownStats } from "./FlownStats.tsx";
import { OpenMissionActions } from "./OpenMissionActions.tsx";
import { describeOutcome } from "./summary-description.ts";
import { TakeoverButton } from "./TakeoverButton.tsx";

interface SummaryProps {
  record: MissionRecord;
}

function OtherDeviceSummary({ record }: SummaryProps): ReactElement {
  return (
    <LandedMapScreen
      {...describeOutcome(record)}
      record={record}
      footer={<TakeoverButton record={record} />}
    >
      <RemainingFlightStats record={record} />
    </LandedMapScreen>
  );
}

function OpenMissionSummary({ record }: SummaryProps): ReactElement {
  const transfer = usePhotoTransfer(record.mission);
  return (
    <LandedMapScreen
      {...describeOutcome(record)}
      record={record}
      footer={<OpenMissionActions record={record} />}
    >
      {!record.progress.hasReachedEnd && <RemainingFlightStats record={record} />}
      {transfer && (
        <TransferCard
          transfer={transfer}
          hasImportRow={!transfer.isDownloadComplete || transfer.otherDevicePhotoCount > 0}
        >
          <DownloadButton transfer={transfer} variant="secondary" />
        </TransferCard>
      )}
    </LandedMapScreen>
  );
}

function EndedMissionSummary({ record }: SummaryProps): ReactElement {
  const transfer = usePhotoTransfer(record.mission);
  return (
    <LandedMapScreen
      {...describeOutcome(record)}
      record={record}
      footer={transfer && <EndedMissionAction record={record} transfer={transfer} />}
    >
      <FlownStats record={record} />
      {transfer && <TransferCard transfer={transfer} hasImportRow={!transfer.isDownloadComplete} />}
    </LandedMapScreen>
  );
}

export function FlightSummary({ record }: SummaryProps): ReactElement {
  if (record.isFlyingOnOtherDevice) return <OtherDeviceSummary record={record} />;
  if (hasFlightEnded(record.missionStatus)) return <EndedMissionSummary record={record} />;
  return <OpenMissionSummary record={record} />;
}
