import { colorRampSchema } from "@cropmap/contracts/color-ramps";
import { indexScaleSchema } from "@cropmap/contracts/index-legend";
import { idSchema } from "@cropmap/contracts/primitives";
import {
  EVIDENCE_DIRECTORY,
  getIndexTileDirectory,
  INDEX_VALUE_DIRECTORY,
  ORTHOMOSAIC_TILE_DIRECTORY,
  PRODUCT_MANIFEST_PATH,
  RESULT_PATH,
} from "@cropmap/contracts/product-files";
import { formatTilePath } from "@cropmap/contracts/tile-manifest";
import type { WeedPoint } from "@cropmap/contracts/weeds";
import { getTileContentType, getTileKey } from "@cropmap/photogrammetry/pyramid";
import { desc, eq } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context.ts";
import { weedPoints } from "../database/schema/weed-points.ts";
import type { HttpServer } from "../http/server.ts";
import { IMMUTABLE_HEADERS, readProductFile, sendFile, sendNoContent } from "./file-responses.ts";
import { getPreviewKey } from "./product-store.ts";
import { requireReadyProduct } from "./ready-product.ts";

const PRODUCT_PATH = "/products/:productId";

const productParamsSchema = z.object({ productId: idSchema });
const tileIndexSchema = z.coerce.number().int().nonnegative();
const tileParamsSchema = productParamsSchema.extend({
  z: tileIndexSchema,
  x: tileIndexSchema,
  y: tileIndexSchema,
});

function registerTileRoutes(server: HttpServer, context: ServerContext): void {
  server.route({
    method: "GET",
    url: `${PRODUCT_PATH}/${ORTHOMOSAIC_TILE_DIRECTORY}/:z/:x/:y`,
    schema: { summary: "Get a tile of an orthomosaic", params: tileParamsSchema },
    async handler(request, reply) {
      const key = getTileKey(request.params);
      const tile = await readProductFile(context, request, key, "orthomosaic");
      return tile ? sendFile(reply, tile, getTileContentType(tile)) : sendNoContent(reply);
    },
  });

  server.route({
    method: "GET",
    url: `${PRODUCT_PATH}/colors/:ramp/:scale/:z/:x/:y`,
    schema: {
      summary: "Get a colored tile of a vegetation index",
      params: tileParamsSchema.extend({ ramp: colorRampSchema, scale: indexScaleSchema }),
    },
    async handler(request, reply) {
      const { ramp, scale } = request.params;
      const key = `${getIndexTileDirectory(ramp, scale)}/${formatTilePath(request.params)}`;
      const tile = await readProductFile(context, request, key, "ndvi");
      return tile ? sendFile(reply, tile, "image/png") : sendNoContent(reply);
    },
  });

  server.route({
    method: "GET",
    url: `${PRODUCT_PATH}/${INDEX_VALUE_DIRECTORY}/:z/:x/:y`,
    schema: { summary: "Get a numeric tile of a vegetation index", params: tileParamsSchema },
    async handler(request, reply) {
      const tile = await readProductFile(context, request, getTileKey(request.params), "ndvi");
      return sendFile(reply, tile, "application/octet-stream");
    },
  });
}

function registerFileRoutes(server: HttpServer, context: ServerContext): void {
  for (const [path, summary] of [
    [RESULT_PATH, "Get the result of a product"],
    [PRODUCT_MANIFEST_PATH, "List the files of a product, with their sizes"],
  ]) {
    server.route({
      method: "GET",
      url: `${PRODUCT_PATH}/${path}`,
      schema: { summary, params: productParamsSchema },
      handler: async (request, reply) =>
        sendFile(reply, await readProductFile(context, request, path), "application/json"),
    });
  }

  server.route({
    method: "GET",
    url: `${PRODUCT_PATH}/preview`,
    schema: {
      summary: "Get a small image that spans the bounds of a product",
      params: productParamsSchema,
      querystring: z.object({ ramp: colorRampSchema.default("red-yellow-green") }),
    },
    async handler(request, reply) {
      const preview = await readProductFile(context, request, getPreviewKey(request.query.ramp));
      return sendFile(reply, preview, "image/png");
    },
  });

  server.route({
    method: "GET",
    url: `${PRODUCT_PATH}/${EVIDENCE_DIRECTORY}/:fileName`,
    schema: {
      summary: "Get the photo behind a cell of a plant count, or the plants in that photo",
      params: productParamsSchema.extend({ fileName: z.string().regex(/^[\w-]+\.(json|jpg)$/) }),
    },
    async handler(request, reply) {
      const key = `${EVIDENCE_DIRECTORY}/${request.params.fileName}`;
      const contentType = key.endsWith(".jpg") ? "image/jpeg" : "application/json";
      return sendFile(reply, await readProductFile(context, request, key), contentType);
    },
  });
}

function registerWeedPointRoute(server: HttpServer, { database }: ServerContext): void {
  server.route({
    method: "GET",
    url: `${PRODUCT_PATH}/weed-points`,
    schema: {
      summary: "List the points of a weed map, largest first",
      params: productParamsSchema,
    },
    async handler({ auth, params }, reply) {
      const product = await requireReadyProduct(database, auth.userId, params.productId);
      const points: WeedPoint[] = await database
        .select()
        .from(weedPoints)
        .where(eq(weedPoints.productId, product.id))
        .orderBy(desc(weedPoints.areaM2), weedPoints.id);
      return reply.headers(IMMUTABLE_HEADERS).send(points);
    },
  });
}

export function registerProductRoutes(server: HttpServer, context: ServerContext): void {
  registerTileRoutes(server, context);
  registerFileRoutes(server, context);
  registerWeedPointRoute(server, context);
}
