import type { LatLng } from "@cropmap/geo";
import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import type { Phone } from "../../browser/support/phone.ts";

export const FIELD_ENTRANCE = getFarmPosition(-60, -300);

/** Opens a new plan from the Field list, with the phone at `position`, or without a fix for null. */
export async function openPlanner(
  phone: Phone,
  fieldName: string,
  position: LatLng | null = FIELD_ENTRANCE,
) {
  await phone.getText(fieldName).click();
  await phone.setConditions({ locationFix: position && { ...position, accuracyM: 3 } });
  await phone.pressButton("Plan mission");
  await phone.readText("Flight time");
  if (position) await phone.getButton("Home point").waitFor();
  await phone.waitForMap();
}

export function openDronePicker(phone: Phone) {
  return phone.pressButton(/ · (RGB|Multispectral)$/);
}
