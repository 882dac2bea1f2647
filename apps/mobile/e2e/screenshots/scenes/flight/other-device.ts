import { createFlightSession } from "../../../../../server/test/support/records.ts";
import { savePlannedMission, setDroneConditions } from "../../../browser/support/flight.ts";
import { failRequests } from "../../support/faults.ts";
import type { SceneContext } from "../../support/scene.ts";

const FLOWN_PHOTO_COUNT = 138;
const SYNC_URL = /\/sync\b/;

/** An iPhone takes over the mission that a lost phone left flying. */
export async function captureFlightTakeover({ system, openPhone }: SceneContext) {
  const lostClient = await system.createClient();
  const mission = await savePlannedMission(lostClient, 632);
  const timestamp = new Date().toISOString();
  const reportProgress = (resumeIndex: number) =>
    lostClient.saveRecord("mission", {
      ...mission,
      status: "flying",
      flyingDeviceId: lostClient.deviceId,
      resumeIndex,
      flownAt: timestamp,
      updatedAt: new Date().toISOString(),
    });
  await reportProgress(FLOWN_PHOTO_COUNT - 1);
  await lostClient.saveRecord(
    "session",
    createFlightSession(mission, { startedAt: timestamp, photosTaken: FLOWN_PHOTO_COUNT }),
  );
  const phone = await openPhone(await system.createClient(lostClient.user.email));
  await phone.readText("North 40");
  await setDroneConditions(phone, { isSdkMissing: true });
  await phone.page.reload();
  await phone.pressButton(/North 40/);
  await phone.pressButton(/ ft · /);
  await phone.readText("Another device is flying");
  await phone.captureAllSizes("flying");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.readText("Connect to the internet");
  await phone.captureState("offline");

  await phone.setConditions({ networkStatus: "wifi" });
  await phone.pressButton("Take over on this device");
  await phone.captureState("confirmation");

  await reportProgress(FLOWN_PHOTO_COUNT);
  await phone.pressButton("Yes, take over");
  await phone.readText("The other device is still flying");
  await phone.captureAllSizes("still-flying");

  await failRequests(phone, SYNC_URL);
  await phone.pressButton("Take over on this device");
  await phone.pressButton("Yes, take over");
  await phone.readText("Couldn't take over");
  await phone.captureAllSizes("failed");

  await phone.page.unroute(SYNC_URL);
  await phone.pressButton("Take over on this device");
  await phone.pressButton("Yes, take over");
  await phone.readText("photos from another device");
  await phone.captureAllSizes("taken-over");

  await phone.pressButton("Resume mission");
  await phone.readText("Live flight isn't available");
  await phone.captureAllSizes("live-flight-unavailable");

  await phone.pressButton("Back");
  await phone.pressButton(/ ft · /);
  await phone.pressButton("End here");
  await phone.pressButton("Finish mission");
  await phone.readText("Mission ended early");
  await phone.captureState("ended");
}
