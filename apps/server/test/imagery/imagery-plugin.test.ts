import Fastify from "fastify";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { imageryPlugin } from "../../dev/imagery/imagery-plugin.ts";

const server = Fastify();
await server.register(imageryPlugin);
afterAll(() => server.close());

function requestPhoto(overrides = {}) {
  const query = {
    camera: "mavic-3m",
    lat: 41.59,
    lng: -93.62,
    altitudeM: 20,
    yawDeg: 0,
    timeMillis: 1_780_000_000_000,
    widthPx: 160,
    ...overrides,
  };
  return server.inject({ url: "/dev/photo", query });
}

test("serves a cacheable 512 px basemap tile", async () => {
  const response = await server.inject("/dev/basemap/15/7862/12213");

  expect(response.headers["cache-control"]).toContain("max-age");
  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ format: "jpeg", width: 512 });
});

test("serves a 256 px Terrarium tile", async () => {
  const response = await server.inject("/dev/terrarium/15/7862/12213.png");

  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ format: "png", width: 256 });
});

test.each(["25/0/0", "3/8/0", "3/0/-1", "3/a/0"])("rejects tile %s", async (tile) => {
  expect((await server.inject(`/dev/basemap/${tile}`)).statusCode).toBe(400);
});

test.each([
  ["rgb", "jpeg"],
  ["nir", "tiff"],
])("serves band %s as a %s of the requested width", async (band, format) => {
  const response = await requestPhoto({ band });

  expect(response.headers["content-type"]).toBe(`image/${format}`);
  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ format, width: 160 });
});

test.each([
  [{ camera: "mini-3", band: "red" }, "require camera=mavic-3m"],
  [{ lat: "" }, "lat"],
  [{ widthPx: 100_000 }, "widthPx"],
  [{ takeoffElevationM: 0 }, "above the terrain"],
])("rejects a photo with %o and names the cause", async (overrides, expectedMessage) => {
  const response = await requestPhoto(overrides);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(expectedMessage);
});

test("answers more simultaneous tile requests than it has threads", async () => {
  const requests = Array.from({ length: 6 }, (_, x) =>
    server.inject(`/dev/terrarium/10/${x}/400.png`),
  );

  const responses = await Promise.all(requests);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(6).fill(200));
});
