import * as Keychain from "react-native-keychain";
import type { SecureStorage } from "../services/secure-storage.ts";

function getServiceName(key: string): string {
  return `com.dronecropmapping.${key}`;
}

export const secureStorage: SecureStorage = {
  async readValue(key) {
    const item = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return item ? item.password : null;
  },
  async writeValue(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: getServiceName(key),
      // Readable while the screen is locked, and never restored to another device.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store key=${key}`);
  },
  async deleteValue(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
};
