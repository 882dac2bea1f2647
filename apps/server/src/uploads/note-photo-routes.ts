import { sha256Schema } from "@cropmap/contracts/photo";
import { idSchema } from "@cropmap/contracts/primitives";
import {
  MAX_NOTE_PHOTO_BYTE_COUNT,
  SHA256_HEADER,
  UPLOAD_CONTENT_TYPE,
} from "@cropmap/contracts/upload";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context.ts";
import type { Database } from "../database/database.ts";
import { scoutNotes } from "../database/schema/scout-notes.ts";
import { NotFoundError } from "../http/errors.ts";
import type { HttpServer } from "../http/server.ts";
import { getNotePhotoKey } from "../storage/object-keys.ts";
import { openRequestBody } from "./request-body.ts";
import { verifyContent } from "./verify-content.ts";

const NOTE_PHOTO_PATH = "/notes/:noteId/photos/:photoId";

const paramsSchema = z.object({ noteId: idSchema, photoId: idSchema });

const uploadHeadersSchema = z.looseObject({
  "content-length": z.string(),
  [SHA256_HEADER]: sha256Schema,
});

/** Throws unless the user's note refers to the photo now. */
async function requireNotePhotoKey(
  database: Database,
  userId: string,
  { noteId, photoId }: z.infer<typeof paramsSchema>,
): Promise<string> {
  const [note] = await database
    .select({ id: scoutNotes.id, photoId: scoutNotes.photoId })
    .from(scoutNotes)
    .where(
      and(
        eq(scoutNotes.id, noteId),
        eq(scoutNotes.userId, userId),
        eq(scoutNotes.photoId, photoId),
      ),
    );
  if (!note?.photoId) throw new NotFoundError(`No note has id=${noteId}, photoId=${photoId}`);
  return getNotePhotoKey(note.id, note.photoId);
}

export function registerNotePhotoRoutes(server: HttpServer, context: ServerContext): void {
  const { database, objectStore } = context;

  server.route({
    method: "PUT",
    url: NOTE_PHOTO_PATH,
    schema: {
      summary: "Upload a note's photo",
      params: paramsSchema,
      headers: uploadHeadersSchema,
    },
    async handler(request, reply) {
      const key = await requireNotePhotoKey(database, request.auth.userId, request.params);
      const content = verifyContent(openRequestBody(request, MAX_NOTE_PHOTO_BYTE_COUNT), {
        byteCount: Number(request.headers["content-length"]),
        sha256: request.headers[SHA256_HEADER],
      });
      await objectStore.writeObject(key, content);
      return reply.code(204).send();
    },
  });

  server.route({
    method: "GET",
    url: NOTE_PHOTO_PATH,
    schema: { summary: "Download a note's photo", params: paramsSchema },
    async handler({ auth, params }, reply) {
      const key = await requireNotePhotoKey(database, auth.userId, params);
      const byteCount = await objectStore.getByteCount(key);
      if (byteCount === null) throw new NotFoundError(`photoId=${params.photoId} is not uploaded`);
      return reply
        .type(UPLOAD_CONTENT_TYPE)
        .headers({ "Content-Length": byteCount, "Cache-Control": "no-store" })
        .send(await objectStore.openObject(key));
    },
  });
}
