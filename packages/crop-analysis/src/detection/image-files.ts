import { basename } from "node:path";
import { selectEvenly } from "../numeric/statistics.ts";
import { decodeRgbImage, type RgbImage } from "../vegetation/rgb-image.ts";
import {
  calibrateDetection,
  CALIBRATION_SAMPLE_COUNT,
  CALIBRATION_SAMPLE_SIZE_CM,
  extractCalibrationSample,
  type ScaledImage,
} from "./calibration.ts";
import { analyzeImage, type ImageAnalysis } from "./image-analysis.ts";
import type { CropSettings } from "./row-calibration.ts";

const MIN_IMAGE_SIZE_CM = 30;

export interface ImageFileSettings extends CropSettings {
  gsdCm: number;
}

export interface AnalyzedImageFile extends ImageAnalysis {
  path: string;
  image: RgbImage;
}

async function readImageFile(path: string, gsdCm: number): Promise<ScaledImage> {
  const image = await decodeRgbImage(path).catch((cause: Error) => {
    throw new Error(`Cannot decode ${basename(path)}: ${cause.message.split("\n")[0]}`, { cause });
  });
  if (Math.min(image.width, image.height) * gsdCm < MIN_IMAGE_SIZE_CM) {
    throw new Error(
      `${basename(path)} shows less than ${MIN_IMAGE_SIZE_CM} cm of ground at gsdCm=${gsdCm}`,
    );
  }
  return { image, gsdCm };
}

/** Takes more images where they are small, to see as much ground as a flight's sample. */
async function readCalibrationSamples(paths: string[], gsdCm: number): Promise<ScaledImage[]> {
  const readSample = async (path: string): Promise<ScaledImage> =>
    extractCalibrationSample(await readImageFile(path, gsdCm));
  const { width, height } = (await readSample(paths[0])).image;
  const imagesPerSample = (CALIBRATION_SAMPLE_SIZE_CM / gsdCm) ** 2 / (width * height);
  const samples: ScaledImage[] = [];
  for (const path of selectEvenly(paths, Math.round(CALIBRATION_SAMPLE_COUNT * imagesPerSample))) {
    samples.push(await readSample(path));
  }
  return samples;
}

/** Analyzes `paths`, which must not be empty, as the photos of one flight. */
export async function* analyzeImageFiles(
  paths: string[],
  settings: ImageFileSettings,
): AsyncGenerator<AnalyzedImageFile> {
  const { gsdCm } = settings;
  const calibration = calibrateDetection(
    await readCalibrationSamples(paths, gsdCm),
    settings,
    gsdCm,
  );
  for (const path of paths) {
    const scaledImage = await readImageFile(path, gsdCm);
    yield { path, image: scaledImage.image, ...analyzeImage(scaledImage, calibration) };
  }
}
