import { clamp } from "es-toolkit/math";
import pMap from "p-map";
import type { AlignedPhoto } from "../alignment/index.ts";
import { thumbnailArtifact } from "../features/photo-artifacts.ts";
import { READ_CONCURRENCY, type ArtifactStore } from "../store/index.ts";
import { calculateSampleMeans, fitExposureModel } from "./exposure-model.ts";
import { fitGainGrid, type GainGrid } from "./gain-grid.ts";
import type { SampleGrid } from "./ground-samples.ts";
import { COLOR_CHANNELS, observePhoto, type PhotoObservations } from "./observations.ts";

/** Larger local differences, in log units, are parallax or moving objects rather than light. */
const MAX_LOCAL_CORRECTION = 0.3;
const MIN_BLEND_WEIGHT = 1e-6;

/** Falls to zero at the photo's edge, so that the blend has no step where a photo ends. */
function calculateBlendWeights({ us, vs }: PhotoObservations): Float32Array {
  return us.map((u, index) => (u * (1 - u) * vs[index] * (1 - vs[index])) ** 2 + MIN_BLEND_WEIGHT);
}

/** The log gains that remove the fitted model, then move each photo to the blend of all photos. */
function calculateLogGains(
  photos: PhotoObservations[],
  sampleCount: number,
  channel: number,
): Float32Array[] {
  const logValues = photos.map(({ logValuesByChannel }) => logValuesByChannel[channel]);
  const model = fitExposureModel(photos, sampleCount, logValues);
  const corrected = logValues.map((values, photoIndex) =>
    values.map((value, index) => value - model[photoIndex][index]),
  );
  const blend = calculateSampleMeans(
    photos,
    sampleCount,
    corrected,
    photos.map(calculateBlendWeights),
  );
  return photos.map(({ sampleIndices }, photoIndex) =>
    corrected[photoIndex].map((value, index) => {
      const difference = blend[sampleIndices[index]] - value;
      const correction = clamp(difference, -MAX_LOCAL_CORRECTION, MAX_LOCAL_CORRECTION);
      return correction - model[photoIndex][index];
    }),
  );
}

/**
 * Two-band blending, expressed as one smooth gain per photo: with it, every photo has the same low
 * frequencies as its neighbors, so the mosaic can take its detail from a single photo.
 */
export async function balanceExposure(
  photos: AlignedPhoto[],
  grid: SampleGrid,
  store: ArtifactStore,
): Promise<GainGrid[]> {
  const observations = await pMap(
    photos,
    async ({ photoId, camera }) =>
      observePhoto(grid, camera, await thumbnailArtifact.read(store, photoId)),
    { concurrency: READ_CONCURRENCY },
  );
  const logGains = COLOR_CHANNELS.map((channel) =>
    calculateLogGains(observations, grid.sampleCount, channel),
  );
  return observations.map(({ us, vs }, photoIndex) =>
    fitGainGrid({ us, vs, logGainsByChannel: logGains.map((gains) => gains[photoIndex]) }),
  );
}
