import type { LatLng } from "@cropmap/geo";
import type { Polygon } from "geojson";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { projectToScreen } from "../../../map/viewport.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";
import { FieldThumbnail } from "../../fields/FieldThumbnail.tsx";
import { calculateThumbnailLayout, THUMBNAIL_SIZE } from "../../fields/thumbnail-layout.ts";

const SIZE = 104;
const MAX_DOT_COUNT = 300;
const DOT_DIAMETER = 6;
const CASING_WIDTH = 1.5;

interface CoverageThumbnailProps {
  boundary: Polygon;
  positions: LatLng[];
}

/** Each dot is a very short segment with round caps, so that all of them are one native view. */
function createDotPath(boundary: Polygon, positions: LatLng[]): string {
  const { viewport } = calculateThumbnailLayout(boundary);
  const stride = Math.ceil(positions.length / MAX_DOT_COUNT);
  return positions
    .filter((_, index) => index % stride === 0)
    .map((position) => projectToScreen(position, viewport))
    .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`)
    .join("");
}

/** A field's shape, with a dot at each photo position. */
export function CoverageThumbnail({ boundary, positions }: CoverageThumbnailProps): ReactElement {
  const dotPath = useMemo(() => createDotPath(boundary, positions), [boundary, positions]);
  const dotProps = { d: dotPath, strokeLinecap: "round" } as const;
  return (
    <View aria-hidden style={styles.frame}>
      <FieldThumbnail boundary={boundary} size={SIZE} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
          <Path
            {...dotProps}
            stroke={MAP_COLORS.casing}
            strokeWidth={DOT_DIAMETER + 2 * CASING_WIDTH}
          />
          <Path {...dotProps} stroke={MAP_COLORS.route} strokeWidth={DOT_DIAMETER} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, borderRadius: 12, overflow: "hidden" },
});
