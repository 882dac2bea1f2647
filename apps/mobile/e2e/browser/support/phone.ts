import { type LatLng, projectToWorldPixel } from "@cropmap/geo";
import type { Browser, Page } from "playwright-core";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type {
  DeviceConditions,
  SimulatedDevice,
} from "../../../dev/simulated-device/simulated-device.ts";
import { writeSession } from "./session.ts";

/** Exists in the page, where `page.evaluate` runs its callback. */
declare const simulation: { device: SimulatedDevice };

export interface PhoneOptions {
  viewport?: { width: number; height: number };
  colorScheme?: "light" | "dark";
  deviceScaleFactor?: number;
  safeAreaInsets?: { top: number; bottom: number };
}

// The timeout only ends a hung test. Speed is measured by `npm run benchmark`.
const ACTION_TIMEOUT_MILLIS = 90_000;

function createPhone(page: Page) {
  const visible = { visible: true };
  const getButton = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true }).last();
  const getText = (text: string | RegExp) => page.getByText(text).filter(visible).first();
  const getMap = () => page.locator(".map-canvas").filter(visible);

  /** Resolves when the visible map has drawn everything, with its camera. */
  async function waitForMap(): Promise<{ center: LatLng; zoom: number }> {
    const camera = await getMap()
      .and(page.locator('[aria-busy="false"]'))
      .getAttribute("data-camera");
    return JSON.parse(camera!);
  }

  async function projectToPage(position: LatLng) {
    const camera = await waitForMap();
    const box = (await getMap().boundingBox())!;
    const pixel = projectToWorldPixel(position, camera.zoom);
    const center = projectToWorldPixel(camera.center, camera.zoom);
    return {
      x: box.x + box.width / 2 + pixel.x - center.x,
      y: box.y + box.height / 2 + pixel.y - center.y,
    };
  }

  return {
    page,
    getButton,
    getText,
    waitForMap,
    projectToPage,
    pressButton: (name: string | RegExp) => getButton(name).click(),
    pressTab: (name: string) => page.getByRole("tab", { name }).click(),
    enterText: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).filter(visible).fill(text),
    /** Waits for a visible element that contains `text`, and resolves with all of its text. */
    readText: (text: string | RegExp) => getText(text).innerText(),
    async tapMap(position: LatLng) {
      const { x, y } = await projectToPage(position);
      await page.mouse.click(Math.round(x), Math.round(y));
    },
    /** Presses a button that opens a picker, and picks the file or directory at `path`. */
    async pickPath(buttonName: string | RegExp, path: string) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        getButton(buttonName).click(),
      ]);
      await chooser.setFiles(path);
    },
    setConditions: (changes: Partial<DeviceConditions>) =>
      page.evaluate((conditions) => simulation.device.setConditions(conditions), changes),
  };
}

export type Phone = ReturnType<typeof createPhone>;

export async function openPhone(
  browser: Browser,
  url: string,
  client: TestClient | null,
  { safeAreaInsets, ...contextOptions }: PhoneOptions = {},
): Promise<Phone> {
  const localStorage = client ? await writeSession(client) : [];
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...contextOptions,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MILLIS);
  page.on("pageerror", (error) => console.error("Uncaught error in the app:", error));
  if (safeAreaInsets) {
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
  }
  await page.goto(url);
  return createPhone(page);
}
