import { createSquare } from "../../../../../packages/geo/test/shapes.ts";
import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import {
  confirmTakeoff,
  flyUntil,
  setBatteryPct,
  swapBattery,
} from "../../browser/support/flight.ts";
import { pickTextFile, selectOption } from "../support/actions.ts";
import { createGeoJson } from "../support/boundary-file.ts";
import { FIELD_SHAPES } from "../support/field-shapes.ts";
import { openPlanner } from "../support/planner-actions.ts";
import type { SceneContext, ScenePhone } from "../support/scene.ts";

const LONG_TASK_OPTIONS = { timeout: 600_000 };
const BOUNDARY_FILE = createGeoJson([
  { name: "Home Place", crop: "Corn", geometry: createSquare(4, getFarmPosition(0, 0)) },
  { name: "West Pivot", crop: "Soybeans", geometry: FIELD_SHAPES.pivot },
]);

async function importFieldsAndPlan(phone: ScenePhone) {
  await pickTextFile(phone, "Import boundaries", "fields.geojson", BOUNDARY_FILE);
  await phone.pressButton("Import 2 fields");
  await phone.readText("Not flown yet");
  await openPlanner(phone, "Home Place", getFarmPosition(0, -115));
  await phone.getButton(/^Wind/).waitFor();
  await phone.captureState("1-planned");
}

async function flyTwoBatteries(phone: ScenePhone) {
  await phone.pressButton("Preflight");
  await phone.pressButton("Take off");
  await confirmTakeoff(phone);
  await flyUntil(phone, { photoCount: 25 });
  await setBatteryPct(phone, 18);
  await flyUntil(phone, { seconds: 180 });
  await phone.readText("Swap the battery");
  await phone.captureState("2-battery-swap");

  await swapBattery(phone, 100);
  await phone.pressButton("Resume mission");
  await confirmTakeoff(phone);
  await flyUntil(phone, { seconds: 600 });
  await phone.pressButton("Download from drone");
  await phone.getText("copied from the drone").waitFor(LONG_TASK_OPTIONS);
  await phone.captureState("3-photos-copied");
}

async function uploadAfterReconnecting(phone: ScenePhone) {
  await phone.pressButton("Show uploads");
  await phone.readText("Waiting for a connection");
  await phone.captureState("4-upload-pending");

  await phone.setConditions({ networkStatus: "wifi" });
  await phone.getText("2 maps from").waitFor(LONG_TASK_OPTIONS);
  await phone.pressTab("Fields");
  await phone.pressButton(/Home Place/);
  await phone.getText("Saved for offline").waitFor(LONG_TASK_OPTIONS);
  await phone.captureState("5-maps-ready");
}

async function addScoutNote(phone: ScenePhone) {
  await phone.pressButton(/^Orthomosaic/);
  await selectOption(phone, "NDVI");
  await phone.readText(/^Mean/);
  await phone.tapMap(getFarmPosition(40, -30));
  await phone.readText("NDVI ·");
  await phone.captureState("6-reading");

  await phone.pressButton("Add note");
  await phone.enterText("Note", "Yellow and stunted. Check the drainage.");
  await phone.pressButton("Save");
  await phone.getButton("Add note").waitFor();
  await phone.captureState("7-note");
}

async function exportReport(phone: ScenePhone) {
  await phone.pressButton("Export");
  await phone.readText("1 note");
  await phone.captureState("8-export");
  await Promise.all([phone.page.waitForEvent("download"), phone.pressButton("Export PDF")]);
}

/** Boundary import to PDF report on one phone, with no stored record and no mocked response. */
export async function captureWholeWorkflow({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await system.createClient());
  await importFieldsAndPlan(phone);
  await phone.setConditions({ networkStatus: "offline" });
  await flyTwoBatteries(phone);
  await uploadAfterReconnecting(phone);
  await phone.setConditions({ networkStatus: "offline" });
  await addScoutNote(phone);
  await phone.setConditions({ networkStatus: "wifi" });
  await exportReport(phone);
}
