import { formatCount } from "@cropmap/contracts/formatting";
import { partition } from "es-toolkit";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { FlightMission } from "../../../drone/flight-mission.ts";
import { doesAppTriggerPhotos } from "../../../drone/photo-tracker.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { GUTTER } from "../../../ui/theme.ts";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import type { MissionRecord } from "../useMissionRecord.ts";
import { CheckRow } from "./CheckRow.tsx";
import { FlightCard } from "./FlightCard.tsx";
import { TakeoffControls } from "./TakeoffControls.tsx";
import { type Preflight, usePreflight } from "./usePreflight.ts";
import { useTakeoff } from "./useTakeoff.ts";

function ControlNotice({ mission }: { mission: FlightMission }): ReactElement | null {
  if (mission.method === "virtual_stick") {
    return (
      <Banner
        tone="info"
        icon={Gamepad2}
        title="Your sticks are off while the app steers"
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

/** Failing checks come first. */
function CheckResults({ checks, blocker }: Preflight): ReactElement {
  const [failingChecks, otherChecks] = partition(checks, (check) => check.outcome === "fail");
  const passCount = checks.filter((check) => check.outcome === "pass").length;
  return (
    <>
      <Row isSpread isWrapping>
        <AppText role="heading" variant="heading" aria-live="polite">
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
    </>
  );
}

export function Checklist({ record }: { record: MissionRecord }): ReactElement {
  const isLandscape = useIsLandscape();
  const takeoff = useTakeoff(record.mission);
  const preflight = usePreflight(record, takeoff.isPending);
  const flightCard = <FlightCard record={record} takeoffPlan={preflight.takeoffPlan} />;
  const controlNotice = <ControlNotice mission={record.mission} />;
  const controls = (
    <TakeoffControls takeoff={takeoff}>
      <Button
        label="Take off"
        icon={PlaneTakeoff}
        disabledReason={preflight.blocker}
        onPress={takeoff.requestTakeoff}
      />
    </TakeoffControls>
  );

  if (!isLandscape) {
    return (
      <Screen title="Preflight" hasBackButton footer={controls}>
        {flightCard}
        {controlNotice}
        <CheckResults {...preflight} />
      </Screen>
    );
  }
  return (
    <Screen title="Preflight" hasBackButton isList>
      <Row gap={12} isFlexible style={styles.columns}>
        <Column isFlexible>
          <ScrollView contentContainerStyle={styles.scrollContent}>
            <CheckResults {...preflight} />
          </ScrollView>
        </Column>
        <Column gap={8} style={styles.side}>
          <ScrollView contentContainerStyle={styles.scrollContent}>
            {doesAppTriggerPhotos(record.mission) ? controlNotice : flightCard}
          </ScrollView>
          {controls}
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "stretch", paddingHorizontal: GUTTER },
  side: { width: "46%", paddingBottom: 12 },
  scrollContent: { gap: 10, paddingBottom: 12 },
});
