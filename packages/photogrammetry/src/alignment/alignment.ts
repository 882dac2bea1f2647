import type { LatLng } from "@cropmap/geo";
import type { PhotoRejection } from "@cropmap/photo-metadata";
import type { Camera } from "../camera/index.ts";
import type { Terrain } from "../terrain/index.ts";

export const ALIGNMENT_VERSION = 1;

export interface AlignedPhoto {
  photoId: string;
  /** In the pixels of the full-size file. */
  camera: Camera;
  /** An `approximate` photo matched no other, and is placed by its position and heading tags. */
  placement: "matched" | "approximate";
  /** Ratio of fine to coarse detail. Higher is sharper; compare only photos of the same ground. */
  sharpness: number;
}

export interface RejectedPhoto extends PhotoRejection {
  photoId: string;
}

export interface AlignmentQuality {
  /** `approximate`: usable, but some or all photos are placed by position. `failed`: no map. */
  verdict: "good" | "approximate" | "failed";
  /** The reason for any other verdict than `good`, in the user's words. */
  reason: string | null;
  /** Including rejected photos. */
  photoCount: number;
  matchedPhotoCount: number;
  approximatePhotoCount: number;
  /** Groups of matched photos that share no tie point with each other. */
  componentCount: number;
  gsdCm: number;
  /** In full-size pixels. These are null when no photo is matched. */
  reprojectionErrorMeanPx: number | null;
  seamErrorMedianPx: number | null;
  seamErrorP95Px: number | null;
  /** Median horizontal distance between a matched camera and its GPS tag. */
  gpsResidualM: number | null;
  /** Expected horizontal error of a position read from the map. */
  positionAccuracyM: number;
}

/** Where each photo of a flight was taken, and the ground under it. JSON-serializable. */
export interface Alignment {
  version: typeof ALIGNMENT_VERSION;
  /** `createLocalProjection(origin)` relates east and north meters to WGS 84. */
  origin: LatLng;
  photos: AlignedPhoto[];
  rejectedPhotos: RejectedPhoto[];
  terrain: Terrain;
  quality: AlignmentQuality;
}
