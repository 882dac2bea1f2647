import { max, range } from "d3-array";
import { expect, test } from "vitest";
import { allocateArray, freeArrays } from "../../src/adjustment/block-algebra.ts";
import { createLinearSolver } from "../../src/adjustment/linear-solver.ts";
import { allocateNormalEquations, multiplyMatrix } from "../../src/adjustment/normal-equations.ts";

/** A symmetric, diagonally dominant system in which each block is coupled to two earlier ones. */
function createBandedEquations(blockCount) {
  freeArrays();
  const equations = allocateNormalEquations(
    range(blockCount).map((column) => [column - 1, column - 5].filter((row) => row >= 0)),
  );
  equations.columns.forEach((offsets, blockColumn) => {
    offsets.forEach((offset, blockRow) => {
      for (const index of range(64)) {
        const row = blockRow * 8 + (index >> 3);
        const column = blockColumn * 8 + (index & 7);
        equations.values[offset + index] = row === column ? 40 : Math.sin(row * column);
      }
    });
  });
  return equations;
}

test.each([
  ["one cluster", 20, 1e-12],
  ["several clusters", 700, 0.01],
])("recovers the solution of a system of %s", (_, blockCount, tolerance) => {
  const equations = createBandedEquations(blockCount);
  const expected = allocateArray(Float64Array, blockCount * 8);
  expected.set(range(expected.length).map(Math.cos));
  multiplyMatrix(equations, expected, equations.rightHandSide);

  const solution = createLinearSolver(equations)();

  expect(max(solution, (value, index) => Math.abs(value - expected[index]))).toBeLessThan(
    tolerance,
  );
});
