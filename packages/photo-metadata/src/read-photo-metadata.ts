import type { Band } from "@cropmap/contracts/photo";
import { MAX_PHOTO_BYTE_COUNT } from "@cropmap/contracts/photo-limits";
import type { ByteSource } from "./byte-source.ts";
import { readCamera, readRadiometry } from "./camera-tags.ts";
import { readTagBytes } from "./container.ts";
import {
  readAbsoluteAltitudeM,
  readAttitude,
  readPosition,
  readRelativeAltitudeM,
  readTakenAt,
} from "./flight-tags.ts";
import type { PhotoMetadata } from "./photo-metadata.ts";
import {
  createRejection,
  MAX_PHOTO_MEGAPIXELS,
  type PhotoRejection,
  type RejectionCode,
} from "./rejection.ts";
import { parseTags, type Tags } from "./tags.ts";

export type PhotoMetadataResult =
  { isUsable: true; metadata: PhotoMetadata } | { isUsable: false; rejection: PhotoRejection };

const MIN_LONG_SIDE_PX = 200;
/** A stitched sphere is 2:1; no single photo is that wide. */
const PANORAMA_ASPECT_RATIO = 2;
/** 40° from straight down; beyond it a wide lens sees the horizon. */
const MAX_GIMBAL_PITCH_DEG = -50;
const MAX_DIGITAL_ZOOM = 1.05;
const RTK_FIXED_FLAG = 50;
const BANDS_BY_NAME = new Map<string, Band>([
  ["rgb", "rgb"],
  ["red", "red"],
  ["nir", "nir"],
]);

function rejectPhoto(code: RejectionCode): PhotoMetadataResult {
  return { isUsable: false, rejection: createRejection(code) };
}

function readBand(tags: Tags, format: PhotoMetadata["format"]): Band | undefined {
  const bandName = format === "tiff" ? tags.getXmpText("BandName") : null;
  return BANDS_BY_NAME.get(bandName?.toLowerCase() ?? "rgb");
}

function findTiffFault(tags: Tags, fileByteCount: number): RejectionCode | null {
  // A DNG is a TIFF whose first image is a reduced-resolution preview.
  if (tags.getExifNumber("SubfileType") === 1) return "raw_photo";
  const stripByteCounts = tags.getExifNumbers("StripByteCounts");
  const isTruncated = tags
    .getExifNumbers("StripOffsets")
    .some((offset, index) => offset + stripByteCounts[index] > fileByteCount);
  return isTruncated ? "damaged" : null;
}

function findCaptureFault(tags: Tags, metadata: PhotoMetadata): RejectionCode | null {
  const { widthPx, heightPx, position, attitude, band, radiometry } = metadata;
  const isOnEarth = Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180;
  if (!isOnEarth || tags.getXmpText("GpsStatus") === "Invalid") return "invalid_position";
  const longSidePx = Math.max(widthPx, heightPx);
  if (longSidePx < MIN_LONG_SIDE_PX) return "too_small";
  if (longSidePx >= PANORAMA_ASPECT_RATIO * Math.min(widthPx, heightPx)) return "not_downward";
  if ((attitude.gimbalPitchDeg ?? -90) > MAX_GIMBAL_PITCH_DEG) return "not_downward";
  if ((tags.getExifNumber("DigitalZoomRatio") ?? 1) > MAX_DIGITAL_ZOOM) return "digital_zoom";
  if (tags.getXmpText("ImageSource") === "InfraredCamera") return "thermal";
  if (band !== "rgb" && !radiometry) return "missing_band_calibration";
  return null;
}

/**
 * Reads a JPEG's or TIFF's tags. Unusable content yields a rejection; the promise fails only when
 * `source.readRange` does. Faults that show only in the pixels are found by feature extraction.
 */
export async function readPhotoMetadata(source: ByteSource): Promise<PhotoMetadataResult> {
  if (source.byteCount > MAX_PHOTO_BYTE_COUNT) return rejectPhoto("too_large");
  if (source.byteCount === 0) return rejectPhoto("damaged");
  const tagBytes = await readTagBytes(source);
  if (!tagBytes) return rejectPhoto("not_a_photo");

  const { format } = tagBytes;
  const tags = parseTags(tagBytes.bytes);
  const size = tags.imageSize;
  if (!size) return rejectPhoto("damaged");
  if (size.widthPx * size.heightPx > MAX_PHOTO_MEGAPIXELS * 1e6) return rejectPhoto("too_large");
  const tiffFault = format === "tiff" ? findTiffFault(tags, source.byteCount) : null;
  if (tiffFault) return rejectPhoto(tiffFault);
  const band = readBand(tags, format);
  if (!band) return rejectPhoto("unused_band");
  const position = readPosition(tags);
  if (!position) return rejectPhoto("no_position");

  const metadata: PhotoMetadata = {
    format,
    ...size,
    position,
    hasRtkFix: tags.getXmpNumber("RtkFlag") === RTK_FIXED_FLAG,
    takenAt: readTakenAt(tags),
    absoluteAltitudeM: readAbsoluteAltitudeM(tags),
    relativeAltitudeM: readRelativeAltitudeM(tags),
    attitude: readAttitude(tags),
    camera: readCamera(tags, size),
    band,
    captureId: tags.getXmpText("CaptureUUID"),
    radiometry: band === "rgb" ? null : readRadiometry(tags, size),
  };
  const captureFault = findCaptureFault(tags, metadata);
  return captureFault ? rejectPhoto(captureFault) : { isUsable: true, metadata };
}
