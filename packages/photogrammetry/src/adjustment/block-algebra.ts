import { loadKernel } from "../kernels/index.ts";
import { BLOCK_SIZE } from "./bundle.ts";

type AddProduct = (
  target: number,
  left: number,
  right: number,
  rowCount: number,
  scale: number,
) => void;

/** See kernels/block-algebra.ts. */
interface BlockAlgebraFunctions {
  addTransposedProduct: AddProduct;
  addTransposedVectorProduct: AddProduct;
  addVectorProduct: AddProduct;
}

export const BLOCK_LENGTH = BLOCK_SIZE * BLOCK_SIZE;
export const VALUE_BYTE_COUNT = Float64Array.BYTES_PER_ELEMENT;
export const ROW_BYTE_COUNT = BLOCK_SIZE * VALUE_BYTE_COUNT;
export const BLOCK_BYTE_COUNT = BLOCK_LENGTH * VALUE_BYTE_COUNT;

/** Address space. An adjustment touches about 40 KiB for each photo. */
const CAPACITY_MIB = 2000;

export const {
  allocateArray,
  freeArrays,
  functions: { addTransposedProduct, addTransposedVectorProduct, addVectorProduct },
} = loadKernel<BlockAlgebraFunctions>("block-algebra", CAPACITY_MIB);

/** Pointer to the 8 values of `vector` that belong to block `blockIndex`. */
export function getRowPointer(vector: Float64Array, blockIndex: number): number {
  return vector.byteOffset + blockIndex * ROW_BYTE_COUNT;
}
