import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { sql } from "drizzle-orm";
import { Linking } from "react-native";
import {
  createField,
  createMission,
  createNote,
  createPhoto,
} from "../../../server/test/support/records.ts";
import { writeStoredSession } from "../../src/account/session-store.ts";
import { App } from "../../src/app/App.tsx";
import { insertPhotos, saveField, saveMission, saveNote } from "../../src/database/records.ts";
import { fields } from "../../src/database/schema/fields.ts";
import { outbox } from "../../src/database/schema/outbox.ts";
import { remoteDeletions } from "../../src/database/schema/remote-deletions.ts";
import { readSettings } from "../../src/database/settings.ts";
import { createTestApp, enterText, pressButton } from "../support/test-app.tsx";

let app, field;
beforeEach(async () => {
  app = await createTestApp();
  field = createField();
  await saveField(app.database, field);
});

const openSettings = () => app.openScreen("Tabs", { screen: "Settings" });

function expectStoredSettings(expected) {
  return waitFor(async () => expect(await readSettings(app.database)).toMatchObject(expected));
}

test.each([
  ["radio", "Metric", { units: "metric" }],
  ["switch", "Upload on Wi-Fi only", { isWifiOnly: false }],
  ["switch", "Color-blind colors", { hasColorBlindPalette: true }],
  ["button", "Increase side overlap", { defaultSideOverlapPct: 71 }],
])("the %s %s stores its setting", async (role, name, expected) => {
  await openSettings();

  await fireEvent.press(await screen.findByRole(role, { name }));

  await expectStoredSettings(expected);
});

test("a setting that cannot be saved reverts with a message", async () => {
  await openSettings();
  const metricOption = await screen.findByRole("radio", { name: "Metric" });
  await app.database.run(
    sql`create trigger refuse before update on settings begin select raise(abort, 'full'); end`,
  );

  await fireEvent.press(metricOption);

  expect(await screen.findByText("Couldn't save the setting")).toBeVisible();
  await waitFor(() => expect(screen.getByRole("radio", { name: "Imperial" })).toBeChecked());
});

test("says what has not been sent", async () => {
  await saveNote(app.database, createNote(field));

  await openSettings();

  expect(await screen.findByText("1 note and 1 change not sent yet")).toBeVisible();
});

test("counts the unsent files of a multispectral capture as one photo", async () => {
  const mission = createMission(field);
  await saveMission(app.database, mission);
  await insertPhotos(
    app.database,
    ["red", "nir"].map((band) => ({
      ...createPhoto(mission, { band, captureId: "1" }),
      localUri: band,
    })),
  );

  await openSettings();

  expect(await screen.findByText(/^1 photo and/)).toBeVisible();
});

test("a failed storage measurement can be repeated", async () => {
  const measurement = jest
    .spyOn(app.services.fileSystem, "getFreeByteCount")
    .mockRejectedValue(new Error("EIO"));
  await openSettings();
  await screen.findByText("Couldn't measure storage");
  measurement.mockResolvedValue(5e9);

  await pressButton(/Couldn't measure storage/);

  expect(await screen.findByText("5 GB")).toBeVisible();
});

test("shows the address of a link that no browser opens", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("No activity found"));
  await openSettings();

  await fireEvent.press(await screen.findByRole("link", { name: /Wind/ }));

  expect(await screen.findByText("https://open-meteo.com/")).toBeVisible();
});

test("clears uploaded photos after a confirmation", async () => {
  const mission = createMission(field, { status: "done" });
  const localUri = `${app.account.directory}/photo.jpg`;
  await saveMission(app.database, mission);
  await app.services.fileSystem.writeBytes(localUri, new Uint8Array(1000));
  await insertPhotos(app.database, [
    { ...createPhoto(mission), uploadState: "uploaded", localUri },
  ]);
  await openSettings();

  await pressButton(/Clear uploaded photos/);
  await pressButton(/Free up/);

  await waitFor(async () => expect(await app.services.fileSystem.hasFile(localUri)).toBe(false));
});

test("shows why a change was rejected", async () => {
  await app.database.update(outbox).set({ state: "rejected", rejectionReason: "Too large." });

  await openSettings();

  expect(await screen.findByText("North 40 couldn't be synced")).toBeVisible();
  expect(screen.getByText("Too large.")).toBeVisible();
});

test("applies a remote deletion of unsent work once it is confirmed", async () => {
  await app.database
    .insert(remoteDeletions)
    .values({ entityType: "field", entityId: field.id, needsConfirmation: true });
  await openSettings();

  await pressButton("Delete here too");

  await waitFor(async () => expect(await app.database.$count(fields)).toBe(0));
});

test("offers no sign-out while the drone is airborne", async () => {
  app.account.sync.setDroneAirborne(true);

  await openSettings();

  expect(await screen.findAllByText("Land the drone first.")).toHaveLength(2);
  expect(screen.queryByRole("button", { name: /Sign out/ })).toBeNull();
});

describe("leaving the account", () => {
  beforeEach(async () => {
    await writeStoredSession(app.services.secureStorage, {
      token: "token",
      user: app.account.user,
    });
    await render(<App services={app.services} />);
    await fireEvent.press(await screen.findByRole("tab", { name: /Settings/ }));
  });

  test("sign-out says what is unsent", async () => {
    await pressButton("Sign out");

    expect(await screen.findByText("Only on this phone: 1 change")).toBeVisible();
  });

  test("sign-out ends at sign-in without a connection", async () => {
    await pressButton("Sign out");
    await pressButton("Keep it and sign out");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
  });

  test("deletion needs the account's address", async () => {
    await pressButton("Delete account");
    await enterText("E-mail", "other@example.com");
    await pressButton("Delete everything");

    expect(await screen.findByText("That isn't this account's e-mail address.")).toBeVisible();
  });
});
