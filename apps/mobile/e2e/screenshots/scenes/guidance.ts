import { getProductFileUrl, RESULT_PATH } from "@cropmap/contracts/product-files";
import type { Product } from "@cropmap/contracts/product";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import { moveScout, openField } from "../support/map-viewer.ts";
import { createYoungCornClient } from "../support/processed-flights.ts";
import type { SceneContext } from "../support/scene.ts";

async function readLargestPatchPosition(client: TestClient) {
  const products = (await client.pullChanges()).records.product as Product[];
  const weedProduct = products.find(({ type }) => type === "weeds")!;
  const response = await client.request("GET", getProductFileUrl(weedProduct.id, RESULT_PATH));
  const [{ lat, lng }] = response.json().patches;
  return { lat, lng };
}

export async function captureGuidance(context: SceneContext) {
  const client = await createYoungCornClient(context.system);
  const patchPosition = await readLargestPatchPosition(client);
  const phone = await openField(context, client, "Seed Trial");
  await moveScout(phone, -22, -4);
  await phone.pressButton(/^Weeds/);
  await phone.readText("Weed patch 1");
  await phone.tapMap(patchPosition);
  await phone.readText("Navigate to");
  await phone.captureState("selected-patch");

  await phone.getText("Navigate to").click();
  await phone.readText("GPS within");
  await phone.captureAllSizes("walking");

  await phone.setConditions({
    locationFix: { ...patchPosition, lng: patchPosition.lng - 2e-5, accuracyM: 3 },
  });
  await phone.readText("You've arrived");
  await phone.captureState("arrived");

  await phone.setConditions({ locationFix: null });
  await phone.readText("Waiting for GPS");
  await phone.captureState("lost-fix");
}
