/** The smooth part of the ground's color: fields, grass, woodland, roads and water. */
import {
  getChannelOffsetM,
  getCreekWoodlandInsetM,
  getValleyOffsetM,
  VALLEY_HALF_WIDTH_M,
} from "../landscape/creeks.ts";
import { getShapeInsetM } from "../landscape/field-shape.ts";
import { smoothStep } from "../landscape/interpolation.ts";
import { type Block, getBlockIndex, getRoadOffsetM, type Layout } from "../landscape/layout.ts";
import { getCircleInsetM } from "../landscape/plane.ts";
import { sampleNoise2d, sampleUniform } from "../landscape/random.ts";
import { getGreenShare } from "../landscape/regions.ts";
import { getYardCoverage } from "./farmstead-painter.ts";
import { createFieldShader } from "./field-shader.ts";
import { blendColor, type Color, copyColor } from "./palettes.ts";
import { getBoxCoverage, getEdgeCoverage, getStripeCoverage, type Raster } from "./raster.ts";

/** Writes the color at a point, and returns the share of the pixel that is water. */
export type LandShader = (color: Color, x: number, y: number) => number;

/** The shader's output has no detail finer than this. */
export const SHADER_RESOLUTION_M = 0.25;
const ROAD_WIDTH_M = 7;
const ROAD_CROWN_WIDTH_M = 1.2;
const GRASS_MARGIN_WIDTH_M = 20;
const MIN_WOODLAND_EDGE_M = 5;
const CREEK_WIDTH_M = 7;
/** Between these pixel sizes, individual fields fade into the mean color of their region. */
const FIELD_FADE_START_M = 70;
const FIELD_FADE_END_M = 220;
const TYPICAL_FIELD_SIZE_M = 400;

export function createLandShader(layout: Layout, raster: Raster): LandShader {
  const { palette } = raster;
  const filterSizeM = Math.max(raster.pixelSizeM, 2 * SHADER_RESOLUTION_M);
  const woodlandEdgeM = Math.max(filterSizeM, MIN_WOODLAND_EDGE_M);
  const regionWeight = smoothStep(FIELD_FADE_START_M, FIELD_FADE_END_M, filterSizeM);
  // The mean of the fields in a pixel varies less as their number grows.
  const speckleRange = Math.min(1, TYPICAL_FIELD_SIZE_M / filterSizeM);
  const shadeField = createFieldShader(raster);
  const layerColor = { ...palette.grass };

  function shadeFieldMargin(color: Color, block: Block, x: number, y: number): void {
    copyColor(color, palette.grass);
    const dryness =
      0.35 +
      0.3 * sampleNoise2d(layout.seed, x, y, 90) +
      0.15 * sampleNoise2d(layout.seed, y, x, 17);
    blendColor(color, palette.dryGrass, dryness);
    // A running weighted mean, which starts with the share of the pixel that is grass.
    let totalCoverage = 1;
    for (const { shape } of block.fields)
      totalCoverage -= getEdgeCoverage(getShapeInsetM(shape, x, y), filterSizeM);
    totalCoverage = Math.max(0, totalCoverage) * Math.min(1, GRASS_MARGIN_WIDTH_M / filterSizeM);
    for (const field of block.fields) {
      const coverage = getEdgeCoverage(getShapeInsetM(field.shape, x, y), filterSizeM);
      if (coverage === 0) continue;
      totalCoverage += coverage;
      shadeField(layerColor, field, x, y);
      blendColor(color, layerColor, coverage / totalCoverage);
    }
  }

  function shadeGravel(color: Color, block: Block, x: number, y: number): void {
    if (block.farmstead)
      blendColor(color, palette.gravel, 0.85 * getYardCoverage(block.farmstead, x, y, filterSizeM));
    const roadOffsetM = Math.min(Math.abs(getRoadOffsetM(x)), Math.abs(getRoadOffsetM(y)));
    blendColor(color, palette.gravel, getStripeCoverage(roadOffsetM, ROAD_WIDTH_M, filterSizeM));
    blendColor(
      color,
      palette.paleSoil,
      0.4 * getStripeCoverage(roadOffsetM, ROAD_CROWN_WIDTH_M, filterSizeM),
    );
  }

  /** Returns the water coverage. */
  function shadeValley(color: Color, x: number, y: number): number {
    const distanceM = Math.abs(getValleyOffsetM(x, y));
    if (distanceM > VALLEY_HALF_WIDTH_M + filterSizeM) return 0;
    const woodlandWidthM = 2 * (getCreekWoodlandInsetM(x, y) + distanceM);
    blendColor(color, palette.tree, getStripeCoverage(distanceM, woodlandWidthM, woodlandEdgeM));
    return getStripeCoverage(getChannelOffsetM(x, y), CREEK_WIDTH_M, filterSizeM);
  }

  /** Returns the water coverage. */
  function shadeBlock(color: Color, x: number, y: number): number {
    const block = layout.getBlock(getBlockIndex(x), getBlockIndex(y));
    for (const field of block.fields) {
      if (getShapeInsetM(field.shape, x, y) < filterSizeM / 2) continue;
      shadeField(color, field, x, y);
      return 0;
    }
    shadeFieldMargin(color, block, x, y);
    for (const treeLine of block.treeLines) {
      blendColor(color, palette.tree, getBoxCoverage(treeLine, x, y, woodlandEdgeM));
    }
    const creekCoverage = shadeValley(color, x, y);
    blendColor(color, palette.water, creekCoverage);
    shadeGravel(color, block, x, y);
    return creekCoverage;
  }

  return (color, x, y) => {
    const creekCoverage = regionWeight < 1 ? shadeBlock(color, x, y) : 0;
    if (regionWeight > 0) {
      const speckle = sampleUniform(layout.seed, Math.floor(x), Math.floor(y)) - 0.5;
      copyColor(layerColor, palette.brownRegion);
      blendColor(layerColor, palette.greenRegion, getGreenShare(x, y) + speckleRange * speckle);
      blendColor(color, layerColor, regionWeight);
    }
    if (!layout.pond) return creekCoverage;
    const pondCoverage = getEdgeCoverage(getCircleInsetM(layout.pond, x, y), filterSizeM);
    blendColor(color, palette.water, pondCoverage);
    return Math.max(creekCoverage, pondCoverage);
  };
}
