import type { GroundPoint } from "../numeric/point-grid.ts";

/** Coordinates along and across the rows, about an origin. */
export interface RowFrame extends GroundPoint {
  angleRad: number;
  cos: number;
  sin: number;
}

export function createRowFrame({ xCm, yCm }: GroundPoint, angleRad: number): RowFrame {
  return { xCm, yCm, angleRad, cos: Math.cos(angleRad), sin: Math.sin(angleRad) };
}

export function getAlongCm(frame: RowFrame, point: GroundPoint): number {
  return (point.xCm - frame.xCm) * frame.cos + (point.yCm - frame.yCm) * frame.sin;
}

export function getAcrossCm(frame: RowFrame, point: GroundPoint): number {
  return (point.yCm - frame.yCm) * frame.cos - (point.xCm - frame.xCm) * frame.sin;
}

export function toGroundPoint(frame: RowFrame, alongCm: number, acrossCm: number): GroundPoint {
  return {
    xCm: frame.xCm + alongCm * frame.cos - acrossCm * frame.sin,
    yCm: frame.yCm + alongCm * frame.sin + acrossCm * frame.cos,
  };
}

/** The angle between two undirected lines, from 0 to π/2. */
export function calculateLineAngleRad(firstRad: number, secondRad: number): number {
  return Math.asin(Math.abs(Math.sin(firstRad - secondRad)));
}
