import { type CropId, isCropId } from "./crops.ts";
import { formatQuantity, getGsdQuantity } from "./formatting.ts";
import type { FlightPattern } from "./mission-plan.ts";
import type { Band } from "./photo.ts";
import { type ProductType, productTypeSchema } from "./product.ts";

/** What decides the products of a planned or flown mission. */
export interface FlightDescription {
  pattern: FlightPattern;
  /** Of the RGB photos. */
  gsdCm: number;
  bands: readonly Band[];
  /** A `CropId`, a name that the user typed, or null. */
  crop: string | null;
}

export interface MissingProduct {
  type: ProductType;
  /** Why the flight lacks it and what another flight would add, in the user's words. */
  advice: string;
}

export type CropLayout = "rows" | "drilled" | "fallow";

const DRILLED_CROPS: readonly string[] = [
  "wheat",
  "barley",
  "canola",
  "alfalfa",
] satisfies CropId[];

/** Every limit is within reach of a 12 MP camera at the lowest altitude (0.72 cm/px at 20 m). */
const DEFAULT_MAX_PLANT_COUNT_GSD_CM = 0.8;
const MAX_PLANT_COUNT_GSD_CM: Partial<Record<CropId, number>> = {
  corn: 1,
  sunflower: 1,
  potato: 1.5,
};
const MAX_ROW_CROP_WEED_GSD_CM = 1.5;
const MAX_FALLOW_WEED_GSD_CM = 3;

/** A crop that is unset or that the user typed is analyzed as a row crop. */
export function getCropLayout(crop: string | null): CropLayout {
  if (crop === "fallow") return "fallow";
  return crop !== null && DRILLED_CROPS.includes(crop) ? "drilled" : "rows";
}

/** The coarsest photos in which plants are counted; null where `crop` cannot be counted. */
export function getMaxPlantCountGsdCm(crop: string | null): number | null {
  if (getCropLayout(crop) !== "rows") return null;
  const cropLimitCm = crop !== null && isCropId(crop) ? MAX_PLANT_COUNT_GSD_CM[crop] : undefined;
  return cropLimitCm ?? DEFAULT_MAX_PLANT_COUNT_GSD_CM;
}

/** The coarsest photos in which weeds are mapped; null where they cannot be told from `crop`. */
export function getMaxWeedGsdCm(crop: string | null): number | null {
  const limitsCm = {
    rows: MAX_ROW_CROP_WEED_GSD_CM,
    fallow: MAX_FALLOW_WEED_GSD_CM,
    drilled: null,
  };
  return limitsCm[getCropLayout(crop)];
}

function getResolutionAdvice(gsdCm: number, maxGsdCm: number, benefit: string): string | null {
  if (gsdCm <= maxGsdCm) return null;
  const limit = formatQuantity(getGsdQuantity(maxGsdCm));
  return `Fly lower, at ${limit} or finer, to ${benefit}.`;
}

function getOrthomosaicAdvice({ pattern, bands }: FlightDescription): string | null {
  if (pattern === "point_sampling") return "Fly a full mapping mission to add a field photo.";
  return bands.includes("rgb") ? null : "Include the color photos to add a field photo.";
}

function getNdviAdvice({ pattern, bands }: FlightDescription): string | null {
  if (pattern === "point_sampling") return "Fly a full mapping mission to add a crop health map.";
  const hasIndexBands = bands.includes("rgb") || (bands.includes("red") && bands.includes("nir"));
  return hasIndexBands ? null : "Include both the red and the near-infrared photos to add NDVI.";
}

function getPlantCountAdvice({ gsdCm, bands, crop }: FlightDescription): string | null {
  const maxGsdCm = getMaxPlantCountGsdCm(crop);
  if (crop === "fallow") return "A fallow field has no crop to count.";
  if (maxGsdCm === null) return "A drilled crop grows too close together to count from the air.";
  if (!bands.includes("rgb")) return "Include the color photos to add a plant count.";
  return getResolutionAdvice(gsdCm, maxGsdCm, "add a plant count");
}

function getWeedAdvice({ gsdCm, bands, crop }: FlightDescription): string | null {
  const maxGsdCm = getMaxWeedGsdCm(crop);
  if (maxGsdCm === null) {
    return "Weeds can't be told from a drilled crop. Fly while the field is fallow to map them.";
  }
  if (!bands.includes("rgb")) return "Include the color photos to add a weed map.";
  return getResolutionAdvice(gsdCm, maxGsdCm, "add a weed map");
}

const ADVICE_RULES: Record<ProductType, (flight: FlightDescription) => string | null> = {
  orthomosaic: getOrthomosaicAdvice,
  ndvi: getNdviAdvice,
  plant_count: getPlantCountAdvice,
  weeds: getWeedAdvice,
};

/** Without a near-infrared band, the `ndvi` product holds VARI. */
export function listAvailableProducts(flight: FlightDescription): ProductType[] {
  return productTypeSchema.options.filter((type) => ADVICE_RULES[type](flight) === null);
}

export function listMissingProducts(flight: FlightDescription): MissingProduct[] {
  return productTypeSchema.options.flatMap((type) => {
    const advice = ADVICE_RULES[type](flight);
    return advice === null ? [] : [{ type, advice }];
  });
}
