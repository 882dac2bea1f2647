import { idSchema } from "@cropmap/contracts/primitives";
import {
  TUS_CONTENT_TYPE,
  UPLOAD_CONTENT_TYPE,
  uploadConfirmationSchema,
  uploadTargetSchema,
} from "@cropmap/contracts/upload";
import { z } from "zod";
import type { ServerContext } from "../context.ts";
import type { HttpServer } from "../http/server.ts";
import { registerNotePhotoRoutes } from "./note-photo-routes.ts";
import { receivePhoto } from "./receive-photo.ts";
import { openRequestBody } from "./request-body.ts";
import { createTusServer } from "./tus-server.ts";
import { authorizeUpload, issueUploadTarget, UPLOADS_PATH } from "./upload-urls.ts";

const uploadParamsSchema = z.object({ uploadId: idSchema });

export function registerUploadRoutes(parentServer: HttpServer, context: ServerContext): void {
  parentServer.register(async (server: HttpServer) => {
    // These bodies stay unread, so that the handlers can stream them.
    server.addContentTypeParser([UPLOAD_CONTENT_TYPE, TUS_CONTENT_TYPE], (_request, _body, done) =>
      done(null),
    );
    registerPhotoRoutes(server, context);
    registerNotePhotoRoutes(server, context);
  });
}

function registerPhotoRoutes(server: HttpServer, context: ServerContext): void {
  const { database } = context;
  const tusServer = createTusServer(context);

  server.route({
    method: "POST",
    url: "/photos/:photoId/upload-url",
    schema: {
      summary: "Issue or renew a photo's upload URL",
      params: z.object({ photoId: idSchema }),
      response: { 200: uploadTargetSchema },
    },
    handler: ({ auth, params }) => issueUploadTarget(database, { userId: auth.userId, ...params }),
  });

  server.route({
    method: "PUT",
    url: `${UPLOADS_PATH}/:uploadId`,
    schema: {
      summary: "Upload a photo in one request",
      params: uploadParamsSchema,
      response: { 200: uploadConfirmationSchema },
    },
    async handler(request) {
      const { auth, params } = request;
      const { photo } = await authorizeUpload(database, { userId: auth.userId, ...params });
      return receivePhoto(context, photo, openRequestBody(request, photo.byteCount));
    },
  });

  server.route({
    method: ["HEAD", "PATCH"],
    url: `${UPLOADS_PATH}/:uploadId`,
    schema: { summary: "Upload a photo in chunks, with tus 1.0.0", params: uploadParamsSchema },
    async handler({ auth, params, raw }, reply) {
      await authorizeUpload(database, { userId: auth.userId, ...params });
      reply.hijack();
      await tusServer.handle(raw, reply.raw);
    },
  });
}
