import { saveField } from "../support/farm-records.ts";
import { injectQueryFault } from "../support/faults.ts";
import type { SceneContext } from "../support/scene.ts";

const STATE_NAMES = { stall: "loading", fail: "error" };

/** Every list shares its loading and error state with Notes, and every record screen with Field detail. */
export async function captureQueryStates({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  await saveField(client);
  const phone = await openPhone(client);

  for (const fault of ["stall", "fail"] as const) {
    await phone.readText("North 40");
    await injectQueryFault(phone, "scout_notes", fault);
    await phone.pressTab("Notes");
    if (fault === "fail") await phone.readText("Couldn't load");
    await phone.captureState(`list-${STATE_NAMES[fault]}`);
    await phone.page.reload();

    await phone.readText("North 40");
    await injectQueryFault(phone, "fields", fault);
    await phone.pressButton(/North 40/);
    if (fault === "fail") await phone.readText("Couldn't load");
    await phone.captureState(`record-${STATE_NAMES[fault]}`);
    await phone.page.reload();
  }
}
