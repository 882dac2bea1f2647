import { deserialize, serialize } from "node:v8";
import type { ArtifactStore } from "./artifact-store.ts";

/** Reads and writes one kind of value, which may hold typed arrays, under `<kind>/<id>`. */
export interface Artifact<Value> {
  read: (store: ArtifactStore, id: string | number) => Promise<Value>;
  write: (store: ArtifactStore, id: string | number, value: Value) => Promise<void>;
}

export function defineArtifact<Value>(kind: string, version: number): Artifact<Value> {
  return {
    async read(store, id) {
      const stored: { version: number; value: Value } = deserialize(
        await store.read(`${kind}/${id}`),
      );
      if (stored.version !== version) {
        throw new Error(
          `Artifact ${kind}/${id} has version=${stored.version}; expected ${version}`,
        );
      }
      return stored.value;
    },
    write: (store, id, value) => store.write(`${kind}/${id}`, serialize({ version, value })),
  };
}
