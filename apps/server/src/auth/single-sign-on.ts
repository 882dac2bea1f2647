import {
  emailSchema,
  type AuthSession,
  type SsoExchangeRequest,
  type SsoFailure,
  type SsoStartRequest,
} from "@cropmap/contracts/auth";
import { and, eq, gt, sql } from "drizzle-orm";
import type { SsoConfig } from "../config.ts";
import type { ServerContext } from "../context.ts";
import type { Database } from "../database/database.ts";
import { ssoAttempts, ssoCodes, ssoIdentities } from "../database/schema/auth.ts";
import { BadRequestError, UpstreamError } from "../http/errors.ts";
import type { Identity, IdentityProvider } from "./identity-provider.ts";
import { generateSecret, getExpiryDate, hashSecret } from "./secrets.ts";
import { issueToken } from "./tokens.ts";
import { readUser, upsertUser } from "./users.ts";

export const SSO_CALLBACK_PATH = "/auth/sso/callback";
const ATTEMPT_LIFETIME_MINUTES = 15;
const CODE_LIFETIME_MINUTES = 2;

export interface SsoContext extends ServerContext {
  sso: SsoConfig;
  provider: IdentityProvider;
}

/** Returns the provider's page for the app to open. */
export async function startSignOn(
  { database, config, sso, provider }: SsoContext,
  { redirectUrl, challenge }: SsoStartRequest,
): Promise<string> {
  if (!sso.isAppRedirectUrl(redirectUrl)) throw new BadRequestError("redirectUrl is not the app's");

  const secrets = { state: generateSecret(), pkceVerifier: generateSecret() };
  await database.insert(ssoAttempts).values({
    stateHash: hashSecret(secrets.state),
    pkceVerifier: secrets.pkceVerifier,
    appChallenge: challenge,
    appRedirectUrl: redirectUrl,
    expiresAt: getExpiryDate(ATTEMPT_LIFETIME_MINUTES),
  });
  return provider
    .createAuthorizationUrl(config.publicUrl + SSO_CALLBACK_PATH, secrets)
    .catch((cause) => {
      throw new UpstreamError("OpenID Connect discovery failed", {
        cause,
        userMessage: "Your sign-on service isn't answering. Try again in a few minutes.",
      });
    });
}

/** Returns the deep link back to the app, or null if `state` is unknown, used or expired. */
export async function completeSignOn(
  { database, logger, provider }: SsoContext,
  responseUrl: URL,
): Promise<string | null> {
  const state = responseUrl.searchParams.get("state") ?? "";
  const [attempt] = await database
    .delete(ssoAttempts)
    .where(and(eq(ssoAttempts.stateHash, hashSecret(state)), gt(ssoAttempts.expiresAt, sql`now()`)))
    .returning();
  if (!attempt) return null;
  const { pkceVerifier, appChallenge, appRedirectUrl } = attempt;
  const createFailureLink = (failure: SsoFailure): string => `${appRedirectUrl}?error=${failure}`;

  if (responseUrl.searchParams.get("error") === "access_denied")
    return createFailureLink("access_denied");
  const identity = await provider
    .fetchIdentity(responseUrl, { state, pkceVerifier })
    .catch((error) => logger.warn({ err: error }, "OpenID Connect code exchange failed"));
  if (!identity) return createFailureLink("provider_error");
  const userId = await linkIdentity(database, identity);
  if (!userId) return createFailureLink("email_not_verified");

  const code = generateSecret();
  const expiresAt = getExpiryDate(CODE_LIFETIME_MINUTES);
  await database
    .insert(ssoCodes)
    .values({ codeHash: hashSecret(code), userId, appChallenge, expiresAt });
  return `${appRedirectUrl}?code=${code}`;
}

/** Another app that intercepts the deep link lacks `verifier`, so it cannot use the code. */
export async function exchangeSignOnCode(
  database: Database,
  { code, verifier, deviceId }: SsoExchangeRequest,
): Promise<AuthSession> {
  const [stored] = await database
    .delete(ssoCodes)
    .where(
      and(
        eq(ssoCodes.codeHash, hashSecret(code)),
        eq(ssoCodes.appChallenge, hashSecret(verifier)),
        gt(ssoCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (!stored) {
    throw new BadRequestError(
      "code is unknown, expired or not bound to verifier",
      "That sign-on has expired. Try again.",
    );
  }
  return issueToken(database, await readUser(database, stored.userId), deviceId);
}

/** Returns the identity's user ID. A new identity needs a verified address; otherwise null. */
async function linkIdentity(
  database: Database,
  { issuer, subject, verifiedEmail }: Identity,
): Promise<string | null> {
  const [linked] = await database
    .select()
    .from(ssoIdentities)
    .where(and(eq(ssoIdentities.issuer, issuer), eq(ssoIdentities.subject, subject)));
  if (linked) return linked.userId;

  const email = emailSchema.safeParse(verifiedEmail).data;
  if (!email) return null;
  const user = await upsertUser(database, { email });
  await database
    .insert(ssoIdentities)
    .values({ issuer, subject, userId: user.id })
    .onConflictDoNothing();
  return user.id;
}
