/** How far the point at `index` lies from the chord between `firstIndex` and `lastIndex`. */
type MeasureDeviation = (index: number, firstIndex: number, lastIndex: number) => number;

/** The ascending interior indices of a polyline that keep its deviation within `tolerance`. */
export function listSignificantIndices(
  pointCount: number,
  tolerance: number,
  measureDeviation: MeasureDeviation,
): number[] {
  const indices: number[] = [];
  const chords = [[0, pointCount - 1]];
  for (const [firstIndex, lastIndex] of chords) {
    let farthestIndex = firstIndex;
    let maxDeviation = tolerance;
    for (let index = firstIndex + 1; index < lastIndex; index++) {
      const deviation = measureDeviation(index, firstIndex, lastIndex);
      if (deviation > maxDeviation) {
        farthestIndex = index;
        maxDeviation = deviation;
      }
    }
    if (farthestIndex === firstIndex) continue;
    indices.push(farthestIndex);
    chords.push([firstIndex, farthestIndex], [farthestIndex, lastIndex]);
  }
  return indices.sort((a, b) => a - b);
}
