import { eq, sql } from "drizzle-orm";
import type { RouteShorthandOptions } from "fastify";
import type { ServerContext } from "../context.ts";
import type { Database, Executor } from "../database/database.ts";
import { rateLimits } from "../database/schema/auth.ts";
import { HttpError } from "../http/errors.ts";
import { getExpiryDate, hashSecret } from "./secrets.ts";

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMinutes: number;
}

/** Counts a request in a fixed window that all API processes share. Throws 429 over the limit. */
export async function enforceRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const hasWindowEnded = sql`${rateLimits.expiresAt} <= now()`;
  const [{ requestCount, expiresAt }] = await database
    .insert(rateLimits)
    .values({
      key: getKey(limit, subject),
      requestCount: 1,
      expiresAt: getExpiryDate(limit.windowMinutes),
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        requestCount: sql`case when ${hasWindowEnded} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${hasWindowEnded} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  if (requestCount <= limit.maxRequestCount) return;

  throw new HttpError(429, {
    code: "rate_limited",
    message: `Rate limit ${limit.name} is exceeded until ${expiresAt.toISOString()}`,
    userMessage: `Too many tries. Try again ${formatRelativeTime(expiresAt)}.`,
  });
}

export async function resetRateLimit(
  executor: Executor,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await executor.delete(rateLimits).where(eq(rateLimits.key, getKey(limit, subject)));
}

/** Options of a route that needs no token and is limited by the client's IP address instead. */
export function createPublicRouteOptions({
  database,
  config,
}: ServerContext): Pick<RouteShorthandOptions, "config" | "onRequest"> {
  const limit = {
    name: "ip_address",
    maxRequestCount: config.authRequestsPerMinute,
    windowMinutes: 1,
  };
  return {
    config: { isPublic: true },
    onRequest: async (request) => enforceRateLimit(database, limit, request.ip),
  };
}

function getKey({ name }: RateLimit, subject: string): string {
  return `${name}:${hashSecret(subject)}`;
}

function formatRelativeTime(date: Date): string {
  const formatter = new Intl.RelativeTimeFormat("en");
  const minutes = Math.max(1, Math.ceil((date.getTime() - Date.now()) / 60_000));
  return minutes <= 90
    ? formatter.format(minutes, "minute")
    : formatter.format(Math.ceil(minutes / 60), "hour");
}
