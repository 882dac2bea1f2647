import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DEMO_AREA } from "@cropmap/farm-simulator";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { writeFlightLine } from "../../../../test/uploads/memory-card.ts";
import { createField } from "../../../server/test/support/records.ts";
import { startTestSystem, type TestSystem } from "./support/test-system.ts";

let system: TestSystem;

beforeAll(async () => {
  system = await startTestSystem();
});
afterAll(() => system.stop());

test("check 8: photos wait offline, then upload, and the mission becomes processing", async () => {
  const cardDirectory = await mkdtemp(join(tmpdir(), "cropmap-card-"));
  onTestFinished(() => rm(cardDirectory, { recursive: true }));
  await writeFlightLine(cardDirectory, { photoCount: 6 });
  const client = await system.createClient();
  await client.saveRecord("field", createField({ boundary: DEMO_AREA }));
  const phone = await system.openPhone(client);
  await phone.readText("North 40");
  await phone.setConditions({ networkStatus: "offline" });

  await phone.pressTab("Uploads");
  await phone.pressButton("Import from memory card");
  await phone.pickPath("Choose card or folder", cardDirectory);
  await phone.pressButton("Import 6 photos");

  expect(await phone.readText("6 pending")).toBe("6 pending");
  expect((await client.pullChanges()).records.photo ?? []).toEqual([]);

  await phone.setConditions({ networkStatus: "wifi" });

  expect(await phone.readText(/^Processing$/)).toBe("Processing");
  expect((await client.pullChanges()).records).toMatchObject({
    mission: [{ status: "processing" }],
    photo: Array(6).fill({ uploadState: "uploaded" }),
  });
});
