import { join } from "node:path";
import { getDevDatabaseUrl } from "./databases.ts";

export interface DevOptions {
  databaseUrl: string;
  /** Holds stored objects and caches. */
  dataDirectory: string;
  /** Server variables that replace the development defaults. */
  variables?: Record<string, string | undefined>;
}

/** The options of `npm run dev`. */
export function readDevOptions(): DevOptions {
  return {
    databaseUrl: getDevDatabaseUrl(),
    dataDirectory: process.env.DATA_DIRECTORY || join(import.meta.dirname, "../../../.data"),
    variables: process.env,
  };
}

/** A complete environment for `parseConfig`. */
export function createDevEnvironment({
  databaseUrl,
  dataDirectory,
  variables = {},
}: DevOptions): Record<string, string | undefined> {
  return {
    HOST: "127.0.0.1",
    PUBLIC_URL: "http://127.0.0.1",
    LOG_LEVEL: "warn",
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "Drone Crop Mapping <no-reply@example.com>",
    STORAGE_DIRECTORY: variables.S3_BUCKET ? undefined : join(dataDirectory, "objects"),
    // Every local client has the same IP address.
    AUTH_REQUESTS_PER_MINUTE: "10000",
    ...variables,
    DATABASE_URL: databaseUrl,
  };
}
