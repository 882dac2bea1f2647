import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  addJpegTags,
  CAMERAS,
  createCapture,
  FARM_CENTER,
  resizeCamera,
} from "@cropmap/farm-simulator";
import { createLocalProjection, type LatLng } from "@cropmap/geo";
import sharp from "sharp";

const FLIGHT_START_MILLIS = Date.parse("2026-06-04T15:00:00.000Z");
const CAMERA = resizeCamera(CAMERAS["mini-4-pro"], 240);
const PHOTO_SPACING_M = 15;
const PHOTO_INTERVAL_SECONDS = 2;
const blankJpeg = sharp({
  create: { width: CAMERA.widthPx, height: CAMERA.heightPx, channels: 3, background: "green" },
})
  .jpeg()
  .toBuffer();

export function getFarmPosition(eastM: number, northM = 0) {
  return createLocalProjection(FARM_CENTER).toLatLng({ eastM, northM });
}

export function createUntaggedPhoto() {
  return blankJpeg;
}

/** A small blank JPEG with a drone's tags. */
export async function createTaggedPhoto(position: LatLng, elapsedSeconds: number, altitudeM = 100) {
  const time = new Date(FLIGHT_START_MILLIS + elapsedSeconds * 1000);
  const capture = createCapture({ position, altitudeM, takeoffElevationM: 290, yawDeg: 0, time });
  return addJpegTags(await blankJpeg, CAMERA, capture);
}

/** Writes one northbound line of small geotagged photos, and resolves with their paths. */
export async function writeFlightLine(
  directory: string,
  { photoCount = 6, eastM = 0, startMinute = 0, altitudeM = 100 } = {},
) {
  await mkdir(directory, { recursive: true });
  const paths: string[] = [];
  for (let index = 0; index < photoCount; index++) {
    const position = getFarmPosition(eastM, index * PHOTO_SPACING_M);
    const content = await createTaggedPhoto(
      position,
      startMinute * 60 + index * PHOTO_INTERVAL_SECONDS,
      altitudeM,
    );
    paths.push(join(directory, `DJI_${eastM}_${startMinute}_${index}.JPG`));
    await writeFile(paths[index], content);
  }
  return paths;
}
