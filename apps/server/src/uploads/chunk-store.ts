import { randomUUID } from "node:crypto";
import type { Readable } from "node:stream";
import { DataStore, Upload } from "@tus/server";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context.ts";
import { photoUploads } from "../database/schema/photo-uploads.ts";
import type { PhotoRow } from "../database/schema/photos.ts";
import { ConflictError } from "../http/errors.ts";
import { getChunkPrefix } from "../storage/object-keys.ts";
import { ObjectNotFoundError, type ObjectStore } from "../storage/object-store.ts";
import { discardChunks } from "./chunk-cleanup.ts";
import { receivePhoto } from "./receive-photo.ts";
import { readUpload } from "./upload-urls.ts";
import { ContentMismatchError } from "./verify-content.ts";

/**
 * A tus data store that keeps chunks in the object store and offsets in PostgreSQL, so an upload
 * resumes after a restart and on any API process.
 */
export class ChunkStore extends DataStore {
  readonly #context: ServerContext;

  constructor(context: ServerContext) {
    super();
    this.#context = context;
  }

  override async getUpload(id: string): Promise<Upload> {
    const { upload, photo } = await readUpload(this.#context.database, id);
    const offset = photo.remoteKey ? photo.byteCount : upload.receivedByteCount;
    return new Upload({ id, size: photo.byteCount, offset });
  }

  /** Resolves with the new offset. */
  override async write(chunk: Readable, id: string, offset: number): Promise<number> {
    const { database, objectStore } = this.#context;
    const { upload, photo } = await readUpload(database, id);
    const conflictError = new ConflictError(`Another request has written at offset=${offset}`);
    if (upload.receivedByteCount !== offset) throw conflictError;

    const chunkKey = getChunkPrefix(photo) + randomUUID();
    await objectStore.writeObject(chunkKey, chunk);
    const receivedByteCount = offset + ((await objectStore.getByteCount(chunkKey)) ?? 0);
    if (receivedByteCount === offset) {
      await objectStore.deleteObject(chunkKey);
      return offset;
    }

    const chunkKeys = [...upload.chunkKeys, chunkKey];
    if (receivedByteCount === photo.byteCount) {
      await assemblePhoto(this.#context, photo, chunkKeys);
      return receivedByteCount;
    }
    const { rowCount } = await database
      .update(photoUploads)
      .set({ chunkKeys, receivedByteCount })
      .where(and(eq(photoUploads.id, id), eq(photoUploads.receivedByteCount, offset)));
    if (!rowCount) throw conflictError;
    return receivedByteCount;
  }
}

async function* readChunks(objectStore: ObjectStore, keys: string[]): AsyncGenerator<Uint8Array> {
  for (const key of keys) yield* await objectStore.openObject(key);
}

/** After a transient error the chunks stay, and the client sends only the last one again. */
async function assemblePhoto(
  context: ServerContext,
  photo: PhotoRow,
  chunkKeys: string[],
): Promise<void> {
  try {
    await receivePhoto(context, photo, readChunks(context.objectStore, chunkKeys));
  } catch (error) {
    if (error instanceof ContentMismatchError || error instanceof ObjectNotFoundError) {
      await discardChunks(context, photo);
    }
    throw error;
  }
  await discardChunks(context, photo);
}
