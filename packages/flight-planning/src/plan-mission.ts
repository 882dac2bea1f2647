import {
  MISSION_LIMITS,
  type MissionPlan,
  type MissionSettings,
  missionSettingsSchema,
} from "@cropmap/contracts/mission-plan";
import {
  createLocalProjection,
  getBoundsCenter,
  getPolygonBounds,
  type LocalPoint,
  measureDistanceM,
  toLatLng,
  toPosition,
} from "@cropmap/geo";
import type { Polygon, Position } from "geojson";
import { getPlanCamera } from "./drones/drone-models.ts";
import { calculateCaptureGeometry, calculateSpeedLimit, isFlyable } from "./capture-geometry.ts";
import { countPhotos, type FlightLine } from "./lines/flight-line.ts";
import { findShortestFlight } from "./lines/heading-search.ts";
import { generateLines, type Survey } from "./lines/line-generation.ts";
import {
  getRunEntry,
  getRunExit,
  type LineRun,
  type Sortie,
  splitByBattery,
  sumFlightSeconds,
} from "./route/battery-split.ts";
import {
  calculateUsableSeconds,
  createFlightProfile,
  type FlightProfile,
  isWithinRange,
} from "./route/flight-profile.ts";
import {
  calculateReturnAltitudeM,
  type FlightSite,
  getMinAltitudeM,
  measureRelief,
} from "./terrain/clearance.ts";
import type { ElevationRange } from "./terrain/elevation-grid.ts";

export interface MissionRequest extends FlightSite {
  boundary: Polygon;
  settings: MissionSettings;
}

/** The flown part of a line. On a sampling mission, its ends are its first and last stops. */
interface SegmentRun {
  entry: Position;
  exit: Position;
  photoCount: number;
  /** True if one battery cannot fly to the far end, take photos there and return. */
  isOutOfRange: boolean;
}

/** The part of a mission that one battery flies. */
export interface BatterySegment {
  runs: SegmentRun[];
  flightSeconds: number;
  /** True if the segment is estimated from a take-off at its first photo. */
  needsNewHome: boolean;
}

export interface PlannedMission {
  plan: MissionPlan;
  segments: BatterySegment[];
  lineSpacingM: number;
  dataByteCount: number;
  /** Ground elevation relative to the home point. */
  relief: ElevationRange;
  /** `plan.returnAltitudeM`, raised where terrain or obstacles require. */
  safeReturnAltitudeM: number;
}

interface Flight {
  headingDeg: number;
  lines: FlightLine[];
  sorties: Sortie[];
  flightSeconds: number;
}

function assertFlyable({ settings, obstacleHeightM }: MissionRequest): void {
  const issue = missionSettingsSchema.safeParse(settings).error?.issues[0];
  if (issue) throw new RangeError(`Invalid ${issue.path.join(".")}: ${issue.message}`);
  if (settings.altitudeM < getMinAltitudeM(obstacleHeightM)) {
    throw new RangeError(
      `altitudeM=${settings.altitudeM} does not clear obstacleHeightM=${obstacleHeightM}`,
    );
  }
  if (!isFlyable(settings)) {
    throw new RangeError(
      `The photo interval limits speedMs to ${calculateSpeedLimit(settings).speedMs}, below the minimum of ${MISSION_LIMITS.speedMs.min}`,
    );
  }
}

function toWholeRun(line: FlightLine, lineIndex: number): LineRun {
  return { line, lineIndex, startOffset: 0, endOffset: line.photoCount };
}

/**
 * Each battery has a few seconds left that fit no further photo. Over many batteries these add up
 * to a whole one, so the lower bound keeps `ceil(mission time / usable time)` at the sortie count.
 */
function calculateMissionSeconds(sorties: Sortie[], profile: FlightProfile): number {
  const minSeconds =
    (sorties.length - 1) * calculateUsableSeconds(profile) + profile.verticalSeconds;
  return Math.max(sumFlightSeconds(sorties), minSeconds);
}

/** Throws a `RangeError` for settings that are out of limits, too low or not `isFlyable`. */
export function planMission(request: MissionRequest): PlannedMission {
  assertFlyable(request);
  const { boundary, settings, homePoint } = request;
  const projection = createLocalProjection(getBoundsCenter(getPolygonBounds(boundary)));
  const rings = boundary.coordinates.map((ring) => ring.map(toLatLng).map(projection.toLocal));
  const home = projection.toLocal(homePoint);
  const geometry = calculateCaptureGeometry(settings);
  const { photoIntervalM, lineSpacingM, gsdCm } = geometry;
  const speedMs = Math.min(settings.speedMs, calculateSpeedLimit(settings).speedMs);
  const profile = createFlightProfile({ ...settings, speedMs, photoIntervalM });
  const survey = { rings, home, pattern: settings.pattern, geometry };

  const unprojectPoint = (point: LocalPoint): Position => toPosition(projection.toLatLng(point));

  function planFlight(flownSurvey: Survey, headingDeg: number): Flight {
    const lines = generateLines(flownSurvey, headingDeg);
    const sorties = splitByBattery(lines.map(toWholeRun), profile, home);
    return { headingDeg, lines, sorties, flightSeconds: calculateMissionSeconds(sorties, profile) };
  }

  function describeRun(run: LineRun): SegmentRun {
    const entry = getRunEntry(run, profile);
    const exit = getRunExit(run, profile);
    const farthestM = Math.max(measureDistanceM(home, entry), measureDistanceM(home, exit));
    return {
      entry: unprojectPoint(entry),
      exit: unprojectPoint(exit),
      photoCount: run.endOffset - run.startOffset,
      isOutOfRange: !isWithinRange(profile, farthestM),
    };
  }

  const { headingDeg, lines, sorties, flightSeconds } =
    settings.headingDeg === null
      ? findShortestFlight(survey, planFlight)
      : planFlight(survey, settings.headingDeg);
  const plan: MissionPlan = {
    ...settings,
    speedMs,
    headingDeg,
    isHeadingAutomatic: settings.headingDeg === null,
    homePoint,
    lines: lines.map(({ start, end }) => ({
      type: "LineString",
      coordinates: [unprojectPoint(start), unprojectPoint(end)],
    })),
    photoIntervalM,
    estFlightMin: flightSeconds / 60,
    estPhotos: countPhotos(lines),
    estBatteries: sorties.length,
    gsdCm,
  };
  const relief = measureRelief(plan, request);
  return {
    plan,
    segments: sorties.map((sortie) => ({
      runs: sortie.runs.map(describeRun),
      flightSeconds: sortie.flightSeconds,
      needsNewHome: sortie.home !== home,
    })),
    lineSpacingM,
    dataByteCount: plan.estPhotos * getPlanCamera(settings).bytesPerCapture,
    relief,
    safeReturnAltitudeM: calculateReturnAltitudeM(plan, relief, request.obstacleHeightM),
  };
}
