import type { LatLng } from "@cropmap/geo";
import { clamp } from "es-toolkit";
import type { Polygon } from "geojson";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { NOTE_MARKER_COLOR } from "../../map/layers.ts";
import { projectToScreen } from "../../map/viewport.ts";
import { MAP_COLORS, RADIUS } from "../../ui/theme.ts";
import { FieldThumbnail } from "../fields/FieldThumbnail.tsx";
import { calculateThumbnailLayout, THUMBNAIL_SIZE } from "../fields/thumbnail-layout.ts";

const MARKER_SIZE = 14;

interface NotePositionThumbnailProps {
  boundary: Polygon;
  position: LatLng;
  size: number;
}

/** The field with a marker. A position outside the picture is marked at its edge. */
export function NotePositionThumbnail({
  boundary,
  position,
  size,
}: NotePositionThumbnailProps): ReactElement {
  const { viewport } = useMemo(() => calculateThumbnailLayout(boundary), [boundary]);
  const { x, y } = projectToScreen(position, viewport);
  const [left, top] = [x, y].map((coordinate) =>
    clamp((coordinate * size) / THUMBNAIL_SIZE - MARKER_SIZE / 2, 0, size - MARKER_SIZE),
  );
  return (
    <View>
      <FieldThumbnail boundary={boundary} size={size} />
      <View style={[styles.marker, { left, top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: MAP_COLORS.label,
    borderRadius: RADIUS.pill,
    backgroundColor: NOTE_MARKER_COLOR,
  },
});
