import { expect, test } from "vitest";
import { createSquare } from "../../../../packages/geo/test/shapes.ts";
import { createField } from "../../../server/test/support/records.ts";
import {
  expandMapPanel,
  isButtonEnabled,
  launchApp,
  pressButton,
  pressSimulatorControl,
  pressText,
  readLabel,
  readText,
  scrollToButton,
  tapMap,
} from "./support/app.ts";
import { readMission, startServerWithAccount } from "./support/server.ts";

async function openField(areaHa: number) {
  const { client } = await startServerWithAccount();
  await client.saveRecord("field", createField({ boundary: createSquare(areaHa), areaHa }));
  await launchApp(client);
  await pressText("North 40");
  return client;
}

async function readEstimate(name: string) {
  const label = await readLabel(new RegExp(`${name}: [\\d.,]+( \\w+)?`));
  return Number(label.replace(/[^\d.]/g, ""));
}

test("check 4: raising side overlap from 70 % to 80 % raises photo count and flight time", async () => {
  await openField(40);
  await pressButton("Plan mission");
  await readLabel("Home point");
  await readText("70%");
  const photoCount = await readEstimate("Photos");
  const flightMinutes = await readEstimate("Flight time");

  await expandMapPanel();
  await scrollToButton("Increase side overlap");
  await pressButton("Increase side overlap", 10);

  await readText("80%");
  await expect.poll(() => readEstimate("Photos")).toBeGreaterThan(photoCount * 1.3);
  expect(await readEstimate("Flight time")).toBeGreaterThan(flightMinutes);
});

test("check 7: a 2,000 ha field is planned over several batteries, without a limit error", async () => {
  const client = await openField(2000);

  await pressButton("Plan mission");

  expect(await readEstimate("Batteries")).toBeGreaterThan(1);
  await expect.poll(() => isButtonEnabled("Preflight")).toBe(true);
  await pressButton("Preflight");
  await expect
    .poll(async () => (await readMission(client))?.plan?.lines.length)
    .toBeGreaterThan(100);
});

test("check 12: with location denied, an explanation appears and home is placed by hand", async () => {
  await openField(40);
  await pressSimulatorControl("Deny location access");

  await pressButton("Plan mission");

  expect(await readText(/The planner uses your location.*/)).toContain(
    "Allow location in settings",
  );
  await pressButton("Place home by hand");
  expect(await isButtonEnabled("Preflight")).toBe(false);
  await tapMap();
  await expect.poll(() => isButtonEnabled("Preflight")).toBe(true);
});
