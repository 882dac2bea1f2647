import {
  addTransposedProduct,
  addTransposedVectorProduct,
  addVectorProduct,
  allocateArray,
  BLOCK_BYTE_COUNT,
  BLOCK_LENGTH,
  getRowPointer,
} from "./block-algebra.ts";
import { BLOCK_SIZE } from "./bundle.ts";
import { invertCholeskyFactor } from "./dense-cholesky.ts";
import type { NormalEquations } from "./normal-equations.ts";

/** The blocks of one column of U, from `firstRow` to the diagonal, which is stored inverted. */
interface SkylineColumn {
  firstRow: number;
  values: Float64Array;
}

/** The upper Cholesky factor U of a system whose couplings between clusters are ignored. */
export type SkylineFactor = SkylineColumn[];

/** Unknowns are split into clusters of `clusterSize` consecutive blocks. */
export function allocateFactor(equations: NormalEquations, clusterSize: number): SkylineFactor {
  return equations.columns.map((offsets, column) => {
    const clusterStart = column - (column % clusterSize);
    const firstRow = Math.min(...offsets.keys().filter((row) => row >= clusterStart));
    return {
      firstRow,
      values: allocateArray(Float64Array, (column - firstRow + 1) * BLOCK_LENGTH),
    };
  });
}

function getBlockPointer({ firstRow, values }: SkylineColumn, row: number): number {
  return values.byteOffset + (row - firstRow) * BLOCK_BYTE_COUNT;
}

function factorColumn(factor: SkylineFactor, column: number, scratchBlock: Float64Array): void {
  const current = factor[column];
  for (let row = current.firstRow; row <= column; row++) {
    const block = getBlockPointer(current, row);
    const offset = (row - current.firstRow) * BLOCK_LENGTH;
    const start = Math.max(current.firstRow, factor[row].firstRow);
    const rowCount = (row - start) * BLOCK_SIZE;
    addTransposedProduct(
      block,
      getBlockPointer(factor[row], start),
      getBlockPointer(current, start),
      rowCount,
      -1,
    );
    if (row === column) {
      invertCholeskyFactor(current.values, offset, BLOCK_SIZE);
    } else {
      scratchBlock.fill(0);
      addTransposedProduct(
        scratchBlock.byteOffset,
        getBlockPointer(factor[row], row),
        block,
        BLOCK_SIZE,
        1,
      );
      current.values.set(scratchBlock, offset);
    }
  }
}

/** Block Cholesky factorization, column by column. */
export function computeFactor(
  factor: SkylineFactor,
  equations: NormalEquations,
  scratchBlock: Float64Array,
): void {
  factor.forEach(({ firstRow, values }, column) => {
    values.fill(0);
    equations.columns[column].forEach((offset, row) => {
      if (row < firstRow) return;
      values.set(
        equations.values.subarray(offset, offset + BLOCK_LENGTH),
        (row - firstRow) * BLOCK_LENGTH,
      );
    });
    factorColumn(factor, column, scratchBlock);
  });
}

/** Replaces `vector` by (UᵀU)⁻¹ · `vector`, by forward and back substitution. */
export function solveWithFactor(
  factor: SkylineFactor,
  vector: Float64Array,
  intermediate: Float64Array,
): void {
  intermediate.fill(0);
  for (let column = 0; column < factor.length; column++) {
    const { firstRow, values } = factor[column];
    const rowCount = (column - firstRow) * BLOCK_SIZE;
    const remainder = getRowPointer(vector, column);
    const inverse = getBlockPointer(factor[column], column);
    addTransposedVectorProduct(
      remainder,
      values.byteOffset,
      getRowPointer(intermediate, firstRow),
      rowCount,
      -1,
    );
    addTransposedVectorProduct(
      getRowPointer(intermediate, column),
      inverse,
      remainder,
      BLOCK_SIZE,
      1,
    );
  }
  vector.fill(0);
  for (let column = factor.length - 1; column >= 0; column--) {
    const { firstRow, values } = factor[column];
    const rowCount = (column - firstRow) * BLOCK_SIZE;
    const solution = getRowPointer(vector, column);
    const inverse = getBlockPointer(factor[column], column);
    addVectorProduct(solution, inverse, getRowPointer(intermediate, column), BLOCK_SIZE, 1);
    addVectorProduct(
      getRowPointer(intermediate, firstRow),
      values.byteOffset,
      solution,
      rowCount,
      -1,
    );
  }
}
