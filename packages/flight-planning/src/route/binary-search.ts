/**
 * The largest integer in [`min`, `max`] that satisfies `predicate`, which must hold for `min` and
 * never hold again after it has failed.
 */
export function findLastMatch(
  min: number,
  max: number,
  predicate: (value: number) => boolean,
): number {
  let low = min;
  let high = max;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (predicate(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
