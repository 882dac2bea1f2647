import { act, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createField } from "../../../server/test/support/records.ts";
import { AccountProvider } from "../../src/account/AccountProvider.tsx";
import { AppProviders } from "../../src/app/AppProviders.tsx";
import { Navigation } from "../../src/app/Navigation.tsx";
import { saveField } from "../../src/database/records.ts";
import { createTestApp, pressButton } from "../support/test-app.tsx";

const FIELD = createField();
const FIELD_LINK = `dronecropmapping://fields/${FIELD.id}`;

async function launchApp(launchUrl: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const { services, account } = await createTestApp({ deepLinkPrefixes: ["dronecropmapping://"] });
  await saveField(account.database, FIELD);
  await render(
    <AppProviders services={services}>
      <AccountProvider account={account}>
        <Navigation />
      </AccountProvider>
    </AppProviders>,
  );
  await screen.findByText(FIELD.name);
}

async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(() => listener({ url }));
}

test("a field link opens the field in the running app", async () => {
  await launchApp(null);

  await openLink(FIELD_LINK);

  expect(await screen.findByRole("button", { name: "Plan mission" })).toBeVisible();
});

test("Back leads to the field list after a field link has launched the app", async () => {
  await launchApp(FIELD_LINK);

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "New field" })).toBeVisible();
});

test("the upload notification's link opens Uploads from another screen", async () => {
  await launchApp(FIELD_LINK);

  await openLink("dronecropmapping://uploads");

  expect(await screen.findByRole("heading", { name: "Uploads" })).toBeVisible();
});

test("a link without a route leaves the current screen open", async () => {
  await launchApp(FIELD_LINK);

  await openLink("dronecropmapping://sso?code=1");

  expect(screen.getByRole("button", { name: "Plan mission" })).toBeVisible();
});
