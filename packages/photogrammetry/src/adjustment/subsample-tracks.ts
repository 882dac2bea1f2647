import { ascending } from "d3-array";
import { WORKING_LONG_SIDE_PX } from "../features/working-size.ts";
import { getTrackLength, listTrackIndices, selectTracks, type Tracks } from "./tracks.ts";

/**
 * Stratified subsampling. Longest first, a track is kept if it is among the first
 * `tracksPerCell` in some cell of some photo, so that every photo stays evenly covered.
 */
export function subsampleTracks(tracks: Tracks, cellSizePx: number, tracksPerCell: number): Tracks {
  const { offsets, photoIndices, pixels } = tracks;
  const cellsPerSide = Math.ceil(WORKING_LONG_SIDE_PX / cellSizePx);
  const countsByCell = new Map<number, number>();

  function listCells(track: number): number[] {
    const cells: number[] = [];
    for (let index = offsets[track]; index < offsets[track + 1]; index++) {
      const column = Math.floor(pixels[index * 2] / cellSizePx);
      const row = Math.floor(pixels[index * 2 + 1] / cellSizePx);
      cells.push((photoIndices[index] * cellsPerSide + row) * cellsPerSide + column);
    }
    return cells;
  }

  const longestFirst = listTrackIndices(tracks).sort(
    (left, right) => getTrackLength(tracks, right) - getTrackLength(tracks, left),
  );
  const keptIndices: number[] = [];
  for (const track of longestFirst) {
    const cells = listCells(track);
    if (cells.every((cell) => (countsByCell.get(cell) ?? 0) >= tracksPerCell)) continue;
    for (const cell of cells) countsByCell.set(cell, (countsByCell.get(cell) ?? 0) + 1);
    keptIndices.push(track);
  }
  return selectTracks(tracks, keptIndices.sort(ascending));
}
