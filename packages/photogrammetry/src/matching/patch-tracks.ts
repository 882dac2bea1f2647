import { max, min } from "d3-array";
import Flatbush from "flatbush";
import { type Observation, packTracks, type Tracks } from "../adjustment/tracks.ts";
import { calculateFootprint, type WorldPoint } from "../camera/index.ts";
import type { GrayImage } from "../features/working-image.ts";
import { type GroundPatch, type PatchLayout, projectPatch } from "./ground-patches.ts";
import { locateTemplate, sampleTemplate } from "./patch-matching.ts";

export interface PatchTrackingInput extends PatchLayout {
  patches: GroundPatch[];
  readImage: (photoIndex: number) => Promise<GrayImage>;
  onProgress: (fraction: number) => void;
}

interface TrackedPatch {
  patch: GroundPatch;
  template: Float32Array;
  observations: Observation[];
}

async function sampleTemplates({
  patches,
  cameras,
  readImage,
}: PatchTrackingInput): Promise<TrackedPatch[]> {
  const trackedPatches: TrackedPatch[] = [];
  for (const [photoIndex, ownPatches] of Map.groupBy(patches, (patch) => patch.referenceIndex)) {
    const image = await readImage(photoIndex);
    for (const patch of ownPatches) {
      const frame = projectPatch(cameras[photoIndex], patch);
      if (!frame) continue;
      const observations = [{ photoIndex, x: frame.center.x, y: frame.center.y }];
      trackedPatches.push({ patch, template: sampleTemplate(image, frame), observations });
    }
  }
  return trackedPatches;
}

function createPatchSearch(
  trackedPatches: TrackedPatch[],
): (footprint: WorldPoint[]) => TrackedPatch[] {
  if (trackedPatches.length === 0) return () => [];
  const index = new Flatbush(trackedPatches.length);
  for (const { patch } of trackedPatches) index.add(patch.center.eastM, patch.center.northM);
  index.finish();
  return (footprint) => {
    const eastsM = footprint.map((point) => point.eastM);
    const northsM = footprint.map((point) => point.northM);
    return index
      .search(min(eastsM)!, min(northsM)!, max(eastsM)!, max(northsM)!)
      .map((patchIndex) => trackedPatches[patchIndex]);
  };
}

/**
 * Finds each patch in every photo that should show it. Patches are compared on the ground, which
 * removes rotation, scale and tilt. A track's first observation is that of its reference photo.
 * One image is in memory at a time.
 */
export async function trackPatches(input: PatchTrackingInput): Promise<Tracks> {
  const trackedPatches = await sampleTemplates(input);
  const findPatches = createPatchSearch(trackedPatches);
  for (const [photoIndex, camera] of input.cameras.entries()) {
    const image = await input.readImage(photoIndex);
    findPatches(calculateFootprint(camera, input.terrain)).forEach(
      ({ patch, template, observations }) => {
        const frame = patch.referenceIndex === photoIndex ? null : projectPatch(camera, patch);
        const pixel = frame && locateTemplate(image, frame, template);
        if (pixel) observations.push({ photoIndex, x: pixel.x, y: pixel.y });
      },
    );
    input.onProgress((photoIndex + 1) / input.cameras.length);
  }
  return packTracks(trackedPatches.map(({ observations }) => observations));
}
