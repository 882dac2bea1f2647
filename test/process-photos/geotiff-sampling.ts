import { readFile } from "node:fs/promises";
import { cross, greatest, range } from "d3-array";
import { fromArrayBuffer } from "geotiff";
import sharp from "sharp";

export async function openGeoTiff(path) {
  return (await fromArrayBuffer(new Uint8Array(await readFile(path)).buffer)).getImage();
}

/** Returns the gray value by column and row of a world-wide Web Mercator grid of `cellSize`. */
export async function createGraySampler(path, cellSize) {
  const image = await openGeoTiff(path);
  const [left, bottom, right, top] = image
    .getBoundingBox()
    .map((value) => Math.round(value / cellSize));
  const width = right - left;
  const gray = await sharp(path, { limitInputPixels: false })
    .resize(width, top - bottom, { fit: "fill" })
    .grayscale()
    .raw()
    .toBuffer();
  return (column, row) => gray[(top - 1 - row) * width + column - left];
}

function calculateCorrelation(first, second) {
  let [firstSum, secondSum, firstEnergy, secondEnergy, product] = [0, 0, 0, 0, 0];
  for (let index = 0; index < first.length; index++) {
    firstSum += first[index];
    secondSum += second[index];
    firstEnergy += first[index] ** 2;
    secondEnergy += second[index] ** 2;
    product += first[index] * second[index];
  }
  const count = first.length;
  const variances = (count * firstEnergy - firstSum ** 2) * (count * secondEnergy - secondSum ** 2);
  return (count * product - firstSum * secondSum) / Math.sqrt(variances);
}

/** The shift, in cells, at which a square of 80 cells of one image best matches the other. */
export function measureShift(getFirstGray, getSecondGray, [column, row], maxShift) {
  const offsets = cross(range(-40, 40), range(-40, 40));
  const samplePatch = (getGray, shiftX, shiftY) =>
    offsets.map(([x, y]) => getGray(column + x + shiftX, row + y + shiftY));
  const template = samplePatch(getFirstGray, 0, 0);
  const shifts = cross(range(-maxShift, maxShift + 1), range(-maxShift, maxShift + 1));
  return greatest(shifts, ([x, y]) =>
    calculateCorrelation(template, samplePatch(getSecondGray, x, y)),
  );
}
