import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import { createPolygon, expandBounds, getBounds, getTileAt } from "@cropmap/geo";
import { REJECTION_REASONS } from "@cropmap/photo-metadata";
import { afterAll, expect, test } from "vitest";
import { getDatasetPath } from "../../../../test/dataset-directory.ts";
import { listPhotoPaths, readPhotoFile, uploadPhotoFiles } from "../support/photo-files.ts";
import { processMission, saveSimulatedMission } from "../support/processed-flight.ts";
import { createField, createMission } from "../support/records.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({
  hasWorker: true,
  variables: { PROCESSING_CONCURRENCY: "2" },
});
afterAll(() => server.stop());
const client = await createTestClient(server);

async function createBoundaryAround(filePaths) {
  const mission = createMission(createField());
  const positions = await Array.fromAsync(
    filePaths,
    async (path) => (await readPhotoFile(mission, path)).photo,
  );
  const [west, south, east, north] = expandBounds(getBounds(positions), 20);
  return createPolygon([
    { lng: west, lat: south },
    { lng: east, lat: south },
    { lng: east, lat: north },
    { lng: west, lat: north },
  ]);
}

async function processFiles(filePaths, boundaryFilePaths = filePaths) {
  const boundary = await createBoundaryAround(boundaryFilePaths);
  const { mission } = await saveSimulatedMission(client, {
    boundary,
    crop: null,
    rowSpacingCm: null,
  });
  const photos = await uploadPhotoFiles(server, client, mission, filePaths);
  return { photos, ...(await processMission(client, mission)) };
}

async function hasTileAt({ tileUrlTemplate, stats }, position) {
  const tilePath = formatTilePath(getTileAt(position, stats.maxZoom));
  const response = await client.request("GET", tileUrlTemplate.replace("{z}/{x}/{y}", tilePath));
  return response.statusCode === 200;
}

test.each([
  ["flight-seneca", 60],
  ["flight-brighton-beach", 18],
])("%s becomes an orthomosaic of all %i photos", async (name, photoCount) => {
  const { orthomosaic, photos } = await processFiles(
    await listPhotoPaths(getDatasetPath(name, "photos")),
  );

  expect(orthomosaic).toMatchObject({
    status: "ready",
    stats: { quality: { usedPhotoCount: photoCount, approximatePct: 0 }, rejectedPhotos: [] },
  });
  expect(await Array.fromAsync(photos, (photo) => hasTileAt(orthomosaic, photo))).not.toContain(
    false,
  );
});

test("the red and near-infrared bands of a Mavic 3M become NDVI", async () => {
  const { ndvi } = await processFiles(
    await listPhotoPaths(getDatasetPath("multispectral-mavic-3m", "photos")),
  );

  expect(ndvi).toMatchObject({
    status: "ready",
    stats: { vegetationIndex: "ndvi", quality: { usedPhotoCount: 3, approximatePct: 0 } },
  });
  expect(ndvi.stats.meanNdvi).toBeGreaterThan(0.1);
});

test("each faulty photo is listed with its own reason", async () => {
  const filePaths = await listPhotoPaths(getDatasetPath("photo-faults", "mini4pro"));
  const validFilePaths = filePaths.filter((filePath) => filePath.endsWith("_D.JPG"));

  const { orthomosaic } = await processFiles(filePaths, validFilePaths);

  const reasonsByFault = orthomosaic.stats.rejectedPhotos.flatMap(({ reason, fileNames }) =>
    fileNames.map((fileName) => [/_D_?(.*)\.JPG/.exec(fileName)[1], reason]),
  );
  expect(Object.fromEntries(reasonsByFault)).toEqual({
    POOR_SHARPNESS: REJECTION_REASONS.blurred,
    FAR_AWAY: REJECTION_REASONS.far_away,
    INVALID_COORD: REJECTION_REASONS.invalid_position,
    GIMBAL_HORIZON: REJECTION_REASONS.not_downward,
    LENS_CAP: REJECTION_REASONS.too_dark,
  });
  expect(orthomosaic.status).toBe("ready");
});
