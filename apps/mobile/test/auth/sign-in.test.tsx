import { randomUUID } from "node:crypto";
import { render, screen } from "@testing-library/react-native";
import { useAccount } from "../../src/account/AccountContext.ts";
import { writeStoredSession } from "../../src/account/session-store.ts";
import { AppProviders } from "../../src/app/AppProviders.tsx";
import { AccountGate } from "../../src/features/auth/AccountGate.tsx";
import { SyncStatusRow } from "../../src/features/sync/SyncStatusRow.tsx";
import { AppText } from "../../src/ui/AppText.tsx";
import { enterText, pressButton } from "../support/test-app.tsx";
import { createTestServices } from "../support/test-services.tsx";

const EMAIL = "grower@example.com";
const SIGNED_IN_TEXT = `Signed in as ${EMAIL}`;
const SESSION = {
  token: "token",
  user: { id: randomUUID(), email: EMAIL, createdAt: new Date().toISOString() },
};

function SignedInContent() {
  return (
    <>
      <AppText>Signed in as {useAccount().user.email}</AppText>
      <SyncStatusRow />
    </>
  );
}

/** `responses` maps a path to `[statusCode, body]`. Any other request fails as unreachable. */
function createServices(responses = {}, overrides = {}) {
  async function fetch(url) {
    const response = responses[new URL(url).pathname];
    if (!response) throw new TypeError("Network request failed");
    return Response.json(response[1], { status: response[0] });
  }
  return createTestServices({ fetch, ...overrides }).services;
}

function renderGate(services) {
  return render(
    <AppProviders services={services}>
      <AccountGate>
        <SignedInContent />
      </AccountGate>
    </AppProviders>,
  );
}

async function submitCredentials(buttonName, email = EMAIL) {
  await enterText("E-mail", email);
  await enterText("Password", "correct horse");
  await pressButton(buttonName);
}

test("a sign-in opens the account and stores its session", async () => {
  const services = createServices({ "/auth/sign-in": [200, SESSION] });
  await renderGate(services);

  await submitCredentials("Sign in");

  expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
  expect(JSON.parse(await services.secureStorage.readValue("session"))).toMatchObject(SESSION);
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

test("a pasted code with spaces completes a sign-up", async () => {
  await renderGate(
    createServices({ "/auth/sign-up": [200, {}], "/auth/sign-up/confirm": [200, SESSION] }),
  );
  await pressButton("Create an account");
  await submitCredentials("Create account");

  await enterText("Code", " 123 456\n");

  expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
});

test("a password reset ends signed in", async () => {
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

test("an expired session can postpone signing in again", async () => {
  const services = createServices({
    "/sync/changes": [401, { code: "unauthorized", message: "" }],
  });
  await writeStoredSession(services.secureStorage, SESSION);
  await renderGate(services);

  await pressButton(/Sign in again/);
  await pressButton("Not now");

  expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
});

test("a database that fails to open can be retried", async () => {
  const services = createServices();
  await writeStoredSession(services.secureStorage, SESSION);
  jest.spyOn(services.sqlite, "openDatabase").mockRejectedValueOnce(new Error("SQLITE_FULL"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  await renderGate(services);

  await pressButton("Try again");

  expect(await screen.findByText(SIGNED_IN_TEXT)).toBeVisible();
});
