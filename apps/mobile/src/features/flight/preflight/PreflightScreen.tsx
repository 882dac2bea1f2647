import { useNavigation } from "@react-navigation/native";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import type { FlightMission } from "../../../drone/flight-mission.ts";
import { Button } from "../../../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../../../ui/EmptyState.tsx";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { useFlightServices } from "../FlightContext.ts";
import { FlightSummary } from "../summary/FlightSummaryScreen.tsx";
import { canFlyMission, useMissionRecord } from "../useMissionRecord.ts";
import { Checklist } from "./Checklist.tsx";

function LiveFlightUnavailable({ mission }: { mission: FlightMission }): ReactElement {
  const { navigate } = useNavigation();
  const alternative = mission.model.wpml
    ? "Export the mission and fly it with DJI's own app, then import the photos here."
    : "Sign in on an Android phone to fly this mission.";
  return (
    <Screen title="Preflight" hasBackButton>
      <EmptyState
        illustration={<IconIllustration icon={Smartphone} tone="neutral" />}
        title="Live flight isn't available on this device"
        message={`DJI lets other apps fly its drones only on Android. ${alternative}`}
      >
        {mission.model.wpml && (
          <Button
            label="Export the mission"
            icon={Share}
            onPress={() => navigate("MissionExport", { missionId: mission.id })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

export function PreflightScreen({ route }: ScreenProps<"Preflight">): ReactElement {
  const { controller } = useFlightServices();
  const query = useMissionRecord(route.params.missionId);
  return (
    <RecordScreen query={query} recordName="mission">
      {(record) => {
        if (!canFlyMission(record)) return <FlightSummary record={record} />;
        return controller ? (
          <Checklist record={record} />
        ) : (
          <LiveFlightUnavailable mission={record.mission} />
        );
      }}
    </RecordScreen>
  );
}
