import { type BatteryRoute, isPhotoTriggeredByApp } from "@cropmap/flight-planning";
import { minBy } from "es-toolkit";
import type { DroneStatus } from "./drone-status.ts";
import type { FlightMission } from "./flight-mission.ts";
import { getRouteRange } from "./mission-progress.ts";
import { locatePhoto, type PhotoLocation } from "./photo-locator.ts";
import { isTimeout, type SdkClient } from "./sdk-client.ts";
import { getLength, getRotationDeg } from "./vector.ts";

/** Assumed time from an exposure to the event that announces its file. */
const WRITE_LATENCY_MILLIS = 600;
const MAX_SAMPLE_GAP_MILLIS = 300;
const MAX_REQUEST_AGE_MILLIS = 6000;
const HISTORY_LENGTH = 10;
/** Half a telemetry interval, so that triggers fall evenly around the planned position. */
const TRIGGER_LEAD_SECONDS = 0.1;
const MAX_TRIGGER_DELAY_INTERVALS = 0.35;
const MAX_HEADING_ERROR_DEG = 25;
const MAX_SAMPLE_SPEED_MS = 0.2;
/** DJI does not say whether the waypoint index is the last one reached or the next. */
const WAYPOINT_INDEX_TOLERANCE = 1;

interface TimedPhoto {
  timeMillis: number;
  photoIndex: number;
}

/** Follows the drone along one route, triggers photos where the drone cannot, and identifies new files. */
export interface PhotoTracker {
  /** Call while the route runs. Returns the index of the planned photo under the drone. */
  trackPosition: (status: DroneStatus, waypointIndex: number | null) => number | null;
  /** The planned photo that a file announced at `timeMillis` shows. */
  identifyFile: (timeMillis: number) => number | null;
  hasPassedLastPhoto: () => boolean;
  /** The planned photos reached since the latest identified file. */
  countPositionsWithoutFile: () => number;
}

/** A KMZ takes the photo of a sampling stop on every drone that can fly one. */
export function doesAppTriggerPhotos({ model, plan, method }: FlightMission): boolean {
  return method === "virtual_stick" || (isPhotoTriggeredByApp(model) && plan.pattern === "mapping");
}

export function createPhotoTracker(
  client: SdkClient,
  mission: FlightMission,
  route: BatteryRoute,
): PhotoTracker {
  const { pattern, photoIntervalM } = mission.plan;
  const isAppTriggered = doesAppTriggerPhotos(mission);
  const lastPhotoIndex = getRouteRange(route).endIndex - 1;
  let samples: TimedPhoto[] = [];
  let requests: TimedPhoto[] = [];
  let hasPassedLastPhoto = false;
  let positionCountWithoutFile = 0;

  function locateDrone(
    { position, headingDeg }: DroneStatus,
    waypointIndex: number | null,
  ): PhotoLocation | null {
    const nearbyRuns = route.photoRuns.filter(
      (run) =>
        waypointIndex === null ||
        (waypointIndex >= run.startWaypointIndex - WAYPOINT_INDEX_TOLERANCE &&
          waypointIndex <= run.endWaypointIndex + WAYPOINT_INDEX_TOLERANCE),
    );
    const location = position && locatePhoto(mission, nearbyRuns, position);
    if (!location || pattern === "point_sampling") return location;
    const headingErrorDeg = Math.abs(getRotationDeg(headingDeg, location.lineHeadingDeg));
    return headingErrorDeg <= MAX_HEADING_ERROR_DEG ? location : null;
  }

  function isPhotoDue(
    { photoIndex, alongTrackM }: PhotoLocation,
    status: DroneStatus,
    waypointIndex: number | null,
  ): boolean {
    if (requests.some((request) => request.photoIndex === photoIndex)) return false;
    if (pattern === "point_sampling") {
      const hasArrived = route.photoRuns.some(
        (run) => run.startIndex === photoIndex && run.startWaypointIndex === waypointIndex,
      );
      return hasArrived && getLength(status.velocity) <= MAX_SAMPLE_SPEED_MS;
    }
    return (
      alongTrackM >= -status.speedMs * TRIGGER_LEAD_SECONDS &&
      alongTrackM <= photoIntervalM * MAX_TRIGGER_DELAY_INTERVALS
    );
  }

  function requestPhoto(request: TimedPhoto): void {
    requests = [...requests, request].slice(-HISTORY_LENGTH);
    client.sendCommand("shootPhoto").catch((error) => {
      // A refused trigger is repeated at the next sample. After a timeout the photo may exist.
      if (!isTimeout(error)) requests = requests.filter((other) => other !== request);
    });
  }

  function findExposure(timeMillis: number): TimedPhoto | undefined {
    if (isAppTriggered) {
      return requests
        .filter(
          (request) =>
            request.timeMillis < timeMillis &&
            timeMillis - request.timeMillis <= MAX_REQUEST_AGE_MILLIS,
        )
        .at(-1);
    }
    const getGapMillis = (sample: TimedPhoto): number =>
      Math.abs(timeMillis - WRITE_LATENCY_MILLIS - sample.timeMillis);
    return minBy(
      samples.filter((sample) => getGapMillis(sample) <= MAX_SAMPLE_GAP_MILLIS),
      getGapMillis,
    );
  }

  return {
    trackPosition(status, waypointIndex) {
      const location = locateDrone(status, waypointIndex);
      const previousPhotoIndex = samples.at(-1)?.photoIndex;
      if (!location) {
        hasPassedLastPhoto ||= previousPhotoIndex === lastPhotoIndex;
        return null;
      }
      const sample = { timeMillis: status.timeMillis, photoIndex: location.photoIndex };
      if (sample.photoIndex !== previousPhotoIndex) positionCountWithoutFile++;
      samples = [...samples, sample].slice(-HISTORY_LENGTH);
      if (isAppTriggered && isPhotoDue(location, status, waypointIndex)) requestPhoto(sample);
      return sample.photoIndex;
    },
    identifyFile(timeMillis) {
      positionCountWithoutFile = 0;
      return findExposure(timeMillis)?.photoIndex ?? null;
    },
    hasPassedLastPhoto: () => hasPassedLastPhoto,
    countPositionsWithoutFile: () => positionCountWithoutFile,
  };
}
