import { sql } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context.ts";
import { HttpError } from "./errors.ts";
import type { HttpServer } from "./server.ts";

export function registerHealthRoute(server: HttpServer, { database }: ServerContext): void {
  server.get(
    "/health",
    {
      config: { isPublic: true },
      logLevel: "error",
      schema: { response: { 200: z.object({ status: z.literal("ok") }) } },
    },
    async () => {
      await database.execute(sql`select 1`).catch((cause) => {
        throw new HttpError(
          503,
          { code: "unavailable", message: "PostgreSQL is unreachable" },
          { cause },
        );
      });
      return { status: "ok" as const };
    },
  );
}
