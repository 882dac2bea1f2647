import { median } from "d3-array";
import { calculateGsdM } from "../camera/index.ts";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { calculateSeparationM } from "../matching/point-index.ts";
import type { AlignedPhoto, AlignmentQuality } from "./alignment.ts";
import { measureCheckErrors } from "./check-errors.ts";
import type { FinalModel } from "./final-model.ts";
import type { AlignmentPlan } from "./stage-artifacts.ts";

export function assessQuality(
  plan: AlignmentPlan,
  model: FinalModel,
  photos: AlignedPhoto[],
): AlignmentQuality {
  const matchedIndices = model.components.flat();
  const gsdM = median(photos, ({ camera }) => calculateGsdM(camera, model.terrain)) ?? 0;
  const reduction =
    (median(plan.photos, (photo) => Math.max(photo.widthPx, photo.heightPx)) ?? 0) /
    WORKING_LONG_SIDE_PX;
  const errors = measureCheckErrors(model);
  return {
    verdict: matchedIndices.length === photos.length ? "good" : "approximate",
    reason: null,
    photoCount: photos.length + plan.rejectedPhotos.length,
    matchedPhotoCount: matchedIndices.length,
    approximatePhotoCount: photos.length - matchedIndices.length,
    componentCount: model.components.length,
    gsdCm: gsdM * 100,
    reprojectionErrorMeanPx: errors && errors.reprojectionMeanWorkingPx * reduction,
    seamErrorMedianPx: errors && errors.seamMedianM / gsdM,
    seamErrorP95Px: errors && errors.seamP95M / gsdM,
    gpsResidualM:
      median(matchedIndices, (index) =>
        calculateSeparationM(photos[index].camera.center, plan.photos[index].position),
      ) ?? null,
    positionAccuracyM: 3,
  };
}
