/** The patterns of a field that vary in one direction only: crop rows and machine streaks. */
import type { Field } from "../landscape/fields.ts";
import { smoothStep } from "../landscape/interpolation.ts";
import { sampleNoise1d } from "../landscape/random.ts";

export interface Stripes {
  field: Field;
  acrossM: number;
  /** 1 on a row and -1 between rows. It fades to 0 at the Nyquist limit. */
  rowWave: number;
  streakBrightness: number;
}

/** Machine passes leave streaks at each of these widths. */
const STREAKS = [
  { widthM: 37, amplitude: 0.03 },
  { widthM: 4.6, amplitude: 0.04 },
  { widthM: 0.9, amplitude: 0.035 },
];
/** A power of two that holds one row of pixels. */
const CACHE_SIZE = 1024;

/** A whole pixel row or column has the same `acrossM`, so the results are cached. */
export function createStripeSampler(
  pixelSizeM: number,
): (field: Field, acrossM: number) => Stripes {
  const cache = new Array<Stripes | null>(CACHE_SIZE).fill(null);
  return (field, acrossM) => {
    const index = (acrossM / pixelSizeM) & (CACHE_SIZE - 1);
    const cached = cache[index];
    if (cached?.field === field && cached.acrossM === acrossM) return cached;
    cache[index] = {
      field,
      acrossM,
      rowWave: calculateRowWave(field, acrossM, pixelSizeM),
      streakBrightness: calculateStreakBrightness(field, acrossM, pixelSizeM),
    };
    return cache[index];
  };
}

function calculateRowWave({ seedGrid }: Field, acrossM: number, pixelSizeM: number): number {
  if (!seedGrid) return 0;
  const contrast = smoothStep(0.5, 0.2, pixelSizeM / seedGrid.rowSpacingM);
  return contrast * Math.cos((2 * Math.PI * acrossM) / seedGrid.rowSpacingM);
}

export function calculateStreakBrightness(
  { seed }: Field,
  acrossM: number,
  pixelSizeM: number,
): number {
  let brightness = 1;
  for (const { widthM, amplitude } of STREAKS) {
    const contrast = smoothStep(1.5, 0.5, pixelSizeM / widthM);
    if (contrast === 0) break;
    brightness += amplitude * contrast * sampleNoise1d(seed, acrossM / widthM);
  }
  return brightness;
}
