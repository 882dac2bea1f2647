import { z } from "zod";
import { MAX_PHOTO_BYTE_COUNT } from "./photo-limits.ts";
import { idSchema, latLngSchema, timestampSchema } from "./primitives.ts";

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const bandSchema = z.enum(["rgb", "red", "nir"]);
export type Band = z.infer<typeof bandSchema>;

const uploadStateSchema = z.enum(["pending", "uploading", "uploaded", "failed"]);
export type UploadState = z.infer<typeof uploadStateSchema>;

/** The synchronized part of a photo. `localUri` and retry state stay on the device. */
export const photoSchema = z.object({
  id: idSchema,
  missionId: idSchema,
  sessionId: idSchema.nullable(),
  fileName: z.string().min(1).max(255),
  band: bandSchema,
  /** Shared by the files of one multispectral capture. */
  captureId: z.string().max(100).nullable(),
  ...latLngSchema.shape,
  altM: z.number().nullable(),
  takenAt: timestampSchema,
  byteCount: z.int().positive().max(MAX_PHOTO_BYTE_COUNT),
  sha256: sha256Schema,
  uploadState: uploadStateSchema,
  remoteKey: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export function getPhotoExtension(fileName: string): "jpg" | "tif" {
  return /\.tiff?$/i.test(fileName) ? "tif" : "jpg";
}
