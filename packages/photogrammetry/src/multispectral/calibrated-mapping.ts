import { inverse, Matrix } from "ml-matrix";
import { distortRay, type ImagePoint, undistortPixel } from "../camera/index.ts";
import type { BandImage } from "./band-image.ts";

/** Maps a near-infrared pixel to the red pixel that shows the same ground. */
export type BandMapping = (nirPixel: ImagePoint) => ImagePoint;

function applyHomography(matrix: number[], { x, y }: ImagePoint): ImagePoint {
  const scale = 1 / (matrix[6] * x + matrix[7] * y + matrix[8]);
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) * scale,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) * scale,
  };
}

/** The factory's mapping. It misses parallax, and the drone's motion between the two exposures. */
export function createCalibratedMapping(nir: BandImage, red: BandImage): BandMapping {
  const nirHomography = nir.radiometry.calibratedHomography;
  const redHomography = red.radiometry.calibratedHomography;
  if (!nirHomography || !redHomography || !nir.calibration || !red.calibration) {
    const offset = red.radiometry.relativeOpticalCenterPx;
    return ({ x, y }) => ({ x: x + offset.x, y: y + offset.y });
  }

  const nirLens = { ...nir.calibration, widthPx: nir.widthPx, heightPx: nir.heightPx };
  const redLens = { ...red.calibration, widthPx: red.widthPx, heightPx: red.heightPx };
  const nirToRed = inverse(Matrix.from1DArray(3, 3, redHomography))
    .mmul(Matrix.from1DArray(3, 3, nirHomography))
    .to1DArray();
  // The homographies relate undistorted pixels.
  return (nirPixel) => {
    const ray = undistortPixel(nirLens, nirPixel);
    const { x, y } = applyHomography(nirToRed, {
      x: nirLens.principalXPx + ray.x * nirLens.focalXPx,
      y: nirLens.principalYPx + ray.y * nirLens.focalYPx,
    });
    const rayX = (x - redLens.principalXPx) / redLens.focalXPx;
    return distortRay(redLens, rayX, (y - redLens.principalYPx) / redLens.focalYPx);
  };
}
