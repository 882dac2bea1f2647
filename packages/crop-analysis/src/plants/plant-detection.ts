import { calculateWeightedMedian } from "@cropmap/photogrammetry/numeric";
import { quantileSorted } from "d3-array";
import { indexPoints } from "../numeric/point-grid.ts";
import { calculateWeightedMedianMass, selectEvenly } from "../numeric/statistics.ts";
import type { RowField } from "../rows/row-field.ts";
import { getCellOffsetCm, type RowScene } from "../rows/row-scene.ts";
import { type Blob, sampleCells } from "../vegetation/blobs.ts";
import { type GrowthHabit, PLANT_MODELS } from "./growth-habit.ts";
import {
  createRowProfiles,
  locateTilePlants,
  type Plant,
  type RowProfile,
  type Segment,
} from "./row-profiles.ts";
import { type PlantShape, splitAtValleys, splitIntoPlants } from "./segmentation.ts";

const MAX_MEASURED_BLOB_COUNT = 1000;
const BINS_PER_SIGMA = 3;
const MARGIN_SIGMAS = 2;
const REFINEMENT_COUNT = 2;
/** Plant size follows soil and moisture, so the typical mass is taken within this radius. */
const NEIGHBORHOOD_RADIUS_CM = 300;
const MIN_NEIGHBOR_COUNT = 20;
/** Segments below this fraction of the mass-weighted median are leaves, not typical plants. */
const FRAGMENT_RATIO = 0.2;
/** A plant that touches its neighbors keeps one seed spacing of row, however wide it grows. */
const MAX_SIGMA_PER_SEED_SPACING = 0.28;

export interface Stand {
  habit: GrowthHabit;
  /** Measured period of the plants over the row spacing; null where they are unevenly spaced. */
  seedSpacingRatio: number | null;
}

function measureBlobSigmaCm(blob: Blob, scene: RowScene): number {
  let total = 0;
  let moment = 0;
  let inertia = 0;
  for (const cell of sampleCells(blob)) {
    const greenness = scene.vegetation.greenness[cell];
    const offsetCm = getCellOffsetCm(scene, cell);
    total += greenness;
    moment += greenness * offsetCm;
    inertia += greenness * offsetCm * offsetCm;
  }
  return Math.sqrt(Math.max(0, inertia / total - (moment / total) ** 2));
}

/** The typical plant's spread across the row, where touching neighbors do not widen it. */
export function measureAcrossSigmaCm(cropBlobs: Blob[], scene: RowScene): number {
  const sigmas = selectEvenly(cropBlobs, MAX_MEASURED_BLOB_COUNT).map((blob) => ({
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

/** Sorting a typed array is several times faster than d3's `median` at this size. */
function calculateMedianMass(plants: Plant[]): number {
  const sortedMasses = new Float64Array(plants.map(({ mass }) => mass)).sort();
  return quantileSorted([...sortedMasses], 0.5) ?? 1;
}

function estimateTileMasses(segments: Plant[], rows: RowField): number[] {
  const referenceMass = calculateWeightedMedianMass(segments);
  const plants = segments.filter(({ mass }) => mass >= FRAGMENT_RATIO * referenceMass);
  const imageMass = calculateMedianMass(plants);
  const findPlants = indexPoints(rows.grid, plants);
  return rows.tiles.map(({ frame }) => {
    const neighbors = findPlants(frame, NEIGHBORHOOD_RADIUS_CM);
    return neighbors.length >= MIN_NEIGHBOR_COUNT ? calculateMedianMass(neighbors) : imageMass;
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
  const profiles = createRowProfiles(cropBlobs, scene, {
    greennessExponent: model.greennessExponent,
    binCm: binCellCount * vegetation.cellSizeCm,
    marginCm: MARGIN_SIGMAS * (shape.alongSigmaCm + shape.acrossSigmaCm),
  });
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
