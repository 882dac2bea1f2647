import { calculateAreaHa, getPolygonBounds } from "@cropmap/geo";
import { cross, extent, max, mean, range } from "d3-array";
import sharp from "sharp";
import { expect, test } from "vitest";
import { renderOrthomosaicPreview } from "../../src/mosaic/index.ts";
import { getTileKey } from "../../src/pyramid/index.ts";
import {
  createLocalRectangle,
  getWaveColor,
  readPixelRow,
  renderFlight,
} from "./synthetic-flight.ts";

const getGray = () => [120, 120, 120];

const gridMosaic = await renderFlight(
  cross([-30, 0, 30], [-30, 0, 30], (eastM, northM) => ({ eastM, northM, yawDeg: 20 + eastM })),
);

/** Two photos that do not overlap. The first covers the western 30 m of the boundary's 100 m. */
const sparseMosaic = await renderFlight([{ eastM: 0 }, { eastM: -100, placement: "approximate" }], {
  boundary: createLocalRectangle(2, -20, 102, 20),
});

/** A shift of half a photo pixel along either axis makes this at least 2.2. */
function calculateColorError(pixels) {
  return mean(pixels, ({ point, color }) => Math.abs(color[1] - getWaveColor(point)[1]));
}

test("shows the ground at its position, across seams and tile borders", async () => {
  const pixels = await readPixelRow(gridMosaic, { eastM: -50, northM: 16 }, 1600);

  expect(calculateColorError(pixels)).toBeLessThan(1.5);
});

test("keeps the ground's position in an overview", async () => {
  const zoom = gridMosaic.summary.maxZoom - 1;

  const pixels = await readPixelRow(gridMosaic, { eastM: -50, northM: 16 }, 800, zoom);

  expect(calculateColorError(pixels)).toBeLessThan(3);
});

test("lists each tile with its size in the manifest", async () => {
  for (const tile of gridMosaic.tiles) {
    expect(await gridMosaic.orthomosaicStore.read(getTileKey(tile))).toHaveLength(tile.byteCount);
  }
});

test("has tiles at every zoom level of the summary", () => {
  const { minZoom, maxZoom } = gridMosaic.summary;

  expect([...new Set(gridMosaic.tiles.map(({ z }) => z))]).toEqual(range(minZoom, maxZoom + 1));
});

test("ends exactly at the edge of the photo", async () => {
  const pixels = await readPixelRow(sparseMosaic, { eastM: 25, northM: 0 }, 200);

  expect(pixels.find(({ alpha }) => alpha === 0).point.eastM).toBeCloseTo(32, 0.5);
});

test("renders the same pixels however the mosaic is divided into blocks", async () => {
  const photos = cross(range(0, 240, 60), range(0, 220, 44), (eastM, northM) => ({
    eastM,
    northM,
    gain: 0.9 + (eastM % 120) / 400,
  }));
  const readRow = (mosaic) => readPixelRow(mosaic, { eastM: -20, northM: 30 }, 3500);
  const expectedPixels = await readRow(await renderFlight(photos, { workerCount: 1 }));

  const divided = await renderFlight(photos, { workerCount: 2 });

  const differences = (await readRow(divided)).map(
    ({ color }, index) => color[1] - expectedPixels[index].color[1],
  );
  expect(divided.plan.blockCount).toBe(2);
  expect(max(differences, Math.abs)).toBeLessThanOrEqual(1);
});

test("evens out a line of photos whose gray alternates between 96 and 144", async () => {
  const gains = [0.8, 1.2, 0.8, 1.2, 0.8];
  const mosaic = await renderFlight(
    gains.map((gain, index) => ({ eastM: 30 * index, gain, getColor: getGray })),
  );

  const pixels = await readPixelRow(mosaic, { eastM: 20, northM: 0 }, 1300);

  const [darkest, brightest] = extent(pixels, ({ color }) => color[1]);
  expect(brightest - darkest).toBeLessThanOrEqual(12);
});

test.each([
  ["blurred", { sharpness: 0.5 }],
  ["approximately placed", { placement: "approximate" }],
])("prefers its neighbors to the %s photo straight above", async (_, fault) => {
  const mosaic = await renderFlight([
    { eastM: -18 },
    { eastM: 0, getColor: getGray, ...fault },
    { eastM: 18 },
  ]);

  const pixels = await readPixelRow(mosaic, { eastM: -5, northM: 1 }, 80);

  expect(calculateColorError(pixels)).toBeLessThan(5);
});

test("decodes every second photo of a line with 75 % overlap", async () => {
  const mosaic = await renderFlight(range(7).map((index) => ({ eastM: 0, northM: 12 * index })));

  expect([...mosaic.decodedPhotoIds].sort()).toEqual(["0", "2", "4", "6"]);
});

test("outlines the ground that only an approximately placed photo shows", () => {
  expect(sparseMosaic.summary.approximateAreas.map(calculateAreaHa)).toEqual([
    expect.closeTo(0.307, 1),
  ]);
});

test("reports the share of the boundary that the photos cover", () => {
  expect(sparseMosaic.summary.coveragePct).toBeCloseTo(30, 0);
});

test("renders a preview with the aspect ratio of its bounds", async () => {
  const bounds = getPolygonBounds(createLocalRectangle(-40, -20, 40, 20));

  const preview = await renderOrthomosaicPreview(gridMosaic.orthomosaicStore, {
    bounds,
    maxSizePx: 100,
    format: "webp",
  });

  const { format, width, height } = await sharp(preview).metadata();
  expect([format, width, height / width]).toEqual(["webp", 100, expect.closeTo(0.5, 1)]);
});
