import { formatCount, formatNumber, formatPatchArea } from "@cropmap/contracts/formatting";
import type { IndexSummary } from "@cropmap/contracts/index-summary";
import type { Units } from "@cropmap/contracts/settings";
import type { WeedMap } from "@cropmap/contracts/weeds";
import type { LatLng } from "@cropmap/geo";

/** A navigation destination. Rank 1 is the largest of its kind. */
export type Target = LatLng & { rank: number; areaM2: number } & (
    { kind: "patch"; weedCount: number } | { kind: "zone"; meanValue: number }
  );

const TARGET_NAMES: Record<Target["kind"], string> = { patch: "Weed patch", zone: "Low zone" };

export function listPatchTargets({ patches }: WeedMap): Target[] {
  return patches.map(({ lat, lng, rank, areaM2, weedCount }) => ({
    kind: "patch",
    lat,
    lng,
    rank,
    areaM2,
    weedCount,
  }));
}

export function listZoneTargets({ lowZones }: IndexSummary): Target[] {
  return lowZones.map(({ position, areaM2, meanValue }, index) => ({
    kind: "zone",
    ...position,
    rank: index + 1,
    areaM2,
    meanValue,
  }));
}

export function getTargetName({ kind, rank }: Target): string {
  return `${TARGET_NAMES[kind]} ${formatNumber(rank)}`;
}

export function describeTarget(target: Target, units: Units): string {
  const finding =
    target.kind === "patch"
      ? formatCount(target.weedCount, "weed")
      : `Mean ${target.meanValue.toFixed(2)}`;
  return `${formatPatchArea(target.areaM2, units)} · ${finding}`;
}
