import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { createField } from "../../../server/test/support/records.ts";
import { saveField } from "../../src/database/records.ts";
import { createTestApp, layOutMap, pressButton } from "../support/test-app.tsx";

function changeAppState(status: AppStateStatus) {
  return act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(status);
  });
}

describe("a screen that throws", () => {
  let errorLog: jest.SpyInstance;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    errorLog = jest.spyOn(console, "error").mockImplementation(() => {});
    const app = await createTestApp({
      MapView() {
        throw new Error("MapView failed to render");
      },
    });
    await app.openScreen("FieldEditor", {});
    await layOutMap();
  });
  afterEach(() => errorLog.mockRestore());

  test("is replaced by an explanation", async () => {
    expect(await screen.findByText("The app ran into a problem")).toBeVisible();
  });

  test("can be left for the Field list", async () => {
    await pressButton("Reopen the app");

    expect(await screen.findByText("No fields yet — draw your first field.")).toBeVisible();
  });
});

test("a permission granted in the system settings applies on return to the foreground", async () => {
  const app = await createTestApp();
  const field = createField();
  await saveField(app.database, field);
  app.device.setPermission("location", "denied");
  await app.openScreen("MissionPlanner", { fieldId: field.id });
  await screen.findByText("Location is turned off");
  await changeAppState("background");
  app.device.setPermission("location", "granted");

  await changeAppState("active");

  await waitFor(() => expect(screen.queryByText("Location is turned off")).toBeNull());
});
