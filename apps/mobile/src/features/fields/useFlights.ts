import type { Product } from "@cropmap/contracts/product";
import type { UseQueryResult } from "@tanstack/react-query";
import { desc, eq } from "drizzle-orm";
import type { Executor } from "../../database/database.ts";
import { missions } from "../../database/schema/missions.ts";
import { products } from "../../database/schema/products.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";

/** A mission that has products. */
export interface Flight {
  missionId: string;
  flownAt: string;
  products: Product[];
}

async function readFlights(executor: Executor, fieldId: string): Promise<Flight[]> {
  const rows = await executor
    .select({ product: products, flownAt: missions.flownAt })
    .from(products)
    .innerJoin(missions, eq(missions.id, products.missionId))
    .where(eq(products.fieldId, fieldId))
    .orderBy(desc(missions.flownAt));
  const flightsByMissionId = new Map<string, Flight>();
  for (const { product, flownAt } of rows) {
    const { missionId, createdAt } = product;
    const flight = flightsByMissionId.get(missionId) ?? {
      missionId,
      flownAt: flownAt ?? createdAt,
      products: [],
    };
    flight.products.push(product);
    flightsByMissionId.set(missionId, flight);
  }
  return [...flightsByMissionId.values()];
}

/** Newest first. */
export function useFlights(fieldId: string): UseQueryResult<Flight[]> {
  return useDatabaseQuery({
    queryKey: ["flights", fieldId],
    tables: [missions, products],
    read: (database) => readFlights(database, fieldId),
  });
}
