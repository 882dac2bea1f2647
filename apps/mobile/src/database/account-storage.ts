import type { FileSystem } from "../services/file-system.ts";
import type { Database } from "./database.ts";

/** Everything that one account stores on this device. */
export interface AccountStorage {
  database: Database;
  fileSystem: FileSystem;
  /** The `FileSystem` path of the account's files. */
  directory: string;
}

export type FileOwnerType = "field" | "mission" | "product" | "note";

/** The directory for a record's files. It is deleted with the record. */
export function getRecordDirectory(
  { directory }: Pick<AccountStorage, "directory">,
  entityType: FileOwnerType,
  entityId: string,
): string {
  return `${directory}/${entityType}s/${entityId}`;
}
