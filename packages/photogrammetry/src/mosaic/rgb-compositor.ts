import { max } from "d3-array";
import sharp, { type Region } from "sharp";
import { interpolateGain } from "../exposure/index.ts";
import { TILE_PIXEL_COUNT, type TileKernel } from "../pyramid/index.ts";
import type { ReadPhoto } from "../store/index.ts";
import { BAND_SUM_STRIDE, type Compositor } from "./compositor.ts";
import type { MosaicView } from "./mosaic-block.ts";
import { MESH_NODE_COUNT, type TileMesh } from "./tile-mesh.ts";

/** Blends over about 2 % of the flight height: wider seams would double plants and branches. */
const FEATHER_COST = 0.01;

/** The layout of a mesh node in kernels/tiles.ts. */
const NODE_FLOAT_COUNT = 8;
const GAIN_INDEX = 4;
const ALPHA_CHANNEL = 3;

/** The part of the photo that `meshes` read. A JPEG is decoded only down to its last row. */
function findUsedRegion({ camera, edgeMarginPx }: MosaicView, meshes: TileMesh[]): Region {
  const { widthPx, heightPx } = camera.lens;
  let [minX, minY, maxX, maxY] = [widthPx, heightPx, 0, 0];
  for (const { xs, ys, weights } of meshes) {
    for (let node = 0; node < MESH_NODE_COUNT; node++) {
      if (weights[node] === 0) continue;
      minX = Math.min(minX, xs[node]);
      minY = Math.min(minY, ys[node]);
      maxX = Math.max(maxX, xs[node]);
      maxY = Math.max(maxY, ys[node]);
    }
  }
  const left = Math.max(Math.floor(minX - edgeMarginPx), 0);
  const top = Math.max(Math.floor(minY - edgeMarginPx), 0);
  const width = Math.min(Math.ceil(maxX + edgeMarginPx), widthPx) - left;
  return { left, top, width, height: Math.min(Math.ceil(maxY + edgeMarginPx), heightPx) - top };
}

function packMesh({ view, xs, ys, weights }: TileMesh, region: Region, nodes: Float32Array): void {
  const { gainGrid, camera } = view;
  nodes.fill(0);
  for (let node = 0; node < MESH_NODE_COUNT; node++) {
    const offset = node * NODE_FLOAT_COUNT;
    // The kernel puts pixel centers at whole coordinates.
    nodes[offset] = xs[node] - region.left - 0.5;
    nodes[offset + 1] = ys[node] - region.top - 0.5;
    if (weights[node] === 0) continue;
    const u = xs[node] / camera.lens.widthPx;
    const v = ys[node] / camera.lens.heightPx;
    for (let channel = 0; channel < ALPHA_CHANNEL; channel++) {
      const gain = gainGrid ? interpolateGain(gainGrid[channel], u, v) : 1;
      nodes[offset + GAIN_INDEX + channel] = gain * weights[node];
    }
    nodes[offset + GAIN_INDEX + ALPHA_CHANNEL] = weights[node];
  }
}

/** Blends exposure-balanced color photos into 8-bit RGBA tiles. */
export function createRgbCompositor(
  kernel: TileKernel,
  views: MosaicView[],
  readPhoto: ReadPhoto,
): Compositor<Uint8Array> {
  const maxPixelCount = max(views, ({ camera }) => camera.lens.widthPx * camera.lens.heightPx) ?? 0;
  const photo = kernel.allocateArray(Uint8Array, maxPixelCount * 3);
  const nodes = kernel.allocateArray(Float32Array, MESH_NODE_COUNT * NODE_FLOAT_COUNT);
  const sums = kernel.allocateArray(Float32Array, TILE_PIXEL_COUNT * BAND_SUM_STRIDE);
  const { warpPhoto, sumCells } = kernel.functions;

  return {
    featherCost: FEATHER_COST,
    canvasPool: kernel.tilePool,
    async loadView(view, meshes) {
      const region = findUsedRegion(view, meshes);
      const image = sharp(await readPhoto(view.photoId), { failOn: "none", ignoreIcc: true });
      photo.set(await image.extract(region).removeAlpha().raw().toBuffer());
      return (mesh, tile) => {
        packMesh(mesh, region, nodes);
        warpPhoto(photo.byteOffset, region.width, region.height, nodes.byteOffset, tile.byteOffset);
      };
    },
    sumBands(tile, cellSizePx) {
      sumCells(tile.byteOffset, cellSizePx, sums.byteOffset);
      return sums;
    },
    convertToRgba: (tile) => tile,
  };
}
