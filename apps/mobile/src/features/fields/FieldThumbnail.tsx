import type { Product } from "@cropmap/contracts/product";
import type { Polygon } from "geojson";
import { type ReactElement, useId, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, Image, Path } from "react-native-svg";
import { useServices } from "../../services/ServicesContext.ts";
import { MAP_COLORS } from "../../ui/theme.ts";
import { calculateThumbnailLayout, projectBounds, THUMBNAIL_SIZE } from "./thumbnail-layout.ts";
import { useProductPreviewUri } from "./useProductPreviewUri.ts";

interface FieldThumbnailProps {
  boundary: Polygon;
  size: number;
  /** A ready product whose map fills the shape. */
  product?: Product | null;
}

const OUTLINE_WIDTH = 1.5;

export function FieldThumbnail({
  boundary,
  size,
  product = null,
}: FieldThumbnailProps): ReactElement {
  const { basemap } = useServices();
  const clipId = useId();
  const previewUri = useProductPreviewUri(product);
  const { viewport, boundaryPath, basemapTiles } = useMemo(
    () => calculateThumbnailLayout(boundary),
    [boundary],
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
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 12, overflow: "hidden", backgroundColor: MAP_COLORS.background },
});
