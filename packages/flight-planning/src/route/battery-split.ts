import { type LocalPoint, measureDistanceM } from "@cropmap/geo";
import { calculateLegSeconds } from "../kinematics.ts";
import { type FlightLine, getLinePoint } from "../lines/flight-line.ts";
import { findLastMatch } from "./binary-search.ts";
import { calculateUsableSeconds, type FlightProfile, isWithinRange } from "./flight-profile.ts";

/** Consecutive photos of one line. Offsets count from the line's first photo; the end is exclusive. */
export interface LineRun {
  line: FlightLine;
  lineIndex: number;
  startOffset: number;
  endOffset: number;
}

/** `start` differs from `home` only for a resume in the air. */
export interface SortieEndpoints {
  start: LocalPoint;
  home: LocalPoint;
}

/** The flight of one battery. */
export interface Sortie extends SortieEndpoints {
  runs: LineRun[];
  flightSeconds: number;
}

export function getRunEntry(run: LineRun, profile: FlightProfile): LocalPoint {
  return getLinePoint(run.line, run.startOffset + profile.runInsetIntervals);
}

export function getRunExit(run: LineRun, profile: FlightProfile): LocalPoint {
  return getLinePoint(run.line, run.endOffset - profile.runInsetIntervals);
}

/**
 * Pops runs from `pendingRuns` (a stack, next run last) for as long as the drone can still land
 * at `home` within `usableSeconds`. The remainder of a divided run stays on the stack.
 */
function takeSortie(
  pendingRuns: LineRun[],
  profile: FlightProfile,
  { start, home }: SortieEndpoints,
  usableSeconds: number,
): Sortie {
  const runs: LineRun[] = [];
  let position = start;
  let elapsedSeconds = profile.verticalSeconds;

  function calculateReturnSeconds(from: LocalPoint): number {
    return calculateLegSeconds(measureDistanceM(from, home), profile.transitSpeedMs);
  }

  /** Duration of `run` up to `endOffset`, and of the return from there. */
  function calculateFinishSeconds(run: LineRun, endOffset: number): number {
    const exit = getLinePoint(run.line, endOffset - profile.runInsetIntervals);
    return profile.calculateRunSeconds(endOffset - run.startOffset) + calculateReturnSeconds(exit);
  }

  while (pendingRuns.length > 0) {
    const run = pendingRuns[pendingRuns.length - 1];
    const approachM = measureDistanceM(position, getRunEntry(run, profile));
    const approachSpeedMs = runs.length === 0 ? profile.transitSpeedMs : profile.speedMs;
    const entrySeconds = elapsedSeconds + calculateLegSeconds(approachM, approachSpeedMs);
    const canFinishAt = (endOffset: number): boolean =>
      entrySeconds + calculateFinishSeconds(run, endOffset) <= usableSeconds;

    // The finish time is convex in `endOffset`, so the feasible offsets are contiguous.
    if (!canFinishAt(run.startOffset + 1)) break;
    pendingRuns.pop();
    if (!canFinishAt(run.endOffset)) {
      const endOffset = findLastMatch(run.startOffset + 1, run.endOffset, canFinishAt);
      runs.push({ ...run, endOffset });
      pendingRuns.push({ ...run, startOffset: endOffset });
      const flightSeconds = entrySeconds + calculateFinishSeconds(run, endOffset);
      return { start, home, runs, flightSeconds };
    }
    runs.push(run);
    position = getRunExit(run, profile);
    elapsedSeconds = entrySeconds + profile.calculateRunSeconds(run.endOffset - run.startOffset);
  }
  return { start, home, runs, flightSeconds: elapsedSeconds + calculateReturnSeconds(position) };
}

/** The part of `runs` that a charge of `batteryPct` covers. It may have no runs. */
export function planFirstSortie(
  runs: LineRun[],
  profile: FlightProfile,
  endpoints: SortieEndpoints,
  batteryPct?: number,
): Sortie {
  const usableSeconds = calculateUsableSeconds(profile, batteryPct);
  return takeSortie(runs.slice().reverse(), profile, endpoints, usableSeconds);
}

/**
 * Divides `runs` among full batteries. A sortie that would begin out of range of `home` is planned
 * from its first photo instead, on the assumption that the pilot moves there.
 */
export function splitByBattery(
  runs: LineRun[],
  profile: FlightProfile,
  home: LocalPoint,
): Sortie[] {
  const pendingRuns = runs.slice().reverse();
  const sorties: Sortie[] = [];
  while (pendingRuns.length > 0) {
    const entry = getRunEntry(pendingRuns[pendingRuns.length - 1], profile);
    const sortieHome = isWithinRange(profile, measureDistanceM(home, entry)) ? home : entry;
    const endpoints = { start: sortieHome, home: sortieHome };
    sorties.push(takeSortie(pendingRuns, profile, endpoints, calculateUsableSeconds(profile)));
  }
  return sorties;
}

export function sumFlightSeconds(sorties: Sortie[]): number {
  return sorties.reduce((seconds, sortie) => seconds + sortie.flightSeconds, 0);
}
