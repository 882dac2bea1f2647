import { screen, waitFor } from "@testing-library/react-native";
import { getMapProps, pressButton } from "../support/test-app.tsx";
import { createSyntheticFlight } from "./synthetic-flight.ts";
import { createViewerApp, listTileUrls, openLayer } from "./viewer-app.ts";

async function openPartlySavedMap() {
  const flight = createSyntheticFlight();
  for (const path of flight.files.keys()) {
    if (path.includes("/tiles/16/")) flight.files.delete(path);
  }
  const app = await openLayer("orthomosaic", flight);
  await screen.findByText("Saving interrupted");
  await waitFor(async () =>
    expect((await getMapProps()).sources[0]).toMatchObject({ maxZoom: 15 }),
  );
  return app;
}

test("a partly saved map takes its finest zoom from the server", async () => {
  await openPartlySavedMap();

  expect((await getMapProps()).sources[1]).toMatchObject({
    minZoom: 16,
    tileUrlTemplate: expect.stringMatching(/^http:/),
  });
});

test("a partly saved map keeps its saved zooms offline", async () => {
  const app = await openPartlySavedMap();

  await app.setConditions({ networkStatus: "offline" });

  expect(await listTileUrls()).toEqual([expect.stringMatching(/^file:/)]);
});

test("a layer that was never saved says so offline", async () => {
  const app = await createViewerApp();
  app.device.setConditions({ networkStatus: "offline" });

  await app.openViewer("weeds");

  expect(await screen.findByText("Not saved on this phone")).toBeOnTheScreen();
});

test("removed maps are offered again with their size", async () => {
  const app = await createViewerApp();
  await app.openScreen("FieldDetail", { fieldId: app.field.id });

  await pressButton("Saved for offline");
  await pressButton("Remove from this phone");
  await pressButton("Remove");

  expect(await screen.findByText(/^Download \(\d+ [kM]B\)$/)).toBeOnTheScreen();
});

test("a layer that fails to load online offers another try", async () => {
  const flight = createSyntheticFlight();
  flight.files.clear();

  await (await createViewerApp([flight])).openViewer("weeds");

  expect(await screen.findByText("Couldn't load this map")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("a download that lacked space can be retried", async () => {
  const app = await createViewerApp();
  app.services.fileSystem.getFreeByteCount = async () => 0;
  await app.openViewer();
  await pressButton("Phone is full");
  app.services.fileSystem.getFreeByteCount = async () => 1e9;

  await pressButton("Try again");

  expect(
    await screen.findByText("These maps open in full detail without a signal."),
  ).toBeOnTheScreen();
});
