import { TILE_SIZE_PX } from "@cropmap/geo";
import { type Kernel, loadKernel } from "../kernels/index.ts";
import { type ArrayPool, createArrayPool } from "./array-pool.ts";

export const TILE_PIXEL_COUNT = TILE_SIZE_PX * TILE_SIZE_PX;

/** Address space for the largest accepted photo and every tile of a block. Little of it is touched. */
const CAPACITY_MIB = 1536;

/** The exports of kernels/tiles.ts. Arrays are passed as pointers. */
interface TileFunctions {
  warpPhoto: (photo: number, widthPx: number, heightPx: number, mesh: number, tile: number) => void;
  normalizeAlpha: (tile: number) => number;
  removeAlpha: (tile: number, rgb: number) => void;
  downsampleTile: (tile: number, output: number) => void;
  sumCells: (tile: number, cellSizePx: number, sums: number) => void;
}

export interface TileKernel extends Kernel<TileFunctions> {
  /** RGBA tiles in the kernel's memory. */
  tilePool: ArrayPool<Uint8Array>;
}

export function loadTileKernel(): TileKernel {
  const kernel = loadKernel<TileFunctions>("tiles", CAPACITY_MIB);
  const tilePool = createArrayPool<Uint8Array>(() =>
    kernel.allocateArray(Uint8Array, TILE_PIXEL_COUNT * 4),
  );
  return { ...kernel, tilePool };
}
