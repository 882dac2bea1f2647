import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import type { MissionSettings } from "@cropmap/contracts/mission-plan";
import type { Product } from "@cropmap/contracts/product";
import { createDefaultSettings, getDroneModel, planMission } from "@cropmap/flight-planning";
import { toLatLng } from "@cropmap/geo";
import { subDays } from "date-fns/subDays";
import { eq } from "drizzle-orm";
import { fields } from "../../../../server/src/database/schema/fields.ts";
import { createMission, createProduct } from "../../../../server/test/support/records.ts";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type { TestSystem } from "../../browser/support/test-system.ts";
import { writeMissionState } from "./farm-records.ts";

export interface MissionOptions extends Partial<Mission> {
  status: Mission["status"];
  ageDays?: number;
  settings?: Partial<MissionSettings>;
  products?: Partial<Product>[];
}

/** Stores a mission that is planned from the field's first vertex, in any status. */
export async function saveMission(
  system: TestSystem,
  client: TestClient,
  field: Field,
  { status, ageDays = 0, settings = {}, products = [], ...values }: MissionOptions,
) {
  const { boundary } = field;
  const { plan } = planMission({
    boundary,
    settings: {
      ...createDefaultSettings(getDroneModel(settings.droneModelId ?? "mavic-3m")),
      ...settings,
    },
    homePoint: toLatLng(boundary.coordinates[0][0]),
    obstacleHeightM: null,
    elevationGrid: null,
  });
  const createdAt = subDays(new Date(), ageDays).toISOString();
  const isFlown = values.resumeIndex !== undefined || (status !== "draft" && status !== "ready");
  const flightValues = isFlown
    ? { flownAt: createdAt, flyingDeviceId: client.deviceId }
    : { flownAt: null };
  const mission = await client.saveRecord(
    "mission",
    createMission(field, { status: "ready", plan, createdAt, ...flightValues, ...values }),
  );
  const productRecords = products.map((product) =>
    createProduct(mission, { createdAt, ...product }),
  );
  await writeMissionState(system, client, { ...mission, status }, productRecords);
  if (products.some((product) => product.status === "ready")) {
    const { database } = system.server.context;
    await database.update(fields).set({ refreshedAt: createdAt }).where(eq(fields.id, field.id));
  }
}
