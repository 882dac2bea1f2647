import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import type { Product, ProductType } from "@cropmap/contracts/product";
import {
  CAMERAS,
  createLandscape,
  createRectangle,
  FARM_CENTER,
  type FlightOptions,
  resizeCamera,
  writeFlight,
} from "@cropmap/farm-simulator";
import { calculateAreaHa } from "@cropmap/geo";
import { keyBy } from "es-toolkit";
import { uploadPhotoFiles } from "./photo-files.ts";
import { createField, createMission } from "./records.ts";
import type { TestClient } from "./test-client.ts";

export type ProductsByType = Record<ProductType, Product>;

export interface ProcessedFlight {
  field: Field;
  mission: Mission;
  products: ProductsByType;
}

/** Just above the smallest valid field. */
const BOUNDARY = createRectangle(FARM_CENTER, 34, 30);

/** Six Mavic 3M captures of corn, with just enough resolution for a plant count. */
export const SIMULATED_FLIGHT = {
  landscape: createLandscape(),
  area: createRectangle(FARM_CENTER, 7, 12),
  camera: resizeCamera(CAMERAS["mavic-3m"], 2400),
  bandCamera: resizeCamera(CAMERAS["mavic-3m-bands"], 640),
  altitudeM: 16,
  pattern: { type: "grid", frontOverlapPct: 60, sideOverlapPct: 60 },
} satisfies FlightOptions;

export async function saveSimulatedMission(
  client: TestClient,
  fieldValues: Partial<Field> = {},
  missionValues: Partial<Mission> = {},
): Promise<{ field: Field; mission: Mission }> {
  const { boundary = BOUNDARY } = fieldValues;
  const field = await client.saveRecord(
    "field",
    createField({
      boundary,
      areaHa: calculateAreaHa(boundary),
      rowSpacingCm: 76.2,
      seedingRatePerAcre: 32_000,
      ...fieldValues,
    }),
  );
  return {
    field,
    mission: await client.saveRecord("mission", createMission(field, missionValues)),
  };
}

/** Follows the change feed until each product of the mission is ready or has failed. */
export async function waitForProducts(
  client: TestClient,
  mission: Pick<Mission, "id">,
  onChange?: (product: Product) => void,
): Promise<ProductsByType> {
  const productsById = new Map<string, Product>();
  for (let cursor = 0; ;) {
    const page = await client.pullChanges(cursor);
    cursor = page.cursor;
    for (const product of (page.records.product ?? []) as Product[]) {
      if (product.missionId !== mission.id) continue;
      productsById.set(product.id, product);
      onChange?.(product);
    }
    for (const { entityId } of page.tombstones) productsById.delete(entityId);
    if (page.hasMore) continue;

    const products = [...productsById.values()];
    if (products.every(({ status }) => status === "ready" || status === "failed")) {
      return keyBy(products, ({ type }) => type);
    }
    await client.request("GET", `/sync/wait?cursor=${cursor}`);
  }
}

export async function processMission(
  client: TestClient,
  mission: Pick<Mission, "id">,
  onChange?: (product: Product) => void,
): Promise<ProductsByType> {
  const response = await client.request("POST", `/missions/${mission.id}/process`);
  if (response.statusCode !== 202) throw new Error(`Process request failed: ${response.body}`);
  return waitForProducts(client, mission, onChange);
}

/** Uploads and processes `SIMULATED_FLIGHT`, which yields all four products. Needs a worker. */
export async function processSimulatedFlight(
  server: { url: string },
  client: TestClient,
  onChange?: (product: Product) => void,
): Promise<ProcessedFlight> {
  const { field, mission } = await saveSimulatedMission(client);
  const outputDirectory = await mkdtemp(join(tmpdir(), "cropmap-flight-"));
  try {
    const { photos } = await writeFlight({ ...SIMULATED_FLIGHT, outputDirectory });
    const filePaths = photos.map(({ filePath }) => filePath);
    await uploadPhotoFiles(server, client, mission, filePaths);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
  return { field, mission, products: await processMission(client, mission, onChange) };
}
