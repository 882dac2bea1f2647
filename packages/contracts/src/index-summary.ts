import { z } from "zod";
import { INDEX_RASTER_VERSION, vegetationIndexSchema } from "./index-raster.ts";
import { boundsSchema, latLngSchema, polygonSchema } from "./primitives.ts";

/** Bin `i` of a histogram covers [-1 + i / 200, -1 + (i + 1) / 200); the last also includes 1. */
export const HISTOGRAM_BINS_PER_UNIT = 200;
export const HISTOGRAM_BIN_COUNT = 2 * HISTOGRAM_BINS_PER_UNIT;

const indexRangeSchema = z.object({ min: z.number(), max: z.number() });
export type IndexRange = z.infer<typeof indexRangeSchema>;

/** Statistics of the raster's cells inside the field boundary. */
const indexStatisticsSchema = z.object({
  areaM2: z.number(),
  mean: z.number(),
  median: z.number(),
  standardDeviation: z.number(),
  /** From the 2nd to the 98th percentile. */
  percentileRange: indexRangeSchema,
  histogramAreasM2: z.array(z.number()).length(HISTOGRAM_BIN_COUNT),
});
export type IndexStatistics = z.infer<typeof indexStatisticsSchema>;

const lowIndexZoneSchema = z.object({
  polygon: polygonSchema,
  /** Where the index is lowest: the point to walk to. */
  position: latLngSchema,
  areaM2: z.number(),
  meanValue: z.number(),
});
export type LowIndexZone = z.infer<typeof lowIndexZoneSchema>;

export const indexSummarySchema = z.object({
  /** The format of this summary and of the raster's numeric tiles. */
  version: z.literal(INDEX_RASTER_VERSION),
  vegetationIndex: vegetationIndexSchema,
  bounds: boundsSchema,
  minZoom: z.int(),
  /** The zoom level of the raster itself. Lower levels hold means, for display only. */
  maxZoom: z.int(),
  cellSizeM: z.number(),
  statistics: indexStatisticsSchema,
  lowZoneThreshold: z.number(),
  /** Largest first. */
  lowZones: z.array(lowIndexZoneSchema),
});
export type IndexSummary = z.infer<typeof indexSummarySchema>;
