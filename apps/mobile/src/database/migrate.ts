import type { SqliteConnection } from "../services/sqlite.ts";
import { MIGRATIONS } from "./migrations/index.ts";

/** SQLite's `user_version` holds the number of applied migrations. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const executeStatement = (sql: string): Promise<unknown[][]> => connection.executeSql(sql, []);
  const appliedCount = Number((await executeStatement("pragma user_version"))[0][0]);
  if (appliedCount > migrations.length) {
    throw new Error(`Database has user_version=${appliedCount}; expected <= ${migrations.length}`);
  }

  // A migration may rebuild a table, and dropping the old one must not cascade.
  await executeStatement("pragma foreign_keys = off");
  for (let index = appliedCount; index < migrations.length; index++) {
    await executeStatement("begin");
    try {
      for (const statement of migrations[index]) await executeStatement(statement);
      await executeStatement(`pragma user_version = ${index + 1}`);
      await executeStatement("commit");
    } catch (error) {
      await executeStatement("rollback");
      throw error;
    }
  }
}
