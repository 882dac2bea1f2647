import type { AccountStorage } from "../../database/account-storage.ts";

export function getExportDirectory({ directory }: AccountStorage): string {
  return `${directory}/exports`;
}

/**
 * Runs at the next export and at the next launch, not when the share sheet closes: on Android the
 * receiving app reads the file after that.
 */
export function deleteExportFiles(account: AccountStorage): Promise<void> {
  return account.fileSystem.deletePath(getExportDirectory(account));
}
