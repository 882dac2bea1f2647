import { z } from "zod";
import { boundarySchema, idSchema, timestampSchema } from "./primitives.ts";

export const MAX_FIELD_NAME_LENGTH = 60;

function createRangeSchema(min: number, max: number, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

/** The values of a field that analysis needs. A mission keeps a copy of them. */
export const plantingSchema = z.object({
  /** A `CropId`, or a name that the user typed. */
  crop: z.string().trim().min(1).max(60, "Use 60 characters or fewer.").nullable(),
  rowSpacingCm: createRangeSchema(10, 300, "Enter 10–300 cm (4–118 in).").nullable(),
  seedingRatePerAcre: createRangeSchema(
    100,
    5_000_000,
    "Enter the full number of seeds, such as 34000.",
  ).nullable(),
});
export type Planting = z.infer<typeof plantingSchema>;

export const fieldSchema = z.object({
  id: idSchema,
  userId: z.string(),
  name: z
    .string()
    .trim()
    .min(1, "Give the field a name.")
    .max(MAX_FIELD_NAME_LENGTH, `Use ${MAX_FIELD_NAME_LENGTH} characters or fewer.`),
  boundary: boundarySchema,
  areaHa: z.number().positive(),
  ...plantingSchema.shape,
  obstacleHeightM: createRangeSchema(0, 110, "Enter 0–110 m (0–360 ft).").nullable(),
  /** Written by the server only. */
  refreshedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Field = z.infer<typeof fieldSchema>;
