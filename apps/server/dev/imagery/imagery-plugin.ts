import {
  CAMERAS,
  createCapture,
  createLandscape,
  type Landscape,
  MIN_CAMERA_HEIGHT_M,
  type PhotoRequest,
  resizeCamera,
} from "@cropmap/farm-simulator";
import { type FastifyPluginAsyncZod, validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { BadRequestError } from "../../src/http/errors.ts";
import { type PhotoQuery, photoQuerySchema } from "./photo-query.ts";
import { createLifoQueue, createRenderPool } from "./render-pool.ts";

const MAX_ZOOM = 24;
const TILE_THREAD_COUNT = 2;
/** Consecutive photos share most of their ground, which a second thread would render again. */
const PHOTO_THREAD_COUNT = 1;
const CACHE_HEADERS = { "cache-control": "public, max-age=86400" };

const tileIndexSchema = z.coerce.number().int().min(0);
const tileSchema = z
  .object({ z: tileIndexSchema.max(MAX_ZOOM), x: tileIndexSchema, y: tileIndexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, "x and y must be less than 2^z");

/** Serves the simulated farm as a basemap, as elevation tiles and as drone photos. */
export const imageryPlugin: FastifyPluginAsyncZod = async (server) => {
  const landscape = createLandscape();
  // Separate pools keep the map responsive during a photo download. The newest tile is rendered
  // first, because after a pan or zoom the older ones are off screen.
  const tilePool = createRenderPool({
    maxThreads: TILE_THREAD_COUNT,
    taskQueue: createLifoQueue(),
  });
  const photoPool = createRenderPool({ maxThreads: PHOTO_THREAD_COUNT });
  server.addHook("onClose", () => Promise.all([tilePool.close(), photoPool.close()]));
  server.setValidatorCompiler(validatorCompiler);

  server.get(
    "/dev/basemap/:z/:x/:y",
    { schema: { params: tileSchema } },
    async ({ params }, reply) => {
      const image = await tilePool.renderImage({ type: "basemap", tile: params });
      return reply.headers(CACHE_HEADERS).type("image/jpeg").send(image);
    },
  );

  server.get(
    "/dev/terrarium/:z/:x/:y.png",
    { schema: { params: tileSchema } },
    async ({ params }, reply) => {
      const image = await tilePool.renderImage({ type: "terrarium", tile: params });
      return reply.headers(CACHE_HEADERS).type("image/png").send(image);
    },
  );

  server.get(
    "/dev/photo",
    { schema: { querystring: photoQuerySchema } },
    async ({ query }, reply) => {
      const request = createPhotoRequest(landscape, query);
      const { position, elevationM } = request.capture.pose;
      if (elevationM - landscape.getElevationM(position) < MIN_CAMERA_HEIGHT_M) {
        throw new BadRequestError(
          `altitudeM=${query.altitudeM} is less than ${MIN_CAMERA_HEIGHT_M} m above the terrain`,
        );
      }
      const image = await photoPool.renderImage({ type: "photo", request });
      return reply
        .headers(CACHE_HEADERS)
        .type(query.band === "rgb" ? "image/jpeg" : "image/tiff")
        .send(image);
    },
  );
};

function createPhotoRequest(landscape: Landscape, query: PhotoQuery): PhotoRequest {
  const { band, lat, lng, altitudeM, yawDeg } = query;
  const position = { lat, lng };
  const camera = CAMERAS[band === "rgb" ? query.camera : "mavic-3m-bands"];
  const takeoffElevationM = query.takeoffElevationM ?? landscape.getElevationM(position);
  return {
    band,
    camera: resizeCamera(camera, query.widthPx ?? camera.widthPx),
    capture: createCapture({
      position,
      altitudeM,
      takeoffElevationM,
      yawDeg,
      time: new Date(query.timeMillis),
    }),
  };
}
