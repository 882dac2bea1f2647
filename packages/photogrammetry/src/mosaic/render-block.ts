import type { TileCoordinate } from "@cropmap/geo";
import {
  createPyramidWriter,
  listRegionTiles,
  loadTileKernel,
  type TileKernel,
} from "../pyramid/index.ts";
import type { ArtifactStore, ReadPhoto } from "../store/index.ts";
import { createBandCompositor } from "./band-compositor.ts";
import { BLOCK_OVERVIEW_LEVEL_COUNT } from "./block-partition.ts";
import type { Compositor } from "./compositor.ts";
import type { MosaicBlock } from "./mosaic-block.ts";
import { blockArtifact, blockTilesArtifact, readMosaicPlan } from "./mosaic-plan.ts";
import { createRgbCompositor } from "./rgb-compositor.ts";
import { createTileMeshes, type TileMesh } from "./tile-mesh.ts";

export interface RenderedTile {
  tile: TileCoordinate;
  /** See `Compositor.sumBands`. */
  sumBands: (cellSizePx: number) => Float32Array;
}

export interface RenderBlockOptions {
  blockIndex: number;
  /** Holds the plan. */
  store: ArtifactStore;
  /** Receives the image tiles. Null encodes none. */
  orthomosaicStore: ArtifactStore | null;
  readPhoto: ReadPhoto;
  /** Called for each tile of the highest zoom level, before any lossy encoding. */
  onTile?: (renderedTile: RenderedTile) => void;
  onProgress?: (fraction: number) => void;
}

/** Sweeps along the block's longer side, which keeps few tiles unfinished at a time. */
function sortMeshesForSweep({ region }: MosaicBlock, meshes: TileMesh[]): TileMesh[] {
  const axis = region.width > region.height ? "x" : "y";
  return meshes.toSorted((a, b) => a.tile[axis] - b.tile[axis]);
}

/** Decodes each view once, and yields each tile as soon as its last view is drawn. */
async function* compositeTiles<Canvas>(
  compositor: Compositor<Canvas>,
  meshes: TileMesh[],
): AsyncGenerator<[TileCoordinate, Canvas]> {
  const meshesByView = Map.groupBy(meshes, ({ view }) => view);
  const lastViewByTile = new Map(
    [...meshesByView.values()].flat().map(({ tile, view }) => [tile, view]),
  );
  const canvases = new Map<TileCoordinate, Canvas>();
  for (const [view, viewMeshes] of meshesByView) {
    const drawMesh = await compositor.loadView(view, viewMeshes);
    for (const mesh of viewMeshes) {
      const canvas = canvases.get(mesh.tile) ?? compositor.canvasPool.acquire();
      canvases.set(mesh.tile, canvas);
      drawMesh(mesh, canvas);
      if (lastViewByTile.get(mesh.tile) !== view) continue;
      canvases.delete(mesh.tile);
      yield [mesh.tile, canvas];
    }
  }
}

async function renderTiles<Canvas>(
  compositor: Compositor<Canvas>,
  kernel: TileKernel,
  block: MosaicBlock,
  { blockIndex, store, orthomosaicStore, onTile, onProgress }: RenderBlockOptions,
): Promise<void> {
  const meshes = listRegionTiles(block.region).flatMap((tile) =>
    createTileMeshes(block, tile, compositor.featherCost),
  );
  const baseTiles = [...new Set(meshes.map(({ tile }) => tile))];
  const minZoom = block.region.z - BLOCK_OVERVIEW_LEVEL_COUNT;
  const writer =
    orthomosaicStore &&
    createPyramidWriter({ kernel, store: orthomosaicStore, baseTiles, minZoom });

  const sortedMeshes = sortMeshesForSweep(block, meshes);
  let finishedCount = 0;
  for await (const [tile, canvas] of compositeTiles(compositor, sortedMeshes)) {
    onTile?.({ tile, sumBands: (cellSizePx) => compositor.sumBands(canvas, cellSizePx) });
    if (writer) await writer.addTile(tile, compositor.convertToRgba(canvas));
    compositor.canvasPool.release(canvas);
    finishedCount += 1;
    onProgress?.(finishedCount / baseTiles.length);
  }
  if (writer) await blockTilesArtifact.write(store, blockIndex, await writer.close());
}

/** Renders one block of a planned mosaic, with its first overview levels. */
export async function renderMosaicBlock(options: RenderBlockOptions): Promise<void> {
  const { blockIndex, store, readPhoto } = options;
  const { source } = await readMosaicPlan(store);
  const block = await blockArtifact.read(store, blockIndex);
  const kernel = loadTileKernel();
  return source.type === "rgb"
    ? renderTiles(createRgbCompositor(kernel, block.views, readPhoto), kernel, block, options)
    : renderTiles(createBandCompositor(kernel, source, readPhoto), kernel, block, options);
}
