import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { writeFlightLine } from "../../../../../test/uploads/memory-card.ts";
import { createProduct } from "../../../../server/test/support/records.ts";
import {
  FAILURE_REASON,
  LONG_FIELD_NAME,
  RENDERING_PROGRESS,
  saveField,
  writeMissionState,
} from "../support/farm-records.ts";
import { failRequests } from "../support/faults.ts";
import type { SceneContext, ScenePhone } from "../support/scene.ts";

const UPLOAD_URL_PATTERN = /\/uploads\/[0-9a-f-]{36}/;

async function captureCardImport(phone: ScenePhone, cardDirectory: string) {
  await phone.pressButton("Import from memory card");
  await phone.captureState("connect-card");

  await writeFile(join(cardDirectory, "DJI_0999.JPG"), "Not a photo");
  await phone.pickPath("Choose card or folder", cardDirectory);
  await phone.getButton("Choose another folder").waitFor();
  await phone.captureState("no-drone-photos");

  await writeFlightLine(cardDirectory, { photoCount: 8 });
  await writeFlightLine(cardDirectory, { eastM: 2000, startMinute: -90 });
  await phone.pickPath("Choose another folder", cardDirectory);
  await phone.readText("2 flights found");
  await phone.captureAllSizes("import-review");
  await phone.page.getByRole("checkbox", { name: /6 photos/ }).uncheck();

  await phone.setConditions({ networkStatus: "offline" });
  await phone.pressButton("Import 8 photos");
  await phone.readText("8 pending");
  await phone.captureAllSizes("offline");
}

export async function captureUploads({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client, { name: LONG_FIELD_NAME });
  const phone = await openPhone(client);
  await phone.readText(LONG_FIELD_NAME);
  await phone.pressTab("Uploads");
  await phone.readText("No photos waiting");
  await phone.captureState("empty");

  const cardDirectory = await mkdtemp(join(tmpdir(), "cropmap-card-"));
  try {
    await captureCardImport(phone, cardDirectory);
  } finally {
    await rm(cardDirectory, { recursive: true });
  }

  await failRequests(phone, UPLOAD_URL_PATTERN);
  await phone.setConditions({ networkStatus: "wifi" });
  await phone.readText("Server had a problem");
  await phone.captureState("retrying");

  await phone.pressButton("Pause");
  await phone.getButton("Resume").waitFor();
  await phone.captureState("paused");

  // The worker would reject the blank photos at once, so the scene writes each later status.
  await phone.page.route("**/process", (route) => route.fulfill({ json: [] }));
  await phone.page.unroute(UPLOAD_URL_PATTERN);
  await phone.pressButton("Resume");
  await phone.readText("Waiting to start");
  const [mission] = (await client.pullChanges()).records.mission;
  const product = createProduct(mission);

  await writeMissionState(system, client, { ...mission, status: "processing" }, [
    { ...product, status: "processing", progress: RENDERING_PROGRESS },
  ]);
  await phone.readText("Stitching");
  await phone.captureState("processing");

  await writeMissionState(system, client, { ...mission, status: "failed" }, [
    { ...product, status: "failed", failureReason: FAILURE_REASON },
  ]);
  await phone.readText("couldn't be made");
  await phone.captureState("failed");

  await writeMissionState(system, client, { ...mission, status: "done" }, [
    { ...product, status: "ready" },
  ]);
  await phone.readText("View map");
  await phone.captureState("ready");
}
