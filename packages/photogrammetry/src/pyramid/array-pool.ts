export interface ArrayPool<PooledArray> {
  /** Returns an array of zeros. */
  acquire: () => PooledArray;
  release: (array: PooledArray) => void;
}

/** Reuses large arrays: the page faults of a new one cost more than the pixels drawn into it. */
export function createArrayPool<PooledArray extends Uint8Array | Float32Array>(
  allocateArray: () => PooledArray,
): ArrayPool<PooledArray> {
  const freeArrays: PooledArray[] = [];
  return {
    acquire() {
      const array = freeArrays.pop() ?? allocateArray();
      array.fill(0);
      return array;
    },
    release: (array) => freeArrays.push(array),
  };
}
