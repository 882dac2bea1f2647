import type { PopulationCell } from "@cropmap/contracts/plant-count";
import { SQUARE_METERS_PER_ACRE } from "@cropmap/geo";
import { sum } from "d3-array";

/** The 97.5 % quantile of Student's t for 1, 2, 3 and 4 degrees of freedom. */
const SMALL_SAMPLE_QUANTILES = [12.71, 4.3, 3.18, 2.78];

/** From 5 degrees of freedom, by the Cornish-Fisher expansion, which errs by under 1 %. */
function getStudentQuantile(degreesOfFreedom: number): number {
  return (
    SMALL_SAMPLE_QUANTILES[degreesOfFreedom - 1] ??
    1.96 + 2.37 / degreesOfFreedom + 2.82 / degreesOfFreedom ** 2
  );
}

/** Half-width of the 95 % interval of the area-weighted mean `plantsPerAcre` of `samples`. */
export function calculateSamplingMargin(
  samples: PopulationCell[],
  plantsPerAcre: number,
): number | null {
  if (samples.length < 2) return null;
  const totalAreaM2 = sum(samples, ({ examinedAreaM2 }) => examinedAreaM2);
  const squaredErrors = sum(
    samples,
    ({ plantCount, examinedAreaM2 }) =>
      ((plantCount * SQUARE_METERS_PER_ACRE - plantsPerAcre * examinedAreaM2) / totalAreaM2) ** 2,
  );
  const degreesOfFreedom = samples.length - 1;
  return Math.round(
    getStudentQuantile(degreesOfFreedom) *
      Math.sqrt((squaredErrors * samples.length) / degreesOfFreedom),
  );
}
