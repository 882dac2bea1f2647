import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { pino, type DestinationStream, type Logger } from "pino";

/** Writes JSON lines. They contain no headers, bodies, query strings or SQL parameters. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { req: serializeRequest, err: serializeError },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
}

function serializeRequest({ method, url, ip }: FastifyRequest): object {
  return { method, path: url.split("?")[0], ip };
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  // The message and stack of a failed query contain its parameters.
  if (error instanceof DrizzleQueryError) return { type: "QueryError", query: error.query, cause };
  const code = "code" in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack, cause };
}
