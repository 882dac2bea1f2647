import { measureDistanceM } from "@cropmap/geo";
import { least } from "d3-array";
import type { CellCount } from "./crop-flight.ts";
import type { PopulationGrid } from "./population-grid.ts";
import { getCenter, type Region, uniteRegions } from "./region.ts";
import { calculateScaledAreaM2, type Scale, type UnscaledArea } from "./scale-correction.ts";

const MIN_EXAMINED_SHARE = 0.4;
const MAX_MERGE_DISTANCE_CELLS = 1.5;

/** The sum of the photos' parts of one cell. */
export interface CellAccumulator {
  plantCount: number;
  weightedPlantCount: number;
  area: UnscaledArea;
  outline: Region;
  largestPart: CellCount;
}

function mergeCells(cell: CellAccumulator, sliver: CellAccumulator): CellAccumulator {
  return {
    plantCount: cell.plantCount + sliver.plantCount,
    weightedPlantCount: cell.weightedPlantCount + sliver.weightedPlantCount,
    area: {
      squareMeters: cell.area.squareMeters + sliver.area.squareMeters,
      squareRowSpacings: cell.area.squareRowSpacings + sliver.area.squareRowSpacings,
    },
    outline: uniteRegions([cell.outline, sliver.outline]),
    largestPart: cell.largestPart,
  };
}

/**
 * Joins each mostly unexamined cell to a neighbor. A strip along the boundary holds so few plants
 * that a short skip would change its class.
 */
export function mergeSlivers(
  cells: CellAccumulator[],
  { cellSizeM }: PopulationGrid,
  scale: Scale,
): CellAccumulator[] {
  const isSliver = ({ area }: CellAccumulator): boolean =>
    calculateScaledAreaM2(area, scale) < MIN_EXAMINED_SHARE * cellSizeM ** 2;
  const targets = cells
    .filter((cell) => !isSliver(cell))
    .map((cell) => ({ cell, center: getCenter(cell.outline) }));
  const isolatedSlivers: CellAccumulator[] = [];
  for (const sliver of cells.filter(isSliver)) {
    const center = getCenter(sliver.outline);
    const nearest = least(targets, (target) => measureDistanceM(target.center, center));
    if (
      nearest &&
      measureDistanceM(nearest.center, center) <= MAX_MERGE_DISTANCE_CELLS * cellSizeM
    ) {
      nearest.cell = mergeCells(nearest.cell, sliver);
    } else {
      isolatedSlivers.push(sliver);
    }
  }
  return [...targets.map(({ cell }) => cell), ...isolatedSlivers];
}
