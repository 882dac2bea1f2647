import { measureDistanceM } from "@cropmap/geo";
import { mean, quantile } from "d3-array";
import { getObservations, listTrackIndices } from "../adjustment/tracks.ts";
import { calculateReprojectionErrors } from "../adjustment/triangulation.ts";
import { backProjectPixel } from "../camera/index.ts";
import type { FinalModel } from "./final-model.ts";

/** In working pixels. */
export interface CheckErrors {
  reprojectionMeanPx: number;
  seamMedianPx: number;
  seamP95Px: number;
}

/**
 * A seam error is the distance between the two positions where the map would draw one check point,
 * from its reference photo and from another. No outlier is removed. Null without check points.
 */
export function measureCheckErrors(
  { cameras, terrain, checkScene }: FinalModel,
  pixelSizeM: number,
): CheckErrors | null {
  const { tracks } = checkScene;
  const seamErrorsPx = listTrackIndices(tracks).flatMap((track) => {
    const [reference, ...others] = getObservations(tracks, track).map(({ photoIndex, x, y }) =>
      backProjectPixel(cameras[photoIndex], terrain, { x, y }),
    );
    return others.map((other) => measureDistanceM(reference, other) / pixelSizeM);
  });
  const reprojectionMeanPx = mean(calculateReprojectionErrors(checkScene).filter(Number.isFinite));
  if (reprojectionMeanPx === undefined) return null;
  return {
    reprojectionMeanPx,
    seamMedianPx: quantile(seamErrorsPx, 0.5)!,
    seamP95Px: quantile(seamErrorsPx, 0.95)!,
  };
}
