import { readFileSync } from "node:fs";
import { importBoundaries } from "@cropmap/geo/boundary-import";
import { mean, quantile } from "d3-array";
import { expect, test } from "vitest";
import { getDatasetPath } from "../../../test/dataset-directory.ts";
import { calculateHeadingExcessPct } from "./support.ts";

const FILE_NAMES = [
  "Cultius_DUN2024_SHP.zip",
  "LEM_dataset.zip",
  "Marker_2026.zip",
  "de_test_2019.geojson",
  "test_field.kml",
];

const imports = await Array.fromAsync(FILE_NAMES, (name) =>
  importBoundaries({ name, bytes: readFileSync(getDatasetPath("boundaries", name)) }),
);
const excessesPct = imports
  .flatMap(({ fields }) => fields)
  .map(({ boundary }) => calculateHeadingExcessPct(boundary));

test.each([
  { statistic: "mean", excessPct: mean(excessesPct), limitPct: 0.35 },
  { statistic: "95th percentile", excessPct: quantile(excessesPct, 0.95), limitPct: 1.5 },
  { statistic: "maximum", excessPct: Math.max(...excessesPct), limitPct: 8 },
])(
  "the $statistic heading excess of $excessPct % is under $limitPct %",
  ({ excessPct, limitPct }) => {
    expect(excessPct).toBeLessThan(limitPct);
  },
);
