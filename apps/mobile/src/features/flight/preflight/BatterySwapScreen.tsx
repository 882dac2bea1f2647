import { StackActions, useNavigation } from "@react-navigation/native";
import { partition } from "es-toolkit";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { LandedMapScreen } from "../map/LandedMapScreen.tsx";
import { RemainingFlightStats } from "../RemainingFlightStats.tsx";
import { FlightSummary } from "../summary/FlightSummaryScreen.tsx";
import { describeResumePoint } from "../summary/summary-description.ts";
import { canFlyMission, type MissionRecord, useMissionRecord } from "../useMissionRecord.ts";
import type { CheckDescription } from "./check-descriptions.ts";
import { CheckRow } from "./CheckRow.tsx";
import { TakeoffControls } from "./TakeoffControls.tsx";
import { usePreflight } from "./usePreflight.ts";
import { useTakeoff } from "./useTakeoff.ts";

/** The battery, each failing check, and one row for the rest. */
function SwapChecks({ checks }: { checks: CheckDescription[] }): ReactElement {
  const [[batteryCheck], otherChecks] = partition(checks, (check) => check.id === "battery");
  const failingChecks = otherChecks.filter((check) => check.outcome === "fail");
  const passCount = otherChecks.filter((check) => check.outcome === "pass").length;
  return (
    <ListCard>
      <CheckRow {...batteryCheck} label="Fresh battery" />
      {failingChecks.map(({ id, ...check }) => (
        <CheckRow key={id} {...check} />
      ))}
      {failingChecks.length === 0 && (
        <CheckRow
          label="Preflight checks"
          outcome={passCount === otherChecks.length ? "pass" : "pending"}
          value={`${passCount} of ${otherChecks.length}`}
        />
      )}
    </ListCard>
  );
}

function BatterySwap({ record }: { record: MissionRecord }): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const takeoff = useTakeoff(record.mission);
  const { checks, blocker } = usePreflight(record, takeoff.isPending);
  const openSummary = (): void =>
    navigation.dispatch(StackActions.replace("FlightSummary", { missionId: record.mission.id }));
  const laterButton = !takeoff.isPending && (
    <Button variant="secondary" label="Finish later" onPress={openSummary} />
  );
  const stats = <RemainingFlightStats record={record} />;
  const footer = (
    <>
      <TakeoffControls
        takeoff={takeoff}
        label="Resume mission"
        icon={Play}
        isDisabled={blocker !== null}
      />
      {!isLandscape && laterButton}
    </>
  );
  // The low side panel must show the checks, which say why the button is disabled, without scrolling.
  return (
    <LandedMapScreen
      record={record}
      title="Swap the battery"
      message={`The drone has landed. ${describeResumePoint(record)}`}
      footer={footer}
    >
      {!isLandscape && stats}
      <SwapChecks checks={checks} />
      {isLandscape && stats}
      {isLandscape && laterButton}
    </LandedMapScreen>
  );
}

export function BatterySwapScreen({ route }: ScreenProps<"BatterySwap">): ReactElement {
  return (
    <RecordScreen query={useMissionRecord(route.params.missionId)} recordName="mission">
      {(record) =>
        canFlyMission(record) ? <BatterySwap record={record} /> : <FlightSummary record={record} />
      }
    </RecordScreen>
  );
}
