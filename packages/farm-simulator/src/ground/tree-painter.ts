import {
  getChannelOffsetM,
  getCreekWoodlandInsetM,
  getValleyOffsetM,
  VALLEY_HALF_WIDTH_M,
} from "../landscape/creeks.ts";
import { getBlockIndex, getRoadOffsetM, type Layout } from "../landscape/layout.ts";
import {
  type Circle,
  createBox,
  expandBox,
  forEachCell,
  getBoxInsetM,
  getCircleInsetM,
} from "../landscape/plane.ts";
import { sampleNoise2d, sampleUniform } from "../landscape/random.ts";
import { blendColor } from "./palettes.ts";
import {
  blendPixel,
  forEachPixel,
  getEdgeCoverage,
  getViewportBox,
  type Raster,
} from "./raster.ts";

/** Above this pixel size the land shader's woodland color stands for the crowns. */
const MAX_TREE_PIXEL_SIZE_M = 4;
const TREE_CELL_SIZE_M = 7.5;
/** Extent of a crown and its shadow from the trunk. */
const MAX_TREE_EXTENT_M = 12;
const ROAD_CLEARANCE_M = 10;
const CREEK_CLEARANCE_M = 6;

export function paintTrees(raster: Raster, layout: Layout, texture: Float32Array): void {
  if (raster.pixelSizeM > MAX_TREE_PIXEL_SIZE_M) return;
  const crowns: Circle[] = [];
  forEachCell(
    expandBox(getViewportBox(raster), MAX_TREE_EXTENT_M),
    TREE_CELL_SIZE_M,
    (column, row) => {
      const x = (column + sampleUniform(layout.seed + 1, column, row)) * TREE_CELL_SIZE_M;
      const y = (row + sampleUniform(layout.seed + 2, column, row)) * TREE_CELL_SIZE_M;
      if (isWooded(layout, x, y))
        crowns.push({ x, y, radiusM: 3.2 + 3.3 * sampleUniform(layout.seed + 3, column, row) });
    },
  );
  for (const crown of crowns) paintRoundShadow(raster, crown);
  for (const crown of crowns) paintCrown(raster, crown, texture);
}

function isWooded(layout: Layout, x: number, y: number): boolean {
  if (Math.min(Math.abs(getRoadOffsetM(x)), Math.abs(getRoadOffsetM(y))) < ROAD_CLEARANCE_M)
    return false;
  if (Math.abs(getValleyOffsetM(x, y)) < VALLEY_HALF_WIDTH_M) {
    if (Math.abs(getChannelOffsetM(x, y)) < CREEK_CLEARANCE_M) return false;
    if (getCreekWoodlandInsetM(x, y) > 0) return true;
  }
  const { treeLines } = layout.getBlock(getBlockIndex(x), getBlockIndex(y));
  return treeLines.some((treeLine) => getBoxInsetM(treeLine, x, y) > 0);
}

/** The sun is in the southeast. */
export function paintRoundShadow(raster: Raster, { x, y, radiusM }: Circle): void {
  const shadow = { x: x - 0.4 * radiusM, y: y - 0.5 * radiusM, radiusM };
  const penumbraM = Math.max(raster.pixelSizeM, 0.8);
  forEachPixel(raster, createBox(shadow, radiusM + penumbraM / 2), (pixelIndex, pixelX, pixelY) => {
    const coverage = getEdgeCoverage(getCircleInsetM(shadow, pixelX, pixelY), penumbraM);
    blendPixel(raster.pixels, pixelIndex, raster.palette.shadow, 1, 0.55 * coverage);
  });
}

function paintCrown(raster: Raster, crown: Circle, texture: Float32Array): void {
  const { radiusM } = crown;
  const seed = Math.floor(radiusM * 1e6);
  const color = { ...raster.palette.tree };
  blendColor(color, raster.palette.alfalfa, 0.45 * sampleUniform(seed, 0) ** 2);
  forEachPixel(raster, createBox(crown, 1.2 * radiusM), (pixelIndex, x, y) => {
    const foliage = 0.65 * sampleNoise2d(seed, x, y, 1.7) + 0.35 * sampleNoise2d(seed, y, x, 0.5);
    const coverage = getEdgeCoverage(
      getCircleInsetM(crown, x, y) + 0.2 * radiusM * foliage,
      raster.pixelSizeM,
    );
    const sunlight = (0.6 * (x - crown.x) + 0.8 * (y - crown.y)) / radiusM;
    blendPixel(
      raster.pixels,
      pixelIndex,
      color,
      1 + 0.35 * sunlight + 0.25 * foliage + 1.5 * texture[pixelIndex],
      coverage,
    );
  });
}
