import type { LatLng } from "@cropmap/geo";
import type { PhotoMetadata, PhotoRejection } from "@cropmap/photo-metadata";
import { defineArtifact } from "../store/index.ts";
import type { Keypoints } from "./keypoints.ts";
import type { Thumbnail } from "./thumbnail.ts";
import type { GrayImage } from "./working-image.ts";

export interface UsablePhotoSummary {
  photoId: string;
  isUsable: true;
  metadata: PhotoMetadata;
  sharpness: number;
  hasDetail: boolean;
  /** Equal for copies of a photo, whatever their tags. */
  pixelHash: string;
}

interface RejectedPhotoSummary {
  photoId: string;
  isUsable: false;
  rejection: PhotoRejection;
  /** Null when the photo was rejected for its tags. */
  position: LatLng | null;
}

export type PhotoSummary = UsablePhotoSummary | RejectedPhotoSummary;

export const summaryArtifact = defineArtifact<PhotoSummary>("summaries", 1);
export const thumbnailArtifact = defineArtifact<Thumbnail>("thumbnails", 1);
export const keypointsArtifact = defineArtifact<Keypoints>("keypoints", 1);
export const workingImageArtifact = defineArtifact<GrayImage>("working-images", 1);
