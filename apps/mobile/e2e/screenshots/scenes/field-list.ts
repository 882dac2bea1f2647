import type { Field } from "@cropmap/contracts/field";
import { writeSession } from "../../browser/support/session.ts";
import { scrollToElement } from "../support/actions.ts";
import {
  FAILURE_REASON,
  LONG_FIELD_NAME,
  RENDERING_PROGRESS,
  saveField,
} from "../support/farm-records.ts";
import { failRequests, stallRequests } from "../support/faults.ts";
import { FIELD_SHAPES } from "../support/field-shapes.ts";
import { type MissionOptions, saveMission } from "../support/mission-records.ts";
import type { SceneContext } from "../support/scene.ts";

const { ell, pivot, strip, triangle, withHoles } = FIELD_SHAPES;

/** One field for each badge, in the list's order. */
const FIELDS: [Partial<Field>, MissionOptions | null][] = [
  [{ name: "Airstrip", crop: "alfalfa", boundary: strip }, { status: "flying" }],
  [{ name: "Creek Bottom", boundary: triangle }, { status: "paused_battery" }],
  [
    { name: LONG_FIELD_NAME, crop: "sugar-beet" },
    { status: "done", ageDays: 3, products: [{ status: "ready" }] },
  ],
  [
    { name: "Home Pivot", crop: "soybean", boundary: pivot },
    { status: "processing", products: [{ status: "processing", progress: RENDERING_PROGRESS }] },
  ],
  [{ name: "Lot 2", boundary: ell }, { status: "uploading" }],
  [{ name: "Lot 10", boundary: withHoles }, { status: "completed" }],
  [
    { name: "Miller Lease", crop: null, boundary: strip },
    { status: "failed", products: [{ status: "failed", failureReason: FAILURE_REASON }] },
  ],
  [{ name: "North 40" }, { status: "ready", resumeIndex: 120 }],
  [{ name: "Pond Field", boundary: withHoles }, { status: "aborted" }],
  [{ name: "River Pivot", crop: "potato", boundary: pivot }, { status: "ready" }],
  [{ name: "South Slope", boundary: triangle }, { status: "draft" }],
  [{ name: "West Place", crop: "wheat", boundary: ell }, null],
];

export async function captureEmptyFieldList({ system, openPhone }: SceneContext) {
  const phone = await openPhone(null);
  await phone.page.evaluate(
    (entries) => entries.forEach(({ name, value }) => localStorage.setItem(name, value)),
    await writeSession(await system.createClient()),
  );
  await stallRequests(phone, /\/sync\/changes/);
  await Promise.all([phone.page.waitForRequest(/\/sync\/changes/), phone.page.reload()]);
  await phone.page.getByLabel("Loading").waitFor();
  await phone.captureState("loading");

  await failRequests(phone, /\/sync\/changes/);
  await phone.page.reload();
  await phone.readText("Couldn't load your fields");
  await phone.captureState("error");

  await phone.page.unrouteAll();
  await phone.page.reload();
  await phone.readText("No fields yet");
  await phone.captureAllSizes("empty");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.readText("read-only");
  await phone.captureState("offline");
}

export async function captureFieldList({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  for (const [fieldValues, missionOptions] of FIELDS) {
    const field = await saveField(client, fieldValues);
    if (missionOptions) await saveMission(system, client, field, missionOptions);
  }
  const phone = await openPhone(client);
  await phone.readText("Processing 62%");
  await phone.captureAllSizes("filled");
  await scrollToElement(phone.getButton(/North 40/));
  await phone.captureState("middle");
  await scrollToElement(phone.getButton(/West Place/));
  await scrollToElement(phone.getButton("Import boundaries"));
  await phone.captureState("end");

  await phone.enterText("Search fields", "pivot");
  await phone.captureWithKeyboard("search");
  await phone.enterText("Search fields", "barley");
  await phone.readText("No field matches");
  await phone.captureState("no-match");
  await phone.captureWithKeyboard("no-match");
  await phone.enterText("Search fields", "");

  await phone.setConditions({ networkStatus: "offline" });
  await scrollToElement(phone.page.getByRole("alert").filter({ hasText: "read-only" }));
  await phone.captureState("offline");
}
