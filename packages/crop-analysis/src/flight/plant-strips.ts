import type { LocalPoint } from "@cropmap/geo";
import { range } from "d3-array";
import { Delaunay } from "d3-delaunay";
import { createContainmentTest, type Region } from "./region.ts";

export const POINTS_PER_STRIP = 10;
/** In row spacings from the plant. */
const STRIP_OFFSETS = range(POINTS_PER_STRIP).map(
  (index) => (index + 0.5) / POINTS_PER_STRIP - 0.5,
);

export interface PhotoRows {
  /** Pairs of opposite points on adjacent rows. Must not be empty. */
  gaps: LocalPoint[][];
  spacingCm: number;
}

function createStrip(plant: LocalPoint, gap: LocalPoint[], widthM: number): LocalPoint[] {
  const [first, second] = gap;
  const angleRad = Math.atan2(second.northM - first.northM, second.eastM - first.eastM);
  const stripEastM = widthM * Math.cos(angleRad);
  const stripNorthM = widthM * Math.sin(angleRad);
  return STRIP_OFFSETS.map((offset) => ({
    eastM: plant.eastM + offset * stripEastM,
    northM: plant.northM + offset * stripNorthM,
  }));
}

/**
 * Spreads each plant into `POINTS_PER_STRIP` points across its row, over one row spacing. A cell
 * holds n or n + 1 whole rows, but a share of these points that is proportional to its area.
 */
export function listStripPoints(
  plants: LocalPoint[],
  { gaps, spacingCm }: PhotoRows,
  overgrownGround: Region,
): LocalPoint[] {
  const triangulation = Delaunay.from(gaps.map(([{ eastM, northM }]) => [eastM, northM]));
  const isOvergrown = createContainmentTest(overgrownGround);
  const points: LocalPoint[] = [];
  let gapIndex = 0;
  for (const plant of plants) {
    gapIndex = triangulation.find(plant.eastM, plant.northM, gapIndex);
    for (const point of createStrip(plant, gaps[gapIndex], spacingCm / 100)) {
      // `overgrownGround` gives its neighbors no points, so it must not take any of theirs.
      points.push(isOvergrown(point) ? plant : point);
    }
  }
  return points;
}
