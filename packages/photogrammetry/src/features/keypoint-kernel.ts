import { loadKernel } from "../kernels/index.ts";

/** See kernels/keypoints.ts. */
interface KeypointFunctions {
  convertRgbToGray: (rgb: number, gray: number, pixelCount: number) => void;
  blurImage: (source: number, target: number, pixelCount: number, stride: number) => void;
  computeBlobResponse: (image: number, response: number, width: number, height: number) => void;
  findMaxima: (
    response: number,
    width: number,
    height: number,
    margin: number,
    indices: number,
  ) => number;
  describeKeypoint: (center: number, pattern: number, descriptor: number) => void;
  findNearestDescriptors: (
    queries: number,
    queryCount: number,
    targets: number,
    targetCount: number,
    results: number,
  ) => void;
}

const CAPACITY_MIB = 32;

/** Its arrays are scratch space: every user frees them first, and keeps none across an `await`. */
export const keypointKernel = loadKernel<KeypointFunctions>("keypoints", CAPACITY_MIB);
