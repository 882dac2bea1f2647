export interface SqliteConnection {
  /** Rows are arrays, so that a join keeps columns that have equal names. */
  executeSql: (sql: string, params: unknown[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  openDatabase: (name: string) => Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteDatabase: (name: string) => Promise<void>;
}
