import { formatFieldArea } from "@cropmap/contracts/formatting";
import { calculateAreaHa, getBoundsCenter, getPolygonBounds } from "@cropmap/geo";
import type { Polygon } from "geojson";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { type MapController, useViewport } from "../../../map/map-controller.ts";
import { MapAnchor } from "../../../map/MapAnchor.tsx";
import { projectToScreen } from "../../../map/viewport.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { MAP_COLORS, RADIUS } from "../../../ui/theme.ts";

/** On screen, a smaller boundary would have its handles covered by the label. */
const MIN_LABELED_SIZE = { width: 120, height: 70 };

/** In the middle of the boundary, or above one that is small on screen. */
export function AreaLabel({
  controller,
  boundary,
}: {
  controller: MapController;
  boundary: Polygon;
}): ReactElement | null {
  const viewport = useViewport(controller);
  const bounds = useMemo(() => getPolygonBounds(boundary), [boundary]);
  const areaText = useMemo(() => formatFieldArea(calculateAreaHa(boundary)), [boundary]);
  if (!viewport) return null;
  const [west, south, east, north] = bounds;
  const topLeft = projectToScreen({ lat: north, lng: west }, viewport);
  const bottomRight = projectToScreen({ lat: south, lng: east }, viewport);
  const isAbove =
    bottomRight.x - topLeft.x < MIN_LABELED_SIZE.width ||
    bottomRight.y - topLeft.y < MIN_LABELED_SIZE.height;
  const center = getBoundsCenter(bounds);
  return (
    <MapAnchor
      controller={controller}
      position={isAbove ? { ...center, lat: north } : center}
      anchor={isAbove ? "bottom" : "center"}
    >
      <View style={[styles.label, isAbove && styles.above]}>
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
  above: { marginBottom: 20 },
  text: { color: MAP_COLORS.label },
});
