import { range, round } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import { z } from "zod";

/** Append to the server's address to get the provider's `baseUrl`. */
export const OPEN_METEO_STAND_IN_PATH = "/dev/open-meteo";

const SECONDS_PER_HOUR = 3600;
const SPEED_UNIT_FACTORS = { ms: 1, kmh: 3.6 };

/** Each variable as a multiple of the wind speed at 10 m. */
const SPEED_RATIOS = {
  wind_speed_10m: 1,
  wind_speed_80m: 1.35,
  wind_speed_120m: 1.43,
  wind_gusts_10m: 1.6,
};

const querySchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  hourly: z
    .string()
    .transform((names) => names.split(","))
    .pipe(
      z.array(
        z.enum([
          "wind_speed_10m",
          "wind_speed_80m",
          "wind_speed_120m",
          "wind_gusts_10m",
          "wind_direction_80m",
        ]),
      ),
    ),
  wind_speed_unit: z.enum(["ms", "kmh"]).default("kmh"),
  timeformat: z.literal("unixtime"),
  forecast_hours: z.coerce.number().int().min(1).max(384),
});

/** A light wind now, which passes the warning threshold a few hours later and then drops. */
function getSurfaceSpeedMs(hourOffset: number): number {
  return 5.5 - 3 * Math.cos((hourOffset * Math.PI) / 5);
}

/** Answers Open-Meteo's forecast request with invented wind. */
export async function openMeteoStandIn(server: FastifyInstance): Promise<void> {
  server.get(`${OPEN_METEO_STAND_IN_PATH}/v1/forecast`, async (request, reply) => {
    const { data: query, error } = querySchema.safeParse(request.query);
    if (error) return reply.code(400).send({ error: true, reason: z.prettifyError(error) });
    const currentHour = Math.floor(Date.now() / 1000 / SECONDS_PER_HOUR);
    const offsets = range(query.forecast_hours);
    const hourly: Record<string, number[]> = {
      time: offsets.map((offset) => (currentHour + offset) * SECONDS_PER_HOUR),
    };
    for (const name of query.hourly) {
      hourly[name] = offsets.map((offset) =>
        name === "wind_direction_80m"
          ? (300 + offset * 4) % 360
          : round(
              getSurfaceSpeedMs(offset) *
                SPEED_RATIOS[name] *
                SPEED_UNIT_FACTORS[query.wind_speed_unit],
              2,
            ),
      );
    }
    return { latitude: query.latitude, longitude: query.longitude, hourly };
  });
}
