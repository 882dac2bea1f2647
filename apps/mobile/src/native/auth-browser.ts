import { APP_SSO_REDIRECT_URL } from "@cropmap/contracts/auth";
import { closeBrowser, openBrowser } from "@swan-io/react-native-browser";
import { Linking } from "react-native";
import type { AuthBrowser } from "../services/auth-browser.ts";

function openAuthSession(url: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const subscription = Linking.addEventListener("url", (link) => {
      if (!link.url.startsWith(APP_SSO_REDIRECT_URL)) return;
      finishSession(link.url);
      closeBrowser();
    });

    function finishSession(redirectUrl: string | null): void {
      subscription.remove();
      resolve(redirectUrl);
    }

    // Android delivers the link before it resumes the activity, which is what calls `onClose`.
    const onClose = (): void => finishSession(null);
    openBrowser(url, { dismissButtonStyle: "cancel", onClose }).catch((error: unknown) => {
      subscription.remove();
      reject(error);
    });
  });
}

export const authBrowser: AuthBrowser = { redirectUrl: APP_SSO_REDIRECT_URL, openAuthSession };
