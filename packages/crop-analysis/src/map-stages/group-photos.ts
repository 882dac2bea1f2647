import type { VegetationIndex } from "@cropmap/contracts/index-raster";
import { createRejection } from "@cropmap/photo-metadata";
import type { RejectedPhoto } from "@cropmap/photogrammetry/alignment";
import { type ArtifactStore, READ_CONCURRENCY } from "@cropmap/photogrammetry/store";
import pMap from "p-map";
import { type PhotoSource, type PreparedBand, preparedPhotoArtifact } from "./prepare-photo.ts";

interface Capture {
  nir: PreparedBand;
  red: PreparedBand;
}

/** The photos of one camera, and the products that they yield. */
export interface PhotoSet {
  source: PhotoSource;
  /** The photos to align: color photos, or near-infrared bands. */
  photoIds: string[];
  /** Empty for color photos. */
  captures: Capture[];
  hasOrthomosaic: boolean;
  vegetationIndex: VegetationIndex | null;
}

export interface PhotoGrouping {
  photoSets: PhotoSet[];
  rejectedPhotos: RejectedPhoto[];
}

function pairBands(bands: PreparedBand[]): { captures: Capture[]; rejectedBands: RejectedPhoto[] } {
  const captures: Capture[] = [];
  const rejectedBands: RejectedPhoto[] = [];
  for (const files of Map.groupBy(bands, ({ captureId }) => captureId).values()) {
    const nir = files.find(({ band }) => band === "nir");
    const red = files.find(({ band }) => band === "red");
    const isComplete = nir !== undefined && red !== undefined;
    if (isComplete) captures.push({ nir, red });
    const unusedFiles = isComplete ? files.filter((file) => file !== nir && file !== red) : files;
    const rejection = createRejection(isComplete ? "duplicate" : "unpaired_band");
    rejectedBands.push(...unusedFiles.map(({ photoId }) => ({ photoId, ...rejection })));
  }
  return { captures, rejectedBands };
}

/** Color photos make the orthomosaic and bands make NDVI; each is the fallback for the other. */
function createPhotoSets(rgbPhotoIds: string[], captures: Capture[]): PhotoSet[] {
  const rgbSet: PhotoSet = {
    source: "rgb",
    photoIds: rgbPhotoIds,
    captures: [],
    hasOrthomosaic: true,
    vegetationIndex: captures.length === 0 ? "vari" : null,
  };
  const multispectralSet: PhotoSet = {
    source: "multispectral",
    photoIds: captures.map(({ nir }) => nir.photoId),
    captures,
    hasOrthomosaic: rgbPhotoIds.length === 0,
    vegetationIndex: "ndvi",
  };
  return [rgbSet, multispectralSet].filter(({ photoIds }) => photoIds.length > 0);
}

/** Sorts prepared photos by camera, and pairs bands by their capture ID. */
export async function groupPhotos(input: {
  photoIds: string[];
  store: ArtifactStore;
}): Promise<PhotoGrouping> {
  const photos = await pMap(input.photoIds, (id) => preparedPhotoArtifact.read(input.store, id), {
    concurrency: READ_CONCURRENCY,
  });
  const rgbPhotoIds = photos.filter(({ band }) => band === "rgb").map(({ photoId }) => photoId);
  const { captures, rejectedBands } = pairBands(photos.filter((photo) => "captureId" in photo));
  const unusablePhotos = photos
    .filter((photo) => photo.band === null)
    .map(({ photoId, rejection }) => ({ photoId, ...rejection }));
  return {
    photoSets: createPhotoSets(rgbPhotoIds, captures),
    rejectedPhotos: unusablePhotos.concat(rejectedBands),
  };
}
