import {
  createLandscape,
  createRectangle,
  DEFAULT_FIELD,
  DEMO_AREA,
  FARM_CENTER,
  planCaptures,
} from "@cropmap/farm-simulator";
import {
  calculateDistanceM,
  createLocalProjection,
  getPolygonBounds,
  isInPolygon,
} from "@cropmap/geo";
import { renderOrthomosaicPreview } from "@cropmap/photogrammetry/mosaic";
import { cross, least, mean, range } from "d3-array";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { alignFlight } from "../../../photogrammetry/test/support/align-flight.ts";
import { createMemoryStore } from "../../../photogrammetry/test/support/memory-store.ts";
import {
  finishIndexRaster,
  finishOrthomosaic,
  getPhotoSetStore,
  planMaps,
  renderMapBlock,
} from "../../src/map-stages/index.ts";
import { createValueReader } from "../support/value-reader.ts";
import { BAND_CAMERA, prepareAndGroup, renderPhotos } from "./simulated-photos.ts";

const CLOSED_CANOPY = createLandscape({ canopy: "closed" });
const STRESS_ZONE = least(DEFAULT_FIELD.stressZones, ({ center }) =>
  calculateDistanceM(center, FARM_CENTER),
);
/** The footprints of its 2 × 3 captures cover `DEMO_AREA`. */
const FLOWN_AREA = createRectangle(FARM_CENTER, 50, 80);
const ROW_SPACING_M = DEFAULT_FIELD.rowSpacingCm / 100;

async function createIndexProduct(
  landscape,
  { bands = ["red", "nir"], area = FLOWN_AREA, orthomosaicStore = null } = {},
) {
  const pattern = { type: "grid", frontOverlapPct: 60, sideOverlapPct: 60 };
  const captures = planCaptures({
    landscape,
    area,
    pattern,
    bandCamera: BAND_CAMERA,
    altitudeM: 110,
  });
  const files = await renderPhotos(landscape, captures, bands);
  const grouping = await prepareAndGroup(files);
  const [photoSet] = grouping.photoSets;
  const store = getPhotoSetStore(grouping.store, photoSet.source);
  const indexStore = createMemoryStore();
  await alignFlight({ photoIds: photoSet.photoIds, store });
  const { blockCount } = await planMaps({ photoSet, boundary: DEMO_AREA, workerCount: 2, store });
  for (const blockIndex of range(blockCount)) {
    await renderMapBlock({
      blockIndex,
      store,
      orthomosaicStore,
      readPhoto: async (id) => files[id],
    });
  }
  const summary = await finishIndexRaster({ store, indexStore });
  return { store, summary, readValue: await createValueReader(summary, indexStore) };
}

function listGridPositions(center, eastOffsetsM, northOffsetsM) {
  const points = cross(eastOffsetsM, northOffsetsM, (eastM, northM) => ({ eastM, northM }));
  return points.map(createLocalProjection(center).toLatLng);
}

/** Compares squares of `sideM` with the truth at their map position, so GPS error counts too. */
async function calculateMeanAbsoluteError(product, landscape, sideM = product.summary.cellSizeM) {
  const { cellSizeM } = product.summary;
  const offsetsM = range((cellSizeM - sideM) / 2, sideM / 2, cellSizeM);
  const errors = [];
  for (const center of listGridPositions(FARM_CENTER, range(-45, 46, 10), range(-35, 36, 10))) {
    const positions = listGridPositions(center, offsetsM, offsetsM);
    const values = await Promise.all(positions.map(product.readValue));
    errors.push(
      Math.abs((mean(values) ?? Infinity) - landscape.getReflectance(center, sideM).ndvi),
    );
  }
  console.log(`NDVI mean absolute error over ${sideM.toFixed(2)} m: ${mean(errors).toFixed(4)}`);
  return mean(errors);
}

const closedCanopyNdvi = await createIndexProduct(CLOSED_CANOPY);

test("measures the NDVI of a closed canopy within 0.02, cell by cell", async () => {
  expect(await calculateMeanAbsoluteError(closedCanopyNdvi, CLOSED_CANOPY)).toBeLessThanOrEqual(
    0.02,
  );
});

test("measures the NDVI of young corn within 0.02, over squares of three rows", async () => {
  const landscape = createLandscape({ canopy: "open" });

  const product = await createIndexProduct(landscape);

  expect(
    await calculateMeanAbsoluteError(product, landscape, 3 * ROW_SPACING_M),
  ).toBeLessThanOrEqual(0.02);
});

describe("a single capture of a closed canopy", () => {
  const orthomosaicStore = createMemoryStore();
  let product;

  beforeAll(async () => {
    const area = createRectangle(FARM_CENTER, 1, 1);
    product = await createIndexProduct(CLOSED_CANOPY, { area, orthomosaicStore });
  });

  test("gives NDVI within 0.02", async () => {
    expect(await calculateMeanAbsoluteError(product, CLOSED_CANOPY)).toBeLessThanOrEqual(0.02);
  });

  test("gives a false-color orthomosaic in which the leaves are red", async () => {
    await finishOrthomosaic({ store: product.store, orthomosaicStore });
    const options = { bounds: getPolygonBounds(DEMO_AREA), maxSizePx: 16, format: "png" };

    const preview = await renderOrthomosaicPreview(orthomosaicStore, options);

    const [red, green] = (await sharp(preview).stats()).channels;
    expect(red.mean).toBeGreaterThan(2 * green.mean);
  });
});

test("reports the stressed crop as the largest low-NDVI zone", () => {
  expect(isInPolygon(STRESS_ZONE.center, closedCanopyNdvi.summary.lowZones[0].polygon)).toBe(true);
});

test("reports the stressed crop as the largest low-VARI zone of a color flight", async () => {
  const { summary } = await createIndexProduct(CLOSED_CANOPY, { bands: ["rgb"] });

  expect(isInPolygon(STRESS_ZONE.center, summary.lowZones[0].polygon)).toBe(true);
});
