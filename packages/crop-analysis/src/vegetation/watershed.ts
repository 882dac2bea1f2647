import { DisjointSets } from "@cropmap/photogrammetry/numeric";
import { GREENNESS_LEVEL_COUNT, type GreennessMap } from "./greenness-map.ts";

/** Two basins merge where their saddle reaches this fraction of the lower peak. */
const MIN_SADDLE_RATIO = 0.45;
const SOIL_LABEL = 0;

/** The cells whose steepest ascent ends at one peak share a label, which indexes `peaks`. */
interface Basins {
  labels: Int32Array;
  peaks: number[];
}

function listCellsAbove({ greenness }: GreennessMap, threshold: number): Int32Array {
  const cells = new Int32Array(greenness.length);
  let count = 0;
  for (let cell = 0; cell < greenness.length; cell++) {
    if (greenness[cell] >= threshold) cells[count++] = cell;
  }
  return cells.subarray(0, count);
}

/** The greenest of `cell` and its four neighbors. */
function findAscentCell({ width, greenness }: GreennessMap, cell: number): number {
  const column = cell % width;
  let best = cell;
  if (column > 0 && greenness[cell - 1] > greenness[best]) best = cell - 1;
  if (column < width - 1 && greenness[cell + 1] > greenness[best]) best = cell + 1;
  if (cell >= width && greenness[cell - width] > greenness[best]) best = cell - width;
  if (cell + width < greenness.length && greenness[cell + width] > greenness[best])
    best = cell + width;
  return best;
}

/** The recursion ends because greenness rises strictly with each step. */
function labelCell(map: GreennessMap, basins: Basins, cell: number): number {
  const { labels, peaks } = basins;
  if (labels[cell] !== SOIL_LABEL) return labels[cell];
  const ascentCell = findAscentCell(map, cell);
  if (ascentCell === cell) {
    labels[cell] = peaks.length;
    peaks.push(map.greenness[cell]);
  } else {
    labels[cell] = labelCell(map, basins, ascentCell);
  }
  return labels[cell];
}

/** Flat pairs of adjacent labels, bucketed by the greenness of their saddle. */
function listSaddles(
  { width, greenness }: GreennessMap,
  { labels }: Basins,
  cells: Int32Array,
): number[][] {
  const pairsByLevel = Array.from({ length: GREENNESS_LEVEL_COUNT }, (): number[] => []);
  function addSaddle(cell: number, neighbor: number): void {
    if (labels[neighbor] === labels[cell] || labels[neighbor] === SOIL_LABEL) return;
    pairsByLevel[Math.round(Math.min(greenness[cell], greenness[neighbor]))].push(
      labels[cell],
      labels[neighbor],
    );
  }
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    if (cell % width > 0) addSaddle(cell, cell - 1);
    if (cell >= width) addSaddle(cell, cell - width);
  }
  return pairsByLevel;
}

/** The root of each set has its highest peak. */
function mergeShallowBasins({ peaks }: Basins, pairsByLevel: number[][]): DisjointSets {
  const sets = new DisjointSets(peaks.length);
  for (let level = GREENNESS_LEVEL_COUNT - 1; level >= 0; level--) {
    const pairs = pairsByLevel[level];
    for (let index = 0; index < pairs.length; index += 2) {
      const first = sets.findRoot(pairs[index]);
      const second = sets.findRoot(pairs[index + 1]);
      if (first === second || level < MIN_SADDLE_RATIO * Math.min(peaks[first], peaks[second]))
        continue;
      if (peaks[first] < peaks[second]) sets.joinSets(second, first);
      else sets.joinSets(first, second);
    }
  }
  return sets;
}

/** Counting sort of `cells` by the root of their label. */
function groupCellsByBasin(
  { labels, peaks }: Basins,
  sets: DisjointSets,
  cells: Int32Array,
): Int32Array[] {
  const roots = new Int32Array(peaks.length).map((_, label) => sets.findRoot(label));
  const counts = new Int32Array(roots.length);
  for (let index = 0; index < cells.length; index++) counts[roots[labels[cells[index]]]]++;

  const sortedCells = new Int32Array(cells.length);
  const offsets = new Int32Array(roots.length + 1);
  const groups: Int32Array[] = [];
  for (let root = 0; root < roots.length; root++) {
    offsets[root + 1] = offsets[root] + counts[root];
    if (counts[root] > 0) groups.push(sortedCells.subarray(offsets[root], offsets[root + 1]));
  }
  for (let index = 0; index < cells.length; index++) {
    sortedCells[offsets[roots[labels[cells[index]]]]++] = cells[index];
  }
  return groups;
}

/**
 * Watershed by steepest ascent over the cells above `threshold`, which separates plants that touch
 * only at faint edges. Returns the cells of each basin.
 */
export function findBasins(map: GreennessMap, threshold: number): Int32Array[] {
  const cells = listCellsAbove(map, threshold);
  const basins: Basins = { labels: new Int32Array(map.greenness.length), peaks: [0] };
  for (let index = 0; index < cells.length; index++) labelCell(map, basins, cells[index]);
  const sets = mergeShallowBasins(basins, listSaddles(map, basins, cells));
  return groupCellsByBasin(basins, sets, cells);
}
