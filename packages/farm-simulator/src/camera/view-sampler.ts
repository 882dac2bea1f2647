import { interpolateValue } from "../landscape/interpolation.ts";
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

/** A position on the straight texture path between two mesh nodes of an image row. */
interface SpanCursor {
  column: number;
  endColumn: number;
  u: number;
  v: number;
  stepU: number;
  stepV: number;
}

/** Texture coordinates are fixed-point numbers with this many fractional bits. */
const FRACTION_BITS = 14;
const FIXED_POINT_ONE = 1 << FRACTION_BITS;
const WEIGHT_SHIFT = FRACTION_BITS - 8;
const TILE_SHIFT = FRACTION_BITS + TILE_SIZE_BITS;
const TEXEL_MASK = TILE_SIZE - 1;
/** V8 folds a local constant into the sampling loop, but not an imported one. */
const STRIDE = TILE_STRIDE;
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
        FIXED_POINT_ONE * interpolateValue(mesh.u[upper], mesh.u[upper + columnCount], weight);
      rowV[node] =
        FIXED_POINT_ONE * interpolateValue(mesh.v[upper], mesh.v[upper + columnCount], weight);
    }
  }

  return (row) => {
    interpolateMeshRow(row);
    for (let node = 0; node < columnCount - 1; node++) {
      const u = rowU[node];
      const v = rowV[node];
      const stepU = ((rowU[node + 1] - u) / MESH_STEP_PX) | 0;
      const stepV = ((rowV[node + 1] - v) / MESH_STEP_PX) | 0;
      const cursor = {
        column: node * MESH_STEP_PX,
        endColumn: (node + 1) * MESH_STEP_PX,
        u,
        v,
        stepU,
        stepV,
      };
      while (cursor.column < cursor.endColumn) {
        sampleTile(colors, getTile(cursor.u >> TILE_SHIFT, cursor.v >> TILE_SHIFT), cursor);
      }
    }
    return colors;
  };
}

/** Samples bilinearly, and advances `cursor` until it ends or leaves `tile`. */
function sampleTile(colors: Int32Array, tile: Int32Array, cursor: SpanCursor): void {
  const { endColumn, stepU, stepV, u: startU, v: startV } = cursor;
  let { column, u, v } = cursor;
  while (column < endColumn && ((u ^ startU) | (v ^ startV)) >> TILE_SHIFT === 0) {
    const index =
      ((v >> FRACTION_BITS) & TEXEL_MASK) * STRIDE + ((u >> FRACTION_BITS) & TEXEL_MASK);
    const weightU = (u >> WEIGHT_SHIFT) & 0xff;
    const upper = mixPackedColors(tile[index], tile[index + 1], weightU);
    const lower = mixPackedColors(tile[index + STRIDE], tile[index + STRIDE + 1], weightU);
    colors[column++] = mixPackedColors(upper, lower, (v >> WEIGHT_SHIFT) & 0xff);
    u += stepU;
    v += stepV;
  }
  cursor.column = column;
  cursor.u = u;
  cursor.v = v;
}

/** Rounded interpolation by `weight` / 256. Red and blue share one multiplication. */
function mixPackedColors(from: number, to: number, weight: number): number {
  const redBlue = from & RED_BLUE_MASK;
  const green = from & GREEN_MASK;
  const redBlueStep = (Math.imul((to & RED_BLUE_MASK) - redBlue, weight) + 0x800080) >> 8;
  const greenStep = (Math.imul((to & GREEN_MASK) - green, weight) + 0x008000) >> 8;
  return ((redBlue + redBlueStep) & RED_BLUE_MASK) | ((green + greenStep) & GREEN_MASK);
}
