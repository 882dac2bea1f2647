import { type DB, open, type Scalar } from "@op-engineering/op-sqlite";
import type { Sqlite } from "../services/sqlite.ts";
import { getAbsolutePath } from "./paths.ts";

function openConnection(name: string): DB {
  return open({ name, location: getAbsolutePath("databases") });
}

export const sqlite: Sqlite = {
  async openDatabase(name) {
    const connection = openConnection(name);
    return {
      async executeSql(sql, params) {
        const { rawRows } = await connection.executeRaw(sql, params as Scalar[]);
        return rawRows;
      },
      close: async () => connection.close(),
    };
  },
  deleteDatabase: async (name) => openConnection(name).delete(),
};
