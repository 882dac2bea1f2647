import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { getTrackLength, listTrackIndices, selectTracks, type Tracks } from "./tracks.ts";

/**
 * Thins tracks for an adjustment. Longest first, a track is kept if it is among the first
 * `tracksPerCell` in some cell of some photo, so that every photo keeps an even cover.
 */
export function thinTracks(tracks: Tracks, cellSizePx: number, tracksPerCell: number): Tracks {
  const { offsets, photoIndices, pixels } = tracks;
  const cellsPerSide = Math.ceil(WORKING_LONG_SIDE_PX / cellSizePx);
  const countsByCell = new Map<number, number>();

  function claimCells(track: number): boolean {
    const cells: number[] = [];
    for (let index = offsets[track]; index < offsets[track + 1]; index++) {
      const column = Math.floor(pixels[index * 2] / cellSizePx);
      const row = Math.floor(pixels[index * 2 + 1] / cellSizePx);
      cells.push((photoIndices[index] * cellsPerSide + row) * cellsPerSide + column);
    }
    if (cells.every((cell) => (countsByCell.get(cell) ?? 0) >= tracksPerCell)) return false;
    for (const cell of cells) countsByCell.set(cell, (countsByCell.get(cell) ?? 0) + 1);
    return true;
  }

  const longestFirst = listTrackIndices(tracks).sort(
    (left, right) => getTrackLength(tracks, right) - getTrackLength(tracks, left),
  );
  return selectTracks(
    tracks,
    longestFirst.filter(claimCells).sort((left, right) => left - right),
  );
}
