import type { Product } from "@cropmap/contracts/product";
import type { LatLng } from "@cropmap/geo";
import type { Polygon } from "geojson";
import { type ReactElement, useId, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, ClipPath, Defs, Image, Path } from "react-native-svg";
import { projectToScreen, type ScreenPoint } from "../../map/viewport.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { MAP_COLORS } from "../../ui/theme.ts";
import { calculateThumbnailLayout, projectBounds, THUMBNAIL_SIZE } from "./thumbnail-layout.ts";
import { useProductPreviewUri } from "./useProductPreviewUri.ts";

interface FieldThumbnailProps {
  boundary: Polygon;
  size: number;
  /** A ready product whose map fills the shape. */
  product?: Product | null;
  homePoint?: LatLng;
}

const OUTLINE_WIDTH = 1.5;

export function FieldThumbnail({
  boundary,
  size,
  product = null,
  homePoint,
}: FieldThumbnailProps): ReactElement {
  const { basemap } = useServices();
  const clipId = useId();
  const previewUri = useProductPreviewUri(product);
  const { viewport, boundaryPath, basemapTiles } = useMemo(
    () => calculateThumbnailLayout(boundary, homePoint),
    [boundary, homePoint],
  );
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={boundaryPath} clipRule="evenodd" />
          </ClipPath>
        </Defs>
        {basemapTiles.map(({ tile, rectangle }) => (
          <Image key={basemap.getTileUrl(tile)} href={basemap.getTileUrl(tile)} {...rectangle} />
        ))}
        <Path d={boundaryPath} fill={MAP_COLORS.boundary} fillOpacity={0.18} fillRule="evenodd" />
        {product && previewUri && (
          <Image
            href={previewUri}
            {...projectBounds(product.bounds, viewport)}
            preserveAspectRatio="none"
            clipPath={`url(#${clipId})`}
          />
        )}
        <Path
          d={boundaryPath}
          fill="none"
          stroke={MAP_COLORS.boundary}
          strokeWidth={(OUTLINE_WIDTH * THUMBNAIL_SIZE) / size}
          strokeLinejoin="round"
        />
        {homePoint && <HomeMarker {...projectToScreen(homePoint, viewport)} />}
      </Svg>
    </View>
  );
}

function HomeMarker({ x, y }: ScreenPoint): ReactElement {
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={17}
        fill={MAP_COLORS.homePoint}
        stroke={MAP_COLORS.label}
        strokeWidth={4}
      />
      <Path
        d={`M${x - 6} ${y - 8}v16m12 0v-16m0 8h-12`}
        stroke={MAP_COLORS.casing}
        strokeWidth={3.5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 12, overflow: "hidden", backgroundColor: MAP_COLORS.background },
});
