import { z } from "zod";
import { boundsSchema, polygonSchema } from "./primitives.ts";

export const ORTHOMOSAIC_VERSION = 1;

export const orthomosaicSummarySchema = z.object({
  version: z.literal(ORTHOMOSAIC_VERSION),
  bounds: boundsSchema,
  minZoom: z.int(),
  maxZoom: z.int(),
  gsdCm: z.number(),
  /** True when the flight has no RGB photos: near-infrared is shown as red. */
  isFalseColor: z.boolean(),
  /** The share of the field that the mosaic shows. Null without a boundary. */
  coveragePct: z.number().nullable(),
  /** Ground shown by photos that are placed by their position alone. */
  approximateAreas: z.array(polygonSchema),
});
export type OrthomosaicSummary = z.infer<typeof orthomosaicSummarySchema>;
