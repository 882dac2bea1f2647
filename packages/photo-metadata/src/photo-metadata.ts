import type { Band } from "@cropmap/contracts/photo";
import type { LatLng } from "@cropmap/geo";

/** Factory calibration in the OpenCV model, in the pixels of this file. */
export interface LensCalibration {
  focalXPx: number;
  focalYPx: number;
  /** Shear of x by y, as a rolling shutter causes in sideways flight. */
  skewPx: number;
  principalXPx: number;
  principalYPx: number;
  k1: number;
  k2: number;
  k3: number;
  p1: number;
  p2: number;
}

export interface CameraMetadata {
  model: string | null;
  /** In the pixels of this file, also after it was resized. */
  focalLengthPx: number | null;
  calibration: LensCalibration | null;
}

export interface Attitude {
  /** Bearing of the image's top edge, clockwise from north, in [0, 360). Often wrong. */
  yawDeg: number | null;
  /** -90 is straight down. Null when no gimbal reported it. */
  gimbalPitchDeg: number | null;
}

/** DJI's tags of one multispectral band. */
export interface Radiometry {
  blackLevel: number;
  sensorGain: number;
  sensorGainAdjustment: number;
  exposureSeconds: number;
  /** Null when the sunlight sensor reported nothing, or zero. */
  irradiance: number | null;
  /** k0 to k5 of the factor 1 + k0·r + … + k5·r⁶; empty when already corrected or unknown. */
  vignettingCoefficients: number[];
  /** The origin of r. */
  opticalCenterPx: { x: number; y: number };
  /** This band's offset from the near-infrared band. */
  relativeOpticalCenterPx: { x: number; y: number };
  /** Row-major homography from this band to the common image plane (Mavic 3M). */
  calibratedHomography: number[] | null;
}

export interface PhotoMetadata {
  format: "jpeg" | "tiff";
  /** Size of the stored pixels. The EXIF orientation is never applied. */
  widthPx: number;
  heightPx: number;
  position: LatLng;
  hasRtkFix: boolean;
  /** ISO 8601 in UTC. A camera clock without a zone is read in this device's zone. */
  takenAt: string | null;
  /** Above sea level; its offset can change between batteries. */
  absoluteAltitudeM: number | null;
  /** Above the take-off point, which is not the height above the photographed ground. */
  relativeAltitudeM: number | null;
  attitude: Attitude;
  camera: CameraMetadata;
  band: Band;
  /** Shared by the files of one multispectral capture. */
  captureId: string | null;
  /** Null for `rgb`. */
  radiometry: Radiometry | null;
}
