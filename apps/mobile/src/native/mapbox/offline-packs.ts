import type { Bounds } from "@cropmap/geo";
import { offlineManager, StyleURL } from "@rnmapbox/maps";
import { isEqual } from "es-toolkit";
import type { BasemapPack } from "../../services/basemap.ts";
import { STALL_TIMEOUT_SECONDS, type StallTimer, startStallTimer } from "../stall-timer.ts";

const MIN_PACK_ZOOM = 11;
const MAX_PACK_ZOOM = 16;

type ProgressListener = Parameters<typeof offlineManager.subscribe>[1];
type ErrorListener = NonNullable<Parameters<typeof offlineManager.subscribe>[2]>;
type OfflinePack = Parameters<ProgressListener>[0];

/** `pack.bounds` changes its format once the pack is stored, so the metadata holds a copy. */
function getPackBounds(pack: OfflinePack): Bounds {
  return JSON.parse(pack.metadata.boundsJson);
}

async function describePack(pack: OfflinePack): Promise<BasemapPack> {
  // The library also lists a pack whose download failed before Mapbox stored it. It has no status.
  const status = await pack.status().catch(() => null);
  return {
    name: pack.name,
    bounds: getPackBounds(pack),
    // The percentage is null or NaN until Mapbox has counted the tiles.
    progressPct: status?.percentage || 0,
    byteCount: status?.completedResourceSize ?? 0,
  };
}

export async function listPacks(): Promise<BasemapPack[]> {
  return Promise.all((await offlineManager.getPacks()).map(describePack));
}

async function startDownload(
  name: string,
  bounds: Bounds,
  onStatus: ProgressListener,
  onError: ErrorListener,
): Promise<void> {
  const storedPack = await offlineManager.getPack(name);
  if (storedPack && isEqual(getPackBounds(storedPack), bounds)) {
    await offlineManager.subscribe(name, onStatus, onError);
    return storedPack.resume();
  }
  await offlineManager.deletePack(name);
  const [west, south, east, north] = bounds;
  return offlineManager.createPack(
    {
      name,
      styleURL: StyleURL.Satellite,
      bounds: [
        [east, north],
        [west, south],
      ],
      minZoom: MIN_PACK_ZOOM,
      maxZoom: MAX_PACK_ZOOM,
      metadata: { boundsJson: JSON.stringify(bounds) },
    },
    onStatus,
    onError,
  );
}

/** Mapbox sends no event for a pack whose tiles are all stored already. */
async function requireCompletePack(name: string): Promise<void> {
  const pack = await offlineManager.getPack(name);
  const status = await pack?.status();
  if (status?.percentage === 100) return;
  throw new Error(`Pack name=${name} made no progress for ${STALL_TIMEOUT_SECONDS} s`);
}

export async function downloadPack(name: string, bounds: Bounds): Promise<void> {
  let stallTimer: StallTimer | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      stallTimer = startStallTimer(() => resolve(requireCompletePack(name)));
      const handleStatus: ProgressListener = (_pack, status) => {
        stallTimer?.reportProgress();
        if (status.percentage === 100) resolve();
      };
      const handleError: ErrorListener = (_pack, { message }) =>
        reject(new Error(`Download of pack name=${name} failed: ${message}`));
      startDownload(name, bounds, handleStatus, handleError).catch(reject);
    });
  } finally {
    stallTimer?.stop();
    offlineManager.unsubscribe(name);
  }
}
