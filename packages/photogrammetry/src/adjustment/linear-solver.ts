import {
  allocateWorkspace,
  type LinearSystem,
  solveConjugateGradient,
} from "../numeric/conjugate-gradient.ts";
import { allocateArray, BLOCK_LENGTH } from "./block-algebra.ts";
import { multiplyMatrix, type NormalEquations } from "./normal-equations.ts";
import { allocateFactor, computeFactor, solveWithFactor } from "./skyline-cholesky.ts";

/** Up to this many blocks are factored as one cluster, which solves the system in one iteration. */
const MAX_DIRECT_BLOCK_COUNT = 640;
const CLUSTER_SIZE = 128;
const RELATIVE_TOLERANCE = 1e-8;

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
  const workspace = allocateWorkspace(allocateVector);
  const intermediate = allocateVector();

  return () => {
    computeFactor(factor, equations, scratchBlock);
    const system: LinearSystem = {
      rightHandSide: equations.rightHandSide,
      multiplyMatrix: (vector, product) => multiplyMatrix(equations, vector, product),
      applyPreconditioner: (vector) => solveWithFactor(factor, vector, intermediate),
      relativeTolerance: RELATIVE_TOLERANCE,
    };
    return solveConjugateGradient(system, workspace);
  };
}
