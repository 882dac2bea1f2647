import { range } from "d3-array";

/**
 * Tie points in compressed-row form: track t has the observations from `offsets[t]` up to
 * `offsets[t + 1]`, at most one for each photo.
 */
export interface Tracks {
  count: number;
  offsets: Int32Array;
  photoIndices: Int32Array;
  /** x and y of each observation, in working pixels. */
  pixels: Float32Array;
}

export interface Observation {
  photoIndex: number;
  x: number;
  y: number;
}

function allocateTracks(lengths: number[]): Tracks {
  const offsets = new Int32Array(lengths.length + 1);
  lengths.forEach((length, track) => (offsets[track + 1] = offsets[track] + length));
  const observationCount = offsets[lengths.length];
  return {
    count: lengths.length,
    offsets,
    photoIndices: new Int32Array(observationCount),
    pixels: new Float32Array(observationCount * 2),
  };
}

/** Leaves out lists of fewer than two observations. */
export function packTracks(observationLists: Observation[][]): Tracks {
  const lists = observationLists.filter((list) => list.length >= 2);
  const tracks = allocateTracks(lists.map((list) => list.length));
  let observation = 0;
  for (const list of lists) {
    for (const { photoIndex, x, y } of list) {
      tracks.photoIndices[observation] = photoIndex;
      tracks.pixels[observation * 2] = x;
      tracks.pixels[observation * 2 + 1] = y;
      observation++;
    }
  }
  return tracks;
}

export function getTrackLength({ offsets }: Tracks, track: number): number {
  return offsets[track + 1] - offsets[track];
}

export function getObservation({ photoIndices, pixels }: Tracks, index: number): Observation {
  return { photoIndex: photoIndices[index], x: pixels[index * 2], y: pixels[index * 2 + 1] };
}

export function getObservations(tracks: Tracks, track: number): Observation[] {
  const observations: Observation[] = [];
  for (let index = tracks.offsets[track]; index < tracks.offsets[track + 1]; index++) {
    observations.push(getObservation(tracks, index));
  }
  return observations;
}

/** The number of observations in each photo. */
export function countObservations({ photoIndices }: Tracks, photoCount: number): Int32Array {
  const counts = new Int32Array(photoCount);
  for (const photoIndex of photoIndices) counts[photoIndex]++;
  return counts;
}

export function listTrackIndices(tracks: Tracks): number[] {
  return range(tracks.count);
}

export function selectTracks(tracks: Tracks, trackIndices: number[]): Tracks {
  return packTracks(trackIndices.map((track) => getObservations(tracks, track)));
}

/** Replaces each photo index `i` by `newIndices[i]`. */
export function renumberPhotos(tracks: Tracks, newIndices: number[]): Tracks {
  return { ...tracks, photoIndices: tracks.photoIndices.map((index) => newIndices[index]) };
}

export function concatenateTracks(parts: Tracks[]): Tracks {
  const tracks = allocateTracks(
    parts.flatMap((part) => listTrackIndices(part).map((track) => getTrackLength(part, track))),
  );
  let observationCount = 0;
  for (const part of parts) {
    tracks.photoIndices.set(part.photoIndices, observationCount);
    tracks.pixels.set(part.pixels, observationCount * 2);
    observationCount += part.photoIndices.length;
  }
  return tracks;
}

/** For each photo, the number of tracks that it shares with each photo of a lower index. */
export function countSharedTracks(tracks: Tracks, photoCount: number): Map<number, number>[] {
  const { offsets, photoIndices } = tracks;
  const sharedCounts = Array.from({ length: photoCount }, () => new Map<number, number>());
  for (let track = 0; track < tracks.count; track++) {
    for (let first = offsets[track]; first < offsets[track + 1]; first++) {
      for (let second = offsets[track]; second < first; second++) {
        const counts = sharedCounts[Math.max(photoIndices[first], photoIndices[second])];
        const lowerIndex = Math.min(photoIndices[first], photoIndices[second]);
        counts.set(lowerIndex, (counts.get(lowerIndex) ?? 0) + 1);
      }
    }
  }
  return sharedCounts;
}
