import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { extractPhotoFeatures } from "../../src/features/index.ts";
import { summaryArtifact } from "../../src/features/photo-artifacts.ts";
import { alignFlight } from "../support/align-flight.ts";
import { createMemoryStore } from "../support/memory-store.ts";

export async function readFiles(directory, namePattern = /\.jpg$/i) {
  const names = (await readdir(directory)).filter((name) => namePattern.test(name)).sort();
  return Array.fromAsync(names, async (name) => ({
    photoId: name,
    bytes: await readFile(join(directory, name)),
  }));
}

export async function extractFlight(files) {
  const store = createMemoryStore();
  const summaries = await Array.fromAsync(files, (file) =>
    extractPhotoFeatures({ ...file, store }),
  );
  return { store, summaries, photoIds: files.map((file) => file.photoId) };
}

export async function alignFiles(files) {
  return alignFlight(await extractFlight(files));
}

/** Aligns `flight` as if its photos carried the tags that `editMetadata(metadata, index)` returns. */
export async function alignWithTags(flight, editMetadata) {
  const writeSummary = (summary) => summaryArtifact.write(flight.store, summary.photoId, summary);
  for (const [index, summary] of flight.summaries.entries()) {
    await writeSummary({
      ...summary,
      metadata: { ...summary.metadata, ...editMetadata(summary.metadata, index) },
    });
  }
  try {
    return await alignFlight(flight);
  } finally {
    await Promise.all(flight.summaries.map(writeSummary));
  }
}
