import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { appendFile, readFile } from "node:fs/promises";
import { MAX_SINGLE_REQUEST_BYTE_COUNT, UPLOAD_CHUNK_BYTE_COUNT } from "@cropmap/contracts/upload";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import {
  deleteMission,
  saveFlightSession,
  saveNote,
  updateMission,
  updateSettings,
} from "../../apps/mobile/src/database/records.ts";
import { photos } from "../../apps/mobile/src/database/schema/photos.ts";
import { products } from "../../apps/mobile/src/database/schema/products.ts";
import { notePhotoUploads, uploadFailures } from "../../apps/mobile/src/database/schema/uploads.ts";
import { clearUploadedPhotos } from "../../apps/mobile/src/features/photos/clear-uploaded-photos.ts";
import { loadNotePhoto, setNotePhoto } from "../../apps/mobile/src/features/photos/note-photos.ts";
import { storeDownloadedPhoto } from "../../apps/mobile/src/features/photos/store-photo.ts";
import { calculateBackoffMillis } from "../../apps/mobile/src/features/uploads/backoff.ts";
import * as actions from "../../apps/mobile/src/features/uploads/upload-actions.ts";
import { getExternalFile } from "../../apps/mobile/test/support/node-file-system.ts";
import { createFlightSession, createNote } from "../../apps/server/test/support/records.ts";
import { startTestServer } from "../../apps/server/test/support/test-server.ts";
import { openPhone, POLL_OPTIONS } from "../support/test-phone.ts";
import { writeFlightLine } from "./memory-card.ts";
import { openUploadPhone } from "./upload-phone.ts";

let server, phone, missionId, cardPath;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  phone = await openUploadPhone(server);
  [cardPath] = await writeFlightLine(phone.cardDirectory, { photoCount: 1 });
  missionId = await phone.importCard();
});

const isPut = ({ method }) => method === "PUT";
const isProcessRequest = ({ path }) => path.endsWith("/process");
const readPhoto = async () => (await phone.readPhotos())[0];
const readFailures = () => phone.database.select().from(uploadFailures);
const waitForPhoto = (expected) => expect.poll(readPhoto, POLL_OPTIONS).toMatchObject(expected);
const listRequestedPhotoCounts = () =>
  phone.requests.filter(isProcessRequest).map(({ body }) => JSON.parse(body).photoIds.length);

function failRequests(isMatch, { status = 503, failureCount = Infinity, body = {} } = {}) {
  let remainingCount = failureCount;
  phone.hooks.interceptRequest = async (request) =>
    isMatch(request) && remainingCount-- > 0 ? Response.json(body, { status }) : undefined;
}

/** Resolves with a transfer that makes no progress until it is aborted. */
function startStalledTransfer() {
  const { promise, resolve } = Promise.withResolvers<{ signal: AbortSignal }>();
  phone.hooks.interceptRequest = async (request) => {
    if (!isPut(request)) return;
    phone.hooks.interceptRequest = async () => {};
    resolve(request);
    await once(request.signal, "abort");
    throw request.signal.reason;
  };
  phone.startQueue();
  return promise;
}

async function importSecondPhoto({ paddingByteCount = 0 } = {}) {
  const [path] = await writeFlightLine(phone.cardDirectory, { photoCount: 1, eastM: 10 });
  await appendFile(path, randomBytes(paddingByteCount));
  await phone.importCard();
}

describe("transfer", () => {
  test("stores the card's bytes on the server", async () => {
    phone.startQueue();
    await waitForPhoto({ uploadState: "uploaded" });

    const stored = await server.context.objectStore.readObject((await readPhoto()).remoteKey);

    expect(stored).toEqual(await readFile(cardPath));
  });

  test("resumes a large photo at the chunk that failed", async () => {
    await importSecondPhoto({ paddingByteCount: MAX_SINGLE_REQUEST_BYTE_COUNT });
    const getChunkIndex = ({ headers }) => headers["Upload-Offset"] / UPLOAD_CHUNK_BYTE_COUNT;
    failRequests((request) => getChunkIndex(request) === 1, { failureCount: 1 });

    phone.startQueue();
    await phone.waitForSummary({ uploadedCount: 2 });

    const patches = phone.requests.filter(({ method }) => method === "PATCH");
    expect(patches.map(getChunkIndex)).toEqual([0, 1, 1, 2]);
  });

  test("sends each photo once, although transfers run concurrently", async () => {
    await writeFlightLine(phone.cardDirectory, { photoCount: 9, eastM: 10 });
    await phone.importCard();

    phone.startQueue();
    await phone.waitForSummary({ uploadedCount: 10 });

    expect(phone.requests.filter(isPut)).toHaveLength(10);
  });

  test("uploads a photo that was in transfer when the app was killed", async () => {
    await phone.database.update(photos).set({ uploadState: "uploading" });

    phone.startQueue();

    await waitForPhoto({ uploadState: "uploaded" });
  });

  test("runs background work until nothing is left to send", async () => {
    phone.startQueue();

    await expect.poll(() => phone.notices.at(-1), POLL_OPTIONS).toBeNull();
    expect(phone.notices[0]).toMatchObject({ title: "Uploading Imported field" });
  });

  test("is aborted when its mission is deleted", async () => {
    const { signal } = await startStalledTransfer();

    await deleteMission(phone, missionId);

    await expect.poll(() => signal.aborted, POLL_OPTIONS).toBe(true);
  });
});

describe.each([
  {
    cause: "going offline",
    interrupt: () => phone.device.setConditions({ networkStatus: "offline" }),
    resume: () => phone.device.setConditions({ networkStatus: "wifi" }),
  },
  {
    cause: "leaving Wi-Fi",
    interrupt: () => phone.device.setConditions({ networkStatus: "cellular" }),
    resume: () => updateSettings(phone.database, { isWifiOnly: false }),
  },
  {
    cause: "a pause",
    interrupt: () => actions.pauseUpload(phone.database, missionId),
    resume: () => actions.resumeUpload(phone.database, missionId),
  },
  {
    cause: "an expired token",
    interrupt: () => (phone.credentials.isExpired = true),
    resume: () => (phone.credentials.isExpired = false),
  },
])("interruption by $cause", ({ interrupt, resume }) => {
  beforeEach(async () => {
    await startStalledTransfer();
    await interrupt();
    await waitForPhoto({ uploadState: "pending" });
  });

  test("uses no retry", async () => {
    expect(await readFailures()).toEqual([]);
  });

  test("ends when its cause does", async () => {
    await resume();

    await waitForPhoto({ uploadState: "uploaded" });
  });
});

describe("retries", () => {
  async function exhaustRetries(status) {
    failRequests(isPut, { status });
    phone.startQueue();
    await phone.waitForSummary({ failedCount: 1 });
  }

  test("double their delay", () => {
    const delays = [1, 2, 3, 4, 5].map((failureCount) => calculateBackoffMillis(failureCount, 4));

    expect(delays).toEqual([4, 8, 16, 32, 64]);
  });

  test("end after the fifth", async () => {
    await exhaustRetries(503);

    expect(phone.requests.filter(isPut)).toHaveLength(6);
  });

  test("do not count the renewal of an expired URL", async () => {
    await exhaustRetries(410);

    expect(phone.requests.filter(isPut)).toHaveLength(2 * 6);
  });

  test("start again on the user's command", async () => {
    await exhaustRetries(503);
    failRequests(isPut, { failureCount: 5 });

    await actions.retryFailedPhotos(phone.database, missionId);

    await waitForPhoto({ uploadState: "uploaded" });
  });
});

describe("damaged local file", () => {
  beforeEach(async () => {
    const { localUri, byteCount } = await readPhoto();
    await phone.fileSystem.writeBytes(localUri, new Uint8Array(byteCount));
    await importSecondPhoto();
    phone.startQueue();
    await phone.waitForSummary({ uploadedCount: 1, missingCount: 1 });
  });

  test("blocks the process request", async () => {
    expect(await phone.readPhase()).toBe("photos_missing");
  });

  test("is restored by importing the card again", async () => {
    await phone.importCard();

    await phone.waitForSummary({ uploadedCount: 2, totalCount: 2 });
  });

  test("is left out of processing on the user's command", async () => {
    await actions.acceptIncompleteUpload(phone.database, missionId);

    await expect.poll(listRequestedPhotoCounts, POLL_OPTIONS).toEqual([1]);
  });
});

describe("process request", () => {
  async function uploadAndRequest() {
    phone.startQueue();
    await phone.waitForSummary({ requestedPhotoCount: 1 });
  }

  test("waits for the end of the flight", async () => {
    await updateMission(phone.database, missionId, { status: "paused_battery" });

    phone.startQueue();
    await waitForPhoto({ uploadState: "uploaded" });

    expect(await phone.readPhase()).toBe("flight_unfinished");
  });

  test("waits for photos that are still on the drone", async () => {
    await saveFlightSession(
      phone.database,
      createFlightSession({ id: missionId }, { photosTaken: 3 }),
    );

    phone.startQueue();
    await waitForPhoto({ uploadState: "uploaded" });

    expect(await phone.readPhase()).toBe("photos_missing");
  });

  test("is repeated until the server answers", async () => {
    failRequests(isProcessRequest, { failureCount: 7 });

    await uploadAndRequest();

    expect(listRequestedPhotoCounts()).toHaveLength(8);
  });

  test("leaves a failed product with the reason of a refusal", async () => {
    const body = { code: "bad_request", message: "Refused", userMessage: "Too few photos." };
    failRequests(isProcessRequest, { status: 400, body });

    await uploadAndRequest();

    expect(await phone.database.select().from(products)).toMatchObject([
      { status: "failed", failureReason: "Too few photos." },
    ]);
  });

  test("is sent again to retry failed products", async () => {
    await uploadAndRequest();

    await actions.retryFailedProducts(phone.database, missionId);

    await expect.poll(listRequestedPhotoCounts, POLL_OPTIONS).toEqual([1, 1]);
  });

  test("is sent again with a photo that was added later", async () => {
    await uploadAndRequest();

    await importSecondPhoto();

    await expect.poll(listRequestedPhotoCounts, POLL_OPTIONS).toEqual([1, 2]);
  });
});

test("a photo that is downloaded after its mission's deletion leaves no file", async () => {
  await deleteMission(phone, missionId);
  const file = { missionId, sessionId: null, fileName: "DJI_0001.JPG", path: "download.tmp" };
  await phone.fileSystem.writeBytes(file.path, await readFile(cardPath));

  await expect(storeDownloadedPhoto(phone, file)).rejects.toThrow();

  expect(await phone.fileSystem.getByteCount(phone.directory)).toBe(0);
});

test("clearing deletes the files of uploaded photos only", async () => {
  phone.startQueue();
  await waitForPhoto({ uploadState: "uploaded" });
  phone.device.setConditions({ networkStatus: "offline" });
  await importSecondPhoto();
  const paths = (await phone.readPhotos()).map(({ localUri }) => localUri);

  await clearUploadedPhotos(phone);

  expect(await Promise.all(paths.map(phone.fileSystem.hasFile))).toEqual([false, true]);
});

test("a note's photo reaches the account's other device", async () => {
  const note = createNote({ id: (await phone.readSummary()).fieldId });
  await saveNote(phone.database, note);
  await setNotePhoto(phone, note.id, await getExternalFile(cardPath));
  const [notePhoto] = await phone.database.select().from(notePhotoUploads);
  const otherPhone = await openPhone(server, phone.user.email);

  phone.startQueue();
  await expect.poll(() => phone.database.$count(notePhotoUploads), POLL_OPTIONS).toBe(0);

  const path = await loadNotePhoto(otherPhone, otherPhone.services.fileTransfer, notePhoto);
  expect(Buffer.from(await otherPhone.fileSystem.readBytes(path))).toEqual(
    await readFile(cardPath),
  );
});
