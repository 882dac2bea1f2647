import { formatHexColor } from "@cropmap/contracts/color-ramps";
import { getIndexColor, getScaleRange } from "@cropmap/contracts/index-legend";
import { findPopulationCell } from "@cropmap/contracts/plant-count";
import { productTypeSchema } from "@cropmap/contracts/product";
import { getPopulationClassColor } from "@cropmap/contracts/product-colors";
import {
  getEvidencePath,
  getIndexTileDirectory,
  listProductDownloads,
  PRODUCT_MANIFEST_PATH,
  productManifestSchema,
  RESULT_PATH,
} from "@cropmap/contracts/product-files";
import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import { FARM_CENTER } from "@cropmap/farm-simulator";
import { getTileAt, TILE_SIZE_PX } from "@cropmap/geo";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  client,
  getFile,
  getResult,
  products,
  readPixel,
  readTappedValue,
  readTileColor,
} from "./flight-fixture.ts";

const PRODUCT_TYPES = productTypeSchema.options;

function getTile({ tileUrlTemplate }, tile) {
  return client.request("GET", tileUrlTemplate.replace("{z}/{x}/{y}", formatTilePath(tile)));
}

async function listDownloads(type) {
  const manifest = productManifestSchema.parse((await getFile(type, PRODUCT_MANIFEST_PATH)).json());
  return listProductDownloads(manifest, "viridis");
}

describe("product files", () => {
  test.each(["orthomosaic", "ndvi"])("the %s URL template gives a cacheable tile", async (type) => {
    const response = await getTile(
      products[type],
      getTileAt(FARM_CENTER, products[type].stats.maxZoom),
    );

    const { format, width } = await sharp(response.rawPayload).metadata();
    expect(width).toBe(TILE_SIZE_PX);
    expect(response.headers).toMatchObject({
      "content-type": `image/${format}`,
      "cache-control": "private, max-age=31536000, immutable",
    });
  });

  test("a tile outside the data is empty", async () => {
    expect((await getTile(products.orthomosaic, { z: 20, x: 0, y: 0 })).statusCode).toBe(204);
  });

  test.each([
    ["red-yellow-green", "fixed"],
    ["red-yellow-green", "field"],
    ["viridis", "fixed"],
    ["viridis", "field"],
  ])("the %s tile at %s scale has the legend's color of the tapped value", async (ramp, scale) => {
    const summary = await getResult("ndvi");
    const value = await readTappedValue(FARM_CENTER);

    const color = await readTileColor("ndvi", getIndexTileDirectory(ramp, scale), FARM_CENTER);

    expect(color).toEqual(getIndexColor(value, { ramp, range: getScaleRange(summary, scale) }));
  });

  test.each(PRODUCT_TYPES)("the %s preview is a small image with content", async (type) => {
    const preview = sharp((await getFile(type, "preview?ramp=viridis")).rawPayload);

    const { width, height } = await preview.metadata();
    expect(Math.max(width, height)).toBe(512);
    expect((await preview.stats()).entropy).toBeGreaterThan(0.5);
  });

  test("the plant count preview spans the product's bounds", async () => {
    const result = await getResult("plant_count");
    const preview = await getFile("plant_count", "preview?ramp=viridis");
    const { width, height } = await sharp(preview.rawPayload).metadata();
    const [west, south, east, north] = products.plant_count.bounds;

    const colors = await Array.fromAsync(result.cells, async ({ lat, lng }) => {
      const [x, y] = [
        (width * (lng - west)) / (east - west),
        (height * (north - lat)) / (north - south),
      ];
      return formatHexColor(await readPixel(preview, x, y));
    });

    expect(colors.length).toBeGreaterThan(1);
    expect(colors).toEqual(
      result.cells.map((cell) =>
        getPopulationClassColor(findPopulationCell(result, cell).classIndex, "viridis"),
      ),
    );
  });

  test("the evidence of a cell describes its photo", async () => {
    const [{ id: cellId }] = (await getResult("plant_count")).cells;

    const evidence = (await getFile("plant_count", getEvidencePath(cellId, "json"))).json();
    const photo = await getFile("plant_count", getEvidencePath(cellId, "jpg"));

    const { width, height } = await sharp(photo.rawPayload).metadata();
    expect(evidence).toMatchObject({ cellId, widthPx: width, heightPx: height });
  });

  test("refuses an evidence name that holds a path", async () => {
    expect((await getFile("plant_count", "evidence/..%2Fsummary.json")).statusCode).toBe(400);
  });

  test.each(PRODUCT_TYPES)("the %s manifest has the exact size of each file", async (type) => {
    const downloads = await listDownloads(type);

    const byteCounts = await Array.fromAsync(
      downloads,
      async ({ path }) => (await getFile(type, path)).rawPayload.length,
    );

    expect(downloads[0].path).toBe(RESULT_PATH);
    expect(byteCounts).toEqual(downloads.map(({ byteCount }) => byteCount));
  });

  test.each(["orthomosaic", "ndvi"])("the %s manifest lists overviews first", async (type) => {
    const zooms = (await listDownloads(type)).flatMap(({ zoom }) => zoom ?? []);

    expect(zooms).toEqual(zooms.toSorted((a, b) => a - b));
    expect(products[type].stats).toMatchObject({ minZoom: zooms[0], maxZoom: zooms.at(-1) });
  });

  test("the plant count manifest lists the evidence of every cell", async () => {
    const { cells } = await getResult("plant_count");

    expect(await listDownloads("plant_count")).toHaveLength(1 + 2 * cells.length);
  });
});
