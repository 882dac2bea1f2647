import { formatHexColor } from "@cropmap/contracts/color-ramps";
import { getIndexColor, getScaleRange } from "@cropmap/contracts/index-legend";
import { readIndexValue } from "@cropmap/contracts/index-raster";
import { findPopulationCell } from "@cropmap/contracts/plant-count";
import { productSchema, productTypeSchema } from "@cropmap/contracts/product";
import { getPopulationClassColor } from "@cropmap/contracts/product-colors";
import {
  getEvidencePath,
  getIndexTileDirectory,
  getProductFileUrl,
  INDEX_VALUE_DIRECTORY,
  listProductDownloads,
  PRODUCT_MANIFEST_PATH,
  productManifestSchema,
  RESULT_PATH,
} from "@cropmap/contracts/product-files";
import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import { listWeedLocations } from "@cropmap/contracts/weeds";
import { FARM_CENTER } from "@cropmap/farm-simulator";
import {
  ACRES_PER_HECTARE,
  calculateAreaHa,
  getTileAt,
  projectToWorldPixel,
  TILE_SIZE_PX,
} from "@cropmap/geo";
import { sumBy, uniq } from "es-toolkit";
import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";
import { processSimulatedFlight, SIMULATED_FLIGHT } from "../support/processed-flight.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

const PRODUCT_TYPES = productTypeSchema.options;

const server = await startTestServer({
  hasWorker: true,
  variables: { PROCESSING_CONCURRENCY: "2" },
});
afterAll(() => server.stop());
const client = await createTestClient(server);
const productChanges = [];
const { products } = await processSimulatedFlight(server, client, (product) =>
  productChanges.push(product),
);

const getFile = (type, path) => client.request("GET", getProductFileUrl(products[type].id, path));
const getResult = async (type) => (await getFile(type, RESULT_PATH)).json();

function getTile({ tileUrlTemplate }, tile) {
  return client.request("GET", tileUrlTemplate.replace("{z}/{x}/{y}", formatTilePath(tile)));
}

async function listDownloads(type) {
  const manifest = productManifestSchema.parse((await getFile(type, PRODUCT_MANIFEST_PATH)).json());
  return listProductDownloads(manifest, "viridis");
}

async function readPixel({ rawPayload }, x, y) {
  const region = { left: Math.floor(x), top: Math.floor(y), width: 1, height: 1 };
  return [...(await sharp(rawPayload).extract(region).removeAlpha().raw().toBuffer())];
}

describe("records", () => {
  test.each(PRODUCT_TYPES)("%s is ready, with a quality summary", (type) => {
    expect(productSchema.parse(products[type])).toMatchObject({
      status: "ready",
      progress: null,
      stats: {
        quality: { photoCount: 6, usedPhotoCount: 6, approximatePct: 0 },
        rejectedPhotos: [],
        missingProducts: [],
      },
    });
  });

  test("the mission is done", async () => {
    expect((await client.pullChanges()).records.mission[0].status).toBe("done");
  });

  test("the field's refresh date is that of its newest product", async () => {
    const creationTimes = Object.values(products).map(({ createdAt }) => createdAt);

    expect((await client.pullChanges()).records.field[0].refreshedAt).toBe(
      creationTimes.sort().at(-1),
    );
  });

  test("the change feed reports rising progress", () => {
    const percentages = productChanges
      .filter(({ type, progress }) => type === "orthomosaic" && progress)
      .map(({ progress }) => progress.progressPct);

    expect(uniq(percentages).length).toBeGreaterThan(1);
    expect(percentages).toEqual(percentages.toSorted((a, b) => a - b));
  });

  test("the population is within 3 % of the truth", async () => {
    const { coordinates } = (await getResult("plant_count")).coverage.examinedGround;
    const polygons = coordinates.map((rings) => ({ type: "Polygon", coordinates: rings }));
    const plantCount = sumBy(polygons, (polygon) =>
      SIMULATED_FLIGHT.landscape.countPlants(polygon),
    );
    const expected =
      plantCount / (sumBy(polygons, (polygon) => calculateAreaHa(polygon)) * ACRES_PER_HECTARE);

    expect(Math.abs(products.plant_count.stats.plantsPerAcre / expected - 1)).toBeLessThan(0.03);
  });

  test("each point of the weed map is a WeedPoint", async () => {
    const locations = listWeedLocations(await getResult("weeds"));

    const weedPoints = (await getFile("weeds", "weed-points")).json();

    expect(weedPoints).toHaveLength(locations.length);
    expect(weedPoints).toContainEqual({
      ...locations[0],
      id: expect.any(String),
      productId: products.weeds.id,
    });
  });
});

describe("files", () => {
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
    const value = await readIndexValue(
      FARM_CENTER,
      summary.maxZoom,
      async (tile, { offset, length }) => {
        const response = await getFile("ndvi", `${INDEX_VALUE_DIRECTORY}/${formatTilePath(tile)}`);
        return response.rawPayload.subarray(offset, offset + length);
      },
    );

    const tilePath = formatTilePath(getTileAt(FARM_CENTER, summary.maxZoom));
    const tile = await getFile("ndvi", `${getIndexTileDirectory(ramp, scale)}/${tilePath}`);

    const { x, y } = projectToWorldPixel(FARM_CENTER, summary.maxZoom);
    expect(await readPixel(tile, x % TILE_SIZE_PX, y % TILE_SIZE_PX)).toEqual(
      getIndexColor(value, { ramp, range: getScaleRange(summary, scale) }),
    );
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
