import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { createSimulatedBasemap } from "../../apps/mobile/dev/simulated-device/simulated-basemap.ts";
import { createSimulatedDevice } from "../../apps/mobile/dev/simulated-device/simulated-device.ts";
import { createSessionController } from "../../apps/mobile/src/account/session-controller.ts";
import { getRecordDirectory } from "../../apps/mobile/src/database/account-storage.ts";
import { insertPhotos } from "../../apps/mobile/src/database/records.ts";
import { createNodeFileSystem } from "../../apps/mobile/test/support/node-file-system.ts";
import { createNodeSqlite } from "../../apps/mobile/test/support/node-sqlite.ts";
import { createPhoto } from "../../apps/server/test/support/records.ts";
import { createTestClient } from "../../apps/server/test/support/test-client.ts";

/** The services of one phone. A test may replace `connection.fetch` to inject faults. */
export function createPhoneServices(serverUrl) {
  const directory = mkdtempSync(join(tmpdir(), "cropmap-phone-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const secrets = new Map();
  const connection = { fetch };
  return {
    serverUrl,
    connection,
    fetch: (url, init) => connection.fetch(url, init),
    basemap: createSimulatedBasemap(createSimulatedDevice(), serverUrl),
    sqlite: createNodeSqlite(directory),
    fileSystem: createNodeFileSystem(directory),
    secureStorage: {
      readValue: async (key) => secrets.get(key) ?? null,
      writeValue: async (key, value) => void secrets.set(key, value),
      deleteValue: async (key) => void secrets.delete(key),
    },
  };
}

/** A new phone, signed in to a new account or to the account that has `email`. */
export async function openPhone(server, email = undefined) {
  const { token, user, deviceId } = await createTestClient(server, email);
  const services = createPhoneServices(server.url);
  await services.secureStorage.writeValue("deviceId", deviceId);
  const session = createSessionController(services);
  await session.startSession({ token, user });
  const { account } = session.state;
  return {
    ...account,
    services,
    session,
    connection: services.connection,
    readRows: (table) => account.database.select().from(table),
  };
}

export async function synchronizeInOrder(...phones) {
  for (const phone of phones) await phone.sync.synchronize();
}

export async function storeLocalPhoto(phone, mission) {
  const photo = createPhoto(mission);
  const localUri = `${getRecordDirectory(phone, "mission", mission.id)}/${photo.id}.jpg`;
  await phone.fileSystem.writeBytes(localUri, Uint8Array.of(1));
  await insertPhotos(phone.database, [{ ...photo, localUri }]);
  return { ...photo, localUri };
}

/** Runs `callback` after the server has handled the phone's next `method` request. */
export function interceptNextResponse({ connection }, method, callback) {
  connection.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (init.method !== method) return response;
    connection.fetch = fetch;
    await callback();
    return response;
  };
}

export async function rejectRequest() {
  throw new TypeError("Network request failed");
}
