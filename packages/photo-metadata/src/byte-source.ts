/** Random access to a file, so that reading its metadata never loads its pixels. */
export interface ByteSource {
  byteCount: number;
  /** `offset + length` never exceeds `byteCount`. */
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
