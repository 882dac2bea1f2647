export const CROP_NAMES = {
  corn: "Corn",
  soybean: "Soybeans",
  wheat: "Wheat",
  sorghum: "Sorghum",
  cotton: "Cotton",
  potato: "Potatoes",
  "sugar-beet": "Sugar beets",
  sunflower: "Sunflowers",
  canola: "Canola",
  barley: "Barley",
  alfalfa: "Alfalfa",
  fallow: "Fallow",
} as const;

export type CropId = keyof typeof CROP_NAMES;

export const CROP_IDS = Object.keys(CROP_NAMES) as CropId[];

export function isCropId(crop: string): crop is CropId {
  return Object.hasOwn(CROP_NAMES, crop);
}

/** `crop` is a `CropId` or a name that the user typed. */
export function getCropName(crop: string): string {
  return isCropId(crop) ? CROP_NAMES[crop] : crop;
}
