import { SQUARE_METERS_PER_ACRE } from "@cropmap/geo";
import type { FieldShape } from "./field-shape.ts";
import type { Canopy, LandscapeOptions } from "./options.ts";
import { type Box, calculateGroundScale, type Circle, getBoxCenter } from "./plane.ts";
import { createRandom, hashIntegers, type Random } from "./random.ts";
import { getGreenShare } from "./regions.ts";

export type Crop = "corn" | "soybean" | "wheat" | "alfalfa" | "fallow";

/** Seed positions, in plane units. */
interface SeedGrid {
  rowSpacingM: number;
  seedSpacingM: number;
}

export interface Field {
  seed: number;
  shape: FieldShape;
  crop: Crop;
  canopy: Canopy;
  /** Direction of the rows and of tillage; east-west if false. */
  isNorthSouth: boolean;
  /** Null for drilled crops and bare soil. */
  seedGrid: SeedGrid | null;
  plantScale: number;
  /** From 0 for dark, tilled soil to 1 for pale soil under residue. */
  soilTone: number;
  /** Factor on the brightness of a closed canopy. */
  canopyBrightness: number;
  hasWeeds: boolean;
  stressZones: Circle[];
  thinStands: Circle[];
  weedPatches: Circle[];
}

type Planting = Pick<Field, "crop" | "canopy">;

export const ROW_SPACING_CM = 76.2;
export const SEEDS_PER_ACRE: Partial<Record<Crop, number>> = { corn: 32_000, soybean: 80_000 };

const GREEN_PLANTINGS: Planting[] = [
  { crop: "corn", canopy: "closed" },
  { crop: "corn", canopy: "closed" },
  { crop: "soybean", canopy: "closed" },
  { crop: "soybean", canopy: "closed" },
  { crop: "alfalfa", canopy: "closed" },
];
const BROWN_PLANTINGS: Planting[] = [
  { crop: "corn", canopy: "open" },
  { crop: "soybean", canopy: "open" },
  { crop: "wheat", canopy: "closed" },
  { crop: "fallow", canopy: "bare" },
];

export function createRandomField(
  seed: number,
  shape: FieldShape,
  { hasWeeds }: LandscapeOptions,
): Field {
  const random = createRandom(seed);
  const center = getBoxCenter(shape.box);
  const plantings =
    random() < getGreenShare(center.x, center.y) ? GREEN_PLANTINGS : BROWN_PLANTINGS;
  const { crop, canopy } = plantings[Math.floor(random(0, plantings.length))];
  const { left, top, right, bottom } = shape.box;
  const isNorthSouth = (bottom - top) * random(0.8, 1.25) > right - left;
  return {
    seed,
    shape,
    crop,
    canopy,
    isNorthSouth,
    seedGrid: createSeedGrid({ crop, shape, isNorthSouth }),
    plantScale: random(0.6, 1.1),
    soilTone: random(0.15, 0.85),
    canopyBrightness: random(0.84, 1.14),
    hasWeeds,
    stressZones: [createRandomZone(random, shape.box, random(20, 70))],
    thinStands: [createRandomZone(random, shape.box, random(20, 50))],
    weedPatches: [createRandomZone(random, shape.box, random(8, 22))],
  };
}

/** The zones within 50 m of the origin are those of `DEMO_AREA`. */
export function createDefaultField(
  shape: FieldShape,
  { seed, canopy, plantScale, hasWeeds }: LandscapeOptions,
): Field {
  const crop = canopy === "bare" ? "fallow" : "corn";
  return {
    seed: hashIntegers(seed, 0),
    shape,
    crop,
    canopy,
    isNorthSouth: true,
    seedGrid: createSeedGrid({ crop, shape, isNorthSouth: true }),
    plantScale,
    soilTone: 0.18,
    canopyBrightness: 1.05,
    hasWeeds,
    stressZones: [
      { x: -26, y: -14, radiusM: 22 },
      { x: -150, y: -140, radiusM: 105 },
    ],
    thinStands: [
      { x: 26, y: -16, radiusM: 19 },
      { x: 160, y: -90, radiusM: 85 },
    ],
    weedPatches: [
      { x: 4, y: 7, radiusM: 6 },
      { x: -22, y: 25, radiusM: 8 },
      { x: 29, y: 23, radiusM: 10 },
      { x: -190, y: 170, radiusM: 30 },
      { x: 90, y: 215, radiusM: 22 },
      { x: 245, y: 60, radiusM: 18 },
    ],
  };
}

function createSeedGrid({
  crop,
  shape,
  isNorthSouth,
}: Pick<Field, "crop" | "shape" | "isNorthSouth">): SeedGrid | null {
  const seedsPerAcre = SEEDS_PER_ACRE[crop];
  if (!seedsPerAcre) return null;
  const scale = calculateGroundScale(getBoxCenter(shape.box));
  const rowSpacingM = ROW_SPACING_CM / 100;
  const seedSpacingM = SQUARE_METERS_PER_ACRE / seedsPerAcre / rowSpacingM;
  return {
    rowSpacingM: rowSpacingM / (isNorthSouth ? scale.x : scale.y),
    seedSpacingM: seedSpacingM / (isNorthSouth ? scale.y : scale.x),
  };
}

function createRandomZone(random: Random, box: Box, radiusM: number): Circle {
  return { x: random(box.left, box.right), y: random(box.top, box.bottom), radiusM };
}
