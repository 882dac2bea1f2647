import type { CameraMetadata, LensCalibration, Radiometry } from "./photo-metadata.ts";
import { type ImageSize, parseNumbers, type Tags } from "./tags.ts";

const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);
const MILLIMETERS_BY_RESOLUTION_UNIT: Record<number, number> = { 2: 25.4, 3: 10, 4: 1 };
const INCH_RESOLUTION_UNIT = 2;
/** Wider images are vertical crops of a 4:3 sensor. */
const MAX_SENSOR_ASPECT_RATIO = 1.6;
/** Focal length over the longer image side: from a 120° to a 6° field of view. */
const MIN_FOCAL_RATIO = 0.28;
const MAX_FOCAL_RATIO = 10;
const MAX_SCALE_MISMATCH = 0.01;
const HOMOGRAPHY_LENGTH = 9;

/** This file's pixels per calibrated pixel. Null without a calibration, or after a crop. */
function readCalibrationScale(tags: Tags, { widthPx, heightPx }: ImageSize): number | null {
  const centerX = tags.getXmpNumber("CalibratedOpticalCenterX");
  const centerY = tags.getXmpNumber("CalibratedOpticalCenterY");
  if (!centerX || !centerY) return null;
  const scale = widthPx / (2 * centerX);
  return Math.abs(heightPx / (2 * centerY) / scale - 1) < MAX_SCALE_MISMATCH ? scale : null;
}

function readCalibration(tags: Tags, size: ImageSize): LensCalibration | null {
  const scale = readCalibrationScale(tags, size);
  const [fx, fy, cx, cy, k1, k2, p1, p2, k3 = 0] = parseNumbers(
    tags.getXmpText("DewarpData")?.split(";")[1],
  );
  const isDewarped = tags.getXmpNumber("DewarpFlag") === 1;
  if (scale === null || p2 === undefined || fx <= 0 || fy <= 0 || isDewarped) return null;
  return {
    focalXPx: fx * scale,
    focalYPx: fy * scale,
    skewPx: 0,
    principalXPx: size.widthPx / 2 + cx * scale,
    principalYPx: size.heightPx / 2 + cy * scale,
    k1,
    k2,
    k3,
    p1,
    p2,
  };
}

function readCalibratedFocalLengthPx(tags: Tags, size: ImageSize): number {
  return (
    (tags.getXmpNumber("CalibratedFocalLength") ?? 0) * (readCalibrationScale(tags, size) ?? 0)
  );
}

function readFocalPlaneFocalLengthPx(tags: Tags, longSidePx: number): number {
  const unit = tags.getExifNumber("FocalPlaneResolutionUnit") ?? INCH_RESOLUTION_UNIT;
  const pixelsPerMm =
    (tags.getExifNumber("FocalPlaneXResolution") ?? 0) / MILLIMETERS_BY_RESOLUTION_UNIT[unit];
  // The resolution refers to the size that the camera recorded.
  const recordedLongSidePx = Math.max(
    tags.getExifNumber("PixelXDimension") ?? longSidePx,
    tags.getExifNumber("PixelYDimension") ?? 0,
  );
  return ((tags.getExifNumber("FocalLength") ?? 0) * pixelsPerMm * longSidePx) / recordedLongSidePx;
}

function readEquivalentFocalLengthPx(tags: Tags, longSidePx: number, shortSidePx: number): number {
  const isCropped = longSidePx / shortSidePx > MAX_SENSOR_ASPECT_RATIO;
  const diagonalPx = Math.hypot(longSidePx, isCropped ? (longSidePx * 3) / 4 : shortSidePx);
  return ((tags.getExifNumber("FocalLengthIn35mmFilm") ?? 0) * diagonalPx) / FULL_FRAME_DIAGONAL_MM;
}

export function readCamera(tags: Tags, size: ImageSize): CameraMetadata {
  const longSidePx = Math.max(size.widthPx, size.heightPx);
  const focalLengthPx = [
    readCalibratedFocalLengthPx(tags, size),
    readFocalPlaneFocalLengthPx(tags, longSidePx),
    readEquivalentFocalLengthPx(tags, longSidePx, Math.min(size.widthPx, size.heightPx)),
  ].find((value) => value >= MIN_FOCAL_RATIO * longSidePx && value <= MAX_FOCAL_RATIO * longSidePx);
  return {
    model: tags.getExifText("Model"),
    focalLengthPx: focalLengthPx ?? null,
    calibration: readCalibration(tags, size),
  };
}

/** Returns null when a tag that reflectance cannot do without is missing. */
export function readRadiometry(tags: Tags, size: ImageSize): Radiometry | null {
  const blackLevel = tags.getXmpNumber("BlackLevel") ?? tags.getXmpNumber("BlackCurrent");
  const sensorGain = tags.getXmpNumber("SensorGain");
  // The XMP tag is in microseconds, and more precise than the EXIF tag.
  const exposureSeconds =
    (tags.getXmpNumber("ExposureTime") ?? 0) / 1e6 || tags.getExifNumber("ExposureTime");
  if (blackLevel === null || !sensorGain || !exposureSeconds) return null;

  const homography = parseNumbers(tags.getXmpText("CalibratedHMatrix"));
  const isVignettingCorrected = tags.getXmpNumber("VignettingFlag") === 1;
  return {
    blackLevel,
    sensorGain,
    sensorGainAdjustment: tags.getXmpNumber("SensorGainAdjustment") ?? 1,
    exposureSeconds,
    irradiance: tags.getXmpNumber("Irradiance") || null,
    vignettingCoefficients: isVignettingCorrected
      ? []
      : parseNumbers(tags.getXmpText("VignettingData")),
    opticalCenterPx: {
      x: tags.getXmpNumber("CalibratedOpticalCenterX") ?? size.widthPx / 2,
      y: tags.getXmpNumber("CalibratedOpticalCenterY") ?? size.heightPx / 2,
    },
    relativeOpticalCenterPx: {
      x: tags.getXmpNumber("RelativeOpticalCenterX") ?? 0,
      y: tags.getXmpNumber("RelativeOpticalCenterY") ?? 0,
    },
    calibratedHomography: homography.length === HOMOGRAPHY_LENGTH ? homography : null,
  };
}
