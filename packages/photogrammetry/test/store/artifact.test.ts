import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createDirectoryStore, defineArtifact } from "../../src/store/index.ts";
import { createMemoryStore } from "../support/memory-store.ts";

test("reads typed arrays back from a directory", async () => {
  const directory = await mkdtemp(join(tmpdir(), "artifact-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const artifact = defineArtifact("samples", 1);
  const value = { pixels: new Float32Array([1.5, -2]) };

  await artifact.write(createDirectoryStore(directory), "first", value);

  expect(await artifact.read(createDirectoryStore(directory), "first")).toEqual(value);
});

test("refuses a value of another version", async () => {
  const store = createMemoryStore();
  await defineArtifact("samples", 1).write(store, "first", {});

  await expect(defineArtifact("samples", 2).read(store, "first")).rejects.toThrow(
    "version=1; expected 2",
  );
});
