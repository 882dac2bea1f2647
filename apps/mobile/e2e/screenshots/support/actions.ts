import type { Locator } from "playwright-core";
import type { Permission } from "../../../src/services/permissions.ts";
import type { Phone } from "../../browser/support/phone.ts";

export function selectOption({ page }: Phone, name: string | RegExp) {
  return page.getByRole("radio", { name }).last().click();
}

export function denyPermission({ page }: Phone, permission: Permission) {
  return page.evaluate(
    (name) => window.simulation!.device.setPermission(name, "denied"),
    permission,
  );
}

export function scrollToElement(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "nearest" }));
}

/** Drags the handle of a map screen's sheet to the page coordinate `targetY`. */
async function dragPanel({ page }: Phone, targetY: number) {
  const handle = page.getByLabel("Bottom sheet handle").filter({ visible: true });
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, targetY, { steps: 6 });
  await page.mouse.up();
}

export function expandPanel(phone: Phone) {
  return dragPanel(phone, 100);
}

export function collapsePanel(phone: Phone) {
  return dragPanel(phone, 700);
}

/** Presses a button that opens a picker, and picks a file that has `content`. */
export async function pickTextFile(
  phone: Phone,
  buttonName: string,
  fileName: string,
  content: string,
) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.pressButton(buttonName),
  ]);
  await chooser.setFiles({ name: fileName, mimeType: "text/plain", buffer: Buffer.from(content) });
}
