import { randomUUID } from "node:crypto";
import { onTestFinished, vi } from "vitest";
import { openAccount } from "../../apps/mobile/src/account/account.ts";
import { startOfflineQueue } from "../../apps/mobile/src/features/offline-maps/offline-queue.ts";
import { getOfflineStatus } from "../../apps/mobile/src/features/offline-maps/offline-status.ts";
import {
  readOfflineMaps,
  saveOfflineRequest,
} from "../../apps/mobile/src/features/offline-maps/offline-store.ts";
import { getProductFileDirectory } from "../../apps/mobile/src/features/offline-maps/product-files.ts";
import { readUploadConditions } from "../../apps/mobile/src/features/uploads/upload-blocker.ts";
import {
  createProductFetch,
  storeFlight,
} from "../../apps/mobile/test/scouting/synthetic-flight.ts";
import { createTestPhone } from "../support/test-phone.ts";

export function waitUntil(isSatisfied) {
  return vi.waitUntil(isSatisfied, { timeout: 60_000, interval: 10 });
}

/** A phone with a running queue. `hooks.onRequest` runs before each download. */
export async function openOfflinePhone() {
  const serverFiles = new Map();
  const flights = [{ files: serverFiles }];
  const requestedPaths = [];
  const hooks = { onRequest: async (_path) => {} };
  const serveFile = createProductFetch(flights);
  async function fetch(url) {
    const { pathname } = new URL(url);
    await hooks.onRequest(pathname);
    requestedPaths.push(pathname);
    return serveFile(url);
  }

  const { services, device, connection } = createTestPhone();
  connection.fetch = fetch;
  const session = { user: { id: randomUUID() }, token: "token", deviceId: randomUUID() };
  const account = await openAccount(services, session);
  let queue = startOfflineQueue(account, services);
  onTestFinished(() => queue.stop());

  async function readStatus({ field, mission }) {
    const conditions = await readUploadConditions({ ...services, account });
    return getOfflineStatus(await readOfflineMaps(account.database, field.id), mission.id, {
      ...conditions,
      failure: queue.failuresByFieldId[field.id],
    });
  }

  return {
    account,
    device,
    hooks,
    requestedPaths,
    /** Served in addition to the flights' files, by URL path. */
    serverFiles,
    services,
    stopQueue: () => queue.stop(),
    async restartQueue() {
      await queue.stop();
      queue = startOfflineQueue(account, services);
    },
    addFlight(flight) {
      flights.push(flight);
      return storeFlight(account.database, flight);
    },
    requestFlight: ({ mission }, extent, { isCellularAllowed = false } = {}) =>
      saveOfflineRequest(account.database, { missionId: mission.id, extent, isCellularAllowed }),
    waitForPhase: (flight, phase) =>
      waitUntil(async () => (await readStatus(flight)).phase === phase),
    getStoredByteCount: (product) =>
      account.fileSystem.getByteCount(getProductFileDirectory(account, product.id)),
  };
}
