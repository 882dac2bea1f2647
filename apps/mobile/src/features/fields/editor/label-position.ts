import { getBounds, isInBounds, type LatLng } from "@cropmap/geo";
import { minBy } from "es-toolkit";
import { offsetByPixels, type ScreenPoint } from "../../../map/viewport.ts";

export interface LabelPlacement {
  position: LatLng;
  /** The label has two lines of smaller text. */
  isCompact: boolean;
}

/** Half of the label's size, plus a handle's radius, in dp. */
const CLEARANCE = { x: 92, y: 30 };
const COMPACT_CLEARANCE = { x: 52, y: 32 };

/** Positions between two opposite sides of the boundary's bounds, best first. */
const CANDIDATE_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];

/** A lower boundary, in dp, has the label above it when no position inside is unobstructed. */
const MIN_ENCLOSING_HEIGHT = 120;

/** Places the area label where it covers none of `handlePositions`, or else the fewest. */
export function findLabelPlacement(handlePositions: LatLng[], zoom: number): LabelPlacement {
  const [west, south, east, north] = getBounds(handlePositions);

  function interpolatePosition(xFraction: number, yFraction: number): LatLng {
    return { lat: north + (south - north) * yFraction, lng: west + (east - west) * xFraction };
  }

  function listCandidates(xFraction: number): LatLng[] {
    return CANDIDATE_FRACTIONS.map((yFraction) => interpolatePosition(xFraction, yFraction));
  }

  function countCoveredHandles(position: LatLng, { x, y }: ScreenPoint): number {
    const labelBounds = getBounds([
      offsetByPixels(position, { x, y }, zoom),
      offsetByPixels(position, { x: -x, y: -y }, zoom),
    ]);
    return handlePositions.filter((handle) => isInBounds(handle, labelBounds)).length;
  }

  const centered = listCandidates(0.5).find(
    (candidate) => countCoveredHandles(candidate, CLEARANCE) === 0,
  );
  if (centered) return { position: centered, isCompact: false };

  const top = interpolatePosition(0.5, 0);
  const isLow = offsetByPixels(top, { x: 0, y: MIN_ENCLOSING_HEIGHT }, zoom).lat < south;
  if (isLow) {
    return { position: offsetByPixels(top, { x: 0, y: -CLEARANCE.y }, zoom), isCompact: false };
  }

  const position = minBy(CANDIDATE_FRACTIONS.flatMap(listCandidates), (candidate) =>
    countCoveredHandles(candidate, COMPACT_CLEARANCE),
  )!;
  return { position, isCompact: true };
}
