import {
  authSessionSchema,
  ssoStartResponseSchema,
  type AuthSession,
  type CodeConfirmation,
  type SignInRequest,
  type SsoFailure,
} from "@cropmap/contracts/auth";
import { sha256 } from "js-sha256";
import { v4 as createUuid } from "uuid";
import { readOrCreateDeviceId } from "../../account/session-store.ts";
import { createApiClient } from "../../api/api-client.ts";
import { ApiError } from "../../api/api-error.ts";
import type { Services } from "../../services/services.ts";

const SSO_FAILURE_MESSAGES: Record<SsoFailure, string> = {
  access_denied: "Sign-on wasn't approved. Try again, or use your e-mail and password.",
  email_not_verified:
    "Your sign-on service hasn't verified your e-mail address. Verify it there, or create an account with a password.",
  provider_error: "Your sign-on service had a problem. Try again in a few minutes.",
};

export type CodePurpose = "sign-up" | "password-reset";

export interface AuthClient {
  signIn: (credentials: Omit<SignInRequest, "deviceId">) => Promise<AuthSession>;
  sendCode: (purpose: CodePurpose, email: string) => Promise<void>;
  confirmCode: (
    purpose: CodePurpose,
    confirmation: Omit<CodeConfirmation, "deviceId">,
  ) => Promise<AuthSession>;
  /** Resolves with null when the user closes the browser. */
  signOn: () => Promise<AuthSession | null>;
}

type AuthServices = Pick<Services, "serverUrl" | "fetch" | "secureStorage" | "authBrowser">;

export function createAuthClient({
  serverUrl,
  fetch,
  secureStorage,
  authBrowser,
}: AuthServices): AuthClient {
  const api = createApiClient({ serverUrl, fetch });

  async function requestSession(path: string, values: object): Promise<AuthSession> {
    const body = { ...values, deviceId: await readOrCreateDeviceId(secureStorage) };
    return api.request({ method: "POST", path, body, responseSchema: authSessionSchema });
  }

  async function signOn(): Promise<AuthSession | null> {
    const verifier = createUuid() + createUuid();
    const { authorizationUrl } = await api.request({
      method: "POST",
      path: "/auth/sso/start",
      body: { redirectUrl: authBrowser.redirectUrl, challenge: sha256(verifier) },
      responseSchema: ssoStartResponseSchema,
    });
    const deepLink = await authBrowser.openAuthSession(authorizationUrl);
    if (deepLink === null) return null;
    return requestSession("/auth/sso/exchange", { code: parseSignOnCode(deepLink), verifier });
  }

  return {
    signIn: (credentials) => requestSession("/auth/sign-in", credentials),
    sendCode: (purpose, email) =>
      api.request({ method: "POST", path: `/auth/${purpose}`, body: { email } }),
    confirmCode: (purpose, confirmation) =>
      requestSession(`/auth/${purpose}/confirm`, confirmation),
    signOn,
  };
}

/** The server's deep link has one parameter, `code` or `error`. */
function parseSignOnCode(deepLink: string): string {
  const [, name, value] = /\?(code|error)=([\w-]+)/.exec(deepLink) ?? [];
  if (name === "code") return value;
  throw new ApiError(400, {
    code: "sso_failed",
    message: `Single sign-on failed with error=${value}`,
    userMessage: SSO_FAILURE_MESSAGES[value as SsoFailure],
  });
}
