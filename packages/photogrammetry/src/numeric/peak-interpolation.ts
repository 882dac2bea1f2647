/** Offset of the vertex of the parabola through the values at `index` and `index ± stride`. */
export function interpolatePeak(values: ArrayLike<number>, index: number, stride: number): number {
  const before = values[index - stride];
  const after = values[index + stride];
  return (after - before) / (2 * (2 * values[index] - before - after));
}
