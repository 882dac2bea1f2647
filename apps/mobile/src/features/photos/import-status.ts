/**
 * `copying` reads a memory card, and `downloading` the drone. `storage_full` and `unreadable` are
 * the causes for which an import ends incomplete.
 */
export type ImportStatus =
  "copying" | "downloading" | "waiting_for_space" | "storage_full" | "unreadable";

/** By mission ID. A complete import has no entry. */
export type ImportStatuses = Record<string, ImportStatus | undefined>;

export function isImportRunning(status: ImportStatus | undefined): boolean {
  return status === "copying" || status === "downloading" || status === "waiting_for_space";
}
