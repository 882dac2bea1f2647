import { join } from "node:path";
import { formatCoordinates } from "@cropmap/contracts/formatting";
import { FARM_CENTER } from "@cropmap/farm-simulator";
import {
  calculateDistanceM,
  createLocalProjection,
  type LatLng,
  projectToWorldPixel,
  unprojectWorldPixel,
} from "@cropmap/geo";
import { once } from "es-toolkit";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { startJobHandlers } from "../../../server/src/jobs.ts";
import {
  type ProcessedFlight,
  processSimulatedFlight,
  saveSimulatedMission,
} from "../../../server/test/support/processed-flight.ts";
import type { TestClient } from "../../../server/test/support/test-client.ts";
import { MAX_MAP_ZOOM } from "../../src/services/map-view.ts";
import { openPhone, type Phone } from "./support/phone.ts";
import { startServerLink } from "./support/server-link.ts";
import { startTestSystem, type TestSystem } from "./support/test-system.ts";

const EMAIL = "scout@example.com";
const PHOTO_PATH = join(import.meta.dirname, "../../src/features/auth/sign-in-hero.jpg");
const POLL_OPTIONS = { timeout: 90_000 };
const TAP_POSITION = createLocalProjection(FARM_CENTER).toLatLng({ eastM: 4, northM: -5 });
/** The map blends neighboring cells, and adjacent colors of the scale differ by up to 10. */
const COLOR_TOLERANCE = 12;
const COORDINATES_PATTERN = /^41\.\d{5}, -93\.\d{5}$/;
const BLANK_MAP_COLOR = "rgb(43, 53, 39)";

let system: TestSystem;
let processedFlight: Promise<ProcessedFlight>;

/** The flight stays queued until the first call, which check 9 relies on. */
const finishProcessing = once(async () => {
  await startJobHandlers(system.server.context);
  return processedFlight;
});

beforeAll(async () => {
  system = await startTestSystem({ variables: { PROCESSING_CONCURRENCY: "2" } });
  const { promise: queuedProduct, resolve } = Promise.withResolvers();
  processedFlight = processSimulatedFlight(
    system.server,
    await system.createClient(EMAIL),
    resolve,
  );
  await Promise.race([queuedProduct, processedFlight]);
});
afterAll(async () => {
  await finishProcessing();
  await system.stop();
});

/**
 * Without camera animations and the simulated basemap, which are slow to render. The route also
 * disables the HTTP cache, which could otherwise serve a file that the app has not saved.
 */
async function openScoutPhone(client: TestClient, serverUrl: string) {
  const url = `${system.previewUrl}/phone.html?serverUrl=${serverUrl}`;
  const phone = await openPhone(system.browser, url, client);
  await phone.page.route(/\/dev\/basemap\//, (route) => route.abort());
  await phone.page.emulateMedia({ reducedMotion: "reduce" });
  return phone;
}

/** On mobile data, where no offline download runs. It is closed after the current test. */
async function openTestPhone(client: TestClient) {
  const phone = await openScoutPhone(client, system.server.url);
  onTestFinished(() => phone.page.context().close());
  await phone.setConditions({ networkStatus: "cellular" });
  return phone;
}

async function openViewer(phone: Phone) {
  await phone.pressButton(/North 40/);
  await phone.pressButton("More actions");
  await phone.pressButton("Open map");
}

async function showLayer({ page }: Phone, name: string) {
  await page.getByRole("radio", { name }).click();
}

async function zoomInFully(phone: Phone) {
  while ((await phone.waitForMap()).zoom < MAX_MAP_ZOOM) await phone.pressButton("Zoom in");
}

function getCellCenter(position: LatLng, zoom: number): LatLng {
  const { x, y } = projectToWorldPixel(position, zoom);
  return unprojectWorldPixel({ x: Math.floor(x) + 0.5, y: Math.floor(y) + 0.5 }, zoom);
}

async function tapForValue(phone: Phone, position: LatLng) {
  await phone.tapMap(position);
  const swatch = phone.page.getByTestId("reading-color");
  return {
    value: Number(await swatch.locator("+ *").innerText()),
    color: await swatch.evaluate(({ style }) => style.backgroundColor),
  };
}

/** The largest difference in a channel between the map's pixel and a CSS `rgb()` color. */
async function measureColorError(phone: Phone, position: LatLng, color: string) {
  const { x, y } = await phone.projectToPage(position);
  const clip = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
  const pixel = await sharp(await phone.page.screenshot({ clip }))
    .raw()
    .toBuffer();
  const channels = color.match(/\d+/g)!.map(Number);
  return Math.max(...channels.map((channel, index) => Math.abs(channel - pixel[index])));
}

test("check 9: a finished NDVI product appears in the viewer and refreshes the field", async () => {
  const phone = await openTestPhone(await system.createClient(EMAIL));
  expect(await phone.getButton(/North 40/).innerText()).not.toContain("Refreshed");
  await openViewer(phone);
  await showLayer(phone, "NDVI");
  await phone.readText("NDVI: queued");

  const { products } = await finishProcessing();

  expect(await phone.readText(/^Mean/)).toBe(`Mean ${products.ndvi.stats.meanNdvi!.toFixed(2)}`);
  await phone.pressButton("Back");
  expect(await phone.readText(/Refreshed/)).toContain("Refreshed today");
});

test("check 10: a tap on NDVI shows the value and the coordinates", async () => {
  await finishProcessing();
  const phone = await openTestPhone(await system.createClient(EMAIL));
  await openViewer(phone);
  await showLayer(phone, "NDVI");

  const { value } = await tapForValue(phone, TAP_POSITION);

  const [lat, lng] = (await phone.readText(COORDINATES_PATTERN)).split(", ").map(Number);
  expect(calculateDistanceM({ lat, lng }, TAP_POSITION)).toBeLessThan(1);
  expect(value).toBeGreaterThan(0);
  expect(value).toBeLessThan(1);
});

test("check 11: a note is pinned at the current position, then edited and deleted", async () => {
  const client = await system.createClient();
  const readNotes = async () => (await client.pullChanges()).records.note ?? [];
  await saveSimulatedMission(client);
  const phone = await openTestPhone(client);
  await openViewer(phone);
  await phone.setConditions({ locationFix: { ...TAP_POSITION, accuracyM: 3 } });
  await phone.waitForMap();

  await phone.pressButton("Add note");
  await phone.enterText("Note", "Waterhemp patch");
  await phone.pressButton("Save");
  await expect
    .poll(readNotes, POLL_OPTIONS)
    .toMatchObject([{ text: "Waterhemp patch", ...TAP_POSITION }]);

  await phone.tapMap(TAP_POSITION);
  await phone.pressButton("Edit note: Waterhemp patch");
  await phone.enterText("Note", "Waterhemp, sprayed");
  await phone.pressButton("Save");
  await expect.poll(readNotes, POLL_OPTIONS).toMatchObject([{ text: "Waterhemp, sprayed" }]);

  await phone.pressButton("Edit note: Waterhemp, sprayed");
  await phone.pressButton("Delete note");
  await phone.pressButton("Delete");
  await expect.poll(readNotes, POLL_OPTIONS).toEqual([]);
});

describe("a restarted app with saved maps and a stopped server", () => {
  let phone: Phone;
  let link: Awaited<ReturnType<typeof startServerLink>>;
  let position: LatLng;

  beforeAll(async () => {
    const { products } = await finishProcessing();
    position = getCellCenter(FARM_CENTER, products.ndvi.stats.maxZoom!);
    link = await startServerLink(system.server.url);
    phone = await openScoutPhone(await system.createClient(EMAIL), link.url);
    await phone.pressButton(/North 40/);
    await phone.readText("Saved for offline");
    await link.stop();
    await phone.page.reload();
    await phone.readText("North 40");
    await phone.setConditions({ locationFix: { lat: 41.5895, lng: -93.62, accuracyM: 3 } });
    await openViewer(phone);
    await zoomInFully(phone);
  });
  afterAll(() => link.stop());

  test("draws the orthomosaic", async () => {
    expect(await measureColorError(phone, position, BLANK_MAP_COLOR)).toBeGreaterThan(
      COLOR_TOLERANCE,
    );
  });

  test("draws NDVI in the color of the tapped value", async () => {
    await showLayer(phone, "NDVI");

    const { color } = await tapForValue(phone, position);

    expect(await measureColorError(phone, position, color)).toBeLessThanOrEqual(COLOR_TOLERANCE);
  });

  test("gives the bearing to a weed patch", async () => {
    await showLayer(phone, "Weeds");

    await phone.pressButton("Nearest patch");

    expect(await phone.readText(/°$/)).toMatch(/N \d+°$/);
  });

  test("sends a note and its photo to a second device once the server returns", async () => {
    await phone.setConditions({ locationFix: { ...TAP_POSITION, accuracyM: 3 } });
    await phone.pressButton("Add note");
    await phone.enterText("Note", "Lambsquarters by the tile inlet");
    await phone.pickPath("Take photo", PHOTO_PATH);
    await phone.getButton("Remove photo").waitFor();
    await phone.pressButton("Save");
    await phone.getButton("Add note").waitFor();

    await phone.setConditions({ networkStatus: "offline" });
    await link.restart();
    await phone.setConditions({ networkStatus: "wifi" });

    const secondPhone = await openTestPhone(await system.createClient(EMAIL));
    await secondPhone.pressTab("Notes");
    await secondPhone.getText("Lambsquarters by the tile inlet").click();
    expect(await secondPhone.readText(COORDINATES_PATTERN)).toBe(formatCoordinates(TAP_POSITION));
    const photo = secondPhone.page.getByLabel("Note photo").locator("img").last();
    const { width } = await sharp(PHOTO_PATH).metadata();
    await expect
      .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth), POLL_OPTIONS)
      .toBe(width);
  });
});
