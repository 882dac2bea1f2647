import { formatHeight } from "@cropmap/contracts/formatting";

/** "80 m · 262 ft". Controllers and airspace rules often use another unit than the pilot does. */
export function formatDualHeight(heightM: number): string {
  return `${formatHeight(heightM, "metric")} · ${formatHeight(heightM, "imperial")}`;
}
