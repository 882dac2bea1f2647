import { listTilesInBounds } from "@cropmap/geo";
import type { Basemap, BasemapPack } from "../../src/services/basemap.ts";
import type { SimulatedDevice } from "./simulated-device.ts";

const PACK_ZOOM = 16;
const TILE_BYTE_COUNT = 90_000;

/** Lists packs with a plausible size, in memory, and downloads nothing. */
export function createSimulatedBasemap(device: SimulatedDevice, serverUrl: string): Basemap {
  const packs = new Map<string, BasemapPack>();
  return {
    isAccessRefused: async () => device.getConditions().isBasemapRefused,
    getTileUrl: ({ z, x, y }) => `${serverUrl}/dev/basemap/${z}/${x}/${y}`,
    listPacks: async () => [...packs.values()],
    async downloadPack(name, bounds) {
      const byteCount = listTilesInBounds(bounds, PACK_ZOOM).length * TILE_BYTE_COUNT;
      packs.set(name, { name, bounds, progressPct: 100, byteCount });
    },
    async deletePack(name) {
      packs.delete(name);
    },
  };
}
