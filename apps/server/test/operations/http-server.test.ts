import { MAX_PUSH_BYTE_COUNT } from "@cropmap/contracts/sync";
import { like, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";
import { rateLimits } from "../../src/database/schema/auth.ts";
import { registerHealthRoute } from "../../src/http/health-route.ts";
import { createHttpServer, startListening } from "../../src/http/server.ts";
import { createLogger } from "../../src/logger.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

let logText = "";
const logger = createLogger("debug", { write: (line) => (logText += line) });
const server = await startTestServer({ logger, variables: { AUTH_REQUESTS_PER_MINUTE: "3" } });
const { httpServer, context } = server;
afterAll(() => server.stop());

test("health reports ok", async () => {
  expect((await httpServer.inject("/health")).json()).toEqual({ status: "ok" });
});

test("health gives 503 without PostgreSQL", async () => {
  const database = drizzle(context.config.databaseUrl);
  await database.$client.end();
  const isolatedServer = createHttpServer(context);
  registerHealthRoute(isolatedServer, { ...context, database });

  expect((await isolatedServer.inject("/health")).statusCode).toBe(503);
});

test("a port that is in use gives an error that names PORT", async () => {
  const address = { host: "127.0.0.1", port: Number(new URL(server.url).port) };

  await expect(startListening(createHttpServer(context), address)).rejects.toThrow(
    /EADDRINUSE.*PORT/,
  );
});

test("OpenAPI marks which routes need a token", async () => {
  const { paths } = (await httpServer.inject("/openapi.json")).json();

  expect(paths["/auth/sign-in"].post.security).toEqual([]);
  expect(paths["/sync/changes"].get.security).toEqual([{ bearerToken: [] }]);
});

test("logs a request without its token, query string or body", async () => {
  const client = await createTestClient(server);

  await client.request("POST", "/auth/sign-in?code=query-secret", { password: "body-secret" });

  expect(logText).toContain('"path":"/auth/sign-in"');
  expect(logText).not.toMatch(new RegExp(`${client.token}|query-secret|body-secret`));
});

test("keeps a failed query's parameters out of the log and the response", async () => {
  const isolatedServer = createHttpServer(context);
  isolatedServer.get("/", () =>
    context.database.execute(sql`select ${"parameter-secret"} from missing_table`),
  );

  const response = await isolatedServer.inject("/");

  expect(response.json()).toEqual({ code: "internal_error", message: "Internal server error" });
  expect(logText).toContain("missing_table");
  expect(logText).not.toContain("parameter-secret");
});

test("refuses a push over the size limit", async () => {
  const client = await createTestClient(server);

  const response = await client.request("POST", "/sync/changes", {
    padding: "x".repeat(MAX_PUSH_BYTE_COUNT),
  });

  expect(response.statusCode).toBe(413);
});

test("limits public requests by IP address, whatever X-Forwarded-For says", async () => {
  const responses = await Promise.all(
    range(4).map((index) =>
      httpServer.inject({
        method: "POST",
        url: "/auth/sign-in",
        remoteAddress: "127.0.0.2",
        headers: { "X-Forwarded-For": `127.0.1.${index}` },
      }),
    ),
  );

  expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([400, 400, 400, 429]);
});

test.each([
  ["wind", "/weather/wind?lat=41.59&lon=-93.62"],
  ["elevation", "/elevation?west=-93.62&south=41.59&east=-93.619&north=41.591"],
])("limits an account's %s requests", async (limitName, url) => {
  const client = await createTestClient(server);
  await client.request("GET", url);
  await context.database
    .update(rateLimits)
    .set({ requestCount: 1_000_000 })
    .where(like(rateLimits.key, `${limitName}:%`));

  expect((await client.request("GET", url)).statusCode).toBe(429);
});
