/** A fixed limit keeps time linear. Short-range errors, which are the visible ones, converge first. */
const MAX_ITERATION_COUNT = 60;

/** A symmetric positive definite system. */
export interface LinearSystem {
  rightHandSide: Float64Array;
  /** Writes the matrix times `vector` to `product`. */
  multiplyMatrix: (vector: Float64Array, product: Float64Array) => void;
  /** Multiplies `vector` by an approximate inverse of the matrix, in place. */
  applyPreconditioner?: (vector: Float64Array) => void;
  /** Of the squared norm of the residual. */
  relativeTolerance: number;
}

/** The vectors that the system's functions receive. */
export type Workspace = Record<"direction" | "product" | "preconditioned", Float64Array>;

export function allocateWorkspace(allocateVector: () => Float64Array): Workspace {
  return {
    direction: allocateVector(),
    product: allocateVector(),
    preconditioned: allocateVector(),
  };
}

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

export function solveConjugateGradient(
  system: LinearSystem,
  { direction, product, preconditioned }: Workspace,
): Float64Array {
  const residual = system.rightHandSide.slice();
  const solution = new Float64Array(residual.length);
  direction.fill(0);
  let tolerance = 0;
  let previousEnergy = Infinity;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    preconditioned.set(residual);
    system.applyPreconditioner?.(preconditioned);
    const energy = calculateDotProduct(residual, preconditioned);
    if (energy <= tolerance) break;
    if (iteration === 0) tolerance = energy * system.relativeTolerance;
    addScaled(direction, preconditioned, energy / previousEnergy, direction);
    system.multiplyMatrix(direction, product);
    const stepLength = energy / calculateDotProduct(direction, product);
    addScaled(solution, solution, stepLength, direction);
    addScaled(residual, residual, -stepLength, product);
    previousEnergy = energy;
  }
  return solution;
}
