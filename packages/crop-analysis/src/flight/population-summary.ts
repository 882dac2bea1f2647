import { PLANT_COUNT_VERSION, type PlantCountResult } from "@cropmap/contracts/plant-count";
import { sort, sum } from "d3-array";
import { round } from "es-toolkit/math";
import type { CellAccumulator } from "./cell-accumulator.ts";
import {
  addCoverage,
  type CoverageAccumulator,
  createCoverageAccumulator,
  getNoResultReason,
  summarizeCoverage,
} from "./coverage.ts";
import type { CellCount, CropAnalysisPlan, PhotoCount, PhotoResult } from "./crop-flight.ts";
import { calculatePlantsPerAcre, summarizeCells } from "./population-cells.ts";
import { getGridCell } from "./population-grid.ts";
import { intersectRegions } from "./region.ts";
import { calculateSamplingMargin } from "./sampling-margin.ts";
import {
  addArea,
  addSpacing,
  calculateScaledAreaM2,
  chooseScale,
  type SpacingAccumulator,
} from "./scale-correction.ts";

export interface PopulationAccumulator {
  coverage: CoverageAccumulator;
  spacing: SpacingAccumulator;
  cells: Map<string, CellAccumulator>;
}

export function createPopulationAccumulator(): PopulationAccumulator {
  return {
    coverage: createCoverageAccumulator(),
    spacing: { areaM2: 0, matchedAreaM2: 0, weightedSpacingCm: 0 },
    cells: new Map(),
  };
}

function createCellAccumulator(
  part: CellCount,
  photo: PhotoCount,
  { grid, field }: CropAnalysisPlan,
): CellAccumulator {
  const outline = grid
    ? intersectRegions(getGridCell(grid, part.center).square, field)
    : photo.ground;
  return {
    plantCount: 0,
    weightedPlantCount: 0,
    area: { squareMeters: 0, squareRowSpacings: 0 },
    outline,
    largestPart: part,
  };
}

export function addPhotoCount(
  accumulator: PopulationAccumulator,
  photo: PhotoResult["count"],
  plan: CropAnalysisPlan,
): void {
  addCoverage(accumulator.coverage, photo);
  if ("reason" in photo) return;
  for (const part of photo.cells) {
    const cell = accumulator.cells.get(part.cellKey) ?? createCellAccumulator(part, photo, plan);
    accumulator.cells.set(part.cellKey, cell);
    cell.plantCount += part.plantCount;
    cell.weightedPlantCount += part.weightedPlantCount;
    if (part.areaM2 > cell.largestPart.areaM2) cell.largestPart = part;
    addArea(cell.area, part.areaM2, photo);
    addSpacing(accumulator.spacing, part.areaM2, photo);
  }
}

export function summarizePopulation(
  accumulator: PopulationAccumulator,
  plan: CropAnalysisPlan,
): PlantCountResult {
  const version = PLANT_COUNT_VERSION;
  if (accumulator.cells.size === 0)
    return { version, status: "no_result", reason: getNoResultReason(accumulator.coverage, plan) };
  if (accumulator.spacing.areaM2 === 0) return { version, status: "no_result", reason: "no_rows" };

  const { rowSpacingCm, seedingRatePerAcre } = plan.planting;
  const scale = chooseScale(accumulator.spacing, rowSpacingCm);
  const accumulators = sort(accumulator.cells.values(), ({ largestPart }) => largestPart.cellKey);
  const plantCount = sum(accumulators, (cell) => cell.plantCount);
  const areaM2 = sum(accumulators, ({ area }) => calculateScaledAreaM2(area, scale));
  const plantsPerAcre = calculatePlantsPerAcre(plantCount, areaM2);
  const { cells, classes } = summarizeCells(accumulators, scale, plan);
  return {
    version,
    status: "counted",
    layout: plan.grid ? "grid" : "samples",
    plantsPerAcre,
    marginPlantsPerAcre: plan.grid ? null : calculateSamplingMargin(cells, plantsPerAcre),
    plantCount,
    emergencePct:
      seedingRatePerAcre === null ? null : round((100 * plantsPerAcre) / seedingRatePerAcre, 1),
    measuredRowSpacingCm: round(scale.measuredRowSpacingCm, 1),
    scaleSource: scale.scaleSource,
    coverage: summarizeCoverage(accumulator.coverage, plan),
    classes,
    cells,
  };
}
