import type { Product } from "@cropmap/contracts/product";
import type { UseQueryResult } from "@tanstack/react-query";
import { desc, eq } from "drizzle-orm";
import { groupBy, union } from "es-toolkit";
import type { Executor } from "../../database/database.ts";
import { missions } from "../../database/schema/missions.ts";
import { products } from "../../database/schema/products.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";
import { listLatestProducts } from "./latest-products.ts";

/** A mission that has products. */
export interface Flight {
  missionId: string;
  flownAt: string;
  /** A ready product precedes its replacement, which is still being processed or has failed. */
  products: Product[];
}

function listShownProducts(missionProducts: Product[]): Product[] {
  const readyProducts = missionProducts.filter(({ status }) => status === "ready");
  return union(listLatestProducts(readyProducts), listLatestProducts(missionProducts));
}

async function readFlights(executor: Executor, fieldId: string): Promise<Flight[]> {
  const rows = await executor
    .select({ product: products, flownAt: missions.flownAt })
    .from(products)
    .innerJoin(missions, eq(missions.id, products.missionId))
    .where(eq(products.fieldId, fieldId))
    .orderBy(desc(missions.flownAt));
  return Object.values(groupBy(rows, ({ product }) => product.missionId)).map((missionRows) => {
    const [{ product, flownAt }] = missionRows;
    return {
      missionId: product.missionId,
      flownAt: flownAt ?? product.createdAt,
      products: listShownProducts(missionRows.map((row) => row.product)),
    };
  });
}

/** Newest first. */
export function useFlights(fieldId: string): UseQueryResult<Flight[]> {
  return useDatabaseQuery({
    queryKey: ["flights", fieldId],
    tables: [missions, products],
    read: (database) => readFlights(database, fieldId),
  });
}
