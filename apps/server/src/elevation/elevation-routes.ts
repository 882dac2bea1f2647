import { elevationGridSchema } from "@cropmap/contracts/elevation";
import { z } from "zod";
import { enforceRateLimit } from "../auth/rate-limits.ts";
import type { ServerContext } from "../context.ts";
import {
  latitudeParameterSchema,
  longitudeParameterSchema,
} from "../http/coordinate-parameters.ts";
import { UpstreamError } from "../http/errors.ts";
import type { HttpServer } from "../http/server.ts";
import { buildElevationGrid } from "./elevation-grid.ts";
import { createTerrariumSource } from "./terrarium-source.ts";

const MAX_EXTENT_DEG = 2;
/** A new device requests one grid for each field of its account. */
const ELEVATION_RATE_LIMIT = { name: "elevation", maxRequestCount: 10_000, windowMinutes: 60 };

const boundsQuerySchema = z
  .object({
    west: longitudeParameterSchema,
    south: latitudeParameterSchema,
    east: longitudeParameterSchema,
    north: latitudeParameterSchema,
  })
  .refine(
    ({ west, south, east, north }) =>
      [east - west, north - south].every(
        (extentDeg) => extentDeg > 0 && extentDeg <= MAX_EXTENT_DEG,
      ),
    `east - west and north - south must be positive and at most ${MAX_EXTENT_DEG}°`,
  );

export function registerElevationRoutes(
  server: HttpServer,
  { config, database }: ServerContext,
): void {
  const elevationSource = createTerrariumSource(config.elevation);
  const schema = {
    summary: "Ground elevation grid of a bounding box",
    querystring: boundsQuerySchema,
    response: { 200: elevationGridSchema },
  };

  server.get("/elevation", { schema }, async ({ auth, query: { west, south, east, north } }) => {
    await enforceRateLimit(database, ELEVATION_RATE_LIMIT, auth.userId);
    try {
      return await buildElevationGrid(elevationSource, [west, south, east, north]);
    } catch (error) {
      throw new UpstreamError("The elevation source failed", { cause: error });
    }
  });
}
