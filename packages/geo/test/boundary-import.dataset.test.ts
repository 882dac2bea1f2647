import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { getDatasetPath } from "../../../test/dataset-directory.ts";
import { importBoundaries } from "../src/boundary-import/index.ts";

function importDataset(name) {
  return importBoundaries({ name, bytes: readFileSync(getDatasetPath("boundaries", name)) });
}

// The expected values are GDAL's count and ellipsoidal area of the polygons above 0.1 ha.
test.each([
  ["Cultius_DUN2024_SHP.zip", 19, 43.3466],
  ["LEM_dataset.zip", 106, 8996.6035],
  ["Marker_2026.zip", 97, 263.9877],
  ["de_test_2019.geojson", 48, 162.2675],
  ["test_field.kml", 3, 249.5407],
])("%s has %d fields with %d ha", async (name, expectedCount, expectedAreaHa) => {
  const { fields } = await importDataset(name);

  expect(fields).toHaveLength(expectedCount);
  expect(fields.reduce((areaHa, field) => areaHa + field.areaHa, 0) / expectedAreaHa).toBeCloseTo(
    1,
    4,
  );
});

test("an ISOXML archive is refused by name", async () => {
  await expect(importDataset("MultiFields.zip")).rejects.toThrow("ISOXML");
});
