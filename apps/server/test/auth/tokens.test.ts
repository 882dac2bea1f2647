import { eq } from "drizzle-orm";
import { afterAll, describe, expect, test } from "vitest";
import { deleteExpiredCredentials } from "../../src/auth/expiry-cleanup.ts";
import { authTokens } from "../../src/database/schema/auth.ts";
import { fields } from "../../src/database/schema/fields.ts";
import { users } from "../../src/database/schema/users.ts";
import { createField } from "../support/records.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";
import { isTokenValid } from "./token-check.ts";

const PAST_DATE = new Date(0);

const server = await startTestServer();
const { database } = server.context;
afterAll(() => server.stop());

describe("tokens", () => {
  const isUserToken = (client) => eq(authTokens.userId, client.user.id);

  test("are stored hashed", async () => {
    const { token } = await createTestClient(server);

    expect(JSON.stringify(await database.select().from(authTokens))).not.toContain(token);
  });

  test("are revoked by sign-out on that device only", async () => {
    const pilot = await createTestClient(server);
    const scout = await createTestClient(server, pilot.user.email);

    await pilot.request("POST", "/auth/sign-out");

    expect([
      await isTokenValid(server, pilot.token),
      await isTokenValid(server, scout.token),
    ]).toEqual([false, true]);
  });

  test("expire", async () => {
    const client = await createTestClient(server);
    await database.update(authTokens).set({ expiresAt: PAST_DATE }).where(isUserToken(client));

    expect(await isTokenValid(server, client.token)).toBe(false);
  });

  test("are extended by use", async () => {
    const client = await createTestClient(server);
    const expiresAt = new Date(Date.now() + 3_600_000);
    await database.update(authTokens).set({ expiresAt }).where(isUserToken(client));

    await client.pullChanges();

    const [stored] = await database.select().from(authTokens).where(isUserToken(client));
    expect(stored.expiresAt.getTime()).toBeGreaterThan(expiresAt.getTime());
  });

  test("are deleted by the cleanup job only when expired", async () => {
    const [expired, valid] = [await createTestClient(server), await createTestClient(server)];
    await database.update(authTokens).set({ expiresAt: PAST_DATE }).where(isUserToken(expired));

    await deleteExpiredCredentials(database);

    expect(await database.$count(authTokens, isUserToken(expired))).toBe(0);
    expect(await database.$count(authTokens, isUserToken(valid))).toBe(1);
  });
});

describe("account deletion", () => {
  function deleteAccount(client, email = client.user.email) {
    return client.request("DELETE", "/account", { email });
  }

  test("removes the user's rows", async () => {
    const client = await createTestClient(server);
    const field = await client.saveRecord("field", createField());

    await deleteAccount(client);

    expect(await database.$count(users, eq(users.id, client.user.id))).toBe(0);
    expect(await database.$count(fields, eq(fields.id, field.id))).toBe(0);
  });

  test("revokes the tokens", async () => {
    const client = await createTestClient(server);

    await deleteAccount(client);

    expect(await isTokenValid(server, client.token)).toBe(false);
  });

  test("needs the account's address", async () => {
    const client = await createTestClient(server);

    await deleteAccount(client, "other@example.com");

    expect(await isTokenValid(server, client.token)).toBe(true);
  });
});
