import { afterAll, expect, test } from "vitest";
import { startFakeUpstream } from "../support/fake-upstream.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({
  variables: { LOG_LEVEL: "silent", OPEN_METEO_API_KEY: "test-key" },
});
const client = await createTestClient(server);
afterAll(server.stop);

const FORECAST = {
  hourly: {
    time: [1717250400, 1717254000],
    wind_speed_10m: [4.2, null],
    wind_speed_80m: [6.1, null],
    wind_speed_120m: [6.8, null],
    wind_direction_80m: [310, null],
    wind_gusts_10m: [null, 8],
  },
};

async function startProvider(handler = async () => FORECAST) {
  const upstream = await startFakeUpstream(handler);
  server.context.config.openMeteo.baseUrl = upstream.url;
  return upstream;
}

/** Each test uses its own latitude, so that it has its own cache entry. */
function requestWind(lat) {
  return client.request("GET", `/weather/wind?lat=${lat}&lon=-93.62`);
}

test("the forecast has a record for each hour with wind data", async () => {
  await startProvider();

  expect((await requestWind(41)).json()).toEqual([
    {
      time: "2024-06-01T14:00:00.000Z",
      windSpeedMs: 4.2,
      windSpeed80mMs: 6.1,
      windSpeed120mMs: 6.8,
      gustMs: null,
      directionDeg: 310,
    },
  ]);
});

test("the provider is asked for m/s and Unix times, with the API key", async () => {
  const { requestUrls } = await startProvider();

  await requestWind(42);

  expect(requestUrls[0]).toMatch(
    /^\/v1\/forecast\?.*wind_speed_unit=ms&timeformat=unixtime.*apikey=test-key/,
  );
});

test("nearby requests share one provider request", async () => {
  const { requestUrls } = await startProvider();

  await Promise.all([requestWind(43), requestWind(43.01)]);
  await requestWind(42.99);

  expect(requestUrls).toHaveLength(1);
});

test("a provider failure is a 502 that is not cached", async () => {
  await startProvider((_request, reply) => reply.code(429).send());
  expect((await requestWind(44)).statusCode).toBe(502);

  await startProvider();

  expect((await requestWind(44)).statusCode).toBe(200);
});

test.each(["", "north", "91"])("lat='%s' is refused", async (lat) => {
  expect((await requestWind(lat)).statusCode).toBe(400);
});
