import { z } from "zod";
import { latLngSchema, lineStringSchema } from "./primitives.ts";

export const MISSION_LIMITS = {
  altitudeM: { min: 20, max: 120 },
  overlapPct: { min: 60, max: 90 },
  speedMs: { min: 2, max: 15 },
} as const;

export const captureTypeSchema = z.enum(["rgb", "multispectral"]);
export type CaptureType = z.infer<typeof captureTypeSchema>;

export const flightPatternSchema = z.enum(["mapping", "point_sampling"]);
export type FlightPattern = z.infer<typeof flightPatternSchema>;

const overlapSchema = z.int().min(MISSION_LIMITS.overlapPct.min).max(MISSION_LIMITS.overlapPct.max);

export const missionPlanSchema = z.object({
  droneModelId: z.string().max(40),
  pattern: flightPatternSchema,
  altitudeM: z.number().min(MISSION_LIMITS.altitudeM.min).max(MISSION_LIMITS.altitudeM.max),
  returnAltitudeM: z.number(),
  frontOverlapPct: overlapSchema,
  sideOverlapPct: overlapSchema,
  speedMs: z.number().min(MISSION_LIMITS.speedMs.min).max(MISSION_LIMITS.speedMs.max),
  headingDeg: z.int().min(0).max(359),
  captureType: captureTypeSchema,
  homePoint: latLngSchema,
  lines: z.array(lineStringSchema),
  estFlightMin: z.number(),
  estPhotos: z.int(),
  estBatteries: z.int(),
  gsdCm: z.number(),
});
export type MissionPlan = z.infer<typeof missionPlanSchema>;
