import { getRecordDirectory } from "../../apps/mobile/src/database/account-storage.ts";
import { insertPhotos } from "../../apps/mobile/src/database/records.ts";
import { createPhoto } from "../../apps/server/test/support/records.ts";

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
