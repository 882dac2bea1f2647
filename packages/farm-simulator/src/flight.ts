import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createLocalProjection, getBoundsCenter, getPolygonBounds } from "@cropmap/geo";
import type { Polygon } from "geojson";
import { type Camera, CAMERAS, getFocalLengthPx, resizeCamera } from "./camera/cameras.ts";
import { type Capture, type CaptureErrors, createCapture } from "./camera/capture.ts";
import { formatDateTime } from "./camera/dji-tags.ts";
import { type Band, createPhotoRenderer } from "./camera/photo-renderer.ts";
import { createLandscape, DEMO_AREA, type Landscape } from "./landscape/landscape.ts";

export type FlightPattern =
  | { type: "grid"; frontOverlapPct: number; sideOverlapPct: number }
  | { type: "point_sampling"; spacingM: number };

export interface FlightOptions {
  landscape?: Landscape;
  /** North-south lines cover its bounding box. The aircraft takes off from the center. */
  area?: Polygon;
  /** The RGB camera, or null for no JPEG files. */
  camera?: Camera | null;
  /** Adds a red and a NIR file to each capture. The overlap then applies to this camera. */
  bandCamera?: Camera;
  altitudeM?: number;
  pattern?: FlightPattern;
  errors?: Partial<CaptureErrors>;
  jpegQuality?: number;
  startTime?: Date;
  /** Injects faults, such as an altitude offset or wrong gimbal tags. */
  editCapture?: (capture: Capture, index: number) => Capture;
}

interface FlightPhoto {
  filePath: string;
  fileName: string;
  band: Band;
  camera: Camera;
  capture: Capture;
}

export interface Flight {
  photos: FlightPhoto[];
  captures: Capture[];
}

const DEFAULT_CAMERA = resizeCamera(CAMERAS["mini-4-pro"], 1008);
const DEFAULT_ALTITUDE_M = 60;
const DEFAULT_PATTERN: FlightPattern = { type: "grid", frontOverlapPct: 75, sideOverlapPct: 70 };
const DEFAULT_START_TIME = new Date("2026-06-04T16:00:00Z");
const CAPTURE_INTERVAL_MILLIS = 3000;
const FILE_SUFFIXES: Record<Band, string> = { rgb: "D.JPG", red: "MS_R.TIF", nir: "MS_NIR.TIF" };

/** The captures of a flight in order, without rendering them. */
export function planCaptures({
  landscape = createLandscape(),
  area = DEMO_AREA,
  camera,
  bandCamera,
  altitudeM = DEFAULT_ALTITUDE_M,
  pattern = DEFAULT_PATTERN,
  errors,
  startTime = DEFAULT_START_TIME,
  editCapture = (capture) => capture,
}: FlightOptions = {}): Capture[] {
  const bounds = getPolygonBounds(area);
  const [, , east, north] = bounds;
  const projection = createLocalProjection(getBoundsCenter(bounds));
  const corner = projection.toLocal({ lat: north, lng: east });
  const takeoffElevationM = landscape.getElevationM(projection.origin);
  const [lineSpacingM, photoSpacingM] = calculateSpacingsM(
    pattern,
    bandCamera ?? camera ?? DEFAULT_CAMERA,
    altitudeM,
  );

  return listOffsetsM(pattern, 2 * corner.eastM, lineSpacingM)
    .flatMap((eastM, lineIndex) => {
      const isNorthbound = lineIndex % 2 === 0;
      return listOffsetsM(pattern, 2 * corner.northM, photoSpacingM).map((offsetM) => ({
        position: projection.toLatLng({ eastM, northM: isNorthbound ? offsetM : -offsetM }),
        yawDeg: isNorthbound ? 0 : 180,
      }));
    })
    .map((waypoint, index) => {
      const time = new Date(startTime.getTime() + index * CAPTURE_INTERVAL_MILLIS);
      return editCapture(
        createCapture({ ...waypoint, altitudeM, takeoffElevationM, time }, errors),
        index,
      );
    });
}

/** Writes a flight's files under DJI's names, and returns their ground truth. */
export async function writeFlight(
  options: FlightOptions & { outputDirectory: string },
): Promise<Flight> {
  const {
    outputDirectory,
    landscape = createLandscape(),
    camera: rgbCamera = DEFAULT_CAMERA,
    bandCamera,
    jpegQuality,
  } = options;
  const renderer = createPhotoRenderer(landscape);
  const captures = planCaptures(options);
  const photos: FlightPhoto[] = [];
  await mkdir(outputDirectory, { recursive: true });
  for (const [index, capture] of captures.entries()) {
    for (const band of ["rgb", "red", "nir"] as const) {
      const camera = band === "rgb" ? rgbCamera : bandCamera;
      if (!camera) continue;
      const fileName = formatFileName(capture, index, band);
      const filePath = join(outputDirectory, fileName);
      await writeFile(filePath, await renderer.renderPhoto({ camera, capture, band, jpegQuality }));
      photos.push({ filePath, fileName, band, camera, capture });
    }
  }
  return { photos, captures };
}

function calculateSpacingsM(
  pattern: FlightPattern,
  camera: Camera,
  altitudeM: number,
): [lineSpacingM: number, photoSpacingM: number] {
  if (pattern.type === "point_sampling") return [pattern.spacingM, pattern.spacingM];
  const gsdM = altitudeM / getFocalLengthPx(camera);
  return [
    camera.widthPx * gsdM * (1 - pattern.sideOverlapPct / 100),
    camera.heightPx * gsdM * (1 - pattern.frontOverlapPct / 100),
  ];
}

/** Offsets centered on 0. A grid reaches the edges of `lengthM`; sample points stay inside. */
function listOffsetsM(pattern: FlightPattern, lengthM: number, spacingM: number): number[] {
  if (!(spacingM > 0))
    throw new RangeError(`The pattern gives spacingM=${spacingM}; expected a positive number`);
  const intervalCount = Math.round(lengthM / spacingM);
  const count = pattern.type === "grid" ? intervalCount + 1 : Math.max(1, intervalCount);
  return Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * spacingM);
}

function formatFileName({ time }: Capture, index: number, band: Band): string {
  const timestamp = formatDateTime(time).replace(/\D/g, "");
  return `DJI_${timestamp}_${String(index + 1).padStart(4, "0")}_${FILE_SUFFIXES[band]}`;
}
