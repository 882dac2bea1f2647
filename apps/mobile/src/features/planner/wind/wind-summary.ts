import { formatCompassPoint, formatSpeed } from "@cropmap/contracts/formatting";
import type { Units } from "@cropmap/contracts/settings";
import { getWindSpeedAtHeightMs, WIND_WARNING_MS, type WindRecord } from "@cropmap/contracts/wind";
import { format } from "date-fns/format";

const SHOWN_HOUR_COUNT = 12;

export interface WindHour {
  /** "5 PM", with a no-break space. */
  label: string;
  /** At flight height. */
  speedMs: number;
  isStrong: boolean;
  record: WindRecord;
}

export function listWindHours(records: WindRecord[], altitudeM: number): WindHour[] {
  return records.slice(0, SHOWN_HOUR_COUNT).map((record) => {
    const speedMs = getWindSpeedAtHeightMs(record, altitudeM);
    return {
      label: format(record.time, "h\u00a0a"),
      speedMs,
      isStrong: speedMs > WIND_WARNING_MS,
      record,
    };
  });
}

/** The current wind, and when it next crosses the warning threshold. `hours` must not be empty. */
export function describeWind([now, ...later]: WindHour[], units: Units): string {
  const wind = `${formatSpeed(now.speedMs, units)} ${formatCompassPoint(now.record.directionDeg)}`;
  const change = later.find((hour) => hour.isStrong !== now.isStrong);
  if (now.isStrong) return `Strong wind, ${wind}${change ? `, until ${change.label}` : ""}.`;
  return `Wind ${wind}.${change ? ` Strong from ${change.label}.` : ""}`;
}
