import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  addJpegTags,
  CAMERAS,
  createCapture,
  FARM_CENTER,
  resizeCamera,
} from "@cropmap/farm-simulator";
import { createLocalProjection } from "@cropmap/geo";
import sharp from "sharp";

export const FLIGHT_START = "2026-06-04T15:00:00.000Z";

const CAMERA = resizeCamera(CAMERAS["mini-4-pro"], 240);
const PHOTO_SPACING_M = 15;
const PHOTO_INTERVAL_MILLIS = 2000;
const BLANK_JPEG = await sharp({
  create: { width: CAMERA.widthPx, height: CAMERA.heightPx, channels: 3, background: "green" },
})
  .jpeg()
  .toBuffer();

export function getFarmPosition(eastM: number, northM = 0) {
  return createLocalProjection(FARM_CENTER).toLatLng({ eastM, northM });
}

/** Writes one northbound line of small geotagged photos, and resolves with their paths. */
export async function writeFlightLine(
  directory: string,
  { photoCount = 6, eastM = 0, startMinute = 0, altitudeM = 100 } = {},
) {
  await mkdir(directory, { recursive: true });
  const startMillis = Date.parse(FLIGHT_START) + startMinute * 60_000;
  const paths: string[] = [];
  for (let index = 0; index < photoCount; index++) {
    const capture = createCapture({
      position: getFarmPosition(eastM, index * PHOTO_SPACING_M),
      altitudeM,
      takeoffElevationM: 290,
      yawDeg: 0,
      time: new Date(startMillis + index * PHOTO_INTERVAL_MILLIS),
    });
    paths.push(join(directory, `DJI_${eastM}_${startMinute}_${index}.JPG`));
    await writeFile(paths[index], addJpegTags(BLANK_JPEG, CAMERA, capture));
  }
  return paths;
}
