import type { LocalPoint } from "@cropmap/geo";
import { range } from "d3-array";
import { Delaunay } from "d3-delaunay";
import { type Region, selectPointsInRegion } from "./region.ts";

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
  return STRIP_OFFSETS.map((offset) => ({
    eastM: plant.eastM + offset * widthM * Math.cos(angleRad),
    northM: plant.northM + offset * widthM * Math.sin(angleRad),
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
  const strips = plants.map((plant) => {
    const nearestGap = gaps[triangulation.find(plant.eastM, plant.northM)];
    return createStrip(plant, nearestGap, spacingCm / 100);
  });
  // `overgrownGround` has no plants to share with its neighbors, so it must take no share of theirs.
  const overgrownPoints = new Set(selectPointsInRegion(strips.flat(), overgrownGround));
  return strips.flatMap((strip, index) =>
    strip.map((point) => (overgrownPoints.has(point) ? plants[index] : point)),
  );
}
