import {
  type Camera as SimulatedCamera,
  type Capture,
  type Landscape,
  projectToGround,
} from "@cropmap/farm-simulator";
import { createLocalProjection, type LocalPoint, measureDistanceM } from "@cropmap/geo";
import { max, mean, variance } from "d3-array";
import type { AlignedPhoto, Alignment } from "../../src/alignment/index.ts";
import {
  backProjectPixel,
  type ImagePoint,
  isInsideImage,
  projectPoint,
} from "../../src/camera/index.ts";
import { listCandidatePairs } from "../../src/matching/candidate-pairs.ts";
import { getTerrainHeightM } from "../../src/terrain/index.ts";

export interface FlightTruth {
  landscape: Landscape;
  photosById: Map<string, { camera: SimulatedCamera; capture: Capture }>;
}

export interface TrueErrors {
  scaleErrorPct: number;
  meanPositionErrorM: number;
  /** The largest true offset between two neighboring photos, halfway between them. */
  maxSeamStepM: number;
}

function calculateSpreadM(points: LocalPoint[]): number {
  return Math.sqrt(
    variance(points, (point) => point.eastM)! + variance(points, (point) => point.northM)!,
  );
}

/** Compares the matched photos of a simulated flight with the simulator's ground truth. */
export function measureTrueErrors(alignment: Alignment, truth: FlightTruth): TrueErrors {
  const { terrain } = alignment;
  const { toLocal } = createLocalProjection(alignment.origin);
  const photos = alignment.photos.filter((photo) => photo.placement === "matched");

  function getTruePosition({ photoId }: AlignedPhoto, pixel: ImagePoint): LocalPoint {
    const { camera, capture } = truth.photosById.get(photoId)!;
    return toLocal(projectToGround(truth.landscape, camera, capture.pose, pixel));
  }

  function measureSeamStepM(pair: AlignedPhoto[]): number | undefined {
    const eastM = mean(pair, (photo) => photo.camera.center.eastM)!;
    const northM = mean(pair, (photo) => photo.camera.center.northM)!;
    const upM = getTerrainHeightM(terrain, { eastM, northM });
    const [first, second] = pair.map((photo) => {
      const pixel = projectPoint(photo.camera, { eastM, northM, upM });
      return pixel && isInsideImage(photo.camera.lens, pixel)
        ? getTruePosition(photo, pixel)
        : null;
    });
    return first && second ? measureDistanceM(first, second) : undefined;
  }

  const centers = photos.map(({ camera: { lens } }) => ({
    x: lens.widthPx / 2,
    y: lens.heightPx / 2,
  }));
  const mappedPoints = photos.map((photo, index) =>
    backProjectPixel(photo.camera, terrain, centers[index]),
  );
  const truePoints = photos.map((photo, index) => getTruePosition(photo, centers[index]));
  const pairs = listCandidatePairs(photos.map((photo) => photo.camera.center));
  return {
    scaleErrorPct:
      Math.abs(calculateSpreadM(mappedPoints) / calculateSpreadM(truePoints) - 1) * 100,
    meanPositionErrorM: mean(mappedPoints, (point, index) =>
      measureDistanceM(point, truePoints[index]),
    )!,
    maxSeamStepM: max(pairs, ({ first, second }) =>
      measureSeamStepM([photos[first], photos[second]]),
    )!,
  };
}
