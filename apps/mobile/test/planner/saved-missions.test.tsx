import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../support/test-app.tsx";
import { createPlannerApp, moveSlider, saveForLater } from "./planner-app.ts";

async function openFieldWith(missionValues) {
  const app = await createPlannerApp();
  const mission = await app.addMission(missionValues, { altitudeM: 80 });
  await app.openScreen("FieldDetail", { fieldId: app.field.id });
  return { ...app, mission };
}

test("a reopened plan is edited in place", async () => {
  const app = await openFieldWith({ status: "draft" });
  await pressButton(/Plan saved/);

  await moveSlider("Side overlap", 80);
  await saveForLater();

  expect(await app.readMissions()).toMatchObject([
    { id: app.mission.id, plan: { altitudeM: 80, sideOverlapPct: 80 } },
  ]);
});

test("a ready plan that is lowered without an obstacle height becomes a draft", async () => {
  const app = await openFieldWith({ status: "ready" });
  await pressButton(/Ready to fly/);

  await moveSlider("Altitude", 35);
  await saveForLater();

  expect(await app.readMissions()).toMatchObject([{ status: "draft" }]);
});

test("flying again copies the plan and leaves the flown mission unchanged", async () => {
  const app = await openFieldWith({ status: "done" });

  await pressButton("Mission actions");
  await pressButton("Fly again");
  await screen.findByText("Flight time");
  await saveForLater();

  expect(await app.readMissions()).toMatchObject([
    app.mission,
    { status: "draft", plan: app.mission.plan },
  ]);
});

test("an interrupted mission shows its progress", async () => {
  await openFieldWith({ resumeIndex: 100 });

  expect(await screen.findByText(/^Stopped at 1\d%$/)).toBeVisible();
});

test("a mission whose landing was never sent opens its summary", async () => {
  const app = await createPlannerApp();
  await app.addMission({
    status: "flying",
    flyingDeviceId: app.account.deviceId,
    resumeIndex: 100,
  });
  await app.openScreen("FieldDetail", { fieldId: app.field.id });

  await pressButton(/Flying/);

  expect(await screen.findByRole("button", { name: "End here" })).toBeEnabled();
});

test("a device that cannot fly can end another device's interrupted mission", async () => {
  await openFieldWith({
    status: "paused_battery",
    flyingDeviceId: randomUUID(),
    resumeIndex: 100,
  });

  await pressButton(/Needs a battery/);

  expect(await screen.findByRole("button", { name: "End here" })).toBeEnabled();
});

test("a mission is deleted after a confirmation", async () => {
  const app = await openFieldWith({});

  await pressButton("Mission actions");
  await pressButton("Delete mission");
  await pressButton("Delete");

  await waitFor(() => expect(screen.queryByText("Missions")).toBeNull());
  expect(await app.readMissions()).toEqual([]);
});

test("a mission whose photos are waiting is listed as in progress", async () => {
  await openFieldWith({ status: "completed" });

  expect(await screen.findByText("In progress")).toBeVisible();
});

test("a mission that another device is flying can be followed", async () => {
  await openFieldWith({ status: "flying", flyingDeviceId: randomUUID() });

  expect(await screen.findByText("Follow or take over")).toBeVisible();
});
