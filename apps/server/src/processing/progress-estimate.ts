import type { ProcessingProgress, ProductType } from "@cropmap/contracts/product";
import { sumBy } from "es-toolkit";
import type { StageName } from "./task.ts";

interface StageProfile {
  /** The stage as the app names it. */
  displayedStage: ProcessingProgress["stage"];
  /** Relative wall time, from `npm run benchmark -- processing`. */
  cost: number;
}

export const STAGE_PROFILES: Record<StageName, StageProfile> = {
  features: { displayedStage: "features", cost: 20 },
  grouping: { displayedStage: "matching", cost: 1 },
  matching: { displayedStage: "matching", cost: 25 },
  adjustment: { displayedStage: "adjustment", cost: 10 },
  "map-planning": { displayedStage: "rendering", cost: 3 },
  "map-rendering": { displayedStage: "rendering", cost: 36 },
  "orthomosaic-packaging": { displayedStage: "rendering", cost: 5 },
  "index-merging": { displayedStage: "rendering", cost: 2 },
  "index-coloring": { displayedStage: "rendering", cost: 4 },
  "index-packaging": { displayedStage: "rendering", cost: 1 },
  "crop-planning": { displayedStage: "analysis", cost: 10 },
  "crop-analysis": { displayedStage: "analysis", cost: 80 },
  "crop-packaging": { displayedStage: "analysis", cost: 3 },
};

const ALIGNMENT_STAGES: StageName[] = ["features", "grouping", "matching", "adjustment"];
const MAP_STAGES: StageName[] = [...ALIGNMENT_STAGES, "map-planning", "map-rendering"];
const CROP_STAGES: StageName[] = [
  ...ALIGNMENT_STAGES,
  "crop-planning",
  "crop-analysis",
  "crop-packaging",
];

const PRODUCT_STAGES: Record<ProductType, StageName[]> = {
  orthomosaic: [...MAP_STAGES, "orthomosaic-packaging"],
  ndvi: [...MAP_STAGES, "index-merging", "index-coloring", "index-packaging"],
  plant_count: CROP_STAGES,
  weeds: CROP_STAGES,
};

/** A rate that is measured on less work than this says little about the rest. */
const MIN_MEASURED_COST = 3;

export interface StepState {
  stage: StageName;
  /** Of the step, from 0 to 1. */
  completedFraction: number;
  /** Since the end of the `features` step, whose pace is that of the upload. Null until then. */
  elapsedSeconds: number | null;
}

function sumCosts(stages: StageName[]): number {
  return sumBy(stages, (stage) => STAGE_PROFILES[stage].cost);
}

/** Extrapolates the time left from the rate at which the run has advanced so far. */
export function estimateProgress(
  productType: ProductType,
  { stage, completedFraction, elapsedSeconds }: StepState,
): ProcessingProgress {
  const stages = PRODUCT_STAGES[productType];
  const { displayedStage, cost } = STAGE_PROFILES[stage];
  const totalCost = sumCosts(stages);
  const completedCost = sumCosts(stages.slice(0, stages.indexOf(stage))) + completedFraction * cost;
  const measuredCost = completedCost - STAGE_PROFILES.features.cost;
  const hasRate = elapsedSeconds !== null && measuredCost >= MIN_MEASURED_COST;
  return {
    stage: displayedStage,
    progressPct: Math.floor((100 * completedCost) / totalCost),
    remainingSeconds: hasRate
      ? Math.ceil((elapsedSeconds * (totalCost - completedCost)) / measuredCost)
      : null,
  };
}
