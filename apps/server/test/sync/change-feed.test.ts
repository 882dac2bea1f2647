import { range } from "es-toolkit";
import { afterAll, beforeEach, expect, test } from "vitest";
import { runAccountTransaction } from "../../src/sync/change-feed.ts";
import { createChangeWatcher } from "../../src/sync/change-watcher.ts";
import { createField, createMission, createNote, createPhoto } from "../support/records.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
afterAll(() => server.stop());

let client, field;
beforeEach(async () => {
  client = await createTestClient(server);
  field = await client.saveRecord("field", createField());
});

const createSave = (entityType, record) => ({
  operation: "save",
  entityType,
  record,
  changedKeys: Object.keys(record),
});

test("a reader misses no change of concurrent writers", async () => {
  const notes = range(40).map(() => createNote(field));
  let isWriting = true;
  const writes = Promise.all(notes.map((note) => client.saveRecord("note", note))).finally(
    () => (isWriting = false),
  );

  const pages = [await client.pullChanges()];
  while (isWriting) pages.push(await client.pullChanges(pages.at(-1).cursor));
  await writes;
  pages.push(await client.pullChanges(pages.at(-1).cursor));

  expect(pages.flatMap((page) => page.records.note ?? [])).toHaveLength(notes.length);
});

test("a slow transaction precedes a write that started during it", async () => {
  const { cursor } = await client.pullChanges();
  let laterWrite;

  const pageBeforeCommit = await runAccountTransaction(
    server.context.database,
    client.user.id,
    async ({ recordChanges }) => {
      await recordChanges("field", [field.id]);
      laterWrite = client.saveRecord("note", createNote(field));
      await (await createTestClient(server)).saveRecord("field", createField());
      return client.pullChanges(cursor);
    },
  );
  await laterWrite;

  const { records } = await client.pullChanges(pageBeforeCommit.cursor);
  expect(Object.keys(records).toSorted()).toEqual(["field", "note"]);
});

test("a rolled-back transaction publishes nothing", async () => {
  const { cursor } = await client.pullChanges();

  const transaction = runAccountTransaction(
    server.context.database,
    client.user.id,
    async ({ recordChanges }) => {
      await recordChanges("field", [field.id]);
      throw new Error("rollback");
    },
  );

  await expect(transaction).rejects.toThrow("rollback");
  expect((await client.pullChanges(cursor)).records).toEqual({});
});

test("the watcher wakes only the account that changed", async () => {
  const other = await createTestClient(server);
  const watcher = createChangeWatcher(server.context);
  const { signal } = new AbortController();
  const otherWait = watcher.waitForChange(other.user.id, 0, signal);

  const hasOwnChanges = await watcher.waitForChange(client.user.id, 0, signal);
  watcher.close();

  expect([hasOwnChanges, await otherWait]).toEqual([true, false]);
});

test("a device cannot write the properties that belong to the server", async () => {
  const mission = await client.saveRecord("mission", createMission(field));
  await client.saveRecord("field", { ...field, userId: "other", refreshedAt: field.createdAt });
  await client.saveRecord(
    "photo",
    createPhoto(mission, { uploadState: "uploaded", remoteKey: "other" }),
  );

  const { records } = await client.pullChanges();

  expect(records.field[0]).toMatchObject({ userId: client.user.id, refreshedAt: null });
  expect(records.photo[0]).toMatchObject({ uploadState: "pending", remoteKey: null });
});

test("a device cannot write a processing status", async () => {
  const [result] = await client.pushChanges([
    createSave("mission", createMission(field, { status: "done" })),
  ]);

  expect(result.status).toBe("rejected");
});

test("a value that PostgreSQL refuses rejects only its own change", async () => {
  const notes = ["first", "with \u0000", "last"].map((text) => createNote(field, { text }));

  const results = await client.pushChanges(notes.map((note) => createSave("note", note)));

  expect(results.map(({ status }) => status)).toEqual(["accepted", "rejected", "accepted"]);
});

test("a creation that arrives after its deletion is not applied", async () => {
  const note = createNote(field);
  await client.deleteRecord("note", note.id);

  expect(await client.pushChanges([createSave("note", note)])).toEqual([{ status: "orphaned" }]);
});
