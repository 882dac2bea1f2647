import { fastify, type RouteHandlerMethod } from "fastify";
import { onTestFinished } from "vitest";

/** A loopback HTTP server that answers every GET with `handler` until the test ends. */
export async function startFakeUpstream(handler: RouteHandlerMethod) {
  const server = fastify({ forceCloseConnections: true });
  const requestUrls: string[] = [];
  server.addHook("onRequest", async (request) => void requestUrls.push(request.url));
  server.get("/*", handler);
  const url = await server.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => server.close());
  return { url, requestUrls };
}
