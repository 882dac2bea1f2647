import { readFile } from "node:fs/promises";
import { quantile } from "d3-array";
import { expect, test } from "vitest";
import { getDatasetPath } from "../../../../test/dataset-directory.ts";
import { decodeBandImage, matchPatchGrid, registerBands } from "../../src/multispectral/index.ts";

/** A denser grid and a wider search than those that the mapping was fitted with. */
const CHECK_SEARCH = { patchesPerSide: 13, stepPx: 1, radius: 6 };

test.each([
  [
    "multispectral-mavic-3m",
    "DJI_20231001142605_0045_MS_NIR.TIF",
    "DJI_20231001142605_0045_MS_R.TIF",
  ],
  [
    "multispectral-mavic-3m",
    "DJI_20231001142607_0046_MS_NIR.TIF",
    "DJI_20231001142607_0046_MS_R.TIF",
  ],
  [
    "multispectral-mavic-3m",
    "DJI_20231001142609_0047_MS_NIR.TIF",
    "DJI_20231001142609_0047_MS_R.TIF",
  ],
  ["multispectral-p4", "DJI_0015.TIF", "DJI_0013.TIF"],
])("aligns the bands of %s %s within 1 px", async (dataset, ...fileNames) => {
  const [nir, red] = await Promise.all(
    fileNames.map(async (name) =>
      decodeBandImage(await readFile(getDatasetPath(dataset, "photos", name))),
    ),
  );

  const matches = matchPatchGrid(nir, red, registerBands(nir, red), CHECK_SEARCH);

  const errorP95Px = quantile(matches, 0.95, ({ shift }) => Math.hypot(shift.x, shift.y));
  console.log(
    `${fileNames[0]}: ${matches.length} patches, 95th percentile ${errorP95Px.toFixed(2)} px`,
  );
  expect(matches.length).toBeGreaterThan(100);
  expect(errorP95Px).toBeLessThan(1);
});
