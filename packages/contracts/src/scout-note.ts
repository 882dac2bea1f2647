import { z } from "zod";
import { idSchema, latLngSchema, timestampSchema } from "./primitives.ts";

export const MAX_NOTE_LENGTH = 500;

/** The synchronized part of a note. `photoUri`, the photo's local file, stays on the device. */
export const scoutNoteSchema = z.object({
  id: idSchema,
  fieldId: idSchema,
  productId: idSchema.nullable(),
  ...latLngSchema.shape,
  text: z.string().trim().max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`),
  /** Changes whenever the photo is replaced. */
  photoId: idSchema.nullable(),
  /** Written by the server only: this note holds the text that a concurrent edit replaced. */
  isConflictCopy: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ScoutNote = z.infer<typeof scoutNoteSchema>;
