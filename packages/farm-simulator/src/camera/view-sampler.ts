import { interpolate } from "../landscape/interpolation.ts";
import {
  type Spectrum,
  type TextureCache,
  TILE_SIZE,
  TILE_SIZE_BITS,
  TILE_STRIDE,
} from "./texture-cache.ts";
import { MESH_STEP_PX, type ViewMesh } from "./view-mesh.ts";

/** Returns the packed ground colors of one image row. The next call overwrites the array. */
export type RowSampler = (row: number) => Int32Array;

/** Texture coordinates are fixed-point numbers with this many fractional bits. */
const FRACTION_BITS = 14;
const FIXED_POINT_ONE = 1 << FRACTION_BITS;
const WEIGHT_SHIFT = FRACTION_BITS - 8;
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0x00ff00;

export function createRowSampler(
  cache: TextureCache,
  spectrum: Spectrum,
  mesh: ViewMesh,
): RowSampler {
  const { columnCount, tileColumnCount } = mesh;
  const colors = new Int32Array((columnCount - 1) * MESH_STEP_PX);
  const tiles = new Array<Int32Array | null>(tileColumnCount * mesh.tileRowCount).fill(null);
  const rowU = new Int32Array(columnCount);
  const rowV = new Int32Array(columnCount);

  function getTile(column: number, row: number): Int32Array {
    return (tiles[row * tileColumnCount + column] ??= cache.getTile(
      spectrum,
      mesh.texelSizeM,
      mesh.firstTileColumn + column,
      mesh.firstTileRow + row,
    ));
  }

  function interpolateMeshRow(row: number): void {
    const weight = (row % MESH_STEP_PX) / MESH_STEP_PX;
    const offset = Math.floor(row / MESH_STEP_PX) * columnCount;
    for (let node = 0; node < columnCount; node++) {
      const upper = offset + node;
      rowU[node] =
        FIXED_POINT_ONE * interpolate(mesh.u[upper], mesh.u[upper + columnCount], weight);
      rowV[node] =
        FIXED_POINT_ONE * interpolate(mesh.v[upper], mesh.v[upper + columnCount], weight);
    }
  }

  return (row) => {
    interpolateMeshRow(row);
    for (let node = 0; node < columnCount - 1; node++) {
      let u = rowU[node];
      let v = rowV[node];
      const stepU = ((rowU[node + 1] - u) / MESH_STEP_PX) | 0;
      const stepV = ((rowV[node + 1] - v) / MESH_STEP_PX) | 0;
      for (let column = node * MESH_STEP_PX; column < (node + 1) * MESH_STEP_PX; column++) {
        const texelU = u >> FRACTION_BITS;
        const texelV = v >> FRACTION_BITS;
        const tile = getTile(texelU >> TILE_SIZE_BITS, texelV >> TILE_SIZE_BITS);
        const index = (texelV & (TILE_SIZE - 1)) * TILE_STRIDE + (texelU & (TILE_SIZE - 1));
        const weightU = (u >> WEIGHT_SHIFT) & 0xff;
        const upper = mixPackedColors(tile[index], tile[index + 1], weightU);
        const lower = mixPackedColors(
          tile[index + TILE_STRIDE],
          tile[index + TILE_STRIDE + 1],
          weightU,
        );
        colors[column] = mixPackedColors(upper, lower, (v >> WEIGHT_SHIFT) & 0xff);
        u += stepU;
        v += stepV;
      }
    }
    return colors;
  };
}

/** Rounded interpolation by `weight` / 256. Red and blue share one multiplication. */
function mixPackedColors(from: number, to: number, weight: number): number {
  const redBlue =
    Math.imul(from & RED_BLUE_MASK, 256 - weight) +
    Math.imul(to & RED_BLUE_MASK, weight) +
    0x800080;
  const green =
    Math.imul(from & GREEN_MASK, 256 - weight) + Math.imul(to & GREEN_MASK, weight) + 0x008000;
  return ((redBlue >> 8) & RED_BLUE_MASK) | ((green >> 8) & GREEN_MASK);
}
