import { MAX_FLIGHT_CAPTURE_COUNT } from "@cropmap/contracts/photo-limits";
import { median } from "d3-array";
import pMap from "p-map";
import { summaryArtifact } from "../features/photo-artifacts.ts";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { type ArtifactStore, READ_CONCURRENCY } from "../store/index.ts";
import { createFlightPhotos } from "./flight-photos.ts";
import { partitionPhotos } from "./partition-photos.ts";
import { screenPhotos } from "./screen-photos.ts";
import { FLIGHT_ID, type FlightPhoto, planArtifact } from "./stage-artifacts.ts";

export interface PlanningInput {
  /** Each has been through `extractPhotoFeatures`. */
  photoIds: string[];
  store: ArtifactStore;
  /** Workers that can each take a block. More blocks finish sooner, but repeat their overlap. */
  workerCount?: number;
}

/** Photos in a block, without its overlap. */
const MIN_BLOCK_SIZE = 24;
const MAX_BLOCK_SIZE = 400;
const MAX_PATCH_SPACING_PX = 18;
const MIN_FULL_SIZE_PATCH_SPACING_PX = 50;
const SMALL_FLIGHT_PHOTO_COUNT = 50;

/** A small flight gets denser patches at the same cost, down to a limit set by its resolution. */
function choosePatchSpacingPx(photos: FlightPhoto[]): number {
  const longSidePx = median(photos, (photo) => Math.max(photo.widthPx, photo.heightPx)) ?? 1;
  const resolutionLimitPx = (MIN_FULL_SIZE_PATCH_SPACING_PX * WORKING_LONG_SIDE_PX) / longSidePx;
  const costLimitPx = (MAX_PATCH_SPACING_PX * photos.length) / SMALL_FLIGHT_PHOTO_COUNT;
  return Math.min(Math.max(resolutionLimitPx, costLimitPx), MAX_PATCH_SPACING_PX);
}

function calculateBlockCount(photoCount: number, workerCount: number): number {
  const parallelCount = Math.min(workerCount, Math.floor(photoCount / MIN_BLOCK_SIZE));
  return Math.max(parallelCount, Math.ceil(photoCount / MAX_BLOCK_SIZE));
}

/** Screens a flight's photos and splits them into the blocks that `alignBlock` solves. */
export async function planAlignment(input: PlanningInput): Promise<{ blockCount: number }> {
  const { photoIds, store, workerCount = 1 } = input;
  if (photoIds.length > MAX_FLIGHT_CAPTURE_COUNT) {
    throw new RangeError(
      `photoCount=${photoIds.length} exceeds the limit of ${MAX_FLIGHT_CAPTURE_COUNT}`,
    );
  }
  const summaries = await pMap(photoIds, (photoId) => summaryArtifact.read(store, photoId), {
    concurrency: READ_CONCURRENCY,
  });
  const { center: origin, usablePhotos, rejectedPhotos } = screenPhotos(summaries);
  const flight = createFlightPhotos(usablePhotos, origin);
  const { photos, blocks } = partitionPhotos(
    flight.photos,
    calculateBlockCount(flight.photos.length, workerCount),
  );
  await planArtifact.write(store, FLIGHT_ID, {
    origin,
    photos,
    lenses: flight.lenses,
    patchSpacingPx: choosePatchSpacingPx(photos),
    blocks,
    rejectedPhotos,
  });
  return { blockCount: blocks.length };
}
