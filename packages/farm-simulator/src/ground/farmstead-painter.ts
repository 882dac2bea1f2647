import { type Farmstead, type Layout, listBlocks } from "../landscape/layout.ts";
import {
  type Box,
  type Circle,
  createBox,
  getBoxCenter,
  getCircleInsetM,
  type Point,
} from "../landscape/plane.ts";
import { createRandom, sampleNoise2d } from "../landscape/random.ts";
import type { Color } from "./palettes.ts";
import {
  blendPixel,
  forEachPixel,
  getBoxCoverage,
  getEdgeCoverage,
  getViewportBox,
  paintBox,
  type Raster,
} from "./raster.ts";
import { paintRoundShadow } from "./tree-painter.ts";

const MAX_BUILDING_PIXEL_SIZE_M = 30;
const SHADOW_LENGTH_M = 2;
const GRAIN_BIN_SPACING_M = 11;

/** Coverage of the gravel yard and of its driveway, which leads north to the road. */
export function getYardCoverage(
  { seed, box }: Farmstead,
  x: number,
  y: number,
  pixelSizeM: number,
): number {
  const yard = {
    x: box.left + 56,
    y: box.top + 60,
    radiusM: 23 + 7 * sampleNoise2d(seed, x, y, 18),
  };
  const driveway = createBox({ x: yard.x - 6, y: box.top + 22 }, 2.2, 29);
  return Math.max(
    getEdgeCoverage(getCircleInsetM(yard, x, y), Math.max(pixelSizeM, 2)) *
      Math.min(1, yard.radiusM / pixelSizeM),
    getBoxCoverage(driveway, x, y, pixelSizeM),
  );
}

export function paintFarmsteads(raster: Raster, layout: Layout): void {
  if (raster.pixelSizeM > MAX_BUILDING_PIXEL_SIZE_M) return;
  for (const { farmstead } of listBlocks(layout, getViewportBox(raster))) {
    if (farmstead) paintFarmstead(raster, farmstead);
  }
}

function paintFarmstead(raster: Raster, { seed, box }: Farmstead): void {
  const random = createRandom(seed ^ 1);
  const { shingleRoof, metalRoof, paintedRoof } = raster.palette;
  const samplePosition = (eastM: number, southM: number): Point => ({
    x: box.left + eastM + random(-4, 4),
    y: box.top + southM + random(-4, 4),
  });

  const house = samplePosition(28, 27);
  paintBuilding(raster, createBox({ x: house.x + 8, y: house.y + 5 }, 3.5, 5), shingleRoof);
  paintBuilding(raster, createBox(house, random(6, 9), 4.5), shingleRoof);
  paintBuilding(raster, createBox(samplePosition(84, 50), random(7, 9), random(13, 20)), metalRoof);
  paintBuilding(
    raster,
    createBox(samplePosition(26, 62), random(9, 13), random(5, 7)),
    random() < 0.5 ? paintedRoof : metalRoof,
  );

  const firstBin = samplePosition(44, 88);
  const binCount = Math.floor(random(1, 5));
  for (let index = 0; index < binCount; index++) {
    paintGrainBin(raster, {
      x: firstBin.x + index * GRAIN_BIN_SPACING_M,
      y: firstBin.y,
      radiusM: random(3.4, 4.8),
    });
  }
}

/** A gable roof whose ridge follows the longer side of `box`. */
function paintBuilding(raster: Raster, box: Box, roofColor: Color): void {
  const center = getBoxCenter(box);
  const shadow = { ...box, left: box.left - SHADOW_LENGTH_M, top: box.top - SHADOW_LENGTH_M };
  const isRidgeEastWest = box.right - box.left > box.bottom - box.top;
  const sunlitSlope = isRidgeEastWest ? { ...box, top: center.y } : { ...box, left: center.x };
  paintBox(raster, shadow, raster.palette.shadow, 1, 0.6);
  paintBox(raster, box, roofColor, 0.78, 1);
  paintBox(raster, sunlitSlope, roofColor, 1.05, 1);
}

function paintGrainBin(raster: Raster, bin: Circle): void {
  paintRoundShadow(raster, bin);
  forEachPixel(raster, createBox(bin, bin.radiusM), (pixelIndex, x, y) => {
    const sunlight = Math.cos(Math.atan2(y - bin.y, x - bin.x) - Math.PI / 4);
    const coverage = getEdgeCoverage(getCircleInsetM(bin, x, y), raster.pixelSizeM);
    blendPixel(
      raster.pixels,
      pixelIndex,
      raster.palette.metalRoof,
      0.88 + 0.2 * sunlight,
      coverage,
    );
  });
}
