import { interpolatePeak } from "../numeric/peak-interpolation.ts";
import {
  createDescriptorPattern,
  DESCRIPTOR_BYTE_COUNT,
  DESCRIPTOR_RADIUS_PX,
} from "./descriptor.ts";
import { keypointKernel } from "./keypoint-kernel.ts";
import type { GrayImage } from "./working-image.ts";

/**
 * The blobs of one photo: first the bright ones, then the dark ones. Each list starts with the
 * strongest of every image cell, so that any prefix of it covers the whole image.
 */
export interface Keypoints {
  count: number;
  brightCount: number;
  /** x and y of each, in working pixels. */
  positions: Float32Array;
  responses: Float32Array;
  descriptors: Uint8Array;
}

/** Arrays in the kernel's memory. */
interface FilteredImage {
  widthPx: number;
  heightPx: number;
  blurred: Float32Array;
  response: Float32Array;
}

const BLUR_RADIUS_PX = 4;
const MARGIN_PX = DESCRIPTOR_RADIUS_PX + BLUR_RADIUS_PX;
const CELL_SIZE_PX = 64;
/** For each polarity. A quota instead of a contrast threshold keeps bare soil matchable. */
const KEYPOINTS_PER_CELL = 8;

const { functions, allocateArray, freeArrays } = keypointKernel;

function filterImage({ widthPx, heightPx, gray }: GrayImage): FilteredImage {
  const blurred = allocateArray(Float32Array, gray.length);
  const response = allocateArray(Float32Array, gray.length);
  blurred.set(gray);
  functions.blurImage(blurred.byteOffset, response.byteOffset, gray.length, 1);
  functions.blurImage(response.byteOffset, blurred.byteOffset, gray.length, widthPx);
  functions.computeBlobResponse(blurred.byteOffset, response.byteOffset, widthPx, heightPx);
  return { widthPx, heightPx, blurred, response };
}

function findMaxima({ widthPx, heightPx, response }: FilteredImage): Int32Array {
  // At most one pixel of every 2 × 2 is a strict maximum.
  const indices = allocateArray(Int32Array, Math.ceil(response.length / 4));
  const count = functions.findMaxima(
    response.byteOffset,
    widthPx,
    heightPx,
    MARGIN_PX,
    indices.byteOffset,
  );
  return indices.subarray(0, count);
}

/** Inserts into a short list of pixel indices that is sorted by descending response. */
function insertByResponse(cell: number[], pixelIndex: number, response: Float32Array): void {
  const isFull = cell.length === KEYPOINTS_PER_CELL;
  let rank = isFull ? cell.length - 1 : cell.length;
  if (isFull && response[pixelIndex] <= response[cell[rank]]) return;
  while (rank > 0 && response[cell[rank - 1]] < response[pixelIndex]) {
    cell[rank] = cell[rank - 1];
    rank--;
  }
  cell[rank] = pixelIndex;
}

function listByRank(cells: number[][]): number[] {
  const pixelIndices: number[] = [];
  for (let rank = 0; rank < KEYPOINTS_PER_CELL; rank++) {
    for (const cell of cells) if (rank < cell.length) pixelIndices.push(cell[rank]);
  }
  return pixelIndices;
}

function selectStrongestPerCell(
  { widthPx, heightPx, blurred, response }: FilteredImage,
  pixelIndices: Int32Array,
): { bright: number[]; dark: number[] } {
  const columnCount = Math.ceil(widthPx / CELL_SIZE_PX);
  const length = columnCount * Math.ceil(heightPx / CELL_SIZE_PX);
  const brightCells = Array.from({ length }, (): number[] => []);
  const darkCells = Array.from({ length }, (): number[] => []);
  for (let index = 0; index < pixelIndices.length; index++) {
    const pixelIndex = pixelIndices[index];
    const column = Math.floor(((pixelIndex % widthPx) - MARGIN_PX) / CELL_SIZE_PX);
    const row = Math.floor((pixelIndex / widthPx - MARGIN_PX) / CELL_SIZE_PX);
    const isBright = 2 * blurred[pixelIndex] > blurred[pixelIndex - 2] + blurred[pixelIndex + 2];
    insertByResponse(
      (isBright ? brightCells : darkCells)[row * columnCount + column],
      pixelIndex,
      response,
    );
  }
  return { bright: listByRank(brightCells), dark: listByRank(darkCells) };
}

function describeKeypoints(
  { widthPx, blurred }: FilteredImage,
  pixelIndices: number[],
): Uint8Array {
  const offsets = createDescriptorPattern(widthPx);
  const pattern = allocateArray(Int32Array, offsets.length);
  pattern.set(offsets);
  const descriptors = allocateArray(Uint8Array, pixelIndices.length * DESCRIPTOR_BYTE_COUNT);
  pixelIndices.forEach((pixelIndex, index) => {
    functions.describeKeypoint(
      blurred.byteOffset + pixelIndex * blurred.BYTES_PER_ELEMENT,
      pattern.byteOffset,
      descriptors.byteOffset + index * DESCRIPTOR_BYTE_COUNT,
    );
  });
  return descriptors.slice();
}

/** Finds determinant-of-Hessian maxima at one scale, evenly spread over the image. */
export function detectKeypoints(image: GrayImage): Keypoints {
  freeArrays();
  const filtered = filterImage(image);
  const { widthPx, response } = filtered;
  const { bright, dark } = selectStrongestPerCell(filtered, findMaxima(filtered));
  const pixelIndices = bright.concat(dark);

  const positions = new Float32Array(pixelIndices.length * 2);
  const responses = new Float32Array(pixelIndices.length);
  pixelIndices.forEach((pixelIndex, index) => {
    const row = Math.floor(pixelIndex / widthPx);
    positions[index * 2] = (pixelIndex % widthPx) + 0.5 + interpolatePeak(response, pixelIndex, 1);
    positions[index * 2 + 1] = row + 0.5 + interpolatePeak(response, pixelIndex, widthPx);
    responses[index] = response[pixelIndex];
  });
  return {
    count: pixelIndices.length,
    brightCount: bright.length,
    positions,
    responses,
    descriptors: describeKeypoints(filtered, pixelIndices),
  };
}
