import { chooseScale } from "@cropmap/contracts/map-scale";
import type { Units } from "@cropmap/contracts/settings";
import { calculateMetersPerPixel } from "@cropmap/geo";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../ui/AppText.tsx";
import { MAP_COLORS } from "../ui/theme.ts";
import { type MapController, useViewport } from "./map-controller.ts";

export const SCALE_BAR_SIZE = { width: 72, height: 22 };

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
  const { label, lengthM } = chooseScale(SCALE_BAR_SIZE.width * metersPerPixel, units);
  return (
    <View accessible aria-label={`Map scale: ${label}`} style={styles.container}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.bar, { width: lengthM / metersPerPixel }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  label: {
    color: MAP_COLORS.label,
    textShadowColor: MAP_COLORS.casing,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 3,
  },
  bar: { height: 2, backgroundColor: MAP_COLORS.label, boxShadow: `0 0 2px ${MAP_COLORS.casing}` },
});
