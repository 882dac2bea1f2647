import { createLocalProjection, type LatLng, measureDistanceM } from "@cropmap/geo";
import { createRejection, type RejectionCode } from "@cropmap/photo-metadata";
import { greatest, median, sum } from "d3-array";
import type { PhotoSummary, UsablePhotoSummary } from "../features/photo-artifacts.ts";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { createNeighborSearch } from "../matching/neighbor-search.ts";
import type { RejectedPhoto } from "./alignment.ts";

export interface ScreenedPhotos {
  center: LatLng;
  usablePhotos: UsablePhotoSummary[];
  rejectedPhotos: RejectedPhoto[];
}

/** Sharp photos measure 0.28 or more, but strong crop rows lower the figure for a whole field. */
const BLURRED_SHARPNESS = 0.2;
const BLURRED_RELATIVE_SHARPNESS = 0.55;
const SHARPNESS_NEIGHBOR_COUNT = 8;
const REGION_SIZE_DEG = 0.1;
const MAX_FLIGHT_RADIUS_M = 25_000;
const MIN_ISOLATION_M = 500;
/** In multiples of the flight's usual distance between photos. */
const MIN_RELATIVE_ISOLATION = 20;

function getPosition(summary: PhotoSummary): LatLng | null {
  return summary.isUsable ? summary.metadata.position : summary.position;
}

/** The middle of the region with the most usable photos. Other located photos break a tie. */
function findFlightCenter(summaries: PhotoSummary[]): LatLng {
  const votes = summaries.flatMap((summary) => {
    const position = getPosition(summary);
    return position ? [{ ...position, weight: summary.isUsable ? summaries.length : 1 }] : [];
  });
  const regions = Map.groupBy(
    votes,
    ({ lat, lng }) => `${Math.floor(lat / REGION_SIZE_DEG)},${Math.floor(lng / REGION_SIZE_DEG)}`,
  );
  const region = greatest(regions.values(), (members) => sum(members, (vote) => vote.weight)) ?? [];
  return {
    lat: median(region, (vote) => vote.lat) ?? 0,
    lng: median(region, (vote) => vote.lng) ?? 0,
  };
}

function findFarAwayPhotos(photos: UsablePhotoSummary[], center: LatLng): UsablePhotoSummary[] {
  const { toLocal } = createLocalProjection(center);
  const points = photos.map((photo) => toLocal(photo.metadata.position));
  const findNeighbors = createNeighborSearch(points);
  const gapsM = points.map((point) =>
    measureDistanceM(point, points[findNeighbors(point, 2).at(-1)!]),
  );
  const maxGapM = Math.max(MIN_ISOLATION_M, MIN_RELATIVE_ISOLATION * (median(gapsM) ?? 0));
  return photos.filter(
    (_, index) =>
      gapsM[index] > maxGapM ||
      Math.hypot(points[index].eastM, points[index].northM) > MAX_FLIGHT_RADIUS_M,
  );
}

function findBlurredPhotos(photos: UsablePhotoSummary[], center: LatLng): UsablePhotoSummary[] {
  const { toLocal } = createLocalProjection(center);
  const points = photos.map((photo) => toLocal(photo.metadata.position));
  const findNeighbors = createNeighborSearch(points);
  return photos.filter(({ sharpness, hasDetail, metadata }, index) => {
    if (sharpness >= BLURRED_SHARPNESS || !hasDetail) return false;
    // Enlarging a small photo to the working size blurs it.
    if (photos.length === 1) return metadata.widthPx >= WORKING_LONG_SIDE_PX;
    const neighbors = findNeighbors(points[index], SHARPNESS_NEIGHBOR_COUNT + 1).filter(
      (other) => other !== index,
    );
    return (
      sharpness <
      BLURRED_RELATIVE_SHARPNESS * median(neighbors, (other) => photos[other].sharpness)!
    );
  });
}

function findDuplicatePhotos(photos: UsablePhotoSummary[]): UsablePhotoSummary[] {
  return [...Map.groupBy(photos, (photo) => photo.pixelHash).values()].flatMap((copies) =>
    copies.slice(1),
  );
}

/** Adds the faults that show only in comparison with the rest of the flight. */
export function screenPhotos(summaries: PhotoSummary[]): ScreenedPhotos {
  const center = findFlightCenter(summaries);
  let usablePhotos = summaries.filter((summary) => summary.isUsable);
  const rejectedPhotos = summaries.flatMap((summary) =>
    summary.isUsable ? [] : [{ photoId: summary.photoId, ...summary.rejection }],
  );

  function rejectPhotos(code: RejectionCode, photos: UsablePhotoSummary[]): void {
    const rejectedSet = new Set(photos);
    usablePhotos = usablePhotos.filter((photo) => !rejectedSet.has(photo));
    for (const { photoId } of photos) rejectedPhotos.push({ photoId, ...createRejection(code) });
  }

  rejectPhotos("far_away", findFarAwayPhotos(usablePhotos, center));
  rejectPhotos("duplicate", findDuplicatePhotos(usablePhotos));
  rejectPhotos("blurred", findBlurredPhotos(usablePhotos, center));
  return { center, usablePhotos, rejectedPhotos };
}
