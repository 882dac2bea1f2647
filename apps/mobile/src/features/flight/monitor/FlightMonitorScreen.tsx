import { useIsFocused } from "@react-navigation/native";
import Drone from "lucide-react-native/icons/drone";
import { type ReactElement, useEffect } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import { EmptyState, IconIllustration } from "../../../ui/EmptyState.tsx";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { useLiveState } from "../FlightContext.ts";
import { useMissionRecord } from "../useMissionRecord.ts";
import { FlightMonitor } from "./FlightMonitor.tsx";

/** Leads on to the screen that follows a landing. */
function LandedRedirect({ navigation, route }: ScreenProps<"FlightMonitor">): ReactElement {
  const { missionId } = route.params;
  const query = useMissionRecord(missionId);
  const missionStatus = query.data?.missionStatus;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !missionStatus || missionStatus === "flying") return;
    navigation.replace(missionStatus === "paused_battery" ? "BatterySwap" : "FlightSummary", {
      missionId,
    });
  }, [isFocused, missionId, missionStatus, navigation]);

  return (
    <RecordScreen query={query} recordName="mission">
      {({ mission }) => (
        <Screen title={mission.fieldName} hasBackButton>
          {missionStatus === "flying" && (
            <EmptyState
              illustration={<IconIllustration icon={Drone} tone="info" />}
              title="This mission is in the air"
              message="Watch it on the device that is connected to the drone."
            />
          )}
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
