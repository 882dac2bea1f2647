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
    greennessExponent: 1.5,
    valleySmoothingSigmas: 0.5,
    plantCost: 0.6,
    alongSpreadCost: 0.4,
    acrossSpreadCost: 0.15,
    elongationCost: 0.4,
    excessMassCost: 2.4,
    deficitMassCost: 1.5,
    cutCost: 0.8,
    discardCost: 13,
  },
  broadleaf: {
    greennessExponent: 1.2,
    valleySmoothingSigmas: 0.55,
    plantCost: 0.3,
    alongSpreadCost: 0.2,
    acrossSpreadCost: 0.25,
    elongationCost: 1.2,
    excessMassCost: 0.12,
    deficitMassCost: 0.3,
    cutCost: 2,
    discardCost: 7,
  },
};

const GRASS_CROPS: readonly string[] = ["corn", "sorghum"] satisfies CropId[];

/** An unset crop is taken to be corn, the crop most often counted. */
export function getGrowthHabit(crop: string | null): GrowthHabit {
  return GRASS_CROPS.includes(crop ?? "corn") ? "grass" : "broadleaf";
}
