import { TILE_SIZE_PX } from "@cropmap/geo";
import { decodeBandImage, registerBands } from "../multispectral/index.ts";
import { createArrayPool, TILE_PIXEL_COUNT, type TileKernel } from "../pyramid/index.ts";
import type { ReadPhoto } from "../store/index.ts";
import { CANVAS_CHANNELS, CANVAS_STRIDE, warpCapture } from "./band-warp.ts";
import { BAND_SUM_STRIDE, type Compositor } from "./compositor.ts";
import type { MultispectralSource } from "./mosaic-plan.ts";

/** No gain evens out the bands, so they are blended over about 15 % of the flight height. */
const FEATHER_COST = 0.06;

const { RED, NIR, WEIGHT, IS_SATURATED } = CANVAS_CHANNELS;

/** Adds the unsaturated pixels of one canvas row to the row of cells that contains it. */
function addRowToCells(
  canvas: Float32Array,
  row: number,
  cellSizePx: number,
  sums: Float32Array,
): void {
  const firstCell = Math.trunc(row / cellSizePx) * (TILE_SIZE_PX / cellSizePx);
  for (let column = 0; column < TILE_SIZE_PX; column++) {
    const pixel = (row * TILE_SIZE_PX + column) * CANVAS_STRIDE;
    if (canvas[pixel + IS_SATURATED] > 0) continue;
    const offset = (firstCell + Math.trunc(column / cellSizePx)) * BAND_SUM_STRIDE;
    sums[offset + RED] += canvas[pixel + RED];
    sums[offset + NIR] += canvas[pixel + NIR];
  }
}

/** Color infrared: near-infrared is shown as red, and red as green and blue, with a gamma of 2. */
function convertToFalseColor(
  canvas: Float32Array,
  whiteReflectance: number,
  rgba: Uint8Array,
): void {
  rgba.fill(0);
  for (let index = 0; index < TILE_PIXEL_COUNT; index++) {
    const pixel = index * CANVAS_STRIDE;
    if (canvas[pixel + WEIGHT] === 0) continue;
    const scale = 1 / (canvas[pixel + WEIGHT] * whiteReflectance);
    rgba[index * 4] = 255 * Math.sqrt(Math.min(canvas[pixel + NIR] * scale, 1));
    rgba[index * 4 + 1] = 255 * Math.sqrt(Math.min(canvas[pixel + RED] * scale, 1));
    rgba[index * 4 + 2] = rgba[index * 4 + 1];
    rgba[index * 4 + 3] = 255;
  }
}

/** Blends the relative reflectances of registered red and near-infrared bands. */
export function createBandCompositor(
  kernel: TileKernel,
  { redPhotoIds, whiteReflectance }: MultispectralSource,
  readPhoto: ReadPhoto,
): Compositor<Float32Array> {
  const canvasPool = createArrayPool<Float32Array>(
    () => new Float32Array(TILE_PIXEL_COUNT * CANVAS_STRIDE),
  );
  const sums = new Float32Array(TILE_PIXEL_COUNT * BAND_SUM_STRIDE);
  const rgba = kernel.tilePool.acquire();

  return {
    featherCost: FEATHER_COST,
    canvasPool,
    async loadView({ photoId }) {
      const nir = await decodeBandImage(await readPhoto(photoId));
      const red = await decodeBandImage(await readPhoto(redPhotoIds[photoId]));
      const capture = { nir, red, mapToRed: registerBands(nir, red) };
      return (mesh, canvas) => warpCapture(capture, mesh, canvas);
    },
    sumBands(canvas, cellSizePx) {
      sums.fill(0, 0, (TILE_SIZE_PX / cellSizePx) ** 2 * BAND_SUM_STRIDE);
      for (let row = 0; row < TILE_SIZE_PX; row++) addRowToCells(canvas, row, cellSizePx, sums);
      return sums;
    },
    convertToRgba(canvas) {
      convertToFalseColor(canvas, whiteReflectance, rgba);
      return rgba;
    },
  };
}
