import { sort } from "d3-array";
import {
  invertRotation,
  type Lens,
  multiplyRotations,
  type Rotation,
  type WorldPoint,
} from "../camera/index.ts";
import { calculateCauchyCost, calculateCauchyWeight } from "../numeric/robust-loss.ts";
import { BLOCK_SIZE, type Bundle, LENS_PARAMETERS, type Pose, POSE_PARAMETER } from "./bundle.ts";
import { getBlockOffset, type NormalEquations } from "./normal-equations.ts";

/** What is expected of one photo before its pixels are considered. Sigmas are standard deviations. */
export interface PosePrior {
  center: WorldPoint;
  horizontalSigmaM: number;
  verticalSigmaM: number;
  rotation: Rotation;
  tiltSigmaRad: number;
  yawSigmaRad: number;
  /** Expected height of the photographed ground. */
  groundUpM: number;
  /** The altitude tag. Only differences between overlapping photos are used. */
  altitudeM: number | null;
  altitudeSigmaM: number;
}

export interface Priors {
  poses: PosePrior[];
  lenses: Lens[];
  /** Photos whose altitude tags are compared, lower index first. */
  altitudePairs: [number, number][];
}

/** An expectation about one parameter, or about its difference from that of `baseBlock`. */
export interface PriorTerm {
  block: number;
  baseBlock: number | null;
  parameter: number;
  /** Expected minus current value. */
  error: number;
  sigma: number;
  /** In sigmas. */
  lossScale: number;
}

/** For tags that have outliers: GPS position and gimbal pitch. */
const ROBUST_LOSS_SCALE = 3;
/** The lens prior becomes an outlier only beyond this many sigmas. */
const LENS_LOSS_SCALE = 10;
const QUADRATIC_LOSS_SCALE = 1000;

const ALTITUDE_LOSS_SCALE = 1.5;
const ALTITUDE_PAIRS_PER_PHOTO = 4;
/** A larger disagreement between neighbors is another battery's offset, or an outlier. */
const MAX_ALTITUDE_JUMP_M = 6;
const ROLLING_SHUTTER_SIGMA = 0.001;
/** In focal lengths. DJI's factory calibrations depart from the design by about this much. */
const RELATIVE_FOCAL_LENGTH_SIGMA = 0.01;
const RELATIVE_PRINCIPAL_POINT_SIGMA = 0.01;

function createTerm(
  block: number,
  parameter: number,
  error: number,
  sigma: number,
  lossScale = QUADRATIC_LOSS_SCALE,
): PriorTerm {
  return { block, baseBlock: null, parameter, error, sigma, lossScale };
}

function listPoseTerms(pose: Pose, prior: PosePrior, block: number): PriorTerm[] {
  const { center, rotation, stretch, shear } = POSE_PARAMETER;
  const { horizontalSigmaM, tiltSigmaRad } = prior;
  // The prior's axes in camera coordinates. Tilt is read from the optical axis alone.
  const axes = multiplyRotations(pose.rotation, invertRotation(prior.rotation));
  return [
    createTerm(block, rotation, axes[5], tiltSigmaRad, ROBUST_LOSS_SCALE),
    createTerm(block, rotation + 1, -axes[2], tiltSigmaRad, ROBUST_LOSS_SCALE),
    createTerm(
      block,
      rotation + 2,
      Math.atan2(axes[1] - axes[3], axes[0] + axes[4]),
      prior.yawSigmaRad,
    ),
    createTerm(
      block,
      center,
      prior.center.eastM - pose.center.eastM,
      horizontalSigmaM,
      ROBUST_LOSS_SCALE,
    ),
    createTerm(
      block,
      center + 1,
      prior.center.northM - pose.center.northM,
      horizontalSigmaM,
      ROBUST_LOSS_SCALE,
    ),
    createTerm(block, center + 2, prior.center.upM - pose.center.upM, prior.verticalSigmaM),
    createTerm(block, stretch, -pose.stretch, ROLLING_SHUTTER_SIGMA),
    createTerm(block, shear, -pose.shear, ROLLING_SHUTTER_SIGMA),
  ];
}

function listLensTerms(lens: Lens, prior: Lens, block: number): PriorTerm[] {
  const sigmas = {
    focalXPx: RELATIVE_FOCAL_LENGTH_SIGMA * prior.focalXPx,
    principalXPx: RELATIVE_PRINCIPAL_POINT_SIGMA * prior.focalXPx,
    principalYPx: RELATIVE_PRINCIPAL_POINT_SIGMA * prior.focalXPx,
    k1: 0.1,
    k2: 0.1,
    k3: 0.05,
    p1: 0.002,
    p2: 0.002,
  };
  return LENS_PARAMETERS.map((name, parameter) =>
    createTerm(block, parameter, prior[name] - lens[name], sigmas[name], LENS_LOSS_SCALE),
  );
}

/** Tagged minus solved altitude; NaN without a tag. */
function calculateAltitudeOffsetsM({ poses }: Bundle, priors: PosePrior[]): number[] {
  return poses.map((pose, index) => (priors[index].altitudeM ?? NaN) - pose.center.upM);
}

/** Pairs each photo with those that share the most tracks with it, and its altitude offset. */
export function selectAltitudePairs(
  bundle: Bundle,
  priors: PosePrior[],
  sharedCounts: Map<number, number>[],
): Priors["altitudePairs"] {
  const offsetsM = calculateAltitudeOffsetsM(bundle, priors);
  return sharedCounts.flatMap((counts, photoIndex) =>
    sort(counts.keys(), (other) => -counts.get(other)!)
      .filter((other) => Math.abs(offsetsM[other] - offsetsM[photoIndex]) < MAX_ALTITUDE_JUMP_M)
      .slice(0, ALTITUDE_PAIRS_PER_PHOTO)
      .map((other): [number, number] => [other, photoIndex]),
  );
}

function listAltitudeTerms(bundle: Bundle, priors: Priors): PriorTerm[] {
  const offsetsM = calculateAltitudeOffsetsM(bundle, priors.poses);
  return priors.altitudePairs.map(([baseBlock, block]) => ({
    block,
    baseBlock,
    parameter: POSE_PARAMETER.center + 2,
    error: offsetsM[block] - offsetsM[baseBlock],
    sigma: priors.poses[block].altitudeSigmaM,
    lossScale: ALTITUDE_LOSS_SCALE,
  }));
}

export function listPriorTerms(bundle: Bundle, priors: Priors): PriorTerm[] {
  const { poses, lenses } = bundle;
  return [
    ...poses.flatMap((pose, index) => listPoseTerms(pose, priors.poses[index], index)),
    ...lenses.flatMap((lens, index) =>
      listLensTerms(lens, priors.lenses[index], poses.length + index),
    ),
    ...listAltitudeTerms(bundle, priors),
  ];
}

/** In squared pixels: a term that is off by one sigma costs as much as `pixelSigma` of error. */
export function calculatePriorCost(terms: PriorTerm[], pixelSigma: number): number {
  let cost = 0;
  for (const { error, sigma, lossScale } of terms)
    cost += calculateCauchyCost((error / sigma) ** 2, lossScale);
  return cost * pixelSigma ** 2;
}

export function addPriorTerms(
  equations: NormalEquations,
  terms: PriorTerm[],
  pixelSigma: number,
): void {
  const { values, rightHandSide } = equations;
  for (const { block, baseBlock, parameter, error, sigma, lossScale } of terms) {
    const weight =
      calculateCauchyWeight((error / sigma) ** 2, lossScale) * (pixelSigma / sigma) ** 2;
    const diagonal = parameter * (BLOCK_SIZE + 1);
    values[getBlockOffset(equations, block, block) + diagonal] += weight;
    rightHandSide[block * BLOCK_SIZE + parameter] += weight * error;
    if (baseBlock === null) continue;
    values[getBlockOffset(equations, baseBlock, baseBlock) + diagonal] += weight;
    values[getBlockOffset(equations, baseBlock, block) + diagonal] -= weight;
    rightHandSide[baseBlock * BLOCK_SIZE + parameter] -= weight * error;
  }
}
