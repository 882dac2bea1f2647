import { rmSync } from "node:fs";
import { join } from "node:path";
import { DatabaseSync, type SQLInputValue } from "node:sqlite";
import type { Sqlite } from "../../src/services/sqlite.ts";

export function createNodeSqlite(directory: string): Sqlite {
  return {
    async openDatabase(name) {
      const connection = new DatabaseSync(join(directory, name), { returnArrays: true });
      connection.exec("pragma synchronous = off");
      return {
        executeSql: async (sql, params) =>
          connection.prepare(sql).all(...(params as SQLInputValue[])) as unknown as unknown[][],
        close: async () => connection.close(),
      };
    },
    deleteDatabase: async (name) => rmSync(join(directory, name), { force: true }),
  };
}
