import { z } from "zod";
import { boundsSchema, idSchema, timestampSchema } from "./primitives.ts";

export const productTypeSchema = z.enum(["orthomosaic", "ndvi", "plant_count", "weeds"]);
export type ProductType = z.infer<typeof productTypeSchema>;

export const productStatusSchema = z.enum(["queued", "processing", "ready", "failed"]);
export type ProductStatus = z.infer<typeof productStatusSchema>;

export const processingProgressSchema = z.object({
  stage: z.enum(["features", "matching", "adjustment", "rendering", "analysis"]),
  progressPct: z.number().min(0).max(100),
  remainingSeconds: z.number().nullable(),
});
export type ProcessingProgress = z.infer<typeof processingProgressSchema>;

export const productStatsSchema = z.object({
  gsdCm: z.number().optional(),
  minZoom: z.int().optional(),
  maxZoom: z.int().optional(),
  /** The index that an `ndvi` product holds. */
  vegetationIndex: z.enum(["ndvi", "vari"]).optional(),
  meanNdvi: z.number().optional(),
  plantsPerAcre: z.number().optional(),
  weedCount: z.int().optional(),
});
export type ProductStats = z.infer<typeof productStatsSchema>;

/** Written by the server only. */
export const productSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  fieldId: idSchema,
  type: productTypeSchema,
  status: productStatusSchema,
  progress: processingProgressSchema.nullable(),
  /** Why the product failed, in the user's words. */
  failureReason: z.string().nullable(),
  /** Relative to the server's address, with `{z}`, `{x}` and `{y}` placeholders. */
  tileUrlTemplate: z.string().nullable(),
  bounds: boundsSchema,
  stats: productStatsSchema,
  createdAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;
