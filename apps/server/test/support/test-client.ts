import { randomUUID } from "node:crypto";
import type { AuthSession } from "@cropmap/contracts/auth";
import type {
  Change,
  ChangePage,
  ChangeResult,
  RecordValues,
  WritableEntityType,
} from "@cropmap/contracts/sync";
import type { InjectOptions, LightMyRequestResponse } from "fastify";
import { issueToken } from "../../src/auth/tokens.ts";
import { upsertUser } from "../../src/auth/users.ts";
import type { TestServer } from "./test-server.ts";

export interface TestClient extends AuthSession {
  deviceId: string;
  headers: { authorization: string };
  request: (
    method: InjectOptions["method"],
    url: string,
    payload?: InjectOptions["payload"],
  ) => Promise<LightMyRequestResponse>;
  /** Writes every property of `record` through sync. Throws unless the server accepts it. */
  saveRecord: <Values extends RecordValues>(
    entityType: WritableEntityType,
    record: Values,
  ) => Promise<Values>;
  deleteRecord: (
    entityType: Exclude<WritableEntityType, "settings">,
    entityId: string,
  ) => Promise<void>;
  pushChanges: (changes: Change[]) => Promise<ChangeResult[]>;
  pullChanges: (cursor?: number) => Promise<ChangePage>;
}

/** A signed-in device of a new account, or of the account that has `email`. */
export async function createTestClient(
  { context, httpServer }: TestServer,
  email = `${randomUUID()}@example.com`,
): Promise<TestClient> {
  const deviceId = randomUUID();
  const session = await issueToken(
    context.database,
    await upsertUser(context.database, { email }),
    deviceId,
  );
  const headers = { authorization: `Bearer ${session.token}` };
  const request: TestClient["request"] = (method, url, payload) =>
    httpServer.inject({ method, url, payload, headers });
  const pushChanges: TestClient["pushChanges"] = async (changes) => {
    const response = await request("POST", "/sync/changes", { changes });
    if (response.statusCode !== 200) throw new Error(`Push failed: ${response.body}`);
    return response.json().results;
  };

  return {
    ...session,
    deviceId,
    headers,
    request,
    pushChanges,
    pullChanges: async (cursor = 0) =>
      (await request("GET", `/sync/changes?cursor=${cursor}`)).json(),
    async saveRecord(entityType, record) {
      const [result] = await pushChanges([
        { operation: "save", entityType, record, changedKeys: Object.keys(record) },
      ]);
      if (result.status !== "accepted") throw new Error(`Save failed: ${JSON.stringify(result)}`);
      return record;
    },
    async deleteRecord(entityType, entityId) {
      await pushChanges([{ operation: "delete", entityType, entityId }]);
    },
  };
}
