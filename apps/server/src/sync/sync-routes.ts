import {
  CHANGE_WAIT_TIMEOUT_MILLIS,
  changePageSchema,
  changeWaitResponseSchema,
  MAX_PUSH_BYTE_COUNT,
  pushRequestSchema,
  pushResponseSchema,
} from "@cropmap/contracts/sync";
import { z } from "zod";
import type { ServerContext } from "../context.ts";
import type { HttpServer } from "../http/server.ts";
import { createChangeWatcher } from "./change-watcher.ts";
import { readChangePage } from "./pull.ts";
import { applyChanges } from "./push.ts";

const cursorQuerySchema = z.object({ cursor: z.coerce.number().int().nonnegative() });

export function registerSyncRoutes(server: HttpServer, context: ServerContext): void {
  const watcher = createChangeWatcher(context);
  server.addHook("preClose", async () => watcher.close());

  server.post(
    "/sync/changes",
    {
      bodyLimit: MAX_PUSH_BYTE_COUNT,
      schema: {
        summary: "Apply a device's changes",
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async ({ auth, body }) => ({ results: await applyChanges(context, auth, body.changes) }),
  );

  server.get(
    "/sync/changes",
    {
      schema: {
        summary: "Read one page of the change feed",
        querystring: cursorQuerySchema.extend({ isComplete: z.stringbool().default(false) }),
        response: { 200: changePageSchema },
      },
    },
    async ({ auth, query }, reply) => {
      reply.header("Cache-Control", "no-store");
      return readChangePage(context.database, auth.userId, query);
    },
  );

  server.get(
    "/sync/wait",
    {
      schema: {
        summary: "Long-poll for a change after the cursor",
        querystring: cursorQuerySchema,
        response: { 200: changeWaitResponseSchema },
      },
    },
    async ({ auth, query }, reply) => {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), CHANGE_WAIT_TIMEOUT_MILLIS);
      reply.raw.once("close", () => controller.abort());
      const hasChanges = await watcher.waitForChange(auth.userId, query.cursor, controller.signal);
      clearTimeout(timer);
      reply.header("Cache-Control", "no-store");
      return { hasChanges };
    },
  );
}
