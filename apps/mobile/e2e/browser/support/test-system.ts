import { chromium } from "playwright-core";
import which from "which";
import { createTestClient, type TestClient } from "../../../../server/test/support/test-client.ts";
import { startTestServer } from "../../../../server/test/support/test-server.ts";
import { openPhone, type PhoneOptions } from "./phone.ts";
import { startPreviewServer } from "./preview-server.ts";

/** The real server with its own database, the built preview, and Chromium. */
export async function startTestSystem(serverOptions?: Parameters<typeof startTestServer>[0]) {
  const executablePath = process.env.CHROMIUM_PATH || (await which("chromium"));
  const previewServer = process.env.TEST_PREVIEW_URL ? null : await startPreviewServer();
  const previewUrl = previewServer?.url ?? process.env.TEST_PREVIEW_URL;
  const server = await startTestServer(serverOptions);
  const browser = await chromium.launch({ executablePath });

  return {
    server,
    browser,
    previewUrl,
    /** A device of a new account, or of the account that has `email`. Use it to store records. */
    createClient: (email?: string) => createTestClient(server, email),
    /** Opens the app on a new phone, signed in as `client`, or signed out for null. */
    openPhone: (client: TestClient | null, options?: PhoneOptions) =>
      openPhone(browser, `${previewUrl}/phone.html?serverUrl=${server.url}`, client, options),
    async closePhones() {
      await Promise.all(browser.contexts().map((context) => context.close()));
    },
    async stop() {
      await browser.close();
      await Promise.all([previewServer?.stop(), server.stop()]);
    },
  };
}

export type TestSystem = Awaited<ReturnType<typeof startTestSystem>>;
