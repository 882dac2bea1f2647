export interface Camera {
  /** EXIF `Model`. */
  model: string;
  widthPx: number;
  heightPx: number;
  focalLengthMm: number;
  sensorWidthMm: number;
  /** Brown radial distortion: distorted = undistorted * (1 + k1 r^2 + k2 r^4). */
  k1: number;
  k2: number;
  /** The center is brighter than the corners by a factor of 1 + `vignetting`. */
  vignetting: number;
}

/** Image coordinates; (0, 0) is the top-left corner of the top-left pixel. */
export interface Pixel {
  x: number;
  y: number;
}

const MINI_OPTICS = {
  focalLengthMm: 6.72,
  sensorWidthMm: 9.7,
  k1: -0.02,
  k2: 0.008,
  vignetting: 0.15,
};
const MAVIC_3_OPTICS = {
  focalLengthMm: 12.29,
  sensorWidthMm: 17.42,
  k1: -0.06,
  k2: 0.01,
  vignetting: 0.2,
};
const BAND_OPTICS = {
  focalLengthMm: 4.34,
  sensorWidthMm: 5.184,
  k1: 0.012,
  k2: -0.048,
  vignetting: 0.9,
};

export const CAMERAS = {
  "mini-3": { model: "FC3682", widthPx: 4000, heightPx: 3000, ...MINI_OPTICS },
  "mini-4-pro": { model: "FC8482", widthPx: 4032, heightPx: 3024, ...MINI_OPTICS },
  "mavic-3e": { model: "M3E", widthPx: 5280, heightPx: 3956, ...MAVIC_3_OPTICS },
  "mavic-3m": { model: "M3M", widthPx: 5280, heightPx: 3956, ...MAVIC_3_OPTICS },
  "mavic-3m-bands": { model: "M3M", widthPx: 2592, heightPx: 1944, ...BAND_OPTICS },
} satisfies Record<string, Camera>;

/** The same field of view at another resolution. */
export function resizeCamera(camera: Camera, widthPx: number): Camera {
  return { ...camera, widthPx, heightPx: Math.round((camera.heightPx * widthPx) / camera.widthPx) };
}

export function getFocalLengthPx(camera: Camera): number {
  return (camera.focalLengthMm * camera.widthPx) / camera.sensorWidthMm;
}

/** `vignetting` per squared pixel of distance from the image center. */
export function getVignettingCoefficient({ vignetting, widthPx, heightPx }: Camera): number {
  return (4 * vignetting) / (widthPx ** 2 + heightPx ** 2);
}
