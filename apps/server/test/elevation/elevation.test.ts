import { createLandscape, FARM_CENTER } from "@cropmap/farm-simulator/landscape";
import { sampleElevationM } from "@cropmap/flight-planning";
import sharp from "sharp";
import { afterAll, afterEach, expect, test } from "vitest";
import { startFakeUpstream } from "../support/fake-upstream.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ variables: { LOG_LEVEL: "silent" } });
const client = await createTestClient(server);
const { elevation: config } = server.context.config;
const simulatedTemplate = config.tileUrlTemplate;
afterEach(() => void (config.tileUrlTemplate = simulatedTemplate));
afterAll(server.stop);

function requestGrid(radiusDeg) {
  const { lat, lng } = FARM_CENTER;
  return client.request(
    "GET",
    `/elevation?west=${lng - radiusDeg}&south=${lat - radiusDeg}&east=${lng + radiusDeg}&north=${lat + radiusDeg}`,
  );
}

async function serveTiles(handler) {
  const upstream = await startFakeUpstream(handler);
  config.tileUrlTemplate = `${upstream.url}/${crypto.randomUUID()}/{z}/{x}/{y}.png`;
  return upstream;
}

function serveUniformTiles(r, g, b) {
  return serveTiles(() =>
    sharp({ create: { width: 256, height: 256, channels: 4, background: { r, g, b } } })
      .png()
      .toBuffer(),
  );
}

test("the grid matches the simulated terrain across tile borders", async () => {
  const landscape = createLandscape();

  const grid = (await requestGrid(0.02)).json();

  const errorsM = Array.from({ length: 400 }, (_, index) => {
    const position = {
      lat: FARM_CENTER.lat + (index - 200) / 10_000,
      lng: FARM_CENTER.lng + (200 - index) / 10_500,
    };
    return Math.abs(sampleElevationM(grid, position) - landscape.getElevationM(position));
  });
  expect(Math.max(...errorsM)).toBeLessThan(0.15);
});

test("the Terrarium color (129, 44, 128) is 300.5 m", async () => {
  await serveUniformTiles(129, 44, 128);

  expect(new Set((await requestGrid(0.002)).json().elevationsM)).toEqual(new Set([300.5]));
});

test("a large area is read from a few coarse tiles", async () => {
  const { requestUrls } = await serveUniformTiles(129, 44, 128);

  expect((await requestGrid(0.9)).statusCode).toBe(200);
  expect(requestUrls.length).toBeLessThanOrEqual(9);
});

test("a missing tile fails the request instead of counting as sea level", async () => {
  await serveTiles((_request, reply) => reply.code(404).send());

  expect((await requestGrid(0.002)).statusCode).toBe(502);
});

test("no-data pixels fail the request", async () => {
  await serveUniformTiles(0, 0, 0);

  expect((await requestGrid(0.002)).statusCode).toBe(502);
});

test.each([0, -0.01, 1.1])("a box with a radius of %d° is refused", async (radiusDeg) => {
  expect((await requestGrid(radiusDeg)).statusCode).toBe(400);
});
