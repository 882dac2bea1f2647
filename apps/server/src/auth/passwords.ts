import type { AuthSession, CodeConfirmation, SignInRequest } from "@cropmap/contracts/auth";
import * as argon2 from "@node-rs/argon2";
import type { Database } from "../database/database.ts";
import { HttpError } from "../http/errors.ts";
import { consumeEmailCode, issueEmailCode, type CodePurpose } from "./email-codes.ts";
import {
  ACCOUNT_EXISTS_MAIL,
  createPasswordResetMail,
  createSignUpMail,
  NO_ACCOUNT_MAIL,
} from "./mail-texts.ts";
import type { MailContent } from "./mailer.ts";
import { enforceRateLimit, resetRateLimit, type RateLimit } from "./rate-limits.ts";
import { issueToken, revokeAllTokens } from "./tokens.ts";
import { findUserByEmail, upsertUser } from "./users.ts";

const SIGN_IN_LIMIT: RateLimit = { name: "sign_in", maxRequestCount: 10, windowMinutes: 15 };
const MAIL_LIMIT: RateLimit = { name: "mail", maxRequestCount: 10, windowMinutes: 24 * 60 };

export async function signInWithPassword(
  database: Database,
  { email, password, deviceId }: SignInRequest,
): Promise<AuthSession> {
  await enforceRateLimit(database, SIGN_IN_LIMIT, email);
  const user = await findUserByEmail(database, email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) {
    throw new HttpError(400, {
      code: "invalid_credentials",
      message: "No account matches email and password",
      userMessage: "That e-mail and password don't match. Check them and try again.",
    });
  }
  await resetRateLimit(database, SIGN_IN_LIMIT, email);
  return issueToken(database, user, deviceId);
}

/**
 * Only the mail says whether the address has an account. A code is stored even when the mail
 * omits it, so that later responses do not differ either.
 */
export async function prepareCodeMail(
  database: Database,
  email: string,
  purpose: CodePurpose,
): Promise<MailContent> {
  await enforceRateLimit(database, MAIL_LIMIT, email);
  const code = await issueEmailCode(database, email, purpose);
  const user = await findUserByEmail(database, email);
  if (purpose === "sign_up") return user ? ACCOUNT_EXISTS_MAIL : createSignUpMail(code);
  return user ? createPasswordResetMail(code) : NO_ACCOUNT_MAIL;
}

/**
 * Sets the address's password and signs out all other devices. The password arrives together with
 * the code, so nobody can register one in advance for another person's address.
 */
export async function confirmPassword(
  database: Database,
  { email, code, password, deviceId }: CodeConfirmation,
  purpose: CodePurpose,
): Promise<AuthSession> {
  await consumeEmailCode(database, email, purpose, code);
  const passwordHash = await argon2.hash(password);
  return database.transaction(async (transaction) => {
    const user = await upsertUser(transaction, { email, passwordHash });
    await revokeAllTokens(transaction, user.id);
    await resetRateLimit(transaction, SIGN_IN_LIMIT, email);
    return issueToken(transaction, user, deviceId);
  });
}

async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);
  // Takes as long as a verification, so the response time does not reveal an unknown address.
  await argon2.hash(password);
  return false;
}
