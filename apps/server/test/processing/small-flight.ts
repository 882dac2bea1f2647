import { execFileSync } from "node:child_process";
import { mkdtemp, open, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import {
  CAMERAS,
  createRectangle,
  FARM_CENTER,
  resizeCamera,
  writeFlight,
} from "@cropmap/farm-simulator";
import { afterAll, expect, onTestFinished, vi } from "vitest";
import { PROCESSING_QUEUE } from "../../src/processing/queues.ts";
import { getMissionPrefix, getPhotoKey } from "../../src/storage/object-keys.ts";
import { uploadPhotoFiles } from "../support/photo-files.ts";
import {
  processMission,
  saveSimulatedMission,
  waitForProducts,
} from "../support/processed-flight.ts";
import { createTestClient } from "../support/test-client.ts";

/** Four small captures, too coarse for a plant count. They are deleted after the calling file. */
export async function writeSmallFlight() {
  const flightDirectory = await mkdtemp(join(tmpdir(), "cropmap-flight-"));
  afterAll(() => rm(flightDirectory, { recursive: true }));
  const { photos } = await writeFlight({
    outputDirectory: flightDirectory,
    area: createRectangle(FARM_CENTER, 20, 14),
    camera: resizeCamera(CAMERAS["mavic-3m"], 400),
    bandCamera: resizeCamera(CAMERAS["mavic-3m-bands"], 320),
  });
  const allFilePaths = photos.map(({ filePath }) => filePath);
  const rgbFilePaths = allFilePaths.filter((filePath) => filePath.endsWith(".JPG"));
  return { flightDirectory, allFilePaths, rgbFilePaths };
}

export function waitUntilPassing(assertion) {
  return vi.waitFor(assertion, { timeout: 240_000, interval: 100 });
}

export function waitForEmptyQueue({ context }) {
  return waitUntilPassing(async () => {
    const jobs = await context.queue.findJobs(PROCESSING_QUEUE);
    expect(jobs.filter(({ completedOn }) => !completedOn)).toEqual([]);
  });
}

/** A new account with one mission, whose photos are uploaded. */
export async function uploadSmallFlight(server, filePaths, fieldValues = {}) {
  const client = await createTestClient(server);
  const { mission } = await saveSimulatedMission(client, fieldValues);
  return {
    client,
    mission,
    photos: await uploadPhotoFiles(server, client, mission, filePaths),
    requestProcessing: (body?) => client.request("POST", `/missions/${mission.id}/process`, body),
    waitForProducts: () => waitForProducts(client, mission),
    processMission: () => processMission(client, mission),
    readMissionStatus: async () => (await client.pullChanges()).records.mission[0].status,
    listKeys: (directory = "") =>
      server.context.objectStore.listKeys(getMissionPrefix(mission.id) + directory),
  };
}

function getPhotoPath({ context }, photo) {
  return join(context.config.storage.directory, getPhotoKey(photo));
}

/** Makes each job that reads one of the photos fail. Returns a function that restores them. */
export async function removePhotoObjects(server, photos) {
  const dataDirectory = dirname(server.context.config.storage.directory);
  const getBackupPath = (photo) => join(dataDirectory, photo.id);
  for (const photo of photos) await rename(getPhotoPath(server, photo), getBackupPath(photo));
  return async () => {
    for (const photo of photos) await rename(getBackupPath(photo), getPhotoPath(server, photo));
  };
}

/** Replaces the photo's object with a named pipe, on which the job that reads it blocks. */
export async function blockPhotoObject(server, photo) {
  const restoreObject = await removePhotoObjects(server, [photo]);
  const pipePath = getPhotoPath(server, photo);
  execFileSync("mkfifo", [pipePath]);
  return {
    restoreObject,
    /** Opening a pipe for writing returns once it has a reader. */
    async waitForBlockedJob() {
      const pipe = await open(pipePath, "w");
      onTestFinished(() => pipe.close());
    },
  };
}
