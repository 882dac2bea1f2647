import {
  authSessionSchema,
  ssoExchangeRequestSchema,
  ssoStartRequestSchema,
  ssoStartResponseSchema,
} from "@cropmap/contracts/auth";
import type { ServerContext } from "../context.ts";
import { NotFoundError } from "../http/errors.ts";
import type { HttpServer } from "../http/server.ts";
import { createIdentityProvider } from "./identity-provider.ts";
import { createPublicRouteOptions } from "./rate-limits.ts";
import {
  completeSignOn,
  exchangeSignOnCode,
  SSO_CALLBACK_PATH,
  startSignOn,
  type SsoContext,
} from "./single-sign-on.ts";

export function registerSsoRoutes(server: HttpServer, context: ServerContext): void {
  const { sso } = context.config;
  const ssoContext = sso && { ...context, sso, provider: createIdentityProvider(sso) };
  const publicRoute = createPublicRouteOptions(context);

  function requireSsoContext(): SsoContext {
    if (ssoContext) return ssoContext;
    throw new NotFoundError(
      "OIDC_ISSUER_URL is not set",
      "Single sign-on isn't set up on this server. Use your e-mail and password.",
    );
  }

  server.post(
    "/auth/sso/start",
    {
      ...publicRoute,
      schema: {
        summary: "Start single sign-on",
        body: ssoStartRequestSchema,
        response: { 200: ssoStartResponseSchema },
      },
    },
    async ({ body }) => ({ authorizationUrl: await startSignOn(requireSsoContext(), body) }),
  );

  server.get(
    SSO_CALLBACK_PATH,
    {
      ...publicRoute,
      exposeHeadRoute: false,
      schema: { summary: "Redirect from the provider to the app" },
    },
    async (request, reply) => {
      const responseUrl = new URL(context.config.publicUrl + request.url);
      const deepLink = await completeSignOn(requireSsoContext(), responseUrl);
      if (deepLink) return reply.redirect(deepLink);
      return reply.code(400).send("This sign-on has expired. Go back to the app and try again.");
    },
  );

  server.post(
    "/auth/sso/exchange",
    {
      ...publicRoute,
      schema: {
        summary: "Exchange the one-time code for a token",
        body: ssoExchangeRequestSchema,
        response: { 200: authSessionSchema },
      },
    },
    async ({ body }) => exchangeSignOnCode(context.database, body),
  );
}
