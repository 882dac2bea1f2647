import type { ArtifactStore } from "../../src/store/index.ts";

export function createMemoryStore(): ArtifactStore {
  const bytesByKey = new Map<string, Uint8Array>();
  return {
    async read(key) {
      const bytes = bytesByKey.get(key);
      if (!bytes) throw new Error(`Store has no key=${key}`);
      return bytes;
    },
    async write(key, bytes) {
      bytesByKey.set(key, new Uint8Array(bytes));
    },
  };
}
