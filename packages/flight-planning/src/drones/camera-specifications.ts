import type { Camera } from "./camera.ts";

export const HALF_INCH_12MP: Camera = {
  sensorWidthMm: 6.4,
  sensorHeightMm: 4.8,
  focalLengthMm: 4.4,
  widthPx: 4000,
  heightPx: 3000,
  minIntervalSeconds: 2,
  bytesPerCapture: 5e6,
};

export const MATRICE_30_WIDE: Camera = {
  sensorWidthMm: 6.4,
  sensorHeightMm: 4.8,
  focalLengthMm: 4.5,
  widthPx: 4000,
  heightPx: 3000,
  minIntervalSeconds: 2,
  bytesPerCapture: 5e6,
};

export const MINI_12MP: Camera = {
  sensorWidthMm: 9.7,
  sensorHeightMm: 7.3,
  focalLengthMm: 6.72,
  widthPx: 4032,
  heightPx: 3024,
  minIntervalSeconds: 2,
  bytesPerCapture: 5e6,
};

export const ONE_INCH_12MP: Camera = {
  sensorWidthMm: 13.1,
  sensorHeightMm: 9.8,
  focalLengthMm: 8.7,
  widthPx: 4096,
  heightPx: 3072,
  minIntervalSeconds: 2,
  bytesPerCapture: 7e6,
};

export const FOUR_THIRDS_20MP: Camera = {
  sensorWidthMm: 17.4,
  sensorHeightMm: 13,
  focalLengthMm: 12.29,
  widthPx: 5280,
  heightPx: 3956,
  minIntervalSeconds: 0.7,
  bytesPerCapture: 9e6,
};

export const MAVIC_3M_BANDS: Camera = {
  sensorWidthMm: 5.2,
  sensorHeightMm: 3.9,
  focalLengthMm: 4.34,
  widthPx: 2592,
  heightPx: 1944,
  minIntervalSeconds: 2.4,
  bytesPerCapture: 49e6,
};

export const MAVIC_4_PRO_25MP: Camera = {
  sensorWidthMm: 17.4,
  sensorHeightMm: 11.6,
  focalLengthMm: 14,
  widthPx: 6144,
  heightPx: 4096,
  minIntervalSeconds: 2,
  bytesPerCapture: 15e6,
};

export const ZENMUSE_P1_35MM: Camera = {
  sensorWidthMm: 35.9,
  sensorHeightMm: 24,
  focalLengthMm: 35,
  widthPx: 8192,
  heightPx: 5460,
  minIntervalSeconds: 0.7,
  bytesPerCapture: 20e6,
};

/** The 48 MP or 50 MP mode of a quad Bayer sensor whose binned mode is `camera`. */
export function createUnbinnedMode(camera: Camera): Camera {
  return {
    ...camera,
    widthPx: camera.widthPx * 2,
    heightPx: camera.heightPx * 2,
    minIntervalSeconds: 5,
    bytesPerCapture: camera.bytesPerCapture * 4,
  };
}
