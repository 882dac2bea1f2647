import { screen } from "@testing-library/react-native";
import { writeStoredSession } from "../../src/account/session-store.ts";
import { enterText, pressButton } from "../support/test-app.tsx";
import {
  createServices,
  EMAIL,
  renderGate,
  SESSION,
  SIGNED_IN_TEXT,
  submitCredentials,
} from "./account-gate.tsx";

test("a sign-in opens the account", async () => {
  await renderGate(createServices({ "/auth/sign-in": [200, SESSION] }));

  await submitCredentials("Sign in");

  expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
});

test("an invalid address is explained beside its field", async () => {
  await renderGate(createServices());

  await submitCredentials("Sign in", "grower");

  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
});

test("an unreachable server is reported, and the typed text stays", async () => {
  await renderGate(createServices());

  await submitCredentials("Sign in");

  expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
});

test("a single sign-on with an unverified address is explained", async () => {
  const authBrowser = {
    redirectUrl: "dronecropmapping://sso",
    openAuthSession: async () => "dronecropmapping://sso?error=email_not_verified",
  };
  await renderGate(
    createServices({ "/auth/sso/start": [200, { authorizationUrl: "" }] }, { authBrowser }),
  );

  await pressButton("Use single sign-on");

  expect(await screen.findByText(/hasn't verified your e-mail address/)).toBeVisible();
});

test("a rate limit shows the server's waiting time", async () => {
  const body = { code: "rate_limited", message: "", userMessage: "Try again in 15 minutes." };
  await renderGate(createServices({ "/auth/sign-in": [429, body] }));

  await submitCredentials("Sign in");

  expect(await screen.findByText("Try again in 15 minutes.")).toBeVisible();
});

test("a database that fails to open at sign-in says what to check", async () => {
  const services = createServices({ "/auth/sign-in": [200, SESSION] });
  jest.spyOn(services.sqlite, "openDatabase").mockRejectedValue(new Error("SQLITE_FULL"));
  await renderGate(services);

  await submitCredentials("Sign in");

  expect(await screen.findByText(/Check that it has free space/)).toBeVisible();
});

describe("an e-mailed code", () => {
  test("completes a sign-up when it is pasted with spaces", async () => {
    await renderGate(
      createServices({ "/auth/sign-up": [200, {}], "/auth/sign-up/confirm": [200, SESSION] }),
    );
    await pressButton("Create an account");
    await submitCredentials("Create account");

    await enterText("Code", " 123 456\n");

    expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
  });

  test("completes a password reset, which ends signed in", async () => {
    await renderGate(
      createServices({
        "/auth/password-reset": [200, {}],
        "/auth/password-reset/confirm": [200, SESSION],
      }),
    );
    await enterText("E-mail", EMAIL);
    await pressButton("Forgot password?");
    await pressButton("Send code");

    await enterText("Code", "123456");
    await enterText("New password", "battery staple");
    await pressButton("Save and sign in");

    expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
  });

  async function submitWrongCode() {
    const body = { code: "invalid_code", message: "", userMessage: "That code isn't right." };
    await renderGate(
      createServices({
        "/auth/password-reset": [200, {}],
        "/auth/password-reset/confirm": [400, body],
      }),
    );
    await enterText("E-mail", EMAIL);
    await pressButton("Forgot password?");
    await pressButton("Send code");
    await enterText("Code", "123456");
    await enterText("New password", "battery staple");
    await pressButton("Save and sign in");
    await screen.findByText("That code isn't right.");
  }

  test("is cleared when it is wrong", async () => {
    await submitWrongCode();

    expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
  });

  test("keeps the new password when it is wrong", async () => {
    await submitWrongCode();

    expect(screen.getByLabelText("New password")).toHaveDisplayValue("battery staple");
  });

  test("can be sent again after time in the background", async () => {
    await renderGate(createServices({ "/auth/sign-up": [200, {}] }));
    await pressButton("Create an account");
    await submitCredentials("Create account");
    await screen.findByText(/You can ask for a new code/);
    const getTimeMillis = Date.now;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => getTimeMillis() + 60_000);

    await pressButton("Send a new code");

    expect(await screen.findByText("A new code is on its way.")).toBeVisible();
    clock.mockRestore();
  });
});

describe("a stored session", () => {
  test("that has expired can postpone signing in again", async () => {
    const services = createServices({
      "/sync/changes": [401, { code: "unauthorized", message: "" }],
    });
    await writeStoredSession(services.secureStorage, SESSION);
    await renderGate(services);

    await pressButton(/Sign in again/);
    await pressButton("Not now");

    expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
  });

  test("whose database fails to open can be retried", async () => {
    const services = createServices();
    await writeStoredSession(services.secureStorage, SESSION);
    jest.spyOn(services.sqlite, "openDatabase").mockRejectedValueOnce(new Error("SQLITE_FULL"));
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await renderGate(services);

    await pressButton("Try again");

    expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
  });

  test("that is damaged leads to sign-in", async () => {
    const services = createServices({ "/auth/sign-in": [200, SESSION] });
    await services.secureStorage.writeValue("session", "damaged");
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await renderGate(services);

    await pressButton("Go to sign-in");
    await submitCredentials("Sign in");

    expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
  });
});
