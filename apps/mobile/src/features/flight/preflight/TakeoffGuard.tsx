import type { ReactElement } from "react";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { useFlightServices } from "../FlightContext.ts";
import { FlightSummary } from "../summary/FlightSummary.tsx";
import { canFlyMission, type MissionRecord, useMissionRecord } from "../useMissionRecord.ts";
import { LiveFlightUnavailable } from "./LiveFlightUnavailable.tsx";

interface TakeoffGuardProps {
  missionId: string;
  children: (record: MissionRecord) => ReactElement;
}

/** Renders `children` if this device can fly the mission, and otherwise the screen that says why not. */
export function TakeoffGuard({ missionId, children }: TakeoffGuardProps): ReactElement {
  const { controller } = useFlightServices();
  return (
    <RecordScreen query={useMissionRecord(missionId)} recordName="mission">
      {(record) => {
        if (record.isFlyingOnOtherDevice || !canFlyMission(record))
          return <FlightSummary record={record} />;
        return controller ? children(record) : <LiveFlightUnavailable record={record} />;
      }}
    </RecordScreen>
  );
}
