import { range, sort } from "d3-array";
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
} from "./priors.ts";
import { SchurComplement } from "./schur-complement.ts";
import { countSharedTracks, type Tracks } from "./tracks.ts";
import {
  calculateSceneCost,
  refinePoints,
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
  cost: number;
}

const LOSS_SCALE_SIGMAS = 2;
const LOSS_SCALE_DECAY = 0.4;
const INITIAL_DAMPING = 1e-5;
const MIN_DAMPING = 1e-9;
const DAMPING_FACTOR = 10;
const MIN_RELATIVE_IMPROVEMENT = 0.005;
/** The ground prior of this many points weighs as much as the height prior of one photo. */
const POINTS_PER_PHOTO = 100;
const ALTITUDE_PAIRS_PER_PHOTO = 4;

/** The points of `problem.tracks` under `problem.bundle`. */
export function triangulateProblem(
  problem: BundleProblem,
  lossScalePx = LOSS_SCALE_SIGMAS * problem.pixelSigma,
): Scene {
  const groundPriors = problem.priors.poses.map(({ groundUpM, verticalSigmaM }) => ({
    upM: groundUpM,
    weight: (problem.pixelSigma / verticalSigmaM) ** 2 / POINTS_PER_PHOTO,
  }));
  return triangulateTracks({
    cameras: createCameras(problem.bundle),
    groundPriors,
    tracks: problem.tracks,
    lossScalePx,
  });
}

function selectAltitudePairs(
  priors: PosePrior[],
  sharedCounts: Map<number, number>[],
): Priors["altitudePairs"] {
  return sharedCounts.flatMap((counts, photoIndex) =>
    sort(counts.keys(), (other) => -counts.get(other)!)
      .filter((other) => priors[other].altitudeM !== null && priors[photoIndex].altitudeM !== null)
      .slice(0, ALTITUDE_PAIRS_PER_PHOTO)
      .map((other): [number, number] => [other, photoIndex]),
  );
}

/** Returns a function that computes the damped Gauss-Newton step of poses and lenses. */
function createStepSolver(
  { bundle: { poses, lenses }, pixelSigma }: BundleProblem,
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
  return ({ scene, priorTerms }, damping) => {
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
    altitudePairs: selectAltitudePairs(problem.priors.poses, sharedCounts),
  };
  const solveStep = createStepSolver(problem, sharedCounts);

  function evaluateEstimate(bundle: Bundle, scene: Scene): Estimate {
    const priorTerms = listPriorTerms(bundle, priors);
    const cost = calculateSceneCost(scene) + calculatePriorCost(priorTerms, problem.pixelSigma);
    return { bundle, scene, priorTerms, cost };
  }

  function takeStep(estimate: Estimate, damping: number): Estimate {
    const bundle = updateBundle(estimate.bundle, solveStep(estimate, damping));
    const scene = {
      ...estimate.scene,
      cameras: createCameras(bundle),
      points: estimate.scene.points.slice(),
    };
    // The whole model can move far in one step, so the first refinement must not see outliers.
    refinePoints({ ...scene, lossScalePx: 1000 });
    refinePoints(scene);
    refinePoints(scene);
    return evaluateEstimate(bundle, scene);
  }

  let estimate = evaluateEstimate(
    problem.bundle,
    triangulateProblem(problem, options.initialErrorPx),
  );
  let damping = INITIAL_DAMPING;
  for (let iteration = 1; iteration <= options.maxIterationCount; iteration++) {
    const candidate = takeStep(estimate, damping);
    options.onProgress?.(iteration / options.maxIterationCount);
    const improvement = 1 - candidate.cost / estimate.cost;
    const isAccepted = improvement > 0;
    damping = isAccepted
      ? Math.max(damping / DAMPING_FACTOR, MIN_DAMPING)
      : damping * DAMPING_FACTOR ** 2;
    if (isAccepted) estimate = candidate;

    const isConverged = Math.abs(improvement) < MIN_RELATIVE_IMPROVEMENT;
    if (estimate.scene.lossScalePx <= finalLossScalePx) {
      if (isConverged) break;
    } else if (isAccepted || isConverged) {
      const lossScalePx = Math.max(estimate.scene.lossScalePx * LOSS_SCALE_DECAY, finalLossScalePx);
      estimate = evaluateEstimate(estimate.bundle, { ...estimate.scene, lossScalePx });
    }
  }
  return estimate.bundle;
}
