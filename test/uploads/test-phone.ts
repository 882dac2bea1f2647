import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished } from "vitest";
import { createSimulatedDevice } from "../../apps/mobile/dev/simulated-device/simulated-device.ts";
import { openAccount } from "../../apps/mobile/src/account/account.ts";
import { photos } from "../../apps/mobile/src/database/schema/photos.ts";
import { planImport } from "../../apps/mobile/src/features/photos/import-plan.ts";
import { isImportRunning } from "../../apps/mobile/src/features/photos/import-status.ts";
import { createPhotoImporter } from "../../apps/mobile/src/features/photos/photo-importer.ts";
import { scanFiles } from "../../apps/mobile/src/features/photos/scan-files.ts";
import { getUploadPhase } from "../../apps/mobile/src/features/uploads/upload-phase.ts";
import { startUploadQueue } from "../../apps/mobile/src/features/uploads/upload-queue.ts";
import { readUploadSummaries } from "../../apps/mobile/src/features/uploads/upload-summaries.ts";
import {
  createNodeFileSystem,
  listExternalFiles,
} from "../../apps/mobile/test/support/node-file-system.ts";
import { createNodeFileTransfer } from "../../apps/mobile/test/support/node-file-transfer.ts";
import { createNodeSqlite } from "../../apps/mobile/test/support/node-sqlite.ts";
import { createTestClient } from "../../apps/server/test/support/test-client.ts";

export const POLL_OPTIONS = { timeout: 60_000, interval: 20 };

/** The app's import and upload code, signed in to `server`. It is closed when the test ends. */
export async function openTestPhone(server, email?: string) {
  const directory = await mkdtemp(join(tmpdir(), "cropmap-uploads-"));
  const client = await createTestClient(server, email);
  const fileSystem = createNodeFileSystem(directory);
  const requests = [];
  const hooks = {
    /** May answer or fail a request in place of the server. */
    interceptRequest: async (_request): Promise<Response | void> => {},
  };
  const recordedFetch = async (url, init) => {
    const request = { ...init, path: new URL(url).pathname };
    requests.push(request);
    return (await hooks.interceptRequest(request)) ?? fetch(url, init);
  };
  const notices = [];
  const fileTransfer = {
    ...createNodeFileTransfer({ fileSystem, fetch: recordedFetch }),
    startBackgroundWork: (notice) => notices.push(notice),
    stopBackgroundWork: () => notices.push(null),
  };
  const network = createNetwork();
  const sqlite = createNodeSqlite(directory);
  const services = { serverUrl: server.url, fetch: recordedFetch, sqlite, fileSystem };
  const account = await openAccount(services, client);
  const { database } = account;
  const importer = createPhotoImporter(account);
  const cardDirectory = join(directory, "card");
  let queue;

  onTestFinished(async () => {
    importer.stop();
    await queue?.stop();
    await database.close();
    await rm(directory, { recursive: true, maxRetries: 3 });
  });

  async function planCard(origin?) {
    const scan = await scanFiles(fileSystem, await listExternalFiles(cardDirectory));
    return planImport(database, scan, origin);
  }

  async function importPlan({ flights }) {
    const newField = { name: "Imported field", crop: null };
    const missionIds = await importer.startImport(
      flights.map((flight) => ({ flight, destination: flight.destinations[0], newField })),
    );
    const isRunning = () => missionIds.some((id) => isImportRunning(importer.statuses[id]));
    await expect.poll(isRunning, POLL_OPTIONS).toBe(false);
    return missionIds[0];
  }

  const readSummary = async () => (await readUploadSummaries(database))[0];
  return {
    account,
    client,
    database,
    fileSystem,
    fileTransfer,
    importer,
    network,
    cardDirectory,
    hooks,
    notices,
    requests,
    planCard,
    importPlan,
    readSummary,
    /** Accepts every proposal, and resolves with the newest flight's mission ID. */
    importCard: async () => importPlan(await planCard()),
    readPhotos: () => database.select().from(photos),
    startQueue: () =>
      (queue = startUploadQueue(
        { account, fileTransfer, network, retryDelayMillis: 2 },
        importer.statuses,
      )),
    waitForSummary: (expected) => expect.poll(readSummary, POLL_OPTIONS).toMatchObject(expected),
    readPhase: async () => getUploadPhase(await readSummary()),
  };
}

function createNetwork() {
  const device = createSimulatedDevice();
  return {
    getStatus: () => device.getConditions().networkStatus,
    subscribeToStatus: device.subscribeToConditions,
    setStatus: (networkStatus) => device.setConditions({ networkStatus }),
  };
}
