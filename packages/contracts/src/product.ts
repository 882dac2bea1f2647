import { z } from "zod";
import { NO_RESULT_TEXTS, type NoResultReason } from "./analysis-result.ts";
import { vegetationIndexSchema } from "./index-raster.ts";
import { boundsSchema, idSchema, timestampSchema } from "./primitives.ts";

export const productTypeSchema = z.enum(["orthomosaic", "ndvi", "plant_count", "weeds"]);
export type ProductType = z.infer<typeof productTypeSchema>;

const productStatusSchema = z.enum(["queued", "processing", "ready", "failed"]);

const processingProgressSchema = z.object({
  stage: z.enum(["features", "matching", "adjustment", "rendering", "analysis"]),
  progressPct: z.number().min(0).max(100),
  remainingSeconds: z.number().nullable(),
});
export type ProcessingProgress = z.infer<typeof processingProgressSchema>;

export const MAX_LISTED_FILE_NAME_COUNT = 100;

/** The photos that were left out for one reason. */
const rejectedPhotoGroupSchema = z.object({
  /** In the user's words, phrased for one photo. */
  reason: z.string(),
  photoCount: z.int(),
  /** The first `MAX_LISTED_FILE_NAME_COUNT`, sorted. */
  fileNames: z.array(z.string()),
});
export type RejectedPhotoGroup = z.infer<typeof rejectedPhotoGroupSchema>;

/** Counts are of the photos of one camera; the bands of a multispectral capture count as one. */
const productQualitySchema = z.object({
  photoCount: z.int(),
  usedPhotoCount: z.int(),
  /** The share of the field that the product shows. */
  coveragePct: z.number(),
  /** Expected horizontal error of a position read from the product. */
  positionAccuracyM: z.number(),
  /** The share of the used photos that are placed by their position alone. */
  approximatePct: z.number(),
  /** Why part of a map is approximate, in the user's words. */
  warning: z.string().nullable(),
});
export type ProductQuality = z.infer<typeof productQualitySchema>;

const productStatsSchema = z.object({
  gsdCm: z.number().optional(),
  minZoom: z.int().optional(),
  maxZoom: z.int().optional(),
  /** The index that an `ndvi` product holds. */
  vegetationIndex: vegetationIndexSchema.optional(),
  meanNdvi: z.number().optional(),
  plantsPerAcre: z.number().optional(),
  emergencePct: z.number().optional(),
  weedCount: z.int().optional(),
  weedPatchCount: z.int().optional(),
  /** Set in place of the finding. Such a product has no tiles. */
  noResultReason: z.enum(Object.keys(NO_RESULT_TEXTS) as NoResultReason[]).optional(),
  quality: productQualitySchema.optional(),
  /** Describes the mission: equal in all of its products. */
  rejectedPhotos: z.array(rejectedPhotoGroupSchema).optional(),
  /** Describes the mission: what another flight would add, in the user's words. */
  missingProducts: z.array(z.object({ type: productTypeSchema, advice: z.string() })).optional(),
});
export type ProductStats = z.infer<typeof productStatsSchema>;

/**
 * Written by the server only. The files of a ready product never change. During a rebuild a mission
 * has two products of a type: the older one, which is ready, and its replacement.
 */
export const productSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  fieldId: idSchema,
  type: productTypeSchema,
  status: productStatusSchema,
  progress: processingProgressSchema.nullable(),
  /** Why the product failed, in the user's words. */
  failureReason: z.string().nullable(),
  /**
   * Relative to the server's address, with `{z}`, `{x}` and `{y}` placeholders. Null for a product
   * without tiles. An `ndvi` product has the default style here; see `product-files.ts`.
   */
  tileUrlTemplate: z.string().nullable(),
  bounds: boundsSchema,
  stats: productStatsSchema,
  createdAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;
