import { colorRampSchema } from "@cropmap/contracts/color-ramps";
import type { Field } from "@cropmap/contracts/field";
import { indexScaleSchema } from "@cropmap/contracts/index-legend";
import { encodeIndexSample, INDEX_TILE_BYTE_COUNT } from "@cropmap/contracts/index-raster";
import type { Mission } from "@cropmap/contracts/mission";
import type { Product, ProductType } from "@cropmap/contracts/product";
import {
  getEvidencePath,
  getIndexTileDirectory,
  getProductFileUrl,
  INDEX_VALUE_DIRECTORY,
  ORTHOMOSAIC_TILE_DIRECTORY,
  PRODUCT_MANIFEST_PATH,
  RESULT_PATH,
} from "@cropmap/contracts/product-files";
import { createTileManifest, formatTilePath } from "@cropmap/contracts/tile-manifest";
import { calculateAreaHa, getPolygonBounds, listTilesInBounds } from "@cropmap/geo";
import { createField, createMission, createProduct } from "../../../server/test/support/records.ts";
import type { Executor } from "../../src/database/database.ts";
import { saveField, saveMission } from "../../src/database/records.ts";
import { products } from "../../src/database/schema/products.ts";
import {
  createIndexSummary,
  createPlantCount,
  createSquare,
  createWeedMap,
  FIELD_CENTER,
  type FieldShape,
} from "./synthetic-results.ts";

export const SMALL_FIELD: FieldShape = {
  sideM: 200,
  cellsPerSide: 2,
  patchCount: 3,
  zoneCount: 2,
  layout: "grid",
};
/** Of every cell of the index. */
const INDEX_VALUE = 0.34;

const TILE_ZOOMS = [14, 15, 16];
const IMAGE_BYTES = new Uint8Array(100);
const VALUE_BYTES = new Uint8Array(
  new Int16Array(INDEX_TILE_BYTE_COUNT / 2).fill(encodeIndexSample(INDEX_VALUE)).buffer,
);
const EVIDENCE = {
  version: 1,
  widthPx: 400,
  heightPx: 400,
  gsdCm: 0.8,
  plants: [100, 200, 300].map((y) => ({ x: 200, y })),
};

export interface SyntheticFlight {
  field: Field;
  mission: Mission;
  products: Record<ProductType, Product>;
  /** By URL path. */
  files: Map<string, Uint8Array>;
}

interface ProductContent {
  result: object;
  tileSets?: { directory: string; zooms: number[]; bytes: Uint8Array }[];
  cellIds?: string[];
}

export function encodeJson(value: object): Uint8Array {
  return Buffer.from(JSON.stringify(value));
}

function addProduct(
  { mission, files }: Pick<SyntheticFlight, "mission" | "files">,
  type: ProductType,
  { result, tileSets = [], cellIds = [] }: ProductContent,
): Product {
  const bounds = getPolygonBounds(mission.boundary);
  const stats = tileSets.length > 0 ? { minZoom: 14, maxZoom: 16 } : {};
  const product = createProduct(mission, { type, status: "ready", bounds, stats });

  function addFile(path: string, bytes: Uint8Array) {
    files.set(getProductFileUrl(product.id, path), bytes);
    return { path, byteCount: bytes.length };
  }

  const manifest = {
    version: 1,
    result: addFile(RESULT_PATH, encodeJson(result)),
    tileSets: tileSets.map(({ directory, zooms, bytes }) => {
      const entries = zooms
        .flatMap((zoom) => listTilesInBounds(bounds, zoom))
        .map((tile) => ({ ...tile, ...addFile(`${directory}/${formatTilePath(tile)}`, bytes) }));
      return { directory, ramp: null, tiles: createTileManifest(entries) };
    }),
    evidence: cellIds.flatMap((cellId) => [
      addFile(getEvidencePath(cellId, "json"), encodeJson({ ...EVIDENCE, cellId })),
      addFile(getEvidencePath(cellId, "jpg"), IMAGE_BYTES),
    ]),
  };
  addFile(PRODUCT_MANIFEST_PATH, encodeJson(manifest));
  return product;
}

/** Four ready products with the files that the server would serve. Images are not decodable. */
export function createSyntheticFlight(
  shapeValues: Partial<FieldShape> = {},
  missionValues: Partial<Mission> = {},
): SyntheticFlight {
  const shape = { ...SMALL_FIELD, ...shapeValues };
  const boundary = createSquare(FIELD_CENTER, shape.sideM);
  const field = createField({ boundary, areaHa: calculateAreaHa(boundary) });
  field.id = missionValues.fieldId ?? field.id;
  const mission = createMission(field, { status: "done", ...missionValues });
  const flight = { field, mission, files: new Map<string, Uint8Array>() };

  const indexSummary = createIndexSummary(shape, TILE_ZOOMS);
  const { bounds, minZoom, maxZoom } = indexSummary;
  const plantCount = createPlantCount(shape);
  const imageTiles = { zooms: TILE_ZOOMS, bytes: IMAGE_BYTES };
  const colorDirectories = colorRampSchema.options.flatMap((ramp) =>
    indexScaleSchema.options.map((scale) => getIndexTileDirectory(ramp, scale)),
  );
  const mosaicValues = { gsdCm: 1.1, isFalseColor: false, coveragePct: 100, approximateAreas: [] };
  return {
    ...flight,
    products: {
      orthomosaic: addProduct(flight, "orthomosaic", {
        result: { version: 1, bounds, minZoom, maxZoom, ...mosaicValues },
        tileSets: [{ directory: ORTHOMOSAIC_TILE_DIRECTORY, ...imageTiles }],
      }),
      ndvi: addProduct(flight, "ndvi", {
        result: indexSummary,
        tileSets: [
          ...colorDirectories.map((directory) => ({ directory, ...imageTiles })),
          { directory: INDEX_VALUE_DIRECTORY, zooms: [maxZoom], bytes: VALUE_BYTES },
        ],
      }),
      plant_count: addProduct(flight, "plant_count", {
        result: plantCount,
        cellIds: plantCount.cells.map(({ id }) => id),
      }),
      weeds: addProduct(flight, "weeds", { result: createWeedMap(shape) }),
    },
  };
}

/** A `fetch` that serves the flights' files. A missing file gets 404; other requests fail. */
export function createProductFetch(flights: SyntheticFlight[]) {
  return async (url: string): Promise<Response> => {
    const { pathname } = new URL(url);
    const bytes = flights.find(({ files }) => files.has(pathname))?.files.get(pathname);
    if (bytes) return new Response(Buffer.from(bytes));
    if (/^\/(products|notes)\//.test(pathname)) return new Response(null, { status: 404 });
    throw new TypeError("Network request failed");
  };
}

/** Stores the records as a synchronization would. */
export async function storeFlight(database: Executor, flight: SyntheticFlight): Promise<void> {
  await database.transaction(async (transaction) => {
    await saveField(transaction, flight.field);
    await saveMission(transaction, flight.mission);
    await transaction.insert(products).values(Object.values(flight.products));
  });
}
