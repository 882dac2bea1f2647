import * as oidc from "openid-client";
import type { SsoConfig } from "../config.ts";

const REQUEST_TIMEOUT_SECONDS = 15;

export interface Identity {
  issuer: string;
  subject: string;
  /** Null unless the provider states that it has verified the address. */
  verifiedEmail: string | null;
}

interface AuthorizationSecrets {
  state: string;
  pkceVerifier: string;
}

/** OpenID Connect authorization code flow with PKCE. */
export interface IdentityProvider {
  createAuthorizationUrl: (callbackUrl: string, secrets: AuthorizationSecrets) => Promise<string>;
  /** `responseUrl` is the callback URL with the provider's query parameters. */
  fetchIdentity: (responseUrl: URL, secrets: AuthorizationSecrets) => Promise<Identity>;
}

export function createIdentityProvider({
  issuerUrl,
  clientId,
  clientSecret,
}: SsoConfig): IdentityProvider {
  let configuration: oidc.Configuration | undefined;

  // Discovery is deferred, so that the server starts while the provider is unreachable.
  async function getConfiguration(): Promise<oidc.Configuration> {
    const issuer = new URL(issuerUrl);
    configuration ??= await oidc.discovery(issuer, clientId, clientSecret, undefined, {
      timeout: REQUEST_TIMEOUT_SECONDS,
      execute: issuer.protocol === "http:" ? [oidc.allowInsecureRequests] : [],
    });
    return configuration;
  }

  return {
    async createAuthorizationUrl(callbackUrl, { state, pkceVerifier }) {
      return oidc.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: callbackUrl,
        scope: "openid email",
        // A browser session must not sign in another app, or the phone's previous user, silently.
        prompt: "login",
        state,
        code_challenge: await oidc.calculatePKCECodeChallenge(pkceVerifier),
        code_challenge_method: "S256",
      }).href;
    },

    async fetchIdentity(responseUrl, { state, pkceVerifier }) {
      const provider = await getConfiguration();
      const tokens = await oidc.authorizationCodeGrant(provider, responseUrl, {
        expectedState: state,
        pkceCodeVerifier: pkceVerifier,
        idTokenExpected: true,
      });
      const claims = tokens.claims()!;
      const profile = claims.email
        ? claims
        : await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub);
      const isVerified = profile.email_verified === true && typeof profile.email === "string";
      return {
        issuer: claims.iss,
        subject: claims.sub,
        verifiedEmail: isVerified ? String(profile.email) : null,
      };
    },
  };
}
