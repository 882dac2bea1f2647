import type {
  AlignedPhoto,
  AlignmentQuality,
  RejectedPhoto,
} from "@cropmap/photogrammetry/alignment";
import type { InputFile } from "./input-files.ts";
import type { PhotoSetResult } from "./photo-set.ts";

export interface Report {
  /** Files: registered, approximate and rejected together. */
  photoCount: number;
  registeredPhotoCount: number;
  approximatePhotoCount: number;
  rejectedPhotos: { fileName: string; reason: string }[];
  gsdCm: number;
  seamErrorMedianPx: number | null;
  /** Only with a near-infrared band. Color photos give `meanVari`. */
  meanNdvi?: number;
  meanVari?: number;
  quality: AlignmentQuality;
  cpuSecondsByStage: Record<string, number>;
  peakMemoryMib: number;
}

/** A red band counts with the near-infrared band whose pose it shares. */
function countFiles(results: PhotoSetResult[], placement: AlignedPhoto["placement"]): number {
  return results.flatMap((result) =>
    result.alignment.photos
      .filter((photo) => photo.placement === placement)
      .flatMap(({ photoId }) => listCapturePhotoIds(result, photoId)),
  ).length;
}

function listCapturePhotoIds({ photoSet }: PhotoSetResult, photoId: string): string[] {
  const capture = photoSet.captures.find(({ nir }) => nir.photoId === photoId);
  return capture ? [photoId, capture.red.photoId] : [photoId];
}

function listRejectedFiles(
  files: InputFile[],
  unusablePhotos: RejectedPhoto[],
  results: PhotoSetResult[],
): Report["rejectedPhotos"] {
  const reasons = new Map(unusablePhotos.map(({ photoId, reason }) => [photoId, reason]));
  for (const result of results) {
    for (const { photoId, reason } of result.alignment.rejectedPhotos) {
      for (const id of listCapturePhotoIds(result, photoId)) reasons.set(id, reason);
    }
  }
  return files.flatMap(({ photoId, fileName }) => {
    const reason = reasons.get(photoId);
    return reason ? [{ fileName, reason }] : [];
  });
}

/** `results[0]` must be the photo set that made the orthomosaic. */
export function createReport(
  files: InputFile[],
  unusablePhotos: RejectedPhoto[],
  results: PhotoSetResult[],
  cpuSecondsByStage: Record<string, number>,
): Report {
  const { quality } = results[0].alignment;
  const index = results.find((result) => result.index)?.index;
  return {
    photoCount: files.length,
    registeredPhotoCount: countFiles(results, "matched"),
    approximatePhotoCount: countFiles(results, "approximate"),
    rejectedPhotos: listRejectedFiles(files, unusablePhotos, results),
    gsdCm: quality.gsdCm,
    seamErrorMedianPx: quality.seamErrorMedianPx,
    meanNdvi: index?.vegetationIndex === "ndvi" ? index.statistics.mean : undefined,
    meanVari: index?.vegetationIndex === "vari" ? index.statistics.mean : undefined,
    quality,
    cpuSecondsByStage,
    peakMemoryMib: Math.round(process.resourceUsage().maxRSS / 1024),
  };
}
