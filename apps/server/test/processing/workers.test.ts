import { spawn } from "node:child_process";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { closeServerContext, openServerContext } from "../../src/context.ts";
import { startJobHandlers } from "../../src/jobs.ts";
import { PROCESSING_QUEUE } from "../../src/processing/queues.ts";
import { createPhoto } from "../support/records.ts";
import { startTestServer } from "../support/test-server.ts";
import { createUploadClient } from "../uploads/upload-client.ts";
import {
  blockPhotoObject,
  uploadSmallFlight,
  waitForEmptyQueue,
  waitUntilPassing,
  writeSmallFlight,
} from "./small-flight.ts";

const server = await startTestServer({
  variables: { PROCESSING_CONCURRENCY: "1", LOG_LEVEL: "silent" },
});
afterAll(() => server.stop());
const { config, database, queue } = server.context;
await queue.updateQueue(PROCESSING_QUEUE, { retryDelay: 0, retryBackoff: false });
beforeEach(() => queue.deleteAllJobs(PROCESSING_QUEUE));

/** With one capture, each rendering job reads a known photo. */
const [RGB_PATH, RED_PATH, NIR_PATH] = (await writeSmallFlight()).allFilePaths;

const childProcesses = [];
const recordChildProcess = (message) => childProcesses.push(message.process);
subscribe("child_process", recordChildProcess);
afterAll(() => unsubscribe("child_process", recordChildProcess));

async function startWorker() {
  const context = await openServerContext(config);
  await startJobHandlers(context);
  onTestFinished(() => closeServerContext(context));
}

/** Returns a function that kills the worker with its task processes, as a power loss does. */
function spawnWorker() {
  const worker = spawn(process.execPath, [join(import.meta.dirname, "../../dev/worker.ts")], {
    detached: true,
    stdio: "inherit",
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      STORAGE_DIRECTORY: config.storage.directory,
      PROCESSING_CONCURRENCY: "1",
    },
  });
  async function killWorker() {
    if (worker.signalCode) return;
    process.kill(-worker.pid, "SIGKILL");
    await once(worker, "exit");
  }
  onTestFinished(killWorker);
  return killWorker;
}

/** Runs the queue's supervision as if a minute had passed without a heartbeat. */
async function requeueAbandonedJobs() {
  const oneMinuteAgo = sql`now() - interval '1 minute'`;
  await database.execute(sql`update pgboss.job set heartbeat_on = ${oneMinuteAgo}`);
  await database.execute(sql`update pgboss.queue set monitor_claim_on = ${oneMinuteAgo}`);
  await queue.supervise(PROCESSING_QUEUE);
}

/** Requests processing, and returns once the rendering job is blocked on `photo`. */
async function blockRendering(flight, photo) {
  await waitForEmptyQueue(server);
  const block = await blockPhotoObject(server, photo);
  await flight.requestProcessing();
  await block.waitForBlockedJob();
  return block;
}

test("a second worker continues a mission while the first is busy with it", async () => {
  await startWorker();
  const flight = await uploadSmallFlight(server, [RGB_PATH, RED_PATH, NIR_PATH]);
  const block = await blockRendering(flight, flight.photos[0]);

  await startWorker();

  await waitUntilPassing(async () => {
    const { product: products } = (await flight.client.pullChanges()).records;
    const statuses = Object.fromEntries(products.map(({ type, status }) => [type, status]));
    expect(statuses).toEqual({ orthomosaic: "processing", ndvi: "ready" });
  });
  await block.restoreObject();
});

test("another worker repeats only the job of a killed worker", async () => {
  const killWorker = spawnWorker();
  const flight = await uploadSmallFlight(server, [RGB_PATH]);
  const block = await blockRendering(flight, flight.photos[0]);

  await killWorker();
  await block.restoreObject();
  await requeueAbandonedJobs();
  await startWorker();

  expect((await flight.waitForProducts()).orthomosaic.status).toBe("ready");
  const jobs = await queue.findJobs(PROCESSING_QUEUE);
  expect(jobs.filter(({ retryCount }) => retryCount > 0)).toHaveLength(1);
});

test("a worker repeats the task of a process that crashed", async () => {
  await startWorker();
  const flight = await uploadSmallFlight(server, [RGB_PATH]);
  const block = await blockRendering(flight, flight.photos[0]);
  await block.restoreObject();

  childProcesses.at(-1).kill("SIGKILL");

  expect((await flight.waitForProducts()).orthomosaic.status).toBe("ready");
});

test.each([
  ["mission", ({ client, mission }) => client.deleteRecord("mission", mission.id)],
  ["account", ({ client }) => client.request("DELETE", "/account", { email: client.user.email })],
])("deleting the %s stops a running job and leaves no objects", async (_name, deleteRecord) => {
  await startWorker();
  const flight = await uploadSmallFlight(server, [RGB_PATH]);
  await blockRendering(flight, flight.photos[0]);

  await deleteRecord(flight);

  await waitForEmptyQueue(server);
  await waitUntilPassing(async () => expect(await flight.listKeys()).toEqual([]));
});

test("a rebuild that cancels a running job keeps the files of its run's ready product", async () => {
  await Promise.all([startWorker(), startWorker()]);
  const flight = await uploadSmallFlight(server, [RGB_PATH, RED_PATH, NIR_PATH]);
  await blockRendering(flight, flight.photos[0]);
  const readyProduct = await waitUntilPassing(async () => {
    const { product: products } = (await flight.client.pullChanges()).records;
    const product = products.find(({ status }) => status === "ready");
    expect(product).toBeDefined();
    return product;
  });
  await flight.client.saveRecord("photo", createPhoto(flight.mission));
  const { photo: photos } = (await flight.client.pullChanges()).records;

  await flight.requestProcessing({ photoIds: photos.map(({ id }) => id) });

  await waitForEmptyQueue(server);
  expect(await flight.listKeys(`products/${readyProduct.id}/`)).not.toEqual([]);
});

test("a large mission advances while small missions have jobs waiting", async () => {
  const largeFlight = await createUploadClient(server);
  await largeFlight.uploadPhoto();
  const block = await blockPhotoObject(server, await largeFlight.uploadPhoto());
  await Array.fromAsync({ length: 6 }, async () =>
    (await createUploadClient(server)).uploadPhoto(),
  );

  await startWorker();
  await block.waitForBlockedJob();

  expect(await queue.findJobs(PROCESSING_QUEUE, { queued: true })).not.toEqual([]);
});

test("a small mission finishes before the earlier backlog of a large one", async () => {
  const largeFlight = await createUploadClient(server);
  const photos = await Array.fromAsync({ length: 8 }, () => largeFlight.uploadPhoto());
  const block = await blockPhotoObject(server, photos.at(-1));
  const smallFlight = await uploadSmallFlight(server, [RGB_PATH]);
  await smallFlight.requestProcessing();

  await startWorker();
  await block.waitForBlockedJob();

  expect(await smallFlight.readMissionStatus()).toBe("done");
});
