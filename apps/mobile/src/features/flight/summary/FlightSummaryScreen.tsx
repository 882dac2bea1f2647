import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { LandedMapScreen } from "../map/LandedMapScreen.tsx";
import { RemainingFlightStats } from "../RemainingFlightStats.tsx";
import { TransferButton, TransferCard } from "../transfer/TransferCard.tsx";
import { usePhotoTransfer } from "../transfer/usePhotoTransfer.ts";
import { canFlyMission, type MissionRecord, useMissionRecord } from "../useMissionRecord.ts";
import { OpenMissionActions } from "./OpenMissionActions.tsx";
import { describeOutcome } from "./summary-description.ts";

export function FlightSummary({ record }: { record: MissionRecord }): ReactElement {
  const transfer = usePhotoTransfer(record.mission.id);
  const isOpen = canFlyMission(record);
  return (
    <LandedMapScreen
      {...describeOutcome(record)}
      record={record}
      footer={
        isOpen ? (
          <OpenMissionActions record={record} />
        ) : (
          transfer && <TransferButton transfer={transfer} variant="primary" />
        )
      }
    >
      {isOpen && !record.progress.hasReachedEnd && <RemainingFlightStats record={record} />}
      {transfer && (
        <TransferCard mission={record.mission} transfer={transfer}>
          {isOpen && !transfer.isComplete && (
            <TransferButton transfer={transfer} variant="secondary" />
          )}
        </TransferCard>
      )}
    </LandedMapScreen>
  );
}

export function FlightSummaryScreen({ route }: ScreenProps<"FlightSummary">): ReactElement {
  return (
    <RecordScreen query={useMissionRecord(route.params.missionId)} recordName="mission">
      {(record) => <FlightSummary record={record} />}
    </RecordScreen>
  );
}
