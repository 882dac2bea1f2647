import { availableParallelism } from "node:os";
import { APP_SSO_REDIRECT_URL } from "@cropmap/contracts/auth";
import { pickBy } from "es-toolkit";
import { z } from "zod";
import { StartupError } from "./lifecycle.ts";
import type { S3Config } from "./storage/s3-object-store.ts";
import type { OpenMeteoOptions } from "./weather/open-meteo-provider.ts";

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ""));
const proxyListSchema = z
  .string()
  .transform((list) => list.split(",").map((address) => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        "expected an IP address or a CIDR range",
      ),
    ),
  );

export const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL"),
  PUBLIC_URL: baseUrlSchema,
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  TRUSTED_PROXIES: proxyListSchema.optional(),
  AUTH_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
  PROCESSING_CONCURRENCY: z.coerce.number().int().positive().default(availableParallelism),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  STORAGE_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ENDPOINT: httpUrlSchema.optional(),
  OIDC_ISSUER_URL: z.url({ protocol: /^https$/, error: "expected an https:// URL" }).optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OPEN_METEO_URL: baseUrlSchema.default("https://api.open-meteo.com"),
  OPEN_METEO_API_KEY: z.string().optional(),
  ELEVATION_TILE_URL: httpUrlSchema
    .regex(/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/, "expected {z}, {x} and {y} placeholders")
    .default("https://s3.amazonaws.com/elevation-tiles-prod/terrarium/{z}/{x}/{y}.png"),
});
type Environment = z.infer<typeof environmentSchema>;

export interface SsoConfig {
  issuerUrl: string;
  clientId: string;
  clientSecret: string;
  /** Whether the server may send a one-time code to this address of the app. */
  isAppRedirectUrl: (url: string) => boolean;
}

export interface Config {
  databaseUrl: string;
  /** The address at which phones reach the API, without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  logLevel: Environment["LOG_LEVEL"];
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[] | undefined;
  authRequestsPerMinute: number;
  /** The number of processing jobs that one worker runs at once. */
  processingConcurrency: number;
  mail: { smtpUrl: string; from: string };
  storage: { directory: string } | S3Config;
  sso: SsoConfig | null;
  openMeteo: OpenMeteoOptions;
  elevation: { tileUrlTemplate: string };
}

/** Throws `StartupError` naming each invalid variable. An empty variable counts as unset. */
export function parseConfig(variables: Record<string, string | undefined>): Config {
  const { data: environment, error } = environmentSchema.safeParse(pickBy(variables, Boolean), {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  });
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new StartupError(`Invalid configuration. ${problems.join("; ")}`);
  }

  return {
    databaseUrl: environment.DATABASE_URL,
    publicUrl: environment.PUBLIC_URL,
    host: environment.HOST,
    port: environment.PORT,
    logLevel: environment.LOG_LEVEL,
    trustedProxies: environment.TRUSTED_PROXIES,
    authRequestsPerMinute: environment.AUTH_REQUESTS_PER_MINUTE,
    processingConcurrency: environment.PROCESSING_CONCURRENCY,
    mail: { smtpUrl: environment.SMTP_URL, from: environment.MAIL_FROM },
    storage: getStorageConfig(environment),
    sso: getSsoConfig(environment),
    openMeteo: { baseUrl: environment.OPEN_METEO_URL, apiKey: environment.OPEN_METEO_API_KEY },
    elevation: { tileUrlTemplate: environment.ELEVATION_TILE_URL },
  };
}

function getStorageConfig(environment: Environment): Config["storage"] {
  const { STORAGE_DIRECTORY: directory, S3_BUCKET: bucket } = environment;
  if (directory && !bucket) return { directory };
  if (bucket && !directory) {
    return { bucket, region: environment.S3_REGION, endpoint: environment.S3_ENDPOINT };
  }
  throw new StartupError("Invalid configuration. Set exactly one of STORAGE_DIRECTORY, S3_BUCKET");
}

function getSsoConfig(environment: Environment): SsoConfig | null {
  const {
    OIDC_ISSUER_URL: issuerUrl,
    OIDC_CLIENT_ID: clientId,
    OIDC_CLIENT_SECRET: clientSecret,
  } = environment;
  if (!issuerUrl && !clientId && !clientSecret) return null;
  if (!issuerUrl || !clientId || !clientSecret) {
    throw new StartupError(
      "Invalid configuration. Set all or none of OIDC_ISSUER_URL, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET",
    );
  }
  return {
    issuerUrl,
    clientId,
    clientSecret,
    isAppRedirectUrl: (url) => url === APP_SSO_REDIRECT_URL,
  };
}
