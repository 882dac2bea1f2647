import { type WindRecord, windRecordSchema } from "@cropmap/contracts/wind";
import { z } from "zod";
import type { WindProvider } from "./wind-provider.ts";

export interface OpenMeteoOptions {
  /** Without a trailing slash. */
  baseUrl: string;
  /** Required by the commercial endpoint. */
  apiKey?: string;
}

const FORECAST_HOUR_COUNT = 24;
const REQUEST_TIMEOUT_MILLIS = 8000;

const seriesSchema = z.array(z.number().nullable());
const variablesSchema = z.object({
  wind_speed_10m: seriesSchema,
  wind_speed_80m: seriesSchema,
  wind_speed_120m: seriesSchema,
  wind_direction_80m: seriesSchema,
  wind_gusts_10m: seriesSchema,
});
const forecastSchema = z.object({ hourly: variablesSchema.extend({ time: z.array(z.number()) }) });

/** Omits hours whose speed or direction is null, which happens past the end of a model run. */
function toWindRecords({ hourly }: z.infer<typeof forecastSchema>): WindRecord[] {
  return hourly.time.flatMap((unixSeconds, index) => {
    const { data } = windRecordSchema.safeParse({
      time: new Date(unixSeconds * 1000).toISOString(),
      windSpeedMs: hourly.wind_speed_10m[index],
      windSpeed80mMs: hourly.wind_speed_80m[index],
      windSpeed120mMs: hourly.wind_speed_120m[index],
      gustMs: hourly.wind_gusts_10m[index],
      directionDeg: hourly.wind_direction_80m[index],
    });
    return data ?? [];
  });
}

export function createOpenMeteoProvider(options: OpenMeteoOptions): WindProvider {
  return {
    async fetchForecast({ lat, lng }) {
      const { baseUrl, apiKey } = options;
      const query = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lng),
        hourly: Object.keys(variablesSchema.shape).join(","),
        wind_speed_unit: "ms",
        timeformat: "unixtime",
        forecast_hours: String(FORECAST_HOUR_COUNT),
        ...(apiKey && { apikey: apiKey }),
      });
      const response = await fetch(`${baseUrl}/v1/forecast?${query}`, {
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MILLIS),
      });
      if (!response.ok) throw new Error(`Open-Meteo responded with status ${response.status}`);
      return toWindRecords(forecastSchema.parse(await response.json()));
    },
  };
}
