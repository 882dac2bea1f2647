import { randomUUID } from "node:crypto";
import { INDEX_RASTER_VERSION } from "@cropmap/contracts/index-raster";
import { HISTOGRAM_BIN_COUNT } from "@cropmap/contracts/index-summary";
import { RESULT_PATH } from "@cropmap/contracts/product-files";
import { createTileManifest } from "@cropmap/contracts/tile-manifest";
import { MANIFEST_KEY } from "@cropmap/photogrammetry/pyramid";
import { parse as parseContentDisposition } from "content-disposition";
import sharp from "sharp";
import { extractImages } from "unpdf";
import { afterAll, describe, expect, test } from "vitest";
import { products } from "../../src/database/schema/products.ts";
import { getProductStore } from "../../src/products/product-store.ts";
import { getExportKey, getNotePhotoKey } from "../../src/storage/object-keys.ts";
import { createField, createMission, createNote, createProduct } from "../support/records.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";
import {
  downloadExport,
  downloadFeatures,
  downloadReportPages,
  startExport,
  waitForExport,
} from "./export-client.ts";

const BOUNDARY_REQUEST = { content: "boundary", format: "geojson" };
const LOW_ZONE = {
  polygon: createField().boundary,
  position: { lat: 41.595, lng: -93.615 },
  areaM2: 20_000,
  meanValue: 0.31,
};

const server = await startTestServer({ hasWorker: true, variables: { LOG_LEVEL: "silent" } });
const client = await createTestClient(server);
afterAll(() => server.stop());

const saveField = (values = {}) => client.saveRecord("field", createField(values));

async function saveFlight(productValues, missionValues = {}) {
  const field = await saveField();
  const mission = await client.saveRecord("mission", createMission(field, missionValues));
  const product = { ...createProduct(mission, productValues), userId: client.user.id };
  await server.context.database.insert(products).values(product);
  return { field, missionId: mission.id, product };
}

async function saveFlightWithLowZones(lowZones) {
  const flight = await saveFlight({ type: "ndvi", status: "ready" });
  const statistics = {
    areaM2: 400,
    mean: 0.7,
    median: 0.7,
    standardDeviation: 0.1,
    percentileRange: { min: 0.3, max: 0.9 },
    histogramAreasM2: Array(HISTOGRAM_BIN_COUNT).fill(1),
  };
  const summary = {
    version: INDEX_RASTER_VERSION,
    vegetationIndex: "ndvi",
    bounds: flight.product.bounds,
    minZoom: 14,
    maxZoom: 15,
    cellSizeM: 2,
    statistics,
    lowZoneThreshold: 0.5,
    lowZones,
  };
  const store = getProductStore(server.context.objectStore, flight.product);
  await store.write(RESULT_PATH, Buffer.from(JSON.stringify(summary)));
  await store.write(MANIFEST_KEY, Buffer.from(JSON.stringify(createTileManifest([]))));
  return flight;
}

async function saveFieldWithNote(noteValues, photo) {
  const field = await saveField();
  const note = await client.saveRecord("note", createNote(field, noteValues));
  if (photo)
    await server.context.objectStore.writeObject(getNotePhotoKey(note.id, note.photoId), photo);
  return field;
}

describe("requests", () => {
  test.each([
    ["a format that the content lacks", { content: "notes", format: "geotiff" }],
    ["an unknown time zone", { timeZone: "Farm/North" }],
  ])("refuses %s", async (_name, request) => {
    const response = await startExport(client, await saveField(), request);

    expect(response.statusCode).toBe(400);
  });

  test("refuses the mission of another field", async () => {
    const { missionId } = await saveFlight({});

    const response = await startExport(client, await saveField(), { missionId });

    expect(response.statusCode).toBe(404);
  });

  test("refuses a product that is not ready", async () => {
    const { field, missionId } = await saveFlight({ type: "ndvi", status: "processing" });

    const response = await startExport(client, field, {
      missionId,
      content: "index",
      format: "geotiff",
    });

    expect(response.statusCode).toBe(404);
  });

  test("says so when a flight has no low zones", async () => {
    const { field, missionId } = await saveFlightWithLowZones([]);

    const response = await startExport(client, field, {
      missionId,
      content: "low_zones",
      format: "geojson",
    });

    expect(response.json().userMessage).toBe("This flight has no low zones.");
  });

  test("an export fails if the product's files are missing", async () => {
    const { field, missionId } = await saveFlight({ type: "ndvi", status: "ready" });

    const response = await startExport(client, field, {
      missionId,
      content: "index",
      format: "geotiff",
    });

    expect(await waitForExport(client, response.json().id)).toMatchObject({ status: "failed" });
  });

  test("deleting an export deletes its file", async () => {
    const { id } = (await startExport(client, await saveField(), BOUNDARY_REQUEST)).json();
    await waitForExport(client, id);

    await client.request("DELETE", `/exports/${id}`);

    expect(await server.context.objectStore.getByteCount(getExportKey(id))).toBeNull();
  });
});

describe("file names", () => {
  test.each([
    ["North 40", "North 40 boundary.geojson"],
    ['../NE 1/4: "Home"\r\n50%?', "NE 1 4 Home 50% boundary.geojson"],
    ["Müller 玉米", "Müller 玉米 boundary.geojson"],
    ["...", "boundary.geojson"],
  ])("the field %j is exported as %j", async (name, expectedFileName) => {
    const { headers } = await downloadExport(client, await saveField({ name }), BOUNDARY_REQUEST);

    const { parameters } = parseContentDisposition(headers["content-disposition"]);
    expect(parameters.filename).toBe(expectedFileName);
  });

  test("a flight is dated in the user's time zone", async () => {
    const { field, missionId } = await saveFlight({}, { flownAt: "2026-06-05T00:30:00.000Z" });

    const response = await startExport(client, field, { missionId, timeZone: "America/Chicago" });

    expect(response.json().fileName).toBe("North 40 2026-06-04 scouting report.pdf");
  });
});

describe.each(["geojson", "shapefile"])("%s", (format) => {
  test("the boundary has the field's vertices", async () => {
    const field = await saveField();

    const [{ geometry }] = await downloadFeatures(client, field, { content: "boundary", format });

    expect(geometry.coordinates[0].toSorted()).toEqual(field.boundary.coordinates[0].toSorted());
  });

  test("a low zone has its rank, mean and area", async () => {
    const { field, missionId } = await saveFlightWithLowZones([LOW_ZONE]);

    const [{ properties }] = await downloadFeatures(client, field, {
      missionId,
      content: "low_zones",
      format,
    });

    expect(properties).toEqual({ rank: 1, index_name: "NDVI", mean_value: 0.31, area_m2: 20_000 });
  });

  test("a note has its position and text", async () => {
    const field = await saveFieldWithNote({ lat: 41.591, lng: -93.612, text: "Maïs 🌽" });

    const features = await downloadFeatures(client, field, { content: "notes", format });

    expect(features).toMatchObject([
      { geometry: { coordinates: [-93.612, 41.591] }, properties: { text: "Maïs 🌽" } },
    ]);
  });
});

describe("report", () => {
  test("lists a low zone with its coordinates", async () => {
    const { field, missionId } = await saveFlightWithLowZones([LOW_ZONE]);

    const pages = await downloadReportPages(client, field, { missionId, units: "metric" });

    expect(pages[1]).toContain("1 2 ha 0.31 41.59500, -93.61500");
  });

  test.each([
    ["other scripts and emoji", "Łąka Сорняки Ζιζάνια 🌽"],
    ["markup", '*thin* #panic("stand") $5 <b>'],
  ])("prints a note with %s as it was typed", async (_name, text) => {
    const pages = await downloadReportPages(client, await saveFieldWithNote({ text }));

    expect(pages[1]).toContain(text);
  });

  test("explains characters that the bundled fonts lack", async () => {
    const pages = await downloadReportPages(client, await saveFieldWithNote({ text: "खरपतवार" }));

    expect(pages[1]).toContain("If characters show as boxes");
  });

  test("continues a note of many lines on the next page", async () => {
    const text = `${"row\n".repeat(70)}last row`;

    const pages = await downloadReportPages(client, await saveFieldWithNote({ text }));

    expect(pages[2]).toContain("last row");
  });

  test("shows a note's photo upright", async () => {
    const photo = await sharp({
      create: { width: 80, height: 60, channels: 3, background: "green" },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const field = await saveFieldWithNote({ photoId: randomUUID() }, photo);

    const { rawPayload } = await downloadExport(client, field);

    expect(await extractImages(new Uint8Array(rawPayload), 2)).toMatchObject([
      { width: 480, height: 640 },
    ]);
  });

  test("shows a note's photo that is a PNG", async () => {
    const photo = await sharp({
      create: { width: 80, height: 60, channels: 4, background: "green" },
    })
      .png()
      .toBuffer();
    const field = await saveFieldWithNote({ photoId: randomUUID() }, photo);

    const { rawPayload } = await downloadExport(client, field);

    expect(await extractImages(new Uint8Array(rawPayload), 2)).toHaveLength(1);
  });

  test.each([
    ["not uploaded", null],
    ["damaged", Buffer.from("not an image")],
  ])("mentions a photo that is %s", async (_name, photo) => {
    const field = await saveFieldWithNote({ photoId: randomUUID() }, photo);

    const pages = await downloadReportPages(client, field);

    expect(pages[1]).toContain("a photo that couldn't be included");
  });

  test.each([
    [{ status: "ready", stats: { noResultReason: "fallow" } }, "A fallow field has no crop"],
    [{ status: "failed", failureReason: "Too few photos." }, "Too few photos."],
    [{ status: "processing" }, "It was still being processed"],
  ])("explains the missing result of product %j", async (values, expectedText) => {
    const { field, missionId } = await saveFlight({ type: "plant_count", ...values });

    const [firstPage] = await downloadReportPages(client, field, { missionId });

    expect(firstPage).toContain(`No result: Plant count ${expectedText}`);
  });

  test("ignores the unfinished replacement of a ready product", async () => {
    const { field, missionId, product } = await saveFlightWithLowZones([LOW_ZONE]);
    await server.context.database.insert(products).values({
      ...product,
      id: randomUUID(),
      status: "processing",
      createdAt: new Date().toISOString(),
    });

    const [firstPage] = await downloadReportPages(client, field, { missionId });

    expect(firstPage).not.toContain("No result");
  });
});
