import type { Product, ProductType } from "@cropmap/contracts/product";
import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { hasMap } from "../../offline-maps/offline-store.ts";
import { useOfflineQueue } from "../../offline-maps/OfflineMapsProvider.tsx";
import { type LayerData, readLayerData } from "./layer-data.ts";
import { PRODUCT_FILE_QUERY_OPTIONS } from "./product-file-query.ts";

/** A type without a map has no entry. */
export type LayerQueries = Partial<Record<ProductType, UseQueryResult<LayerData>>>;

/** Loads every layer of the flight, so that switching is immediate. */
export function useLayerQueries(flightProducts: Product[]): LayerQueries {
  const { files } = useOfflineQueue();
  const mapProducts = flightProducts.filter(hasMap);
  const queries = useQueries({
    queries: mapProducts.map((product) => ({
      ...PRODUCT_FILE_QUERY_OPTIONS,
      queryKey: ["layer-data", product.id],
      queryFn: () => readLayerData(files, product),
    })),
  });
  return Object.fromEntries(mapProducts.map(({ type }, index) => [type, queries[index]]));
}
