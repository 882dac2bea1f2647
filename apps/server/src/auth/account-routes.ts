import { deleteAccountRequestSchema } from "@cropmap/contracts/auth";
import type { ServerContext } from "../context.ts";
import { BadRequestError } from "../http/errors.ts";
import type { HttpServer } from "../http/server.ts";
import { revokeDeviceTokens } from "./tokens.ts";
import { deleteUser, readUser } from "./users.ts";

export function registerAccountRoutes(server: HttpServer, context: ServerContext): void {
  server.post(
    "/auth/sign-out",
    { schema: { summary: "Revoke this device's token" } },
    async ({ auth }, reply) => {
      await revokeDeviceTokens(context.database, auth);
      return reply.code(204).send();
    },
  );

  server.delete(
    "/account",
    {
      schema: { summary: "Delete the account and all its data", body: deleteAccountRequestSchema },
    },
    async ({ auth, body }, reply) => {
      const user = await readUser(context.database, auth.userId);
      if (body.email !== user.email) {
        throw new BadRequestError(
          "email does not match the account",
          "That isn't this account's e-mail address.",
        );
      }
      await deleteUser(context, user);
      return reply.code(204).send();
    },
  );
}
