import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { Skeleton } from "../../../ui/Skeleton.tsx";
import { useLiveState } from "../FlightContext.ts";
import { useMissionRecord } from "../useMissionRecord.ts";
import { FlightMonitor } from "./FlightMonitor.tsx";

/** Opens the screen that follows a landing, unless a stored flight is still being restored. */
function LandedRedirect({ navigation, route }: ScreenProps<"FlightMonitor">): ReactElement {
  const { missionId } = route.params;
  const query = useMissionRecord(missionId);
  const landedStatus = query.data?.hasActiveFlight ? undefined : query.data?.missionStatus;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !landedStatus) return;
    navigation.replace(landedStatus === "paused_battery" ? "BatterySwap" : "FlightSummary", {
      missionId,
    });
  }, [isFocused, missionId, landedStatus, navigation]);

  return (
    <RecordScreen query={query} recordName="mission">
      {({ mission }) => (
        <Screen title={mission.fieldName} hasBackButton>
          <Skeleton blockHeights={[200, 56, 120]} />
        </Screen>
      )}
    </RecordScreen>
  );
}

export function FlightMonitorScreen(props: ScreenProps<"FlightMonitor">): ReactElement {
  const flight = useLiveState((live) => {
    if (live.flight?.mission.id !== props.route.params.missionId) return null;
    const { mission, route, progress, photoIndex } = live.flight;
    return { mission, route, progress, photoIndex };
  });
  return flight ? <FlightMonitor {...flight} /> : <LandedRedirect {...props} />;
}
