import { focusManager } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { AppState, StatusBar, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Services } from "../services/services.ts";
import { ServicesContext } from "../services/ServicesContext.ts";
import { ConfirmationProvider } from "../ui/Confirmation.tsx";
import { ToastProvider } from "../ui/Toast.tsx";
import { ErrorScreen } from "./ErrorScreen.tsx";

/** What every screen needs, signed in or not. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const isDark = useColorScheme() === "dark";

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active"),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
          <ErrorBoundary FallbackComponent={ErrorScreen}>
            <ToastProvider>
              <ConfirmationProvider>{children}</ConfirmationProvider>
            </ToastProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
