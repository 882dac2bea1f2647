import { type LocalPoint, toDegrees } from "@cropmap/geo";

/** A position in meters, or a velocity in meters per second. */
export interface Vector {
  east: number;
  north: number;
  up: number;
}

export const ZERO_VECTOR: Vector = { east: 0, north: 0, up: 0 };

export function toVector({ eastM, northM }: LocalPoint, heightM: number): Vector {
  return { east: eastM, north: northM, up: heightM };
}

export function addVectors(a: Vector, b: Vector): Vector {
  return { east: a.east + b.east, north: a.north + b.north, up: a.up + b.up };
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return { east: a.east - b.east, north: a.north - b.north, up: a.up - b.up };
}

export function scaleVector({ east, north, up }: Vector, factor: number): Vector {
  return { east: east * factor, north: north * factor, up: up * factor };
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.east * b.east + a.north * b.north + a.up * b.up;
}

export function getLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function getHorizontalLength({ east, north }: Vector): number {
  return Math.sqrt(east * east + north * north);
}

export function getDistance(a: Vector, b: Vector): number {
  return getLength(subtractVectors(a, b));
}

export function limitLength(vector: Vector, maxLength: number): Vector {
  const length = getLength(vector);
  return length > maxLength ? scaleVector(vector, maxLength / length) : vector;
}

/** The unit vector from `start` to `end`, or the zero vector if they coincide. */
export function getDirection(start: Vector, end: Vector): Vector {
  const distance = getDistance(start, end);
  return distance > 0 ? scaleVector(subtractVectors(end, start), 1 / distance) : ZERO_VECTOR;
}

/** Clockwise from north, from -180 to 180. */
export function getHeadingDeg({ east, north }: Vector): number {
  return toDegrees(Math.atan2(east, north));
}

/** The shortest clockwise rotation, from -180 to 180. */
export function getRotationDeg(fromHeadingDeg: number, toHeadingDeg: number): number {
  const differenceDeg = toHeadingDeg - fromHeadingDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}
