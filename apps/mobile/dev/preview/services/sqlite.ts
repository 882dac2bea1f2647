import { wrap } from "comlink";
import type { Sqlite } from "../../../src/services/sqlite.ts";
import type { SqliteWorker } from "./sqlite-worker.ts";

/** Rejects if another tab has the databases open. */
export async function createPreviewSqlite(): Promise<Sqlite> {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL("./sqlite-worker.ts", import.meta.url), { type: "module" }),
  );
  await worker.waitUntilReady();
  return {
    async openDatabase(name) {
      const connectionIndex = await worker.openDatabase(name);
      return {
        executeSql: (sql, params) => worker.executeSql(connectionIndex, sql, params),
        close: () => worker.closeDatabase(connectionIndex),
      };
    },
    deleteDatabase: (name) => worker.deleteDatabase(name),
  };
}
