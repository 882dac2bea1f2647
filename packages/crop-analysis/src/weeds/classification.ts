import { clamp } from "es-toolkit/math";
import { calculateDistanceCm, type FindNearby, indexPoints } from "../numeric/point-grid.ts";
import { calculateWeightedMedianMass } from "../numeric/statistics.ts";
import { getRowOffsetCm } from "../rows/row-field.ts";
import type { RowScene } from "../rows/row-scene.ts";
import { type Blob, isCompound, isOnBorder } from "../vegetation/blobs.ts";
import type { Vegetation } from "../vegetation/vegetation.ts";
import { type AppearanceModel, calculateAppearanceLogit, measureAppearance } from "./appearance.ts";
import { type ClassifiedBlobs, splitCompoundBlob, splitIntoWeeds } from "./compound-blobs.ts";
import { calculatePositionLogit } from "./row-position.ts";

/** Bounds the appearance, so that a plant well off a clear row is a weed whatever it looks like. */
const MAX_APPEARANCE_LOGIT = 4;
/** Above 0, because a missed weed costs a grower more than a crop plant marked as one. */
const MIN_CROP_LOGIT = 1;
/** Below this appearance, a blob is a weed even on the image border. */
const CLEAR_WEED_LOGIT = -1.5;
/** Weeds grow in patches, so a plant in the row is suspect only this near a weed off the row. */
const PATCH_RADIUS_CM = 300;
const SIZE_COMPARISON_RADIUS_CM = 150;
const MAX_UNDERSIZED_MASS_RATIO = 0.1;
/** A small blob within this many radii of a larger one is a leaf of it. */
const MAX_LEAF_DISTANCE_RADII = 3;
/** Added to the log odds of crop for an undersized plant. */
const UNDERSIZED_LOGIT = -3;

function scoreAppearance(blob: Blob, { vegetation }: RowScene, model: AppearanceModel): number {
  const logit = calculateAppearanceLogit(model, measureAppearance(blob, vegetation));
  return clamp(logit, -MAX_APPEARANCE_LOGIT, MAX_APPEARANCE_LOGIT);
}

/** A blob on the image border, within a row's canopy, may be a leaf of a plant outside the image. */
function isClippedCropLeaf(blob: Blob, scene: RowScene, model: AppearanceModel): boolean {
  return (
    Math.abs(getRowOffsetCm(scene.rows, blob)) <= scene.canopyHalfWidthCm &&
    isOnBorder(blob, scene.vegetation) &&
    scoreAppearance(blob, scene, model) > CLEAR_WEED_LOGIT
  );
}

/** True for a plant that stands alone and is far smaller than the plants around it. */
function isUndersized(blob: Blob, findBlobs: FindNearby<Blob>): boolean {
  const neighbors = findBlobs(blob, SIZE_COMPARISON_RADIUS_CM);
  const isLeafOf = (other: Blob): boolean =>
    other.mass > blob.mass &&
    calculateDistanceCm(blob, other) < MAX_LEAF_DISTANCE_RADII * other.radiusCm;
  if (neighbors.some(isLeafOf)) return false;
  return blob.mass < MAX_UNDERSIZED_MASS_RATIO * calculateWeightedMedianMass(neighbors);
}

/** Naive Bayes on each blob's distance from the row and its appearance. */
function selectWeeds(blobs: Blob[], scene: RowScene, model: AppearanceModel): Set<Blob> {
  const positionLogits = blobs.map((blob) => calculatePositionLogit(blob, scene));
  const findBlobs = indexPoints(scene.rows.grid, blobs);
  function isWeed(index: number): boolean {
    const logit = positionLogits[index] + scoreAppearance(blobs[index], scene, model);
    return (
      logit < MIN_CROP_LOGIT ||
      (logit + UNDERSIZED_LOGIT < MIN_CROP_LOGIT && isUndersized(blobs[index], findBlobs))
    );
  }

  const offRowWeeds = blobs.filter((_, index) => positionLogits[index] < 0 && isWeed(index));
  const findOffRowWeeds = indexPoints(scene.rows.grid, offRowWeeds);
  const inRowWeeds = blobs.filter(
    (blob, index) =>
      positionLogits[index] >= 0 &&
      findOffRowWeeds(blob, PATCH_RADIUS_CM).length > 0 &&
      isWeed(index),
  );
  return new Set([...offRowWeeds, ...inRowWeeds]);
}

export function classifyBlobs(scene: RowScene, model: AppearanceModel): ClassifiedBlobs {
  const { blobs } = scene.vegetation;
  const simpleBlobs = blobs.filter((blob) => !isCompound(blob));
  const weeds = selectWeeds(simpleBlobs, scene, model);
  const parts = blobs.filter(isCompound).map((blob) => splitCompoundBlob(blob, scene));
  return {
    cropBlobs: simpleBlobs
      .filter((blob) => !weeds.has(blob))
      .concat(parts.flatMap((part) => part.cropBlobs)),
    weedBlobs: [...weeds]
      .filter((blob) => !isClippedCropLeaf(blob, scene, model))
      .concat(parts.flatMap((part) => part.weedBlobs)),
  };
}

/** On fallow ground all vegetation is weeds. */
export function listFallowWeedBlobs(vegetation: Vegetation): Blob[] {
  return vegetation.blobs.flatMap((blob) =>
    isCompound(blob) ? splitIntoWeeds(vegetation, blob.cells) : [blob],
  );
}
