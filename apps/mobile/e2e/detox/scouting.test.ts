import { FARM_CENTER } from "@cropmap/farm-simulator";
import { calculateDistanceM, parseCoordinates } from "@cropmap/geo";
import { expect, test } from "vitest";
import { startJobHandlers } from "../../../server/src/jobs.ts";
import {
  processSimulatedFlight,
  saveSimulatedMission,
} from "../../../server/test/support/processed-flight.ts";
import { enterText, launchApp, pressButton, pressText, readText, tapMap } from "./support/app.ts";
import { readMission, readRecords, startServerWithAccount } from "./support/server.ts";

async function openViewer() {
  await pressText("North 40");
  await readText("Plan mission");
  await pressButton("More actions");
  await pressButton("Open map");
  await readText("Add note");
}

test("check 9: a finished NDVI product appears in the viewer and refreshes the field", async () => {
  const { server, client } = await startServerWithAccount();
  const processedFlight = processSimulatedFlight(server, client);
  await expect.poll(() => readMission(client)).toMatchObject({ status: "processing" });
  await launchApp(client);
  await openViewer();
  await pressButton("NDVI");
  await readText(/NDVI: queued.*/);

  await startJobHandlers(server.context);
  const { products } = await processedFlight;

  expect(await readText(/Mean .*/)).toBe(`Mean ${products.ndvi.stats.meanNdvi!.toFixed(2)}`);
  await pressButton("Back");
  expect(await readText(/.*Refreshed.*/)).toContain("Refreshed today");
});

test("check 10: a tap on NDVI shows the value and the coordinates", async () => {
  const { server, client } = await startServerWithAccount();
  await startJobHandlers(server.context);
  await processSimulatedFlight(server, client);
  await launchApp(client);
  await openViewer();
  await pressButton("NDVI");
  await readText(/Mean .*/);

  await tapMap();

  expect(Number(await readText(/0\.\d\d/))).toBeGreaterThan(0);
  const position = parseCoordinates(await readText(/41\.\d{5}, -93\.\d{5}/))!;
  expect(calculateDistanceM(position, FARM_CENTER)).toBeLessThan(10);
});

test("check 11: a note is pinned at the current position, then edited and deleted", async () => {
  const { client } = await startServerWithAccount();
  const readNotes = async () => (await readRecords(client)).note ?? [];
  await saveSimulatedMission(client);
  await launchApp(client);
  await openViewer();

  await pressButton("Add note");
  await enterText("Note", "Waterhemp patch");
  await pressButton("Save");
  await expect.poll(readNotes).toMatchObject([{ text: "Waterhemp patch", ...FARM_CENTER }]);

  await readText("Add note");
  await pressButton("Back");
  await readText("Plan mission");
  await pressButton("Back");
  await pressButton("Notes");
  await pressText("Waterhemp patch");
  await enterText("Note", "Waterhemp, sprayed");
  await pressButton("Save");
  await expect.poll(readNotes).toMatchObject([{ text: "Waterhemp, sprayed" }]);

  await pressText("Waterhemp, sprayed");
  await pressButton("Delete note");
  await pressButton("Delete");
  await expect.poll(readNotes).toEqual([]);
});
