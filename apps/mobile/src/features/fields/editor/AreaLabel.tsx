import { formatFieldArea } from "@cropmap/contracts/formatting";
import { calculateAreaHa, getBoundsCenter, getPolygonBounds } from "@cropmap/geo";
import type { Polygon } from "geojson";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { MapController } from "../../../map/map-controller.ts";
import { MapAnchor } from "../../../map/MapAnchor.tsx";
import { AppText } from "../../../ui/AppText.tsx";
import { MAP_COLORS, RADIUS } from "../../../ui/theme.ts";

export function AreaLabel({
  controller,
  boundary,
}: {
  controller: MapController;
  boundary: Polygon;
}): ReactElement {
  return (
    <MapAnchor controller={controller} position={getBoundsCenter(getPolygonBounds(boundary))}>
      <View style={styles.label}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} isTabular style={styles.text}>
          {formatFieldArea(calculateAreaHa(boundary))}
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
