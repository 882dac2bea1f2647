import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { join } from "node:path";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { createDevEnvironment } from "../../dev/environment.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
afterAll(() => server.stop());

function startEntry(fileName, variables = {}) {
  const { NODE_COMPILE_CACHE } = process.env;
  const env = createDevEnvironment({
    databaseUrl: server.context.config.databaseUrl,
    dataDirectory: server.context.config.storage.directory,
    variables: { PORT: "0", LOG_LEVEL: "info" },
  });
  const child = spawn(process.execPath, [join(import.meta.dirname, "../../src", fileName)], {
    env: { ...env, NODE_COMPILE_CACHE, ...variables },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  return {
    child,
    exit: once(child, "close").then(([exitCode]) => ({ exitCode, output })),
    waitForOutput: (pattern) => vi.waitUntil(() => output.match(pattern), { timeout: 120_000 }),
  };
}

test("the API answers an open request on SIGTERM, then exits with 0", async () => {
  const { headers } = await createTestClient(server);
  const api = startEntry("main.ts");
  const [url] = await api.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  const response = fetch(`${url}/sync/wait?cursor=0`, { headers });
  await api.waitForOutput("/sync/wait");

  api.child.kill("SIGTERM");

  expect(await (await response).json()).toEqual({ hasChanges: false });
  expect((await api.exit).exitCode).toBe(0);
});

test("the worker exits with 0 on SIGTERM", async () => {
  const worker = startEntry("worker.ts");
  await worker.waitForOutput("Worker started");

  worker.child.kill("SIGTERM");

  expect((await worker.exit).exitCode).toBe(0);
});

test("an unreachable PostgreSQL gives one line that names DATABASE_URL and no password", async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  onTestFinished(() => void listener.close());
  await once(listener, "listening");

  const { exitCode, output } = await startEntry("main.ts", {
    DATABASE_URL: `postgres://user:secret@127.0.0.1:${listener.address().port}/farm`,
  }).exit;

  expect(exitCode).toBe(1);
  expect(output).toMatch(/^Cannot connect to PostgreSQL.*DATABASE_URL\.\n$/);
  expect(output).not.toContain("secret");
});
