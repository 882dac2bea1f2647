import { setTimeout as sleep } from "node:timers/promises";
import type { LatLng } from "@cropmap/geo";
import { expect, test } from "vitest";
import { createSquareRing } from "../../../../packages/geo/test/shapes.ts";
import {
  enterText,
  isButtonEnabled,
  launchApp,
  pressButton,
  readLabel,
  readText,
  tapMap,
} from "./support/app.ts";
import { readRecords, startServerWithAccount } from "./support/server.ts";

/** Detox cannot observe Mapbox's camera. */
const CAMERA_DELAY_MILLIS = 2000;

/** A pixel covers about 3 m. Centering each corner and tapping the same pixel keeps the shape exact. */
async function drawField(corners: LatLng[]) {
  await pressButton("New field");
  for (const [index, { lat, lng }] of corners.entries()) {
    await pressButton("Go to coordinates");
    await enterText("Latitude, longitude", `${lat.toFixed(8)}, ${lng.toFixed(8)}`);
    await pressButton("Go");
    await sleep(CAMERA_DELAY_MILLIS);
    await tapMap();
    await readLabel(`Corner ${index + 1}`);
  }
  await enterText("Name", "North 40");
}

test("check 1: an empty app shows the empty state and the New field button", async () => {
  const { client } = await startServerWithAccount();

  await launchApp(client);

  expect(await readText(/No fields yet.*/)).toBe("No fields yet — draw your first field.");
  expect(await isButtonEnabled("New field")).toBe(true);
});

test("check 2: a boundary of two points is refused and not saved", async () => {
  const { client } = await startServerWithAccount();
  await launchApp(client);
  await drawField(createSquareRing(40).slice(0, 2));

  await pressButton("Save");

  expect(await readText(/.*3 corners.*/)).toBe("A field needs at least 3 corners.");
  expect((await readRecords(client)).field ?? []).toEqual([]);
});

test("check 3: a 40 ha square is listed as 40 ha (98.8 ac)", async () => {
  const { client } = await startServerWithAccount();
  await launchApp(client);
  await drawField(createSquareRing(40));

  await pressButton("Save");
  await readText("Plan mission");
  await pressButton("Back");

  await readText("New field");
  expect(await readText(/.* ha \(.*/)).toContain("40 ha (98.8 ac)");
});
