import { revokeAllTokens } from "../../../../server/src/auth/tokens.ts";
import { stallRequests } from "../support/faults.ts";
import type { SceneContext } from "../support/scene.ts";

const LONG_EMAIL = "the.new.agronomy.intern@cooperative-of-central-iowa.example";
const SIGN_IN_ATTEMPT_LIMIT = 10;

export async function captureSignIn({ system, openPhone }: SceneContext) {
  const phone = await openPhone(null);
  await phone.readText("Map your fields");
  await phone.captureAllSizes("empty");

  await phone.pressButton("Sign in");
  await phone.readText("Enter your password");
  await phone.captureState("validation");

  const credentials = { email: "pat@example.com", password: "not my password" };
  await phone.enterText("E-mail", credentials.email);
  await phone.enterText("Password", credentials.password);
  await phone.captureWithKeyboard("filled");
  await phone.pressButton("Sign in");
  await phone.readText("don't match");
  await phone.captureState("refused");

  for (let index = 0; index < SIGN_IN_ATTEMPT_LIMIT; index++) {
    const payload = { ...credentials, deviceId: crypto.randomUUID() };
    await system.server.httpServer.inject({ method: "POST", url: "/auth/sign-in", payload });
  }
  await phone.pressButton("Sign in");
  await phone.readText("Too many tries");
  await phone.captureState("too-many-attempts");

  const [provider] = await Promise.all([
    phone.page.waitForEvent("popup"),
    phone.pressButton("Use single sign-on"),
  ]);
  await provider.getByLabel("E-mail").fill(credentials.email);
  await provider.getByRole("checkbox").uncheck();
  await provider.getByRole("button", { name: "Continue" }).click({ noWaitAfter: true });
  await phone.readText("hasn't verified");
  await phone.captureState("single-sign-on-failed");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.pressButton("Sign in");
  await phone.readText("Can't reach the server");
  await phone.captureState("offline");

  await phone.setConditions({ networkStatus: "wifi" });
  await stallRequests(phone, /auth\/sign-in/);
  await phone.pressButton("Sign in");
  await phone.getText("Can't reach the server").waitFor({ state: "hidden" });
  await phone.captureState("submitting");
}

export async function captureSignUp({ openPhone }: SceneContext) {
  const phone = await openPhone(null);
  await phone.pressButton("Create an account");
  await phone.pressButton("Create account");
  await phone.readText("Use at least 8 characters");
  await phone.captureState("validation");

  await phone.enterText("E-mail", LONG_EMAIL);
  await phone.enterText("Password", "long enough");
  await phone.captureAllSizes("filled");
  await phone.captureWithKeyboard("filled");

  // A fixed clock stops the countdown.
  await phone.page.clock.setFixedTime(Date.now());
  await phone.pressButton("Create account");
  await phone.enterText("Code", "123");
  await phone.captureAllSizes("code");
  await phone.captureWithKeyboard("code");

  await phone.enterText("Code", "000000");
  await phone.readText("That code isn't right");
  await phone.captureState("wrong-code");

  await phone.page.clock.setFixedTime(Date.now() + 60_000);
  await phone.getButton("Send a new code").waitFor();
  await phone.captureState("resend-available");
  await phone.pressButton("Send a new code");
  await phone.readText("on its way");
  await phone.captureState("code-resent");
}

export async function capturePasswordReset({ openPhone }: SceneContext) {
  const phone = await openPhone(null);
  await phone.enterText("E-mail", "lee@example.com");
  await phone.pressButton("Forgot password?");
  await phone.readText("Reset your password");
  await phone.captureState("e-mail");
  await phone.captureWithKeyboard("e-mail");

  await phone.pressButton("Send code");
  await phone.pressButton("Save and sign in");
  await phone.readText("Enter the 6 digits");
  await phone.captureState("validation");

  await phone.enterText("Code", "000000");
  await phone.enterText("New password", "long enough");
  await phone.captureWithKeyboard("filled");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.pressButton("Save and sign in");
  await phone.readText("Can't reach the server");
  await phone.captureState("offline");
}

export async function captureSession({ system, openPhone }: SceneContext) {
  const client = await system.createClient("sam@example.com");
  const phone = await openPhone(client);
  await phone.pressTab("Settings");
  await phone.readText("Everything is synced");
  await revokeAllTokens(system.server.context.database, client.user.id);
  await phone.page.reload();
  await phone.pressTab("Settings");
  await phone.readText("Your sign-in has expired");
  await phone.captureState("expired");
  await phone.pressButton(/^Sign in again Your/);
  await phone.getButton("Not now").waitFor();
  await phone.captureState("sign-in-again");

  await phone.page.evaluate(() => localStorage.setItem("session", "damaged"));
  await phone.page.reload();
  await phone.readText("Couldn't open your data");
  await phone.captureAllSizes("restore-failed");

  // The stored session is never read.
  await phone.page.addInitScript(() =>
    Object.assign(Storage.prototype, {
      getItem: (key: string) => (key === "session" ? new Promise(() => {}) : null),
    }),
  );
  await phone.page.reload();
  await phone.page.getByLabel("Opening Drone Crop Mapping").waitFor();
  await phone.captureState("launch");
}
