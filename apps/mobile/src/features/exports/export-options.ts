import {
  EXPORT_RULES,
  type ExportContent,
  type ExportFormat,
  findExportableProduct,
} from "@cropmap/contracts/export";
import { formatCount } from "@cropmap/contracts/formatting";
import type { Product } from "@cropmap/contracts/product";
import { getProductName, PRODUCT_NAMES } from "@cropmap/contracts/product-name";
import type { LucideIcon } from "lucide-react-native";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Crosshair from "lucide-react-native/icons/crosshair";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import Leaf from "lucide-react-native/icons/leaf";
import MapPin from "lucide-react-native/icons/map-pin";
import Pentagon from "lucide-react-native/icons/pentagon";
import Sprout from "lucide-react-native/icons/sprout";
import TrendingDown from "lucide-react-native/icons/trending-down";

export const FORMAT_NAMES: Record<ExportFormat, string> = {
  pdf: "PDF",
  geotiff: "GeoTIFF",
  shapefile: "Shapefile",
  geojson: "GeoJSON",
};

export interface ExportOption {
  content: ExportContent;
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isEmpty?: boolean;
}

/** What a field with these products and notes can export. The report is always first. */
export function listExportOptions(
  products: Product[],
  { noteCount, lowZoneCount }: { noteCount: number; lowZoneCount: number },
): ExportOption[] {
  const indexProduct = findExportableProduct(products, "ndvi");
  const { weedCount = 0, weedPatchCount = 0 } =
    findExportableProduct(products, "weeds")?.stats ?? {};
  const options: ExportOption[] = [
    {
      content: "report",
      icon: FileText,
      title: "Scouting report",
      subtitle: products.length > 0 ? "Findings, maps and notes" : "The field and its notes",
    },
    {
      content: "orthomosaic",
      icon: ImageIcon,
      title: PRODUCT_NAMES.orthomosaic,
      subtitle: "The photo map at full resolution",
    },
    {
      content: "index",
      icon: Leaf,
      title: indexProduct ? getProductName(indexProduct) : PRODUCT_NAMES.ndvi,
      subtitle: "The values behind the colors",
    },
    {
      content: "low_zones",
      icon: TrendingDown,
      title: "Low zones",
      subtitle: `${formatCount(lowZoneCount, "outline")} of the weakest ground`,
      isEmpty: lowZoneCount === 0,
    },
    {
      content: "plant_count",
      icon: Sprout,
      title: PRODUCT_NAMES.plant_count,
      subtitle: "The population of each cell",
    },
    {
      content: "weed_patches",
      icon: CircleDashed,
      title: "Weed patches",
      subtitle: `${formatCount(weedPatchCount, "outline")}, ranked by size`,
      isEmpty: weedPatchCount === 0,
    },
    {
      content: "weed_points",
      icon: Crosshair,
      title: "Weed points",
      subtitle: `${formatCount(weedCount, "weed")}, with leaf area`,
      isEmpty: weedCount === 0,
    },
    {
      content: "notes",
      icon: MapPin,
      title: "Notes",
      subtitle: `${formatCount(noteCount, "note")}, without photos`,
      isEmpty: noteCount === 0,
    },
    { content: "boundary", icon: Pentagon, title: "Boundary", subtitle: "The field's outline" },
  ];
  return options.filter(({ content, isEmpty }) => {
    const { productType } = EXPORT_RULES[content];
    return !isEmpty && (!productType || findExportableProduct(products, productType));
  });
}
