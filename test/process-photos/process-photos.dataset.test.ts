import { join } from "node:path";
import { max, mean } from "d3-array";
import { beforeAll, describe, expect, test } from "vitest";
import { getDatasetPath } from "../dataset-directory.ts";
import { createGraySampler, measureShift, openGeoTiff } from "./geotiff-sampling.ts";
import { runProcessPhotos } from "./run-command.ts";

/** In Web Mercator units, which are 0.684 m at Brighton Beach. */
const CELL_SIZE = 0.25;
const CELL_SIZE_M = CELL_SIZE * 0.684;

/** Roads and lawns across the park, in Web Mercator. Trees lean differently in each mosaic. */
const BRIGHTON_CHECK_POINTS = [
  [-10_240_757, 5_916_385],
  [-10_240_727, 5_916_380],
  [-10_240_728, 5_916_417],
  [-10_240_703, 5_916_405],
  [-10_240_697, 5_916_440],
  [-10_240_672, 5_916_415],
];

async function measureBrightonDistancesM() {
  const { outputDirectory } = runProcessPhotos(getDatasetPath("flight-brighton-beach", "photos"));

  const referencePath = getDatasetPath("flight-brighton-beach", "orthophoto-pix4d-4.4.10.tif");
  const getReferenceGray = await createGraySampler(referencePath, CELL_SIZE);
  const getGray = await createGraySampler(join(outputDirectory, "orthomosaic.tif"), CELL_SIZE);
  return BRIGHTON_CHECK_POINTS.map((point) => {
    const cell = point.map((coordinate) => coordinate / CELL_SIZE);
    return Math.hypot(...measureShift(getReferenceGray, getGray, cell, 20)) * CELL_SIZE_M;
  });
}

describe("Brighton Beach against Pix4D's orthophoto", () => {
  let distancesM;

  beforeAll(async () => {
    distancesM = await measureBrightonDistancesM();
  });

  test("is within 1.5 m on average", () => {
    expect(mean(distancesM)).toBeLessThanOrEqual(1.5);
  });

  // Pix4D's orthophoto is 3 to 4 % smaller than the GPS track, which puts one point 1.6 m apart.
  test.fails("is within 1.5 m at every check point", () => {
    expect(max(distancesM)).toBeLessThanOrEqual(1.5);
  });

  test("is within 1.8 m at every check point", () => {
    expect(max(distancesM)).toBeLessThanOrEqual(1.8);
  });
});

test.each([
  ["ripe crop", "multispectral-mavic-3m", [0.2, 0.4]],
  ["grass strip", "multispectral-p4", [0.55, 0.75]],
])(
  "exports NDVI that is plausible for the %s of %s, with the reported mean",
  async (_, dataset, [low, high]) => {
    const { report, outputDirectory } = runProcessPhotos(getDatasetPath(dataset, "photos"));

    const image = await openGeoTiff(join(outputDirectory, "ndvi.tif"));
    const [values] = await image.readRasters();
    expect(mean(values.filter((value) => value !== -9999))).toBeCloseTo(report.meanNdvi, 5);
    expect(report.meanNdvi).toSatisfy((value) => value > low && value < high);
  },
);
