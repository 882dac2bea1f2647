import { formatNumber, METERS_PER_FOOT, METERS_PER_MILE } from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";
import { calculateMetersPerPixel } from "@cropmap/geo";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../ui/AppText.tsx";
import { MAP_COLORS } from "../ui/theme.ts";
import { type MapController, useViewport } from "./map-controller.ts";

const MAX_BAR_WIDTH = 100;

const SCALE_UNITS = {
  metric: { small: { name: "m", lengthM: 1 }, large: { name: "km", lengthM: 1000 } },
  imperial: {
    small: { name: "ft", lengthM: METERS_PER_FOOT },
    large: { name: "mi", lengthM: METERS_PER_MILE },
  },
};

/** The longest distance of 1, 2 or 5 times a power of ten that does not exceed `maxLengthM`. */
function chooseScale(maxLengthM: number, units: Units): { label: string; lengthM: number } {
  const { small, large } = SCALE_UNITS[units];
  const unit = maxLengthM >= large.lengthM ? large : small;
  const maxValue = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { label: `${formatNumber(value, 2)} ${unit.name}`, lengthM: value * unit.lengthM };
}

export function ScaleBar({
  controller,
  units,
}: {
  controller: MapController;
  units: Units;
}): ReactElement | null {
  const viewport = useViewport(controller);
  if (!viewport) return null;
  const metersPerPixel = calculateMetersPerPixel(viewport.camera.center.lat, viewport.camera.zoom);
  const { label, lengthM } = chooseScale(MAX_BAR_WIDTH * metersPerPixel, units);
  return (
    <View accessible aria-label={`Map scale: ${label}`} style={styles.container}>
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.bar, { width: lengthM / metersPerPixel }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  label: { color: MAP_COLORS.label, textShadowColor: MAP_COLORS.casing, textShadowRadius: 3 },
  bar: { height: 2, backgroundColor: MAP_COLORS.label, boxShadow: `0 0 2px ${MAP_COLORS.casing}` },
});
