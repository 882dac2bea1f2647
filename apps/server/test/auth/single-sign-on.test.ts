import { hash, randomUUID } from "node:crypto";
import { APP_SSO_REDIRECT_URL } from "@cropmap/contracts/auth";
import { afterAll, expect, test } from "vitest";
import { ssoCodes } from "../../src/database/schema/auth.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";

const VERIFIER = randomUUID();

const server = await startTestServer();
afterAll(() => server.stop());

function startSignOn(redirectUrl = APP_SSO_REDIRECT_URL) {
  const payload = { redirectUrl, challenge: hash("sha256", VERIFIER) };
  return server.httpServer.inject({ method: "POST", url: "/auth/sso/start", payload });
}

/** Follows redirects with cookies, as a browser would, and submits the provider's form. */
async function completeBrowserFlow(form = {}) {
  const cookies = new Map();
  let url = new URL((await startSignOn()).json().authorizationUrl);
  let callbackUrl;
  while (url.protocol === "http:") {
    const body = new URLSearchParams({
      email: `${randomUUID()}@example.com`,
      isVerified: "on",
      ...form,
    });
    if (form.isVerified === false) body.delete("isVerified");
    const response = await fetch(url, {
      redirect: "manual",
      headers: { cookie: [...cookies.values()].join("; ") },
      ...(url.pathname.startsWith("/interaction/") && { method: "POST", body }),
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
    expect(response.headers.get("location"), await response.text()).toBeTruthy();
    callbackUrl = url;
    url = new URL(response.headers.get("location"), url);
  }
  return { callbackUrl, deepLink: url.href, code: url.searchParams.get("code") };
}

function exchangeCode(code, verifier = VERIFIER) {
  const payload = { code, verifier, deviceId: randomUUID() };
  return server.httpServer.inject({ method: "POST", url: "/auth/sso/exchange", payload });
}

test("creates an account for a new verified address", async () => {
  const { code } = await completeBrowserFlow({ email: "New.Grower@example.com" });

  expect((await exchangeCode(code)).json().user.email).toBe("new.grower@example.com");
});

test("links a verified address to its existing account", async () => {
  const { user } = await createTestClient(server);

  const { code } = await completeBrowserFlow({ email: user.email });

  expect((await exchangeCode(code)).json().user).toEqual(user);
});

test("does not link an unverified address", async () => {
  const { user } = await createTestClient(server);

  const { deepLink } = await completeBrowserFlow({ email: user.email, isVerified: false });

  expect(deepLink).toBe(`${APP_SSO_REDIRECT_URL}?error=email_not_verified`);
});

test("returns to the app when the user denies access", async () => {
  const { deepLink } = await completeBrowserFlow({ isDenied: "on" });

  expect(deepLink).toBe(`${APP_SSO_REDIRECT_URL}?error=access_denied`);
});

test("refuses the code from an app that did not start the sign-on", async () => {
  const { code } = await completeBrowserFlow();

  expect((await exchangeCode(code, randomUUID())).statusCode).toBe(400);
});

test("accepts the code once", async () => {
  const { code } = await completeBrowserFlow();

  const responses = [await exchangeCode(code), await exchangeCode(code)];

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 400]);
});

test("refuses an expired code", async () => {
  const { code } = await completeBrowserFlow();
  await server.context.database.update(ssoCodes).set({ expiresAt: new Date(0) });

  expect((await exchangeCode(code)).statusCode).toBe(400);
});

test("refuses a repeated callback", async () => {
  const { callbackUrl } = await completeBrowserFlow();

  expect((await fetch(callbackUrl, { redirect: "manual" })).status).toBe(400);
});

test("refuses a redirect URL that is not the app's", async () => {
  expect((await startSignOn("otherapp://sso")).statusCode).toBe(400);
});
