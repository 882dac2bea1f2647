import type { CropId } from "@cropmap/contracts/crops";

export type GrowthHabit = "grass" | "broadleaf";

/** Weights of the cost that `splitIntoPlants` minimizes, with sizes relative to a typical plant. */
export interface PlantModel {
  /** Above 1, the dense middle of a plant counts for more than its fringe. */
  greennessExponent: number;
  valleySmoothingSigmas: number;
  plantCost: number;
  alongSpreadCost: number;
  acrossSpreadCost: number;
  elongationCost: number;
  excessMassCost: number;
  deficitMassCost: number;
  /** For a cut through leaves. */
  cutCost: number;
  /** For leaves that belong to no plant. */
  discardCost: number;
}

/**
 * Grass seedlings are alike in size and their leaves interleave, so mass tells how many a clump
 * holds. Broadleaf plants vary in size but are round, so shape does.
 */
export const PLANT_MODELS: Record<GrowthHabit, PlantModel> = {
  grass: {
    greennessExponent: 1.6,
    valleySmoothingSigmas: 0.45,
    plantCost: 0.8,
    alongSpreadCost: 0.5,
    acrossSpreadCost: 0.13,
    elongationCost: 0.9,
    excessMassCost: 2.5,
    deficitMassCost: 0.9,
    cutCost: 1.1,
    discardCost: 9,
  },
  broadleaf: {
    greennessExponent: 1.5,
    valleySmoothingSigmas: 0.6,
    plantCost: 0.3,
    alongSpreadCost: 0.2,
    acrossSpreadCost: 0.1,
    elongationCost: 1.5,
    excessMassCost: 0.1,
    deficitMassCost: 0.3,
    cutCost: 1.9,
    discardCost: 7.5,
  },
};

const GRASS_CROPS: readonly string[] = ["corn", "sorghum"] satisfies CropId[];

/** An unset crop is taken to be corn, the crop most often counted. */
export function getGrowthHabit(crop: string | null): GrowthHabit {
  return GRASS_CROPS.includes(crop ?? "corn") ? "grass" : "broadleaf";
}
