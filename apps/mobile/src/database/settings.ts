import { DEFAULT_SETTINGS, type Settings } from "@cropmap/contracts/settings";
import { SETTINGS_ID } from "@cropmap/contracts/sync";
import type { Executor } from "./database.ts";
import { settings } from "./schema/settings.ts";

/** The defaults are not queued, so a new device does not overwrite the account's settings. */
export async function insertDefaultSettings(executor: Executor): Promise<void> {
  await executor
    .insert(settings)
    .values({ id: SETTINGS_ID, ...DEFAULT_SETTINGS })
    .onConflictDoNothing();
}

export async function readSettings(executor: Executor): Promise<Settings> {
  const [{ id, ...values }] = await executor.select().from(settings);
  return values;
}
