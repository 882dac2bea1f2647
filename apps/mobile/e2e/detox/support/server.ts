import { randomUUID } from "node:crypto";
import type { Mission } from "@cropmap/contracts/mission";
import { hash } from "@node-rs/argon2";
import { onTestFinished } from "vitest";
import { upsertUser } from "../../../../server/src/auth/users.ts";
import { createTestClient, type TestClient } from "../../../../server/test/support/test-client.ts";
import { startTestServer } from "../../../../server/test/support/test-server.ts";

/** The port of a debug build's default `SERVER_URL`. */
const SERVER_PORT = 3000;

export const PASSWORD = "detox-test-password";

/** Starts a server without a worker for the current test, and creates one account on it. */
export async function startServerWithAccount() {
  const server = await startTestServer({ port: SERVER_PORT });
  onTestFinished(() => server.stop());
  const email = `${randomUUID()}@example.com`;
  const client = await createTestClient(server, email);
  await upsertUser(server.context.database, { email, passwordHash: await hash(PASSWORD) });
  return { server, client };
}

export async function readRecords(client: TestClient) {
  return (await client.pullChanges()).records;
}

export async function readMission(client: TestClient) {
  return (await readRecords(client)).mission?.[0] as Mission;
}
