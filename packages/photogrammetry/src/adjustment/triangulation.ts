import { calculateViewRay, type Camera } from "../camera/index.ts";
import { calculateCauchyCost, calculateCauchyWeight } from "../numeric/robust-loss.ts";
import { invertCholeskyFactor } from "./dense-cholesky.ts";
import { Reprojection } from "./reprojection.ts";
import type { Tracks } from "./tracks.ts";

/** A weak expectation of a point's height. It decides only where the views have no baseline. */
export interface GroundPrior {
  upM: number;
  /** Relative to a squared pixel of reprojection error. */
  weight: number;
}

/** Tracks with their 3D points, seen by fixed cameras. */
export interface Scene {
  cameras: Camera[];
  /** By photo. A track takes that of its first observation. */
  groundPriors: GroundPrior[];
  tracks: Tracks;
  /** East, north and up of each track. */
  points: Float64Array;
  lossScalePx: number;
}

/** The weighted normal equations V · step = g of one point, where V = UᵀU. */
export interface PointSystem {
  /** Row-major U⁻¹. */
  inverseFactor: Float64Array;
  /** U⁻ᵀ · g */
  whitenedGradient: Float64Array;
}

const MAX_ERROR_PX = 1000;
/** On a hill the initial error is large, so the first steps must not down-weight any view. */
const INITIAL_LOSS_SCALES_PX = [MAX_ERROR_PX, 4];

const reprojection = new Reprojection();
const pointSystem: PointSystem = {
  inverseFactor: new Float64Array(9),
  whitenedGradient: new Float64Array(3),
};

function getGroundPrior({ groundPriors, tracks }: Scene, track: number): GroundPrior {
  return groundPriors[tracks.photoIndices[tracks.offsets[track]]];
}

/** The result is valid until the next call. */
export function linearizePoint(scene: Scene, track: number): PointSystem {
  const { cameras, tracks, points } = scene;
  const { inverseFactor: matrix, whitenedGradient: gradient } = pointSystem;
  const prior = getGroundPrior(scene, track);
  for (let index = 0; index < 8; index++) matrix[index] = 0;
  matrix[8] = prior.weight;
  gradient[0] = gradient[1] = 0;
  gradient[2] = prior.weight * (prior.upM - points[track * 3 + 2]);

  const jacobian = reprojection.pointJacobian;
  for (let index = tracks.offsets[track]; index < tracks.offsets[track + 1]; index++) {
    const camera = cameras[tracks.photoIndices[index]];
    reprojection.evaluate(camera, points, track, tracks.pixels, index);
    reprojection.differentiate(camera);
    const weight = calculateCauchyWeight(reprojection.squaredError, scene.lossScalePx);
    for (let row = 0; row < 3; row++) {
      const weightedX = weight * jacobian[row];
      const weightedY = weight * jacobian[3 + row];
      gradient[row] += weightedX * reprojection.errorX + weightedY * reprojection.errorY;
      for (let column = row; column < 3; column++) {
        matrix[row * 3 + column] += weightedX * jacobian[column] + weightedY * jacobian[3 + column];
      }
    }
  }

  invertCholeskyFactor(matrix, 0, 3);
  gradient[2] = matrix[2] * gradient[0] + matrix[5] * gradient[1] + matrix[8] * gradient[2];
  gradient[1] = matrix[1] * gradient[0] + matrix[4] * gradient[1];
  gradient[0] *= matrix[0];
  return pointSystem;
}

/** Moves every point by one Gauss-Newton step. */
function refinePoints(scene: Scene): void {
  const { points } = scene;
  for (let track = 0; track < scene.tracks.count; track++) {
    const { inverseFactor: factor, whitenedGradient: gradient } = linearizePoint(scene, track);
    if (!Number.isFinite(gradient[2])) continue;
    points[track * 3] +=
      factor[0] * gradient[0] + factor[1] * gradient[1] + factor[2] * gradient[2];
    points[track * 3 + 1] += factor[4] * gradient[1] + factor[5] * gradient[2];
    points[track * 3 + 2] += factor[8] * gradient[2];
  }
}

/** Starts each point where its first view's ray meets the expected ground, then refines it. */
export function triangulateTracks(input: Omit<Scene, "points">): Scene {
  const { cameras, groundPriors, tracks, lossScalePx } = input;
  const points = new Float64Array(tracks.count * 3);
  const scene = { cameras, groundPriors, tracks, points, lossScalePx };
  for (let track = 0; track < tracks.count; track++) {
    const index = tracks.offsets[track];
    const camera = cameras[tracks.photoIndices[index]];
    const ray = calculateViewRay(camera, {
      x: tracks.pixels[index * 2],
      y: tracks.pixels[index * 2 + 1],
    });
    const { upM } = getGroundPrior(scene, track);
    const depthM = (upM - camera.center.upM) / ray.upM;
    points[track * 3] = camera.center.eastM + ray.eastM * depthM;
    points[track * 3 + 1] = camera.center.northM + ray.northM * depthM;
    points[track * 3 + 2] = upM;
  }
  for (const scalePx of [...INITIAL_LOSS_SCALES_PX, lossScalePx]) {
    refinePoints({ ...scene, lossScalePx: Math.max(scalePx, lossScalePx) });
  }
  return scene;
}

/** The reprojection error of each observation in pixels; infinite behind the camera. */
export function calculateReprojectionErrors({ cameras, tracks, points }: Scene): Float32Array {
  const errorsPx = new Float32Array(tracks.photoIndices.length);
  for (let track = 0; track < tracks.count; track++) {
    for (let index = tracks.offsets[track]; index < tracks.offsets[track + 1]; index++) {
      reprojection.evaluate(
        cameras[tracks.photoIndices[index]],
        points,
        track,
        tracks.pixels,
        index,
      );
      errorsPx[index] = reprojection.depthM > 0 ? Math.sqrt(reprojection.squaredError) : Infinity;
    }
  }
  return errorsPx;
}

export function calculateSceneCost(scene: Scene): number {
  const errorsPx = calculateReprojectionErrors(scene);
  let cost = 0;
  for (let index = 0; index < errorsPx.length; index++) {
    const errorPx = Math.min(errorsPx[index], MAX_ERROR_PX);
    cost += calculateCauchyCost(errorPx * errorPx, scene.lossScalePx);
  }
  for (let track = 0; track < scene.tracks.count; track++) {
    const { upM, weight } = getGroundPrior(scene, track);
    cost += weight * (upM - scene.points[track * 3 + 2]) ** 2;
  }
  return cost;
}
