import { DEFAULT_FIELD } from "@cropmap/farm-simulator/landscape";
import { range } from "es-toolkit";
import { createSquare } from "../../../../../packages/geo/test/shapes.ts";
import { pickTextFile } from "../support/actions.ts";
import { createGeoJson } from "../support/boundary-file.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import { injectQueryFault } from "../support/faults.ts";
import { FIELD_SHAPES } from "../support/field-shapes.ts";
import type { SceneContext } from "../support/scene.ts";

const GARDEN = { name: "Garden", geometry: createSquare(0.01) };
const FARM_FILE = createGeoJson([
  { name: LONG_FIELD_NAME, crop: "Corn", geometry: FIELD_SHAPES.ell },
  { name: "Home Pivot", crop: "Soybeans", geometry: FIELD_SHAPES.pivot },
  { name: "North 40", geometry: DEFAULT_FIELD.boundary },
  GARDEN,
]);
const UNUSABLE_FILE = createGeoJson([
  GARDEN,
  { name: "Well", geometry: { type: "Point", coordinates: [-93.62, 41.59] } },
]);
const LARGE_FILE = createGeoJson(
  range(500).map((index) => ({
    name: `Lot ${index + 1}`,
    geometry: Object.values(FIELD_SHAPES)[index % 5],
  })),
);

export async function captureBoundaryImport({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client);
  const phone = await openPhone(client);
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.pressButton("Import boundaries"),
  ]);
  await chooser.element().dispatchEvent("cancel");
  await phone.getButton("Choose a file").click({ trial: true });
  await phone.captureAllSizes("empty");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.readText("read-only");
  await phone.captureState("offline");
  await phone.setConditions({ networkStatus: "wifi" });

  await pickTextFile(phone, "Choose a file", "fields.geojson", "Not a boundary");
  await phone.readText("Couldn't read that file");
  await phone.captureState("unreadable");

  await pickTextFile(phone, "Choose another file", "yard.geojson", UNUSABLE_FILE);
  await phone.readText("Nothing to import");
  await phone.captureState("all-rejected");

  await pickTextFile(phone, "Choose another file", "cooperative.geojson", LARGE_FILE);
  await phone.pressButton("Select none");
  await phone.readText("0 of 500");
  await phone.captureState("none-selected");

  await pickTextFile(phone, "Choose another file", "fields.geojson", FARM_FILE);
  await phone.readText("Already in your fields");
  await phone.captureAllSizes("preview");

  await injectQueryFault(phone, "fields", "fail");
  await phone.pressButton("Import 2 fields");
  await phone.readText("Couldn't save");
  await phone.captureState("save-failure");

  await phone.page.reload();
  await pickTextFile(phone, "Import boundaries", "fields.geojson", FARM_FILE);
  await phone.pressButton("Import 2 fields");
  await phone.readText("3 fields");
  await phone.captureState("imported");

  await phone.page.reload();
  await phone.readText("3 fields");
  await injectQueryFault(phone, "fields", "stall");
  await pickTextFile(phone, "Import boundaries", "fields.geojson", FARM_FILE);
  await phone.page.getByLabel("Loading").waitFor();
  await phone.captureState("loading");
}
