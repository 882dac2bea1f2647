import { getProductFileUrl, getTileTemplatePath } from "@cropmap/contracts/product-files";
import type { WeedLocation } from "@cropmap/contracts/weeds";
import { eq, sql } from "drizzle-orm";
import type { Transaction } from "../database/database.ts";
import { fields } from "../database/schema/fields.ts";
import { weedPoints } from "../database/schema/weed-points.ts";
import { listRunProducts, updateProduct } from "./product-rows.ts";
import type { RunTransaction } from "./run.ts";
import type { FinishedProduct } from "./task.ts";

/** One JSON parameter, because a statement takes at most 65,535 parameters. */
async function insertWeedPoints(
  transaction: Transaction,
  productId: string,
  locations: WeedLocation[],
): Promise<void> {
  await transaction.execute(sql`
    insert into ${weedPoints} (product_id, lat, lng, area_m2)
    select ${productId}, lat, lng, "areaM2"
    from json_to_recordset(${JSON.stringify(locations)}) as (lat float8, lng float8, "areaM2" float8)`);
}

/** Marks a product whose files are all stored as ready, and refreshes its field. */
export async function publishProduct(
  runTransaction: RunTransaction,
  { type, bounds, stats, tileDirectory, weedLocations }: FinishedProduct,
): Promise<void> {
  const { transaction, recordChanges } = runTransaction;
  const [product] = await listRunProducts(runTransaction, [type]);
  if (weedLocations) await insertWeedPoints(transaction, product.id, weedLocations);
  await updateProduct(runTransaction, product.id, {
    status: "ready",
    progress: null,
    bounds,
    stats: { ...product.stats, ...stats },
    tileUrlTemplate: tileDirectory
      ? getProductFileUrl(product.id, getTileTemplatePath(tileDirectory))
      : null,
  });

  await transaction
    .update(fields)
    .set({ refreshedAt: sql`greatest(${fields.refreshedAt}, ${product.createdAt})` })
    .where(eq(fields.id, product.fieldId));
  await recordChanges("field", [product.fieldId]);
}
