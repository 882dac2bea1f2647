import type { ArtifactStore } from "./artifact-store.ts";

/** A product's manifest and summary are JSON, because the server sends them as they are stored. */
export function writeJson(store: ArtifactStore, key: string, value: unknown): Promise<void> {
  return store.write(key, Buffer.from(JSON.stringify(value)));
}

export async function readJson(store: ArtifactStore, key: string): Promise<unknown> {
  return JSON.parse(new TextDecoder().decode(await store.read(key)));
}
