import { measureDistanceM } from "@cropmap/geo";
import { greatest, least, median } from "d3-array";
import { countObservations } from "../adjustment/tracks.ts";
import type { Lens } from "../camera/index.ts";
import type { AlignmentPlan, PlacedPhoto, Submodel } from "./stage-artifacts.ts";

export interface JoinedModel {
  /** By index into `AlignmentPlan.photos`; a photo that matched nothing is absent. */
  placedPhotos: Map<number, PlacedPhoto>;
  lenses: Lens[];
}

/** Aligns `submodel` with the photos that it shares with `joined`, or else with the nearest ground. */
function calculateHeightOffsetM(submodel: Submodel, joined: Map<number, PlacedPhoto>): number {
  const sharedOffsetM = median(submodel.photoIndices, (photoIndex, index) => {
    const shared = joined.get(photoIndex);
    return shared && shared.pose.center.upM - submodel.placedPhotos[index].pose.center.upM;
  });
  if (sharedOffsetM !== undefined) return sharedOffsetM;
  const [{ pose, groundUpM }] = submodel.placedPhotos;
  const nearest = least(joined.values(), (other) =>
    measureDistanceM(other.pose.center, pose.center),
  );
  return nearest ? nearest.groundUpM - groundUpM : 0;
}

function addHeightOffset({ pose, groundUpM }: PlacedPhoto, offsetM: number): PlacedPhoto {
  const center = { ...pose.center, upM: pose.center.upM + offsetM };
  return { pose: { ...pose, center }, groundUpM: groundUpM + offsetM };
}

/** Each lens as calibrated by the submodel with the most photos of it. */
function selectLenses(plan: AlignmentPlan, submodels: Submodel[]): Lens[] {
  return plan.lenses.map((taggedLens, lensIndex) => {
    const countUses = ({ placedPhotos }: Submodel): number =>
      placedPhotos.filter(({ pose }) => pose.lensIndex === lensIndex).length;
    return greatest(submodels, countUses)?.lenses[lensIndex] ?? taggedLens;
  });
}

/**
 * Brings submodels to one zero height, growing outward from the largest. They already agree
 * horizontally, through GPS. A shared photo takes the pose with the most tie points.
 */
export function joinSubmodels(plan: AlignmentPlan, submodels: Submodel[]): JoinedModel {
  const placedPhotos = new Map<number, PlacedPhoto>();
  const bestCounts = new Int32Array(plan.photos.length).fill(-1);
  const countJoinedPhotos = ({ photoIndices }: Submodel): number =>
    photoIndices.filter((index) => placedPhotos.has(index)).length;
  const remaining = new Set(
    submodels.toSorted((left, right) => right.photoIndices.length - left.photoIndices.length),
  );
  while (remaining.size > 0) {
    const submodel = greatest(remaining, countJoinedPhotos)!;
    remaining.delete(submodel);
    const offsetM = calculateHeightOffsetM(submodel, placedPhotos);
    const counts = countObservations(submodel.patchTracks, plan.photos.length);
    submodel.photoIndices.forEach((photoIndex, index) => {
      if (counts[photoIndex] <= bestCounts[photoIndex]) return;
      bestCounts[photoIndex] = counts[photoIndex];
      placedPhotos.set(photoIndex, addHeightOffset(submodel.placedPhotos[index], offsetM));
    });
  }
  return { placedPhotos, lenses: selectLenses(plan, submodels) };
}
