import type { UploadConfirmation } from "@cropmap/contracts/upload";
import { ERRORS, Server } from "@tus/server";
import type { ServerContext } from "../context.ts";
import { HttpError } from "../http/errors.ts";
import { getPhotoKey } from "../storage/object-keys.ts";
import { ChunkStore } from "./chunk-store.ts";
import { readUpload, UPLOADS_PATH } from "./upload-urls.ts";

/** Handles HEAD and PATCH of an upload URL. The caller authorizes each request. */
export function createTusServer(context: ServerContext): Server {
  return new Server({
    path: UPLOADS_PATH,
    datastore: new ChunkStore(context),
    // The default also reads the query string, which could name an upload that was not authorized.
    getFileIdFromRequest: (request) => new URL(request.url).pathname.split("/").at(-1),

    async onUploadFinish(_request, { id }) {
      const { photo } = await readUpload(context.database, id);
      const confirmation: UploadConfirmation = { remoteKey: getPhotoKey(photo) };
      const headers = { "Content-Type": "application/json" };
      return { status_code: 200, headers, body: JSON.stringify(confirmation) };
    },

    onResponseError(_request, error) {
      if ("status_code" in error) return undefined;
      if (error instanceof HttpError) {
        return { status_code: error.statusCode, body: JSON.stringify(error.response) };
      }
      // The default response includes the error's message, which may hold a query or a path.
      context.logger.error({ err: error }, "Chunk upload failed");
      return ERRORS.UNKNOWN_ERROR;
    },
  });
}
