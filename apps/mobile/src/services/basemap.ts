import type { Bounds, TileCoordinate } from "@cropmap/geo";

export interface BasemapPack {
  name: string;
  bounds: Bounds;
  progressPct: number;
  byteCount: number;
}

export interface Basemap {
  /** True only when the provider rejects the access token; false when it is slow or unreachable. */
  isAccessRefused: () => Promise<boolean>;
  /** A 512 px satellite tile, for thumbnails that are drawn without a map view. */
  getTileUrl: (tile: TileCoordinate) => string;
  listPacks: () => Promise<BasemapPack[]>;
  /** Creates or resumes an offline pack, and resolves once it is complete. */
  downloadPack: (name: string, bounds: Bounds) => Promise<void>;
  deletePack: (name: string) => Promise<void>;
}
