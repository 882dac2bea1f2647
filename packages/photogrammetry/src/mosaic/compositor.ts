import type { ArrayPool } from "../pyramid/index.ts";
import type { MosaicView } from "./mosaic-block.ts";
import type { TileMesh } from "./tile-mesh.ts";

/** Each cell of `sumBands` has four values: red, green, blue, or red, near-infrared; then padding. */
export const BAND_SUM_STRIDE = 4;

/** Blends one kind of photo. A `Canvas` accumulates the weighted views of one tile. */
export interface Compositor<Canvas> {
  /** The difference in view cost over which two views are blended. */
  featherCost: number;
  canvasPool: ArrayPool<Canvas>;
  /** Decodes what `meshes` need of the view. The result is valid until the next call. */
  loadView: (view: MosaicView, meshes: TileMesh[]) => Promise<DrawMesh<Canvas>>;
  /** Sums each band over squares of `cellSizePx`. The result is valid until the next call. */
  sumBands: (canvas: Canvas, cellSizePx: number) => Float32Array;
  /** Returns pixels in the kernel's memory, valid until the next call or the canvas's release. */
  convertToRgba: (canvas: Canvas) => Uint8Array;
}

type DrawMesh<Canvas> = (mesh: TileMesh, canvas: Canvas) => void;
