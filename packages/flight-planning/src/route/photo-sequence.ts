import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import {
  createLocalProjection,
  getBounds,
  getBoundsCenter,
  type LatLng,
  type LocalProjection,
  measureDistanceM,
  toLatLng,
} from "@cropmap/geo";
import { type FlightLine, getPhotoPoint } from "../lines/flight-line.ts";
import type { LineRun } from "./battery-split.ts";
import { findLastMatch } from "./binary-search.ts";

/** Consecutive photos of a mission. `endIndex` is exclusive. */
export interface PhotoRange {
  startIndex: number;
  endIndex: number;
}

/** Random access to the planned photos, in memory proportional to the number of lines. */
export interface PhotoSequence {
  photoCount: number;
  lineCount: number;
  projection: LocalProjection;
  getPosition: (photoIndex: number) => LatLng;
  getLineIndex: (photoIndex: number) => number;
  /** Returns `photoCount` for `lineIndex` = `lineCount`. */
  getFirstPhotoIndex: (lineIndex: number) => number;
  /** Divides `range` at the ends of lines. */
  listRuns: (range: PhotoRange) => LineRun[];
}

export function createPhotoSequence(
  plan: Pick<MissionPlan, "lines" | "photoIntervalM">,
): PhotoSequence {
  const endpoints = plan.lines.map((line) => line.coordinates.map(toLatLng));
  const projection = createLocalProjection(getBoundsCenter(getBounds(endpoints.flat())));
  const lines = endpoints.map((positions): FlightLine => {
    const [start, end] = positions.map(projection.toLocal);
    return {
      start,
      end,
      photoCount: Math.round(measureDistanceM(start, end) / plan.photoIntervalM),
    };
  });
  const firstIndices = [0];
  lines.forEach((line, lineIndex) => firstIndices.push(firstIndices[lineIndex] + line.photoCount));
  const photoCount = firstIndices[lines.length];

  function getLineIndex(photoIndex: number): number {
    if (!(photoIndex >= 0 && photoIndex < photoCount)) {
      throw new RangeError(`photoIndex=${photoIndex} is outside [0, ${photoCount})`);
    }
    return findLastMatch(0, lines.length - 1, (index) => firstIndices[index] <= photoIndex);
  }

  function getPosition(photoIndex: number): LatLng {
    const lineIndex = getLineIndex(photoIndex);
    return projection.toLatLng(
      getPhotoPoint(lines[lineIndex], photoIndex - firstIndices[lineIndex]),
    );
  }

  function listRuns({ startIndex, endIndex }: PhotoRange): LineRun[] {
    if (startIndex >= endIndex) return [];
    const runs: LineRun[] = [];
    const lastLineIndex = getLineIndex(endIndex - 1);
    for (let lineIndex = getLineIndex(startIndex); lineIndex <= lastLineIndex; lineIndex++) {
      const line = lines[lineIndex];
      runs.push({
        line,
        lineIndex,
        startOffset: Math.max(startIndex - firstIndices[lineIndex], 0),
        endOffset: Math.min(endIndex - firstIndices[lineIndex], line.photoCount),
      });
    }
    return runs;
  }

  return {
    photoCount,
    lineCount: lines.length,
    projection,
    getPosition,
    getLineIndex,
    getFirstPhotoIndex: (lineIndex) => firstIndices[lineIndex],
    listRuns,
  };
}

/** Groups indices, in any order, into ascending ranges. */
export function groupPhotoIndices(photoIndices: Iterable<number>): PhotoRange[] {
  const ranges: PhotoRange[] = [];
  for (const photoIndex of [...new Set(photoIndices)].sort((a, b) => a - b)) {
    const last = ranges.at(-1);
    if (last?.endIndex === photoIndex) last.endIndex++;
    else ranges.push({ startIndex: photoIndex, endIndex: photoIndex + 1 });
  }
  return ranges;
}
