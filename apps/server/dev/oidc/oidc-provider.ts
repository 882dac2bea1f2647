import { generateKeyPair, randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import type Provider from "oidc-provider";
import type { SsoConfig } from "../../src/config.ts";

const CLIENT = { clientId: "drone-crop-mapping", clientSecret: randomUUID() };
const LIFETIME_SECONDS = 900;

export interface LocalOidcProvider {
  client: Omit<SsoConfig, "isAppRedirectUrl">;
  stop: () => Promise<void>;
}

/** An OpenID provider that signs in any address. It is set up by its first request. */
export async function startOidcProvider(getCallbackUrl: () => string): Promise<LocalOidcProvider> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const issuerUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const verifiedEmails = new Set<string>();
  let providerPromise: Promise<Provider> | undefined;
  server.on("request", async (request, response) => {
    providerPromise ??= createProvider(issuerUrl, getCallbackUrl(), verifiedEmails);
    const provider = await providerPromise;
    if (!request.url?.startsWith("/interaction/")) return provider.callback()(request, response);
    await handleInteraction(provider, verifiedEmails, request, response).catch((error) =>
      response.writeHead(400, { "Content-Type": "text/plain" }).end(String(error)),
    );
  });

  return {
    client: { issuerUrl, ...CLIENT },
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

async function createProvider(
  issuerUrl: string,
  callbackUrl: string,
  verifiedEmails: Set<string>,
): Promise<Provider> {
  const { default: OidcProvider } = await import("oidc-provider");
  const { privateKey } = await promisify(generateKeyPair)("rsa", { modulusLength: 2048 });
  const artifactNames = ["AccessToken", "Grant", "IdToken", "Interaction", "Session"];
  return new OidcProvider(issuerUrl, {
    clients: [
      {
        client_id: CLIENT.clientId,
        client_secret: CLIENT.clientSecret,
        redirect_uris: [callbackUrl],
        token_endpoint_auth_method: "client_secret_post",
      },
    ],
    claims: { email: ["email", "email_verified"] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(artifactNames.map((name) => [name, LIFETIME_SECONDS])),
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: verifiedEmails.has(email) }),
    }),
  });
}

async function handleInteraction(
  provider: Provider,
  verifiedEmails: Set<string>,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.method !== "POST") {
    const page = await readFile(join(import.meta.dirname, "sign-on.html"));
    response.writeHead(200, { "Content-Type": "text/html" }).end(page);
    return;
  }

  const form = new URLSearchParams(await text(request));
  const email = form.get("email");
  if (!email || form.has("isDenied")) {
    return provider.interactionFinished(request, response, { error: "access_denied" });
  }
  if (form.has("isVerified")) verifiedEmails.add(email);
  else verifiedEmails.delete(email);

  const grant = new provider.Grant({ accountId: email, clientId: CLIENT.clientId });
  grant.addOIDCScope("openid email");
  await provider.interactionFinished(request, response, {
    login: { accountId: email },
    consent: { grantId: await grant.save() },
  });
}
