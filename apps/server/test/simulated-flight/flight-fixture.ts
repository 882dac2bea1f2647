import { readIndexValue } from "@cropmap/contracts/index-raster";
import {
  getProductFileUrl,
  INDEX_VALUE_DIRECTORY,
  RESULT_PATH,
} from "@cropmap/contracts/product-files";
import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import { getTileAt, projectToWorldPixel, TILE_SIZE_PX } from "@cropmap/geo";
import sharp from "sharp";
import { afterAll } from "vitest";
import { processSimulatedFlight } from "../support/processed-flight.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

export const server = await startTestServer({
  hasWorker: true,
  variables: { PROCESSING_CONCURRENCY: "2" },
});
afterAll(() => server.stop());
export const client = await createTestClient(server);
export const productChanges = [];
export const { field, mission, products } = await processSimulatedFlight(
  server,
  client,
  (product) => productChanges.push(product),
);

export function getFile(type, path) {
  return client.request("GET", getProductFileUrl(products[type].id, path));
}

export async function getResult(type) {
  return (await getFile(type, RESULT_PATH)).json();
}

export async function readPixel({ rawPayload }, x, y) {
  const region = { left: Math.floor(x), top: Math.floor(y), width: 1, height: 1 };
  return [...(await sharp(rawPayload).extract(region).removeAlpha().raw().toBuffer())];
}

/** From the tile of the highest zoom level. */
export async function readTileColor(type, directory, position) {
  const { maxZoom } = products[type].stats;
  const { x, y } = projectToWorldPixel(position, maxZoom);
  const tile = await getFile(type, `${directory}/${formatTilePath(getTileAt(position, maxZoom))}`);
  return readPixel(tile, x % TILE_SIZE_PX, y % TILE_SIZE_PX);
}

export function readTappedValue(position) {
  return readIndexValue(position, products.ndvi.stats.maxZoom, async (tile, { offset, length }) => {
    const { rawPayload } = await getFile(
      "ndvi",
      `${INDEX_VALUE_DIRECTORY}/${formatTilePath(tile)}`,
    );
    return rawPayload.subarray(offset, offset + length);
  });
}
