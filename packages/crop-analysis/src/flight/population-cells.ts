import type { PlantCount, PopulationCell } from "@cropmap/contracts/plant-count";
import { createLocalProjection, getBounds, SQUARE_METERS_PER_ACRE, toLatLng } from "@cropmap/geo";
import { bisectRight } from "d3-array";
import { round } from "es-toolkit/math";
import { type CellAccumulator, mergeSlivers } from "./cell-accumulator.ts";
import type { CropAnalysisPlan } from "./crop-flight.ts";
import { calculateClassBreaks, summarizeClasses } from "./population-classes.ts";
import { calculateAreaM2, getCenter, toMultiPolygon, toRoundedLatLng } from "./region.ts";
import { calculateScaledAreaM2, type Scale } from "./scale-correction.ts";

/** On less ground, a few skips change the class of a cell. */
const MIN_CELL_AREA_M2 = 40;

export function calculatePlantsPerAcre(plantCount: number, areaM2: number): number {
  return Math.round((plantCount * SQUARE_METERS_PER_ACRE) / areaM2);
}

export function summarizeCells(
  allCells: CellAccumulator[],
  scale: Scale,
  plan: CropAnalysisPlan,
): Pick<PlantCount, "cells" | "classes"> {
  const projection = createLocalProjection(plan.origin);
  const mergedCells = plan.grid ? mergeSlivers(allCells, plan.grid, scale) : allCells;
  const accumulators = mergedCells.filter(
    ({ area }) => calculateScaledAreaM2(area, scale) >= MIN_CELL_AREA_M2,
  );
  const populations = accumulators.map(({ weightedPlantCount, area }) =>
    calculatePlantsPerAcre(weightedPlantCount, calculateScaledAreaM2(area, scale)),
  );
  const breaks = calculateClassBreaks(populations, plan.planting.seedingRatePerAcre);
  const cells = accumulators.map((cell, index): PopulationCell => {
    const outline = toMultiPolygon(cell.outline, projection);
    return {
      id: cell.largestPart.evidenceId,
      ...toRoundedLatLng(getCenter(cell.outline), projection),
      plantsPerAcre: populations[index],
      plantCount: cell.plantCount,
      examinedAreaM2: round(calculateScaledAreaM2(cell.area, scale), 1),
      classIndex: bisectRight(breaks, populations[index]),
      bounds: getBounds(outline.coordinates.flat(2).map(toLatLng)),
      outline,
    };
  });
  const areaPerSampleM2 = calculateAreaM2(plan.field) / cells.length;
  const areasM2 = accumulators.map(({ outline }) =>
    plan.grid ? calculateAreaM2(outline) : areaPerSampleM2,
  );
  return { cells, classes: summarizeClasses(breaks, cells, areasM2) };
}
