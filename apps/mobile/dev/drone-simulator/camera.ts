import type { DjiMediaFile } from "../../src/native/NativeDjiSdk.ts";
import { type Capture, getLocation, getProfile, TICK_MILLIS, type World } from "./world.ts";

/** Time from the exposure to `KeyNewlyGeneratedMediaFile`. */
const WRITE_LATENCY_MILLIS = 600;
const BAND_CAPTURE_INTERVAL_MILLIS = 2000;

type FileBand = "rgb" | "green" | "red" | "red_edge" | "nir";

const FILE_SUFFIXES: Record<FileBand, string> = {
  rgb: "D.JPG",
  green: "MS_G.TIF",
  red: "MS_R.TIF",
  red_edge: "MS_RE.TIF",
  nir: "MS_NIR.TIF",
};

export interface CardFile extends Omit<DjiMediaFile, "fileSize"> {
  capture: Capture;
  band: FileBand;
}

/** Supplies the content of the card's files. */
export interface PhotoSource {
  /** The size that the media list shows. Shorter content is padded to it. */
  getByteCount: (file: CardFile) => number;
  readFile: (file: CardFile) => Promise<Uint8Array>;
}

export function isCameraReady({ drone, conditions }: World): boolean {
  const { camera, elapsedMillis } = drone;
  return (
    !conditions.isCameraFailing && !camera.isInMediaMode && elapsedMillis >= camera.readyAtMillis
  );
}

/** Does nothing while the camera is not ready. */
export function triggerCamera(world: World): void {
  if (!isCameraReady(world)) return;
  const { drone, conditions } = world;
  const { camera, captures, elapsedMillis } = drone;
  const profile = getProfile(world);
  const hasBands = profile.hasBandCameras && camera.storesBands;
  const rgbIntervalMillis = camera.isFullResolution
    ? profile.fullResolutionIntervalMillis
    : profile.minPhotoIntervalMillis;
  const intervalMillis = hasBands ? BAND_CAPTURE_INTERVAL_MILLIS : rgbIntervalMillis;
  // A trigger falls anywhere within its tick, so consecutive triggers can appear one tick closer.
  camera.readyAtMillis = elapsedMillis + intervalMillis - TICK_MILLIS;
  if (world.getRandom() < conditions.missedPhotoProbability) return;

  const capture: Capture = {
    fileIndex: (captures.at(-1)?.fileIndex ?? 0) + 1,
    modelId: conditions.modelId,
    position: getLocation(world),
    homePoint: drone.homePoint,
    altitudeM: drone.position.up,
    headingDeg: drone.headingDeg,
    gimbalPitchDeg: camera.gimbalPitchDeg,
    timeMillis: drone.epochMillis + elapsedMillis,
    hasBands,
    isFullResolution: camera.isFullResolution,
  };
  captures.push(capture);
  world.scheduleTask(WRITE_LATENCY_MILLIS, () => world.announceCapture(capture));
}

export function listCaptureFiles(capture: Capture): CardFile[] {
  const { fileIndex, hasBands, timeMillis } = capture;
  const timeDigits = new Date(timeMillis).toISOString().replace(/\D/g, "").slice(0, 14);
  const prefix = `DJI_${timeDigits}_${String(fileIndex).padStart(4, "0")}`;
  const bands: FileBand[] = hasBands ? ["rgb", "green", "red", "red_edge", "nir"] : ["rgb"];
  return bands.map((band) => ({
    capture,
    band,
    fileIndex,
    fileName: `${prefix}_${FILE_SUFFIXES[band]}`,
  }));
}
