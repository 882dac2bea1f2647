import { scrollToElement, selectOption } from "../support/actions.ts";
import { LONG_FIELD_NAME, saveField } from "../support/farm-records.ts";
import { failRequests } from "../support/faults.ts";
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
  await phone.enterText("E-mail", "the.agronomy@example.com");
  await phone.captureWithKeyboard("delete-account");
  await phone.pressButton("Delete everything");
  await phone.readText("That isn't this account's");
  await phone.captureState("delete-account-validation");
  await phone.pressButton("Close");

  await phone.pressButton("Sign out");
  await phone.readText("Everything is saved");
  await phone.captureState("sign-out");
  await phone.pressButton("Cancel");

  await phone.setConditions({ networkStatus: "offline" });
  await selectOption(phone, "Metric");
  await phone.pressButton("Sign out");
  await phone.readText("Only on this phone");
  await phone.captureAllSizes("sign-out-with-unsent-work");
  await phone.pressButton("Close");
  await phone
    .getText("Your account")
    .evaluate((element) => element.scrollIntoView({ block: "end" }));
  await phone.captureState("offline");

  await failRequests(phone, /sync\/changes/);
  await phone.setConditions({ networkStatus: "wifi" });
  await phone.readText("Can't sync");
  await phone.captureState("sync-failed");
}

export async function captureStorageStates({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await system.createClient());
  await phone.readText("No fields yet");
  const measurement = await phone.page.evaluateHandle(() => {
    const resolvers = Promise.withResolvers<StorageEstimate>();
    navigator.storage.estimate = () => resolvers.promise;
    return resolvers;
  });
  await phone.pressTab("Settings");
  await scrollToElement(phone.getText("Data sources"));
  await phone.captureState("loading");

  await measurement.evaluate(({ reject }) => reject(new Error("Injected storage fault")));
  await phone.readText("Couldn't measure storage");
  await phone.captureState("error");
}

export async function captureSyncProblems({ system, openPhone }: SceneContext) {
  const client = await system.createClient("alex@example.com");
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
  await phone.getText("Settings says why").waitFor({ state: "hidden" });
  await phone.captureState("rejected-change");

  await phone.pressButton("Discard");
  await phone.readText("Discard your change?");
  await phone.captureState("discard-confirmation");
  await phone.pressButton("Cancel");

  await client.deleteRecord("field", field.id);
  await phone.readText("Keep a copy");
  await phone.captureState("deleted-elsewhere");
}
