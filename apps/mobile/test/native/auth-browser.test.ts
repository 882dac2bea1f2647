import { openBrowser } from "@swan-io/react-native-browser";
import { Linking } from "react-native";
import { authBrowser } from "../../src/native/auth-browser.ts";

const AUTHORIZATION_URL = "https://sso.example.com/authorize";
const REDIRECT_URL = "dronecropmapping://sso?code=1";

jest.mock("@swan-io/react-native-browser", () => ({
  openBrowser: jest.fn(async () => {}),
  closeBrowser() {},
}));

function emitLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  listener({ url });
}

function emitBrowserClose() {
  const [, options] = jest.mocked(openBrowser).mock.lastCall!;
  options!.onClose!();
}

test("resolves with the redirect that precedes the browser's close event", async () => {
  const session = authBrowser.openAuthSession(AUTHORIZATION_URL);

  emitLink(REDIRECT_URL);
  emitBrowserClose();

  expect(await session).toBe(REDIRECT_URL);
});

test("ignores a deep link that is not the redirect", async () => {
  const session = authBrowser.openAuthSession(AUTHORIZATION_URL);

  emitLink("dronecropmapping://uploads");
  emitLink(REDIRECT_URL);

  expect(await session).toBe(REDIRECT_URL);
});

test("resolves with null when the user closes the browser", async () => {
  const session = authBrowser.openAuthSession(AUTHORIZATION_URL);

  emitBrowserClose();

  expect(await session).toBeNull();
});

test("rejects when no browser opens", async () => {
  jest.mocked(openBrowser).mockRejectedValueOnce(new Error("No activity"));

  await expect(authBrowser.openAuthSession(AUTHORIZATION_URL)).rejects.toThrow("No activity");
});
