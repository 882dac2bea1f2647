import type { Product } from "@cropmap/contracts/product";
import { getProductFileUrl, getTileTemplatePath } from "@cropmap/contracts/product-files";
import { useMemo } from "react";
import type { Account } from "../../account/account.ts";
import { useAccount } from "../../account/AccountContext.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";
import type { RasterSource } from "../../services/map-view.ts";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { getSavedMaxZoom, hasMap, OFFLINE_MAP_TABLES, readOfflineMaps } from "./offline-store.ts";
import { getProductFileDirectory } from "./product-files.ts";

export interface TileLayer {
  /** A product without tiles gives no source. */
  product: Product | undefined;
  tileDirectory: string;
  opacity: number;
}

interface TileAvailability {
  savedMaxZoom: number | null;
  isOnline: boolean;
}

/** The server's tiles are drawn above the saved ones, which stay visible if its requests fail. */
function createTileSources(
  account: Account,
  { product, tileDirectory, opacity }: TileLayer & { product: Product },
  { savedMaxZoom, isOnline }: TileAvailability,
): RasterSource[] {
  const { minZoom, maxZoom } = product.stats;
  if (!hasMap(product) || minZoom === undefined || maxZoom === undefined) return [];
  const templatePath = getTileTemplatePath(tileDirectory);
  const localTemplatePath = `${getProductFileDirectory(account, product.id)}/${templatePath}`;
  const firstUnsavedZoom = savedMaxZoom === null ? minZoom : savedMaxZoom + 1;
  const common = { type: "raster", bounds: product.bounds, opacity } as const;
  const savedSource = {
    ...common,
    id: `${product.id}/${tileDirectory}/saved-below-${firstUnsavedZoom}`,
    tileUrlTemplate: account.fileSystem.getTileUrlTemplate(localTemplatePath),
    minZoom,
    maxZoom: firstUnsavedZoom - 1,
  };
  const serverSource = {
    ...common,
    id: `${product.id}/${tileDirectory}/server-from-${firstUnsavedZoom}`,
    tileUrlTemplate: account.api.getUrl(getProductFileUrl(product.id, templatePath)),
    minZoom: firstUnsavedZoom,
    maxZoom,
  };
  const sources = isOnline ? [savedSource, serverSource] : [savedSource];
  return sources.filter((source) => source.minZoom <= source.maxZoom);
}

/** By product ID. Changes only when a whole zoom level has been saved or removed. */
export function useSavedMaxZooms(fieldId: string): Record<string, number | null> | undefined {
  return useDatabaseQuery({
    queryKey: ["saved-max-zooms", fieldId],
    tables: OFFLINE_MAP_TABLES,
    async read(database) {
      const maps = await readOfflineMaps(database, fieldId);
      return Object.fromEntries(maps.map((map) => [map.product.id, getSavedMaxZoom(map)]));
    },
  }).data;
}

export function useTileSources(
  fieldId: string,
  { product, tileDirectory, opacity }: TileLayer,
): RasterSource[] {
  const account = useAccount();
  const isOnline = useNetworkStatus() !== "offline";
  const savedMaxZooms = useSavedMaxZooms(fieldId);
  return useMemo(() => {
    if (!product || !savedMaxZooms) return [];
    const availability = { savedMaxZoom: savedMaxZooms[product.id] ?? null, isOnline };
    return createTileSources(account, { product, tileDirectory, opacity }, availability);
  }, [account, product, tileDirectory, opacity, savedMaxZooms, isOnline]);
}
