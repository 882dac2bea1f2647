import { getBounds, getBoundsCenter, isInBounds, type LatLng } from "@cropmap/geo";
import { offsetByPixels } from "../../../map/viewport.ts";

/** Half of the label's size, plus a handle's radius, in dp. */
const CLEARANCE = { x: 88, y: 30 };

/** Positions between the boundary's north and south, best first. */
const CANDIDATE_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];

/** A lower boundary, in dp, has the label above it when no position inside is unobstructed. */
const MIN_ENCLOSING_HEIGHT = 120;

/** The position at which the area label covers none of `vertices`, where there is one. */
export function findLabelPosition(vertices: LatLng[], zoom: number): LatLng {
  const bounds = getBounds(vertices);
  const [, south, , north] = bounds;
  const { lng } = getBoundsCenter(bounds);

  function isUnobstructed(position: LatLng): boolean {
    const labelBounds = getBounds([
      offsetByPixels(position, CLEARANCE, zoom),
      offsetByPixels(position, { x: -CLEARANCE.x, y: -CLEARANCE.y }, zoom),
    ]);
    return !vertices.some((vertex) => isInBounds(vertex, labelBounds));
  }

  const candidates = CANDIDATE_FRACTIONS.map((fraction) => ({
    lat: north + (south - north) * fraction,
    lng,
  }));
  const top = { lat: north, lng };
  const isLow = offsetByPixels(top, { x: 0, y: MIN_ENCLOSING_HEIGHT }, zoom).lat < south;
  const fallback = isLow ? offsetByPixels(top, { x: 0, y: -CLEARANCE.y }, zoom) : candidates[0];
  return candidates.find(isUnobstructed) ?? fallback;
}
