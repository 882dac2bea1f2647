import { randomUUID } from "node:crypto";
import { copyFile, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { createRectangle } from "@cropmap/farm-simulator";
import { findBoundaryError, isInPolygon } from "@cropmap/geo";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import {
  saveField,
  saveFlightSession,
  saveMission,
} from "../../apps/mobile/src/database/records.ts";
import { missions } from "../../apps/mobile/src/database/schema/missions.ts";
import { RESERVED_BYTE_COUNT } from "../../apps/mobile/src/features/photos/photo-importer.ts";
import { storeDownloadedPhoto } from "../../apps/mobile/src/features/photos/store-photo.ts";
import {
  createField,
  createFlightSession,
  createMission,
} from "../../apps/server/test/support/records.ts";
import { startTestServer } from "../../apps/server/test/support/test-server.ts";
import { getFarmPosition, writeFlightLine } from "./memory-card.ts";
import { openUploadPhone } from "./upload-phone.ts";

let server, phone;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  phone = await openUploadPhone(server);
});

const writeLine = (options?) => writeFlightLine(phone.cardDirectory, options);
const countFlightPhotos = ({ flights }) => flights.map((flight) => flight.photos.length);
const planDestination = async (origin?) =>
  (await phone.planCard(origin)).flights[0].destinations[0];

async function saveSquareField({ eastM = 0, name = "North 40" } = {}) {
  const field = createField({ name, boundary: createRectangle(getFarmPosition(eastM), 200, 200) });
  await saveField(phone.database, field);
  return field;
}

async function saveExportedMission(values = {}) {
  const plan = { altitudeM: 100, estPhotos: 12, captureType: "rgb" };
  const mission = createMission(await saveSquareField(), {
    status: "ready",
    plan,
    flownAt: null,
    ...values,
  });
  await saveMission(phone.database, mission);
  return mission;
}

describe("grouping into flights", () => {
  test("joins the batteries of one flight", async () => {
    await writeLine();
    await writeLine({ eastM: 30, startMinute: 10 });

    expect(countFlightPhotos(await phone.planCard())).toEqual([12]);
  });

  test.each([
    ["on another day", { startMinute: 24 * 60 }],
    ["at another altitude", { startMinute: 10, altitudeM: 25 }],
    ["in another location", { startMinute: 10, eastM: 3000 }],
  ])("separates a later flight %s, and lists it first", async (_name, options) => {
    await writeLine();
    await writeLine({ photoCount: 4, ...options });

    expect(countFlightPhotos(await phone.planCard())).toEqual([4, 6]);
  });

  test("separates consecutive flights over adjacent fields", async () => {
    await saveSquareField({ name: "West" });
    await saveSquareField({ name: "East", eastM: 200 });
    await writeLine({ eastM: 70 });
    await writeLine({ eastM: 130, startMinute: 10 });

    const { flights } = await phone.planCard();

    expect(flights.map((flight) => flight.destinations[0].field.name)).toEqual(["East", "West"]);
  });
});

describe("unusable files", () => {
  const readRejections = async () =>
    (await phone.planCard()).rejectedFiles.map(({ fileName, code }) => [fileName, code]);

  test("lists a file that is not a photo", async () => {
    await writeLine();
    await writeFile(join(phone.cardDirectory, "DJI_0099.MP4"), "video content");

    expect(await readRejections()).toEqual([["DJI_0099.MP4", "not_a_photo"]]);
  });

  test("lists a renamed copy of a photo", async () => {
    const [path] = await writeLine();
    await copyFile(path, join(phone.cardDirectory, "Copy of DJI_0001.JPG"));

    expect(await readRejections()).toEqual([["Copy of DJI_0001.JPG", "duplicate"]]);
  });

  test("lists a photo whose position is far from its flight", async () => {
    await writeLine();
    const [path] = await writeLine({ photoCount: 1, eastM: 4000 });

    expect(await readRejections()).toEqual([[basename(path), "far_away"]]);
  });

  test("lists a single photo from another day", async () => {
    await writeLine();
    const [path] = await writeLine({ photoCount: 1, startMinute: 24 * 60 });

    expect(await readRejections()).toEqual([[basename(path), "snapshot"]]);
  });

  test("ignores hidden files", async () => {
    await writeLine();
    await writeFile(join(phone.cardDirectory, "._DJI_0001.JPG"), "resource fork");

    expect(await readRejections()).toEqual([]);
  });
});

describe("destination", () => {
  test.each([1, 6])("is a valid boundary around %i photos without a field", async (photoCount) => {
    await writeLine({ photoCount });

    const [{ photos, destinations }] = (await phone.planCard()).flights;

    expect(findBoundaryError(destinations[0].boundary)).toBeNull();
    expect(photos.every((photo) => isInPolygon(photo, destinations[0].boundary))).toBe(true);
  });

  test("is a new completed mission of the field that the photos show", async () => {
    const field = await saveSquareField();
    await writeLine();

    await phone.importCard();

    expect(await phone.database.select().from(missions)).toMatchObject([
      { fieldId: field.id, status: "completed", plan: null, crop: field.crop },
    ]);
  });

  test("is not a field that only lies beside the photos", async () => {
    await saveSquareField({ eastM: 150 });
    await writeLine();

    expect((await planDestination()).type).toBe("new_field");
  });

  test("is the exported mission, which becomes completed", async () => {
    const { id } = await saveExportedMission();
    await writeLine();

    await phone.importCard();

    expect(await phone.database.select().from(missions)).toMatchObject([
      { id, status: "completed" },
    ]);
  });

  test("is the same unfinished mission on the next day", async () => {
    const { id } = await saveExportedMission();
    await writeLine();
    await phone.importCard();
    await writeLine({ eastM: 30, startMinute: 24 * 60 });

    expect((await planDestination()).mission.id).toBe(id);
  });

  test("is the mission whose flight session never ended", async () => {
    const mission = await saveExportedMission({ flyingDeviceId: randomUUID() });
    await saveFlightSession(phone.database, createFlightSession(mission, { endedAt: null }));
    await writeLine({ startMinute: 5 });

    expect((await planDestination()).mission.id).toBe(mission.id);
  });

  test("is not a mission that was planned after the flight", async () => {
    await saveExportedMission({ createdAt: "2026-07-01T00:00:00.000Z" });
    await writeLine();

    expect((await planDestination()).type).toBe("field");
  });

  test("is the mission that the import was opened for, whatever the camera clock says", async () => {
    const { id } = await saveExportedMission({ createdAt: "2026-07-01T00:00:00.000Z" });
    await writeLine();

    expect((await planDestination({ missionId: id })).mission.id).toBe(id);
  });
});

describe("copying", () => {
  async function importWithUnreadablePhoto() {
    const [path] = await writeLine();
    const plan = await phone.planCard();
    await rename(path, `${path}.moved`);
    await phone.importPlan(plan);
    await rename(`${path}.moved`, path);
  }

  test("leaves the card unchanged", async () => {
    await writeLine();

    await phone.importCard();

    expect(await readdir(phone.cardDirectory)).toHaveLength(6);
  });

  test("finds no new photo on a card that was imported before", async () => {
    await writeLine();
    await phone.importCard();

    expect((await phone.planCard()).flights[0].newPhotos).toEqual([]);
  });

  test("continues after an unreadable photo, and counts it as missing", async () => {
    await importWithUnreadablePhoto();

    expect(await phone.readSummary()).toMatchObject({ queuedCount: 5, missingCount: 1 });
  });

  test("completes an interrupted import in the same mission", async () => {
    await importWithUnreadablePhoto();

    await phone.importCard();

    expect(await phone.readSummary()).toMatchObject({ queuedCount: 6, missingCount: 0 });
  });

  test("imports a flight larger than the free space in batches", async () => {
    const { fileSystem, directory } = phone;
    const [path] = await writeLine();
    const capacityByteCount = RESERVED_BYTE_COUNT + 2.5 * (await readFile(path)).length;
    fileSystem.getFreeByteCount = async () =>
      capacityByteCount - (await fileSystem.getByteCount(directory));
    phone.startQueue();

    await phone.importCard();

    await phone.waitForSummary({ uploadedCount: 6 });
    expect(await fileSystem.getFreeByteCount()).toBeGreaterThan(RESERVED_BYTE_COUNT);
  });

  test("ends as storage_full when no upload can free space", async () => {
    await writeLine();
    phone.fileSystem.getFreeByteCount = async () => 0;

    const missionId = await phone.importCard();

    expect(phone.importer.statuses[missionId]).toBe("storage_full");
  });
});

describe("storeDownloadedPhoto", () => {
  async function storeContent(missionId, content) {
    await phone.fileSystem.writeBytes("download.partial", content);
    const file = { missionId, sessionId: null, fileName: "DJI_0001.JPG", path: "download.partial" };
    return storeDownloadedPhoto(phone, file);
  }

  test("stores a photo that a later card import does not copy again", async () => {
    const mission = await saveExportedMission();
    const [path] = await writeLine();

    await storeContent(mission.id, await readFile(path));

    expect((await phone.planCard()).flights[0].newPhotos).toHaveLength(5);
  });

  test("reports a photo that was imported from the card as a duplicate", async () => {
    const [path] = await writeLine();
    const missionId = await phone.importCard();

    expect((await storeContent(missionId, await readFile(path))).status).toBe("duplicate");
  });

  test("rejects a file that is not a photo", async () => {
    const mission = await saveExportedMission();

    const result = await storeContent(mission.id, Buffer.from("video content"));

    expect(result.rejection.code).toBe("not_a_photo");
  });
});
