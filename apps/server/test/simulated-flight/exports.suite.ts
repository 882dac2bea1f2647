import { formatCoordinates, formatPopulation } from "@cropmap/contracts/formatting";
import {
  COLOR_STEP_COUNT,
  getScaleRange,
  listIndexIntervals,
} from "@cropmap/contracts/index-legend";
import { getIndexTileDirectory } from "@cropmap/contracts/product-files";
import { FARM_CENTER } from "@cropmap/farm-simulator";
import { createLocalProjection } from "@cropmap/geo";
import { memoize, range } from "es-toolkit";
import { fromArrayBuffer } from "geotiff";
import { devNull } from "node:os";
import proj4 from "proj4";
import { beforeAll, describe, expect, test } from "vitest";
import { readExportSource } from "../../src/exports/export-source.ts";
import { writeExportFile } from "../../src/exports/write-export-file.ts";
import {
  createExportRequest,
  downloadExport,
  downloadFeatures,
  downloadReportPages,
} from "../exports/export-client.ts";
import {
  client,
  field,
  getResult,
  mission,
  products,
  readTappedValue,
  readTileColor,
  server,
} from "./flight-fixture.ts";

/** A diagonal across rows and soil. */
const POSITIONS = range(-10, 10).map((step) =>
  createLocalProjection(FARM_CENTER).toLatLng({ eastM: 0.53 * step, northM: 0.41 * step }),
);

const missionId = mission.id;

const downloadGeoTiff = memoize(async (content) => {
  const { rawPayload } = await downloadExport(client, field, {
    missionId,
    content,
    format: "geotiff",
  });
  return (await fromArrayBuffer(new Uint8Array(rawPayload).buffer)).getImage();
});

function getPixelWindow(image, { lat, lng }) {
  const [x, y] = proj4(`EPSG:${image.getGeoKeys().ProjectedCSTypeGeoKey}`, [lng, lat]);
  const column = Math.floor((x - image.getOrigin()[0]) / image.getResolution()[0]);
  const row = Math.floor((y - image.getOrigin()[1]) / image.getResolution()[1]);
  return { window: [column, row, column + 1, row + 1], interleave: true };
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
      const summary = await getResult("ndvi");
      const style = { ramp, range: getScaleRange(summary, scale) };
      const legend = listIndexIntervals(summary.statistics, style, COLOR_STEP_COUNT);

      for (const position of POSITIONS) {
        const [value] = await image.readRasters(getPixelWindow(image, position));
        const float32Error = 1e-6;
        const { color } = legend.findLast(({ min }) => value + float32Error >= min) ?? legend[0];
        expect(await readTileColor("ndvi", getIndexTileDirectory(ramp, scale), position)).toEqual(
          color,
        );
      }
    },
  );

  test("the exported orthomosaic has the map's brightness at each position", async () => {
    const calculateLuma = ([red, green, blue]) => 0.299 * red + 0.587 * green + 0.114 * blue;
    const image = await downloadGeoTiff("orthomosaic");

    for (const position of POSITIONS.slice(6, 14)) {
      const exportedLuma = calculateLuma(await image.readRGB(getPixelWindow(image, position)));
      const mapLuma = calculateLuma(await readTileColor("orthomosaic", "tiles", position));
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
    const { points } = await getResult("weeds");

    const features = await downloadLayer("weed_points");

    expect(points.length).toBeGreaterThan(0);
    expect(features.map(({ geometry }) => geometry.coordinates)).toEqual(
      points.map(([lng, lat]) => [lng, lat]),
    );
  });

  test("weed patches have the app's ranks and counts", async () => {
    const { patches } = await getResult("weeds");

    const features = await downloadLayer("weed_patches");

    expect(patches.length).toBeGreaterThan(0);
    expect(features).toMatchObject(
      patches.map(({ rank, weedCount }) => ({ properties: { rank, weeds: weedCount } })),
    );
  });

  test("grid cells have the app's populations", async () => {
    const { cells } = await getResult("plant_count");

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
    const { patches } = await getResult("weeds");

    expect(pages[3]).toContain(formatCoordinates(patches[0]));
  });
});
