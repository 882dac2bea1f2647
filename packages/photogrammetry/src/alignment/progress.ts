export interface AlignmentProgress {
  stage: "matching" | "adjustment";
  /** Of the reporting call's work, from 0 to 1. It never decreases. */
  fraction: number;
}

export type ProgressListener = (progress: AlignmentProgress) => void;

/** A listener for the part of `listener`'s work from `start` to `end`. */
export function sliceProgress(
  listener: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return ({ stage, fraction }) =>
    listener?.({ stage, fraction: Math.min(start + fraction * (end - start), end) });
}

/** Reports the fractions of one step as the part of `listener`'s work from `start` to `end`. */
export function reportStep(
  listener: ProgressListener | undefined,
  stage: AlignmentProgress["stage"],
  start: number,
  end: number,
): (fraction: number) => void {
  const slice = sliceProgress(listener, start, end);
  return (fraction) => slice({ stage, fraction });
}
