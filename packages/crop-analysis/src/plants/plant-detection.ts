import { median, sum } from "d3-array";
import { indexPoints } from "../numeric/point-grid.ts";
import { calculateWeightedMedian } from "../numeric/statistics.ts";
import { getRowOffsetCm, type RowField } from "../rows/row-field.ts";
import { type Blob, sampleCells } from "../vegetation/blobs.ts";
import { getCellCenter } from "../vegetation/greenness-map.ts";
import type { RowScene } from "../weeds/row-position.ts";
import { type GrowthHabit, PLANT_MODELS } from "./growth-habit.ts";
import {
  createCropMap,
  createRowProfiles,
  locateTilePlants,
  type Plant,
  type RowProfile,
  type Segment,
} from "./row-profiles.ts";
import { type PlantShape, splitAtValleys, splitIntoPlants } from "./segmentation.ts";

const BINS_PER_SIGMA = 3;
const MARGIN_SIGMAS = 2.5;
const REFINEMENT_COUNT = 2;
/** Plant size follows soil and moisture, so the typical mass is taken within this radius. */
const NEIGHBORHOOD_RADIUS_CM = 300;
const MIN_NEIGHBOR_COUNT = 20;
/** Segments below this fraction of the mass-weighted median are leaves, not typical plants. */
const FRAGMENT_RATIO = 0.3;
/** A plant that touches its neighbors keeps one seed spacing of row, however wide it grows. */
const MAX_SIGMA_PER_SEED_SPACING = 0.24;

export interface Stand {
  habit: GrowthHabit;
  /** Measured period of the plants over the row spacing; null where they are unevenly spaced. */
  seedSpacingRatio: number | null;
}

function measureBlobSigmaCm(blob: Blob, { vegetation, rows }: RowScene): number {
  const cells = sampleCells(blob);
  const offsetsCm = cells.map((cell) => getRowOffsetCm(rows, getCellCenter(vegetation, cell)));
  const getMoment = (order: number): number =>
    sum(cells, (cell, index) => vegetation.greenness[cell] * offsetsCm[index] ** order);
  const [total, first, second] = [0, 1, 2].map(getMoment);
  return Math.sqrt(Math.max(0, second / total - (first / total) ** 2));
}

/** The typical plant's spread across the row, where touching neighbors do not widen it. */
export function measureAcrossSigmaCm(cropBlobs: Blob[], scene: RowScene): number {
  const sigmas = cropBlobs.map((blob) => ({
    value: measureBlobSigmaCm(blob, scene),
    weight: blob.mass,
  }));
  return Math.max(scene.vegetation.cellSizeCm, calculateWeightedMedian(sigmas) ?? 0);
}

function estimatePlantShape(
  cropBlobs: Blob[],
  scene: RowScene,
  { seedSpacingRatio }: Stand,
): PlantShape {
  const acrossSigmaCm = measureAcrossSigmaCm(cropBlobs, scene);
  const seedSpacingCm = (seedSpacingRatio ?? Infinity) * scene.rows.spacingCm;
  return {
    acrossSigmaCm,
    alongSigmaCm: Math.min(acrossSigmaCm, MAX_SIGMA_PER_SEED_SPACING * seedSpacingCm),
  };
}

function estimateTileMasses(segments: Plant[], rows: RowField): number[] {
  const referenceMass =
    calculateWeightedMedian(segments.map(({ mass }) => ({ value: mass, weight: mass }))) ?? 0;
  const plants = segments.filter(({ mass }) => mass >= FRAGMENT_RATIO * referenceMass);
  const getMedianMass = (group: Plant[]): number => median(group, ({ mass }) => mass) ?? 1;
  const imageMass = getMedianMass(plants);
  const findPlants = indexPoints(rows.grid, plants);
  return rows.tiles.map(({ frame }) => {
    const neighbors = findPlants(frame, NEIGHBORHOOD_RADIUS_CM);
    return neighbors.length >= MIN_NEIGHBOR_COUNT ? getMedianMass(neighbors) : imageMass;
  });
}

/** Alternates between estimating the typical plant from the image and cutting rows into plants. */
export function detectPlants(cropBlobs: Blob[], scene: RowScene, stand: Stand): Plant[] {
  const { vegetation, rows } = scene;
  const model = PLANT_MODELS[stand.habit];
  const shape = estimatePlantShape(cropBlobs, scene, stand);
  // A whole number of cells per bin avoids aliasing where the rows follow an image axis.
  const binCellCount = Math.max(
    1,
    Math.round(shape.alongSigmaCm / BINS_PER_SIGMA / vegetation.cellSizeCm),
  );
  const profiles = createRowProfiles(
    createCropMap(vegetation, cropBlobs, model.greennessExponent),
    rows,
    {
      binCm: binCellCount * vegetation.cellSizeCm,
      marginCm: MARGIN_SIGMAS * (shape.alongSigmaCm + shape.acrossSigmaCm),
    },
  );
  const findPlants = (split: (profile: RowProfile) => Segment[]): Plant[] =>
    profiles.flatMap((profile) => locateTilePlants(profile, split(profile), rows));

  let plants = findPlants((profile) =>
    splitAtValleys(profile, model.valleySmoothingSigmas * shape.alongSigmaCm),
  );
  for (let refinement = 0; refinement < REFINEMENT_COUNT; refinement++) {
    const tileMasses = estimateTileMasses(plants, rows);
    plants = findPlants((profile) =>
      splitIntoPlants(profile, { ...shape, mass: tileMasses[profile.tileIndex] }, model),
    );
  }
  return plants;
}
