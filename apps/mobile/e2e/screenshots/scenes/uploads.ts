import { createProduct } from "../../../../server/test/support/records.ts";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type { TestSystem } from "../../browser/support/test-system.ts";
import { createMemoryCard, pickMemoryCard, writeFlightGrid } from "../support/card-import.ts";
import {
  FAILURE_REASON,
  LONG_FIELD_NAME,
  RENDERING_PROGRESS,
  saveField,
  writeMissionState,
} from "../support/farm-records.ts";
import { failRequests, injectQueryFault } from "../support/faults.ts";
import type { SceneContext, ScenePhone } from "../support/scene.ts";

const PROCESS_URL_PATTERN = /\/process$/;

async function captureEmptyList(phone: ScenePhone) {
  await phone.readText(LONG_FIELD_NAME);
  await injectQueryFault(phone, "mission_uploads", "stall");
  await phone.pressTab("Uploads");
  await phone.readText("Upload on Wi-Fi only");
  await phone.captureState("loading");
  await phone.page.reload();

  await phone.readText(LONG_FIELD_NAME);
  await injectQueryFault(phone, "mission_uploads", "fail");
  await phone.pressTab("Uploads");
  await phone.readText("Couldn't load your uploads");
  await phone.captureState("error");
  await phone.page.reload();

  await phone.pressTab("Uploads");
  await phone.readText("No photos waiting");
  await phone.captureAllSizes("empty");
}

async function captureWaitingPhotos(phone: ScenePhone) {
  await using card = await createMemoryCard();
  await writeFlightGrid(card.path);
  await phone.setConditions({ networkStatus: "offline" });
  await pickMemoryCard(phone, card.path);
  await phone.pressButton("Import 25 photos");
  await phone.readText("25 pending");
  await phone.captureAllSizes("offline");

  await phone.setConditions({ networkStatus: "cellular" });
  await phone.readText("Waiting for Wi-Fi");
  await phone.captureState("waiting-for-wifi");

  await phone.pressButton("Pause");
  await phone.getButton("Resume").waitFor();
  await phone.captureState("paused");
  await phone.pressButton("Delete flight");
  await phone.readText("Delete this flight?");
  await phone.captureState("delete-confirmation");
  await phone.pressButton("Cancel");
  await phone.pressButton("Resume");
}

/** The worker would reject the blank photos at once, so the scene writes each status. */
async function captureProcessing(phone: ScenePhone, system: TestSystem, client: TestClient) {
  await failRequests(phone, PROCESS_URL_PATTERN);
  await phone.setConditions({ networkStatus: "wifi" });
  await phone.readText("Waiting for the server");
  await phone.captureState("uploaded");

  await phone.page.route(PROCESS_URL_PATTERN, (route) => route.fulfill({ json: [] }));
  // A network change ends the backoff.
  await phone.setConditions({ networkStatus: "cellular" });
  await phone.readText("Waiting to start");
  await phone.captureState("queued");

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

export async function captureUploads({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client, { name: LONG_FIELD_NAME });
  const phone = await openPhone(client);
  await captureEmptyList(phone);
  await captureWaitingPhotos(phone);
  await captureProcessing(phone, system, client);

  await phone.pressTab("Settings");
  await phone.pressButton(/^Clear uploaded photos/);
  await phone.readText("They stay in your account");
  await phone.captureState("clear-confirmation");
}
