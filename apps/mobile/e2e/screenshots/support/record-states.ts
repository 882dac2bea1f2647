import { injectQueryFault } from "./faults.ts";
import type { ScenePhone } from "./scene.ts";

interface RecordStateOptions {
  /** A table that the screen reads. */
  tableName: string;
  /** Navigates from the Field list to the screen that precedes it. */
  openParent: () => Promise<void>;
  openScreen: () => Promise<void>;
}

/** Captures a screen's `loading` and `error` states, and returns to the Field list. */
export async function captureRecordStates(
  phone: ScenePhone,
  { tableName, openParent, openScreen }: RecordStateOptions,
) {
  await openParent();
  await injectQueryFault(phone, tableName, "stall");
  await openScreen();
  await phone.page.getByLabel("Loading").filter({ visible: true }).first().waitFor();
  await phone.captureState("loading");
  await phone.page.reload();

  await openParent();
  await injectQueryFault(phone, tableName, "fail");
  await openScreen();
  await phone.readText("Couldn't load");
  await phone.captureState("error");
  await phone.page.reload();
}
