/**
 * Replaces the symmetric positive definite `size` × `size` matrix A = UᵀU at `offset` by the upper
 * triangular U⁻¹. Reads only the upper triangle. Any other matrix yields NaN.
 */
export function invertCholeskyFactor(values: Float64Array, offset: number, size: number): void {
  for (let row = 0; row < size; row++) {
    const rowOffset = offset + row * size;
    for (let column = row; column < size; column++) {
      let sum = values[rowOffset + column];
      for (let above = offset; above < rowOffset; above += size) {
        sum -= values[above + row] * values[above + column];
      }
      values[rowOffset + column] = column === row ? Math.sqrt(sum) : sum / values[rowOffset + row];
    }
  }
  for (let column = 0; column < size; column++) {
    const inversePivot = 1 / values[offset + column * size + column];
    for (let row = 0; row < column; row++) {
      let sum = 0;
      for (let inner = row; inner < column; inner++) {
        sum += values[offset + row * size + inner] * values[offset + inner * size + column];
      }
      values[offset + row * size + column] = -sum * inversePivot;
      values[offset + column * size + row] = 0;
    }
    values[offset + column * size + column] = inversePivot;
  }
}
