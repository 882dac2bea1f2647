import { calculateDistanceM } from "@cropmap/geo";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { createSquare } from "../../../../packages/geo/test/shapes.ts";
import { createField } from "../../../server/test/support/records.ts";
import type { TestClient } from "../../../server/test/support/test-client.ts";
import type { Phone } from "./support/phone.ts";
import { startTestSystem } from "./support/test-system.ts";

const POLL_OPTIONS = { timeout: 90_000, interval: 250 };

const system = await startTestSystem();
afterEach(system.closePhones);
afterAll(system.stop);

async function openField(areaHa: number) {
  const client = await system.createClient();
  await client.saveRecord("field", createField({ boundary: createSquare(areaHa), areaHa }));
  const phone = await system.openPhone(client);
  await phone.pressButton(/North 40/);
  return { client, phone };
}

async function readEstimate({ page }: Phone, name: string) {
  const label = await page.getByLabel(new RegExp(`^${name}: `)).getAttribute("aria-label");
  return Number(label!.replace(/[^\d.]/g, ""));
}

/** The plan of the account's mission, once the phone has sent it to the server. */
function waitForPlan(client: TestClient) {
  return vi.waitUntil(async () => {
    const { records } = await client.pullChanges();
    return records.mission?.[0]?.plan;
  }, POLL_OPTIONS);
}

test("check 4: raising side overlap from 70 % to 80 % raises photo count and flight time", async () => {
  const { phone } = await openField(40);
  await phone.pressButton("Plan mission");
  await phone.getButton("Home point").waitFor();
  await phone.readText(/^70%$/);
  const photoCount = await readEstimate(phone, "Photos");
  const flightMinutes = await readEstimate(phone, "Flight time");

  await phone.getButton("Increase side overlap").click({ clickCount: 10 });

  await phone.readText(/^80%$/);
  await expect
    .poll(() => readEstimate(phone, "Photos"), POLL_OPTIONS)
    .toBeGreaterThan(photoCount * 1.3);
  expect(await readEstimate(phone, "Flight time")).toBeGreaterThan(flightMinutes);
});

test("check 7: a 2,000 ha field is planned over several batteries, without a limit error", async () => {
  const { client, phone } = await openField(2000);

  await phone.pressButton("Plan mission");

  expect(await readEstimate(phone, "Batteries")).toBeGreaterThan(1);
  await phone.pressButton("Preflight");
  expect((await waitForPlan(client)).lines.length).toBeGreaterThan(100);
});

test("check 12: with location denied, an explanation appears and home is placed by hand", async () => {
  const { client, phone } = await openField(40);
  await phone.setConditions({
    permissions: { location: "denied", camera: "granted", photos: "granted" },
  });
  const homePoint = { lat: 41.5885, lng: -93.622 };

  await phone.pressButton("Plan mission");

  expect(await phone.readText("The planner uses your location")).toContain(
    "Allow location in settings",
  );
  await phone.pressButton("Place home by hand");
  expect(await phone.getButton("Preflight").isDisabled()).toBe(true);
  await phone.tapMap(homePoint);
  await phone.pressButton("Preflight");
  expect(calculateDistanceM((await waitForPlan(client)).homePoint, homePoint)).toBeLessThan(10);
});
