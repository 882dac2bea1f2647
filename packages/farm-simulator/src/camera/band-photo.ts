/** Mavic 3M band files. The sensor model is the inverse of DJI's radiometric correction. */
import { toRadians } from "@cropmap/geo";
import { REFLECTANCE_PER_LEVEL } from "../ground/palettes.ts";
import { createRandom, sampleNormal } from "../landscape/random.ts";
import { type Camera, getFocalLengthPx, getVignettingCoefficient } from "./cameras.ts";
import { type CameraPose, type Capture, getTimeSeed } from "./capture.ts";
import { createExifDirectories, createXmpPacket, type DjiAttributes } from "./dji-tags.ts";
import { encodeBytes, encodeLong, encodeShort, encodeTiff } from "./tiff.ts";
import type { RowSampler } from "./view-sampler.ts";

export type SpectralBand = "red" | "nir";

interface BandSensor {
  attributes: DjiAttributes;
  /** Position of the band in a packed multispectral color. */
  channelShift: number;
  gainAdjustment: number;
  nominalIrradiance: number;
  nominalExposureMicros: number;
  /** Mounting angles relative to the NIR camera, which the calibration tags describe. */
  forwardTiltDeg: number;
  rightTiltDeg: number;
}

interface BandExposure {
  irradiance: number;
  gain: number;
  exposureMicros: number;
}

const SENSORS: Record<SpectralBand, BandSensor> = {
  red: {
    attributes: {
      ImageSource: "MS_R_CAMERA",
      BandName: "Red",
      BandFreq: "650(+/-16)nm",
      SensorIndex: "2",
    },
    channelShift: 0,
    gainAdjustment: 0.541948,
    nominalIrradiance: 13_400,
    nominalExposureMicros: 800,
    forwardTiltDeg: 0.2,
    rightTiltDeg: 0.12,
  },
  nir: {
    attributes: {
      ImageSource: "MS_NIR_CAMERA",
      BandName: "NIR",
      BandFreq: "860(+/-26)nm",
      SensorIndex: "4",
    },
    channelShift: 8,
    gainAdjustment: 1,
    nominalIrradiance: 9900,
    nominalExposureMicros: 1000,
    forwardTiltDeg: 0,
    rightTiltDeg: 0,
  },
};
const TAGS = {
  imageWidth: 256,
  imageLength: 257,
  bitsPerSample: 258,
  compression: 259,
  photometricInterpretation: 262,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  xmp: 700,
};
const BLACK_LEVEL = 3200;
const MAX_RAW_VALUE = 65_535;
/** Raw counts per unit of reflectance, irradiance and exposure second. Common to the bands. */
const SENSITIVITY = 5600;
/** Standard deviation of the rotation between the exposures of two bands, which no tag records. */
const MOTION_TILT_DEG = 0.05;

/** The true pose of a band's camera. `capture.pose` is that of the NIR camera. */
export function getBandPose({ pose, time }: Capture, band: SpectralBand): CameraPose {
  if (band === "nir") return pose;
  const seed = getTimeSeed(time) ^ 1;
  return {
    ...pose,
    forwardTiltDeg:
      pose.forwardTiltDeg + SENSORS[band].forwardTiltDeg + MOTION_TILT_DEG * sampleNormal(seed, 0),
    rightTiltDeg:
      pose.rightTiltDeg + SENSORS[band].rightTiltDeg + MOTION_TILT_DEG * sampleNormal(seed, 1),
  };
}

export function encodeBandPhoto(
  sampleRow: RowSampler,
  camera: Camera,
  capture: Capture,
  band: SpectralBand,
): Buffer {
  const exposure = chooseExposure(SENSORS[band], capture);
  const attributes = {
    ...describeOptics(SENSORS[band], camera),
    ...describeRadiometry(SENSORS[band], exposure),
  };
  const directories = createExifDirectories(camera, capture, exposure.exposureMicros);
  directories.image.push(
    encodeLong(TAGS.imageWidth, camera.widthPx),
    encodeLong(TAGS.imageLength, camera.heightPx),
    encodeShort(TAGS.bitsPerSample, 16),
    encodeShort(TAGS.compression, 1),
    encodeShort(TAGS.photometricInterpretation, 1),
    encodeShort(TAGS.samplesPerPixel, 1),
    encodeLong(TAGS.rowsPerStrip, camera.heightPx),
    encodeBytes(TAGS.xmp, createXmpPacket(camera, capture, attributes)),
  );
  return encodeTiff(
    directories,
    new Uint8Array(exposeSensor(sampleRow, camera, band, exposure).buffer),
  );
}

/** Automatic exposure compensates for the light, and each band has its own gain and time. */
function chooseExposure(sensor: BandSensor, { time, brightness }: Capture): BandExposure {
  const random = createRandom(getTimeSeed(time) ^ sensor.nominalIrradiance);
  return {
    irradiance: sensor.nominalIrradiance * brightness,
    gain: Math.round(random(1000, 1100)) / 1000,
    exposureMicros: Math.round((sensor.nominalExposureMicros * random(0.8, 1.2)) / brightness),
  };
}

function exposeSensor(
  sampleRow: RowSampler,
  camera: Camera,
  band: SpectralBand,
  { irradiance, gain, exposureMicros }: BandExposure,
): Uint16Array {
  const { widthPx, heightPx } = camera;
  const { channelShift, gainAdjustment } = SENSORS[band];
  const countsPerLevel =
    (REFLECTANCE_PER_LEVEL[band] * SENSITIVITY * irradiance * gain * (exposureMicros / 1e6)) /
    gainAdjustment;
  const signalsByLevel = Float64Array.from({ length: 256 }, (_, level) => level * countsPerLevel);
  const vignetting = getVignettingCoefficient(camera);
  const values = new Uint16Array(widthPx * heightPx);

  function exposeRow(row: number, colors: Int32Array): void {
    const y = row - heightPx / 2;
    for (let column = 0, x = -widthPx / 2; column < widthPx; column++, x++) {
      const level = (colors[column] >> channelShift) & 0xff;
      const signal = signalsByLevel[level] / (1 + vignetting * (x * x + y * y));
      values[row * widthPx + column] = Math.min(MAX_RAW_VALUE, BLACK_LEVEL + (signal | 0));
    }
  }

  for (let row = 0; row < heightPx; row++) exposeRow(row, sampleRow(row));
  return values;
}

function describeRadiometry(sensor: BandSensor, exposure: BandExposure): DjiAttributes {
  return {
    ...sensor.attributes,
    Irradiance: exposure.irradiance.toFixed(3),
    SensorGain: exposure.gain.toFixed(3),
    ExposureTime: String(exposure.exposureMicros),
    SensorGainAdjustment: sensor.gainAdjustment.toFixed(6),
    BlackLevel: String(BLACK_LEVEL),
  };
}

function describeOptics(sensor: BandSensor, camera: Camera): DjiAttributes {
  const focalLengthPx = getFocalLengthPx(camera);
  // Position in this band of the NIR image's center, relative to this band's center.
  const offsetX = -focalLengthPx * toRadians(sensor.rightTiltDeg);
  const offsetY = focalLengthPx * toRadians(sensor.forwardTiltDeg);
  const dewarpValues = [focalLengthPx, focalLengthPx, 0, 0, camera.k1, camera.k2, 0, 0, 0];
  return {
    DewarpFlag: "0",
    DewarpData: `2023-05-23;${dewarpValues.map((value) => value.toFixed(12)).join(",")}`,
    CalibratedFocalLength: focalLengthPx.toFixed(6),
    CalibratedOpticalCenterX: (camera.widthPx / 2).toFixed(6),
    CalibratedOpticalCenterY: (camera.heightPx / 2).toFixed(6),
    RelativeOpticalCenterX: offsetX.toFixed(6),
    RelativeOpticalCenterY: offsetY.toFixed(6),
    CalibratedHMatrix: [1, 0, -offsetX, 0, 1, -offsetY, 0, 0, 1]
      .map((value) => value.toExponential(6))
      .join(","),
    VignettingFlag: "0",
    VignettingData: [0, getVignettingCoefficient(camera), 0, 0, 0, 0]
      .map((value) => value.toExponential(6))
      .join(", "),
  };
}
