import type { ProcessingProgress, ProductType } from "@cropmap/contracts/product";
import { sumBy } from "es-toolkit";
import type { StageName } from "./task.ts";

interface StageProfile {
  /** The stage as the app names it. */
  displayedStage: ProcessingProgress["stage"];
  /** Typical wall time on 4 cores, as a percentage of that of an orthomosaic. */
  cost: number;
}

export const STAGE_PROFILES: Record<StageName, StageProfile> = {
  features: { displayedStage: "features", cost: 30 },
  grouping: { displayedStage: "matching", cost: 1 },
  matching: { displayedStage: "matching", cost: 8 },
  adjustment: { displayedStage: "adjustment", cost: 5 },
  "map-planning": { displayedStage: "rendering", cost: 3 },
  "map-rendering": { displayedStage: "rendering", cost: 47 },
  "orthomosaic-packaging": { displayedStage: "rendering", cost: 6 },
  "index-merging": { displayedStage: "rendering", cost: 2 },
  "index-coloring": { displayedStage: "rendering", cost: 5 },
  "index-packaging": { displayedStage: "rendering", cost: 1 },
  "crop-planning": { displayedStage: "analysis", cost: 15 },
  "crop-analysis": { displayedStage: "analysis", cost: 100 },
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
  /** Since the start of the step. */
  stepSeconds: number;
  /** Since the end of the `features` step, whose rate is that of the upload. Null until then. */
  runSeconds: number | null;
}

function sumCosts(stages: StageName[]): number {
  return sumBy(stages, (stage) => STAGE_PROFILES[stage].cost);
}

/** Extrapolates the current step from its own rate, and the later steps from the rate of the run. */
function estimateRemainingSeconds(
  { stage, completedFraction, stepSeconds, runSeconds }: StepState,
  completedCost: number,
  laterCost: number,
): number | null {
  const runCost = completedCost - STAGE_PROFILES.features.cost;
  if (runSeconds === null || runCost < MIN_MEASURED_COST) return null;

  const { cost } = STAGE_PROFILES[stage];
  const stepCost = completedFraction * cost;
  const runSecondsPerCost = runSeconds / runCost;
  const stepSecondsPerCost =
    stepCost < MIN_MEASURED_COST ? runSecondsPerCost : stepSeconds / stepCost;
  return Math.ceil((cost - stepCost) * stepSecondsPerCost + laterCost * runSecondsPerCost);
}

export function estimateProgress(productType: ProductType, step: StepState): ProcessingProgress {
  const stages = PRODUCT_STAGES[productType];
  const stageIndex = stages.indexOf(step.stage);
  const { displayedStage, cost } = STAGE_PROFILES[step.stage];
  const completedCost = sumCosts(stages.slice(0, stageIndex)) + step.completedFraction * cost;
  const laterCost = sumCosts(stages.slice(stageIndex + 1));
  return {
    stage: displayedStage,
    progressPct: Math.floor((100 * completedCost) / sumCosts(stages)),
    remainingSeconds: estimateRemainingSeconds(step, completedCost, laterCost),
  };
}
