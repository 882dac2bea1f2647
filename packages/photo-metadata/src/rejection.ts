import { MAX_PHOTO_BYTE_COUNT } from "@cropmap/contracts/photo-limits";

export const MAX_PHOTO_MEGAPIXELS = 150;

/** Why a file is left out, in the user's words. */
export const REJECTION_REASONS = {
  not_a_photo: "This file isn't a JPEG or TIFF photo.",
  raw_photo: "RAW photos can't be used. Import the JPEG of the same shot.",
  damaged: "This file is damaged or incomplete. Copy it from the memory card again.",
  too_large: `This photo is over the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels or ${MAX_PHOTO_BYTE_COUNT / 1e6} MB.`,
  too_small: "This is a small preview, not the original photo.",
  no_position: "This photo has no GPS position.",
  invalid_position: "This photo's GPS position isn't valid.",
  not_downward: "The camera wasn't pointing down at the ground.",
  digital_zoom: "This photo was taken with digital zoom.",
  thermal: "Thermal photos aren't used for these maps.",
  unused_band: "This color band isn't needed. The maps use red and near-infrared.",
  missing_band_calibration: "This band has lost its sensor readings. Import the original file.",
  no_irradiance: "This band has no sunlight sensor reading, which NDVI needs.",
  unpaired_band:
    "NDVI needs both the red and the near-infrared file of a shot. One is missing or unusable.",
  too_dark: "This photo is almost black. The lens may have been covered.",
  too_bright: "This photo is almost white. It was overexposed.",
  blurred: "This photo is too blurry.",
  far_away: "This photo was taken far from the rest of the flight.",
  duplicate: "This is a copy of another photo in the flight.",
} as const;

export type RejectionCode = keyof typeof REJECTION_REASONS;

export interface PhotoRejection {
  code: RejectionCode;
  /** In the user's words. */
  reason: string;
}

export function createRejection(code: RejectionCode): PhotoRejection {
  return { code, reason: REJECTION_REASONS[code] };
}
