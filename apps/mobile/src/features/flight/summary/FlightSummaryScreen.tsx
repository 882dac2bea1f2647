import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { useMissionRecord } from "../useMissionRecord.ts";
import { FlightSummary } from "./FlightSummary.tsx";

export function FlightSummaryScreen({ route }: ScreenProps<"FlightSummary">): ReactElement {
  return (
    <RecordScreen query={useMissionRecord(route.params.missionId)} recordName="mission">
      {(record) => <FlightSummary record={record} />}
    </RecordScreen>
  );
}
