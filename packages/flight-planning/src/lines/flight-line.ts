import type { LocalPoint } from "@cropmap/geo";

/** A directed line that is `photoCount` photo intervals long. */
export interface FlightLine {
  start: LocalPoint;
  end: LocalPoint;
  photoCount: number;
}

export function interpolatePoint(from: LocalPoint, to: LocalPoint, fraction: number): LocalPoint {
  return {
    eastM: from.eastM + (to.eastM - from.eastM) * fraction,
    northM: from.northM + (to.northM - from.northM) * fraction,
  };
}

/** The point `intervalCount` photo intervals after the start of `line`. */
export function getLinePoint(line: FlightLine, intervalCount: number): LocalPoint {
  return interpolatePoint(line.start, line.end, intervalCount / line.photoCount);
}

/** `photoOffset` is 0 for the first photo of `line`. */
export function getPhotoPoint(line: FlightLine, photoOffset: number): LocalPoint {
  return getLinePoint(line, photoOffset + 0.5);
}

export function countPhotos(lines: FlightLine[]): number {
  return lines.reduce((count, line) => count + line.photoCount, 0);
}
