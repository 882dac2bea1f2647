import type { WeedPatch } from "@cropmap/contracts/weeds";
import { type LocalProjection, measureDistanceM } from "@cropmap/geo";
import { least, min, range, sum } from "d3-array";
import { Delaunay } from "d3-delaunay";
import { clamp, round } from "es-toolkit/math";
import type { WeedGroup } from "./crop-flight.ts";
import {
  calculateAreaM2,
  createRegion,
  getCenter,
  intersectRegions,
  type Region,
  simplifyRegion,
  uniteRegions,
  toMultiPolygon,
  toRoundedLatLng,
} from "./region.ts";

/** Each weed claims a disk of ground, and disks that touch are one patch. */
const MAX_DISK_RADIUS_M = 2;
const MIN_DISK_RADIUS_M = 0.5;
/** Disks shrink to cover this share of the ground, so a weedy field is not one single patch. */
const MAX_DISK_COVER = 0.5;
const DISK_VERTEX_COUNT = 12;
const OUTLINE_TOLERANCE_RADII = 0.12;

export interface WeedSurvey {
  groups: WeedGroup[];
  /** The side of the squares within which weeds were grouped. */
  groupSizeM: number;
  examinedAreaM2: number;
  field: Region;
}

interface Disk extends WeedGroup {
  radiusM: number;
}

export interface Patch {
  groups: WeedGroup[];
  ground: Region;
  areaM2: number;
  leafAreaM2: number;
}

function createDisks({ groups, groupSizeM, examinedAreaM2 }: WeedSurvey): Disk[] {
  const areaPerWeedM2 =
    (MAX_DISK_COVER * examinedAreaM2) / sum(groups, ({ weedCount }) => weedCount);
  const weedRadiusM = Math.min(MAX_DISK_RADIUS_M, Math.sqrt(areaPerWeedM2 / Math.PI));
  const maxRadiusM = MAX_DISK_RADIUS_M + groupSizeM / Math.SQRT2;
  return groups.map((group) => ({
    ...group,
    radiusM: clamp(weedRadiusM * Math.sqrt(group.weedCount), MIN_DISK_RADIUS_M, maxRadiusM),
  }));
}

/** Single-linkage clustering, by breadth-first search along the Delaunay edges. */
function clusterDisks(disks: Disk[]): Disk[][] {
  const delaunay = Delaunay.from(
    disks,
    ({ eastM }) => eastM,
    ({ northM }) => northM,
  );
  const areTouching = (first: Disk, second: Disk): boolean =>
    measureDistanceM(first, second) <= first.radiusM + second.radiusM;
  const unvisitedIndices = new Set(disks.keys());
  const clusters: Disk[][] = [];
  for (const seedIndex of unvisitedIndices) {
    const indices = [seedIndex];
    unvisitedIndices.delete(seedIndex);
    for (const index of indices) {
      for (const neighbor of delaunay.neighbors(index)) {
        if (!unvisitedIndices.has(neighbor) || !areTouching(disks[index], disks[neighbor]))
          continue;
        unvisitedIndices.delete(neighbor);
        indices.push(neighbor);
      }
    }
    clusters.push(indices.map((index) => disks[index]));
  }
  return clusters;
}

/** The polygon circumscribes the disk, so the polygons of touching disks overlap. */
function createDiskRegion({ eastM, northM, radiusM }: Disk): Region {
  const vertexRadiusM = radiusM / Math.cos(Math.PI / DISK_VERTEX_COUNT);
  const anglesRad = range(DISK_VERTEX_COUNT).map(
    (index) => (2 * Math.PI * index) / DISK_VERTEX_COUNT,
  );
  return createRegion(
    anglesRad.map((angleRad) => ({
      eastM: eastM + vertexRadiusM * Math.cos(angleRad),
      northM: northM + vertexRadiusM * Math.sin(angleRad),
    })),
  );
}

function createPatch(disks: Disk[], field: Region): Patch {
  const toleranceM = (min(disks, ({ radiusM }) => radiusM) ?? 0) * OUTLINE_TOLERANCE_RADII;
  const outline =
    disks.length === 1
      ? createDiskRegion(disks[0])
      : simplifyRegion(uniteRegions(disks.map(createDiskRegion)), toleranceM);
  const ground = intersectRegions(outline, field);
  return {
    groups: disks,
    ground,
    areaM2: round(calculateAreaM2(ground), 1),
    leafAreaM2: sum(disks, ({ areaM2 }) => areaM2),
  };
}

/** Largest first; patches of about the same area, such as single weeds, by their leaf area. */
export function findPatches(survey: WeedSurvey): Patch[] {
  return clusterDisks(createDisks(survey))
    .map((disks) => createPatch(disks, survey.field))
    .sort((a, b) => Math.round(b.areaM2) - Math.round(a.areaM2) || b.leafAreaM2 - a.leafAreaM2);
}

export function summarizePatch(
  { groups, ground, areaM2, leafAreaM2 }: Patch,
  rank: number,
  projection: LocalProjection,
): WeedPatch {
  const center = getCenter(ground);
  const centralWeed = least(groups, (group) => measureDistanceM(group, center)) ?? center;
  return {
    rank,
    ...toRoundedLatLng(centralWeed, projection),
    areaM2,
    leafAreaM2: round(leafAreaM2, 4),
    weedCount: sum(groups, ({ weedCount }) => weedCount),
    outline: toMultiPolygon(ground, projection),
  };
}
