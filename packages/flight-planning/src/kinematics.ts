/** The drone behavior that the estimates assume, in still air. */
export const KINEMATICS = {
  accelerationMs2: 2.5,
  climbSpeedMs: 4,
  descentSpeedMs: 3,
  /** The trips to and from home are flown at this speed or the mapping speed, whichever is higher. */
  minTransitSpeedMs: 10,
  /** Yaw time at each change of direction. */
  turnSeconds: 1,
  takeoffSeconds: 3,
  /** The slow final meters of the descent. */
  landingSeconds: 8,
  /** Settling time before the photo of a sampling stop. */
  sampleHoverSeconds: 1,
} as const;

export function getTransitSpeedMs(speedMs: number): number {
  return Math.max(speedMs, KINEMATICS.minTransitSpeedMs);
}

/** Duration of a straight leg from standstill to standstill, including the turn at its end. */
export function calculateLegSeconds(distanceM: number, speedMs: number): number {
  const { accelerationMs2, turnSeconds } = KINEMATICS;
  const reachesSpeed = distanceM * accelerationMs2 >= speedMs * speedMs;
  const travelSeconds = reachesSpeed
    ? distanceM / speedMs + speedMs / accelerationMs2
    : 2 * Math.sqrt(distanceM / accelerationMs2);
  return travelSeconds + turnSeconds;
}

/** Duration of take-off, climb to `altitudeM`, descent and landing. */
export function calculateVerticalSeconds(altitudeM: number): number {
  const { takeoffSeconds, climbSpeedMs, descentSpeedMs, landingSeconds } = KINEMATICS;
  return takeoffSeconds + altitudeM / climbSpeedMs + altitudeM / descentSpeedMs + landingSeconds;
}
