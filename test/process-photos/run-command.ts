import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";

const SCRIPT_PATH = join(import.meta.dirname, "../../scripts/process-photos.ts");

const rootDirectory = mkdtempSync(join(tmpdir(), "process-photos-"));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createDirectory() {
  return mkdtempSync(join(rootDirectory, "directory-"));
}

export function runProcessPhotos(inputDirectory, outputDirectory = createDirectory()) {
  const options = [
    `--input-directory=${inputDirectory}`,
    `--output-directory=${outputDirectory}`,
    "--geotiff",
    "--worker-count=2",
  ];
  const { status, stderr } = spawnSync(process.execPath, [SCRIPT_PATH, ...options], {
    encoding: "utf8",
  });
  const reportPath = join(outputDirectory, "report.json");
  const report = existsSync(reportPath) ? JSON.parse(readFileSync(reportPath, "utf8")) : null;
  return { status, stderr, report, outputDirectory };
}
