import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import type { Product } from "@cropmap/contracts/product";
import { DEFAULT_FIELD } from "@cropmap/farm-simulator/landscape";
import { calculateAreaHa } from "@cropmap/geo";
import { eq } from "drizzle-orm";
import { missions } from "../../../../server/src/database/schema/missions.ts";
import { products } from "../../../../server/src/database/schema/products.ts";
import { runAccountTransaction } from "../../../../server/src/sync/change-feed.ts";
import { createField } from "../../../../server/test/support/records.ts";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type { TestSystem } from "../../browser/support/test-system.ts";

/** 60 characters, the longest valid field name. */
export const LONG_FIELD_NAME = "Grandpa Johannsen's north quarter behind the old grain dryer";
export const FAILURE_REASON =
  "The photos don't overlap enough to be joined. Fly again with more overlap.";
export const RENDERING_PROGRESS = {
  stage: "rendering",
  progressPct: 62,
  remainingSeconds: 200,
} as const;

/** Stores a field, by default "North 40" with the boundary of the simulated farm's corn. */
export function saveField(client: TestClient, values: Partial<Field> = {}) {
  const { boundary = DEFAULT_FIELD.boundary } = values;
  return client.saveRecord(
    "field",
    createField({ boundary, areaHa: calculateAreaHa(boundary), ...values }),
  );
}

/** Writes a mission's status and products as the worker would, to hold a state that is otherwise brief. */
export function writeMissionState(
  { server }: TestSystem,
  { user }: TestClient,
  mission: Pick<Mission, "id" | "status">,
  missionProducts: Product[] = [],
) {
  return runAccountTransaction(
    server.context.database,
    user.id,
    async ({ transaction, recordChanges }) => {
      await transaction
        .update(missions)
        .set({ status: mission.status })
        .where(eq(missions.id, mission.id));
      await recordChanges("mission", [mission.id]);
      for (const product of missionProducts) {
        await transaction
          .insert(products)
          .values({ ...product, userId: user.id })
          .onConflictDoUpdate({ target: products.id, set: product });
        await recordChanges("product", [product.id]);
      }
    },
  );
}
