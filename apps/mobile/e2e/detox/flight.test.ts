import { createPhotoSequence } from "@cropmap/flight-planning";
import { expect, test } from "vitest";
import { DEFAULT_CONDITIONS } from "../../dev/drone-simulator/conditions.ts";
import { savePlannedMission } from "../browser/support/flight.ts";
import {
  isButtonEnabled,
  launchApp,
  pressButton,
  pressSimulatorControl,
  pressText,
  readLabel,
  readText,
} from "./support/app.ts";
import { readMission, startServerWithAccount } from "./support/server.ts";

/** Each tap removes 5 %, which leaves the battery near its return threshold. */
const BATTERY_TAP_COUNT = 13;

async function openPreflight(fieldSideM: number) {
  const { client } = await startServerWithAccount();
  const { plan } = await savePlannedMission(client, fieldSideM);
  await launchApp(client);
  await pressText("North 40");
  await pressText(/.* ft · .*/);
  await pressEnabledButton("Preflight");
  await readText("10 of 10 pass");
  return { client, plan: plan! };
}

async function pressEnabledButton(label: string) {
  await expect.poll(() => isButtonEnabled(label)).toBe(true);
  await pressButton(label);
}

async function takeOff(buttonLabel: string) {
  await pressEnabledButton(buttonLabel);
  await pressButton("Take off now");
}

test("check 5: with 5 satellites, Take off is disabled and the GPS item fails", async () => {
  await openPreflight(200);

  await pressSimulatorControl("Decrease satellites", DEFAULT_CONDITIONS.satelliteCount - 5);

  await expect
    .poll(() => readLabel(/GPS satellites, .*/))
    .toContain("GPS satellites, failing: 5 of 10");
  expect(await isButtonEnabled("Take off")).toBe(false);
});

test("check 6: a low battery brings the drone home, and a fresh one resumes the saved line", async () => {
  const { client, plan } = await openPreflight(632);
  await takeOff("Take off");
  await readText(/Mapping line .*/);

  await pressSimulatorControl("Decrease battery", BATTERY_TAP_COUNT);

  await expect.poll(() => readMission(client)).toMatchObject({ status: "paused_battery" });
  const { resumeIndex } = await readMission(client);
  const lineNumber = createPhotoSequence(plan).getLineIndex(resumeIndex) + 1;
  expect(resumeIndex).toBeGreaterThan(0);

  await pressSimulatorControl("Fresh battery");
  await takeOff("Resume mission");

  expect(await readText(/Mapping line .*/)).toContain(`line ${lineNumber} of`);
});

test("check 8: photos wait offline, then upload, and the mission becomes processing", async () => {
  const { client } = await openPreflight(60);
  await takeOff("Take off");
  await readText("Download from drone");
  await pressSimulatorControl("Offline");
  await pressButton("Download from drone");

  await pressButton("Show uploads");

  expect(parseInt(await readText(/\d+ pending/))).toBeGreaterThan(0);

  await pressSimulatorControl("Wi-Fi");

  await expect.poll(() => readMission(client)).toMatchObject({ status: "processing" });
  await readText("Processing");
});
