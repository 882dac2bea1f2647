import { DEFAULT_FIELD } from "@cropmap/farm-simulator/landscape";
import { createSquare } from "../../../../../packages/geo/test/shapes.ts";
import { pickTextFile } from "../support/actions.ts";
import { LONG_FIELD_NAME } from "../support/farm-records.ts";
import type { SceneContext } from "../support/scene.ts";

const BOUNDARY_FILE = JSON.stringify({
  type: "FeatureCollection",
  features: [
    { name: LONG_FIELD_NAME, geometry: DEFAULT_FIELD.boundary },
    { name: "Creek Bottom", geometry: createSquare(25, { lat: 41.583, lng: -93.62 }) },
    { name: "Garden", geometry: createSquare(0.01) },
  ].map(({ name, geometry }) => ({ type: "Feature", properties: { name }, geometry })),
});

export async function captureBoundaryImport({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await system.createClient());
  await phone.pressButton("Import boundaries");
  await phone.captureState("empty");

  await pickTextFile(phone, "Choose a file", "fields.geojson", "Not a boundary");
  await phone.getButton("Choose another file").waitFor();
  await phone.captureState("unreadable");

  await pickTextFile(phone, "Choose another file", "fields.geojson", BOUNDARY_FILE);
  await phone.readText("Choose fields");
  await phone.captureAllSizes("preview");

  await phone.pressButton("Import 2 fields");
  await phone.readText("Not flown yet");
  await phone.captureState("imported");
}
