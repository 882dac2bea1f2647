/** Three channels from 0 to 255. Colors mix linearly. */
export interface Color {
  r: number;
  g: number;
  b: number;
}

function createColor(r: number, g: number, b: number): Color {
  return { r, g, b };
}

export const VISIBLE_PALETTE = {
  darkSoil: createColor(73, 67, 53),
  paleSoil: createColor(164, 141, 110),
  residue: createColor(176, 158, 126),
  seedling: createColor(78, 154, 52),
  stressedLeaf: createColor(140, 160, 62),
  weed: createColor(66, 134, 72),
  corn: createColor(56, 90, 46),
  soybean: createColor(78, 112, 54),
  alfalfa: createColor(98, 124, 66),
  wheat: createColor(174, 154, 104),
  grass: createColor(86, 108, 58),
  dryGrass: createColor(126, 126, 80),
  tree: createColor(44, 70, 40),
  shadow: createColor(18, 28, 24),
  water: createColor(58, 78, 80),
  gravel: createColor(186, 178, 160),
  metalRoof: createColor(208, 212, 214),
  paintedRoof: createColor(142, 70, 58),
  shingleRoof: createColor(98, 100, 106),
  greenRegion: createColor(75, 104, 54),
  brownRegion: createColor(130, 121, 84),
};

export type Palette = typeof VISIBLE_PALETTE;

/** Reflectance per channel level of `MULTISPECTRAL_PALETTE`. */
export const REFLECTANCE_PER_LEVEL = { red: 0.4 / 255, nir: 0.8 / 255 };

function encodeReflectance(red: number, nir: number): Color {
  return createColor(red / REFLECTANCE_PER_LEVEL.red, nir / REFLECTANCE_PER_LEVEL.nir, 0);
}

/** Channel `r` holds red reflectance and channel `g` near-infrared reflectance. */
export const MULTISPECTRAL_PALETTE: Palette = {
  darkSoil: encodeReflectance(0.055, 0.09),
  paleSoil: encodeReflectance(0.2, 0.26),
  residue: encodeReflectance(0.24, 0.32),
  seedling: encodeReflectance(0.035, 0.6),
  stressedLeaf: encodeReflectance(0.11, 0.36),
  weed: encodeReflectance(0.04, 0.54),
  corn: encodeReflectance(0.035, 0.5),
  soybean: encodeReflectance(0.04, 0.52),
  alfalfa: encodeReflectance(0.05, 0.48),
  wheat: encodeReflectance(0.2, 0.34),
  grass: encodeReflectance(0.06, 0.38),
  dryGrass: encodeReflectance(0.12, 0.32),
  tree: encodeReflectance(0.03, 0.38),
  shadow: encodeReflectance(0.015, 0.08),
  water: encodeReflectance(0.04, 0.02),
  gravel: encodeReflectance(0.28, 0.31),
  metalRoof: encodeReflectance(0.35, 0.35),
  paintedRoof: encodeReflectance(0.22, 0.25),
  shingleRoof: encodeReflectance(0.1, 0.11),
  greenRegion: encodeReflectance(0.045, 0.48),
  brownRegion: encodeReflectance(0.14, 0.25),
};

/** Moves `target` toward `color` by `weight`, in place. */
export function blendColor(target: Color, color: Color, weight: number): void {
  target.r += (color.r - target.r) * weight;
  target.g += (color.g - target.g) * weight;
  target.b += (color.b - target.b) * weight;
}

export function copyColor(target: Color, color: Color): void {
  target.r = color.r;
  target.g = color.g;
  target.b = color.b;
}

export function scaleColor(target: Color, factor: number): void {
  target.r *= factor;
  target.g *= factor;
  target.b *= factor;
}
