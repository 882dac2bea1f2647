import { formatFieldArea } from "@cropmap/contracts/formatting";
import { calculateAreaHa, getOpenRings } from "@cropmap/geo";
import type { Polygon } from "geojson";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { type MapController, useViewport } from "../../../map/map-controller.ts";
import { MapAnchor } from "../../../map/MapAnchor.tsx";
import { AppText } from "../../../ui/AppText.tsx";
import { MAP_COLORS, RADIUS } from "../../../ui/theme.ts";
import { findLabelPosition } from "./label-position.ts";

export function AreaLabel({
  controller,
  boundary,
}: {
  controller: MapController;
  boundary: Polygon;
}): ReactElement | null {
  const viewport = useViewport(controller);
  const vertices = useMemo(() => getOpenRings(boundary).flat(), [boundary]);
  const areaText = useMemo(() => formatFieldArea(calculateAreaHa(boundary)), [boundary]);
  if (!viewport) return null;
  return (
    <MapAnchor controller={controller} position={findLabelPosition(vertices, viewport.camera.zoom)}>
      <View style={styles.label}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} isTabular style={styles.text}>
          {areaText}
        </AppText>
      </View>
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: MAP_COLORS.casing,
    pointerEvents: "none",
  },
  text: { color: MAP_COLORS.label },
});
