/**
 * Creeks meander from southwest to northeast, one in each diagonal strip of the plane. They do not
 * depend on the seed, so the default field has the same boundary in every landscape.
 */
import { interpolateValue } from "./interpolation.ts";
import { type Box, getBoxCenter } from "./plane.ts";
import { hashIntegers, sampleNoise1d, sampleNoise2d } from "./random.ts";

/** The points where `normalX * x + normalY * y >= offsetM`. */
export interface HalfPlane {
  normalX: number;
  normalY: number;
  offsetM: number;
}

export const VALLEY_HALF_WIDTH_M = 62;
const STRIP_WIDTH_M = 5200;
const CREEK_SEED = 11;
const BANK_SAMPLE_COUNT = 10;
/** Puts one creek across the southeast corner of the default field. */
const FIRST_STRIP_CENTER_M = 425 - calculateMeanderM(0, 0);

function getDownstreamM(x: number, y: number): number {
  return (x - y) * Math.SQRT1_2;
}

function getCrossStreamM(x: number, y: number): number {
  return (x + y) * Math.SQRT1_2;
}

function getStripIndex(x: number, y: number): number {
  return Math.round((getCrossStreamM(x, y) - FIRST_STRIP_CENTER_M) / STRIP_WIDTH_M);
}

function calculateMeanderM(stripIndex: number, downstreamM: number): number {
  const seed = hashIntegers(CREEK_SEED, stripIndex);
  return (
    1900 * sampleNoise1d(seed, downstreamM / 6100 + 0.37 * stripIndex) +
    400 * sampleNoise1d(seed ^ 1, downstreamM / 1700) +
    45 * sampleNoise1d(seed ^ 2, downstreamM / 380)
  );
}

function getValleyCenterM(stripIndex: number, downstreamM: number): number {
  return (
    FIRST_STRIP_CENTER_M + stripIndex * STRIP_WIDTH_M + calculateMeanderM(stripIndex, downstreamM)
  );
}

/** Signed cross-stream distance from the center line of the nearest valley. */
export function getValleyOffsetM(x: number, y: number): number {
  return getCrossStreamM(x, y) - getValleyCenterM(getStripIndex(x, y), getDownstreamM(x, y));
}

/** Signed cross-stream distance from the water, which winds inside its valley. */
export function getChannelOffsetM(x: number, y: number): number {
  return getValleyOffsetM(x, y) + 20 * sampleNoise2d(CREEK_SEED, x, y, 55);
}

export function getCreekWoodlandInsetM(x: number, y: number): number {
  const halfWidthM =
    38 +
    17 * sampleNoise2d(CREEK_SEED + 1, x, y, 130) +
    7 * sampleNoise2d(CREEK_SEED + 2, x, y, 28);
  return halfWidthM - Math.abs(getValleyOffsetM(x, y));
}

export function getHalfPlaneInsetM(halfPlane: HalfPlane, x: number, y: number): number {
  return halfPlane.normalX * x + halfPlane.normalY * y - halfPlane.offsetM;
}

/** The arable half-planes on both sides of the nearest valley, valid within `box`. */
export function listValleySides(box: Box): HalfPlane[] {
  const center = getBoxCenter(box);
  const stripIndex = getStripIndex(center.x, center.y);
  const startM = getDownstreamM(box.left, box.bottom);
  const endM = getDownstreamM(box.right, box.top);
  const slope =
    (getValleyCenterM(stripIndex, endM) - getValleyCenterM(stripIndex, startM)) / (endM - startM);
  const intercepts: number[] = [];
  for (let index = 0; index < BANK_SAMPLE_COUNT; index++) {
    const downstreamM = interpolateValue(startM, endM, index / BANK_SAMPLE_COUNT);
    intercepts.push(getValleyCenterM(stripIndex, downstreamM) - slope * downstreamM);
  }
  const length = Math.sqrt(1 + slope * slope);
  const normalX = ((1 - slope) * Math.SQRT1_2) / length;
  const normalY = ((1 + slope) * Math.SQRT1_2) / length;
  return [
    {
      normalX: -normalX,
      normalY: -normalY,
      offsetM: (VALLEY_HALF_WIDTH_M - Math.min(...intercepts)) / length,
    },
    { normalX, normalY, offsetM: (VALLEY_HALF_WIDTH_M + Math.max(...intercepts)) / length },
  ];
}
