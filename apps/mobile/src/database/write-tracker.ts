import { getTableName, type Table } from "drizzle-orm";
import type { Unsubscribe } from "../services/subscription.ts";

export type WriteListener = (isTableWritten: (table: Table) => boolean) => void;

export interface WriteTracker {
  trackStatement: (sql: string) => void;
  /** Reports the statements tracked since the previous call. */
  notifyListeners: () => void;
  subscribe: (listener: WriteListener) => Unsubscribe;
}

/** Matches the statements that drizzle's `insert`, `update` and `delete` builders generate. */
const WRITE_STATEMENT_PATTERN = /^(insert into|update|delete from) "(\w+)"/;

/** A deletion from these tables cascades to tables that the statement does not name. */
const PARENT_TABLE_NAMES = [
  "fields",
  "missions",
  "flight_sessions",
  "photos",
  "products",
  "scout_notes",
];

export function createWriteTracker(): WriteTracker {
  const listeners = new Set<WriteListener>();
  let writes = { tableNames: new Set<string>(), hasCascade: false };

  return {
    trackStatement(sql) {
      const match = WRITE_STATEMENT_PATTERN.exec(sql);
      if (!match) return;
      const [, verb, tableName] = match;
      writes.tableNames.add(tableName);
      writes.hasCascade ||= verb === "delete from" && PARENT_TABLE_NAMES.includes(tableName);
    },
    notifyListeners() {
      const { tableNames, hasCascade } = writes;
      if (tableNames.size === 0) return;
      writes = { tableNames: new Set(), hasCascade: false };
      for (const listener of listeners) {
        listener((table) => hasCascade || tableNames.has(getTableName(table)));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
