import { getBounds, getBoundsCenter, isInBounds, type LatLng } from "@cropmap/geo";
import { offsetByPixels } from "../../../map/viewport.ts";

/** Half of the label's size, plus a handle's radius, in dp. */
const CLEARANCE = { x: 88, y: 30 };

/** Positions between the boundary's north and south, best first. */
const CANDIDATE_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9, 0];

/** A position within the bounds of `vertices` where the area label covers none, or else above them. */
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
  return (
    candidates.find(isUnobstructed) ??
    offsetByPixels({ lat: north, lng }, { x: 0, y: -CLEARANCE.y }, zoom)
  );
}
