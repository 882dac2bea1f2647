import {
  EXPORT_FILE_TYPES,
  exportRequestSchema,
  exportStateSchema,
} from "@cropmap/contracts/export";
import { idSchema } from "@cropmap/contracts/primitives";
import { readIndexSummary } from "@cropmap/crop-analysis/vegetation-index";
import { create as createContentDisposition } from "content-disposition";
import { z } from "zod";
import { enforceRateLimit } from "../auth/rate-limits.ts";
import type { ServerContext } from "../context.ts";
import { fieldExports } from "../database/schema/field-exports.ts";
import { ConflictError } from "../http/errors.ts";
import type { HttpServer } from "../http/server.ts";
import { getExportKey } from "../storage/object-keys.ts";
import { enqueueExport } from "./export-jobs.ts";
import { type ExportSource, readExportSource, requireProductStore } from "./export-source.ts";
import { deleteExport, requireExport } from "./export-store.ts";
import { formatBaseName } from "./file-name.ts";
import { estimateByteCount } from "./raster-export.ts";

const EXPORT_RATE_LIMIT = { name: "export", maxRequestCount: 300, windowMinutes: 60 };
const EXPORT_PATH = "/exports/:exportId";

const exportParamsSchema = z.object({ exportId: idSchema });

async function requireLowZones(source: ExportSource): Promise<void> {
  const { lowZones } = await readIndexSummary(requireProductStore(source, "ndvi"));
  if (lowZones.length > 0) return;
  throw new ConflictError("The index has lowZoneCount=0", "This flight has no low zones.");
}

function registerCreationRoute(server: HttpServer, context: ServerContext): void {
  const { database, queue } = context;
  server.route({
    method: "POST",
    url: "/fields/:fieldId/exports",
    schema: {
      summary: "Start preparing a file",
      params: z.object({ fieldId: idSchema }),
      body: exportRequestSchema,
      response: { 202: exportStateSchema },
    },
    async handler({ auth, params, body }, reply) {
      await enforceRateLimit(database, EXPORT_RATE_LIMIT, auth.userId);
      const values = { userId: auth.userId, fieldId: params.fieldId, request: body };
      const source = await readExportSource(context, values);
      if (body.content === "low_zones") await requireLowZones(source);
      const fileName = `${formatBaseName(source)}.${EXPORT_FILE_TYPES[body.format].extension}`;
      const byteCount = await estimateByteCount(source);
      const fieldExport = await database.transaction(async (transaction) => {
        const [row] = await transaction
          .insert(fieldExports)
          .values({ ...values, fileName, byteCount })
          .returning();
        await enqueueExport(queue, transaction, row);
        return row;
      });
      return reply.code(202).send(fieldExport);
    },
  });
}

export function registerExportRoutes(server: HttpServer, context: ServerContext): void {
  const { database, objectStore } = context;
  registerCreationRoute(server, context);

  server.route({
    method: "GET",
    url: EXPORT_PATH,
    schema: {
      summary: "Get the progress of an export",
      params: exportParamsSchema,
      response: { 200: exportStateSchema },
    },
    async handler({ auth, params }, reply) {
      const fieldExport = await requireExport(database, auth.userId, params.exportId);
      return reply.header("Cache-Control", "no-store").send(fieldExport);
    },
  });

  server.route({
    method: "GET",
    url: `${EXPORT_PATH}/file`,
    schema: { summary: "Download a ready export", params: exportParamsSchema },
    async handler({ auth, params }, reply) {
      const fieldExport = await requireExport(database, auth.userId, params.exportId);
      const { id, status, request, fileName, byteCount } = fieldExport;
      if (status !== "ready")
        throw new ConflictError(`Export has status=${status}; expected ready`);
      const content = await objectStore.openObject(getExportKey(id));
      return reply
        .type(EXPORT_FILE_TYPES[request.format].mimeType)
        .headers({
          "Content-Disposition": createContentDisposition(fileName),
          "Content-Length": byteCount,
          "Cache-Control": "no-store",
        })
        .send(content);
    },
  });

  server.route({
    method: "DELETE",
    url: EXPORT_PATH,
    schema: { summary: "Cancel an export and delete its file", params: exportParamsSchema },
    async handler({ auth, params }, reply) {
      const { id } = await requireExport(database, auth.userId, params.exportId);
      await deleteExport(context, id);
      return reply.code(204).send();
    },
  });
}
