import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import type { PhotoRange, PhotoSequence } from "@cropmap/flight-planning";
import type { LatLng } from "@cropmap/geo";
import { getDirection, getDotProduct, getHeadingDeg, subtractVectors, toVector } from "./vector.ts";

const MAX_CROSS_TRACK_M = 5;
const MAX_SAMPLE_OFFSET_M = 3;

export interface PhotoLocation {
  photoIndex: number;
  /** How far the position is past the planned photo, along its line. */
  alongTrackM: number;
  lineHeadingDeg: number;
}

/** The planned photo of `ranges` whose interval contains `position`. */
export function locatePhoto(
  { plan, sequence }: { plan: MissionPlan; sequence: PhotoSequence },
  ranges: PhotoRange[],
  position: LatLng,
): PhotoLocation | null {
  const point = toVector(sequence.projection.toLocal(position), 0);
  let nearest: PhotoLocation | null = null;
  let nearestCrossTrackM = MAX_CROSS_TRACK_M;

  for (const { line, lineIndex, startOffset, endOffset } of ranges.flatMap(sequence.listRuns)) {
    const start = toVector(line.start, 0);
    const direction = getDirection(start, toVector(line.end, 0));
    const fromStart = subtractVectors(point, start);
    const lineDistanceM = getDotProduct(fromStart, direction);
    const crossTrackM = Math.abs(
      fromStart.east * direction.north - fromStart.north * direction.east,
    );
    const offset = Math.floor(lineDistanceM / plan.photoIntervalM);
    if (offset < startOffset || offset >= endOffset || crossTrackM > nearestCrossTrackM) continue;

    const alongTrackM = lineDistanceM - (offset + 0.5) * plan.photoIntervalM;
    if (plan.pattern === "point_sampling" && Math.abs(alongTrackM) > MAX_SAMPLE_OFFSET_M) continue;
    nearestCrossTrackM = crossTrackM;
    nearest = {
      photoIndex: sequence.getFirstPhotoIndex(lineIndex) + offset,
      alongTrackM,
      lineHeadingDeg: getHeadingDeg(direction),
    };
  }
  return nearest;
}
