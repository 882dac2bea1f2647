import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getIndexColor, getScaleRange } from "@cropmap/contracts/index-legend";
import {
  decodeIndexSample,
  encodeIndexSample,
  INDEX_TILE_BYTE_COUNT,
} from "@cropmap/contracts/index-raster";
import { createRectangle, FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import {
  calculateAreaHa,
  calculateDistanceM,
  createLocalProjection,
  getPolygonBounds,
  getTileAt,
  projectToWorldPixel,
  TILE_SIZE_PX,
  unprojectWorldPixel,
} from "@cropmap/geo";
import {
  getBoundsRegion,
  getTileKey,
  getTileRegion,
  listRegionTiles,
} from "@cropmap/photogrammetry/pyramid";
import { range, sum } from "d3-array";
import { fromArrayBuffer } from "geotiff";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { createMemoryStore } from "../../../photogrammetry/test/support/memory-store.ts";
import { decodeIndexTile, getOrCreateSamples } from "../../src/vegetation-index/index-tile.ts";
import {
  colorIndexTile,
  mergeIndexPart,
  planIndexRaster,
  writeIndexGeoTiff,
  writeIndexProduct,
} from "../../src/vegetation-index/index.ts";
import { createValueReader } from "../support/value-reader.ts";

const PROJECTION = createLocalProjection(FARM_CENTER);
const getPosition = (eastM, northM) => PROJECTION.toLatLng({ eastM, northM });

/** 200 x 200 m, with a hole of 20 x 20 m in its north. */
const BOUNDARY = {
  type: "Polygon",
  coordinates: [
    createRectangle(FARM_CENTER, 200, 200),
    createRectangle(getPosition(0, 70), 20, 20),
  ].map(({ coordinates }) => coordinates[0]),
};

function createMosaicPlan(sideM, maxZoom) {
  return {
    bounds: getPolygonBounds(createRectangle(FARM_CENTER, sideM, sideM)),
    minZoom: 13,
    maxZoom,
  };
}

function fillTile(samples, tile, getValue) {
  const { left, top } = getTileRegion(tile);
  // The diagonal gives each row's latitude and each column's longitude.
  const diagonal = range(0.5, TILE_SIZE_PX).map((offset) =>
    unprojectWorldPixel({ x: left + offset, y: top + offset }, tile.z),
  );
  let index = 0;
  for (const { lat } of diagonal) {
    for (const { lng } of diagonal) {
      samples[index++] = encodeIndexSample(getValue(PROJECTION.toLocal({ lat, lng })));
    }
  }
}

async function createProduct(getValue, { boundary = BOUNDARY, maxZoom = 17 } = {}) {
  const plan = planIndexRaster("ndvi", createMosaicPlan(300, maxZoom), boundary);
  const [part, level, indexStore] = [new Map(), new Map(), createMemoryStore()];
  for (const tile of listRegionTiles(getBoundsRegion(plan.bounds, plan.maxZoom))) {
    fillTile(getOrCreateSamples(part, tile), tile, getValue);
  }
  mergeIndexPart(level, part, boundary);
  const summary = await writeIndexProduct(level, plan, indexStore);
  return { summary, indexStore, readValue: await createValueReader(summary, indexStore) };
}

/** From 0.2 at the boundary's west edge to 0.8 at its east edge. */
const gradient = await createProduct(({ eastM }) => 0.5 + 0.003 * eastM);

const twoPatches = await createProduct(({ eastM, northM }) =>
  Math.hypot(eastM + 50, northM - 30) < 10 || Math.hypot(eastM - 40, northM + 40) < 25 ? 0.7 : 0.8,
);

test("gives the value at a tapped position", async () => {
  expect(await gradient.readValue(getPosition(50, -20))).toBeCloseTo(0.65, 2);
});

test.each([
  ["outside the boundary", getPosition(101, 0)],
  ["in a hole", getPosition(0, 70)],
])("has no value %s", async (_, position) => {
  expect(await gradient.readValue(position)).toBeNull();
});

test("measures the area of the boundary without its hole", () => {
  expect(gradient.summary.statistics.areaM2 / 10_000).toBeCloseTo(calculateAreaHa(BOUNDARY), 1.5);
});

test("computes the statistics inside the boundary", () => {
  expect(gradient.summary.statistics).toMatchObject({
    mean: expect.closeTo(0.5),
    median: expect.closeTo(0.5),
    standardDeviation: expect.closeTo(0.6 / Math.sqrt(12)),
    percentileRange: { min: expect.closeTo(0.212), max: expect.closeTo(0.788) },
  });
});

test("distributes the area over the histogram by value", () => {
  const areaBelowThreeTenthsM2 = sum(gradient.summary.statistics.histogramAreasM2.slice(0, 260));

  expect(areaBelowThreeTenthsM2 / 40_000).toBeCloseTo(1 / 6);
});

test("ranks low zones by area", () => {
  const radiiM = twoPatches.summary.lowZones.map(({ areaM2 }) => Math.sqrt(areaM2 / Math.PI));

  expect(radiiM).toEqual([expect.closeTo(25, 0), expect.closeTo(10, 0)]);
});

test("gives a low zone a position inside it", () => {
  const { position } = twoPatches.summary.lowZones[1];

  expect(calculateDistanceM(position, getPosition(-50, 30))).toBeLessThan(5);
});

test("finds no low zone between the rows of a uniform crop", async () => {
  const { summary } = await createProduct(({ eastM }) => 0.5 + 0.3 * Math.sin(eastM * 6));

  expect(summary.lowZones).toEqual([]);
});

test.each([19, 20, 21, 22])(
  "finds no low zone in the soil between the outer rows and a boundary %d m wide",
  async (widthM) => {
    const boundary = createRectangle(FARM_CENTER, widthM, 60);
    const rowSpacingM = widthM / 26;
    const getValue = ({ eastM }) => 0.5 - 0.3 * Math.cos((2 * Math.PI * eastM) / rowSpacingM);

    const { summary } = await createProduct(getValue, { boundary, maxZoom: 19 });

    expect(summary.lowZones).toEqual([]);
  },
);

test("finds a bare strip along the boundary", async () => {
  const { summary } = await createProduct(({ eastM }) => (eastM < -98 ? 0.2 : 0.8));

  const eastingsM = summary.lowZones.map(({ position }) => PROJECTION.toLocal(position).eastM);
  expect(eastingsM).toHaveLength(1);
  expect(eastingsM[0]).toBeLessThan(-98);
});

test.each([
  ["red-yellow-green", "fixed"],
  ["red-yellow-green", "field"],
  ["viridis", "fixed"],
  ["viridis", "field"],
])("colors every cell exactly as the %s legend on the %s scale", async (ramp, scale) => {
  const style = { ramp, range: getScaleRange(gradient.summary, scale) };
  const tileBytes = await gradient.indexStore.read(getTileKey(getTileAt(FARM_CENTER, 16)));

  const rgba = await sharp(colorIndexTile(tileBytes, style)).raw().toBuffer();

  const mismatches = decodeIndexTile(tileBytes).filter((sample, index) => {
    const value = decodeIndexSample(sample);
    if (value === null) return rgba[index * 4 + 3] !== 0;
    return [...getIndexColor(value, style), 255].some(
      (byte, channel) => byte !== rgba[index * 4 + channel],
    );
  });
  expect(mismatches.length).toBe(0);
});

test("exports the tapped value at the same position", async () => {
  const directory = await mkdtemp(join(tmpdir(), "index-geotiff-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const position = getPosition(-63, 17);

  await writeIndexGeoTiff(gradient.indexStore, join(directory, "ndvi.tif"));

  const tiff = await fromArrayBuffer(
    new Uint8Array(await readFile(join(directory, "ndvi.tif"))).buffer,
  );
  const image = await tiff.getImage();
  const [originX, originY] = image.getOrigin().map((meters) => meters / image.getResolution()[0]);
  const { x, y } = projectToWorldPixel(position, 17);
  const [column, row] = [x - 2 ** 25 - originX, y - 2 ** 25 + originY].map(Math.floor);
  const [values] = await image.readRasters({ window: [column, row, column + 1, row + 1] });
  expect(values).toEqual(Float32Array.of(await gradient.readValue(position)));
});

test("keeps the raster of 2,000 ha under 80 MB", () => {
  const { bounds, maxZoom } = planIndexRaster("ndvi", createMosaicPlan(4472, 20), null);

  const tileCount = listRegionTiles(getBoundsRegion(bounds, maxZoom)).length;
  expect(tileCount * INDEX_TILE_BYTE_COUNT).toBeLessThan(80e6);
});

test("plans no raster when the photos miss the boundary", () => {
  const distantBoundary = createRectangle(getPosition(900, 0), 100, 100);

  expect(planIndexRaster("ndvi", createMosaicPlan(300, 20), distantBoundary)).toBeNull();
});
