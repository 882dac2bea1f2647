import { revokeAllTokens } from "../../../../server/src/auth/tokens.ts";
import { scrollToElement, selectOption } from "../support/actions.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import type { SceneContext } from "../support/scene.ts";

const LONG_EMAIL = "the.agronomy.department@cooperative-of-central-iowa.example";
const REJECTION = { status: "rejected", reason: "It has a value that the server can't store." };

export async function captureSettings({ system, openPhone }: SceneContext) {
  const client = await system.createClient(LONG_EMAIL);
  const phone = await openPhone(client);
  await phone.pressTab("Settings");
  await phone.readText("Everything is synced");
  await phone.captureAllSizes("top");
  await scrollToElement(phone.getButton("Delete account"));
  await phone.captureState("end");

  await phone.pressButton("Delete account");
  await phone.captureState("delete-account");
  await phone.pressButton("Close");

  await phone.setConditions({ networkStatus: "offline" });
  await selectOption(phone, "Metric");
  await phone.pressButton("Sign out");
  await phone.readText("Only on this phone");
  await phone.captureState("sign-out-with-unsent-work");
  await phone.pressButton("Close");

  await revokeAllTokens(system.server.context.database, client.user.id);
  await phone.setConditions({ networkStatus: "wifi" });
  await scrollToElement(phone.getButton(/^Sign in again Your/));
  await phone.captureState("session-expired");
}

export async function captureSyncProblems({ system, openPhone }: SceneContext) {
  const client = await system.createClient();
  const field = await saveField(client);
  const phone = await openPhone(client);
  await phone.pressButton(/North 40/);
  await phone.page.route(/sync\/changes$/, (route) =>
    route.fulfill({ json: { results: [REJECTION] } }),
  );
  await phone.pressButton("Edit boundary");
  await phone.enterText("Name", LONG_FIELD_NAME);
  await phone.pressButton("Save");
  await phone.readText("couldn't be synced");
  await phone.pressButton("More actions");
  await phone.captureState("toast-over-sheet");
  await phone.pressButton("Close");

  await phone.pressButton("Back");
  await phone.pressTab("Settings");
  await phone.captureState("rejected-change");

  await client.deleteRecord("field", field.id);
  await phone.readText("Keep a copy");
  await phone.captureState("deleted-elsewhere");
}
