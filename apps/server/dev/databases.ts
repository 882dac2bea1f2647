import { randomUUID } from "node:crypto";
import pg from "pg";
import { connectClient, getSqlState } from "../src/database/database.ts";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/drone_crop_mapping";
const UNKNOWN_DATABASE_SQLSTATE = "3D000";
/** The second occurs when two processes create the database at the same moment. */
const DUPLICATE_DATABASE_SQLSTATES = ["42P04", "23505"];

export interface TemporaryDatabase {
  databaseUrl: string;
  drop: () => Promise<void>;
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Throws `StartupError`, whose message names `DATABASE_URL`, if PostgreSQL is unreachable. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    if (getSqlState(error) !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `drone_crop_mapping_test_${randomUUID().replaceAll("-", "")}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(databaseUrl);
  return {
    databaseUrl,
    drop: () => executeOnServer(databaseUrl, `drop database if exists ${name} with (force)`),
  };
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await executeOnServer(databaseUrl, `create database ${pg.escapeIdentifier(name)}`).catch(
    (error) => {
      if (!DUPLICATE_DATABASE_SQLSTATES.includes(getSqlState(error) ?? "")) throw error;
    },
  );
}

async function executeOnServer(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, "postgres"));
  await client.query(statement).finally(() => client.end());
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
