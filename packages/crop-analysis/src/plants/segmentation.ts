import { smoothProfile } from "../numeric/profile.ts";
import type { PlantModel } from "./growth-habit.ts";
import type { RowProfile, Segment } from "./row-profiles.ts";

const MAX_PLANT_LENGTH_SIGMAS = 5.5;
/** Keeps the elongation of a speck finite. */
const MIN_RELATIVE_VARIANCE = 0.1;

/** Standard deviations of a typical plant's leaves about its center. */
export interface PlantShape {
  alongSigmaCm: number;
  acrossSigmaCm: number;
}

export interface TypicalPlant extends PlantShape {
  mass: number;
}

/** Cuts the smoothed profile at its minima. Needs no plant mass, but merges touching plants. */
export function splitAtValleys({ mass, binCm }: RowProfile, smoothingCm: number): Segment[] {
  const smoothed = smoothProfile(mass, smoothingCm / binCm);
  const segments: Segment[] = [];
  let start = 0;
  for (let bin = 1; bin < mass.length - 1; bin++) {
    if (smoothed[bin] >= smoothed[bin - 1] || smoothed[bin] > smoothed[bin + 1]) continue;
    segments.push({ start, end: bin });
    start = bin;
  }
  return [...segments, { start, end: mass.length }];
}

/** `mass` and the central moments of inertia are 1 for the typical plant. */
function calculatePlantCost(
  model: PlantModel,
  mass: number,
  alongInertia: number,
  acrossInertia: number,
): number {
  const elongation =
    (alongInertia - acrossInertia) / (alongInertia + acrossInertia + MIN_RELATIVE_VARIANCE * mass);
  return (
    model.plantCost +
    model.alongSpreadCost * alongInertia +
    model.acrossSpreadCost * acrossInertia +
    model.elongationCost * mass * elongation * elongation +
    (mass > 1 ? model.excessMassCost : model.deficitMassCost) * (mass - 1) * (mass - 1)
  );
}

/** The cheapest segmentation of each prefix of a profile, indexed by the prefix's length. */
interface Partition {
  costs: number[];
  /** The start of the plant that ends the prefix, or -1 where no plant does. */
  starts: number[];
}

/** Tries each plant that ends at `end`, and keeps the cheapest in `partition`. */
function extendPartition(
  { costs, starts }: Partition,
  end: number,
  profile: RowProfile,
  typical: TypicalPlant,
  model: PlantModel,
): void {
  const sigmaBins = typical.alongSigmaCm / profile.binCm;
  const alongScale = 1 / (typical.mass * sigmaBins * sigmaBins);
  const acrossScale = 1 / (typical.mass * typical.acrossSigmaCm * typical.acrossSigmaCm);
  const cutCostPerMass = (model.cutCost * sigmaBins) / typical.mass;
  const massScale = 1 / typical.mass;
  const firstStart = Math.max(0, end - Math.ceil(MAX_PLANT_LENGTH_SIGMAS * sigmaBins));
  let mass = 0;
  let alongMoment = 0;
  let alongInertia = 0;
  let acrossMoment = 0;
  let acrossInertia = 0;
  for (let start = end - 1; start >= firstStart; start--) {
    const binMass = profile.mass[start];
    if (binMass === 0) continue;
    mass += binMass;
    alongMoment += binMass * start;
    alongInertia += binMass * start * start;
    acrossMoment += profile.acrossMoment[start];
    acrossInertia += profile.acrossInertia[start];
    const prefixCost = costs[start] + cutCostPerMass * binMass;
    // `model.plantCost` is a lower bound of `calculatePlantCost`.
    if (prefixCost + model.plantCost >= costs[end]) continue;
    const plantCost = calculatePlantCost(
      model,
      mass * massScale,
      (alongInertia - (alongMoment * alongMoment) / mass) * alongScale,
      (acrossInertia - (acrossMoment * acrossMoment) / mass) * acrossScale,
    );
    const cost = prefixCost + plantCost;
    if (cost >= costs[end]) continue;
    costs[end] = cost;
    starts[end] = start;
  }
}

/**
 * Optimal partitioning by dynamic programming: each plant is a compact segment of about the
 * typical mass, cut where the row is thin. Only leaves add plants, so a gap stays a gap.
 */
export function splitIntoPlants(
  profile: RowProfile,
  typical: TypicalPlant,
  model: PlantModel,
): Segment[] {
  const partition: Partition = { costs: [0], starts: [-1] };
  for (let bin = 0; bin < profile.mass.length; bin++) {
    partition.costs.push(
      partition.costs[bin] + (model.discardCost * profile.mass[bin]) / typical.mass,
    );
    partition.starts.push(-1);
    if (profile.mass[bin] > 0) extendPartition(partition, bin + 1, profile, typical, model);
  }
  return traceSegments(partition);
}

function traceSegments({ starts }: Partition): Segment[] {
  const segments: Segment[] = [];
  let end = starts.length - 1;
  while (end > 0) {
    const start = starts[end];
    if (start >= 0) segments.push({ start, end });
    end = start >= 0 ? start : end - 1;
  }
  return segments;
}
