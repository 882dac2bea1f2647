import type { TileEntry } from "@cropmap/contracts/tile-manifest";
import type { TileCoordinate } from "@cropmap/geo";
import type { ArtifactStore } from "../store/index.ts";
import { getParentTile, getQuadrantPixelIndex } from "./pixel-region.ts";
import { getTileKey } from "./pyramid-store.ts";
import { encodeJpegTile, encodeWebpTile } from "./tile-codec.ts";
import { TILE_PIXEL_COUNT, type TileKernel } from "./tile-kernel.ts";

/** Concurrent writes hide the latency of an object store. */
const WRITE_BATCH_SIZE = 32;

export interface PyramidWriterOptions {
  kernel: TileKernel;
  store: ArtifactStore;
  /** Every tile that will be added. All have the same zoom level. */
  baseTiles: TileCoordinate[];
  minZoom: number;
}

/** `rgba` must be in the kernel's memory. Await each call before the next. */
export interface PyramidWriter {
  addTile: (tile: TileCoordinate, rgba: Uint8Array) => Promise<void>;
  /** Adds a base tile that is stored already to the overviews only. */
  addStoredTile: (tile: TileCoordinate, rgba: Uint8Array) => Promise<void>;
  /** Completes the writes, and lists the tiles written. */
  close: () => Promise<TileEntry[]>;
}

interface Overview {
  pendingChildCount: number;
  rgba: Uint8Array | null;
}

function planOverviews(baseTiles: TileCoordinate[], minZoom: number): Map<string, Overview> {
  const overviews = new Map<string, Overview>();
  function registerChild(tile: TileCoordinate): void {
    if (tile.z <= minZoom) return;
    const parent = getParentTile(tile);
    const overview = overviews.get(getTileKey(parent));
    if (overview) {
      overview.pendingChildCount++;
    } else {
      overviews.set(getTileKey(parent), { pendingChildCount: 1, rgba: null });
      registerChild(parent);
    }
  }
  baseTiles.forEach(registerChild);
  return overviews;
}

/** Encodes tiles as they arrive, and each overview as soon as its last child has arrived. */
export function createPyramidWriter(options: PyramidWriterOptions): PyramidWriter {
  const { kernel, store } = options;
  const overviews = planOverviews(options.baseTiles, options.minZoom);
  const rgb = kernel.allocateArray(Uint8Array, TILE_PIXEL_COUNT * 3);
  const entries: TileEntry[] = [];
  const queuedWrites: { key: string; bytes: Uint8Array }[] = [];

  async function flushWrites(): Promise<void> {
    await Promise.all(queuedWrites.splice(0).map(({ key, bytes }) => store.write(key, bytes)));
  }

  async function encodeTile(rgba: Uint8Array): Promise<Uint8Array | null> {
    const transparentCount = kernel.functions.normalizeAlpha(rgba.byteOffset);
    if (transparentCount === TILE_PIXEL_COUNT) return null;
    if (transparentCount > 0) return encodeWebpTile(rgba);
    kernel.functions.removeAlpha(rgba.byteOffset, rgb.byteOffset);
    return encodeJpegTile(rgb);
  }

  async function addTile(tile: TileCoordinate, rgba: Uint8Array): Promise<void> {
    const bytes = await encodeTile(rgba);
    if (bytes) {
      entries.push({ ...tile, byteCount: bytes.length });
      queuedWrites.push({ key: getTileKey(tile), bytes });
    }
    if (queuedWrites.length >= WRITE_BATCH_SIZE) await flushWrites();
    await addStoredTile(tile, rgba);
  }

  async function addStoredTile(tile: TileCoordinate, rgba: Uint8Array): Promise<void> {
    const parent = getParentTile(tile);
    const overview = overviews.get(getTileKey(parent));
    if (!overview) return;
    overview.rgba ??= kernel.tilePool.acquire();
    const quadrantPointer = overview.rgba.byteOffset + getQuadrantPixelIndex(tile) * 4;
    kernel.functions.downsampleTile(rgba.byteOffset, quadrantPointer);
    overview.pendingChildCount--;
    if (overview.pendingChildCount > 0) return;
    await addTile(parent, overview.rgba);
    kernel.tilePool.release(overview.rgba);
  }

  async function close(): Promise<TileEntry[]> {
    await flushWrites();
    return entries;
  }

  return { addTile, addStoredTile, close };
}
