import { type ColorRamp, formatHexColor, interpolateRampColor } from "./color-ramps.ts";

export const WEED_COLOR = "#B5179E";

const POPULATION_CLASS_COUNT = 5;

/** The color of a plant count's class on the map, in the legend and in the preview. */
export function getPopulationClassColor(classIndex: number, ramp: ColorRamp): string {
  return formatHexColor(interpolateRampColor(ramp, (classIndex + 0.5) / POPULATION_CLASS_COUNT));
}
