import { clamp } from "es-toolkit/math";

export function interpolateValue(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}

/** Cubic ramp that is 0 where `value` is `zeroAt` and 1 where it is `oneAt`. */
export function smoothStep(zeroAt: number, oneAt: number, value: number): number {
  return easeWeight(clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1));
}

export function easeWeight(weight: number): number {
  return weight * weight * (3 - 2 * weight);
}
