import type { ElevationGrid } from "@cropmap/contracts/elevation";
import { MISSION_LIMITS, type MissionPlan } from "@cropmap/contracts/mission-plan";
import { getBounds, type LatLng, toLatLng } from "@cropmap/geo";
import { type ElevationRange, findElevationRange, sampleElevationM } from "./elevation-grid.ts";

export const OBSTACLE_CLEARANCE_M = 10;

/** A flight below this altitude requires the height of the field's tallest obstacle. */
export const LOW_FLIGHT_ALTITUDE_M = 40;

/** The surroundings of a flight. */
export interface FlightSite {
  homePoint: LatLng;
  /** Null if unknown. */
  obstacleHeightM: number | null;
  /** Null assumes level ground. */
  elevationGrid: ElevationGrid | null;
}

export function getMinAltitudeM(obstacleHeightM: number | null): number {
  const clearAltitudeM = Math.ceil((obstacleHeightM ?? 0) + OBSTACLE_CLEARANCE_M);
  return Math.max(MISSION_LIMITS.altitudeM.min, clearAltitudeM);
}

/** Ground elevation relative to the home point, within the bounds of the home point and the lines. */
export function measureRelief(plan: MissionPlan, site: FlightSite): ElevationRange {
  const { elevationGrid, homePoint } = site;
  if (!elevationGrid) return { minM: 0, maxM: 0 };
  const endpoints = plan.lines.flatMap((line) => line.coordinates).map(toLatLng);
  const { minM, maxM } = findElevationRange(elevationGrid, getBounds(endpoints.concat(homePoint)));
  const homeElevationM = sampleElevationM(elevationGrid, homePoint);
  return { minM: minM - homeElevationM, maxM: maxM - homeElevationM };
}

/** The planned return altitude, raised to clear the tallest obstacle on the highest ground. */
export function calculateReturnAltitudeM(
  plan: MissionPlan,
  relief: ElevationRange,
  obstacleHeightM: number | null,
): number {
  const clearanceM =
    obstacleHeightM === null ? LOW_FLIGHT_ALTITUDE_M : getMinAltitudeM(obstacleHeightM);
  return Math.ceil(Math.max(plan.returnAltitudeM, relief.maxM + clearanceM));
}
