import { screen, waitFor } from "@testing-library/react-native";
import { createSquare } from "../../../../packages/geo/test/shapes.ts";
import { pressButton } from "../support/test-app.tsx";
import { createPlannerApp } from "./planner-app.ts";

async function openExport(settings, fieldValues = {}) {
  const app = await createPlannerApp({ fieldValues });
  await app.openScreen("MissionExport", { missionId: (await app.addMission({}, settings)).id });
  return app;
}

async function shareTwoFlights() {
  const { services } = await openExport({ altitudeM: 60 });
  await pressButton("Share 2 files");
  await waitFor(() => expect(services.sharing.shareFiles).toHaveBeenCalled());
  const [paths] = services.sharing.shareFiles.mock.lastCall;
  return { paths, fileSystem: services.fileSystem };
}

test("sharing writes a numbered file for each battery", async () => {
  const { paths } = await shareTwoFlights();

  expect(paths.map((path) => path.split("/").pop())).toEqual([
    "north-40-flight-01.kmz",
    "north-40-flight-02.kmz",
  ]);
});

test("a shared file contains waylines", async () => {
  const { paths, fileSystem } = await shareTwoFlights();

  expect(Buffer.from(await fileSystem.readBytes(paths[1])).includes("wpmz/waylines.wpml")).toBe(
    true,
  );
});

test("a failed share is shown", async () => {
  const { services } = await openExport({});
  services.sharing.shareFiles.mockRejectedValue(new Error("No activity found"));

  await pressButton("Share 1 file");

  expect(await screen.findByText("Couldn't share the files")).toBeVisible();
});

test("the take-off point is stated", async () => {
  await openExport({});

  expect(await screen.findByText("41.59000, -93.62000")).toBeVisible();
});

test("the DJI Fly guide gives the timer interval for the planned speed", async () => {
  await openExport({ droneModelId: "air-3", speedMs: 8 });

  expect(await screen.findByText(/Timed Shot every 3 s, JPEG, 12 MP, 4:3/)).toBeVisible();
});

test("a mission with many flights says that more remain", async () => {
  await openExport({ altitudeM: 60 }, { boundary: createSquare(2000) });

  expect(await screen.findByText("These 30 flights cover only part of the field")).toBeVisible();
});

test("a plan below the field's tallest obstacle cannot be shared", async () => {
  await openExport({ altitudeM: 50 }, { obstacleHeightM: 55 });

  expect(await screen.findByText(/doesn't clear/)).toBeVisible();
  expect(screen.queryByText(/^Share/)).toBeNull();
});

test("a plan that is too low opens in the planner at a clear altitude", async () => {
  await openExport({ altitudeM: 50 }, { obstacleHeightM: 55 });

  await pressButton("Open plan");

  expect(await screen.findByLabelText("Altitude")).toHaveAccessibilityValue({
    text: "65 m · 213 ft",
  });
});
