import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { simulateAndroidBack } from "../support/android-back.ts";
import { pressButton, pressMap } from "../support/test-app.tsx";
import { SMALL_FIELD } from "./synthetic-flight.ts";
import { FIELD_CENTER, getScatteredPosition, offsetPosition } from "./synthetic-results.ts";
import { createViewerApp, openLayer, pressRadio } from "./viewer-app.ts";

const LARGEST_PATCH = getScatteredPosition(SMALL_FIELD, 0);
const SOUTH_OF_PATCH = { ...offsetPosition(LARGEST_PATCH, 0, -30.48), accuracyM: 3 };

afterEach(() => jest.restoreAllMocks());

async function navigateFromSouth() {
  const app = await openLayer("weeds");
  await app.setConditions({ locationFix: SOUTH_OF_PATCH });
  await pressButton("Navigate to weed patch 1");
  return app;
}

test("navigation shows the distance, the bearing and the GPS accuracy", async () => {
  await navigateFromSouth();

  expect(await screen.findByText("100 ft N 0°")).toBeOnTheScreen();
  expect(screen.getByText(/GPS within 10 ft/)).toBeOnTheScreen();
});

test("a tapped low zone can be navigated to", async () => {
  await openLayer("ndvi");

  await pressMap(getScatteredPosition(SMALL_FIELD, 1));
  await pressButton(/Low zone 2.*Navigate to/);

  expect(await screen.findByText("Low zone 2 of 2")).toBeOnTheScreen();
});

test("the arrow points left when the scout faces east of the target", async () => {
  const app = await navigateFromSouth();

  await app.setConditions({ headingDeg: 90 });

  await waitFor(() =>
    expect(screen.getByTestId("course-arrow")).toHaveStyle({ transform: [{ rotate: "270deg" }] }),
  );
});

test("arrival vibrates once, although the position leaves the patch and returns", async () => {
  const app = await navigateFromSouth();
  const atPatch = { ...LARGEST_PATCH, accuracyM: 3 };

  for (const locationFix of [atPatch, SOUTH_OF_PATCH, atPatch]) {
    await app.setConditions({ locationFix });
    await screen.findByText(locationFix === atPatch ? "You've arrived" : "100 ft N 0°");
  }

  expect(app.services.haptics.playPattern).toHaveBeenCalledTimes(1);
});

test("the next patch is the nearest one, not the next in rank", async () => {
  const app = await navigateFromSouth();
  await app.setConditions({
    locationFix: { ...getScatteredPosition(SMALL_FIELD, 2), accuracyM: 3 },
  });

  await pressButton("Next patch");

  expect(await screen.findByText("Weed patch 3 of 3")).toBeOnTheScreen();
});

test.each([
  [null, "Waiting for GPS"],
  [{ ...offsetPosition(FIELD_CENTER, 0, 3319), accuracyM: 3 }, /· 2 mi away$/],
])("the fix %j shows %s", async (locationFix, expectedText) => {
  const app = await createViewerApp();
  app.device.setConditions({ locationFix });

  await app.openViewer();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a denied permission is explained", async () => {
  const app = await createViewerApp();
  app.device.setPermission("location", "denied");
  await app.openViewer();

  await pressButton(/Location is off/);

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("a change of layer does not repeat the arrival vibration", async () => {
  const app = await navigateFromSouth();
  await app.setConditions({ locationFix: { ...LARGEST_PATCH, accuracyM: 3 } });
  await screen.findByText("You've arrived");

  await pressRadio("Photo");

  expect(app.services.haptics.playPattern).toHaveBeenCalledTimes(1);
});

test("the position from before the background is not used after it", async () => {
  const app = await navigateFromSouth();
  await screen.findByText("100 ft N 0°");
  await act(() => focusManager.setFocused(false));
  await app.setConditions({ locationFix: null });
  await act(() => focusManager.setFocused(true));

  await pressButton("Add note");

  expect(screen.getByText("Tap the map where the note belongs.")).toBeOnTheScreen();
});

test("Android's back button stops navigation and stays on the map", async () => {
  await openLayer("weeds");
  const pressBack = simulateAndroidBack();
  await pressButton("Nearest patch");

  await pressBack();

  expect(screen.getByText("Nearest patch")).toBeOnTheScreen();
});
