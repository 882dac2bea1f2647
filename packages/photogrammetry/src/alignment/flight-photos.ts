import {
  createLocalProjection,
  type LatLng,
  type LocalPoint,
  measureDistanceM,
  toDegrees,
} from "@cropmap/geo";
import type { PhotoMetadata } from "@cropmap/photo-metadata";
import { count, greatest, least, median } from "d3-array";
import { createPinholeLens, type Lens, resizeLens } from "../camera/index.ts";
import type { UsablePhotoSummary } from "../features/photo-artifacts.ts";
import { calculateWorkingSize } from "../features/working-size.ts";
import type { FlightPhoto } from "./stage-artifacts.ts";

/** A 24 mm equivalent lens, as on most camera drones, in image widths. */
const DEFAULT_FOCAL_RATIO = 0.7;
const MIN_PLAUSIBLE_HEIGHT_M = 1;

function getLensKey(metadata: PhotoMetadata): string {
  const { widthPx, heightPx } = calculateWorkingSize(metadata);
  return `${metadata.camera.model} ${metadata.band} ${widthPx}x${heightPx}`;
}

/** Resizing a photo often leaves its focal-plane tags stale, so only the largest files count. */
function createTaggedLens(group: PhotoMetadata[]): Lens {
  const largest = greatest(group, (metadata) => metadata.widthPx)!;
  const { widthPx, heightPx } = largest;
  const originals = group.filter((metadata) => metadata.widthPx === widthPx);
  const focalPx =
    median(originals, ({ camera }) => camera.focalLengthPx) ??
    DEFAULT_FOCAL_RATIO * Math.max(widthPx, heightPx);
  const lens = { ...createPinholeLens(widthPx, heightPx, focalPx), ...largest.camera.calibration };
  const workingSize = calculateWorkingSize(largest);
  return resizeLens(lens, workingSize.widthPx, workingSize.heightPx);
}

/** The bearing of the shorter leg to or from `index`; the longer one may be a turn. */
function calculateCourseDeg(path: LocalPoint[], index: number): number {
  const legStarts = [index - 1, index].filter((start) => start >= 0 && start + 1 < path.length);
  const start = least(legStarts, (from) => measureDistanceM(path[from], path[from + 1]));
  if (start === undefined) return 0;
  const [from, to] = [path[start], path[start + 1]];
  return toDegrees(Math.atan2(to.eastM - from.eastM, to.northM - from.northM));
}

/** The barometric height drifts less than the GPS altitude. Without either, flight is taken as level. */
function selectAltitudesM(allMetadata: PhotoMetadata[]): (number | null)[] {
  const isUsable = (altitudesM: (number | null)[]): boolean =>
    count(altitudesM) > altitudesM.length / 2;
  const relativeM = allMetadata.map((metadata) => metadata.relativeAltitudeM);
  const absoluteM = allMetadata.map((metadata) => metadata.absoluteAltitudeM);
  return [relativeM, absoluteM].find(isUsable) ?? allMetadata.map(() => 0);
}

export function createFlightPhotos(
  summaries: UsablePhotoSummary[],
  origin: LatLng,
): { photos: FlightPhoto[]; lenses: Lens[] } {
  const getTime = ({ metadata }: UsablePhotoSummary): number =>
    metadata.takenAt ? Date.parse(metadata.takenAt) : 0;
  const sequence = summaries.toSorted((left, right) => getTime(left) - getTime(right));
  const allMetadata = sequence.map((summary) => summary.metadata);
  const lensGroups = Map.groupBy(allMetadata, getLensKey);
  const lensKeys = [...lensGroups.keys()];
  const { toLocal } = createLocalProjection(origin);
  const path = allMetadata.map((metadata) => toLocal(metadata.position));
  const altitudesM = selectAltitudesM(allMetadata);

  const photos = sequence.map(({ photoId, metadata, sharpness }, index) => ({
    photoId,
    widthPx: metadata.widthPx,
    heightPx: metadata.heightPx,
    sharpness,
    lensIndex: lensKeys.indexOf(getLensKey(metadata)),
    position: path[index],
    hasRtkFix: metadata.hasRtkFix,
    altitudeM: altitudesM[index],
    heightM:
      (metadata.relativeAltitudeM ?? 0) >= MIN_PLAUSIBLE_HEIGHT_M
        ? metadata.relativeAltitudeM
        : null,
    ...metadata.attitude,
    guessedYawDeg: metadata.attitude.yawDeg ?? calculateCourseDeg(path, index),
  }));
  return { photos, lenses: [...lensGroups.values()].map(createTaggedLens) };
}
