import type { AuthBrowser } from "../../../src/services/auth-browser.ts";
import type { Haptics } from "../../../src/services/haptics.ts";
import type { SecureStorage } from "../../../src/services/secure-storage.ts";
import type { Sharing } from "../../../src/services/sharing.ts";
import type { WakeLock } from "../../../src/services/wake-lock.ts";
import { readStoredFile } from "./origin-storage.ts";

const POPUP_POLL_INTERVAL_MILLIS = 500;

export const previewSecureStorage: SecureStorage = {
  readValue: async (key) => localStorage.getItem(key),
  writeValue: async (key, value) => localStorage.setItem(key, value),
  deleteValue: async (key) => localStorage.removeItem(key),
};

/** A download stands in for the share sheet. */
export const previewSharing: Sharing = {
  async shareFiles(paths) {
    for (const path of paths) {
      const file = await readStoredFile(path);
      const link = document.createElement("a");
      Object.assign(link, { href: URL.createObjectURL(file), download: file.name }).click();
    }
  },
};

/** A popup stands in for the system browser; `auth-callback.html` posts its URL back. */
export const previewAuthBrowser: AuthBrowser = {
  redirectUrl: `${location.origin}/auth-callback.html`,
  async openAuthSession(url) {
    const { promise, resolve } = Promise.withResolvers<string | null>();
    const channel = new BroadcastChannel("auth-callback");
    channel.addEventListener("message", (event) => resolve(event.data));
    const popup = window.open(url, "_blank", "popup,width=420,height=640");
    const timer = setInterval(() => {
      if (!popup || popup.closed) resolve(null);
    }, POPUP_POLL_INTERVAL_MILLIS);
    const redirectUrl = await promise;
    clearInterval(timer);
    channel.close();
    popup?.close();
    return redirectUrl;
  },
};

export const previewHaptics: Haptics = {
  playPattern: (pattern) => console.debug(`Haptic pattern: ${pattern}`),
};

export const previewWakeLock: WakeLock = {
  acquireLock() {
    console.debug("Wake lock acquired");
    return () => console.debug("Wake lock released");
  },
};
