import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import {
  CAMERAS,
  createLandscape,
  createRectangle,
  DEFAULT_FIELD,
  DEMO_AREA,
  FARM_CENTER,
  type FlightOptions,
  resizeCamera,
  writeFlight,
} from "@cropmap/farm-simulator";
import { createDefaultSettings, getDroneModel, planMission } from "@cropmap/flight-planning";
import { createLocalProjection, createPolygon, getBounds } from "@cropmap/geo";
import { getDatasetPath } from "../../../../../test/dataset-directory.ts";
import {
  listPhotoPaths,
  readPhotoFile,
  uploadPhotoFiles,
} from "../../../../server/test/support/photo-files.ts";
import {
  processMission,
  saveSimulatedMission,
  SIMULATED_FLIGHT,
} from "../../../../server/test/support/processed-flight.ts";
import { createField, createMission } from "../../../../server/test/support/records.ts";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type { TestSystem } from "../../browser/support/test-system.ts";
import { LONG_FIELD_NAME } from "./farm-records.ts";

async function hasField(client: TestClient) {
  const { records } = await client.pullChanges();
  return Boolean(records.field?.length);
}

async function processPhotos(
  system: TestSystem,
  client: TestClient,
  fieldValues: Partial<Field>,
  filePaths: string[],
  plan: Mission["plan"] = null,
) {
  const flownAt = new Date().toISOString();
  const { mission } = await saveSimulatedMission(client, fieldValues, { flownAt, plan });
  await uploadPhotoFiles(system.server, client, mission, filePaths);
  await processMission(client, mission);
}

/** The first call for `email` simulates and processes the flight. */
async function createFlightClient(
  system: TestSystem,
  email: string,
  fieldName: string,
  flight: Omit<FlightOptions, "outputDirectory">,
  plan?: Mission["plan"],
) {
  const client = await system.createClient(email);
  if (await hasField(client)) return client;

  const outputDirectory = await mkdtemp(join(tmpdir(), "cropmap-flight-"));
  try {
    const { photos } = await writeFlight({ ...flight, outputDirectory });
    const filePaths = photos.map(({ filePath }) => filePath);
    await processPhotos(
      system,
      client,
      { name: fieldName, boundary: flight.area },
      filePaths,
      plan,
    );
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
  return client;
}

/** A device of the account whose field "Seed Trial" has all four products. */
export function createYoungCornClient(system: TestSystem) {
  return createFlightClient(system, "young-corn@example.com", "Seed Trial", {
    ...SIMULATED_FLIGHT,
    area: DEMO_AREA,
    pattern: { type: "grid", frontOverlapPct: 55, sideOverlapPct: 45 },
  });
}

/** A device of the account whose field "North 40" has an orthomosaic and NDVI. */
export function createClosedCanopyClient(system: TestSystem) {
  return createFlightClient(system, "closed-canopy@example.com", "North 40", {
    ...SIMULATED_FLIGHT,
    landscape: createLandscape({ canopy: "closed" }),
    area: DEFAULT_FIELD.boundary,
    camera: resizeCamera(CAMERAS["mavic-3m"], 1000),
    altitudeM: 120,
  });
}

/** A device of the account whose field has VARI, and a pond that makes its mosaic approximate. */
export function createColorCameraClient(system: TestSystem) {
  const center = createLocalProjection(FARM_CENTER).toLatLng({ eastM: 170, northM: -150 });
  return createFlightClient(system, "color-camera@example.com", LONG_FIELD_NAME, {
    landscape: createLandscape({ canopy: "closed", pond: { center, radiusM: 120 } }),
    area: createRectangle(FARM_CENTER, 340, 300),
    camera: resizeCamera(CAMERAS["mavic-3m"], 640),
    altitudeM: 80,
    pattern: SIMULATED_FLIGHT.pattern,
  });
}

const SPACED_PHOTOS = {
  camera: SIMULATED_FLIGHT.camera,
  altitudeM: SIMULATED_FLIGHT.altitudeM,
  pattern: { type: "point_sampling", spacingM: 40 },
} satisfies FlightOptions;

/** A device of the account whose weed-free field was flown as sample points. */
export function createSamplePointClient(system: TestSystem) {
  const area = createRectangle(FARM_CENTER, 160, 120);
  const { plan } = planMission({
    boundary: area,
    settings: { ...createDefaultSettings(getDroneModel("mavic-3m")), pattern: "point_sampling" },
    homePoint: FARM_CENTER,
    obstacleHeightM: 0,
    elevationGrid: null,
  });
  const landscape = createLandscape({ hasWeeds: false, plantScale: 0.7 });
  const flight = {
    ...SPACED_PHOTOS,
    area,
    landscape,
    camera: resizeCamera(CAMERAS["mavic-3m"], 1600),
    altitudeM: 7,
  };
  return createFlightClient(system, "weed-free@example.com", LONG_FIELD_NAME, flight, plan);
}

/** A device of the account whose photos do not overlap, so that every product is approximate. */
export function createUnmatchedPhotoClient(system: TestSystem) {
  const flight = { ...SPACED_PHOTOS, area: DEMO_AREA };
  return createFlightClient(system, "unmatched@example.com", LONG_FIELD_NAME, flight);
}

/** A device of the account whose field "Seneca" has the real mosaic. Needs `DATASET_DIRECTORY`. */
export async function createSenecaClient(system: TestSystem) {
  const client = await system.createClient("seneca@example.com");
  if (await hasField(client)) return client;

  const filePaths = await listPhotoPaths(getDatasetPath("flight-seneca", "photos"));
  const mission = createMission(createField());
  const positions = await Array.fromAsync(
    filePaths,
    async (filePath) => (await readPhotoFile(mission, filePath)).photo,
  );
  const [west, south, east, north] = getBounds(positions);
  const boundary = createPolygon([
    { lng: west, lat: south },
    { lng: east, lat: south },
    { lng: east, lat: north },
    { lng: west, lat: north },
  ]);
  await processPhotos(
    system,
    client,
    { name: "Seneca", boundary, crop: null, rowSpacingCm: null },
    filePaths,
  );
  return client;
}
