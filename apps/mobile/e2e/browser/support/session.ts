import type { TestClient } from "../../../../server/test/support/test-client.ts";

/** The preview's secure storage after a sign-in as `client`. */
export async function writeSession({ token, user, deviceId }: TestClient) {
  return [
    { name: "session", value: JSON.stringify({ version: 1, token, user }) },
    { name: "deviceId", value: deviceId },
  ];
}
