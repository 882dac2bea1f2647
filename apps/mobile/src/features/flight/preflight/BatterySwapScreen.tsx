import { StackActions, useNavigation } from "@react-navigation/native";
import { partition } from "es-toolkit";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { Button, ButtonRow } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import { LandedMapScreen } from "../map/LandedMapScreen.tsx";
import { RemainingFlightStats } from "../RemainingFlightStats.tsx";
import { describeResumePoint } from "../summary/summary-description.ts";
import type { MissionRecord } from "../useMissionRecord.ts";
import type { CheckDescription } from "./check-descriptions.ts";
import { CheckRow } from "./CheckRow.tsx";
import { TakeoffControls } from "./TakeoffControls.tsx";
import { TakeoffGuard } from "./TakeoffGuard.tsx";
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
  return (
    <LandedMapScreen
      record={record}
      title="Swap the battery"
      message={`The drone has landed. ${describeResumePoint(record)}`}
      footer={
        <TakeoffControls takeoff={takeoff}>
          <ButtonRow>
            <Button
              label="Resume mission"
              icon={isLandscape ? undefined : Play}
              isDisabled={blocker !== null}
              onPress={takeoff.requestTakeoff}
            />
            <Button variant="secondary" label="Finish later" onPress={openSummary} />
          </ButtonRow>
        </TakeoffControls>
      }
    >
      <RemainingFlightStats record={record} />
      <SwapChecks checks={checks} />
    </LandedMapScreen>
  );
}

export function BatterySwapScreen({ route }: ScreenProps<"BatterySwap">): ReactElement {
  return (
    <TakeoffGuard missionId={route.params.missionId}>
      {(record) => <BatterySwap record={record} />}
    </TakeoffGuard>
  );
}
