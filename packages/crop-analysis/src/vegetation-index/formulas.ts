/** VARI is undefined where its denominator is a smaller share of R + G + B, as on blue water. */
const MIN_VARI_DENOMINATOR_SHARE = 0.1;

/** NaN where both reflectances are zero. */
export function calculateNdvi(red: number, nir: number): number {
  return (nir - red) / (nir + red);
}

/** Visible Atmospherically Resistant Index. NaN where it is undefined. */
export function calculateVari(red: number, green: number, blue: number): number {
  const denominator = green + red - blue;
  const isDefined = denominator > MIN_VARI_DENOMINATOR_SHARE * (red + green + blue);
  return isDefined ? (green - red) / denominator : NaN;
}
