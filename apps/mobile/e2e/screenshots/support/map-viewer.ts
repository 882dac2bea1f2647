import { getFarmPosition } from "../../../../../test/uploads/memory-card.ts";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type { Phone } from "../../browser/support/phone.ts";
import type { SceneContext } from "./scene.ts";

/** Opens Field detail on mobile data, where the offline download does not compete with the scene. */
export async function openField(
  { openPhone }: SceneContext,
  client: TestClient,
  fieldName: string,
) {
  const phone = await openPhone(client);
  await phone.readText(fieldName);
  await phone.setConditions({ networkStatus: "cellular" });
  await phone.getText(fieldName).click();
  return phone;
}

/** From Field detail. Works without a ready product. */
export async function openMap(phone: Phone) {
  await phone.pressButton("More actions");
  await phone.pressButton("Open map");
}

export function moveScout(phone: Phone, eastM: number, northM: number) {
  return phone.setConditions({
    locationFix: { ...getFarmPosition(eastM, northM), accuracyM: 3 },
    headingDeg: 330,
  });
}

export function tapFarmPosition(phone: Phone, eastM: number, northM: number) {
  return phone.tapMap(getFarmPosition(eastM, northM));
}
