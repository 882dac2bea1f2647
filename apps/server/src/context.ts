import { PgBoss } from "pg-boss";
import type { Logger } from "pino";
import type { Config } from "./config.ts";
import { openDatabase, type Database } from "./database/database.ts";
import { createQueues } from "./jobs.ts";
import { createLogger } from "./logger.ts";
import type { ObjectStore } from "./storage/object-store.ts";
import { openObjectStore } from "./storage/open-object-store.ts";

const QUEUE_CONNECTION_COUNT = 4;
/** How often the queue looks for the jobs of a worker that has died. */
const QUEUE_MONITOR_INTERVAL_SECONDS = 10;
const JOB_SHUTDOWN_TIMEOUT_MILLIS = 30_000;

/** The dependencies that the API and the worker share. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  database: Database;
  queue: PgBoss;
  objectStore: ObjectStore;
}

/** Connects to PostgreSQL and applies pending migrations. */
export async function openServerContext(
  config: Config,
  logger: Logger = createLogger(config.logLevel),
): Promise<ServerContext> {
  const database = await openDatabase(config.databaseUrl, logger);

  const queue = new PgBoss({
    connectionString: config.databaseUrl,
    max: QUEUE_CONNECTION_COUNT,
    useListenNotify: true,
    superviseIntervalSeconds: QUEUE_MONITOR_INTERVAL_SECONDS,
    monitorIntervalSeconds: QUEUE_MONITOR_INTERVAL_SECONDS,
  });
  queue.on("error", (error) => logger.error({ err: error }, "Job queue error"));
  await queue.start();
  await createQueues(queue);

  const objectStore = await openObjectStore(config.storage);
  return { config, logger, database, queue, objectStore };
}

/** Waits for running jobs. One that exceeds the timeout is failed, so another worker retries it. */
export async function closeServerContext({ queue, database }: ServerContext): Promise<void> {
  await queue.stop({ timeout: JOB_SHUTDOWN_TIMEOUT_MILLIS });
  await database.$client.end();
}
