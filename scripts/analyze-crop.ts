import { mkdir, readdir, realpath, writeFile } from "node:fs/promises";
import { join, parse } from "node:path";
import { NO_RESULT_TEXTS, type NoResultReason } from "@cropmap/contracts/analysis-result";
import { CROP_IDS } from "@cropmap/contracts/crops";
import { plantingSchema } from "@cropmap/contracts/field";
import { formatCount } from "@cropmap/contracts/formatting";
import { analyzeImageFiles, renderOverlay } from "@cropmap/crop-analysis/detection";
import { InvalidArgumentError, Option, program } from "commander";

interface Options {
  inputDirectory: string;
  outputDirectory: string;
  crop: string;
  gsdCm: number;
  rowSpacingCm?: number;
}

/** Excludes hidden files, such as the "._" files that macOS writes to memory cards. */
const IMAGE_FILE_NAME = /^[^.].*\.(jpe?g|png|tiff?|webp)$/i;
const GSD_LIMITS_CM = { min: 0.01, max: 100 };

function parseGsdCm(text: string): number {
  const { min, max } = GSD_LIMITS_CM;
  const gsdCm = Number(text);
  if (gsdCm >= min && gsdCm <= max) return gsdCm;
  throw new InvalidArgumentError(`Expected ${min} to ${max}.`);
}

function parseRowSpacingCm(text: string): number {
  const { error } = plantingSchema.shape.rowSpacingCm.safeParse(Number(text));
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return Number(text);
}

async function listImagePaths(inputDirectory: string): Promise<string[]> {
  const fileNames = (await readdir(inputDirectory))
    .filter((name) => IMAGE_FILE_NAME.test(name))
    .sort();
  if (fileNames.length === 0)
    throw new Error(`${inputDirectory} has no JPEG, PNG, TIFF or WebP file`);
  for (const [name, collidingNames] of Map.groupBy(fileNames, (fileName) => parse(fileName).name)) {
    if (collidingNames.length > 1)
      throw new Error(`${collidingNames.join(" and ")} would both write ${name}.json`);
  }
  return fileNames.map((fileName) => join(inputDirectory, fileName));
}

async function createOutputDirectory({ inputDirectory, outputDirectory }: Options): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  if ((await realpath(inputDirectory)) === (await realpath(outputDirectory))) {
    throw new Error(
      "--output-directory equals --input-directory; overlays would replace the images",
    );
  }
}

function describeCount(count: number, noun: string, reason: NoResultReason | null): string {
  return reason ? `no ${noun} count (${NO_RESULT_TEXTS[reason].title})` : formatCount(count, noun);
}

async function analyzeCrop(options: Options): Promise<void> {
  const { inputDirectory, outputDirectory, crop, gsdCm, rowSpacingCm = null } = options;
  const paths = await listImagePaths(inputDirectory);
  await createOutputDirectory(options);
  for await (const file of analyzeImageFiles(paths, { crop, gsdCm, rowSpacingCm })) {
    const { name } = parse(file.path);
    const { plants, weeds, noCountReason, noWeedMapReason } = file;
    await writeFile(
      join(outputDirectory, `${name}.json`),
      JSON.stringify({ plants, weeds, noCountReason, noWeedMapReason }),
    );
    await writeFile(join(outputDirectory, `${name}.jpg`), await renderOverlay(file, gsdCm));
    const plantText = describeCount(plants.length, "plant", noCountReason);
    console.log(`${name}: ${plantText}, ${describeCount(weeds.length, "weed", noWeedMapReason)}`);
  }
}

await program
  .name("analyze:crop")
  .description("Finds the plants and weeds in top-down images of one field on one day.")
  .requiredOption("--input-directory <path>", "holds the images")
  .addOption(new Option("--crop <id>").choices(CROP_IDS).makeOptionMandatory())
  .requiredOption("--gsd-cm <number>", "ground size of one pixel", parseGsdCm)
  .requiredOption("--output-directory <path>", "receives a JSON file and an overlay for each image")
  .option("--row-spacing-cm <number>", "used where the images show too few rows", parseRowSpacingCm)
  .action(analyzeCrop)
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
