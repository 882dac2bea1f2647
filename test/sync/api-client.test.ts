import { once } from "node:events";
import { expect, test } from "vitest";
import { z } from "zod";
import { createApiClient } from "../../apps/mobile/src/api/api-client.ts";

function requestWith(fetch, options = {}) {
  const request = { path: "/", responseSchema: z.object({ count: z.number() }), ...options };
  return createApiClient({ serverUrl: "", fetch }).request(request);
}

test("a request that gets no response times out as transient", async () => {
  async function waitForAbort(_url, { signal }) {
    await once(signal, "abort");
    throw signal.reason;
  }

  await expect(requestWith(waitForAbort, { timeoutMillis: 1 })).rejects.toMatchObject({
    isTransient: true,
    userMessage: "Can't reach the server. Check your connection and try again.",
  });
});

test("a captive portal's page counts as no response", async () => {
  const request = requestWith(async () => new Response("<html>Welcome</html>"));

  await expect(request).rejects.toMatchObject({ statusCode: null, isTransient: true });
});

test("a proxy's error page becomes a message for the user", async () => {
  const request = requestWith(
    async () => new Response("<html>Bad Gateway</html>", { status: 502 }),
  );

  await expect(request).rejects.toMatchObject({
    userMessage: expect.stringContaining("server has a problem"),
  });
});

test("a refusal carries the server's message for the user", async () => {
  const body = { code: "conflict", message: "status=flying", userMessage: "Land first." };

  const request = requestWith(async () => Response.json(body, { status: 409 }));

  await expect(request).rejects.toMatchObject({ isTransient: false, userMessage: "Land first." });
});
