import { measureDistanceM, toRadians } from "@cropmap/geo";
import { median } from "d3-array";
import {
  calculateFlyingHeightM,
  calculateFootprintShortSideM,
  calculateGsdM,
} from "../camera/index.ts";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { type CandidatePair, listCandidatePairs } from "../matching/candidate-pairs.ts";
import type { Terrain } from "../terrain/index.ts";
import type { AlignedPhoto, AlignmentQuality } from "./alignment.ts";
import { measureCheckErrors } from "./check-errors.ts";
import type { FinalModel } from "./final-model.ts";
import { applyQualityGate } from "./quality-gate.ts";
import type { AlignmentPlan } from "./stage-artifacts.ts";

/** Photos nearer than this share of a footprint's shorter side are expected to match. */
const OVERLAPPING_DISTANCE_SHARE = 0.6;
/** Typical errors that a whole flight shares, so that no number of photos averages them out. */
const GPS_BIAS_M = 2;
const RTK_BIAS_M = 0.1;
const UNMATCHED_TILT_DEG = 3;

function listOverlappingPairs(
  plan: AlignmentPlan,
  photos: AlignedPhoto[],
  terrain: Terrain,
): CandidatePair[] {
  const shortSidesM = photos.map(({ camera }) => calculateFootprintShortSideM(camera, terrain));
  return listCandidatePairs(plan.photos.map((photo) => photo.position)).filter(
    ({ first, second, distanceM }) =>
      distanceM < OVERLAPPING_DISTANCE_SHARE * Math.max(shortSidesM[first], shortSidesM[second]),
  );
}

function estimatePositionAccuracyM(
  plan: AlignmentPlan,
  matchedPhotoCount: number,
  flyingHeightM: number,
  gpsResidualM: number,
): number {
  const biasM = plan.photos.every((photo) => photo.hasRtkFix) ? RTK_BIAS_M : GPS_BIAS_M;
  const tiltErrorM =
    (flyingHeightM * toRadians(UNMATCHED_TILT_DEG)) / Math.max(matchedPhotoCount, 1);
  return Math.hypot(biasM, tiltErrorM, gpsResidualM);
}

/** `photos` are in the order of `plan.photos`. */
export function assessQuality(
  plan: AlignmentPlan,
  model: FinalModel,
  photos: AlignedPhoto[],
): AlignmentQuality {
  const { terrain, components } = model;
  const cameras = photos.map((photo) => photo.camera);
  const componentsByPhoto = new Map(
    components.flatMap((members) => members.map((index) => [index, members])),
  );
  const matchedPhotoCount = componentsByPhoto.size;
  const gsdM = median(cameras, (camera) => calculateGsdM(camera, terrain)) ?? 0;
  const flyingHeightM = median(cameras, (camera) => calculateFlyingHeightM(camera, terrain)) ?? 0;
  const pixelsPerWorkingPx =
    median(cameras, ({ lens }) => Math.max(lens.widthPx, lens.heightPx) / WORKING_LONG_SIDE_PX) ??
    1;
  const gpsResidualM = median(componentsByPhoto.keys(), (index) =>
    measureDistanceM(cameras[index].center, plan.photos[index].position),
  );
  const errors = measureCheckErrors(model, gsdM * pixelsPerWorkingPx);
  const overlappingPairs = listOverlappingPairs(plan, photos, terrain);
  const connectedPairs = overlappingPairs.filter(
    ({ first, second }) =>
      componentsByPhoto.has(first) &&
      componentsByPhoto.get(first) === componentsByPhoto.get(second),
  );

  return {
    ...applyQualityGate({
      usablePhotoCount: photos.length,
      matchedPhotoCount,
      hasHeightTags: plan.photos.some((photo) => photo.heightM !== null),
      flyingHeightM,
      overlappingPairCount: overlappingPairs.length,
      connectedPairCount: connectedPairs.length,
      gpsResidualM: gpsResidualM ?? 0,
      seamMedianWorkingPx: errors?.seamMedianPx ?? 0,
      seamP95WorkingPx: errors?.seamP95Px ?? 0,
    }),
    photoCount: photos.length + plan.rejectedPhotos.length,
    matchedPhotoCount,
    approximatePhotoCount: photos.length - matchedPhotoCount,
    componentCount: components.length,
    gsdCm: gsdM * 100,
    reprojectionErrorMeanPx: errors && errors.reprojectionMeanPx * pixelsPerWorkingPx,
    seamErrorMedianPx: errors && errors.seamMedianPx * pixelsPerWorkingPx,
    seamErrorP95Px: errors && errors.seamP95Px * pixelsPerWorkingPx,
    gpsResidualM: gpsResidualM ?? null,
    positionAccuracyM: estimatePositionAccuracyM(
      plan,
      matchedPhotoCount,
      flyingHeightM,
      gpsResidualM ?? 0,
    ),
  };
}
