import { analyzeImage } from "../detection/image-analysis.ts";
import type {
  BatchResult,
  BatchStorage,
  CellCount,
  CropAnalysisPlan,
  PhotoBatch,
  PhotoResult,
} from "./crop-flight.ts";
import { createEvidence } from "./evidence.ts";
import { type AnalyzedPhoto, countPhotoPlants, locatePhotoWeeds } from "./photo-results.ts";
import { readPhotoWindow } from "./photo-window.ts";

/** A photo replaces a cell's evidence where it shows this many times more of the cell. */
const EVIDENCE_REPLACEMENT_RATIO = 2;

/** Holds one decoded photo at a time. Running it again gives the same result and evidence. */
export async function analyzePhotoBatch(
  plan: CropAnalysisPlan,
  batch: PhotoBatch,
  { readPhoto, writeEvidence }: BatchStorage,
): Promise<BatchResult> {
  const evidenceAreasM2 = new Map<string, number>();
  async function updateEvidence(photo: AnalyzedPhoto, cells: CellCount[]): Promise<void> {
    for (const cell of cells) {
      if (cell.areaM2 < EVIDENCE_REPLACEMENT_RATIO * (evidenceAreasM2.get(cell.evidenceId) ?? 0))
        continue;
      const { evidence, jpeg } = await createEvidence(photo, cell);
      await writeEvidence(evidence, jpeg);
      evidenceAreasM2.set(cell.evidenceId, cell.areaM2);
    }
  }

  const photos: PhotoResult[] = [];
  for (const [indexInBatch, task] of batch.photos.entries()) {
    const window = await readPhotoWindow(task, plan.terrain, readPhoto);
    const analysis = analyzeImage(window, plan.calibration);
    const photo = { task, batchIndex: batch.index, indexInBatch, window, analysis };
    const count = countPhotoPlants(photo, plan);
    if ("cells" in count) await updateEvidence(photo, count.cells);
    photos.push({ count, weeds: locatePhotoWeeds(photo) });
  }
  return { photos };
}
