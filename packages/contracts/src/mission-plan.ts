import { z } from "zod";
import { latLngSchema, lineStringSchema } from "./primitives.ts";

export const MISSION_LIMITS = {
  altitudeM: { min: 20, max: 120 },
  overlapPct: { min: 60, max: 90 },
  speedMs: { min: 2, max: 15 },
  sampleSpacingM: { min: 20, max: 200 },
} as const;

const captureTypeSchema = z.enum(["rgb", "multispectral"]);

const flightPatternSchema = z.enum(["mapping", "point_sampling"]);
export type FlightPattern = z.infer<typeof flightPatternSchema>;

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  return z.number().min(min).max(max);
}

const overlapSchema = createRangeSchema(MISSION_LIMITS.overlapPct).int();
const headingSchema = z.int().min(0).max(359);

/** The planner's inputs. */
export const missionSettingsSchema = z.object({
  droneModelId: z.string().max(40),
  controllerId: z.string().max(40),
  pattern: flightPatternSchema,
  captureType: captureTypeSchema,
  /** Above the ground. */
  altitudeM: createRangeSchema(MISSION_LIMITS.altitudeM),
  /** Above the home point. A route raises it where terrain or obstacles require. */
  returnAltitudeM: createRangeSchema(MISSION_LIMITS.altitudeM),
  frontOverlapPct: overlapSchema,
  sideOverlapPct: overlapSchema,
  /** Distance between the stops of `point_sampling`. */
  sampleSpacingM: createRangeSchema(MISSION_LIMITS.sampleSpacingM),
  speedMs: createRangeSchema(MISSION_LIMITS.speedMs),
  /** Null selects the heading of the shortest flight. */
  headingDeg: headingSchema.nullable(),
});
export type MissionSettings = z.infer<typeof missionSettingsSchema>;

/** The settings as applied (speed capped, heading resolved), with their lines and estimates. */
export const missionPlanSchema = missionSettingsSchema.extend({
  headingDeg: headingSchema,
  isHeadingAutomatic: z.boolean(),
  homePoint: latLngSchema,
  /** In flight order. A line of n photo intervals has n photos, at the intervals' centers. */
  lines: z.array(lineStringSchema),
  photoIntervalM: z.number().positive(),
  estFlightMin: z.number(),
  estPhotos: z.int(),
  estBatteries: z.int(),
  gsdCm: z.number(),
});
export type MissionPlan = z.infer<typeof missionPlanSchema>;
