import type { Product } from "@cropmap/contracts/product";
import { getPolygonBounds, intersectBounds } from "@cropmap/geo";
import Flower from "lucide-react-native/icons/flower-2";
import ImageIcon from "lucide-react-native/icons/image";
import Leaf from "lucide-react-native/icons/leaf";
import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement } from "react";
import Svg, { Image } from "react-native-svg";
import { useColors } from "../../../ui/theme.ts";
import { createThumbnailViewport, projectBounds } from "../thumbnail-layout.ts";
import { useField } from "../useField.ts";
import { useProductPreviewUri } from "../useProductPreviewUri.ts";

const PRODUCT_ICONS = { orthomosaic: ImageIcon, ndvi: Leaf, plant_count: Sprout, weeds: Flower };

/** Fills its parent with the product's map, cropped to the field. An icon until there is one. */
export function ProductPreview({ product }: { product: Product }): ReactElement {
  const colors = useColors();
  const previewUri = useProductPreviewUri(product);
  const { data: field } = useField(product.fieldId);
  const Icon = PRODUCT_ICONS[product.type];
  if (!previewUri || !field) return <Icon size={28} color={colors.placeholder} />;

  const bounds =
    intersectBounds(product.bounds, getPolygonBounds(field.boundary)) ?? product.bounds;
  const viewport = createThumbnailViewport(bounds);
  const { x, y, width, height } = projectBounds(bounds, viewport);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Image
        href={previewUri}
        {...projectBounds(product.bounds, viewport)}
        preserveAspectRatio="none"
      />
    </Svg>
  );
}
