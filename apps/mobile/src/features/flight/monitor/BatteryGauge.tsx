import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { MAP_COLORS, RADIUS, useColors } from "../../../ui/theme.ts";
import { useLiveState } from "../FlightContext.ts";
import { describeBatteryForecast } from "./flight-description.ts";
import { MAX_FONT_SCALE } from "./font-scale.ts";

const MARKER_SIZE = 22;
const BAR_HEIGHT = 8;

/** The charge, with an "H" at the threshold where the drone turns for home. */
export function BatteryGauge({
  groundToGroundSeconds,
}: {
  groundToGroundSeconds: number;
}): ReactElement | null {
  const colors = useColors();
  const batteryPct = useLiveState(({ status }) => status?.batteryPct ?? null);
  const thresholdPct = useLiveState(({ flight }) => Math.min(100, flight?.returnThresholdPct ?? 0));
  const forecast = useLiveState((live) => describeBatteryForecast(live, groundToGroundSeconds));
  if (batteryPct === null) return null;
  const isLow = batteryPct <= thresholdPct;
  return (
    <Column>
      <Row isSpread isWrapping>
        <AppText
          variant="bodyStrong"
          color={isLow ? "danger" : "text"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isTabular
        >
          Battery {batteryPct}%
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {forecast}
        </AppText>
      </Row>
      <View style={styles.gauge}>
        <ProgressBar
          label={`Battery. The drone returns home at ${thresholdPct}%`}
          progressPct={batteryPct}
          color={isLow ? "danger" : "success"}
        />
        {!isLow && <View style={[styles.reserve, { width: `${thresholdPct}%` }]} />}
        <View
          aria-hidden
          style={[styles.marker, { left: `${thresholdPct}%`, borderColor: colors.surface }]}
        >
          <AppText variant="captionStrong" color="onAccent" allowFontScaling={false} isCentered>
            H
          </AppText>
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  gauge: { height: MARKER_SIZE, justifyContent: "center" },
  reserve: {
    position: "absolute",
    top: (MARKER_SIZE - BAR_HEIGHT) / 2,
    height: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: MAP_COLORS.homePoint,
  },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: MAP_COLORS.homePoint,
  },
});
