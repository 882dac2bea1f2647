import { getProductFileUrl, PRODUCT_MANIFEST_PATH } from "@cropmap/contracts/product-files";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { deleteAccountData } from "../../apps/mobile/src/account/account.ts";
import { deleteField, saveField, updateField } from "../../apps/mobile/src/database/records.ts";
import { selectPackFields } from "../../apps/mobile/src/features/offline-maps/basemap-downloader.ts";
import {
  createSyntheticFlight,
  encodeJson,
} from "../../apps/mobile/test/scouting/synthetic-flight.ts";
import { createSquare } from "../../apps/mobile/test/scouting/synthetic-results.ts";
import { createField } from "../../apps/server/test/support/records.ts";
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

describe("product files", () => {
  test("every file of the newest flight is downloaded once", async () => {
    const { phone, flight } = await openSavedFlight();

    expect(phone.requestedPaths.toSorted()).toEqual([...flight.files.keys()].sort());
  });

  test("overviews of all products come before finer zooms", async () => {
    const { phone } = await openSavedFlight();

    const zooms = phone.requestedPaths.flatMap(
      (path) => /\/(\d+)\/\d+\/\d+$/.exec(path)?.[1] ?? [],
    );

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

  test("Wi-Fi only holds the download until Wi-Fi returns", async () => {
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

  test("requested maps outlast a newer flight", async () => {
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
});

describe("basemap packs", () => {
  async function openFieldWithPack() {
    const phone = await openOfflinePhone();
    const { listPacks } = phone.services.basemap;
    const field = createField();
    await saveField(phone.account.database, field);
    await waitUntil(async () => (await listPacks()).length === 1);
    return { phone, field, listPacks };
  }

  test("an edited boundary replaces the field's pack", async () => {
    const { phone, field, listPacks } = await openFieldWithPack();

    const boundary = createSquare({ lat: 42, lng: -93 }, 200);
    await updateField(phone.account.database, field.id, { boundary });

    await waitUntil(async () => (await listPacks()).some(({ bounds }) => bounds[3] > 42));
    expect(await listPacks()).toHaveLength(1);
  });

  test("a pack is deleted with its field", async () => {
    const { phone, field, listPacks } = await openFieldWithPack();

    await deleteField(phone.account, field.id);

    await expect(waitUntil(async () => (await listPacks()).length === 0)).resolves.toBe(true);
  });

  test("deleting an account's data keeps only the packs of other accounts", async () => {
    const { phone, listPacks } = await openFieldWithPack();
    await phone.services.basemap.downloadPack("other-account", [0, 0, 0.01, 0.01]);
    await phone.stopQueue();
    await phone.account.database.close();

    await deleteAccountData(phone.services, phone.account);

    expect(await listPacks()).toMatchObject([{ name: "other-account" }]);
  });

  test("the least recently used fields get no pack beyond the limit of 750 tile packs", () => {
    // Each field needs 2 x 2 tile packs at zoom 15, and shares those of lower zoom levels.
    const fields = range(200).map((index) =>
      createField({
        boundary: createSquare({ lat: 0, lng: (360 / 2 ** 15) * (2 * index + 1) }, 400),
        updatedAt: new Date(2026, 0, 1, 0, index).toISOString(),
      }),
    );

    const selectedFields = selectPackFields(fields, []);

    expect(selectedFields).toEqual(fields.toReversed().slice(0, 175));
  });
});
