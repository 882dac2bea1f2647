import { mean, quantile } from "d3-array";
import { getObservations, listTrackIndices } from "../adjustment/tracks.ts";
import { calculateReprojectionErrors } from "../adjustment/triangulation.ts";
import { backProjectPixel } from "../camera/index.ts";
import { calculateSeparationM } from "../matching/point-index.ts";
import { type FinalModel, MAX_PATCH_ERROR_PX } from "./final-model.ts";

/** Measured on the check points; null without any. */
export interface CheckErrors {
  reprojectionMeanWorkingPx: number;
  seamMedianM: number;
  seamP95M: number;
}

export function measureCheckErrors({
  cameras,
  terrain,
  checkScene,
}: FinalModel): CheckErrors | null {
  const { tracks } = checkScene;
  const seamErrorsM = listTrackIndices(tracks).flatMap((track) => {
    const [reference, ...others] = getObservations(tracks, track).map((observation) =>
      backProjectPixel(cameras[observation.photoIndex], terrain, observation),
    );
    return others.map((other) => calculateSeparationM(reference, other));
  });
  if (seamErrorsM.length === 0) return null;
  return {
    reprojectionMeanWorkingPx: mean(
      calculateReprojectionErrors(checkScene).filter((errorPx) => errorPx <= MAX_PATCH_ERROR_PX),
    )!,
    seamMedianM: quantile(seamErrorsM, 0.5)!,
    seamP95M: quantile(seamErrorsM, 0.95)!,
  };
}
