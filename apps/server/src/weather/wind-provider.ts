import type { WindRecord } from "@cropmap/contracts/wind";
import type { LatLng } from "@cropmap/geo";
import { LRUCache } from "lru-cache";

export interface WindProvider {
  /** Hourly records, starting at the current hour. */
  fetchForecast: (position: LatLng) => Promise<WindRecord[]>;
}

/** About 5 km, which is no finer than most forecast models. */
const CACHE_CELLS_PER_DEGREE = 20;
const CACHE_TTL_MILLIS = 15 * 60_000;
const MAX_CACHED_CELL_COUNT = 2000;

function roundToCell(degrees: number): number {
  return Math.round(degrees * CACHE_CELLS_PER_DEGREE) / CACHE_CELLS_PER_DEGREE;
}

/** Nearby and concurrent requests share one provider request. Failures are not cached. */
export function createCachedWindProvider(provider: WindProvider): WindProvider {
  const cache = new LRUCache<string, WindRecord[], LatLng>({
    max: MAX_CACHED_CELL_COUNT,
    ttl: CACHE_TTL_MILLIS,
    fetchMethod: (_key, _staleValue, { context }) => provider.fetchForecast(context),
  });
  return {
    fetchForecast(position) {
      const cell = { lat: roundToCell(position.lat), lng: roundToCell(position.lng) };
      return cache.forceFetch(`${cell.lat},${cell.lng}`, { context: cell });
    },
  };
}
