import { afterAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { createSessionController } from "../../apps/mobile/src/account/session-controller.ts";
import { saveField, saveMission, saveNote } from "../../apps/mobile/src/database/records.ts";
import { fields } from "../../apps/mobile/src/database/schema/fields.ts";
import { outbox } from "../../apps/mobile/src/database/schema/outbox.ts";
import { products } from "../../apps/mobile/src/database/schema/products.ts";
import { scoutNotes } from "../../apps/mobile/src/database/schema/scout-notes.ts";
import { startAutoSync } from "../../apps/mobile/src/sync/auto-sync.ts";
import { revokeAllTokens } from "../../apps/server/src/auth/tokens.ts";
import { products as serverProducts } from "../../apps/server/src/database/schema/products.ts";
import { runAccountTransaction } from "../../apps/server/src/sync/change-feed.ts";
import {
  createField,
  createMission,
  createNote,
  createProduct,
} from "../../apps/server/test/support/records.ts";
import { createTestClient } from "../../apps/server/test/support/test-client.ts";
import { startTestServer } from "../../apps/server/test/support/test-server.ts";
import { openPhone, POLL_OPTIONS } from "../support/test-phone.ts";
import { interceptNextResponse, rejectRequest, storeLocalPhoto } from "./support.ts";

const server = await startTestServer();
afterAll(() => server.stop());

let phone, field, mission;
beforeEach(async () => {
  phone = await openPhone(server);
  field = createField();
  mission = createMission(field);
  await saveField(phone.database, field);
  await saveMission(phone.database, mission);
});

async function signInAgain(email) {
  const { token, user } = await createTestClient(server, email);
  await phone.session.startSession({ token, user });
  return phone.session.state.account;
}

describe("a session", () => {
  test("is kept in secure storage", async () => {
    const stored = JSON.parse(await phone.services.secureStorage.readValue("session"));

    expect(stored).toMatchObject({ token: phone.credentials.token, user: phone.user });
  });

  test("is restored without a connection", async () => {
    const session = createSessionController({ ...phone.services, fetch: rejectRequest });

    await session.restoreSession();

    expect(await session.state.account.database.$count(fields)).toBe(1);
  });

  test("keeps local data writable after its token expires", async () => {
    await revokeAllTokens(server.context.database, phone.user.id);
    await expect(phone.sync.synchronize()).rejects.toMatchObject({ statusCode: 401 });

    await saveNote(phone.database, createNote(field));

    expect(phone.credentials.isExpired).toBe(true);
    expect(await phone.session.state.account.database.$count(scoutNotes)).toBe(1);
  });

  test("sends its unsent work after a new sign-in", async () => {
    await revokeAllTokens(server.context.database, phone.user.id);
    await expect(phone.sync.synchronize()).rejects.toThrow();

    await signInAgain(phone.user.email);
    await phone.sync.synchronize();

    expect(await phone.database.$count(outbox)).toBe(0);
  });
});

describe("sign-out", () => {
  test("revokes the token", async () => {
    await phone.session.signOut({ isDataKept: true });

    await expect(phone.api.request({ path: "/sync/changes?cursor=0" })).rejects.toMatchObject({
      statusCode: 401,
    });
  });

  test("works without a connection", async () => {
    phone.connection.fetch = rejectRequest;

    await phone.session.signOut({ isDataKept: true });

    expect(await phone.services.secureStorage.readValue("session")).toBeNull();
  });

  test("leaves nothing visible to a second account", async () => {
    await storeLocalPhoto(phone, mission);
    await phone.session.signOut({ isDataKept: true });

    const second = await signInAgain("second@example.com");
    await second.sync.synchronize();

    expect(await second.database.$count(fields)).toBe(0);
    expect(await second.fileSystem.getByteCount(second.directory)).toBe(0);
  });

  test.each([true, false])(
    "with isDataKept=%s keeps or deletes rows and files",
    async (isDataKept) => {
      const { localUri } = await storeLocalPhoto(phone, mission);
      await phone.session.signOut({ isDataKept });

      const account = await signInAgain(phone.user.email);

      expect(await account.database.$count(fields)).toBe(isDataKept ? 1 : 0);
      expect(await account.fileSystem.hasFile(localUri)).toBe(isDataKept);
    },
  );
});

describe("automatic sync", () => {
  function startSyncing(syncedPhone) {
    onTestFinished(startAutoSync(syncedPhone, syncedPhone.services.network).stop);
  }

  function expectRowCount(account, table) {
    return expect.poll(async () => await account.database.$count(table), POLL_OPTIONS);
  }

  test("carries a local write to the other device", async () => {
    const scout = await openPhone(server, phone.user.email);
    startSyncing(phone);
    startSyncing(scout);
    await expectRowCount(scout, fields).toBe(1);

    await saveNote(phone.database, createNote(field));

    await expectRowCount(scout, scoutNotes).toBe(1);
  });

  test("receives a product that the server writes", async () => {
    await phone.sync.synchronize();
    startSyncing(phone);
    const product = createProduct(mission);

    await runAccountTransaction(
      server.context.database,
      phone.user.id,
      async ({ transaction, userId, recordChanges }) => {
        await transaction.insert(serverProducts).values({ ...product, userId });
        await recordChanges("product", [product.id]);
      },
    );

    await expectRowCount(phone, products).toBe(1);
  });

  test("resumes on reconnection", async () => {
    phone.device.setConditions({ networkStatus: "offline" });
    startSyncing(phone);

    phone.device.setConditions({ networkStatus: "cellular" });

    await expectRowCount(phone, outbox).toBe(0);
  });

  test("retries a failed request", async () => {
    interceptNextResponse(phone, "POST", rejectRequest);

    startSyncing(phone);

    await expectRowCount(phone, outbox).toBe(0);
  });
});
