import { QueryObserver } from "@tanstack/react-query";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { createQueryClient } from "../../apps/mobile/src/api/query-client.ts";
import { openDatabase } from "../../apps/mobile/src/database/database.ts";
import { migrateDatabase } from "../../apps/mobile/src/database/migrate.ts";
import { refreshQueriesOnWrite } from "../../apps/mobile/src/database/query-refresh.ts";
import { saveField, saveNote } from "../../apps/mobile/src/database/records.ts";
import { fields } from "../../apps/mobile/src/database/schema/fields.ts";
import { outbox } from "../../apps/mobile/src/database/schema/outbox.ts";
import { scoutNotes } from "../../apps/mobile/src/database/schema/scout-notes.ts";
import { createField, createNote } from "../../apps/server/test/support/records.ts";
import { createTestPhone, POLL_OPTIONS } from "../support/test-phone.ts";

let sqlite, database;
beforeEach(async () => {
  ({ sqlite } = createTestPhone().services);
  database = await openDatabase(sqlite, "test.sqlite");
});

function runFailingTransaction() {
  const transaction = database.transaction(async (executor) => {
    await saveField(executor, createField());
    throw new Error("rollback");
  });
  return expect(transaction).rejects.toThrow("rollback");
}

test("a rollback removes the record and its outbox entry", async () => {
  await runFailingTransaction();

  expect([await database.$count(fields), await database.$count(outbox)]).toEqual([0, 0]);
});

test("a write survives another caller's concurrent rollback", async () => {
  await Promise.all([runFailingTransaction(), saveField(database, createField({ name: "Kept" }))]);

  expect(await database.select().from(fields)).toMatchObject([{ name: "Kept" }]);
});

describe("migrations", () => {
  const FIRST = ["create table plots (name text)", "insert into plots values ('North')"];
  let connection;
  beforeEach(async () => {
    connection = await sqlite.openDatabase("migrations.sqlite");
    await migrateDatabase(connection, [FIRST]);
  });

  test("apply only the new ones", async () => {
    await migrateDatabase(connection, [FIRST, ["alter table plots add crop text"]]);

    expect(await connection.executeSql("select * from plots", [])).toEqual([["North", null]]);
  });

  test("keep the data when one fails", async () => {
    await expect(
      migrateDatabase(connection, [FIRST, ["delete from plots", "invalid"]]),
    ).rejects.toThrow();

    expect(await connection.executeSql("select * from plots", [])).toEqual([["North"]]);
  });

  test("refuse a database of a newer release", async () => {
    await expect(migrateDatabase(connection, [])).rejects.toThrow("user_version=1");
  });
});

describe("a query on the notes table", () => {
  let field, observer, readCount;
  const expectNoteCount = () => expect.poll(() => observer.getCurrentResult().data, POLL_OPTIONS);

  beforeEach(async () => {
    field = createField();
    await saveField(database, field);
    await saveNote(database, createNote(field));
    const queryClient = createQueryClient();
    readCount = 0;
    observer = new QueryObserver(queryClient, {
      queryKey: ["noteCount"],
      meta: { tables: [scoutNotes] },
      async queryFn() {
        readCount += 1;
        return await database.$count(scoutNotes);
      },
    });
    onTestFinished(refreshQueriesOnWrite(database, queryClient));
    onTestFinished(observer.subscribe(() => {}));
    await expectNoteCount().toBe(1);
  });

  test("shows the end of a burst of writes without reading after each", async () => {
    await Promise.all(range(100).map(() => saveNote(database, createNote(field))));

    await expectNoteCount().toBe(101);
    expect(readCount).toBeLessThanOrEqual(3);
  });

  test("refreshes after a cascading deletion", async () => {
    await database.delete(fields);

    await expectNoteCount().toBe(0);
  });
});
