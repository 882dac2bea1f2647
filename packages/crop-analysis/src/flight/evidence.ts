import { PLANT_EVIDENCE_VERSION, type PlantEvidence } from "@cropmap/contracts/plant-count";
import type { ImagePoint } from "@cropmap/photogrammetry/camera";
import { round } from "es-toolkit/math";
import { createPipeline, getRegionAround } from "../vegetation/rgb-image.ts";
import type { CellCount } from "./crop-flight.ts";
import type { AnalyzedPhoto } from "./photo-results.ts";

/** Four rows of corn, at a size where a phone shows each plant. */
const EVIDENCE_SIZE_CM = 320;
const JPEG_QUALITY = 78;

export interface EvidenceFiles {
  evidence: PlantEvidence;
  jpeg: Uint8Array;
}

export async function createEvidence(
  { task, window, analysis }: AnalyzedPhoto,
  cell: CellCount,
): Promise<EvidenceFiles> {
  const region = getRegionAround(
    window.image,
    window.toPixel(cell.center),
    EVIDENCE_SIZE_CM / window.gsdCm,
  );
  const isInside = ({ x, y }: ImagePoint): boolean =>
    x >= 0 && y >= 0 && x < region.width && y < region.height;
  const plants = analysis.plants
    .map(({ x, y }) => ({ x: Math.round(x) - region.left, y: Math.round(y) - region.top }))
    .filter(isInside);
  return {
    evidence: {
      version: PLANT_EVIDENCE_VERSION,
      cellId: cell.evidenceId,
      photoId: task.photoId,
      widthPx: region.width,
      heightPx: region.height,
      gsdCm: round(window.gsdCm, 3),
      plants,
    },
    jpeg: await createPipeline(window.image)
      .extract(region)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  };
}
