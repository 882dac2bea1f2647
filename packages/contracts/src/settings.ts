import { z } from "zod";
import { missionPlanSchema } from "./mission-plan.ts";

export const unitsSchema = z.enum(["imperial", "metric"]);
export type Units = z.infer<typeof unitsSchema>;

export const settingsSchema = z.object({
  units: unitsSchema,
  defaultFrontOverlapPct: missionPlanSchema.shape.frontOverlapPct,
  defaultSideOverlapPct: missionPlanSchema.shape.sideOverlapPct,
  isWifiOnly: z.boolean(),
  hasColorBlindPalette: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: "imperial",
  defaultFrontOverlapPct: 75,
  defaultSideOverlapPct: 70,
  isWifiOnly: true,
  hasColorBlindPalette: false,
};
