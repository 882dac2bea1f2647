import { type BatteryRoute, planBatteryRoute } from "@cropmap/flight-planning";
import { configureCamera } from "./camera-setup.ts";
import { confirmNewestPhoto } from "./card-check.ts";
import { type DroneContext, runWithCamera } from "./drone-context.ts";
import type { DroneStatus } from "./drone-status.ts";
import { canResume } from "./flight-state.ts";
import { getCurrentStatus, type LiveFlight } from "./live-state.ts";
import { readMemoryCard } from "./memory-card.ts";
import { clipRanges } from "./mission-progress.ts";
import { DroneError, ignoreDroneError } from "./sdk-client.ts";

/** Charge above the return threshold without which a resume would end in an immediate return. */
const MIN_RESUME_MARGIN_PCT = 12;

export const NO_ROUTE_CODE = "NO_ROUTE";

export function hasChargeToResume(flight: LiveFlight, status: DroneStatus): boolean {
  return (status.batteryPct ?? 0) >= flight.returnThresholdPct + MIN_RESUME_MARGIN_PCT;
}

export function canResumeInAir(flight: LiveFlight, status: DroneStatus): boolean {
  const isInterruptible = status.activity === "manual" || status.activity === "returning";
  return isInterruptible && canResume(flight.state) && hasChargeToResume(flight, status);
}

/** Stops a return, and restores the camera settings, which the pilot may have changed. */
export async function prepareToResume(
  context: DroneContext,
  { mission }: LiveFlight,
): Promise<void> {
  const { client, live } = context;
  if (live.status?.activity === "returning")
    await client.sendCommand("stopGoHome").catch(ignoreDroneError);
  await runWithCamera(context, () => configureCamera(client, mission));
}

export function findNewestPhotoIndex(
  context: DroneContext,
  flight: LiveFlight,
): Promise<number | null> {
  return readMemoryCard(context, (card) => confirmNewestPhoto(context, card, flight));
}

/** A route from the drone's position to the unconfirmed photos from `startIndex` on. */
export function planResumeRoute(
  { live }: DroneContext,
  { mission, route, progress }: LiveFlight,
  startIndex: number,
): BatteryRoute {
  const status = getCurrentStatus(live);
  if (!status?.position)
    throw new DroneError("NO_POSITION", `The drone's position is unknown; link=${live.link}`);
  const resumeRoute = planBatteryRoute({
    ...mission,
    homePoint: route.homePoint,
    startPoint: status.position,
    batteryPct: status.batteryPct ?? 0,
    photoRanges: clipRanges(progress.unconfirmedRanges, startIndex),
  });
  if (!resumeRoute)
    throw new DroneError(
      NO_ROUTE_CODE,
      `No photo from startIndex=${startIndex} is in reach at batteryPct=${status.batteryPct}`,
    );
  return resumeRoute;
}
