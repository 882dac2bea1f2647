import { once } from "node:events";
import { createServer } from "node:http";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { createS3ObjectStore } from "../../src/storage/s3-object-store.ts";

async function openStore(handleRequest, config = {}) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  return createS3ObjectStore({
    endpoint: `http://127.0.0.1:${server.address().port}`,
    region: "us-east-1",
    bucket: "test",
    credentials: { accessKeyId: "test", secretAccessKey: "test" },
    ...config,
  });
}

test("a request to a server that never responds times out", async () => {
  const store = await openStore(() => {}, { socketTimeoutMillis: 20 });

  await expect(store.readObject("key")).rejects.toMatchObject({ name: "TimeoutError" });
});

test("unfinished downloads do not block further requests", async () => {
  const store = await openStore((_request, response) => response.write("first bytes"));

  const streams = await Promise.all(range(60).map(() => store.openObject("key")));
  onTestFinished(() => streams.forEach((stream) => stream.destroy()));

  expect(streams.every(({ readable }) => readable)).toBe(true);
});
