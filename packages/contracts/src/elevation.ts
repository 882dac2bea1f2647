import { z } from "zod";
import { boundsSchema } from "./primitives.ts";

export const ELEVATION_GRID_VERSION = 1;

/** Ground elevation at regularly spaced nodes. The outer nodes lie on `bounds`. */
export const elevationGridSchema = z
  .object({
    version: z.literal(ELEVATION_GRID_VERSION),
    bounds: boundsSchema,
    columnCount: z.int().min(2),
    rowCount: z.int().min(2),
    /** Above sea level, in row-major order from the north-west corner. */
    elevationsM: z.array(z.number()),
  })
  .refine(
    (grid) => grid.elevationsM.length === grid.columnCount * grid.rowCount,
    "elevationsM must have columnCount × rowCount values",
  );
export type ElevationGrid = z.infer<typeof elevationGridSchema>;
