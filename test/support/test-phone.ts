import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { createSessionController } from "../../apps/mobile/src/account/session-controller.ts";
import { createNodeServices } from "../../apps/mobile/test/support/node-services.ts";
import { createTestClient } from "../../apps/server/test/support/test-client.ts";

/** For `expect.poll`. The timeout only ends a hung test. */
export const POLL_OPTIONS = { timeout: 60_000, interval: 10 };

/**
 * A signed-out phone whose files are deleted when the test ends. Replace `connection.fetch` to
 * observe or answer its requests.
 */
export function createTestPhone(serverUrl = "http://server.test") {
  const directory = mkdtempSync(join(tmpdir(), "cropmap-phone-"));
  onTestFinished(() => rmSync(directory, { recursive: true, maxRetries: 3 }));
  const connection = { fetch };
  const sendRequest = (url, init) => connection.fetch(url, init);
  return { ...createNodeServices({ directory, serverUrl, fetch: sendRequest }), connection };
}

/** A test phone with the properties of its `Account`: a new one, or the one that has `email`. */
export async function openPhone(server, email = undefined) {
  const { token, user, deviceId } = await createTestClient(server, email);
  const phone = createTestPhone(server.url);
  await phone.services.secureStorage.writeValue("deviceId", deviceId);
  const session = createSessionController(phone.services);
  await session.startSession({ token, user });
  onTestFinished(() => session.state.account?.database.close());
  const { account } = session.state;
  return {
    ...account,
    ...phone,
    session,
    readRows: (table) => account.database.select().from(table),
  };
}
