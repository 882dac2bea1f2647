import { z } from "zod";
import { colorRampSchema } from "./color-ramps.ts";
import { idSchema } from "./primitives.ts";
import type { Product, ProductType } from "./product.ts";
import { unitsSchema } from "./settings.ts";

const exportContentSchema = z.enum([
  "report",
  "orthomosaic",
  "index",
  "low_zones",
  "plant_count",
  "weed_patches",
  "weed_points",
  "notes",
  "boundary",
]);
export type ExportContent = z.infer<typeof exportContentSchema>;

const exportFormatSchema = z.enum(["pdf", "geotiff", "shapefile", "geojson"]);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const EXPORT_FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  pdf: { extension: "pdf", mimeType: "application/pdf" },
  geotiff: { extension: "tif", mimeType: "image/tiff" },
  shapefile: { extension: "zip", mimeType: "application/zip" },
  geojson: { extension: "geojson", mimeType: "application/geo+json" },
};

interface ExportRule {
  formats: ExportFormat[];
  /** The product that holds the content. Null if the content needs no flight. */
  productType: ProductType | null;
}

const VECTOR_FORMATS: ExportFormat[] = ["shapefile", "geojson"];

export const EXPORT_RULES: Record<ExportContent, ExportRule> = {
  report: { formats: ["pdf"], productType: null },
  orthomosaic: { formats: ["geotiff"], productType: "orthomosaic" },
  index: { formats: ["geotiff"], productType: "ndvi" },
  low_zones: { formats: VECTOR_FORMATS, productType: "ndvi" },
  plant_count: { formats: VECTOR_FORMATS, productType: "plant_count" },
  weed_patches: { formats: VECTOR_FORMATS, productType: "weeds" },
  weed_points: { formats: VECTOR_FORMATS, productType: "weeds" },
  notes: { formats: VECTOR_FORMATS, productType: null },
  boundary: { formats: VECTOR_FORMATS, productType: null },
};

/** The product of `productType`, if it is ready and has a result. */
export function findExportableProduct(
  products: Product[],
  productType: ProductType | null,
): Product | undefined {
  return products.find(
    ({ type, status, stats }) =>
      type === productType && status === "ready" && !stats.noResultReason,
  );
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const exportRequestSchema = z
  .object({
    content: exportContentSchema,
    format: exportFormatSchema,
    missionId: idSchema.nullable(),
    units: unitsSchema,
    ramp: colorRampSchema,
    /** Of the dates in the report and in the file name. */
    timeZone: z.string().refine(isTimeZone, "Expected an IANA time zone"),
  })
  .refine(({ content, format }) => EXPORT_RULES[content].formats.includes(format), {
    path: ["format"],
    message: "The content is not available in this format",
  });
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportStateSchema = z.object({
  id: idSchema,
  status: z.enum(["preparing", "ready", "failed"]),
  progressPct: z.number(),
  /** A single path segment. */
  fileName: z.string().regex(/^[^./\\][^/\\]*$/),
  /** Exact once ready. Before that, an estimate for an orthomosaic and 0 for other content. */
  byteCount: z.int(),
});
export type ExportState = z.infer<typeof exportStateSchema>;
