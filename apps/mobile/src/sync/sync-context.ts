import type { ApiClient } from "../api/api-client.ts";
import type { AccountStorage } from "../database/account-storage.ts";

export interface SyncContext extends AccountStorage {
  api: ApiClient;
}

/** Long enough for a full batch on a weak cellular connection. */
export const SYNC_REQUEST_TIMEOUT_MILLIS = 120_000;
