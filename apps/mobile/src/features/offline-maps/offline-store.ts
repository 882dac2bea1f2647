import type { Product } from "@cropmap/contracts/product";
import { and, desc, eq } from "drizzle-orm";
import type { Executor } from "../../database/database.ts";
import { missions } from "../../database/schema/missions.ts";
import {
  type DownloadLevel,
  offlineProducts,
  type OfflineRequest,
  offlineRequests,
} from "../../database/schema/offline-maps.ts";
import { products } from "../../database/schema/products.ts";

/** A product that has files, and its state on this device. */
export interface OfflineMap {
  product: Product;
  request: OfflineRequest | null;
  /** Null until the manifest has been read. */
  levels: DownloadLevel[] | null;
  savedByteCount: number;
}

export const OFFLINE_MAP_TABLES = [products, missions, offlineRequests, offlineProducts];

export function hasMap({ status, stats }: Product): boolean {
  return status === "ready" && !stats.noResultReason;
}

/** The maps of one field, or of all fields. The newest flight comes first. */
export async function readOfflineMaps(executor: Executor, fieldId?: string): Promise<OfflineMap[]> {
  const rows = await executor
    .select({ product: products, request: offlineRequests, download: offlineProducts })
    .from(products)
    .innerJoin(missions, eq(missions.id, products.missionId))
    .leftJoin(offlineRequests, eq(offlineRequests.missionId, missions.id))
    .leftJoin(offlineProducts, eq(offlineProducts.productId, products.id))
    .where(and(eq(products.status, "ready"), fieldId ? eq(products.fieldId, fieldId) : undefined))
    .orderBy(desc(missions.flownAt), desc(products.createdAt));
  return rows
    .filter(({ product }) => hasMap(product))
    .map(({ product, request, download }) => ({
      product,
      request,
      levels: download?.levels ?? null,
      savedByteCount: download?.savedByteCount ?? 0,
    }));
}

/** The highest zoom level of which every tile is saved, or null if there is none. */
export function getSavedMaxZoom({ levels, savedByteCount }: OfflineMap): number | null {
  const savedTileLevels = (levels ?? []).filter(
    ({ content, endByteCount }) => content === "tiles" && endByteCount <= savedByteCount,
  );
  return savedTileLevels.at(-1)?.zoom ?? null;
}

/** Null until the manifest has been read. */
export function getTotalByteCount({ levels }: OfflineMap): number | null {
  return levels && (levels.at(-1)?.endByteCount ?? 0);
}

export async function saveOfflineRequest(
  executor: Executor,
  request: OfflineRequest,
): Promise<void> {
  await executor
    .insert(offlineRequests)
    .values(request)
    .onConflictDoUpdate({ target: offlineRequests.missionId, set: request });
}

export async function saveDownloadLevels(
  executor: Executor,
  productId: string,
  levels: DownloadLevel[],
): Promise<void> {
  await executor
    .insert(offlineProducts)
    .values({ productId, levels, savedByteCount: 0 })
    .onConflictDoNothing();
}

export async function saveProgress(
  executor: Executor,
  productId: string,
  savedByteCount: number,
): Promise<void> {
  await executor
    .update(offlineProducts)
    .set({ savedByteCount })
    .where(eq(offlineProducts.productId, productId));
}

export async function hasProduct(executor: Executor, productId: string): Promise<boolean> {
  const rows = await executor
    .select({ id: products.id })
    .from(products)
    .where(eq(products.id, productId));
  return rows.length > 0;
}
