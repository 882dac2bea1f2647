/** A range of positions along the heading. */
export interface Interval {
  startM: number;
  endM: number;
}

/** The ascending union of `intervals`, in which gaps of at most `maxGapM` are closed. */
export function mergeIntervals(intervals: Interval[], maxGapM: number): Interval[] {
  const merged: Interval[] = [];
  let last: Interval | undefined;
  for (const { startM, endM } of intervals.slice().sort((a, b) => a.startM - b.startM)) {
    if (last && startM - last.endM <= maxGapM) {
      if (endM > last.endM) last.endM = endM;
    } else {
      last = { startM, endM };
      merged.push(last);
    }
  }
  return merged;
}

/** The parts of `interval` outside `excluded`, which must be ascending and disjoint. */
export function subtractIntervals(interval: Interval, excluded: Interval[]): Interval[] {
  const parts: Interval[] = [];
  let startM = interval.startM;
  for (const exclusion of excluded) {
    parts.push({ startM, endM: Math.min(exclusion.startM, interval.endM) });
    startM = Math.max(startM, exclusion.endM);
  }
  parts.push({ startM, endM: interval.endM });
  return parts.filter((part) => part.startM < part.endM);
}
