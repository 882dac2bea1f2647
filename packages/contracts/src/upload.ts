import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives.ts";
import { productSchema } from "./product.ts";

/** A larger photo is uploaded in chunks, with tus. */
export const MAX_SINGLE_REQUEST_BYTE_COUNT = 8 * 2 ** 20;
export const UPLOAD_CHUNK_BYTE_COUNT = 4 * 2 ** 20;
export const MAX_NOTE_PHOTO_BYTE_COUNT = 20_000_000;
const MAX_PROCESSED_PHOTO_COUNT = 200_000;

export const UPLOAD_CONTENT_TYPE = "application/octet-stream";
export const TUS_CONTENT_TYPE = "application/offset+octet-stream";
/** Carries the hexadecimal SHA-256 digest of a note photo. */
export const SHA256_HEADER = "x-content-sha256";

export const UPLOAD_STATUS_CODES = {
  urlExpired: 410,
  /** The body's size or SHA-256 digest differs from the declared one. Nothing was stored. */
  contentMismatch: 422,
} as const;

const uploadUrlShape = {
  /** Relative to the server's address. It also requires the bearer token. */
  url: z.string().startsWith("/"),
  expiresAt: timestampSchema,
};

/** The response of `POST /photos/{photoId}/upload-url`. */
export const uploadTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("uploaded"), remoteKey: z.string() }),
  z.object({ type: z.literal("put"), ...uploadUrlShape }),
  z.object({
    type: z.literal("tus"),
    ...uploadUrlShape,
    /** The number of bytes that the server already holds. */
    offset: z.int().nonnegative(),
  }),
]);
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

/** The body of the 200 response to the request that completes a photo. */
export const uploadConfirmationSchema = z.object({ remoteKey: z.string() });
export type UploadConfirmation = z.infer<typeof uploadConfirmationSchema>;

/**
 * The body of `POST /missions/{missionId}/process`. Processing starts once every listed photo is
 * uploaded. Repeating the request with the same set of IDs retries the failed products only;
 * a different set rebuilds every product.
 */
export const processRequestSchema = z.object({
  photoIds: z.array(idSchema).min(1).max(MAX_PROCESSED_PHOTO_COUNT),
});

export const processResponseSchema = z.array(productSchema);
