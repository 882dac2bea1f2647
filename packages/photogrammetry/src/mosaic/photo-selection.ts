import { mean } from "d3-array";
import type { AlignedPhoto } from "../alignment/index.ts";
import { calculateGsdM } from "../camera/index.ts";
import { listGroundSamples, type SampleGrid } from "../exposure/index.ts";
import type { ViewGeometry } from "./mosaic-block.ts";
import { MESH_CELL_SIZE_PX } from "./tile-mesh.ts";
import { APPROXIMATE_PENALTY, calculateViewCost, MAX_BLUR_PENALTY } from "./view-cost.ts";

/** Differences in log sharpness up to this size come from the view, not from blur. */
const BLUR_TOLERANCE = 0.05;
const COST_PER_LOG_SHARPNESS = 1.5;
/** A photo can replace the best one if it costs at most tan² 17° more. */
const REPLACEMENT_COST_TOLERANCE = 0.093;
/** The diagonal of a mesh cell, with an allowance for tilt. */
const EDGE_MARGIN_CELL_COUNT = 2;

export type RankedPhoto = AlignedPhoto & ViewGeometry;

export interface PhotoSelection {
  photos: RankedPhoto[];
  /** For each point of the sample grid, 1 if a photo shows it. */
  coverageMask: Uint8Array;
  /** For each point of the sample grid, 1 if its best photo is placed approximately. */
  approximateMask: Uint8Array;
}

interface Candidate {
  photo: RankedPhoto;
  sampleIndices: number[];
  costs: number[];
}

/** Compares each photo's sharpness with that of the other photos of the same ground. */
function calculateBlurPenalties(photos: AlignedPhoto[], grid: SampleGrid): number[] {
  const logSharpnesses = photos.map(({ sharpness }) => Math.log(sharpness + Number.EPSILON));
  const sums = new Float32Array(grid.sampleCount);
  const counts = new Uint32Array(grid.sampleCount);
  const sampleIndexLists = photos.map(({ camera }, photoIndex) =>
    listGroundSamples(grid, camera).map(({ sampleIndex }) => {
      sums[sampleIndex] += logSharpnesses[photoIndex];
      counts[sampleIndex]++;
      return sampleIndex;
    }),
  );
  return logSharpnesses.map((own, photoIndex) => {
    const typical = mean(sampleIndexLists[photoIndex], (index) => sums[index] / counts[index]);
    const blur = Math.max(0, (typical ?? own) - own - BLUR_TOLERANCE);
    return Math.min(blur * COST_PER_LOG_SHARPNESS, MAX_BLUR_PENALTY);
  });
}

function listCandidates(photos: AlignedPhoto[], grid: SampleGrid, pixelSizeM: number): Candidate[] {
  const blurPenalties = calculateBlurPenalties(photos, grid);
  const edgeMarginM = EDGE_MARGIN_CELL_COUNT * MESH_CELL_SIZE_PX * pixelSizeM;
  return photos.map((alignedPhoto, photoIndex) => {
    const { camera, placement } = alignedPhoto;
    const photo = {
      ...alignedPhoto,
      costPenalty: blurPenalties[photoIndex] + (placement === "matched" ? 0 : APPROXIMATE_PENALTY),
      edgeMarginPx: edgeMarginM / calculateGsdM(camera, grid.terrain),
    };
    const samples = listGroundSamples(grid, camera);
    return {
      photo,
      sampleIndices: samples.map(({ sampleIndex }) => sampleIndex),
      costs: samples.map(({ ground, pixel }) => calculateViewCost(photo, ground, pixel)),
    };
  });
}

/** Reverse greedy set cover: drops each photo, worst first, that others can replace everywhere. */
function dropRedundantPhotos(candidates: Candidate[], bestCosts: Float64Array): RankedPhoto[] {
  const coverCounts = new Uint32Array(bestCosts.length);
  const covers = candidates.map(({ photo, sampleIndices, costs }) => {
    const coveredIndices = sampleIndices.filter(
      (sampleIndex, index) => costs[index] < bestCosts[sampleIndex] + REPLACEMENT_COST_TOLERANCE,
    );
    for (const sampleIndex of coveredIndices) coverCounts[sampleIndex]++;
    return { photo, coveredIndices };
  });
  covers.sort((a, b) => b.photo.costPenalty - a.photo.costPenalty);

  const photos: RankedPhoto[] = [];
  for (const { photo, coveredIndices } of covers) {
    if (coveredIndices.some((sampleIndex) => coverCounts[sampleIndex] === 1)) photos.push(photo);
    else for (const sampleIndex of coveredIndices) coverCounts[sampleIndex]--;
  }
  return photos;
}

/** Chooses the photos to render. At the default overlap, about half need no second decoding. */
export function selectPhotos(
  photos: AlignedPhoto[],
  grid: SampleGrid,
  pixelSizeM: number,
): PhotoSelection {
  const candidates = listCandidates(photos, grid, pixelSizeM);
  const bestCosts = new Float64Array(grid.sampleCount).fill(Infinity);
  const coverageMask = new Uint8Array(grid.sampleCount);
  const approximateMask = new Uint8Array(grid.sampleCount);
  for (const { photo, sampleIndices, costs } of candidates) {
    sampleIndices.forEach((sampleIndex, index) => {
      if (costs[index] >= bestCosts[sampleIndex]) return;
      bestCosts[sampleIndex] = costs[index];
      coverageMask[sampleIndex] = 1;
      approximateMask[sampleIndex] = photo.placement === "approximate" ? 1 : 0;
    });
  }
  return { photos: dropRedundantPhotos(candidates, bestCosts), coverageMask, approximateMask };
}
