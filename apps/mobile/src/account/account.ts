import type { AuthSession, User } from "@cropmap/contracts/auth";
import { proxy } from "valtio/vanilla";
import { createApiClient, type ApiClient } from "../api/api-client.ts";
import type { AccountStorage } from "../database/account-storage.ts";
import { openDatabase } from "../database/database.ts";
import { insertDefaultSettings } from "../database/settings.ts";
import type { Services } from "../services/services.ts";
import { createSyncEngine, type SyncEngine } from "../sync/sync-engine.ts";
import { deleteAccountPacks } from "./basemap-packs.ts";

interface Credentials {
  token: string;
  /** The server refuses the token. Local data stays usable. */
  isExpired: boolean;
  /** The sign-in flow is shown although the account is still open. */
  isReauthenticating: boolean;
}

/** The signed-in user's data on this device, and its connection to the server. */
export interface Account extends AccountStorage {
  user: User;
  deviceId: string;
  api: ApiClient;
  sync: SyncEngine;
  /** A valtio proxy. */
  credentials: Credentials;
}

export type AccountServices = Pick<Services, "serverUrl" | "fetch" | "sqlite" | "fileSystem">;

export async function openAccount(
  { serverUrl, fetch, sqlite, fileSystem }: AccountServices,
  { user, token, deviceId }: AuthSession & { deviceId: string },
): Promise<Account> {
  const database = await openDatabase(sqlite, getDatabaseName(user));
  await insertDefaultSettings(database);
  const storage = { database, fileSystem, directory: `accounts/${user.id}` };

  const credentials = proxy({ token, isExpired: false, isReauthenticating: false });
  const api = createApiClient({
    serverUrl,
    fetch,
    getToken: () => credentials.token,
    onTokenRejected: () => (credentials.isExpired = true),
  });
  const sync = createSyncEngine({ ...storage, api });
  return { ...storage, user, deviceId, api, sync, credentials };
}

/** The account's database must be closed. */
export async function deleteAccountData(
  { sqlite, basemap }: Pick<Services, "sqlite" | "basemap">,
  account: Account,
): Promise<void> {
  await sqlite.deleteDatabase(getDatabaseName(account.user));
  await account.fileSystem.deletePath(account.directory);
  await deleteAccountPacks(basemap, account.user);
}

function getDatabaseName(user: User): string {
  return `account-${user.id}.sqlite`;
}
