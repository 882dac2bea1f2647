import { allocateArray, BLOCK_LENGTH } from "./block-algebra.ts";
import { multiplyMatrix, type NormalEquations } from "./normal-equations.ts";
import { allocateFactor, computeFactor, solveWithFactor } from "./skyline-cholesky.ts";

/** Up to this many blocks are factored as one cluster, which solves the system in one iteration. */
const MAX_DIRECT_BLOCK_COUNT = 640;
const CLUSTER_SIZE = 128;
/** A fixed limit keeps time linear. Short-range errors, which are what shows, converge first. */
const MAX_ITERATION_COUNT = 60;
const RELATIVE_TOLERANCE = 1e-8;

function calculateDotProduct(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index];
  return sum;
}

/** Writes `base` + `scale` · `vector` to `target`. */
function addScaled(
  target: Float64Array,
  base: Float64Array,
  scale: number,
  vector: Float64Array,
): void {
  for (let index = 0; index < target.length; index++)
    target[index] = base[index] + scale * vector[index];
}

/**
 * Returns a function that solves `equations` for their current values, by conjugate gradients
 * preconditioned with the Cholesky factor of each cluster of photos.
 */
export function createLinearSolver(equations: NormalEquations): () => Float64Array {
  const blockCount = equations.columns.length;
  const factor = allocateFactor(
    equations,
    blockCount <= MAX_DIRECT_BLOCK_COUNT ? blockCount : CLUSTER_SIZE,
  );
  const scratchBlock = allocateArray(Float64Array, BLOCK_LENGTH);
  const allocateVector = (): Float64Array =>
    allocateArray(Float64Array, equations.rightHandSide.length);
  const direction = allocateVector();
  const product = allocateVector();
  const preconditioned = allocateVector();
  const intermediate = allocateVector();

  return () => {
    computeFactor(factor, equations, scratchBlock);
    const residual = equations.rightHandSide.slice();
    const solution = new Float64Array(residual.length);
    direction.fill(0);
    let tolerance = 0;
    let previousEnergy = Infinity;
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
      preconditioned.set(residual);
      solveWithFactor(factor, preconditioned, intermediate);
      const energy = calculateDotProduct(residual, preconditioned);
      if (energy <= tolerance) break;
      if (iteration === 0) tolerance = energy * RELATIVE_TOLERANCE;
      addScaled(direction, preconditioned, energy / previousEnergy, direction);
      multiplyMatrix(equations, direction, product);
      const stepLength = energy / calculateDotProduct(direction, product);
      addScaled(solution, solution, stepLength, direction);
      addScaled(residual, residual, -stepLength, product);
      previousEnergy = energy;
    }
    return solution;
  };
}
