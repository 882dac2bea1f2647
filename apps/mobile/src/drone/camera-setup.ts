import { getPlanCamera } from "@cropmap/flight-planning";
import { waitMillis } from "./clock.ts";
import type { FlightMission } from "./flight-mission.ts";
import { DroneError, ignoreDroneError, type SdkClient } from "./sdk-client.ts";

const NADIR_PITCH_DEG = -90;
const PITCH_TOLERANCE_DEG = 3;
const GIMBAL_ROTATION_SECONDS = 1;
const GIMBAL_POLL_MILLIS = 500;
const GIMBAL_POLL_COUNT = 8;

interface MappingLens {
  lensType: string;
  /** Null on a camera with one lens. */
  streamSource: string | null;
}

const ONLY_LENS: MappingLens = { lensType: "CAMERA_LENS_DEFAULT", streamSource: null };
const WIDE_LENS: MappingLens = { lensType: "CAMERA_LENS_WIDE", streamSource: "WIDE_CAMERA" };

const LENSES_BY_CAMERA_TYPE: Partial<Record<string, MappingLens>> = {
  M3M: { lensType: "CAMERA_LENS_RGB", streamSource: "RGB_CAMERA" },
  M3E: WIDE_LENS,
  M3T: WIDE_LENS,
  M4E: WIDE_LENS,
  M4T: WIDE_LENS,
  M30: WIDE_LENS,
  M30T: WIDE_LENS,
};

const BAND_STREAM_SOURCES = ["MS_G_CAMERA", "MS_R_CAMERA", "MS_RE_CAMERA", "MS_NIR_CAMERA"];

/** The other cameras have a fixed, wide aperture, which 1/1000 s would overexpose in sunlight. */
const VARIABLE_APERTURE_CAMERA_TYPES = ["M3E", "M3M", "M4E", "ZENMUSE_P1"];

async function pointGimbalDown(client: SdkClient): Promise<void> {
  await client.sendCommand("rotateGimbal", NADIR_PITCH_DEG, GIMBAL_ROTATION_SECONDS);
  for (let pollIndex = 0; pollIndex < GIMBAL_POLL_COUNT; pollIndex++) {
    const pitchDeg = await client.sendCommand("getGimbalPitch");
    if (Math.abs(pitchDeg - NADIR_PITCH_DEG) <= PITCH_TOLERANCE_DEG) return;
    await waitMillis(client.clock, GIMBAL_POLL_MILLIS);
  }
  throw new DroneError("GIMBAL_BLOCKED", `The gimbal did not reach pitchDeg=${NADIR_PITCH_DEG}`);
}

/** Rejects if a setting that determines the photos' footprint, format or bands is refused. */
export async function configureCamera(
  client: SdkClient,
  { model, plan }: FlightMission,
): Promise<void> {
  const cameraType = model.sdk?.cameraType ?? "";
  const { lensType, streamSource } = LENSES_BY_CAMERA_TYPE[cameraType] ?? ONLY_LENS;
  const { widthPx, heightPx } = getPlanCamera(plan);
  const setLensValue = (keyName: string, valueName: string): Promise<void> =>
    client.sendCommand("setCameraValue", keyName, lensType, valueName);

  // Lens settings apply only in photo mode, and only to the lens that is the stream source.
  await client.sendCommand("setCameraValue", "KeyCameraMode", null, "PHOTO_NORMAL");
  if (streamSource) {
    const bandSources = plan.captureType === "multispectral" ? BAND_STREAM_SOURCES : [];
    await client.sendCommand("setCameraValue", "KeyCameraVideoStreamSource", null, streamSource);
    const selection = client.sendCommand("setCaptureStreamSources", [streamSource, ...bandSources]);
    await (model.cameras.multispectral ? selection : selection.catch(ignoreDroneError));
  }

  // A camera refuses a key for which it has only one value, so these refusals are expected.
  const sizing = setLensValue(
    "KeyPhotoSize",
    plan.pattern === "point_sampling" ? "SIZE_LARGE" : "SIZE_DEFAULT",
  );
  await (model.cameras.fullResolution ? sizing : sizing.catch(ignoreDroneError));
  const framing = setLensValue(
    "KeyPhotoRatio",
    widthPx / heightPx > 1.4 ? "RATIO_3COLON2" : "RATIO_4COLON3",
  );
  await (streamSource ? framing.catch(ignoreDroneError) : framing);
  await setLensValue("KeyPhotoFileFormat", "JPEG").catch(ignoreDroneError);
  await setLensValue("KeyWhiteBalance", "SUNNY").catch(ignoreDroneError);
  await setLensValue("KeyCameraFocusMode", "AFC").catch(ignoreDroneError);
  await client.sendCommand("setCameraZoomRatio", lensType, 1).catch(ignoreDroneError);

  if (VARIABLE_APERTURE_CAMERA_TYPES.includes(cameraType)) {
    await setLensValue("KeyExposureMode", "SHUTTER_PRIORITY");
    await setLensValue("KeyShutterSpeed", "SHUTTER_SPEED1_1000");
    await setLensValue("KeyISO", "ISO_AUTO").catch(ignoreDroneError);
  } else {
    await setLensValue("KeyExposureMode", "PROGRAM");
  }

  if (cameraType.startsWith("DJI_MINI"))
    await client.sendCommand("setGimbalVerticalShotEnabled", false);
  await pointGimbalDown(client);
}
