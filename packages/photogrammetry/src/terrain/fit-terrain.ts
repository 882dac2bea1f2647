import { calculateCauchyWeight } from "../numeric/robust-loss.ts";
import { createFlatTerrain, getTerrainHeightM, type Terrain } from "./terrain.ts";

interface Extent {
  westM: number;
  southM: number;
  widthM: number;
  lengthM: number;
}

/** Bounds memory when photos are spread thinly; the cells grow instead. */
const MAX_NODE_COUNT = 2_000_000;
const MARGIN_CELL_COUNT = 6;
const PASSES_PER_LEVEL = 3;
/** Cauchy scales, in cell sizes. The one above the surface is smaller, because trees are there. */
const LOSS_SCALE_ABOVE = 0.1;
const LOSS_SCALE_BELOW = 0.2;
/** Damps the correction of a node that few points support, in points. */
const NODE_DAMPING = 0.3;

function calculateExtent(points: Float64Array, marginM: number): Extent {
  let [westM, southM, eastM, northM] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let offset = 0; offset < points.length; offset += 3) {
    westM = Math.min(westM, points[offset] - marginM);
    eastM = Math.max(eastM, points[offset] + marginM);
    southM = Math.min(southM, points[offset + 1] - marginM);
    northM = Math.max(northM, points[offset + 1] + marginM);
  }
  return { westM, southM, widthM: eastM - westM, lengthM: northM - southM };
}

/** Each new node averages four nearby samples of `terrain`, which rounds off its creases. */
function resampleTerrain(terrain: Terrain, extent: Extent, cellSizeM: number): Terrain {
  const { westM, southM } = extent;
  const columnCount = Math.ceil(extent.widthM / cellSizeM) + 1;
  const rowCount = Math.ceil(extent.lengthM / cellSizeM) + 1;
  const sampleHeightM = (column: number, row: number): number =>
    getTerrainHeightM(terrain, {
      eastM: westM + column * cellSizeM,
      northM: southM + row * cellSizeM,
    });
  const heightsM: number[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const southSumM =
        sampleHeightM(column - 0.5, row - 0.5) + sampleHeightM(column + 0.5, row - 0.5);
      const northSumM =
        sampleHeightM(column - 0.5, row + 0.5) + sampleHeightM(column + 0.5, row + 0.5);
      heightsM.push((southSumM + northSumM) / 4);
    }
  }
  return { westM, southM, cellSizeM, columnCount, rowCount, heightsM };
}

/** Spreads each point's robustly weighted residual over the four nodes around it. */
function accumulateResiduals(
  terrain: Terrain,
  points: Float64Array,
  residualSumsM: Float64Array,
  weightSums: Float64Array,
): void {
  const { westM, southM, cellSizeM, columnCount } = terrain;
  for (let offset = 0; offset < points.length; offset += 3) {
    const eastM = points[offset];
    const northM = points[offset + 1];
    const residualM = points[offset + 2] - getTerrainHeightM(terrain, { eastM, northM });
    const weight = calculateCauchyWeight(
      residualM ** 2,
      (residualM > 0 ? LOSS_SCALE_ABOVE : LOSS_SCALE_BELOW) * cellSizeM,
    );
    const x = (eastM - westM) / cellSizeM;
    const y = (northM - southM) / cellSizeM;
    for (let corner = 0; corner < 4; corner++) {
      const column = Math.floor(x) + (corner & 1);
      const row = Math.floor(y) + (corner >> 1);
      const share = weight * (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      residualSumsM[row * columnCount + column] += share * residualM;
      weightSums[row * columnCount + column] += share;
    }
  }
}

/** Moves each node by the robust mean residual of the points in its four cells. */
function correctHeights(terrain: Terrain, points: Float64Array): void {
  const { heightsM } = terrain;
  const residualSumsM = new Float64Array(heightsM.length);
  const weightSums = new Float64Array(heightsM.length).fill(NODE_DAMPING);
  accumulateResiduals(terrain, points, residualSumsM, weightSums);
  for (let node = 0; node < heightsM.length; node++) {
    heightsM[node] += residualSumsM[node] / weightSums[node];
  }
}

/**
 * Fits a smooth surface to `points` (east, north and up of each) by multilevel approximation: a
 * coarse grid takes the overall shape, and each finer one the remaining residuals. Gaps such as
 * water keep the coarser shape, and isolated trees and roofs are outliers.
 */
export function fitTerrain(points: Float64Array, minCellSizeM: number): Terrain {
  if (points.length === 0) return createFlatTerrain(0);
  const extent = calculateExtent(points, MARGIN_CELL_COUNT * minCellSizeM);
  const cellSizeM = Math.max(
    minCellSizeM,
    Math.sqrt((extent.widthM * extent.lengthM) / MAX_NODE_COUNT),
  );
  const sortedHeightsM = points.filter((_, index) => index % 3 === 2).sort();
  let terrain = createFlatTerrain(sortedHeightsM[sortedHeightsM.length >> 1]);
  const topLevel = Math.floor(Math.log2(Math.max(extent.widthM, extent.lengthM) / cellSizeM)) - 1;
  for (let level = topLevel; level >= 0; level--) {
    terrain = resampleTerrain(terrain, extent, cellSizeM * 2 ** level);
    for (let pass = 0; pass < PASSES_PER_LEVEL; pass++) correctHeights(terrain, points);
  }
  return terrain;
}
