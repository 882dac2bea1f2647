import type { AlignmentQuality } from "./alignment.ts";

/** Reprojection error is not among them, because it stays low in invalid alignments. */
export interface QualityMetrics {
  usablePhotoCount: number;
  matchedPhotoCount: number;
  hasHeightTags: boolean;
  flyingHeightM: number;
  /** Neighboring photos that overlap by their positions, and those of them in one component. */
  overlappingPairCount: number;
  connectedPairCount: number;
  gpsResidualM: number;
  seamMedianWorkingPx: number;
  seamP95WorkingPx: number;
}

type GateResult = Pick<AlignmentQuality, "verdict" | "reason">;

interface QualityRule extends GateResult {
  isViolated: (metrics: QualityMetrics) => boolean;
}

const MIN_GATED_PAIR_COUNT = 5;
const MIN_CONNECTED_PAIR_SHARE = 0.4;
const MAX_GPS_RESIDUAL_M = 5;
/** Higher flights are faster, so a late GPS tag puts them further off. */
const MAX_GPS_RESIDUAL_PER_HEIGHT = 0.12;
const MAX_SEAM_MEDIAN_WORKING_PX = 2;
const VISIBLE_SEAM_P95_WORKING_PX = 6;

/** The first violated rule decides. Reasons are in the user's words. */
const QUALITY_RULES: QualityRule[] = [
  {
    verdict: "failed",
    reason: "None of the photos can be used for a map.",
    isViolated: ({ usablePhotoCount }) => usablePhotoCount === 0,
  },
  {
    verdict: "failed",
    reason:
      "Too few photos could be joined into one map. Fly higher or with more overlap, over less open water.",
    isViolated: ({ overlappingPairCount, connectedPairCount }) =>
      overlappingPairCount >= MIN_GATED_PAIR_COUNT &&
      connectedPairCount < MIN_CONNECTED_PAIR_SHARE * overlappingPairCount,
  },
  {
    verdict: "failed",
    reason:
      "These photos don't overlap and don't record the flying height, so they can't be placed.",
    isViolated: ({ matchedPhotoCount, hasHeightTags }) => matchedPhotoCount === 0 && !hasHeightTags,
  },
  {
    verdict: "failed",
    reason:
      "The photos' GPS positions don't agree with what they show, so the map would be in the wrong place.",
    isViolated: ({ gpsResidualM, flyingHeightM }) =>
      gpsResidualM > Math.max(MAX_GPS_RESIDUAL_M, MAX_GPS_RESIDUAL_PER_HEIGHT * flyingHeightM),
  },
  {
    verdict: "failed",
    reason: "The photos don't line up well enough for a map. Fly again higher, or in less wind.",
    isViolated: ({ seamMedianWorkingPx }) => seamMedianWorkingPx > MAX_SEAM_MEDIAN_WORKING_PX,
  },
  {
    verdict: "approximate",
    reason: "The photos couldn't be joined, so each is placed by its GPS position.",
    isViolated: ({ matchedPhotoCount }) => matchedPhotoCount === 0,
  },
  {
    verdict: "approximate",
    reason:
      "Some photos couldn't be joined to their neighbors and are placed by GPS position only.",
    isViolated: ({ matchedPhotoCount, usablePhotoCount }) => matchedPhotoCount < usablePhotoCount,
  },
  {
    verdict: "approximate",
    reason: "Parts of the map couldn't be joined, and may be offset where they meet.",
    isViolated: ({ overlappingPairCount, connectedPairCount }) =>
      connectedPairCount < overlappingPairCount,
  },
  {
    verdict: "approximate",
    reason: "The photos don't line up everywhere, so rows may look broken in places.",
    isViolated: ({ seamP95WorkingPx }) => seamP95WorkingPx > VISIBLE_SEAM_P95_WORKING_PX,
  },
];

export function applyQualityGate(metrics: QualityMetrics): GateResult {
  const rule = QUALITY_RULES.find(({ isViolated }) => isViolated(metrics));
  return { verdict: rule?.verdict ?? "good", reason: rule?.reason ?? null };
}
