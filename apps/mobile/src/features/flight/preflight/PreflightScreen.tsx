import { formatCount } from "@cropmap/contracts/formatting";
import { useNavigation } from "@react-navigation/native";
import { partition } from "es-toolkit";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../../app/routes.ts";
import type { FlightMission } from "../../../drone/flight-mission.ts";
import { doesAppTriggerPhotos } from "../../../drone/photo-tracker.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { EmptyState, IconIllustration } from "../../../ui/EmptyState.tsx";
import { RecordScreen } from "../../../ui/RecordScreen.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { Row } from "../../../ui/Stack.tsx";
import { useFlightServices } from "../FlightContext.ts";
import { FlightSummary } from "../summary/FlightSummaryScreen.tsx";
import { canFlyMission, type MissionRecord, useMissionRecord } from "../useMissionRecord.ts";
import { CheckRow } from "./CheckRow.tsx";
import { FlightCard } from "./FlightCard.tsx";
import { TakeoffControls } from "./TakeoffControls.tsx";
import { usePreflight } from "./usePreflight.ts";
import { useTakeoff } from "./useTakeoff.ts";

function ControlNotice({ mission }: { mission: FlightMission }): ReactElement | null {
  if (mission.method === "virtual_stick") {
    return (
      <Banner
        tone="info"
        icon={Gamepad2}
        title="The app steers this drone, so your sticks won't respond"
        message="To take over, press the controller's Pause/RTH button or move its flight mode switch. Leaving the app pauses the flight."
      />
    );
  }
  if (!doesAppTriggerPhotos(mission)) return null;
  return (
    <Banner
      tone="info"
      icon={Smartphone}
      title="Keep the app open during the flight"
      message="This drone flies its route by itself, but the app takes the photos."
    />
  );
}

function Checklist({ record }: { record: MissionRecord }): ReactElement {
  const takeoff = useTakeoff(record.mission);
  const { checks, takeoffPlan, blocker } = usePreflight(record, takeoff.isPending);
  const [failingChecks, otherChecks] = partition(checks, (check) => check.outcome === "fail");
  const passCount = checks.filter((check) => check.outcome === "pass").length;
  return (
    <Screen
      title="Preflight"
      hasBackButton
      footer={
        <TakeoffControls
          takeoff={takeoff}
          label="Take off"
          icon={PlaneTakeoff}
          disabledReason={blocker}
        />
      }
    >
      <FlightCard record={record} takeoffPlan={takeoffPlan} />
      <ControlNotice mission={record.mission} />
      <Row isSpread isWrapping>
        <AppText variant="heading" aria-live="polite">
          {failingChecks.length > 0
            ? `${formatCount(failingChecks.length, "item")} to fix`
            : (blocker ?? "Ready to fly")}
        </AppText>
        <AppText color="textSecondary">
          {passCount} of {checks.length} pass
        </AppText>
      </Row>
      <ListCard>
        {[...failingChecks, ...otherChecks].map(({ id, ...check }) => (
          <CheckRow key={id} {...check} />
        ))}
      </ListCard>
    </Screen>
  );
}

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
