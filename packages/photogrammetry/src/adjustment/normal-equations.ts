import {
  addTransposedVectorProduct,
  addVectorProduct,
  allocateArray,
  BLOCK_LENGTH,
  getRowPointer,
  VALUE_BYTE_COUNT,
} from "./block-algebra.ts";
import { BLOCK_SIZE } from "./bundle.ts";

/** A symmetric system of 8 × 8 blocks, of which the upper triangle is stored in kernel memory. */
export interface NormalEquations {
  /** For each block column, the offset into `values` of each stored block row. */
  columns: Map<number, number>[];
  values: Float64Array;
  rightHandSide: Float64Array;
}

/** `rowsByColumn[c]` lists the nonzero block rows above the diagonal in column `c`. */
export function allocateNormalEquations(rowsByColumn: number[][]): NormalEquations {
  let blockCount = 0;
  const columns = rowsByColumn.map(
    (rows, column) => new Map([...rows, column].map((row) => [row, blockCount++ * BLOCK_LENGTH])),
  );
  return {
    columns,
    values: allocateArray(Float64Array, blockCount * BLOCK_LENGTH).fill(0),
    rightHandSide: allocateArray(Float64Array, columns.length * BLOCK_SIZE).fill(0),
  };
}

/** Offset into `values` of the block at `row` ≤ `column`. */
export function getBlockOffset(equations: NormalEquations, row: number, column: number): number {
  return equations.columns[column].get(row)!;
}

export function scaleDiagonal(equations: NormalEquations, factor: number): void {
  for (let column = 0; column < equations.columns.length; column++) {
    const offset = getBlockOffset(equations, column, column);
    for (let index = 0; index < BLOCK_LENGTH; index += BLOCK_SIZE + 1) {
      equations.values[offset + index] *= factor;
    }
  }
}

/** Writes matrix · `vector` to `product`. Both are in kernel memory. */
export function multiplyMatrix(
  { columns, values }: NormalEquations,
  vector: Float64Array,
  product: Float64Array,
): void {
  product.fill(0);
  columns.forEach((offsets, column) => {
    offsets.forEach((offset, row) => {
      const block = values.byteOffset + offset * VALUE_BYTE_COUNT;
      addVectorProduct(
        getRowPointer(product, row),
        block,
        getRowPointer(vector, column),
        BLOCK_SIZE,
        1,
      );
      if (row === column) return;
      addTransposedVectorProduct(
        getRowPointer(product, column),
        block,
        getRowPointer(vector, row),
        BLOCK_SIZE,
        1,
      );
    });
  });
}
