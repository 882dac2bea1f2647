import { z } from "zod";
import { plantingSchema } from "./field.ts";
import { missionPlanSchema } from "./mission-plan.ts";
import { missionStatusSchema } from "./mission-status.ts";
import { boundarySchema, idSchema, latLngSchema, timestampSchema } from "./primitives.ts";

export const missionSchema = z.object({
  id: idSchema,
  fieldId: idSchema,
  status: missionStatusSchema,
  /** Null for an imported flight that another app flew. */
  plan: missionPlanSchema.nullable(),
  /** Copied from the field, like the planting values, so later edits leave results unchanged. */
  boundary: boundarySchema,
  ...plantingSchema.shape,
  /** The only device that may write flight progress. */
  flyingDeviceId: idSchema.nullable(),
  resumeIndex: z.int().nonnegative(),
  resumePoint: latLngSchema.nullable(),
  flownAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Mission = z.infer<typeof missionSchema>;
