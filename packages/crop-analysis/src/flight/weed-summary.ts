import {
  MAX_WEED_PATCH_COUNT,
  MAX_WEED_POINT_COUNT,
  WEED_MAP_VERSION,
  type WeedMapResult,
} from "@cropmap/contracts/weeds";
import { createLocalProjection } from "@cropmap/geo";
import { sort, sum } from "d3-array";
import { round } from "es-toolkit/math";
import { calculateSmallestWeedDiameterCm } from "../weeds/weed-detection.ts";
import {
  addCoverage,
  type CoverageAccumulator,
  createCoverageAccumulator,
  getNoResultReason,
  summarizeCoverage,
  toHectares,
} from "./coverage.ts";
import type { CropAnalysisPlan, PhotoResult, WeedGroup } from "./crop-flight.ts";
import { toRoundedLatLng } from "./region.ts";
import { summarizePatch, findPatches } from "./weed-patches.ts";

const INITIAL_GROUP_SIZE_M = 0.04;

/** At most `MAX_WEED_POINT_COUNT` groups, one for each occupied square of side `groupSizeM`. */
export interface WeedAccumulator {
  coverage: CoverageAccumulator;
  groupSizeM: number;
  groups: Map<string, WeedGroup>;
}

export function createWeedAccumulator(): WeedAccumulator {
  return {
    coverage: createCoverageAccumulator(),
    groupSizeM: INITIAL_GROUP_SIZE_M,
    groups: new Map(),
  };
}

/** Keeps the position of a real weed, because a mean could fall outside the boundary. */
function mergeGroups(first: WeedGroup, second: WeedGroup): WeedGroup {
  const { eastM, northM } = first.areaM2 >= second.areaM2 ? first : second;
  return {
    eastM,
    northM,
    areaM2: first.areaM2 + second.areaM2,
    weedCount: first.weedCount + second.weedCount,
  };
}

function addGroups({ groups, groupSizeM }: WeedAccumulator, newGroups: Iterable<WeedGroup>): void {
  for (const group of newGroups) {
    const key = `${Math.floor(group.eastM / groupSizeM)},${Math.floor(group.northM / groupSizeM)}`;
    const existingGroup = groups.get(key);
    groups.set(key, existingGroup ? mergeGroups(existingGroup, group) : group);
  }
}

export function addPhotoWeeds(accumulator: WeedAccumulator, photo: PhotoResult["weeds"]): void {
  addCoverage(accumulator.coverage, photo);
  if ("reason" in photo) return;
  addGroups(accumulator, photo.weeds);
  while (accumulator.groups.size > MAX_WEED_POINT_COUNT) {
    const finerGroups = accumulator.groups;
    accumulator.groupSizeM *= 2;
    accumulator.groups = new Map();
    addGroups(accumulator, finerGroups.values());
  }
}

export function summarizeWeeds(
  accumulator: WeedAccumulator,
  plan: CropAnalysisPlan,
): WeedMapResult {
  const { coverage, groupSizeM } = accumulator;
  const version = WEED_MAP_VERSION;
  if (coverage.photoCount === 0)
    return { version, status: "no_result", reason: getNoResultReason(coverage, plan) };

  const projection = createLocalProjection(plan.origin);
  const groups = sort(accumulator.groups.values(), ({ areaM2 }) => -areaM2);
  const patches = findPatches({
    groups,
    groupSizeM,
    examinedAreaM2: coverage.areaM2,
    field: plan.field,
  });
  return {
    version,
    status: "mapped",
    weedCount: sum(groups, ({ weedCount }) => weedCount),
    leafAreaM2: round(
      sum(groups, ({ areaM2 }) => areaM2),
      4,
    ),
    smallestWeedDiameterCm: calculateSmallestWeedDiameterCm(plan.gsdCm),
    coverage: summarizeCoverage(coverage, plan),
    points: groups.map((group) => {
      const { lat, lng } = toRoundedLatLng(group, projection);
      return [lng, lat, round(group.areaM2, 4)];
    }),
    patches: patches
      .slice(0, MAX_WEED_PATCH_COUNT)
      .map((patch, index) => summarizePatch(patch, index + 1, projection)),
    patchCount: patches.length,
    patchAreaHa: toHectares(sum(patches, ({ areaM2 }) => areaM2)),
  };
}
