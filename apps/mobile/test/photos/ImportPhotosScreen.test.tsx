import { DEMO_AREA } from "@cropmap/farm-simulator";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  createTaggedPhoto,
  createUntaggedPhoto,
  getFarmPosition,
  writeFlightLine,
} from "../../../../test/uploads/memory-card.ts";
import { createField } from "../../../server/test/support/records.ts";
import { saveField } from "../../src/database/records.ts";
import { fields } from "../../src/database/schema/fields.ts";
import { listExternalFiles } from "../support/node-file-system.ts";
import { createTestApp, enterText, pressButton, type TestApp } from "../support/test-app.tsx";

let app: TestApp;
let cardDirectory: string;

beforeEach(async () => {
  app = await createTestApp();
  app.device.setConditions({ networkStatus: "offline" });
  cardDirectory = app.services.fileSystem.getAbsolutePath("card");
  app.services.pickers.pickDirectory = () => listExternalFiles(cardDirectory);
});

async function pickCard(params = {}) {
  await app.openScreen("ImportPhotos", params);
  await pressButton("Choose card or folder");
}

test("photos without a field create one with the entered name and crop", async () => {
  await writeFlightLine(cardDirectory);
  await pickCard();

  await enterText("Field name", "Creek Bottom");
  await fireEvent.press(screen.getByText("Soybeans"));
  await pressButton("Import 6 photos");
  await screen.findByText("6 pending");

  expect(await app.database.select().from(fields)).toMatchObject([
    { name: "Creek Bottom", crop: "soybean" },
  ]);
});

test("a new field needs a name", async () => {
  await writeFlightLine(cardDirectory);
  await pickCard();

  await enterText("Field name", " ");
  await pressButton("Import 6 photos");

  expect(await screen.findByText("Give the field a name.")).toBeVisible();
});

test("the matching field can be replaced by a new one", async () => {
  await saveField(app.database, createField({ boundary: DEMO_AREA }));
  await writeFlightLine(cardDirectory);
  await pickCard();

  await pressButton(/Added as a new flight/);
  await fireEvent.press(await screen.findByRole("radio", { name: /New field/ }));

  expect(await screen.findByLabelText("Field name")).toBeVisible();
});

test("a deselected flight is left out", async () => {
  await writeFlightLine(cardDirectory);
  await writeFlightLine(cardDirectory, { photoCount: 5, eastM: 3000, startMinute: 30 });
  await pickCard();

  await fireEvent.press(await screen.findByRole("checkbox", { name: /6 photos/ }));

  expect(await screen.findByRole("button", { name: "Import 5 photos" })).toBeEnabled();
});

test("photos of another field than the opened one show a warning", async () => {
  const field = createField({ boundary: DEMO_AREA });
  await saveField(app.database, field);
  await writeFlightLine(cardDirectory, { eastM: 3000 });

  await pickCard({ fieldId: field.id });

  expect(await screen.findByText(/from another field/)).toBeVisible();
});

test("too little free space announces batches", async () => {
  app.services.fileSystem.getFreeByteCount = async () => 1000;
  await writeFlightLine(cardDirectory);

  await pickCard();

  expect(await screen.findByText(/copied in batches/)).toBeVisible();
});

test("a directory without photos lists its files with a reason", async () => {
  await app.services.fileSystem.writeBytes("card/DJI_0001.MP4", new Uint8Array(100));

  await pickCard();

  expect(await screen.findByText("DJI_0001.MP4")).toBeVisible();
  expect(screen.getByText("This file isn't a JPEG or TIFF photo.")).toBeVisible();
});

describe("a photo without a position", () => {
  beforeEach(async () => {
    await app.services.fileSystem.writeBytes("card/DJI_0001.JPG", await createUntaggedPhoto());
  });

  test("is explained by a denied media location permission", async () => {
    app.device.setPermission("mediaLocation", "denied");

    await pickCard();

    expect(await screen.findByText("Photo locations are hidden")).toBeVisible();
  });

  test("is read again once the permission is granted", async () => {
    const byteCount = 10_000;
    const writePhoto = (content) =>
      app.services.fileSystem.writeBytes("card/DJI_0001.JPG", Buffer.concat([content], byteCount));
    await writePhoto(await createUntaggedPhoto());
    app.device.setPermission("mediaLocation", "denied");
    await pickCard();
    await pressButton("Open settings");
    await writePhoto(await createTaggedPhoto(getFarmPosition(0), 0));

    await act(() => focusManager.onFocus());

    expect(await screen.findByText("1 flight found")).toBeVisible();
  });

  test("is not attributed to a granted permission", async () => {
    await pickCard();

    await screen.findByText("This photo has no GPS position.");
    expect(screen.queryByText("Photo locations are hidden")).toBeNull();
  });
});

test("a picker error says what to do", async () => {
  app.services.pickers.pickDirectory = () => Promise.reject(new Error("Volume is not mounted"));

  await pickCard();

  expect(await screen.findByText(/Check that the card is still connected/)).toBeVisible();
});

test("a picker error is also shown during the review", async () => {
  await writeFlightLine(cardDirectory);
  await pickCard();
  await screen.findByText("1 flight found");
  app.services.pickers.pickDirectory = () => Promise.reject(new Error("Volume is not mounted"));

  await pressButton("Choose another folder");

  expect(await screen.findByText(/Check that the card is still connected/)).toBeVisible();
});

test("a card that is already imported says so", async () => {
  await writeFlightLine(cardDirectory);
  await pickCard();
  await pressButton("Import 6 photos");
  await screen.findByText("6 pending");

  await pressButton("Import from memory card");
  await pressButton("Choose card or folder");

  expect(await screen.findByText("Every photo here is already imported")).toBeVisible();
});

test("a running import asks to keep the card connected", async () => {
  app.services.fileSystem.copyExternalFile = () => new Promise(() => {});
  await writeFlightLine(cardDirectory);
  await pickCard();

  await pressButton("Import 6 photos");

  expect(await screen.findByText("Keep the card connected")).toBeVisible();
});

test("an interrupted import can be continued while its other photos wait to upload", async () => {
  jest.spyOn(app.services.fileSystem, "copyExternalFile").mockRejectedValueOnce(new Error("EIO"));
  await writeFlightLine(cardDirectory);
  await pickCard();

  await pressButton("Import 6 photos");

  await screen.findByText("1 photo couldn't be read");
  expect(screen.getByRole("button", { name: "Import the rest" })).toBeEnabled();
});

test("a scan shows its progress and time left", async () => {
  const { fileSystem } = app.services;
  const { readExternalBytes } = fileSystem;
  const paths = await writeFlightLine(cardDirectory);
  const stall = Promise.withResolvers<void>();
  fileSystem.readExternalBytes = async (file, range) => {
    if (file.uri === paths.at(-1)) await stall.promise;
    return readExternalBytes(file, range);
  };

  await pickCard();

  expect(await screen.findByText(/^4 of 6 files checked\s.* left$/)).toBeVisible();
  stall.resolve();
  await screen.findByText("1 flight found");
});
