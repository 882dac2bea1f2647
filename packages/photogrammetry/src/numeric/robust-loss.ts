// The Cauchy loss: quadratic up to about `scale`, then logarithmic, which down-weights outliers.

export function calculateCauchyCost(squaredError: number, scale: number): number {
  return scale * scale * Math.log(1 + squaredError / (scale * scale));
}

/** The weight that iteratively reweighted least squares gives to `squaredError`. */
export function calculateCauchyWeight(squaredError: number, scale: number): number {
  return 1 / (1 + squaredError / (scale * scale));
}
