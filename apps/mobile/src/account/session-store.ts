import { authSessionSchema, type AuthSession } from "@cropmap/contracts/auth";
import { v4 as createUuid } from "uuid";
import { z } from "zod";
import type { SecureStorage } from "../services/secure-storage.ts";

const SESSION_KEY = "session";
const DEVICE_ID_KEY = "deviceId";
const SESSION_FORMAT_VERSION = 1;

const storedSessionSchema = authSessionSchema.extend({
  version: z.literal(SESSION_FORMAT_VERSION),
});

export async function readStoredSession(storage: SecureStorage): Promise<AuthSession | null> {
  const json = await storage.readValue(SESSION_KEY);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

export function writeStoredSession(storage: SecureStorage, session: AuthSession): Promise<void> {
  return storage.writeValue(
    SESSION_KEY,
    JSON.stringify({ version: SESSION_FORMAT_VERSION, ...session }),
  );
}

export function deleteStoredSession(storage: SecureStorage): Promise<void> {
  return storage.deleteValue(SESSION_KEY);
}

/** The ID outlives a sign-out, so the device can still resume the missions that it flew. */
export async function readOrCreateDeviceId(storage: SecureStorage): Promise<string> {
  const storedId = await storage.readValue(DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = createUuid();
  await storage.writeValue(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
