import { formatDuration } from "@cropmap/contracts/formatting";
import { estimateRemainingFlight } from "@cropmap/flight-planning";
import Drone from "lucide-react-native/icons/drone";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { clipRanges, getRouteRange } from "../../../drone/mission-progress.ts";
import type { TakeoffPlan } from "../../../drone/preflight-checks.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { RADIUS, useColors } from "../../../ui/theme.ts";
import type { MissionRecord } from "../useMissionRecord.ts";

const NO_BREAK_SPACE = "\u00A0";

function describeNextFlight(
  { mission, progress, sessions }: MissionRecord,
  { route }: TakeoffPlan,
): string {
  const photoRanges = clipRanges(progress.unconfirmedRanges, getRouteRange(route).endIndex);
  const laterFlights = estimateRemainingFlight({
    ...mission,
    homePoint: route.homePoint,
    photoRanges,
  });
  const duration = formatDuration(route.flightSeconds).replaceAll(" ", NO_BREAK_SPACE);
  const batteryNumber = sessions.length + 1;
  return `${mission.fieldName} · battery ${batteryNumber} of ${batteryNumber + laterFlights.batteryCount} · ${duration}`;
}

export function FlightCard({
  record,
  takeoffPlan,
}: {
  record: MissionRecord;
  takeoffPlan: TakeoffPlan | null;
}): ReactElement {
  const colors = useColors();
  const { model, fieldName } = record.mission;
  return (
    <Row gap={14} style={[styles.card, { backgroundColor: colors.primary }]}>
      <View style={[styles.icon, { backgroundColor: colors.onAccent }]}>
        <Drone size={28} color={colors.accent} />
      </View>
      <Column isFlexible>
        <AppText variant="heading" color="onPrimary">
          {model.name}
        </AppText>
        <AppText variant="subtitle" color="onPrimary">
          {takeoffPlan ? describeNextFlight(record, takeoffPlan) : fieldName}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: RADIUS.card },
  icon: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.input,
  },
});
