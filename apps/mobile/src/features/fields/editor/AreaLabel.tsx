import { formatFieldArea } from "@cropmap/contracts/formatting";
import { calculateAreaHa } from "@cropmap/geo";
import type { Polygon } from "geojson";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { type MapController, useViewport } from "../../../map/map-controller.ts";
import { MapAnchor } from "../../../map/MapAnchor.tsx";
import { AppText } from "../../../ui/AppText.tsx";
import { MAP_COLORS, RADIUS } from "../../../ui/theme.ts";
import type { BoundaryHandle } from "./boundary-handles.ts";
import { findLabelPlacement } from "./label-position.ts";

export function AreaLabel({
  controller,
  boundary,
  handles,
}: {
  controller: MapController;
  boundary: Polygon;
  handles: BoundaryHandle[];
}): ReactElement | null {
  const viewport = useViewport(controller);
  const handlePositions = useMemo(() => handles.map((handle) => handle.position), [handles]);
  const areaText = useMemo(() => formatFieldArea(calculateAreaHa(boundary)), [boundary]);
  if (!viewport) return null;
  const { position, isCompact } = findLabelPlacement(handlePositions, viewport.camera.zoom);
  return (
    <MapAnchor controller={controller} position={position}>
      <View style={[styles.label, isCompact && styles.compactLabel]}>
        <AppText
          variant={isCompact ? "captionStrong" : "bodyStrong"}
          maxFontSizeMultiplier={1.3}
          isTabular
          isCentered
          style={styles.text}
        >
          {isCompact ? areaText.replace(" (", "\n(") : areaText}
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
  compactLabel: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.input },
  text: { color: MAP_COLORS.label },
});
