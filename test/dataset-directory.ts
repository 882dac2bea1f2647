import { resolve } from "node:path";

/** Resolves `segments` under `DATASET_DIRECTORY`, which holds the public test data. */
export function getDatasetPath(...segments: string[]): string {
  const datasetDirectory = process.env.DATASET_DIRECTORY;
  if (!datasetDirectory) throw new Error("DATASET_DIRECTORY is not set; see docs/testing.md");
  return resolve(datasetDirectory, ...segments);
}
