import type { ServerContext } from "../context.ts";
import { HttpError } from "../http/errors.ts";
import type { HttpServer } from "../http/server.ts";
import { createTokenVerifier, type Authentication } from "./tokens.ts";

declare module "fastify" {
  interface FastifyRequest {
    /** Not set on a public route. */
    auth: Authentication;
  }
  interface FastifyContextConfig {
    /** The route answers without a bearer token. */
    isPublic?: boolean;
  }
}

/** Refuses a request without a valid token before its body is read. */
export function requireAuthentication(server: HttpServer, { database }: ServerContext): void {
  const verifyToken = createTokenVerifier(database);
  server.decorateRequest("auth");
  server.addHook("onRequest", async (request, reply) => {
    if (request.routeOptions.config.isPublic) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const authentication = token ? await verifyToken(token) : null;
    if (!authentication) {
      reply.header("WWW-Authenticate", "Bearer");
      throw new HttpError(401, {
        code: "unauthorized",
        message: "The bearer token is missing, revoked or expired",
      });
    }
    request.auth = authentication;
  });
}
