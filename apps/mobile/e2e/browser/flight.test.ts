import { createPhotoSequence } from "@cropmap/flight-planning";
import { calculateDistanceM } from "@cropmap/geo";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import type { TestClient } from "../../../server/test/support/test-client.ts";
import {
  confirmTakeoff,
  flyUntil,
  openPreflight,
  readCaptures,
  savePlannedMission,
  setBatteryPct,
  setDroneConditions,
  swapBattery,
} from "./support/flight.ts";
import { startTestSystem, type TestSystem } from "./support/test-system.ts";

const POLL_OPTIONS = { timeout: 90_000, interval: 200 };

let system: TestSystem;

beforeAll(async () => {
  system = await startTestSystem();
});
afterEach(() => system.closePhones());
afterAll(() => system.stop());

async function readServerMission(client: TestClient) {
  return (await client.pullChanges()).records.mission[0];
}

test("check 5: with 5 satellites, Take off is disabled and the GPS item fails", async () => {
  const client = await system.createClient();
  await savePlannedMission(client, 200);
  const phone = await system.openPhone(client);
  await openPreflight(phone);
  await phone.readText("10 of 10 pass");

  await setDroneConditions(phone, { satelliteCount: 5 });

  await phone.page.getByLabel("GPS satellites, failing: 5 of 10").waitFor();
  expect(await phone.getButton("Take off").isDisabled()).toBe(true);
});

test("check 6: a low battery brings the drone home, and a fresh one resumes the saved line", async () => {
  const client = await system.createClient();
  const { plan } = await savePlannedMission(client, 632);
  const phone = await system.openPhone(client);
  await openPreflight(phone);
  await phone.pressButton("Take off");
  await confirmTakeoff(phone);
  await flyUntil(phone, { photoCount: 35 });

  await setBatteryPct(phone, 20);
  await flyUntil(phone, { seconds: 300 });

  await phone.readText("Swap the battery");
  await expect
    .poll(() => readServerMission(client), POLL_OPTIONS)
    .toMatchObject({ status: "paused_battery" });
  const { resumeIndex, resumePoint } = await readServerMission(client);
  const { east, north } = await phone.page.evaluate(
    () => window.simulation!.droneSimulator.world.drone.position,
  );
  expect(Math.hypot(east, north)).toBeLessThan(1);
  expect(await readCaptures(phone)).toHaveLength(resumeIndex);
  await phone.readText(
    `pick up at line ${createPhotoSequence(plan).getLineIndex(resumeIndex) + 1},`,
  );
  expect(await phone.getButton("Resume mission").isDisabled()).toBe(true);

  await swapBattery(phone, 100);
  await phone.pressButton("Resume mission");
  await confirmTakeoff(phone);
  await flyUntil(phone, { photoCount: resumeIndex + 1 });

  await expect
    .poll(() => readServerMission(client), POLL_OPTIONS)
    .toMatchObject({ status: "flying" });
  const firstResumedPhoto = (await readCaptures(phone))[resumeIndex];
  expect(calculateDistanceM(firstResumedPhoto.position, resumePoint)).toBeLessThan(3);
});
