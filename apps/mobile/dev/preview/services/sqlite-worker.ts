import initializeSqlite, { type BindingSpec, type Database } from "@sqlite.org/sqlite-wasm";
import { expose } from "comlink";

/** Each database needs a slot for itself and one for its write-ahead log. */
const SLOTS_PER_DATABASE = 2;

const poolPromise = initializeSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({}));
const connections: Database[] = [];

const sqliteWorker = {
  async waitUntilReady(): Promise<void> {
    await poolPromise;
  },
  async openDatabase(name: string): Promise<number> {
    const pool = await poolPromise;
    await pool.reserveMinimumCapacity(SLOTS_PER_DATABASE * (pool.getFileCount() + 1));
    const connection = new pool.OpfsSAHPoolDb(`/${name}`);
    // This VFS has no shared memory, so the app's write-ahead log needs an exclusive lock.
    connection.exec("pragma locking_mode = exclusive");
    return connections.push(connection) - 1;
  },
  executeSql(connectionIndex: number, sql: string, params: unknown[]): unknown[][] {
    const bind = params as BindingSpec;
    return connections[connectionIndex].exec({
      sql,
      bind,
      rowMode: "array",
      returnValue: "resultRows",
    });
  },
  closeDatabase(connectionIndex: number): void {
    connections[connectionIndex].close();
  },
  async deleteDatabase(name: string): Promise<void> {
    (await poolPromise).unlink(`/${name}`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
