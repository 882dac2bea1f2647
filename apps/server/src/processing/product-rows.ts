import type { Product, ProductType } from "@cropmap/contracts/product";
import { getPolygonBounds } from "@cropmap/geo";
import { eq } from "drizzle-orm";
import type { Transaction } from "../database/database.ts";
import { missions } from "../database/schema/missions.ts";
import { products } from "../database/schema/products.ts";
import type { AccountTransaction } from "../sync/change-feed.ts";
import type { RunTransaction } from "./run.ts";
import type { ProductIds } from "./task.ts";

export type ProductDraft = Pick<Product, "type" | "stats">;

export function listMissionProducts(
  transaction: Transaction,
  missionId: string,
): Promise<Product[]> {
  return transaction.select().from(products).where(eq(products.missionId, missionId));
}

export async function listRunProducts(
  { transaction, run }: RunTransaction,
  types: readonly ProductType[],
): Promise<Product[]> {
  const missionProducts = await listMissionProducts(transaction, run.missionId);
  return missionProducts.filter(
    ({ id, type }) => types.includes(type) && run.productIds[type] === id,
  );
}

export async function insertQueuedProducts(
  { transaction, userId, recordChanges }: AccountTransaction,
  missionId: string,
  drafts: ProductDraft[],
): Promise<ProductIds> {
  if (drafts.length === 0) return {};
  const [{ fieldId, boundary }] = await transaction
    .select({ fieldId: missions.fieldId, boundary: missions.boundary })
    .from(missions)
    .where(eq(missions.id, missionId));
  const commonValues = {
    userId,
    missionId,
    fieldId,
    status: "queued" as const,
    bounds: getPolygonBounds(boundary),
    createdAt: new Date().toISOString(),
  };
  const rows = await transaction
    .insert(products)
    .values(drafts.map(({ type, stats }) => ({ ...commonValues, type, stats })))
    .returning({ id: products.id, type: products.type });
  const productIds = Object.fromEntries(rows.map(({ type, id }) => [type, id]));
  await recordChanges("product", Object.values(productIds));
  return productIds;
}

export async function updateProduct(
  { transaction, recordChanges }: AccountTransaction,
  productId: string,
  values: Partial<Product>,
): Promise<void> {
  await transaction.update(products).set(values).where(eq(products.id, productId));
  await recordChanges("product", [productId]);
}
