import { clamp } from "es-toolkit/math";
import type { ImagePoint } from "../camera/index.ts";
import type { GrayImage } from "../features/working-image.ts";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { loadKernel } from "../kernels/index.ts";
import { type AffineMap, applyAffineMap } from "./affine-map.ts";

/** See kernels/patches.ts. */
interface PatchFunctions {
  samplePatch: (
    image: number,
    width: number,
    height: number,
    patch: number,
    size: number,
    x: number,
    y: number,
    columnStepX: number,
    columnStepY: number,
    rowStepX: number,
    rowStepY: number,
  ) => void;
  copyPatch: (firstPixel: number, width: number, patch: number, size: number) => void;
  normalizeTemplate: (template: number) => void;
  correlateTemplate: (template: number, window: number, scores: number) => void;
  computeTemplateShift: (fixed: number, moving: number, shift: number) => void;
}

const PATCH_RADIUS_PX = 8;
const TEMPLATE_SIZE = 20;
const WINDOW_SIZE = 32;
const OFFSET_COUNT = 16;
const MIN_CORRELATION = 0.8;
/** Crop rows give several peaks; the others must be this many times further from a score of 1. */
const MIN_SECOND_PEAK_RATIO = 1.5;
const PEAK_RADIUS_PX = 2;
const MAX_REFINEMENT_COUNT = 4;
/** Texture as fine as a pixel makes full steps oscillate. */
const STEP_DECAY = 0.7;
const CONVERGED_SHIFT_PX = 0.08;
const MAX_TOTAL_SHIFT_PX = 1.5;

const { functions, allocateArray } = loadKernel<PatchFunctions>("patches", 4);
const referencePixels = allocateArray(Uint8Array, WORKING_LONG_SIDE_PX ** 2);
const targetPixels = allocateArray(Uint8Array, WORKING_LONG_SIDE_PX ** 2);
const referenceTemplate = allocateArray(Float32Array, TEMPLATE_SIZE ** 2);
const targetSamples = allocateArray(Float32Array, WINDOW_SIZE ** 2);
const scores = allocateArray(Float32Array, OFFSET_COUNT ** 2);
const shift = allocateArray(Float32Array, 2);

/** Resamples the reference image as the target would show it around `center`. */
function sampleReferenceTemplate(
  { widthPx, heightPx }: GrayImage,
  map: AffineMap,
  center: ImagePoint,
): void {
  // Half a pixel converts between pixel centers and pixel indices.
  const corner = applyAffineMap(
    map,
    center.x - PATCH_RADIUS_PX - 0.5,
    center.y - PATCH_RADIUS_PX - 0.5,
  );
  functions.samplePatch(
    referencePixels.byteOffset,
    widthPx,
    heightPx,
    referenceTemplate.byteOffset,
    TEMPLATE_SIZE,
    corner.x - 0.5,
    corner.y - 0.5,
    map.xByX,
    map.yByX,
    map.xByY,
    map.yByY,
  );
  functions.normalizeTemplate(referenceTemplate.byteOffset);
}

function copyTargetSamples({ widthPx }: GrayImage, left: number, top: number, size: number): void {
  functions.copyPatch(
    targetPixels.byteOffset + top * widthPx + left,
    widthPx,
    targetSamples.byteOffset,
    size,
  );
}

/** The index of the highest score, or null when it is weak or ambiguous. */
function findDistinctPeak(): number | null {
  let peak = 0;
  for (let index = 1; index < scores.length; index++) {
    if (scores[index] > scores[peak]) peak = index;
  }
  if (scores[peak] < MIN_CORRELATION) return null;
  const ambiguousScore = 1 - (1 - scores[peak]) * MIN_SECOND_PEAK_RATIO;
  for (let index = 0; index < scores.length; index++) {
    if (scores[index] < ambiguousScore) continue;
    const columnDistance = Math.abs((index % OFFSET_COUNT) - (peak % OFFSET_COUNT));
    const rowDistance = Math.abs(
      Math.floor(index / OFFSET_COUNT) - Math.floor(peak / OFFSET_COUNT),
    );
    if (Math.max(columnDistance, rowDistance) > PEAK_RADIUS_PX) return null;
  }
  return peak;
}

/** Keeps the window, and the 1 px border of any template in it, inside the image. */
function calculateWindowStart(centerPx: number, sizePx: number): number {
  return clamp(Math.ceil(centerPx - WINDOW_SIZE / 2), 1, sizePx - WINDOW_SIZE);
}

/** Exhaustive search by normalized cross-correlation, to the nearest pixel. */
function searchPatch(reference: GrayImage, target: GrayImage, map: AffineMap): ImagePoint | null {
  const left = calculateWindowStart(map.from.x, target.widthPx);
  const top = calculateWindowStart(map.from.y, target.heightPx);
  sampleReferenceTemplate(reference, map, map.from);
  copyTargetSamples(target, left, top, WINDOW_SIZE);
  functions.correlateTemplate(
    referenceTemplate.byteOffset,
    targetSamples.byteOffset,
    scores.byteOffset,
  );
  const peak = findDistinctPeak();
  if (peak === null) return null;
  return {
    x: left + PATCH_RADIUS_PX + (peak % OFFSET_COUNT),
    y: top + PATCH_RADIUS_PX + Math.floor(peak / OFFSET_COUNT),
  };
}

/** Lucas-Kanade refinement of `searchPatch`'s result, starting from the template that it left. */
function refinePatch(
  reference: GrayImage,
  target: GrayImage,
  map: AffineMap,
  peak: ImagePoint,
): ImagePoint | null {
  copyTargetSamples(
    target,
    peak.x - PATCH_RADIUS_PX - 1,
    peak.y - PATCH_RADIUS_PX - 1,
    TEMPLATE_SIZE,
  );
  functions.normalizeTemplate(targetSamples.byteOffset);
  let shiftX = 0;
  let shiftY = 0;
  let gain = 1;
  for (let iteration = 0; iteration < MAX_REFINEMENT_COUNT; iteration++) {
    functions.computeTemplateShift(
      targetSamples.byteOffset,
      referenceTemplate.byteOffset,
      shift.byteOffset,
    );
    shiftX += gain * shift[0];
    shiftY += gain * shift[1];
    gain *= STEP_DECAY;
    const isNearPeak = shiftX ** 2 + shiftY ** 2 < MAX_TOTAL_SHIFT_PX ** 2;
    if (!isNearPeak) return null;
    if (shift[0] ** 2 + shift[1] ** 2 < CONVERGED_SHIFT_PX ** 2)
      return { x: peak.x - shiftX, y: peak.y - shiftY };
    sampleReferenceTemplate(reference, map, { x: map.from.x + shiftX, y: map.from.y + shiftY });
  }
  return null;
}

/**
 * Each map predicts how `target` relates to `reference` around one patch. Returns the pixel of
 * `target`, within 7 px of `map.from`, that shows `map.to`; null where there is no clear match.
 */
export function locatePatches(
  reference: GrayImage,
  target: GrayImage,
  maps: AffineMap[],
): (ImagePoint | null)[] {
  referencePixels.set(reference.gray);
  targetPixels.set(target.gray);
  return maps.map((map) => {
    const peak = searchPatch(reference, target, map);
    return peak && refinePatch(reference, target, map, peak);
  });
}
