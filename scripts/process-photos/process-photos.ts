import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { type InputFile, listInputFiles } from "./input-files.ts";
import { type PhotoSetResult, processPhotoSet } from "./photo-set.ts";
import { createReport, type Report } from "./report.ts";
import { createStageTimer } from "./stage-timer.ts";
import { createTaskPool, type TaskPool } from "./task-pool.ts";

const REPORT_NAME = "report.json";
const OUTPUT_NAMES = [
  "tiles",
  "manifest.json",
  "summary.json",
  "ndvi",
  "orthomosaic.tif",
  "ndvi.tif",
  REPORT_NAME,
];

export interface ProcessOptions {
  inputDirectory: string;
  outputDirectory: string;
  geotiff: boolean;
  workerCount: number;
}

async function runPipeline(
  files: InputFile[],
  pool: TaskPool,
  hasGeoTiff: boolean,
): Promise<Report> {
  const timer = createStageTimer();
  const photoIds = files.map(({ photoId }) => photoId);
  await Promise.all(photoIds.map((photoId) => pool.runTask("preparePhoto", photoId)));
  const { photoSets, rejectedPhotos } = await pool.runTask("groupPhotos", photoIds);
  if (photoSets.length === 0) {
    const { photoId, reason } = rejectedPhotos[0];
    throw new Error(`No usable photo. ${files[photoIds.indexOf(photoId)].fileName}: ${reason}`);
  }
  timer.endStage("features");

  const results: PhotoSetResult[] = [];
  for (const photoSet of photoSets) results.push(await processPhotoSet(photoSet, pool, timer));
  if (hasGeoTiff) {
    const hasIndex = results.some(({ index }) => index);
    await Promise.all([pool.runTask("exportOrthomosaic"), hasIndex && pool.runTask("exportIndex")]);
    timer.endStage("geotiff");
  }
  return createReport(files, rejectedPhotos, results, timer.cpuSecondsByStage);
}

/** The output of an earlier run is replaced. Other files with the same names are not. */
function assertReplaceableOutput(outputDirectory: string): void {
  if (existsSync(join(outputDirectory, REPORT_NAME))) return;
  const name = OUTPUT_NAMES.find((outputName) => existsSync(join(outputDirectory, outputName)));
  if (name) {
    throw new Error(
      `--output-directory ${outputDirectory} holds ${name}, which this command did not write`,
    );
  }
}

async function moveOutput(stagingDirectory: string, outputDirectory: string): Promise<void> {
  for (const name of OUTPUT_NAMES) {
    await rm(join(outputDirectory, name), { recursive: true, force: true });
    const stagedPath = join(stagingDirectory, name);
    if (existsSync(stagedPath)) await rename(stagedPath, join(outputDirectory, name));
  }
}

/** Works in a temporary directory, so that a failed run leaves the earlier output unchanged. */
export async function processPhotos(options: ProcessOptions): Promise<Report> {
  const { inputDirectory, outputDirectory, geotiff, workerCount } = options;
  const outputPaths = OUTPUT_NAMES.map((name) => resolve(outputDirectory, name));
  const files = await listInputFiles(inputDirectory, outputPaths);
  assertReplaceableOutput(outputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(join(outputDirectory, ".processing-"));
  const stagingDirectory = join(temporaryDirectory, "output");
  try {
    await using pool = createTaskPool(Math.min(workerCount, files.length), {
      scratchDirectory: join(temporaryDirectory, "scratch"),
      outputDirectory: stagingDirectory,
      filePathsByPhotoId: Object.fromEntries(files.map((file) => [file.photoId, file.filePath])),
    });
    const report = await runPipeline(files, pool, geotiff);
    await writeFile(join(stagingDirectory, REPORT_NAME), JSON.stringify(report, null, 2));
    await moveOutput(stagingDirectory, outputDirectory);
    return report;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
