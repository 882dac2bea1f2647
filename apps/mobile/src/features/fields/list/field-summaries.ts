import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import type { Product } from "@cropmap/contracts/product";
import { desc, sql } from "drizzle-orm";
import type { Executor } from "../../../database/database.ts";
import { fields } from "../../../database/schema/fields.ts";
import { missions } from "../../../database/schema/missions.ts";
import { products } from "../../../database/schema/products.ts";

export interface FieldMission extends Pick<Mission, "status" | "flownAt"> {
  products: Product[];
}

export interface FieldSummary {
  field: Field;
  /** Newest flight first; missions that were not flown come last. */
  missions: FieldMission[];
}

/** Every field, by name. */
export async function readFieldSummaries(executor: Executor): Promise<FieldSummary[]> {
  const { id, fieldId, status, flownAt } = missions;
  const [fieldRows, missionRows, productRows] = await Promise.all([
    executor
      .select()
      .from(fields)
      .orderBy(sql`${fields.name} collate nocase`),
    executor.select({ id, fieldId, status, flownAt }).from(missions).orderBy(desc(flownAt)),
    executor.select().from(products),
  ]);

  const fieldsById = new Map<string, FieldSummary>();
  for (const field of fieldRows) fieldsById.set(field.id, { field, missions: [] });
  const missionsById = new Map<string, FieldMission>();
  for (const row of missionRows) {
    const mission = { status: row.status, flownAt: row.flownAt, products: [] };
    missionsById.set(row.id, mission);
    fieldsById.get(row.fieldId)?.missions.push(mission);
  }
  for (const product of productRows) missionsById.get(product.missionId)?.products.push(product);
  return [...fieldsById.values()];
}
