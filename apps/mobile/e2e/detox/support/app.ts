import detox from "detox";
import { vi } from "vitest";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import { PASSWORD } from "./server.ts";

/** A regular expression must match the whole text. */
type TextPattern = string | RegExp;

const RETRY_OPTIONS = { timeout: 180_000, interval: 500 };

/** In dp from the top-left corner: on the map, clear of the header and the panel. */
const MAP_POINT = { x: 200, y: 280 };

function retryAction<Result>(action: () => Promise<Result>) {
  return vi.waitFor(action, RETRY_OPTIONS);
}

function isAndroid() {
  return detox.device.getPlatform() === "android";
}

/**
 * On Android, a button's label also matches its text and each ancestor without other labels. On
 * iOS, it matches only the text, if the button has one. A tap on any of them presses the button.
 */
function findByLabel(label: TextPattern) {
  return detox.element(detox.by.label(label)).atIndex(0);
}

async function readAttributes(element: Detox.NativeElement) {
  return (await retryAction(() => element.getAttributes())) as Detox.ElementAttributes;
}

export async function readText(text: TextPattern) {
  return (await readAttributes(detox.element(detox.by.text(text)).atIndex(0))).text!;
}

export async function readLabel(label: TextPattern) {
  return (await readAttributes(findByLabel(label))).label!;
}

/** Presses the card or row that holds `text`. */
export async function pressText(text: TextPattern) {
  await retryAction(() => detox.element(detox.by.text(text)).atIndex(0).tap());
}

export async function pressButton(label: string, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) await retryAction(() => findByLabel(label).tap());
}

export async function scrollToButton(label: string) {
  // On iOS, the type "scrollview" matches two views for each `ScrollView`, which fails the action.
  const scrollViewType = isAndroid() ? "scrollview" : "UIScrollView";
  const scrollView = detox.by.type(scrollViewType).withDescendant(detox.by.label(label));
  await retryAction(() =>
    detox.waitFor(findByLabel(label)).toBeVisible().whileElement(scrollView).scroll(150, "down"),
  );
}

export async function enterText(label: string, text: string) {
  const input = detox.element(detox.by.label(label).and(detox.by.type("input-field")));
  await retryAction(() => input.atIndex(0).replaceText(text));
}

export function tapMap() {
  const shouldIgnoreStatusBar = false;
  return detox.device.tap(MAP_POINT, shouldIgnoreStatusBar);
}

export async function expandMapPanel() {
  await retryAction(() => findByLabel("Bottom sheet handle").swipe("up"));
}

/** iOS reports a disabled button by an accessibility trait, and Android by the view's state. */
export async function isButtonEnabled(label: string) {
  const result = await retryAction(() => detox.element(detox.by.label(label)).getAttributes());
  if (isAndroid()) {
    const matches = "elements" in result ? result.elements : [result];
    return matches.every(({ enabled }) => enabled);
  }
  const disabledButton = detox.by.traits(["notEnabled"]).withDescendant(detox.by.text(label));
  return detox
    .expect(detox.element(disabledButton))
    .toExist()
    .then(
      () => false,
      () => true,
    );
}

/** Reinstalls the app and signs in to the account of `client`. */
export async function launchApp(client: TestClient) {
  if (!isAndroid()) await detox.device.clearKeychain();
  // The simulator's timers and the sync request never end, so Detox would never see an idle app.
  await detox.device.launchApp({ delete: true, launchArgs: { detoxEnableSynchronization: 0 } });
  await enterText("E-mail", client.user.email);
  await enterText("Password", PASSWORD);
  await pressButton("Sign in");
  await readText("Fields");
}

export async function pressSimulatorControl(label: string, tapCount = 1) {
  await pressButton("Simulator controls");
  await scrollToButton(label);
  await pressButton(label, tapCount);
  await pressButton("Close");
}
