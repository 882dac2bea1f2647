import { sort } from "d3-array";
import type { BundleProblem } from "../adjustment/adjust-bundle.ts";
import type { Tracks } from "../adjustment/tracks.ts";
import { joinSubmodels } from "./join-submodels.ts";
import {
  assumeUncertainty,
  createPosePrior,
  createTaggedPose,
  DEFAULT_HEIGHT_M,
  type GroupUncertainty,
  measureUncertainty,
} from "./pose-priors.ts";
import type { AlignmentPlan, FlightPhoto, PlacedPhoto, Submodel } from "./stage-artifacts.ts";

const PATCH_SIGMA_PX = 0.15;

/** By photo. One that is in several submodels takes the figures of the largest. */
function listUncertainties(plan: AlignmentPlan, submodels: Submodel[]): GroupUncertainty[] {
  const uncertainties = plan.photos.map(() => assumeUncertainty(1));
  for (const submodel of sort(submodels, ({ photoIndices }) => photoIndices.length)) {
    const photos = submodel.photoIndices.map((index) => plan.photos[index]);
    const poses = submodel.placedPhotos.map(({ pose }) => pose);
    const uncertainty = measureUncertainty(photos, poses);
    for (const index of submodel.photoIndices) uncertainties[index] = uncertainty;
  }
  return uncertainties;
}

/** An unmatched photo has no tie points, so this pose only keeps the photo indices contiguous. */
function createUnmatchedPlacement(photo: FlightPhoto): PlacedPhoto {
  return { pose: createTaggedPose(photo, 0, DEFAULT_HEIGHT_M), groundUpM: 0 };
}

/** The adjustment of the whole flight, starting from the blocks' solutions. */
export function createFinalProblem(
  plan: AlignmentPlan,
  submodels: Submodel[],
  tracks: Tracks,
): BundleProblem {
  const joined = joinSubmodels(plan, submodels);
  const uncertainties = listUncertainties(plan, submodels);
  const placedPhotos = plan.photos.map(
    (photo, index) => joined.placedPhotos.get(index) ?? createUnmatchedPlacement(photo),
  );
  const posePriors = plan.photos.map((photo, index) =>
    createPosePrior(photo, placedPhotos[index], uncertainties[index]),
  );
  return {
    bundle: { poses: placedPhotos.map(({ pose }) => pose), lenses: joined.lenses },
    priors: { poses: posePriors, lenses: plan.lenses },
    tracks,
    pixelSigma: PATCH_SIGMA_PX,
  };
}
