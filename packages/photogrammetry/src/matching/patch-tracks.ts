import { measureDistanceM } from "@cropmap/geo";
import {
  concatenateTracks,
  type Observation,
  packTracks,
  type Tracks,
} from "../adjustment/tracks.ts";
import type { GrayImage } from "../features/working-image.ts";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { type AffineMap, divideMaps } from "./affine-map.ts";
import { listNeighborhoods } from "./candidate-pairs.ts";
import type { GroundPatch, PatchLayout } from "./ground-patches.ts";
import { locatePatches } from "./patch-matching.ts";
import { projectPatch, selectPatchPhotos } from "./patch-views.ts";

export interface PatchTrackingInput extends PatchLayout {
  patches: GroundPatch[];
  readImage: (photoIndex: number) => Promise<GrayImage>;
  onProgress: (fraction: number) => void;
}

/** The search for one patch in one photo, and the track that a match extends. */
interface PatchSearch {
  photoIndex: number;
  map: AffineMap;
  observations: Observation[];
}

function planSearches(
  layout: PatchLayout,
  patch: GroundPatch,
  neighborIndices: number[],
): PatchSearch[] {
  const reference = projectPatch(layout, patch, patch.referenceIndex);
  if (!reference) return [];
  const observations = [
    { photoIndex: patch.referenceIndex, x: reference.pixel.x, y: reference.pixel.y },
  ];
  const searches: PatchSearch[] = [];
  for (const photoIndex of selectPatchPhotos(layout, patch, neighborIndices)) {
    const view = projectPatch(layout, patch, photoIndex);
    if (!view) continue;
    const map = divideMaps(reference, view, view.pixel, reference.pixel);
    searches.push({ photoIndex, map, observations });
  }
  return searches;
}

function runSearches(
  searches: PatchSearch[],
  reference: GrayImage,
  images: Map<number, GrayImage>,
): Tracks {
  for (const [photoIndex, group] of Map.groupBy(searches, (search) => search.photoIndex)) {
    const pixels = locatePatches(
      reference,
      images.get(photoIndex)!,
      group.map((search) => search.map),
    );
    pixels.forEach((pixel, index) => {
      if (pixel) group[index].observations.push({ photoIndex, x: pixel.x, y: pixel.y });
    });
  }
  return packTracks([...new Set(searches.map((search) => search.observations))]);
}

function listOverlappingPhotos({ cameras, pixelSizeM }: PatchLayout): number[][] {
  const centers = cameras.map((camera) => camera.center);
  return listNeighborhoods(centers).map((neighborIndices, photoIndex) =>
    neighborIndices.filter(
      (other) =>
        measureDistanceM(centers[other], centers[photoIndex]) < WORKING_LONG_SIDE_PX * pixelSizeM,
    ),
  );
}

/** For each photo, the last reference photo whose searches read its image. */
function findLastUses(neighborhoods: number[][]): Map<number, number> {
  const lastUses = new Map<number, number>();
  neighborhoods.forEach((neighborIndices, referenceIndex) => {
    for (const index of [referenceIndex, ...neighborIndices]) lastUses.set(index, referenceIndex);
  });
  return lastUses;
}

/**
 * Finds each patch in the photos that should show it, warped through the terrain so that rotation,
 * scale and tilt do not matter. A track's first observation is that of its reference photo. An
 * image stays in memory only from its first use to its last.
 */
export async function trackPatches(input: PatchTrackingInput): Promise<Tracks> {
  const patchesByReference = Map.groupBy(input.patches, (patch) => patch.referenceIndex);
  const neighborhoods = listOverlappingPhotos(input);
  const lastUses = findLastUses(neighborhoods);
  const images = new Map<number, GrayImage>();
  const parts: Tracks[] = [];
  for (const [photoIndex, neighborIndices] of neighborhoods.entries()) {
    const usedIndices = [photoIndex, ...neighborIndices];
    for (const index of usedIndices)
      images.set(index, images.get(index) ?? (await input.readImage(index)));
    const searches = (patchesByReference.get(photoIndex) ?? []).flatMap((patch) =>
      planSearches(input, patch, neighborIndices),
    );
    parts.push(runSearches(searches, images.get(photoIndex)!, images));
    for (const index of usedIndices) if (lastUses.get(index) === photoIndex) images.delete(index);
    input.onProgress((photoIndex + 1) / neighborhoods.length);
  }
  return concatenateTracks(parts);
}
