import { readFileSync } from "node:fs";

/** TypeScript declares this global only in its DOM library. */
declare const WebAssembly: {
  Memory: new (pageCounts: { initial: number; maximum: number }) => { buffer: ArrayBuffer };
  Module: new (binary: Uint8Array) => object;
  Instance: new (module: object, imports: object) => { exports: unknown };
};

interface TypedArrayConstructor<TypedArray> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): TypedArray;
  BYTES_PER_ELEMENT: number;
}

/** A WebAssembly module with a fixed-size memory, so that arrays in it never detach. */
export interface Kernel<Functions> {
  functions: Functions;
  /** Returns an uninitialized array in the kernel's memory. Its `byteOffset` is its pointer. */
  allocateArray: <TypedArray>(
    type: TypedArrayConstructor<TypedArray>,
    length: number,
  ) => TypedArray;
  /** Makes the memory of every allocated array available again. */
  freeArrays: () => void;
}

const PAGE_BYTE_COUNT = 65_536;
/** The first page holds the module's constants. */
const ARENA_START = PAGE_BYTE_COUNT;
const VECTOR_BYTE_COUNT = 16;

/**
 * Instantiates kernels/`name`.ts with `capacityMib` of memory, of which only the touched pages
 * become resident. Each array is 16-byte aligned and followed by at least 16 spare bytes, so a
 * SIMD loop may overrun its end by one vector.
 */
export function loadKernel<Functions>(name: string, capacityMib: number): Kernel<Functions> {
  const binary = readFileSync(new URL(`../../build/kernels/${name}.wasm`, import.meta.url));
  const pageCount = 1 + Math.ceil((capacityMib * 2 ** 20) / PAGE_BYTE_COUNT);
  const memory = new WebAssembly.Memory({ initial: pageCount, maximum: pageCount });
  const instance = new WebAssembly.Instance(new WebAssembly.Module(binary), { env: { memory } });
  let nextOffset = ARENA_START;

  return {
    functions: instance.exports as Functions,
    allocateArray(type, length) {
      const vectorCount = Math.ceil((length * type.BYTES_PER_ELEMENT) / VECTOR_BYTE_COUNT) + 1;
      const endOffset = nextOffset + vectorCount * VECTOR_BYTE_COUNT;
      if (endOffset > memory.buffer.byteLength) {
        throw new RangeError(`Kernel ${name} needs ${endOffset} bytes; capacityMib=${capacityMib}`);
      }
      const array = new type(memory.buffer, nextOffset, length);
      nextOffset = endOffset;
      return array;
    },
    freeArrays() {
      nextOffset = ARENA_START;
    },
  };
}
