import { z } from "zod";
import { timestampSchema } from "./primitives.ts";

/** The planner warns when the wind at flight height exceeds this speed. */
export const WIND_WARNING_MS = 10;

export const windRecordSchema = z.object({
  /** Start of the forecast hour. */
  time: timestampSchema,
  /** At 10 m above the ground. */
  windSpeedMs: z.number().nonnegative(),
  windSpeed80mMs: z.number().nonnegative(),
  windSpeed120mMs: z.number().nonnegative(),
  /** At 10 m above the ground. Null where the weather model has no gusts. */
  gustMs: z.number().nonnegative().nullable(),
  /** Where the wind comes from, clockwise from north. */
  directionDeg: z.number().min(0).max(360),
});
export type WindRecord = z.infer<typeof windRecordSchema>;

export const windRecordsSchema = z.array(windRecordSchema);

/** Interpolates between the forecast heights on a logarithmic wind profile. */
export function getWindSpeedAtHeightMs(record: WindRecord, heightM: number): number {
  const middle = { heightM: 80, speedMs: record.windSpeed80mMs };
  const outer =
    heightM < middle.heightM
      ? { heightM: 10, speedMs: record.windSpeedMs }
      : { heightM: 120, speedMs: record.windSpeed120mMs };
  const fraction = Math.log(heightM / middle.heightM) / Math.log(outer.heightM / middle.heightM);
  return middle.speedMs + (outer.speedMs - middle.speedMs) * Math.min(fraction, 1);
}
