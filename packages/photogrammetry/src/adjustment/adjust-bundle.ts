import { range } from "d3-array";
import { freeArrays } from "./block-algebra.ts";
import { type Bundle, createCameras, updateBundle } from "./bundle.ts";
import { createLinearSolver } from "./linear-solver.ts";
import { allocateNormalEquations, scaleDiagonal } from "./normal-equations.ts";
import {
  addPriorTerms,
  calculatePriorCost,
  listPriorTerms,
  type PosePrior,
  type Priors,
  type PriorTerm,
  selectAltitudePairs,
} from "./priors.ts";
import { SchurComplement } from "./schur-complement.ts";
import { countSharedTracks, type Tracks } from "./tracks.ts";
import {
  calculateSceneCost,
  type GroundPrior,
  type Scene,
  triangulateTracks,
} from "./triangulation.ts";

export interface BundleProblem {
  bundle: Bundle;
  priors: Omit<Priors, "altitudePairs">;
  tracks: Tracks;
  /** Standard deviation of an observation, in working pixels. */
  pixelSigma: number;
}

export interface AdjustmentOptions {
  /** The largest error expected of a correct observation at the start. */
  initialErrorPx: number;
  maxIterationCount: number;
  onProgress?: (fraction: number) => void;
}

interface Estimate {
  bundle: Bundle;
  scene: Scene;
  priorTerms: PriorTerm[];
  /** Weighs the priors against the observations. */
  pixelSigma: number;
  cost: number;
}

const LOSS_SCALE_SIGMAS = 2;
const LOSS_SCALE_DECAY = 0.4;
const CONVERGED_LOSS_SCALE_PX = 5;
const INITIAL_DAMPING = 1e-5;
const MIN_DAMPING = 1e-9;
const MAX_DAMPING = 100;
/** Above this damping, a small improvement may come from a short step instead of convergence. */
const MAX_CONVERGED_DAMPING = 1e-7;
const DAMPING_DECAY = 0.1;
const DAMPING_GROWTH = 30;
const MIN_RELATIVE_IMPROVEMENT = 0.005;
/** The ground prior of this many points weighs as much as the height prior of one photo. */
const POINTS_PER_PHOTO = 100;
const RELATIVE_RELIEF_SIGMA = 0.3;

/** The reprojection error that pose error adds to measurement noise. */
function calculateExcessSigmaPx(lossScalePx: number): number {
  return Math.max(lossScalePx - CONVERGED_LOSS_SCALE_PX, 0) / LOSS_SCALE_SIGMAS;
}

/** Its weight grows with the pose error, which would otherwise triangulate points at infinity. */
function createGroundPrior(
  { center, groundUpM, verticalSigmaM }: PosePrior,
  pixelSigma: number,
  lossScalePx: number,
): GroundPrior {
  const datumWeight = (pixelSigma / verticalSigmaM) ** 2 / POINTS_PER_PHOTO;
  const reliefSigmaM = RELATIVE_RELIEF_SIGMA * (center.upM - groundUpM);
  return {
    upM: groundUpM,
    weight: datumWeight + (calculateExcessSigmaPx(lossScalePx) / reliefSigmaM) ** 2,
  };
}

/** The points of `problem.tracks` under `problem.bundle`. */
export function triangulateProblem(
  problem: BundleProblem,
  lossScalePx = LOSS_SCALE_SIGMAS * problem.pixelSigma,
): Scene {
  const groundPriors = problem.priors.poses.map((prior) =>
    createGroundPrior(prior, problem.pixelSigma, lossScalePx),
  );
  return triangulateTracks({
    cameras: createCameras(problem.bundle),
    groundPriors,
    tracks: problem.tracks,
    lossScalePx,
  });
}

/** Returns a function that computes the damped Gauss-Newton step of poses and lenses. */
function createStepSolver(
  { bundle: { poses, lenses } }: BundleProblem,
  sharedCounts: Map<number, number>[],
): (estimate: Estimate, damping: number) => Float64Array {
  freeArrays();
  const equations = allocateNormalEquations([
    ...sharedCounts.map((counts) => [...counts.keys()]),
    ...lenses.map((_, lensIndex) => range(poses.length + lensIndex)),
  ]);
  const schurComplement = new SchurComplement(
    equations,
    poses.map((pose) => poses.length + pose.lensIndex),
  );
  const solveEquations = createLinearSolver(equations);
  return ({ scene, priorTerms, pixelSigma }, damping) => {
    equations.values.fill(0);
    equations.rightHandSide.fill(0);
    schurComplement.addScene(scene);
    addPriorTerms(equations, priorTerms, pixelSigma);
    scaleDiagonal(equations, 1 + damping);
    return solveEquations();
  };
}

/**
 * Minimizes reprojection error and priors by Levenberg-Marquardt. Points are re-triangulated after
 * each step (variable projection), and the Cauchy loss narrows as the errors shrink (graduated
 * non-convexity).
 */
export function adjustBundle(problem: BundleProblem, options: AdjustmentOptions): Bundle {
  const finalLossScalePx = LOSS_SCALE_SIGMAS * problem.pixelSigma;
  const sharedCounts = countSharedTracks(problem.tracks, problem.bundle.poses.length);
  const priors = {
    ...problem.priors,
    altitudePairs: selectAltitudePairs(problem.bundle, problem.priors.poses, sharedCounts),
  };
  const solveStep = createStepSolver(problem, sharedCounts);

  function evaluateEstimate(bundle: Bundle, scene: Scene): Estimate {
    const pixelSigma = problem.pixelSigma + calculateExcessSigmaPx(scene.lossScalePx);
    const priorTerms = listPriorTerms(bundle, priors);
    const cost = calculateSceneCost(scene) + calculatePriorCost(priorTerms, pixelSigma);
    return { bundle, scene, priorTerms, pixelSigma, cost };
  }

  function triangulateEstimate(bundle: Bundle, lossScalePx: number): Estimate {
    return evaluateEstimate(bundle, triangulateProblem({ ...problem, bundle }, lossScalePx));
  }

  let estimate = triangulateEstimate(problem.bundle, options.initialErrorPx);
  let damping = INITIAL_DAMPING;
  for (let iteration = 1; iteration <= options.maxIterationCount; iteration++) {
    const { lossScalePx } = estimate.scene;
    const candidate = triangulateEstimate(
      updateBundle(estimate.bundle, solveStep(estimate, damping)),
      lossScalePx,
    );
    options.onProgress?.(iteration / options.maxIterationCount);
    const improvement = 1 - candidate.cost / estimate.cost;
    if (improvement > 0) estimate = candidate;
    const isStalled = Math.abs(improvement) < MIN_RELATIVE_IMPROVEMENT;
    const isConverged = isStalled && damping < MAX_CONVERGED_DAMPING;
    damping = Math.max(damping * (improvement > 0 ? DAMPING_DECAY : DAMPING_GROWTH), MIN_DAMPING);

    const narrowedPx = Math.max(lossScalePx * LOSS_SCALE_DECAY, finalLossScalePx);
    const rmsErrorPx = Math.sqrt(estimate.cost / problem.tracks.photoIndices.length);
    if (narrowedPx < lossScalePx && (narrowedPx > rmsErrorPx || isStalled)) {
      estimate = evaluateEstimate(estimate.bundle, { ...estimate.scene, lossScalePx: narrowedPx });
    } else if (isConverged || damping > MAX_DAMPING) {
      break;
    }
  }
  return estimate.bundle;
}
