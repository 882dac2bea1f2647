import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { getProductFileUrl, RESULT_PATH } from "@cropmap/contracts/product-files";
import {
  CAMERAS,
  createRectangle,
  FARM_CENTER,
  resizeCamera,
  writeFlight,
} from "@cropmap/farm-simulator";
import { REJECTION_REASONS } from "@cropmap/photo-metadata";
import { eq } from "drizzle-orm";
import { sortBy } from "es-toolkit";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { missions } from "../../src/database/schema/missions.ts";
import {
  NO_USABLE_PHOTOS_REASON,
  UNREADABLE_PHOTO_REASON,
} from "../../src/processing/failure-reasons.ts";
import { PROCESSING_QUEUE } from "../../src/processing/queues.ts";
import { readPhotoFile, uploadPhotoContent, uploadPhotoFiles } from "../support/photo-files.ts";
import { createPhoto } from "../support/records.ts";
import { startTestServer } from "../support/test-server.ts";
import {
  removePhotoObjects,
  uploadSmallFlight,
  waitForEmptyQueue,
  waitUntilPassing,
  writeSmallFlight,
} from "./small-flight.ts";

const server = await startTestServer({
  hasWorker: true,
  variables: { PROCESSING_CONCURRENCY: "1", LOG_LEVEL: "silent" },
});
afterAll(() => server.stop());
const { queue } = server.context;
await queue.updateQueue(PROCESSING_QUEUE, { retryLimit: 0 });

const { flightDirectory, allFilePaths, rgbFilePaths } = await writeSmallFlight();
const TRUNCATED_FILE_PATH = join(flightDirectory, "TRUNCATED.JPG");
await writeFile(TRUNCATED_FILE_PATH, (await readFile(rgbFilePaths[0])).subarray(0, -5000));

/** Removes the objects of the first `unreadablePhotoCount` photos before any job can read them. */
async function uploadUnreadableFlight(filePaths, unreadablePhotoCount) {
  await queue.pauseQueue(PROCESSING_QUEUE);
  const flight = await uploadSmallFlight(server, filePaths);
  const unreadablePhotos = flight.photos.slice(0, unreadablePhotoCount);
  const restoreObjects = await removePhotoObjects(server, unreadablePhotos);
  await queue.resumeQueue(PROCESSING_QUEUE);
  return { ...flight, restoreObjects };
}

describe("coarse RGB photos, of which one is truncated and one is unreadable", () => {
  let flight, products;
  beforeAll(async () => {
    flight = await uploadUnreadableFlight([...rgbFilePaths, TRUNCATED_FILE_PATH], 1);
    products = await flight.processMission();
  });

  test("give an orthomosaic and VARI of the usable photos", () => {
    expect(products).toMatchObject({
      orthomosaic: { status: "ready", stats: { quality: { usedPhotoCount: 3 } } },
      ndvi: { status: "ready", stats: { vegetationIndex: "vari" } },
    });
  });

  test("give advice instead of a plant count and a weed map", () => {
    expect(Object.keys(products).sort()).toEqual(["ndvi", "orthomosaic"]);
    expect(products.orthomosaic.stats.missingProducts).toEqual([
      { type: "plant_count", advice: expect.stringContaining("Fly lower") },
      { type: "weeds", advice: expect.stringContaining("Fly lower") },
    ]);
  });

  test("list each unused photo with its reason", () => {
    expect(products.orthomosaic.stats.rejectedPhotos).toEqual([
      { reason: UNREADABLE_PHOTO_REASON, photoCount: 1, fileNames: [flight.photos[0].fileName] },
      { reason: REJECTION_REASONS.damaged, photoCount: 1, fileNames: ["TRUNCATED.JPG"] },
    ]);
  });

  test("count the unused photos in the total", () => {
    expect(products.orthomosaic.stats.quality.photoCount).toBe(5);
  });
});

describe("a rendering job of the bands that keeps failing", () => {
  let failed, retried;
  beforeAll(async () => {
    const flight = await uploadSmallFlight(server, allFilePaths.slice(0, 3));
    const processFlight = async () => ({
      ...(await flight.processMission()),
      missionStatus: await flight.readMissionStatus(),
    });
    await waitForEmptyQueue(server);
    const redPhotos = flight.photos.filter(({ band }) => band === "red");
    const restoreObjects = await removePhotoObjects(server, redPhotos);
    failed = await processFlight();
    await restoreObjects();
    retried = await processFlight();
  });

  test("fails NDVI and the mission, but not the orthomosaic", () => {
    expect(failed).toMatchObject({
      ndvi: { status: "failed", failureReason: expect.stringContaining("while drawing the map") },
      orthomosaic: { status: "ready" },
      missionStatus: "failed",
    });
  });

  test("is retried by a repeated request", () => {
    expect(retried).toMatchObject({ ndvi: { status: "ready" }, missionStatus: "done" });
  });

  test("is retried without a change to the ready product", () => {
    expect(retried.orthomosaic).toEqual(failed.orthomosaic);
  });
});

test("extracts features before processing is requested", async () => {
  const flight = await uploadSmallFlight(server, rgbFilePaths.slice(0, 1));

  await waitForEmptyQueue(server);

  expect(await flight.listKeys(`features/${flight.photos[0].id}/`)).not.toEqual([]);
});

test("waits for a listed photo that arrives after the request", async () => {
  const flight = await uploadSmallFlight(server, []);
  const lateFile = await readPhotoFile(flight.mission, TRUNCATED_FILE_PATH);
  await flight.client.saveRecord("photo", lateFile.photo);
  await flight.requestProcessing();
  await waitForEmptyQueue(server);

  await uploadPhotoContent(server, flight.client, lateFile);

  const { stats } = (await flight.waitForProducts()).orthomosaic;
  expect(stats.rejectedPhotos).toMatchObject([{ fileNames: [lateFile.photo.fileName] }]);
});

test("stops waiting for a listed photo that is deleted", async () => {
  const flight = await uploadSmallFlight(server, [TRUNCATED_FILE_PATH]);
  const pendingPhoto = await flight.client.saveRecord("photo", createPhoto(flight.mission));
  await flight.requestProcessing();
  await waitForEmptyQueue(server);

  await flight.client.deleteRecord("photo", pendingPhoto.id);

  expect((await flight.waitForProducts()).orthomosaic.failureReason).toBe(NO_USABLE_PHOTOS_REASON);
});

test("fails the products of a flight without a usable photo", async () => {
  const flight = await uploadSmallFlight(server, [TRUNCATED_FILE_PATH]);

  expect((await flight.processMission()).orthomosaic).toMatchObject({
    status: "failed",
    failureReason: NO_USABLE_PHOTOS_REASON,
    stats: { rejectedPhotos: [{ fileNames: ["TRUNCATED.JPG"] }] },
  });
});

test("fails a map whose photos show unrelated ground", async () => {
  const { photos } = await writeFlight({
    outputDirectory: join(flightDirectory, "unrelated"),
    area: createRectangle(FARM_CENTER, 20, 30),
    camera: resizeCamera(CAMERAS["mavic-3m"], 400),
    editCapture: ({ pose, ...capture }, index) => ({
      ...capture,
      pose: { ...pose, position: { ...FARM_CENTER, lat: FARM_CENTER.lat + (index - 3) / 1200 } },
    }),
  });
  const flight = await uploadSmallFlight(
    server,
    photos.map(({ filePath }) => filePath),
  );

  expect((await flight.processMission()).orthomosaic).toMatchObject({
    status: "failed",
    failureReason: expect.stringContaining("could be joined"),
  });
});

test("an index whose photos miss the field is ready with a reason and no value", async () => {
  const boundary = createRectangle({ ...FARM_CENTER, lat: FARM_CENTER.lat + 0.01 }, 50, 50);
  const flight = await uploadSmallFlight(server, [rgbFilePaths[0]], { boundary });

  const { ndvi } = await flight.processMission();

  expect(ndvi).toMatchObject({ status: "ready", stats: { noResultReason: "outside_boundary" } });
  expect(ndvi.stats.meanNdvi).toBeUndefined();
});

test("a sampling flight that is too coarse gets ready products with a reason", async () => {
  const flight = await uploadSmallFlight(server, [rgbFilePaths[0]]);
  await server.context.database
    .update(missions)
    .set({ plan: { pattern: "point_sampling" } })
    .where(eq(missions.id, flight.mission.id));

  const products = await flight.processMission();

  const expected = { status: "ready", stats: { noResultReason: "too_coarse" } };
  expect(products).toMatchObject({ plant_count: expected, weeds: expected });
});

test("a retry after a storage outage reads every photo again", async () => {
  const flight = await uploadUnreadableFlight(Array(4).fill(TRUNCATED_FILE_PATH), 4);
  expect((await flight.processMission()).orthomosaic.failureReason).toMatch(/reading the photos/);
  await flight.restoreObjects();

  const { stats } = (await flight.processMission()).orthomosaic;

  expect(stats.rejectedPhotos).toMatchObject([
    { reason: REJECTION_REASONS.damaged, photoCount: 4 },
  ]);
});

describe("a rebuild that fails", () => {
  let flight, oldProduct, productsAfterFailure, resultStatusCode;
  const listOrthomosaics = async () =>
    (await flight.client.pullChanges()).records.product.filter(
      ({ type }) => type === "orthomosaic",
    );

  beforeAll(async () => {
    flight = await uploadSmallFlight(server, [rgbFilePaths[0]]);
    oldProduct = (await flight.processMission()).orthomosaic;
    await uploadPhotoFiles(server, flight.client, flight.mission, [TRUNCATED_FILE_PATH]);
    const restoreObjects = await removePhotoObjects(server, flight.photos);
    await flight.processMission();
    productsAfterFailure = await listOrthomosaics();
    const resultUrl = getProductFileUrl(oldProduct.id, RESULT_PATH);
    resultStatusCode = (await flight.client.request("GET", resultUrl)).statusCode;
    await restoreObjects();
  });

  test("keeps the ready product beside its failed replacement", () => {
    expect(sortBy(productsAfterFailure, ["createdAt"])).toMatchObject([
      oldProduct,
      { status: "failed" },
    ]);
  });

  test("keeps serving the files of the ready product", () => {
    expect(resultStatusCode).toBe(200);
  });

  test("replaces the ready product once a retry succeeds", async () => {
    await flight.processMission();

    expect(await listOrthomosaics()).toMatchObject([
      { status: "ready", stats: { quality: { photoCount: 2 } } },
    ]);
  });
});

test("a rebuild leaves no objects of the old products or of either run", async () => {
  const flight = await uploadSmallFlight(server, [rgbFilePaths[0]]);
  const { orthomosaic: oldProduct } = await flight.processMission();
  await uploadPhotoFiles(server, flight.client, flight.mission, [rgbFilePaths[1]]);

  const { orthomosaic } = await flight.processMission();

  expect(orthomosaic.stats.quality.usedPhotoCount).toBe(2);
  await waitUntilPassing(async () => {
    expect(await flight.listKeys(`products/${oldProduct.id}/`)).toEqual([]);
    expect(await flight.listKeys("runs/")).toEqual([]);
  });
});
