import type { Product } from "@cropmap/contracts/product";
import { and, eq, sql } from "drizzle-orm";
import { memoize } from "es-toolkit";
import type { Database } from "../database/database.ts";
import { products } from "../database/schema/products.ts";
import { NotFoundError } from "../http/errors.ts";

/** Prepared, because every tile request runs it. */
const prepareReadyProductQuery = memoize((database: Database) =>
  database
    .select()
    .from(products)
    .where(
      and(
        eq(products.id, sql.placeholder("productId")),
        eq(products.userId, sql.placeholder("userId")),
        eq(products.status, "ready"),
      ),
    )
    .prepare("select_ready_product"),
);

export async function requireReadyProduct(
  database: Database,
  userId: string,
  productId: string,
): Promise<Product> {
  const [product] = await prepareReadyProductQuery(database).execute({ productId, userId });
  if (!product) {
    throw new NotFoundError(
      `No ready product has id=${productId}`,
      "This map has been replaced or deleted.",
    );
  }
  return product;
}
