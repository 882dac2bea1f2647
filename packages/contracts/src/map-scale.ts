import { formatNumber, METERS_PER_FOOT, METERS_PER_MILE } from "./formatting.ts";
import type { Units } from "./settings.ts";

const SCALE_UNITS = {
  metric: { small: { name: "m", lengthM: 1 }, large: { name: "km", lengthM: 1000 } },
  imperial: {
    small: { name: "ft", lengthM: METERS_PER_FOOT },
    large: { name: "mi", lengthM: METERS_PER_MILE },
  },
};

/** The longest distance of 1, 2 or 5 times a power of ten that does not exceed `maxLengthM`. */
export function chooseScale(maxLengthM: number, units: Units): { label: string; lengthM: number } {
  const { small, large } = SCALE_UNITS[units];
  const unit = maxLengthM >= large.lengthM ? large : small;
  const maxValue = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { label: `${formatNumber(value, 2)} ${unit.name}`, lengthM: value * unit.lengthM };
}
