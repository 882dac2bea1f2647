/** Enumerates individual plants. The renderer and the ground truth both read them from here. */
import type { Field } from "./fields.ts";
import { getEmergence, getPlantSize, getWeedsPerM2 } from "./growth.ts";
import { isArable, type Layout } from "./layout.ts";
import { type Box, expandBox, forEachCell, intersectBoxes, type Point } from "./plane.ts";
import { createRandom, hashIntegers, sampleNoise1d, sampleUniform } from "./random.ts";

export interface Species {
  leafCount: number;
  /** Mean leaf dimensions at a `size` of 1. */
  leafLengthM: number;
  leafWidthM: number;
  /** `two-ranked` leaves alternate between the two sides of the row. */
  arrangement: "two-ranked" | "rosette";
}

export interface Plant extends Point {
  seed: number;
  species: Species;
  /** Factor on the leaf dimensions of `species`. */
  size: number;
}

const CORN: Species = {
  leafCount: 6,
  leafLengthM: 0.16,
  leafWidthM: 0.044,
  arrangement: "two-ranked",
};
const SOYBEAN: Species = {
  leafCount: 5,
  leafLengthM: 0.052,
  leafWidthM: 0.034,
  arrangement: "rosette",
};
export const WEED: Species = {
  leafCount: 7,
  leafLengthM: 0.07,
  leafWidthM: 0.036,
  arrangement: "rosette",
};

/** Area of a leaf's parabolic outline over that of its bounding rectangle. */
const LEAF_FILL_RATIO = 2 / 3;
/** Share of the leaf area that no other leaf covers. */
const VISIBLE_LEAF_RATIO = 0.82;
const ROW_WANDER_M = 0.025;
/** Range of a plant's displacement along its row, in seed spacings. */
const SEED_JITTER = 0.3;
const WEED_CELL_SIZE_M = 2;

export function getCropSpecies(field: Field): Species {
  return field.crop === "soybean" ? SOYBEAN : CORN;
}

/** Expected ground area that a plant covers. */
export function calculatePlantAreaM2(
  { leafCount, leafLengthM, leafWidthM }: Species,
  size: number,
): number {
  return leafCount * leafLengthM * leafWidthM * size * size * LEAF_FILL_RATIO * VISIBLE_LEAF_RATIO;
}

/** Visits every crop plant of `field` in `box`, and some just outside `box`. */
export function forEachCropPlant(
  layout: Layout,
  field: Field,
  box: Box,
  visit: (plant: Plant) => void,
): void {
  if (!field.seedGrid) return;
  const { rowSpacingM, seedSpacingM } = field.seedGrid;
  const species = getCropSpecies(field);
  const { left, top, right, bottom } = expandBox(
    intersectBoxes(box, field.shape.box),
    2 * seedSpacingM,
  );
  const [minAcrossM, maxAcrossM, minAlongM, maxAlongM] = field.isNorthSouth
    ? [left, right, top, bottom]
    : [top, bottom, left, right];

  for (let row = Math.ceil(minAcrossM / rowSpacingM); row * rowSpacingM < maxAcrossM; row++) {
    const rowSeed = hashIntegers(field.seed, row);
    const phase = sampleUniform(rowSeed, 0, 1);
    for (
      let index = Math.ceil(minAlongM / seedSpacingM);
      index * seedSpacingM < maxAlongM;
      index++
    ) {
      const seed = hashIntegers(rowSeed, index, 2);
      const alongM = (index + phase + SEED_JITTER * sampleUniform(seed, 0)) * seedSpacingM;
      const acrossM = row * rowSpacingM + ROW_WANDER_M * sampleNoise1d(rowSeed, alongM / 4);
      const x = field.isNorthSouth ? acrossM : alongM;
      const y = field.isNorthSouth ? alongM : acrossM;
      if (sampleUniform(seed, 1) >= getEmergence(field, x, y) || !isArable(layout, field, x, y))
        continue;
      const size = getPlantSize(field, x, y) * (0.85 + 0.3 * sampleUniform(seed, 2));
      visit({ x, y, seed, species, size });
    }
  }
}

/** Visits every weed of `field` in `box`, and some just outside `box`. */
export function forEachWeed(
  layout: Layout,
  field: Field,
  box: Box,
  visit: (weed: Plant) => void,
): void {
  forEachCell(intersectBoxes(box, field.shape.box), WEED_CELL_SIZE_M, (column, row) => {
    const random = createRandom(hashIntegers(field.seed ^ 7, column, row));
    const weedsPerM2 = getWeedsPerM2(
      field,
      (column + 0.5) * WEED_CELL_SIZE_M,
      (row + 0.5) * WEED_CELL_SIZE_M,
    );
    const weedCount = Math.floor(weedsPerM2 * WEED_CELL_SIZE_M ** 2 + random());
    for (let index = 0; index < weedCount; index++) {
      const x = (column + random()) * WEED_CELL_SIZE_M;
      const y = (row + random()) * WEED_CELL_SIZE_M;
      const weed = {
        x,
        y,
        seed: hashIntegers(index, column, row),
        species: WEED,
        size: random(0.5, 1.4),
      };
      if (isArable(layout, field, x, y)) visit(weed);
    }
  });
}
