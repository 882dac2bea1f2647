import type { ReactElement } from "react";
import { AccountGate } from "../features/auth/AccountGate.tsx";
import type { Services } from "../services/services.ts";
import { AppProviders } from "./AppProviders.tsx";
import { Navigation } from "./Navigation.tsx";

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <AccountGate>
        <Navigation />
      </AccountGate>
    </AppProviders>
  );
}
