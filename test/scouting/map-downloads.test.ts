import { getProductFileUrl, PRODUCT_MANIFEST_PATH } from "@cropmap/contracts/product-files";
import { expect, test } from "vitest";
import { deleteField } from "../../apps/mobile/src/database/records.ts";
import {
  createSyntheticFlight,
  encodeJson,
} from "../../apps/mobile/test/scouting/synthetic-flight.ts";
import { openOfflinePhone, waitUntil } from "./offline-phone.ts";

/** The manifest declares 201 MB for each orthomosaic tile at zoom 16. */
function createOversizedFlight() {
  const flight = createSyntheticFlight();
  const path = getProductFileUrl(flight.products.orthomosaic.id, PRODUCT_MANIFEST_PATH);
  const manifest = JSON.parse(String(flight.files.get(path)));
  for (const run of manifest.tileSets[0].tiles.runs) if (run.z === 16) run.byteCounts.fill(201e6);
  flight.files.set(path, encodeJson(manifest));
  return flight;
}

async function openSavedFlight() {
  const phone = await openOfflinePhone();
  const flight = createSyntheticFlight();
  await phone.addFlight(flight);
  await phone.waitForPhase(flight, "saved");
  return { phone, flight };
}

function createNewerFlight({ field }) {
  return createSyntheticFlight({}, { fieldId: field.id, flownAt: "2026-06-18T15:00:00.000Z" });
}

test("every file of the newest flight is downloaded once", async () => {
  const { phone, flight } = await openSavedFlight();

  expect(phone.requestedPaths.toSorted()).toEqual([...flight.files.keys()].sort());
});

test("overviews of all products come before finer zooms", async () => {
  const { phone } = await openSavedFlight();

  const zooms = phone.requestedPaths.flatMap((path) => /\/(\d+)\/\d+\/\d+$/.exec(path)?.[1] ?? []);

  expect([...new Set(zooms)]).toEqual(["14", "15", "16"]);
  expect(zooms).toEqual(zooms.toSorted());
});

test("a zoom level beyond 200 MB waits for a request", async () => {
  const phone = await openOfflinePhone();
  const flight = createOversizedFlight();
  const hasFinestZoom = () => phone.requestedPaths.some((path) => path.includes("/tiles/16/"));
  await phone.addFlight(flight);
  await phone.waitForPhase(flight, "partly_saved");
  expect(hasFinestZoom()).toBe(false);

  await phone.requestFlight(flight, "complete");

  await waitUntil(hasFinestZoom);
});

test("Wi-Fi only defers the download until Wi-Fi returns", async () => {
  const phone = await openOfflinePhone();
  const flight = createSyntheticFlight();
  phone.device.setConditions({ networkStatus: "cellular" });
  await phone.addFlight(flight);
  await phone.waitForPhase(flight, "wifi_required");
  await phone.restartQueue();
  expect(phone.requestedPaths).toEqual([]);

  phone.device.setConditions({ networkStatus: "wifi" });

  await phone.waitForPhase(flight, "saved");
});

test("a request may allow mobile data", async () => {
  const phone = await openOfflinePhone();
  const flight = createSyntheticFlight();
  phone.device.setConditions({ networkStatus: "cellular" });
  await phone.addFlight(flight);

  await phone.requestFlight(flight, "complete", { isCellularAllowed: true });

  await phone.waitForPhase(flight, "saved");
  expect(phone.requestedPaths).toHaveLength(flight.files.size);
});

test("an interrupted download resumes after a restart without repeating a file", async () => {
  const phone = await openOfflinePhone();
  const flight = createSyntheticFlight();
  phone.hooks.onRequest = async (path) => {
    if (path.includes("/values/")) throw new TypeError("Network request failed");
  };
  await phone.addFlight(flight);
  await phone.waitForPhase(flight, "interrupted");

  phone.hooks.onRequest = async () => {};
  await phone.restartQueue();

  await phone.waitForPhase(flight, "saved");
  expect(phone.requestedPaths).toHaveLength(flight.files.size);
});

test("a truncated file does not count as saved", async () => {
  const phone = await openOfflinePhone();
  const flight = createSyntheticFlight();
  const tilePath = [...flight.files.keys()].find((path) => path.includes("/tiles/"));
  flight.files.set(tilePath, new Uint8Array(1));

  await phone.addFlight(flight);

  await expect(phone.waitForPhase(flight, "interrupted")).resolves.toBe(true);
});

test("a full phone downloads no tile", async () => {
  const phone = await openOfflinePhone();
  const flight = createSyntheticFlight();
  phone.services.fileSystem.getFreeByteCount = async () => 50e6;

  await phone.addFlight(flight);

  await phone.waitForPhase(flight, "storage_full");
  expect(phone.requestedPaths.filter((path) => !path.endsWith(".json"))).toEqual([]);
});

test("removal deletes the files while offline", async () => {
  const { phone, flight } = await openSavedFlight();
  phone.device.setConditions({ networkStatus: "offline" });

  await phone.requestFlight(flight, "none");
  await phone.waitForPhase(flight, "not_saved");
  await phone.stopQueue();

  expect(await phone.getStoredByteCount(flight.products.ndvi)).toBe(0);
});

test("a newer flight replaces the maps that were saved automatically", async () => {
  const { phone, flight } = await openSavedFlight();

  await phone.addFlight(createNewerFlight(flight));
  await phone.waitForPhase(flight, "not_saved");
  await phone.stopQueue();

  expect(await phone.getStoredByteCount(flight.products.ndvi)).toBe(0);
});

test("requested maps are kept after a newer flight", async () => {
  const { phone, flight } = await openSavedFlight();
  const newerFlight = createNewerFlight(flight);
  await phone.requestFlight(flight, "complete");

  await phone.addFlight(newerFlight);
  await phone.waitForPhase(newerFlight, "saved");
  await phone.stopQueue();

  expect(await phone.getStoredByteCount(flight.products.ndvi)).toBeGreaterThan(0);
});

test("a field that is deleted during its download leaves no file", async () => {
  const phone = await openOfflinePhone();
  const flight = createSyntheticFlight();
  const deletion = Promise.withResolvers();
  phone.hooks.onRequest = async (path) => {
    if (!path.includes("/tiles/14/")) return;
    deletion.resolve(await deleteField(phone.account, flight.field.id));
  };

  await phone.addFlight(flight);
  await deletion.promise;
  await phone.stopQueue();

  expect(await phone.account.fileSystem.getByteCount(phone.account.directory)).toBe(0);
});
