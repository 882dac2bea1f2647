import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives.ts";

const endReasonSchema = z.enum(["battery", "user_return", "complete", "signal_loss", "abort"]);
export type EndReason = z.infer<typeof endReasonSchema>;

export const flightSessionSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  batteryIndex: z.int().nonnegative(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  photosTaken: z.int().nonnegative(),
  endReason: endReasonSchema.nullable(),
});
export type FlightSession = z.infer<typeof flightSessionSchema>;
