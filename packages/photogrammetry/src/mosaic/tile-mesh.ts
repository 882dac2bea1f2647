import {
  createLocalProjection,
  TILE_SIZE_PX,
  type TileCoordinate,
  unprojectWorldPixel,
} from "@cropmap/geo";
import { getTerrainPoint, projectPoint, type WorldPoint } from "../camera/index.ts";
import { areRegionsOverlapping, getTileRegion } from "../pyramid/index.ts";
import type { MosaicBlock, MosaicView } from "./mosaic-block.ts";
import { calculateViewCost } from "./view-cost.ts";

export const MESH_CELL_SIZE_PX = 32;
export const MESH_NODES_PER_SIDE = TILE_SIZE_PX / MESH_CELL_SIZE_PX + 1;
export const MESH_NODE_COUNT = MESH_NODES_PER_SIDE * MESH_NODES_PER_SIDE;

/**
 * How one view contributes to one tile, at nodes in row-major order. A node lies on the center of
 * its cell's first pixel. Its values depend on its position alone, so tiles and blocks join exactly.
 */
export interface TileMesh {
  tile: TileCoordinate;
  view: MosaicView;
  /** Position in the photo. NaN where the camera cannot project the node. */
  xs: Float32Array;
  ys: Float32Array;
  /** The weights of all views add up to 1 at each covered node. */
  weights: Float32Array;
}

function listNodePoints({ origin, terrain }: MosaicBlock, tile: TileCoordinate): WorldPoint[] {
  const projection = createLocalProjection(origin);
  const { left, top } = getTileRegion(tile);
  // Web Mercator is separable: the diagonal gives each row's latitude and each column's longitude.
  const diagonal = Array.from({ length: MESH_NODES_PER_SIDE }, (_, index) => {
    const offsetPx = index * MESH_CELL_SIZE_PX + 0.5;
    return unprojectWorldPixel({ x: left + offsetPx, y: top + offsetPx }, tile.z);
  });
  return diagonal.flatMap(({ lat }) =>
    diagonal.map(({ lng }) => getTerrainPoint(terrain, projection.toLocal({ lat, lng }))),
  );
}

function projectNodes(
  view: MosaicView,
  points: WorldPoint[],
): { xs: Float32Array; ys: Float32Array; costs: Float32Array } {
  const xs = new Float32Array(MESH_NODE_COUNT).fill(NaN);
  const ys = new Float32Array(MESH_NODE_COUNT).fill(NaN);
  const costs = new Float32Array(MESH_NODE_COUNT).fill(Infinity);
  for (let node = 0; node < MESH_NODE_COUNT; node++) {
    const pixel = projectPoint(view.camera, points[node]);
    if (!pixel) continue;
    xs[node] = pixel.x;
    ys[node] = pixel.y;
    costs[node] = calculateViewCost(view, points[node], pixel);
  }
  return { xs, ys, costs };
}

/** Feathering: a view's weight falls linearly to 0 as its cost rises `featherCost` above the best. */
function calculateWeights(costLists: Float32Array[], featherCost: number): Float32Array[] {
  const weightLists = costLists.map(() => new Float32Array(MESH_NODE_COUNT));
  for (let node = 0; node < MESH_NODE_COUNT; node++) {
    let costLimit = Infinity;
    for (const costs of costLists) costLimit = Math.min(costLimit, costs[node] + featherCost);
    if (costLimit === Infinity) continue;
    let total = 0;
    for (const costs of costLists) total += Math.max(0, costLimit - costs[node]);
    for (let index = 0; index < costLists.length; index++) {
      weightLists[index][node] = Math.max(0, costLimit - costLists[index][node]) / total;
    }
  }
  return weightLists;
}

/** One mesh for each view that contributes to `tile`. */
export function createTileMeshes(
  block: MosaicBlock,
  tile: TileCoordinate,
  featherCost: number,
): TileMesh[] {
  const tileRegion = getTileRegion(tile);
  const views = block.views.filter(({ region }) => areRegionsOverlapping(region, tileRegion));
  if (views.length === 0) return [];
  const points = listNodePoints(block, tile);
  const projections = views.map((view) => projectNodes(view, points));
  const weightLists = calculateWeights(
    projections.map(({ costs }) => costs),
    featherCost,
  );
  return projections
    .map(({ xs, ys }, index) => ({ tile, view: views[index], xs, ys, weights: weightLists[index] }))
    .filter(({ weights }) => weights.some((weight) => weight > 0));
}
