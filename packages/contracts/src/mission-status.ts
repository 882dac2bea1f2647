import { z } from "zod";

/** The statuses that a device writes. */
const flightStatusSchema = z.enum([
  "draft",
  "ready",
  "flying",
  "paused_battery",
  "completed",
  "aborted",
]);
export type FlightStatus = z.infer<typeof flightStatusSchema>;

/** The statuses that only the server writes. */
const processingStatusSchema = z.enum(["uploading", "processing", "done", "failed"]);
export type ProcessingStatus = z.infer<typeof processingStatusSchema>;

export const missionStatusSchema = z.enum([
  ...flightStatusSchema.options,
  ...processingStatusSchema.options,
]);
export type MissionStatus = z.infer<typeof missionStatusSchema>;

export function isProcessingStatus(status: MissionStatus): status is ProcessingStatus {
  return processingStatusSchema.options.some((option) => option === status);
}

/** Whether the drone will not fly this mission again. */
export function hasFlightEnded(status: MissionStatus): boolean {
  return status === "completed" || status === "aborted" || isProcessingStatus(status);
}
