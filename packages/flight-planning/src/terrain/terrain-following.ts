import { MISSION_LIMITS } from "@cropmap/contracts/mission-plan";
import { type LocalPoint, type LocalProjection, measureDistanceM } from "@cropmap/geo";
import { listSignificantIndices } from "../douglas-peucker.ts";
import { interpolatePoint } from "../lines/flight-line.ts";
import type { FlightSite } from "./clearance.ts";
import { sampleElevationM } from "./elevation-grid.ts";

const PROFILE_STEP_M = 5;
const TOLERANCE_FRACTION = 0.04;
const MAX_TOLERANCE_M = 1.5;

/** Covers the terrain's deviation from a straight line between two profile samples. */
const CEILING_MARGIN_M = 0.5;

export interface TerrainFollower {
  /** The flight height at `point`, above the home point. */
  getHeightM: (point: LocalPoint) => number;
  /** The points between `from` and `to` at which the slope of the flight path must change. */
  listSlopeChanges: (from: LocalPoint, to: LocalPoint) => LocalPoint[];
}

/** The interior indices of evenly spaced `heightsM` at which the slope must change. */
function simplifyProfile(heightsM: number[], toleranceM: number): number[] {
  return listSignificantIndices(heightsM.length, toleranceM, (index, firstIndex, lastIndex) => {
    const slope = (heightsM[lastIndex] - heightsM[firstIndex]) / (lastIndex - firstIndex);
    return Math.abs(heightsM[firstIndex] + slope * (index - firstIndex) - heightsM[index]);
  });
}

export function createTerrainFollower(
  { elevationGrid, homePoint }: FlightSite,
  projection: LocalProjection,
  altitudeM: number,
): TerrainFollower {
  if (!elevationGrid) return { getHeightM: () => altitudeM, listSlopeChanges: () => [] };
  const toleranceM = Math.min(altitudeM * TOLERANCE_FRACTION, MAX_TOLERANCE_M);
  const maxAltitudeM = MISSION_LIMITS.altitudeM.max - toleranceM - CEILING_MARGIN_M;
  const offsetM = Math.min(altitudeM, maxAltitudeM) - sampleElevationM(elevationGrid, homePoint);

  const getHeightM = (point: LocalPoint): number =>
    sampleElevationM(elevationGrid, projection.toLatLng(point)) + offsetM;

  function listSlopeChanges(from: LocalPoint, to: LocalPoint): LocalPoint[] {
    const stepCount = Math.max(1, Math.round(measureDistanceM(from, to) / PROFILE_STEP_M));
    const points = Array.from({ length: stepCount + 1 }, (_, index) =>
      interpolatePoint(from, to, index / stepCount),
    );
    return simplifyProfile(points.map(getHeightM), toleranceM).map((index) => points[index]);
  }

  return { getHeightM, listSlopeChanges };
}
