import { formatCoordinates, formatPopulation } from "@cropmap/contracts/formatting";
import {
  COLOR_STEP_COUNT,
  getScaleRange,
  listIndexIntervals,
} from "@cropmap/contracts/index-legend";
import { readIndexValue } from "@cropmap/contracts/index-raster";
import {
  getIndexTileDirectory,
  getProductFileUrl,
  RESULT_PATH,
} from "@cropmap/contracts/product-files";
import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import { FARM_CENTER } from "@cropmap/farm-simulator";
import { createLocalProjection, getTileAt, projectToWorldPixel, TILE_SIZE_PX } from "@cropmap/geo";
import { range } from "es-toolkit";
import { fromArrayBuffer } from "geotiff";
import { devNull } from "node:os";
import proj4 from "proj4";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { readExportSource } from "../../src/exports/export-source.ts";
import { writeExportFile } from "../../src/exports/write-export-file.ts";
import { processSimulatedFlight } from "../support/processed-flight.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";
import {
  createExportRequest,
  downloadExport,
  downloadFeatures,
  downloadReportPages,
} from "./export-client.ts";

const PROCESSING_TIMEOUT_MILLIS = 300_000;
/** A diagonal across rows and soil. */
const POSITIONS = range(-10, 10).map((step) =>
  createLocalProjection(FARM_CENTER).toLatLng({ eastM: 0.53 * step, northM: 0.41 * step }),
);

const server = await startTestServer({
  hasWorker: true,
  variables: { PROCESSING_CONCURRENCY: "2" },
});
const client = await createTestClient(server);
let field, missionId, products;

beforeAll(async () => {
  const flight = await processSimulatedFlight(server, client);
  ({ field, products } = flight);
  missionId = flight.mission.id;
}, PROCESSING_TIMEOUT_MILLIS);
afterAll(() => server.stop());

const getProductFile = (product, path) =>
  client.request("GET", getProductFileUrl(product.id, path));
const readResult = async (product) => (await getProductFile(product, RESULT_PATH)).json();

async function downloadGeoTiff(content) {
  const { rawPayload } = await downloadExport(client, field, {
    missionId,
    content,
    format: "geotiff",
  });
  return (await fromArrayBuffer(new Uint8Array(rawPayload).buffer)).getImage();
}

function getPixelWindow(image, { lat, lng }) {
  const [x, y] = proj4(`EPSG:${image.getGeoKeys().ProjectedCSTypeGeoKey}`, [lng, lat]);
  const column = Math.floor((x - image.getOrigin()[0]) / image.getResolution()[0]);
  const row = Math.floor((y - image.getOrigin()[1]) / image.getResolution()[1]);
  return { window: [column, row, column + 1, row + 1], interleave: true };
}

async function readTileColor(product, directory, position) {
  const { maxZoom } = product.stats;
  const { x, y } = projectToWorldPixel(position, maxZoom);
  const tile = await getProductFile(
    product,
    `${directory}/${formatTilePath(getTileAt(position, maxZoom))}`,
  );
  const [left, top] = [x, y].map((coordinate) => Math.floor(coordinate % TILE_SIZE_PX));
  const pixel = sharp(tile.rawPayload).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.removeAlpha().raw().toBuffer())];
}

function readTappedValue(position) {
  return readIndexValue(position, products.ndvi.stats.maxZoom, async (tile, { offset, length }) => {
    const { rawPayload } = await getProductFile(products.ndvi, `values/${formatTilePath(tile)}`);
    return rawPayload.subarray(offset, offset + length);
  });
}

describe("GeoTIFF", () => {
  test("the exported index holds the tapped value", async () => {
    const image = await downloadGeoTiff("index");

    for (const position of POSITIONS) {
      const [exportedValue] = await image.readRasters(getPixelWindow(image, position));
      expect(exportedValue).toBeCloseTo(await readTappedValue(position), 6);
    }
  });

  test.each([
    ["red-yellow-green", "fixed"],
    ["viridis", "field"],
  ])(
    "the %s tile on the %s scale has the legend's color for the exported value",
    async (ramp, scale) => {
      const image = await downloadGeoTiff("index");
      const summary = await readResult(products.ndvi);
      const style = { ramp, range: getScaleRange(summary, scale) };
      const legend = listIndexIntervals(summary.statistics, style, COLOR_STEP_COUNT);

      for (const position of POSITIONS) {
        const [value] = await image.readRasters(getPixelWindow(image, position));
        const float32Error = 1e-6;
        const { color } = legend.findLast(({ min }) => value + float32Error >= min) ?? legend[0];
        expect(
          await readTileColor(products.ndvi, getIndexTileDirectory(ramp, scale), position),
        ).toEqual(color);
      }
    },
  );

  test("the exported orthomosaic has the map's brightness at each position", async () => {
    const calculateLuma = ([red, green, blue]) => 0.299 * red + 0.587 * green + 0.114 * blue;
    const image = await downloadGeoTiff("orthomosaic");

    for (const position of POSITIONS.slice(6, 14)) {
      const exportedLuma = calculateLuma(await image.readRGB(getPixelWindow(image, position)));
      const mapLuma = calculateLuma(await readTileColor(products.orthomosaic, "tiles", position));
      expect(Math.abs(exportedLuma - mapLuma)).toBeLessThan(3);
    }
  });

  test("a rejected progress report stops the export", async () => {
    const request = createExportRequest({ missionId, content: "orthomosaic", format: "geotiff" });
    const source = await readExportSource(server.context, {
      userId: client.user.id,
      fieldId: field.id,
      request,
    });

    const writing = writeExportFile(source, devNull, () => Promise.reject(new Error("Canceled")));

    await expect(writing).rejects.toThrow("Canceled");
  });
});

describe.each(["geojson", "shapefile"])("%s", (format) => {
  const downloadLayer = (content) =>
    downloadFeatures(client, field, { missionId, content, format });

  test("weed points are at the positions that the app shows", async () => {
    const { points } = await readResult(products.weeds);

    const features = await downloadLayer("weed_points");

    expect(points.length).toBeGreaterThan(0);
    expect(features.map(({ geometry }) => geometry.coordinates)).toEqual(
      points.map(([lng, lat]) => [lng, lat]),
    );
  });

  test("weed patches have the app's ranks and counts", async () => {
    const { patches } = await readResult(products.weeds);

    const features = await downloadLayer("weed_patches");

    expect(patches.length).toBeGreaterThan(0);
    expect(features).toMatchObject(
      patches.map(({ rank, weedCount }) => ({ properties: { rank, weeds: weedCount } })),
    );
  });

  test("grid cells have the app's populations", async () => {
    const { cells } = await readResult(products.plant_count);

    const features = await downloadLayer("plant_count");

    expect(cells.length).toBeGreaterThan(0);
    expect(features.map(({ properties }) => properties.plants_ac)).toEqual(
      cells.map(({ plantsPerAcre }) => Math.round(plantsPerAcre)),
    );
  });
});

describe("report", () => {
  let pages;
  beforeAll(async () => {
    pages = await downloadReportPages(client, field, { missionId, units: "metric" });
  });

  test("leads with the population, in the user's units", () => {
    expect(pages[0]).toContain(
      formatPopulation(products.plant_count.stats.plantsPerAcre, "metric"),
    );
  });

  test("gives each analysis one page", () => {
    const titles = ["Scouting report", "Plant count", "NDVI", "Weeds"];

    expect(pages.slice(0, 4)).toEqual(titles.map((title) => expect.stringMatching(`^${title}`)));
  });

  test("gives the coordinates of the largest weed patch", async () => {
    const { patches } = await readResult(products.weeds);

    expect(pages[3]).toContain(formatCoordinates(patches[0]));
  });
});
