import type { Camera } from "../camera/index.ts";
import type { Thumbnail } from "../features/thumbnail.ts";
import { type GroundSample, listGroundSamples, type SampleGrid } from "./ground-samples.ts";

export const COLOR_CHANNELS = [0, 1, 2];
export const SHADING_TERM_COUNT = 6;
/** Radius of the tent filter, in thumbnail pixels: about half the distance between samples. */
const FILTER_RADIUS_PX = 2;
/** Keeps the noise of near-black values from dominating their logarithm. */
const BLACK_OFFSET = 4;

/** What one photo shows at the points of the sample grid. The arrays are parallel. */
export interface PhotoObservations {
  sampleIndices: Uint32Array;
  /** Fractions of the photo's width and height. */
  us: Float32Array;
  vs: Float32Array;
  /** `SHADING_TERM_COUNT` values per sample. */
  shadingTerms: Float32Array;
  logValuesByChannel: Float32Array[];
}

/** Two radial terms for vignetting, and four in the view direction for the sun's reflection. */
function calculateShadingTerms(
  { lens, center }: Camera,
  { ground, pixel }: GroundSample,
): number[] {
  const radiusSquared =
    ((2 * pixel.x - lens.widthPx) ** 2 + (2 * pixel.y - lens.heightPx) ** 2) /
    (lens.widthPx ** 2 + lens.heightPx ** 2);
  const east = (ground.eastM - center.eastM) / (center.upM - ground.upM);
  const north = (ground.northM - center.northM) / (center.upM - ground.upM);
  const length = Math.sqrt(1 + east * east + north * north);
  const [x, y] = [east / length, north / length];
  return [radiusSquared, radiusSquared * radiusSquared, x, y, x * y, x * x - y * y];
}

function sampleThumbnail(thumbnail: Thumbnail, channel: number, u: number, v: number): number {
  const { widthPx, heightPx, rgb } = thumbnail;
  const x = u * widthPx - 0.5;
  const y = v * heightPx - 0.5;
  const firstColumn = Math.max(Math.ceil(x - FILTER_RADIUS_PX), 0);
  const endColumn = Math.min(x + FILTER_RADIUS_PX, widthPx);
  const endRow = Math.min(y + FILTER_RADIUS_PX, heightPx);
  let weightedSum = 0;
  let totalWeight = 0;
  for (let row = Math.max(Math.ceil(y - FILTER_RADIUS_PX), 0); row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      const weight =
        (FILTER_RADIUS_PX - Math.abs(column - x)) * (FILTER_RADIUS_PX - Math.abs(row - y));
      weightedSum += weight * rgb[(row * widthPx + column) * COLOR_CHANNELS.length + channel];
      totalWeight += weight;
    }
  }
  return weightedSum / totalWeight;
}

export function observePhoto(
  grid: SampleGrid,
  camera: Camera,
  thumbnail: Thumbnail,
): PhotoObservations {
  const samples = listGroundSamples(grid, camera);
  const us = new Float32Array(samples.map(({ pixel }) => pixel.x / camera.lens.widthPx));
  const vs = new Float32Array(samples.map(({ pixel }) => pixel.y / camera.lens.heightPx));
  return {
    sampleIndices: new Uint32Array(samples.map(({ sampleIndex }) => sampleIndex)),
    us,
    vs,
    shadingTerms: new Float32Array(
      samples.flatMap((sample) => calculateShadingTerms(camera, sample)),
    ),
    logValuesByChannel: COLOR_CHANNELS.map((channel) =>
      us.map((u, index) =>
        Math.log(sampleThumbnail(thumbnail, channel, u, vs[index]) + BLACK_OFFSET),
      ),
    ),
  };
}
