import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import type { ServerContext } from "../context.ts";
import { StartupError } from "../lifecycle.ts";
import { handleError, NotFoundError } from "./errors.ts";

/** A route that needs more sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const IDLE_CONNECTION_TIMEOUT_MILLIS = 120_000;
const REQUEST_SHUTDOWN_TIMEOUT_MILLIS = 10_000;
const IDLE_CONNECTION_SWEEP_MILLIS = 50;

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export function createHttpServer({
  config,
  logger,
}: Pick<ServerContext, "config" | "logger">): HttpServer {
  const loggerInstance: FastifyBaseLogger = logger;
  const server = fastify({
    loggerInstance,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MILLIS,
    trustProxy: config.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new NotFoundError("No route matches the method and path");
  });
  server.addHook("onRequest", async (_request, reply) => {
    reply.header("X-Content-Type-Options", "nosniff");
  });
  server.addHook("preClose", async () => drainConnections(server.server));
  return server;
}

/** Throws `StartupError` if the address is unavailable. */
export async function startListening(
  server: HttpServer,
  { host, port }: { host: string; port: number },
): Promise<void> {
  await server.ready();
  await server.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    const message = `Cannot listen on ${host}:${port} (${cause.code}). Check HOST and PORT.`;
    throw new StartupError(message, { cause });
  });
}

/** Closes each keep-alive connection when its request ends, and all of them at the timeout. */
function drainConnections(server: RawServerDefault): void {
  const sweep = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_SWEEP_MILLIS,
  ).unref();
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    REQUEST_SHUTDOWN_TIMEOUT_MILLIS,
  ).unref();
  server.once("close", () => {
    clearInterval(sweep);
    clearTimeout(timeout);
  });
}
