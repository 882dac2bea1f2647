import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { deflateSync } from "node:zlib";
import { getTileBounds, toRadians } from "@cropmap/geo";
import { fromArrayBuffer } from "geotiff";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { BIG_TIFF, createFloatEncoding, writeGeoTiff } from "../../src/geotiff/index.ts";
import { writeOrthomosaicGeoTiff } from "../../src/mosaic/index.ts";
import { getWaveColor, PROJECTION, renderFlight } from "./synthetic-flight.ts";

const EARTH_RADIUS_M = 6_378_137;

const directory = await mkdtemp(join(tmpdir(), "geotiff-"));
afterAll(() => rm(directory, { recursive: true }));

async function openTiff(path) {
  return fromArrayBuffer(new Uint8Array(await readFile(path)).buffer);
}

const filePath = join(directory, "orthomosaic.tif");
await writeOrthomosaicGeoTiff(
  (await renderFlight([{ eastM: 0 }, { eastM: 100 }])).orthomosaicStore,
  filePath,
);
const tiff = await openTiff(filePath);
const image = await tiff.getImage(0);

function findPixel(point) {
  const { lat, lng } = PROJECTION.toLatLng(point);
  const [originX, originY] = image.getOrigin();
  const [resolutionX, resolutionY] = image.getResolution();
  const northingM = EARTH_RADIUS_M * Math.log(Math.tan(Math.PI / 4 + toRadians(lat) / 2));
  return {
    left: Math.floor((EARTH_RADIUS_M * toRadians(lng) - originX) / resolutionX),
    top: Math.floor((northingM - originY) / resolutionY),
  };
}

test("declares Web Mercator", () => {
  expect(image.getGeoKeys().ProjectedCSTypeGeoKey).toBe(3857);
});

test("shows the ground at its georeferenced position", async () => {
  const crest = { eastM: 5, northM: -1 };

  const color = await sharp(filePath)
    .extract({ ...findPixel(crest), width: 1, height: 1 })
    .raw()
    .toBuffer();

  expect([...color]).toEqual(getWaveColor(crest).map((value) => expect.closeTo(value, -1)));
});

test.each([
  [30, 1],
  [34, 0],
])("has a mask that, %i m east of the first photo's center, is %i", async (eastM, expected) => {
  const { left, top } = findPixel({ eastM, northM: 0 });

  const [mask] = await (
    await tiff.getImage(1)
  ).readRasters({ window: [left, top, left + 1, top + 1] });

  expect(mask[0]).toBe(expected);
});

test("has an overview of half the size", async () => {
  expect((await tiff.getImage(2)).getWidth()).toBe(image.getWidth() / 2);
});

test("writes BigTIFF that another library reads", async () => {
  const bigTiffPath = join(directory, "big.tif");

  await writeGeoTiff(bigTiffPath, {
    bounds: getTileBounds({ z: 18, x: 1001, y: 2001 }),
    zoom: 16,
    format: BIG_TIFF,
    encodings: [createFloatEncoding("NDVI")],
    encodeTile: async () => [deflateSync(new Float32Array(512 * 512).fill(0.25))],
  });

  const bigTiff = await openTiff(bigTiffPath);
  const [values] = await bigTiff.readRasters();
  expect([bigTiff.bigTiff, values.at(-1)]).toEqual([true, 0.25]);
});
