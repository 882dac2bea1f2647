import { z } from "zod";

export const colorRampSchema = z.enum(["red-yellow-green", "viridis"]);
export type ColorRamp = z.infer<typeof colorRampSchema>;

export type RgbColor = [red: number, green: number, blue: number];

/** Evenly spaced stops: ColorBrewer's RdYlGn (Cynthia Brewer), and viridis (Smith, van der Walt). */
export const COLOR_RAMP_STOPS: Record<ColorRamp, RgbColor[]> = {
  "red-yellow-green": [
    [165, 0, 38],
    [215, 48, 39],
    [244, 109, 67],
    [253, 174, 97],
    [254, 224, 139],
    [255, 255, 191],
    [217, 239, 139],
    [166, 217, 106],
    [102, 189, 99],
    [26, 152, 80],
    [0, 104, 55],
  ],
  viridis: [
    [68, 1, 84],
    [72, 36, 117],
    [65, 68, 135],
    [53, 95, 141],
    [42, 120, 142],
    [33, 145, 140],
    [34, 168, 132],
    [68, 191, 112],
    [122, 209, 81],
    [189, 223, 38],
    [253, 231, 37],
  ],
};

/** Interpolates linearly between the stops. `fraction` must be in [0, 1]. */
export function interpolateRampColor(ramp: ColorRamp, fraction: number): RgbColor {
  const stops = COLOR_RAMP_STOPS[ramp];
  const position = fraction * (stops.length - 1);
  const stopIndex = Math.min(Math.floor(position), stops.length - 2);
  const [low, high] = [stops[stopIndex], stops[stopIndex + 1]];
  const mixChannel = (channel: number): number =>
    Math.round(low[channel] + (high[channel] - low[channel]) * (position - stopIndex));
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

export function formatHexColor(color: RgbColor): string {
  return `#${color.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}
