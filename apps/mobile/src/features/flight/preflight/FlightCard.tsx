import { formatDuration } from "@cropmap/contracts/formatting";
import { estimateRemainingFlight } from "@cropmap/flight-planning";
import Drone from "lucide-react-native/icons/drone";
import type { ReactElement } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { clipRanges, getRouteRange } from "../../../drone/mission-progress.ts";
import type { TakeoffPlan } from "../../../drone/preflight-checks.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { RADIUS, useColors } from "../../../ui/theme.ts";
import type { MissionRecord } from "../useMissionRecord.ts";

/** In the dark theme, a card in the primary color would be as prominent as the take-off button. */
const CARD_COLORS = {
  light: { fillColor: "primary", textColor: "onPrimary" },
  dark: { fillColor: "primaryMuted", textColor: "text" },
} as const;

function describeNextFlight(
  { mission, progress, sessions, hasActiveFlight }: MissionRecord,
  { route }: TakeoffPlan,
): string {
  const photoRanges = clipRanges(progress.unconfirmedRanges, getRouteRange(route).endIndex);
  const laterFlights = estimateRemainingFlight({
    ...mission,
    homePoint: route.homePoint,
    photoRanges,
  });
  const batteryNumber = hasActiveFlight ? sessions.length : sessions.length + 1;
  const batteryCount = batteryNumber + laterFlights.batteryCount;
  const battery = batteryCount === 1 ? "1 battery" : `Battery ${batteryNumber} of ${batteryCount}`;
  return `${battery} · ${formatDuration(route.flightSeconds)}`;
}

export function FlightCard({
  record,
  takeoffPlan,
}: {
  record: MissionRecord;
  takeoffPlan: TakeoffPlan | null;
}): ReactElement {
  const colors = useColors();
  const { fillColor, textColor } = CARD_COLORS[useColorScheme() === "dark" ? "dark" : "light"];
  const { model, fieldName } = record.mission;
  return (
    <Row gap={14} style={[styles.card, { backgroundColor: colors[fillColor] }]}>
      <View style={[styles.icon, { backgroundColor: colors.onAccent }]}>
        <Drone size={28} color={colors.accent} />
      </View>
      <Column isFlexible>
        <AppText variant="heading" color={textColor}>
          {model.name}
        </AppText>
        <AppText variant="subtitle" color={textColor} numberOfLines={1}>
          {fieldName}
        </AppText>
        {takeoffPlan && (
          <AppText variant="subtitle" color={textColor}>
            {describeNextFlight(record, takeoffPlan)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.card },
  icon: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.input,
  },
});
