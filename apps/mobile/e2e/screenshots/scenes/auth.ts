import type { SceneContext } from "../support/scene.ts";

export async function captureSignIn({ openPhone }: SceneContext) {
  const phone = await openPhone(null);
  await phone.readText("Map your fields");
  await phone.captureAllSizes("empty");

  await phone.pressButton("Sign in");
  await phone.captureState("validation");

  await phone.enterText("E-mail", "pat@example.com");
  await phone.enterText("Password", "not my password");
  await phone.pressButton("Sign in");
  await phone.readText("don't match");
  await phone.captureState("refused");

  await phone.setConditions({ networkStatus: "offline" });
  await phone.pressButton("Sign in");
  await phone.captureState("offline");
  await phone.setConditions({ networkStatus: "wifi" });

  await phone.pressButton("Forgot password?");
  await phone.captureState("reset-password");
  await phone.pressButton("Send code");
  await phone.pressButton("Save and sign in");
  await phone.captureState("new-password-validation");

  await phone.page.reload();
  await phone.pressButton("Create an account");
  await phone.enterText("E-mail", "new.grower@example.com");
  await phone.enterText("Password", "long enough");
  await phone.captureState("create-account");
  await phone.pressButton("Create account");
  await phone.enterText("Code", "123");
  await phone.captureState("verify-email");
}
