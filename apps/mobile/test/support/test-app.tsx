import { randomUUID } from "node:crypto";
import type { LatLng } from "@cropmap/geo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { openAccount } from "../../src/account/account.ts";
import { AccountProvider } from "../../src/account/AccountProvider.tsx";
import { AppProviders } from "../../src/app/AppProviders.tsx";
import { Navigation } from "../../src/app/Navigation.tsx";
import type { StackParams } from "../../src/app/routes.ts";
import type { MapViewProps } from "../../src/services/map-view.ts";
import type { Services } from "../../src/services/services.ts";
import { createTestServices } from "./test-services.tsx";

/** A signed-in account without a running sync. Store records in it, then call `openScreen`. */
export async function createTestApp(overrides: Partial<Services> = {}) {
  const { services, device } = createTestServices(overrides);
  const user = {
    id: randomUUID(),
    email: "grower@example.com",
    createdAt: new Date().toISOString(),
  };
  const account = await openAccount(services, {
    user,
    token: "test-token",
    deviceId: randomUUID(),
  });

  async function openScreen<Name extends keyof StackParams>(
    name: Name,
    params?: StackParams[Name],
  ) {
    const routes = name === "Tabs" ? [{ name, params }] : [{ name: "Tabs" }, { name, params }];
    await render(
      <AppProviders services={services}>
        <AccountProvider account={account}>
          <Navigation initialState={{ routes }} />
        </AccountProvider>
      </AppProviders>,
    );
  }

  return { services, device, account, database: account.database, openScreen };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Gives the visible map a phone's size. It draws nothing before that. */
export async function layOutMap() {
  const layout = { width: 390, height: 844 };
  await fireEvent(await screen.findByTestId("map"), "layout", { nativeEvent: { layout } });
}

/** Returns what the visible map is asked to draw. */
export async function getMapProps(): Promise<MapViewProps> {
  await layOutMap();
  return (await screen.findByTestId("map-view")).props as MapViewProps;
}

export async function pressMap(position: LatLng) {
  const { onPress } = await getMapProps();
  await act(() => onPress(position));
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
