import { getBounds } from "@cropmap/geo";
import { isNotNil, median, partition } from "es-toolkit";
import { areBoundsNearby, type MatchFields } from "./match-fields.ts";
import { getIntervalMillis, isOutlier, splitIntoSequences } from "./photo-sequences.ts";
import type { ScannedPhoto } from "./scan-files.ts";

/** Long enough to recharge a battery. After a longer break the light has changed too much. */
export const MAX_FLIGHT_BREAK_MILLIS = 3 * 3_600_000;
const MAX_ALTITUDE_RATIO = 1.4;

export interface FlightGroups {
  /** Ordered by start time. */
  flights: ScannedPhoto[][];
  outliers: ScannedPhoto[];
}

interface Group {
  fieldId: string | null;
  photos: ScannedPhoto[];
}

export function getMedianAltitudeM(photos: { altM: number | null }[]): number | null {
  const altitudesM = photos.map(({ altM }) => altM).filter(isNotNil);
  return altitudesM.length > 0 ? median(altitudesM) : null;
}

/** An unknown altitude is similar to every other. */
export function areAltitudesSimilar(firstM: number | null, secondM: number | null): boolean {
  if (firstM === null || secondM === null) return true;
  const [first, second] = [Math.abs(firstM), Math.abs(secondM)];
  return Math.max(first, second) <= MAX_ALTITUDE_RATIO * Math.min(first, second);
}

function isContinuation(flight: Group, sequence: Group): boolean {
  return (
    flight.fieldId === sequence.fieldId &&
    getIntervalMillis(flight.photos.at(-1)!, sequence.photos[0]) <= MAX_FLIGHT_BREAK_MILLIS &&
    areAltitudesSimilar(getMedianAltitudeM(flight.photos), getMedianAltitudeM(sequence.photos)) &&
    (flight.fieldId !== null ||
      areBoundsNearby(getBounds(flight.photos), getBounds(sequence.photos)))
  );
}

/** A flight is all batteries flown over one field, at one altitude, without a long break. */
export function groupFlights(photos: ScannedPhoto[], matchFields: MatchFields): FlightGroups {
  const allSequences = splitIntoSequences(photos);
  const [outliers, sequences] = partition(allSequences, (sequence) =>
    isOutlier(sequence, allSequences),
  );

  const flights: Group[] = [];
  for (const sequencePhotos of sequences) {
    const fieldId = matchFields(sequencePhotos).field?.id ?? null;
    const sequence = { fieldId, photos: sequencePhotos };
    const flight = flights.find((candidate) => isContinuation(candidate, sequence));
    if (flight) flight.photos = flight.photos.concat(sequence.photos);
    else flights.push(sequence);
  }
  return { flights: flights.map((flight) => flight.photos), outliers: outliers.flat() };
}
