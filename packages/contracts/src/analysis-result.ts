import type { MultiPolygon } from "geojson";

/** Why a ready plant count or weed map has no number. */
export const NO_RESULT_TEXTS = {
  too_coarse: {
    title: "Photos not detailed enough",
    message: "These photos were taken from too high to show single plants. Fly lower.",
  },
  blurred: {
    title: "Photos too blurred",
    message: "Single plants don't show in these photos. Fly slower, or in brighter light.",
  },
  closed_canopy: {
    title: "Crop too large",
    message: "The plants have grown into each other. Fly earlier, while soil shows between them.",
  },
  bare_soil: {
    title: "No crop showing",
    message:
      "The photos show bare soil. Fly again once the crop is up, or set the crop to Fallow before a flight to map weeds.",
  },
  no_rows: {
    title: "No rows found",
    message: "The plants in these photos don't stand in rows. Check the field's crop and boundary.",
  },
  drilled_crop: {
    title: "Drilled crop",
    message: "A drilled crop grows too close together to tell plants apart from the air.",
  },
  fallow: { title: "Fallow field", message: "A fallow field has no crop to count." },
  outside_boundary: {
    title: "No photos of this field",
    message: "None of the photos show ground inside the boundary. Check the field's boundary.",
  },
} as const;
export type NoResultReason = keyof typeof NO_RESULT_TEXTS;

export interface NoResult {
  version: number;
  status: "no_result";
  reason: NoResultReason;
}

/** The ground behind a result. Nothing is known about the rest of the field. */
export interface Coverage {
  examinedAreaHa: number;
  /** Share of the field that was examined. */
  examinedPct: number;
  examinedGround: MultiPolygon;
  /** The field minus `examinedGround`. */
  unexaminedGround: MultiPolygon;
  photoCount: number;
  /** Photos of the field that gave no result, by cause. */
  skippedPhotoCounts: Partial<Record<NoResultReason, number>>;
}

/**
 * Checks only the version: the server wrote the file, and validating every element would cost
 * the phone more time than drawing it.
 */
export function parseResultFile<Result extends { version: number }>(
  json: string,
  expectedVersion: number,
): Result {
  const result = JSON.parse(json) as Result;
  if (result.version !== expectedVersion) {
    throw new Error(`Result file has version=${result.version}; expected ${expectedVersion}`);
  }
  return result;
}
