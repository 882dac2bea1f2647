import { missionStatusSchema } from "@cropmap/contracts/mission-status";
import type { Product } from "@cropmap/contracts/product";
import { scrollToElement } from "../support/actions.ts";
import {
  FAILURE_REASON,
  LONG_FIELD_NAME,
  RENDERING_PROGRESS,
  saveField,
} from "../support/farm-records.ts";
import { FIELD_SHAPES } from "../support/field-shapes.ts";
import { type MissionOptions, saveMission } from "../support/mission-records.ts";
import { captureRecordStates } from "../support/record-states.ts";
import type { SceneContext } from "../support/scene.ts";

const APPROXIMATE_MOSAIC: Partial<Product> = {
  status: "ready",
  stats: {
    gsdCm: 1.1,
    quality: {
      photoCount: 812,
      usedPhotoCount: 809,
      coveragePct: 96,
      positionAccuracyM: 3,
      approximatePct: 12,
      warning: "Some photos could not be lined up, so they are placed by GPS alone.",
    },
    rejectedPhotos: [
      { reason: "The file is damaged.", photoCount: 1, fileNames: ["DJI_0412.JPG"] },
      {
        reason: "The camera was not pointing down.",
        photoCount: 2,
        fileNames: ["DJI_0001.JPG", "DJI_0002.JPG"],
      },
    ],
  },
};

/** Oldest first. */
const FLIGHTS: MissionOptions[] = [
  ...[70, 56, 42].map((ageDays): MissionOptions => ({
    status: "done",
    ageDays,
    products: [APPROXIMATE_MOSAIC],
  })),
  {
    status: "failed",
    ageDays: 28,
    products: [{ status: "failed", failureReason: FAILURE_REASON }],
  },
  {
    status: "done",
    ageDays: 14,
    products: [
      APPROXIMATE_MOSAIC,
      { type: "ndvi", status: "ready", stats: { vegetationIndex: "vari", meanNdvi: 0.21 } },
      { type: "plant_count", status: "ready", stats: { plantsPerAcre: 31_200 } },
      { type: "weeds", status: "ready", stats: { noResultReason: "too_coarse" } },
    ],
  },
  {
    status: "processing",
    products: [{ status: "processing", progress: RENDERING_PROGRESS }, { type: "ndvi" }],
  },
];

export async function captureFieldDetail({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client, {
    name: LONG_FIELD_NAME,
    boundary: FIELD_SHAPES.withHoles,
  });
  const phone = await openPhone(client);
  const openField = () => phone.getText(LONG_FIELD_NAME).click();

  await captureRecordStates(phone, {
    tableName: "products",
    openParent: () => phone.getText(LONG_FIELD_NAME).waitFor(),
    openScreen: openField,
  });

  await openField();
  await phone.readText("Maps appear here");
  await phone.captureAllSizes("no-maps");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.readText("read-only");
  await phone.captureState("offline");
  await phone.pressButton("More actions");
  await phone.readText("Delete field");
  await phone.captureState("offline-actions");
  await phone.pressButton("Close");

  await phone.pressButton("Back");
  await phone.setConditions({ networkStatus: "wifi", isBasemapRefused: true });
  await openField();
  await phone.readText("Map unavailable");
  await phone.captureState("map-unavailable");

  await phone.setConditions({ networkStatus: "offline" });
  await client.deleteRecord("field", field.id);
  await phone.setConditions({ networkStatus: "wifi" });
  await phone.readText("This field was deleted");
  await phone.captureState("deleted");
}

export async function captureFlightHistory({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client);
  for (const flight of FLIGHTS) await saveMission(system, client, field, flight);
  const phone = await openPhone(client);
  await phone.pressButton(/North 40/);
  await phone.readText("Queued");
  await phone.captureAllSizes("processing");

  await scrollToElement(phone.getButton(/older flight/));
  await phone.captureState("older-flights");

  await phone.pressButton(/3 maps/);
  await scrollToElement(phone.getButton("3 photos left out"));
  await phone.captureState("expanded-flight");
  await phone.pressButton("3 photos left out");
  await phone.readText("DJI_0412");
  await phone.captureState("rejected-photos");
  await phone.pressButton("Close");
  await phone.pressButton(/3 maps/);

  await phone.pressButton(/A map failed$/);
  await scrollToElement(phone.getButton("Retry"));
  await phone.captureState("failed-flight");
}

export async function captureMissionStatuses({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client);
  for (const [ageDays, status] of missionStatusSchema.options.entries()) {
    await saveMission(system, client, field, { status, ageDays });
  }
  await saveMission(system, client, field, { status: "ready", resumeIndex: 120 });
  const phone = await openPhone(client);
  await phone.pressButton(/North 40/);
  await phone.readText("In progress");
  await phone.captureAllSizes("in-progress");

  await phone.pressButton(/older mission/);
  await scrollToElement(phone.getButton(/A map failed/));
  await phone.captureState("missions");

  await phone.pressButton("Mission actions");
  await phone.readText("Fly again");
  await phone.captureState("actions");
  await phone.pressButton("Delete mission");
  await phone.readText("Delete this mission?");
  await phone.captureState("delete-confirmation");
}
