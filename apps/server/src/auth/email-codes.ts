import { randomInt } from "node:crypto";
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from "@cropmap/contracts/auth";
import * as argon2 from "@node-rs/argon2";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Database } from "../database/database.ts";
import { emailCodes } from "../database/schema/auth.ts";
import { HttpError } from "../http/errors.ts";
import { getExpiryDate } from "./secrets.ts";

const MAX_ATTEMPT_COUNT = 5;

export type CodePurpose = (typeof emailCodes.$inferSelect)["purpose"];

/** Replaces any earlier code for this address and purpose. */
export async function issueEmailCode(
  database: Database,
  email: string,
  purpose: CodePurpose,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
  const values = {
    codeHash: await argon2.hash(code),
    attemptCount: 0,
    expiresAt: getExpiryDate(EMAIL_CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(emailCodes)
    .values({ email, purpose, ...values })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.purpose], set: values });
  return code;
}

/** Throws unless `code` is the address's current code. A code is accepted once. */
export async function consumeEmailCode(
  database: Database,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const isAddressCode = and(eq(emailCodes.email, email), eq(emailCodes.purpose, purpose));
  // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
  const [stored] = await database
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        isAddressCode,
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();

  if (stored && (await argon2.verify(stored.codeHash, code))) {
    const { rowCount } = await database
      .delete(emailCodes)
      .where(and(isAddressCode, eq(emailCodes.codeHash, stored.codeHash)));
    if (rowCount === 1) return;
  }
  throw new HttpError(400, {
    code: "invalid_code",
    message: "The code is wrong, expired or already used",
    userMessage: stored
      ? "That code isn't right. Check the newest e-mail."
      : "That code no longer works. Send a new one.",
  });
}
