import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { registerApi } from "../../src/api.ts";
import { createHttpServer } from "../../src/http/server.ts";
import { startTestServer } from "../support/test-server.ts";
import { createUploadClient } from "../uploads/upload-client.ts";
import {
  CALLER_SCOPED_CASES,
  OWNED_RECORD_CASES,
  PUBLIC_ROUTES,
  SHARED_DATA_ROUTES,
} from "./route-cases.ts";

const server = await startTestServer();
afterAll(() => server.stop());

async function listRoutes() {
  const httpServer = createHttpServer(server.context);
  const registered = [];
  httpServer.addHook("onRoute", ({ method, url }) => {
    registered.push(...[method].flat().map((name) => `${name} ${url}`));
  });
  await registerApi(httpServer, server.context);
  await httpServer.ready();
  await httpServer.close();
  // Fastify adds a HEAD route for each GET route, with the same hooks and handler.
  return registered.filter(
    (route) => !route.startsWith("HEAD") || !registered.includes(route.replace("HEAD", "GET")),
  );
}

function sendRequest(client, route, { url, ...init }) {
  return client.sendRequest(url, { ...init, method: route.split(" ")[0] });
}

const routes = await listRoutes();

test("every route has an isolation case", () => {
  const coveredRoutes = [
    ...PUBLIC_ROUTES,
    ...SHARED_DATA_ROUTES,
    ...Object.keys(CALLER_SCOPED_CASES),
    ...Object.keys(OWNED_RECORD_CASES),
  ];

  expect(coveredRoutes.toSorted()).toEqual(routes.toSorted());
});

test.each(routes.filter((route) => !PUBLIC_ROUTES.includes(route)))(
  "%s refuses a request without a token",
  async (route) => {
    const [method, path] = route.split(" ");

    const response = await server.httpServer.inject({
      method,
      url: path.replace(/:\w+/g, randomUUID()),
    });

    expect(response.statusCode).toBe(401);
  },
);

test.each(Object.entries(OWNED_RECORD_CASES))(
  "%s serves only the owner",
  async (route, createRequest) => {
    const [owner, otherUser] = await Promise.all([
      createUploadClient(server),
      createUploadClient(server),
    ]);
    const request = await createRequest({ owner, server });

    const otherUserResponse = await sendRequest(otherUser, route, request);
    const ownerResponse = await sendRequest(owner, route, request);

    expect(otherUserResponse.status).toBe(404);
    expect(ownerResponse.status).toBeLessThan(300);
  },
);

test.each(Object.entries(CALLER_SCOPED_CASES))(
  "%s neither reveals nor changes another account",
  async (_route, callRoute) => {
    const [owner, otherUser] = await Promise.all([
      createUploadClient(server),
      createUploadClient(server),
    ]);
    const ownerData = await owner.pullChanges();

    const body = await callRoute({ owner, otherUser });

    expect(JSON.stringify(body)).not.toContain(owner.field.id);
    expect(await owner.pullChanges()).toEqual(ownerData);
  },
);
