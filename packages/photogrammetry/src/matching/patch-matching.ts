import type { ImagePoint } from "../camera/index.ts";
import type { GrayImage } from "../features/working-image.ts";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { loadKernel } from "../kernels/index.ts";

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
  normalizeTemplate: (template: number) => void;
  correlateTemplate: (template: number, window: number, scores: number) => void;
  computePatchShift: (template: number, patch: number, shift: number) => void;
}

/** Where a square grid on the ground lies in a photo: its center, and one step along each axis. */
export interface PatchFrame {
  center: ImagePoint;
  columnStep: ImagePoint;
  rowStep: ImagePoint;
}

const PATCH_SIZE = 16;
const PATCH_RADIUS = (PATCH_SIZE - 1) / 2;
const TEMPLATE_SIZE = 20;
const WINDOW_SIZE = 32;
const OFFSET_COUNT = 16;
const SEARCH_RADIUS = (OFFSET_COUNT - 1) / 2;
const MIN_CORRELATION = 0.6;
/** Crop rows give several peaks; the best must beat the others by this much. */
const MIN_PEAK_MARGIN = 0.08;
const MAX_REFINEMENT_COUNT = 6;
const CONVERGED_SHIFT = 0.02;
const MAX_REFINEMENT_DISTANCE = 1.5;

const { functions, allocateArray } = loadKernel<PatchFunctions>("patches", 2);
const pixels = allocateArray(Uint8Array, WORKING_LONG_SIDE_PX ** 2);
const template = allocateArray(Float32Array, TEMPLATE_SIZE ** 2);
const samples = allocateArray(Float32Array, WINDOW_SIZE ** 2);
const scores = allocateArray(Float32Array, OFFSET_COUNT ** 2);
const shift = allocateArray(Float32Array, 2);
let loadedImage: GrayImage | null = null;

function locateInFrame(
  { center, columnStep, rowStep }: PatchFrame,
  column: number,
  row: number,
): ImagePoint {
  return {
    x: center.x + column * columnStep.x + row * rowStep.x,
    y: center.y + column * columnStep.y + row * rowStep.y,
  };
}

/** Fills `target` with `size` × `size` samples, starting at `column` and `row` of `frame`. */
function sampleGrid(
  image: GrayImage,
  frame: PatchFrame,
  column: number,
  row: number,
  target: Float32Array,
  size: number,
): void {
  if (image !== loadedImage) pixels.set(image.gray);
  loadedImage = image;
  const { columnStep, rowStep } = frame;
  const { x, y } = locateInFrame(frame, column, row);
  functions.samplePatch(
    pixels.byteOffset,
    image.widthPx,
    image.heightPx,
    target.byteOffset,
    size,
    x - 0.5,
    y - 0.5,
    columnStep.x,
    columnStep.y,
    rowStep.x,
    rowStep.y,
  );
}

export function sampleTemplate(image: GrayImage, frame: PatchFrame): Float32Array {
  sampleGrid(image, frame, -PATCH_RADIUS - 1, -PATCH_RADIUS - 1, template, TEMPLATE_SIZE);
  functions.normalizeTemplate(template.byteOffset);
  return template.slice();
}

/** The index of the highest score, or null when it is weak or ambiguous. */
function findDistinctPeak(): number | null {
  let peak = 0;
  for (let index = 1; index < scores.length; index++) {
    if (scores[index] > scores[peak]) peak = index;
  }
  if (scores[peak] < MIN_CORRELATION) return null;
  const rivalScore = scores[peak] - MIN_PEAK_MARGIN;
  for (let index = 0; index < scores.length; index++) {
    if (scores[index] < rivalScore) continue;
    const columnDistance = Math.abs((index % OFFSET_COUNT) - (peak % OFFSET_COUNT));
    const rowDistance = Math.abs(
      Math.floor(index / OFFSET_COUNT) - Math.floor(peak / OFFSET_COUNT),
    );
    if (Math.max(columnDistance, rowDistance) > 2) return null;
  }
  return peak;
}

/**
 * Finds another photo's `groundTemplate` within 7 steps of `frame`'s center: an exhaustive search
 * by normalized cross-correlation, then Lucas-Kanade refinement to a small fraction of a pixel.
 */
export function locateTemplate(
  image: GrayImage,
  frame: PatchFrame,
  groundTemplate: Float32Array,
): ImagePoint | null {
  template.set(groundTemplate);
  const windowStart = -PATCH_RADIUS - SEARCH_RADIUS;
  sampleGrid(image, frame, windowStart, windowStart, samples, WINDOW_SIZE);
  functions.correlateTemplate(template.byteOffset, samples.byteOffset, scores.byteOffset);
  const peak = findDistinctPeak();
  if (peak === null) return null;

  const peakColumn = (peak % OFFSET_COUNT) - SEARCH_RADIUS;
  const peakRow = Math.floor(peak / OFFSET_COUNT) - SEARCH_RADIUS;
  let column = peakColumn;
  let row = peakRow;
  for (let iteration = 0; iteration < MAX_REFINEMENT_COUNT; iteration++) {
    sampleGrid(image, frame, column - PATCH_RADIUS, row - PATCH_RADIUS, samples, PATCH_SIZE);
    functions.computePatchShift(template.byteOffset, samples.byteOffset, shift.byteOffset);
    column += shift[0];
    row += shift[1];
    const isNearPeak =
      (column - peakColumn) ** 2 + (row - peakRow) ** 2 < MAX_REFINEMENT_DISTANCE ** 2;
    if (!isNearPeak) return null;
    if (shift[0] ** 2 + shift[1] ** 2 < CONVERGED_SHIFT ** 2)
      return locateInFrame(frame, column, row);
  }
  return null;
}
