import { availableParallelism } from "node:os";
import { InvalidArgumentError, program } from "commander";
import { processPhotos, type ProcessOptions } from "./process-photos/process-photos.ts";

function parseWorkerCount(text: string): number {
  if (!/^[1-9]\d{0,2}$/.test(text)) throw new InvalidArgumentError("Expected 1 to 999.");
  return Number(text);
}

async function runCommand(options: ProcessOptions): Promise<void> {
  // All workers share libuv's thread pool for sharp and file access. Its default size is 4.
  process.env.UV_THREADPOOL_SIZE ??= String(options.workerCount);
  const report = await processPhotos(options);
  console.log(
    `report.json: ${report.registeredPhotoCount} of ${report.photoCount} files registered, ` +
      `${report.approximatePhotoCount} placed by position, ${report.rejectedPhotos.length} rejected`,
  );
}

await program
  .name("process:photos")
  .description("Makes the orthomosaic and the vegetation index of one flight.")
  .requiredOption("--input-directory <path>", "searched recursively for JPEG and TIFF files")
  .requiredOption("--output-directory <path>", "receives report.json and the tile pyramids")
  .option("--geotiff", "also write orthomosaic.tif and ndvi.tif", false)
  .option("--worker-count <integer>", "worker threads", parseWorkerCount, availableParallelism())
  .action(runCommand)
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
