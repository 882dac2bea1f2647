import {
  authSessionSchema,
  codeConfirmationSchema,
  emailRequestSchema,
  signInRequestSchema,
} from "@cropmap/contracts/auth";
import type { ServerContext } from "../context.ts";
import type { HttpServer } from "../http/server.ts";
import type { CodePurpose } from "./email-codes.ts";
import { createMailer } from "./mailer.ts";
import { confirmPassword, prepareCodeMail, signInWithPassword } from "./passwords.ts";
import { createPublicRouteOptions } from "./rate-limits.ts";

const CODE_ROUTES: { path: string; purpose: CodePurpose }[] = [
  { path: "/auth/sign-up", purpose: "sign_up" },
  { path: "/auth/password-reset", purpose: "password_reset" },
];

export function registerPasswordRoutes(server: HttpServer, context: ServerContext): void {
  const { database, config } = context;
  const sendMail = createMailer(config.mail);
  const publicRoute = createPublicRouteOptions(context);
  const response = { 200: authSessionSchema };

  server.post(
    "/auth/sign-in",
    { ...publicRoute, schema: { summary: "Sign in", body: signInRequestSchema, response } },
    async ({ body }) => signInWithPassword(database, body),
  );

  for (const { path, purpose } of CODE_ROUTES) {
    server.post(
      path,
      { ...publicRoute, schema: { summary: "Send a code by e-mail", body: emailRequestSchema } },
      async ({ body: { email } }, reply) => {
        await sendMail(email, await prepareCodeMail(database, email, purpose));
        return reply.code(204).send();
      },
    );

    server.post(
      `${path}/confirm`,
      {
        ...publicRoute,
        schema: { summary: "Set the password and sign in", body: codeConfirmationSchema, response },
      },
      async ({ body }) => confirmPassword(database, body, purpose),
    );
  }
}
