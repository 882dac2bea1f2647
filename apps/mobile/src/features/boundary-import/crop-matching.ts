import { CROP_IDS, CROP_NAMES, type CropId } from "@cropmap/contracts/crops";

const CROP_SYNONYMS: Partial<Record<CropId, string[]>> = {
  corn: ["maize", "field corn", "seed corn", "corn silage"],
  soybean: ["soy", "soya"],
  wheat: ["winter wheat", "spring wheat"],
  barley: ["winter barley", "spring barley"],
  sorghum: ["milo", "grain sorghum"],
  canola: ["rapeseed", "oilseed rape"],
  alfalfa: ["lucerne"],
};

function normalizeCropName(cropName: string): string {
  return cropName.toLowerCase().replace(/[\s_-]/g, "");
}

const CROP_IDS_BY_NAME = new Map(
  CROP_IDS.flatMap((cropId) =>
    [cropId, CROP_NAMES[cropId], ...(CROP_SYNONYMS[cropId] ?? [])].map(
      (cropName) => [normalizeCropName(cropName), cropId] as const,
    ),
  ),
);

/** Null for any other text, because files also put numeric codes in their crop attribute. */
export function findCropId(cropName: string | null): CropId | null {
  return CROP_IDS_BY_NAME.get(normalizeCropName(cropName ?? "")) ?? null;
}
