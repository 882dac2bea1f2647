import { randomUUID } from "node:crypto";
import { NavigationContainer } from "@react-navigation/native";
import { render } from "@testing-library/react-native";
import { useAccount } from "../../src/account/AccountContext.ts";
import { AppProviders } from "../../src/app/AppProviders.tsx";
import { AccountGate } from "../../src/features/auth/AccountGate.tsx";
import { SyncProblemBanner } from "../../src/features/sync/SyncProblemBanner.tsx";
import { AppText } from "../../src/ui/AppText.tsx";
import { enterText, pressButton } from "../support/test-app.tsx";
import { createTestServices } from "../support/test-services.tsx";

export const EMAIL = "grower@example.com";
export const SIGNED_IN_TEXT = `Signed in as ${EMAIL}`;
export const SESSION = {
  token: "token",
  user: { id: randomUUID(), email: EMAIL, createdAt: new Date().toISOString() },
};

function SignedInContent() {
  return (
    <NavigationContainer>
      <AppText>Signed in as {useAccount().user.email}</AppText>
      <SyncProblemBanner />
    </NavigationContainer>
  );
}

/** `responses` maps a path to `[statusCode, body]`. Any other request fails as unreachable. */
export function createServices(responses = {}, overrides = {}) {
  async function fetch(url) {
    const response = responses[new URL(url).pathname];
    if (!response) throw new TypeError("Network request failed");
    return Response.json(response[1], { status: response[0] });
  }
  return createTestServices({ fetch, ...overrides }).services;
}

export function renderGate(services) {
  return render(
    <AppProviders services={services}>
      <AccountGate>
        <SignedInContent />
      </AccountGate>
    </AppProviders>,
  );
}

export async function submitCredentials(buttonName, email = EMAIL) {
  await enterText("E-mail", email);
  await enterText("Password", "correct horse");
  await pressButton(buttonName);
}
