const WINDOW_MILLIS = 30_000;
const MIN_WINDOW_MILLIS = 1500;

interface Sample {
  timeMillis: number;
  totalByteCount: number;
}

export interface ThroughputMeter {
  /** Returns the mean rate over a sliding window, or null while that is too short or idle. */
  addSample: (sample: Sample) => number | null;
  reset: () => void;
}

/** Measures bytes per second from samples of a growing total. */
export function createThroughputMeter(): ThroughputMeter {
  let samples: Sample[] = [];
  return {
    addSample(sample) {
      const windowStartMillis = sample.timeMillis - WINDOW_MILLIS;
      samples = [...samples.filter(({ timeMillis }) => timeMillis >= windowStartMillis), sample];
      const elapsedMillis = sample.timeMillis - samples[0].timeMillis;
      const byteCount = sample.totalByteCount - samples[0].totalByteCount;
      if (elapsedMillis < MIN_WINDOW_MILLIS || byteCount <= 0) return null;
      return (byteCount * 1000) / elapsedMillis;
    },
    reset() {
      samples = [];
    },
  };
}
