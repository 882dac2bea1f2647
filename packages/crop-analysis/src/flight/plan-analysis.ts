import { createLocalProjection, getOpenRings } from "@cropmap/geo";
import type { ReadPhoto } from "@cropmap/photogrammetry/store";
import { median } from "d3-array";
import { chunk } from "es-toolkit/array";
import {
  calibrateDetection,
  type Calibration,
  CALIBRATION_SAMPLE_COUNT,
  extractCalibrationSample,
  type ScaledImage,
} from "../detection/calibration.ts";
import { selectEvenly } from "../numeric/statistics.ts";
import type { CropAnalysisPlan, CropFlight, PhotoBatch, PhotoTask } from "./crop-flight.ts";
import { assignGround } from "./ground-assignment.ts";
import { calculateGsdCm, readPhotoWindow } from "./photo-window.ts";
import { createPopulationGrid } from "./population-grid.ts";
import { calculateAreaM2, createRegion, type Region, subtractRegions } from "./region.ts";

const BATCH_PHOTO_COUNT = 16;

export interface PlannedAnalysis {
  plan: CropAnalysisPlan;
  /** Empty where the calibration sample already shows that the photos give no result. */
  batches: PhotoBatch[];
}

function createFieldRegion({ boundary, alignment }: CropFlight): Region {
  const { toLocal } = createLocalProjection(alignment.origin);
  const [outer, ...holes] = getOpenRings(boundary).map((ring) => createRegion(ring.map(toLocal)));
  return subtractRegions(outer, holes);
}

/** Photos with little ground lie on the boundary, and mostly show what is outside it. */
function selectCalibrationTasks(tasks: PhotoTask[]): PhotoTask[] {
  const minAreaM2 = (median(tasks, ({ ground }) => calculateAreaM2(ground)) ?? 0) / 2;
  return selectEvenly(
    tasks.filter(({ ground }) => calculateAreaM2(ground) >= minAreaM2),
    CALIBRATION_SAMPLE_COUNT,
  );
}

async function calibrateFlight(
  flight: CropFlight,
  tasks: PhotoTask[],
  gsdCm: number,
  readPhoto: ReadPhoto,
): Promise<Calibration> {
  if (tasks.length === 0) return { type: "unusable", reason: "outside_boundary" };
  const samples: ScaledImage[] = [];
  for (const task of selectCalibrationTasks(tasks)) {
    samples.push(
      await extractCalibrationSample(
        await readPhotoWindow(task, flight.alignment.terrain, readPhoto),
      ),
    );
  }
  return calibrateDetection(samples, flight.planting, gsdCm);
}

function createBatches(tasks: PhotoTask[]): PhotoBatch[] {
  return chunk(tasks, BATCH_PHOTO_COUNT).map((photos, index) => ({ index, photos }));
}

/** Divides the field among the photos, and calibrates the detection on a few of them. */
export async function planCropAnalysis(
  flight: CropFlight,
  readPhoto: ReadPhoto,
): Promise<PlannedAnalysis> {
  const { pattern, planting, alignment } = flight;
  const { origin, terrain } = alignment;
  const field = createFieldRegion(flight);
  const tasks = assignGround(flight, field);
  const gsdCm = median(tasks, (task) => calculateGsdCm(task, terrain)) ?? 0;
  const calibration = await calibrateFlight(flight, tasks, gsdCm, readPhoto);
  const grid =
    pattern === "mapping" && calibration.type === "rows"
      ? createPopulationGrid(field, calibration.rowSpacingCm)
      : null;
  return {
    plan: { planting, origin, terrain, field, grid, gsdCm, calibration },
    batches: calibration.type === "unusable" ? [] : createBatches(tasks),
  };
}
