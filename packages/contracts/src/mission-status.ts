import { z } from "zod";

export const missionStatusSchema = z.enum([
  "draft",
  "ready",
  "flying",
  "paused_battery",
  "completed",
  "aborted",
  "uploading",
  "processing",
  "done",
  "failed",
]);
export type MissionStatus = z.infer<typeof missionStatusSchema>;
