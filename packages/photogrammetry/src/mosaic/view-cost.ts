import { calculateEdgeDistancePx, type ImagePoint, type WorldPoint } from "../camera/index.ts";
import type { ViewGeometry } from "./mosaic-block.ts";

/** tan² 60°. Ground seen at a flatter angle is too smeared to show. */
const MAX_NADIR_COST = 3;
/** The outer part of a photo is softer and darker, so seams move to the middle of an overlap. */
const MAX_PERIPHERY_COST = 0.5;
const PERIPHERY_SHARE = 0.15;
export const MAX_BLUR_PENALTY = 1;
/** Exceeds the cost of any matched photo. */
export const APPROXIMATE_PENALTY = 5;
/** Exceeds every other cost. Photos that reach a point only with their edge share it equally. */
const EDGE_COST = 10;

/**
 * The cost of taking `ground` from `pixel` of the view: the squared tangent of the nadir angle,
 * plus penalties. The lowest costs form roughly a power diagram, so seams are few and straight.
 * Infinity where the view does not show the ground.
 */
export function calculateViewCost(
  { camera, costPenalty, edgeMarginPx }: ViewGeometry,
  ground: WorldPoint,
  pixel: ImagePoint,
): number {
  const { lens, center } = camera;
  const edgeDistancePx = calculateEdgeDistancePx(lens, pixel);
  const east = ground.eastM - center.eastM;
  const north = ground.northM - center.northM;
  const up = ground.upM - center.upM;
  const nadirCost = (east * east + north * north) / (up * up);
  if (edgeDistancePx < -edgeMarginPx || nadirCost > MAX_NADIR_COST) return Infinity;
  if (edgeDistancePx < edgeMarginPx) return EDGE_COST;
  const periphery = Math.max(0, 1 - edgeDistancePx / (PERIPHERY_SHARE * lens.heightPx));
  return nadirCost + MAX_PERIPHERY_COST * periphery * periphery + costPenalty;
}
