import type { AuthSession, User } from "@cropmap/contracts/auth";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Database, Executor } from "../database/database.ts";
import { authTokens } from "../database/schema/auth.ts";
import { generateSecret, getExpiryDate, hashSecret } from "./secrets.ts";

const MINUTES_PER_DAY = 24 * 60;
/** Counted from the last use, and long enough to span the off-season. */
const TOKEN_LIFETIME_MINUTES = 240 * MINUTES_PER_DAY;

export interface Authentication {
  userId: string;
  deviceId: string;
}

/** Replaces the token that this device had for the account. */
export async function issueToken(
  executor: Executor,
  { id, email, createdAt }: User,
  deviceId: string,
): Promise<AuthSession> {
  const token = generateSecret();
  await revokeDeviceTokens(executor, { userId: id, deviceId });
  await executor.insert(authTokens).values({
    tokenHash: hashSecret(token),
    userId: id,
    deviceId,
    expiresAt: getExpiryDate(TOKEN_LIFETIME_MINUTES),
  });
  return { token, user: { id, email, createdAt } };
}

/** The verifier resolves with null for an unknown, revoked or expired token. */
export function createTokenVerifier(
  database: Database,
): (token: string) => Promise<Authentication | null> {
  // Prepared once, because every request runs it.
  const selectToken = database
    .select()
    .from(authTokens)
    .where(
      and(
        eq(authTokens.tokenHash, sql.placeholder("tokenHash")),
        gt(authTokens.expiresAt, sql`now()`),
      ),
    )
    .prepare("select_token");

  return async (token) => {
    const tokenHash = hashSecret(token);
    const [stored] = await selectToken.execute({ tokenHash });
    if (!stored) return null;
    if (stored.expiresAt < getExpiryDate(TOKEN_LIFETIME_MINUTES - MINUTES_PER_DAY)) {
      await database
        .update(authTokens)
        .set({ expiresAt: getExpiryDate(TOKEN_LIFETIME_MINUTES) })
        .where(eq(authTokens.tokenHash, tokenHash));
    }
    return { userId: stored.userId, deviceId: stored.deviceId };
  };
}

export async function revokeDeviceTokens(
  executor: Executor,
  { userId, deviceId }: Authentication,
): Promise<void> {
  await executor
    .delete(authTokens)
    .where(and(eq(authTokens.userId, userId), eq(authTokens.deviceId, deviceId)));
}

export async function revokeAllTokens(executor: Executor, userId: string): Promise<void> {
  await executor.delete(authTokens).where(eq(authTokens.userId, userId));
}
