import { windRecordsSchema } from "@cropmap/contracts/wind";
import { z } from "zod";
import { enforceRateLimit } from "../auth/rate-limits.ts";
import type { ServerContext } from "../context.ts";
import {
  latitudeParameterSchema,
  longitudeParameterSchema,
} from "../http/coordinate-parameters.ts";
import { UpstreamError } from "../http/errors.ts";
import type { HttpServer } from "../http/server.ts";
import { createOpenMeteoProvider } from "./open-meteo-provider.ts";
import { createCachedWindProvider } from "./wind-provider.ts";

const WIND_RATE_LIMIT = { name: "wind", maxRequestCount: 600, windowMinutes: 60 };

export function registerWeatherRoutes(
  server: HttpServer,
  { config, database }: ServerContext,
): void {
  const cachedProvider = createCachedWindProvider(createOpenMeteoProvider(config.openMeteo));
  const schema = {
    summary: "Hourly wind forecast",
    querystring: z.object({ lat: latitudeParameterSchema, lon: longitudeParameterSchema }),
    response: { 200: windRecordsSchema },
  };

  server.get("/weather/wind", { schema }, async ({ auth, query }) => {
    await enforceRateLimit(database, WIND_RATE_LIMIT, auth.userId);
    try {
      return await cachedProvider.fetchForecast({ lat: query.lat, lng: query.lon });
    } catch (error) {
      throw new UpstreamError("The wind provider failed", { cause: error });
    }
  });
}
