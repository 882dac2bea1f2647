import { hash } from "node:crypto";
import {
  createByteSource,
  createRejection,
  readPhotoMetadata,
  type RejectionCode,
} from "@cropmap/photo-metadata";
import type { ArtifactStore } from "../store/index.ts";
import { findExposureFault, measureImage } from "./image-statistics.ts";
import { detectKeypoints } from "./keypoints.ts";
import {
  keypointsArtifact,
  type PhotoSummary,
  summaryArtifact,
  thumbnailArtifact,
  workingImageArtifact,
} from "./photo-artifacts.ts";
import { createThumbnail } from "./thumbnail.ts";
import { convertToGray, decodeWorkingImage } from "./working-image.ts";

export interface FeatureExtractionInput {
  photoId: string;
  /** The whole file. */
  bytes: Uint8Array;
  store: ArtifactStore;
}

async function analyzePhoto({
  photoId,
  bytes,
  store,
}: FeatureExtractionInput): Promise<PhotoSummary> {
  const result = await readPhotoMetadata(createByteSource(bytes));
  if (!result.isUsable) return { photoId, ...result, position: null };
  const { metadata } = result;
  const rejectPhoto = (code: RejectionCode): PhotoSummary => ({
    photoId,
    isUsable: false,
    rejection: createRejection(code),
    position: metadata.position,
  });

  const colorImage = await decodeWorkingImage(bytes, metadata);
  if (!colorImage) return rejectPhoto("damaged");
  const image = convertToGray(colorImage);
  const statistics = measureImage(image);
  const fault = findExposureFault(statistics);
  if (fault) return rejectPhoto(fault);

  await Promise.all([
    keypointsArtifact.write(store, photoId, detectKeypoints(image)),
    workingImageArtifact.write(store, photoId, image),
    thumbnailArtifact.write(store, photoId, createThumbnail(colorImage)),
  ]);
  const pixelHash = hash("sha256", image.gray);
  const { sharpness, hasDetail } = statistics;
  return { photoId, isUsable: true, metadata, sharpness, hasDetail, pixelHash };
}

/**
 * Stores all that alignment needs of one photo, so that no later alignment stage opens its file.
 * An unusable file yields a summary with a rejection.
 */
export async function extractPhotoFeatures(input: FeatureExtractionInput): Promise<PhotoSummary> {
  const summary = await analyzePhoto(input);
  await summaryArtifact.write(input.store, input.photoId, summary);
  return summary;
}
