import type { Point } from "../landscape/plane.ts";
import type { Color } from "./palettes.ts";
import { blendPixel, getStripeCoverage, type Raster } from "./raster.ts";

/** A blade with a parabolic outline, whose base is at (`x`, `y`). */
export interface Leaf extends Point {
  angleRad: number;
  lengthM: number;
  widthM: number;
  brightness: number;
}

/** Relative brightness difference between the midrib and each half of the blade. */
const FOLD_CONTRAST = 0.09;

/** The antialiasing preserves the area of a leaf that is narrower than a pixel. */
export function paintLeaf(raster: Raster, leaf: Leaf, color: Color): void {
  const { pixels, pixelSizeM, sizePx } = raster;
  const cos = Math.cos(leaf.angleRad);
  const sin = Math.sin(leaf.angleRad);
  const halfLengthPx = leaf.lengthM / pixelSizeM / 2;
  const widthPx = leaf.widthM / pixelSizeM;
  const centerColumn = (leaf.x - raster.left) / pixelSizeM + cos * halfLengthPx - 0.5;
  const centerRow = (leaf.y - raster.top) / pixelSizeM + sin * halfLengthPx - 0.5;
  // The bounding box of the enclosing ellipse, plus the filter radius.
  const halfExtentX = Math.sqrt((cos * halfLengthPx) ** 2 + (sin * widthPx) ** 2 / 4) + 0.5;
  const halfExtentY = Math.sqrt((sin * halfLengthPx) ** 2 + (cos * widthPx) ** 2 / 4) + 0.5;
  const firstColumn = Math.max(0, Math.ceil(centerColumn - halfExtentX)) | 0;
  const lastColumn = Math.min(sizePx - 1, Math.floor(centerColumn + halfExtentX)) | 0;
  const firstRow = Math.max(0, Math.ceil(centerRow - halfExtentY)) | 0;
  const lastRow = Math.min(sizePx - 1, Math.floor(centerRow + halfExtentY)) | 0;
  const taper = widthPx / (halfLengthPx * halfLengthPx);

  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const alongPx = (column - centerColumn) * cos + (row - centerRow) * sin;
      const acrossPx = (row - centerRow) * cos - (column - centerColumn) * sin;
      const coverage = getStripeCoverage(acrossPx, widthPx - taper * alongPx * alongPx, 1);
      if (coverage <= 0) continue;
      const fold = acrossPx * cos < 0 ? -FOLD_CONTRAST : FOLD_CONTRAST;
      blendPixel(pixels, row * sizePx + column, color, leaf.brightness + fold, coverage);
    }
  }
}
