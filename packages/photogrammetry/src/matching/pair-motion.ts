import { mean } from "d3-array";
import type { ImagePoint } from "../camera/index.ts";
import type { Match } from "./descriptor-matching.ts";

/** How the first image of a pair maps onto the second: a rotation between two centroids. */
export interface PairMotion {
  /** Clockwise in the image. It equals the first photo's yaw minus the second's. */
  angleRad: number;
  firstCentroid: ImagePoint;
  secondCentroid: ImagePoint;
}

/** Least-squares rigid fit (2D Procrustes). `matches` is not empty. */
export function fitPairMotion(matches: Match[]): PairMotion {
  const firstCentroid = {
    x: mean(matches, (match) => match.firstX)!,
    y: mean(matches, (match) => match.firstY)!,
  };
  const secondCentroid = {
    x: mean(matches, (match) => match.secondX)!,
    y: mean(matches, (match) => match.secondY)!,
  };
  let dot = 0;
  let cross = 0;
  for (const { firstX, firstY, secondX, secondY } of matches) {
    const x = firstX - firstCentroid.x;
    const y = firstY - firstCentroid.y;
    dot += x * secondX + y * secondY;
    cross += x * secondY - y * secondX;
  }
  return { angleRad: Math.atan2(cross, dot), firstCentroid, secondCentroid };
}
