import type { Band } from "@cropmap/contracts/photo";
import {
  createByteSource,
  createRejection,
  type PhotoMetadata,
  type PhotoRejection,
  readPhotoMetadata,
} from "@cropmap/photo-metadata";
import {
  extractPhotoFeatures,
  type FeatureExtractionInput,
} from "@cropmap/photogrammetry/features";
import type { MosaicSource } from "@cropmap/photogrammetry/mosaic";
import { calculateReflectanceGain, decodeBandImage } from "@cropmap/photogrammetry/multispectral";
import { type ArtifactStore, defineArtifact } from "@cropmap/photogrammetry/store";

export type PhotoSource = MosaicSource["type"];

export interface PreparedBand {
  photoId: string;
  band: Exclude<Band, "rgb">;
  captureId: string;
  /** Relative reflectance per raw count, at the optical center. */
  reflectanceGain: number;
}

export type PreparedPhoto =
  | { photoId: string; band: "rgb" }
  | PreparedBand
  | { photoId: string; band: null; rejection: PhotoRejection };

export const preparedPhotoArtifact = defineArtifact<PreparedPhoto>("prepared-photos", 1);

/** The color and the multispectral camera are aligned separately, each in its own key space. */
export function getPhotoSetStore(store: ArtifactStore, source: PhotoSource): ArtifactStore {
  return {
    read: (key) => store.read(`${source}/${key}`),
    write: (key, bytes) => store.write(`${source}/${key}`, bytes),
  };
}

async function extractFeatures(
  input: FeatureExtractionInput,
  source: PhotoSource,
): Promise<PhotoRejection | null> {
  const summary = await extractPhotoFeatures({
    ...input,
    store: getPhotoSetStore(input.store, source),
  });
  return summary.isUsable ? null : summary.rejection;
}

/** A red band takes the pose of its near-infrared band, so it needs no features. */
async function processPixels(
  input: FeatureExtractionInput,
  { band, radiometry }: PhotoMetadata,
): Promise<PhotoRejection | null> {
  if (band === "rgb") return extractFeatures(input, "rgb");
  if (!radiometry?.irradiance) return createRejection("no_irradiance");
  try {
    await decodeBandImage(input.bytes);
  } catch {
    return createRejection("damaged");
  }
  return band === "nir" ? extractFeatures(input, "multispectral") : null;
}

async function inspectPhoto(input: FeatureExtractionInput): Promise<PreparedPhoto> {
  const { photoId, bytes } = input;
  const result = await readPhotoMetadata(createByteSource(bytes));
  if (!result.isUsable) return { photoId, band: null, rejection: result.rejection };
  const rejection = await processPixels(input, result.metadata);
  if (rejection) return { photoId, band: null, rejection };

  const { band, captureId, radiometry } = result.metadata;
  if (band === "rgb") return { photoId, band };
  if (!captureId || !radiometry) {
    return { photoId, band: null, rejection: createRejection("missing_band_calibration") };
  }
  const reflectanceGain = calculateReflectanceGain(radiometry, radiometry.opticalCenterPx);
  return { photoId, band, captureId, reflectanceGain };
}

/** Checks one file of any band, and extracts its features. An unusable file is not an error. */
export async function preparePhoto(input: FeatureExtractionInput): Promise<void> {
  await preparedPhotoArtifact.write(input.store, input.photoId, await inspectPhoto(input));
}
