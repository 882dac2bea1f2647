import { screen } from "@testing-library/react-native";
import { createSquare, IOWA } from "../../../../packages/geo/test/shapes.ts";
import { getMapProps, pressMap } from "../support/test-app.tsx";
import { createPlannerApp, openNewPlan, saveForLater } from "./planner-app.ts";

test("the trips from and to the phone's location are drawn", async () => {
  await openNewPlan();
  await screen.findByRole("button", { name: /^Export/, disabled: false });

  const transits = (await getMapProps()).sources.find((source) => source.id === "plan-transits");

  const origins = transits.shape.features[0].geometry.coordinates.map(([origin]) => origin);
  expect(origins).toEqual(Array(2).fill([IOWA.lng, IOWA.lat]));
});

test("without a GPS fix, a tap on the map places home", async () => {
  const app = await createPlannerApp();
  app.device.setConditions({ locationFix: null });
  await app.openPlanner();
  const homePoint = { lat: 41.588, lng: -93.621 };

  await pressMap(homePoint);

  await saveForLater();
  expect(await app.readMissions()).toMatchObject([{ status: "draft", plan: { homePoint } }]);
});

test("far from the field, home is its nearest corner", async () => {
  const app = await createPlannerApp();
  app.device.setConditions({ locationFix: { lat: 41, lng: -94, accuracyM: 5 } });

  await app.openPlanner();

  await screen.findByText(/You're not at the field/);
  const home = (await getMapProps()).sources.find((source) => source.id === "home");
  expect(home.shape.features[0].geometry.coordinates).toEqual(app.field.boundary.coordinates[0][0]);
});

test("lines that are out of range do not block the mission", async () => {
  await openNewPlan({ fieldValues: { boundary: createSquare(15_000) } });

  await screen.findByText("The red lines reach too far from home");

  expect(screen.getByRole("button", { name: /^Export/ })).toBeEnabled();
});
