import type { Page, Request } from "playwright-core";

const DISPLAYS = {
  regular: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  small: {
    viewport: { width: 360, height: 640 },
    insets: { top: 24, right: 0, bottom: 16, left: 0 },
  },
  landscape: {
    viewport: { width: 640, height: 360 },
    insets: { top: 24, right: 0, bottom: 16, left: 24 },
  },
  // Chromium has no on-screen keyboard. This is the part of the regular display above one of 336 dp.
  keyboard: {
    viewport: { width: 390, height: 508 },
    insets: { top: 47, right: 0, bottom: 0, left: 0 },
  },
};

/** Longer than the app's sheet and camera animations. */
const ANIMATION_MILLIS = 450;
const THEME_CHANGE_MILLIS = 100;

/** Runs in the page. Chromium drops a query's change event if a render reads `matches` first. */
function preserveMediaQueryEvents() {
  const { get } = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, "matches")!;
  Object.defineProperty(MediaQueryList.prototype, "matches", {
    get() {
      return get!.call(matchMedia(this.media));
    },
  });
}

/** Returns the set of basemap tile requests in progress, which the server renders on demand. */
function trackBasemapRequests(page: Page) {
  const requests = new Set<Request>();
  page.on("request", (request) => {
    if (request.url().includes("/dev/basemap/")) requests.add(request);
  });
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  page.on("framenavigated", () => requests.clear());
  return requests;
}

export async function createScreenCapture(page: Page, pathPrefix: string) {
  await page.addInitScript(preserveMediaQueryEvents);
  await page.evaluate(preserveMediaQueryEvents);
  const basemapRequests = trackBasemapRequests(page);
  const session = await page.context().newCDPSession(page);

  async function setDisplay(name: keyof typeof DISPLAYS) {
    const { viewport, insets } = DISPLAYS[name];
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(viewport);
    await waitUntilDrawn();
  }

  async function waitUntilDrawn() {
    await page.waitForTimeout(ANIMATION_MILLIS);
    const busyMap = page.locator('.map-canvas[aria-busy="true"]').filter({ visible: true });
    await busyMap.waitFor({ state: "hidden" });
    while (basemapRequests.size > 0) await page.waitForTimeout(ANIMATION_MILLIS);
  }

  function saveScreenshot(stateName: string, variantName: string) {
    return page.screenshot({ path: `${pathPrefix}.${stateName}.${variantName}.png` });
  }

  /** Captures the regular display in light and dark. */
  async function captureState(stateName: string) {
    await waitUntilDrawn();
    await saveScreenshot(stateName, "light");
    await page.emulateMedia({ colorScheme: "dark" });
    await page.waitForTimeout(THEME_CHANGE_MILLIS);
    await saveScreenshot(stateName, "dark");
    await page.emulateMedia({ colorScheme: "light" });
  }

  /** Captures as `captureState` does, and also the small and the landscape display. */
  async function captureAllSizes(stateName: string) {
    await captureState(stateName);
    for (const displayName of ["small", "landscape"] as const) {
      await setDisplay(displayName);
      await saveScreenshot(stateName, displayName);
    }
    await setDisplay("regular");
  }

  /** Captures a form with its focused input scrolled into view, as a phone does. */
  async function captureWithKeyboard(stateName: string) {
    await setDisplay("keyboard");
    await page.evaluate(() => document.activeElement?.scrollIntoView({ block: "nearest" }));
    await saveScreenshot(stateName, "keyboard");
    await setDisplay("regular");
  }

  await setDisplay("regular");
  return { captureState, captureAllSizes, captureWithKeyboard };
}

export type ScreenCapture = Awaited<ReturnType<typeof createScreenCapture>>;
