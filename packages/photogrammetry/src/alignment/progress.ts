/** Receives the completed fraction of a call's work, from 0 to 1. It never decreases. */
export type ProgressListener = (fraction: number) => void;

/** A listener for the part of `listener`'s work from `start` to `end`. */
export function sliceProgress(
  listener: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => listener?.(Math.min(start + fraction * (end - start), end));
}
