import { expect, onTestFinished } from "vitest";
import { photos } from "../../apps/mobile/src/database/schema/photos.ts";
import { planImport } from "../../apps/mobile/src/features/photos/import-plan.ts";
import { isImportRunning } from "../../apps/mobile/src/features/photos/import-status.ts";
import { createPhotoImporter } from "../../apps/mobile/src/features/photos/photo-importer.ts";
import { scanFiles } from "../../apps/mobile/src/features/photos/scan-files.ts";
import { getUploadPhase } from "../../apps/mobile/src/features/uploads/upload-phase.ts";
import { startUploadQueue } from "../../apps/mobile/src/features/uploads/upload-queue.ts";
import { readUploadSummaries } from "../../apps/mobile/src/features/uploads/upload-summaries.ts";
import { listExternalFiles } from "../../apps/mobile/test/support/node-file-system.ts";
import { openPhone, POLL_OPTIONS } from "../support/test-phone.ts";

/** Adds a memory card, the importer and the upload queue to `openPhone`, and records requests. */
export async function openUploadPhone(server) {
  const phone = await openPhone(server);
  const { database, fileSystem } = phone;
  const requests = [];
  const hooks = {
    /** May answer or fail a request instead of the server. */
    interceptRequest: async (_request): Promise<Response | void> => {},
  };
  phone.connection.fetch = async (url, init) => {
    const request = { ...init, path: new URL(url).pathname };
    requests.push(request);
    return (await hooks.interceptRequest(request)) ?? fetch(url, init);
  };
  const notices = [];
  const fileTransfer = {
    ...phone.services.fileTransfer,
    startBackgroundWork: (notice) => notices.push(notice),
    stopBackgroundWork: () => notices.push(null),
  };
  const cardDirectory = fileSystem.getAbsolutePath("card");
  const importer = createPhotoImporter(phone);
  onTestFinished(importer.stop);

  function startQueue() {
    const { network } = phone.services;
    const context = { account: phone, fileTransfer, network, retryDelayMillis: 2 };
    onTestFinished(startUploadQueue(context, importer.statuses).stop);
  }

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
    ...phone,
    importer,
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
    startQueue,
    waitForSummary: (expected) => expect.poll(readSummary, POLL_OPTIONS).toMatchObject(expected),
    readPhase: async () => getUploadPhase(await readSummary()),
  };
}
