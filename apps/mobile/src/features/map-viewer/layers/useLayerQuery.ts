import type { Product } from "@cropmap/contracts/product";
import { useQueries, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { hasMap } from "../../offline-maps/offline-store.ts";
import { useOfflineQueue } from "../../offline-maps/OfflineMapsProvider.tsx";
import { type LayerData, readLayerData } from "./layer-data.ts";

const RETRY_INTERVAL_MILLIS = 5000;

/** Loads every layer of the flight, so that switching is immediate. Undefined without a map. */
export function useLayerQuery(
  flightProducts: Product[],
  shownProduct: Product | undefined,
): UseQueryResult<LayerData> | undefined {
  const { files } = useOfflineQueue();
  const mapProducts = flightProducts.filter(hasMap);
  const queries = useQueries({
    queries: mapProducts.map((product): UseQueryOptions<LayerData> => ({
      queryKey: ["layer-data", product.id],
      queryFn: () => readLayerData(files, product),
      structuralSharing: false,
      staleTime: Infinity,
      gcTime: 0,
      retry: false,
      refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MILLIS,
    })),
  });
  return queries.find((_, index) => mapProducts[index] === shownProduct);
}
