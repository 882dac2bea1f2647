import { MISSION_LIMITS, type MissionSettings } from "@cropmap/contracts/mission-plan";
import { isFlyable } from "./capture-geometry.ts";

/** Either value, applied alone, makes the settings flyable. */
export type FlyableAlternatives = Pick<MissionSettings, "altitudeM" | "frontOverlapPct">;

/** The smallest rise in altitude, and the smallest cut in front overlap, that allow the minimum speed. */
export function findFlyableAlternatives(settings: MissionSettings): FlyableAlternatives {
  let { altitudeM, frontOverlapPct } = settings;
  while (altitudeM < MISSION_LIMITS.altitudeM.max && !isFlyable({ ...settings, altitudeM })) {
    altitudeM = Math.floor(altitudeM) + 1;
  }
  while (
    frontOverlapPct > MISSION_LIMITS.overlapPct.min &&
    !isFlyable({ ...settings, frontOverlapPct })
  ) {
    frontOverlapPct--;
  }
  return { altitudeM, frontOverlapPct };
}
