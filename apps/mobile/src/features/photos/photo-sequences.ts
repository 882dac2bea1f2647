import { createLocalProjection, type LatLng } from "@cropmap/geo";
import { sortBy } from "es-toolkit";
import type { ScannedPhoto } from "./scan-files.ts";

/** A longer interval between photos means that the drone landed. */
const MAX_INTERVAL_MILLIS = 2 * 60_000;
const MAX_SPEED_MS = 35;
/** Covers GPS error, and cameras whose clock gives several photos one timestamp. */
const MIN_REACH_M = 400;

export function getIntervalMillis(
  earlier: { takenAt: string },
  later: { takenAt: string },
): number {
  return Date.parse(later.takenAt) - Date.parse(earlier.takenAt);
}

function estimateDistanceM(from: LatLng, to: LatLng): number {
  const { eastM, northM } = createLocalProjection(from).toLocal(to);
  return Math.hypot(eastM, northM);
}

function canFollow(previous: ScannedPhoto, photo: ScannedPhoto): boolean {
  const intervalMillis = getIntervalMillis(previous, photo);
  const reachM = MIN_REACH_M + (MAX_SPEED_MS * intervalMillis) / 1000;
  return intervalMillis <= MAX_INTERVAL_MILLIS && estimateDistanceM(previous, photo) <= reachM;
}

/** Splits photos into sequences that a drone can have taken without landing, by start time. */
export function splitIntoSequences(photos: ScannedPhoto[]): ScannedPhoto[][] {
  const sequences: ScannedPhoto[][] = [];
  let openSequences: ScannedPhoto[][] = [];
  for (const photo of sortBy(photos, ["takenAt"])) {
    openSequences = openSequences.filter(
      (sequence) => getIntervalMillis(sequence.at(-1)!, photo) <= MAX_INTERVAL_MILLIS,
    );
    const sequence = openSequences.find((open) => canFollow(open.at(-1)!, photo)) ?? [];
    if (sequence.length === 0) {
      sequences.push(sequence);
      openSequences.push(sequence);
    }
    sequence.push(photo);
  }
  return sequences;
}

/** The files of a multispectral capture count once. */
export function countCaptures(photos: ScannedPhoto[]): number {
  return new Set(photos.map((photo) => photo.captureId ?? photo.fingerprint)).size;
}

const MAX_OUTLIER_CAPTURE_COUNT = 3;

/** True for a few photos taken while a longer sequence was elsewhere: their GPS fix is wrong. */
export function isOutlier(sequence: ScannedPhoto[], sequences: ScannedPhoto[][]): boolean {
  const [photo] = sequence;
  return (
    countCaptures(sequence) <= MAX_OUTLIER_CAPTURE_COUNT &&
    sequences.some(
      (other) =>
        other.length > sequence.length &&
        getIntervalMillis(photo, other[0]) <= MAX_INTERVAL_MILLIS &&
        getIntervalMillis(other.at(-1)!, photo) <= MAX_INTERVAL_MILLIS,
    )
  );
}
