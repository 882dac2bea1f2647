import { join } from "node:path";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";
import { StartupError } from "../lifecycle.ts";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
/** The database, or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MILLIS = 30_000;
const MIGRATIONS_DIRECTORY = join(import.meta.dirname, "migrations");

export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  await migrateDatabase(databaseUrl);
  const pool = new pg.Pool(getConnectionConfig(databaseUrl));
  // Without these listeners, a restart of PostgreSQL would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (error) => logger.warn({ err: error }, "PostgreSQL connection lost")),
  );
  return drizzle({ client: pool, casing: "snake_case" });
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const address = `${client.host}:${client.port}`;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${address} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  });
  return client;
}

/** The SQLSTATE of the PostgreSQL error that `error` is or wraps. */
export function getSqlState(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? getSqlState(error.cause) : undefined;
}

async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Processes that start together migrate one at a time. Disconnecting releases the lock.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

function getConnectionConfig(databaseUrl: string): pg.ClientConfig {
  return { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLIS };
}
