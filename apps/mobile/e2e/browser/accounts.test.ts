import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { createField } from "../../../server/test/support/records.ts";
import { startTestSystem, type TestSystem } from "./support/test-system.ts";

let system: TestSystem;
beforeAll(async () => {
  system = await startTestSystem();
});
afterEach(() => system.closePhones());
afterAll(() => system.stop());

test("a new grower signs up with the mailed code", async () => {
  const phone = await system.openPhone(null);
  await phone.pressButton("Create an account");
  await phone.enterText("E-mail", "new.grower@example.com");
  await phone.enterText("Password", "correct horse");
  await phone.pressButton("Create account");
  await phone.readText("Verify your e-mail");

  await phone.enterText("Code", system.server.mailMessages[0].text.match(/\d{6}/)![0]);

  expect(await phone.readText("No fields yet")).toContain("draw your first field");
});

test("single sign-on opens the account that has the verified address", async () => {
  const client = await system.createClient();
  await client.saveRecord("field", createField({ name: "Creek Bottom" }));
  const phone = await system.openPhone(null);

  const [provider] = await Promise.all([
    phone.page.waitForEvent("popup"),
    phone.pressButton("Use single sign-on"),
  ]);
  await provider.getByLabel("E-mail").fill(client.user.email);
  await provider.getByRole("button", { name: "Continue" }).click({ noWaitAfter: true });

  expect(await phone.readText("Creek Bottom")).toBe("Creek Bottom");
});

test("deleting the account signs out every device", async () => {
  const client = await system.createClient();
  const otherDevice = await system.createClient(client.user.email);
  const phone = await system.openPhone(client);
  await phone.pressTab("Settings");

  await phone.pressButton("Delete account");
  await phone.enterText("E-mail", client.user.email);
  await phone.pressButton("Delete everything");
  await phone.readText("Map your fields");

  expect(await otherDevice.pullChanges()).toMatchObject({ code: "unauthorized" });
});
