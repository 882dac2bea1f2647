import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  createField,
  createMission,
  createPhoto,
  createProduct,
} from "../../../server/test/support/records.ts";
import { HEADER_ONLY_PHOTO_SOURCE } from "../../dev/drone-simulator/jpeg-header.ts";
import { insertPhotos, saveField, saveMission } from "../../src/database/records.ts";
import { products } from "../../src/database/schema/products.ts";
import { uploadFailures } from "../../src/database/schema/uploads.ts";
import { readSettings } from "../../src/database/settings.ts";
import { saveMissionUpload } from "../../src/features/uploads/upload-actions.ts";
import { startMapping } from "../flight/flight-app.ts";
import { createTestApp, pressButton } from "../support/test-app.tsx";

/** Offline by default, so that the queue leaves the stored states unchanged. */
async function openUpload({
  status = "completed",
  uploadStates = ["uploaded", "pending", "pending"],
  bands = ["rgb"],
  upload = {},
  product = null,
  networkStatus = "offline",
  isSignInExpired = false,
} = {}) {
  const app = await createTestApp();
  const { database } = app;
  app.device.setConditions({ networkStatus });
  app.account.credentials.isExpired = isSignInExpired;
  const field = createField();
  const mission = createMission(field, { status });
  const photos = uploadStates.map((uploadState, index) => ({
    ...createPhoto(mission, { uploadState, byteCount: 5e6 }),
    band: bands[index % bands.length],
    captureId: String(Math.floor(index / bands.length)),
    localUri: `${index}.jpg`,
  }));
  await saveField(database, field);
  await saveMission(database, mission);
  await insertPhotos(database, photos);
  await saveMissionUpload(database, mission.id, { isPaused: false, ...upload });
  for (const { id } of photos.filter(({ uploadState }) => uploadState === "failed")) {
    await database
      .insert(uploadFailures)
      .values({ photoId: id, attemptCount: 6, code: "unreachable" });
  }
  if (product) await database.insert(products).values(createProduct(mission, product));
  await app.openScreen("Tabs", { screen: "Uploads" });
  return app;
}

function openProcessedUpload(status, product) {
  return openUpload({
    status,
    product,
    uploadStates: ["uploaded"],
    upload: { requestedPhotoCount: 1 },
  });
}

test("an empty queue leads to the import", async () => {
  const app = await createTestApp();
  await app.openScreen("Tabs", { screen: "Uploads" });

  await pressButton("Import from memory card");

  expect(await screen.findByText("Connect the memory card")).toBeVisible();
});

test("offline photos show as pending", async () => {
  await openUpload();

  expect(await screen.findByText("2 pending")).toBeVisible();
  expect(screen.getByText("1 of 3 photos")).toBeVisible();
});

test("a cellular connection shows that photos wait for Wi-Fi", async () => {
  await openUpload({ networkStatus: "cellular" });

  expect(await screen.findByText("Waiting for Wi-Fi")).toBeVisible();
});

test("an expired sign-in can be renewed from the card", async () => {
  const { account } = await openUpload({ networkStatus: "wifi", isSignInExpired: true });

  await pressButton("Sign in again");

  expect(account.credentials.isReauthenticating).toBe(true);
});

describe("a multispectral capture", () => {
  const bands = ["rgb", "red", "nir"];

  test("counts as uploaded once all of its files are", async () => {
    await openUpload({ bands, uploadStates: [...Array(5).fill("uploaded"), "pending"] });

    expect(await screen.findByText("1 of 2 photos")).toBeVisible();
  });

  test("counts as failed if any of its files is", async () => {
    const captureStates = ["uploaded", "uploaded", "failed"];
    await openUpload({ bands, uploadStates: [...captureStates, ...captureStates] });

    expect(await screen.findByText("2 failed")).toBeVisible();
  });
});

test("the switch saves the Wi-Fi setting", async () => {
  const { database } = await openUpload();
  await screen.findByText("2 pending");

  await fireEvent.press(await screen.findByRole("switch", { checked: true }));

  await waitFor(async () => expect((await readSettings(database)).isWifiOnly).toBe(false));
});

test("Pause shows how much is left", async () => {
  await openUpload();

  await pressButton("Pause");

  expect(await screen.findByText("10 MB to go")).toBeVisible();
});

test("a paused flight can be deleted after confirmation", async () => {
  await openUpload({ upload: { isPaused: true } });

  await pressButton("Delete flight");
  await pressButton("Delete");

  expect(await screen.findByText("No photos waiting")).toBeVisible();
});

test("failed photos show their cause", async () => {
  await openUpload({ uploadStates: ["uploaded", "failed"] });

  expect(await screen.findByText("Server did not answer")).toBeVisible();
});

test("Retry queues the failed photos again", async () => {
  await openUpload({ uploadStates: ["uploaded", "failed"] });

  await pressButton("Retry 1 photo");

  expect(await screen.findByText("1 pending")).toBeVisible();
});

test("an incomplete import can be processed after confirmation", async () => {
  await openUpload({ uploadStates: ["uploaded"], upload: { expectedPhotoCount: 3 } });

  await pressButton("Process without 2 photos");
  await pressButton("Process now");

  expect(await screen.findByText("Uploaded")).toBeVisible();
});

test("processing shows its stage, progress and time left", async () => {
  const progress = { stage: "rendering", progressPct: 62.5, remainingSeconds: 230 };
  await openProcessedUpload("processing", { status: "processing", progress });

  expect(await screen.findByText("Stitching the map · 62%")).toBeVisible();
  expect(screen.getByText("4 min left")).toBeVisible();
});

test("a failed product shows its reason", async () => {
  await openProcessedUpload("failed", { status: "failed", failureReason: "Too little overlap." });

  expect(await screen.findByText("Too little overlap.")).toBeVisible();
});

test("Retry of failed products waits for a connection", async () => {
  await openProcessedUpload("failed", { status: "failed" });

  await pressButton("Retry");

  expect(await screen.findByText("Waiting for a connection")).toBeVisible();
});

test("a finished mission offers its map", async () => {
  await openProcessedUpload("done", { status: "ready" });

  expect(await screen.findByRole("button", { name: "View map" })).toBeEnabled();
});

test("freeing a finished mission's photos removes it from the list", async () => {
  await openProcessedUpload("done", { status: "ready" });

  await pressButton("Free up 5 MB");

  expect(await screen.findByText("No photos waiting")).toBeVisible();
});

test("a running download asks to keep the drone switched on", async () => {
  let readCount = 0;
  const stall = Promise.withResolvers<void>();
  async function readFile(file) {
    if (++readCount === 2) await stall.promise;
    return HEADER_ONLY_PHOTO_SOURCE.readFile(file);
  }
  const app = await startMapping({ photoSource: { ...HEADER_ONLY_PHOTO_SOURCE, readFile } });
  await app.runUntilLanded("Flight complete");
  await act(() => app.device.setConditions({ networkStatus: "offline" }));
  await pressButton("Download from drone");

  await pressButton("Back");
  await fireEvent.press(await screen.findByRole("tab", { name: /Uploads/ }));

  expect(await screen.findByText("Keep the drone switched on")).toBeVisible();
  stall.resolve();
  await screen.findByText(`${app.plan.estPhotos} pending`);
});
