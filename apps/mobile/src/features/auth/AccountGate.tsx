import { focusManager } from "@tanstack/react-query";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import type { Account } from "../../account/account.ts";
import { AccountProvider } from "../../account/AccountProvider.tsx";
import { createSessionController } from "../../account/session-controller.ts";
import { SessionContext } from "../../account/SessionContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { startAutoSync } from "../../sync/auto-sync.ts";
import { Button } from "../../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../../ui/EmptyState.tsx";
import { Screen } from "../../ui/Screen.tsx";
import { useColors } from "../../ui/theme.ts";
import { AppLogo } from "./AppLogo.tsx";
import { AuthNavigation } from "./AuthNavigation.tsx";

/** Renders `children` for a signed-in account, and the sign-in flow otherwise. */
export function AccountGate({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [session] = useState(() => createSessionController(services));
  const { status, account, isReauthenticating } = useSnapshot(session.state, { sync: true });

  useEffect(() => {
    void session.restoreSession();
    return () => void session.state.account?.database.close();
  }, [session]);

  if (status === "restoring") return <LaunchScreen />;
  if (status === "failed") return <RestoreFailureScreen onRetry={session.restoreSession} />;
  return (
    <SessionContext value={session}>
      {account && !isReauthenticating ? (
        <SignedInAccount key={account.user.id} account={account}>
          {children}
        </SignedInAccount>
      ) : (
        <AuthNavigation />
      )}
    </SessionContext>
  );
}

function SignedInAccount({
  account,
  children,
}: PropsWithChildren<{ account: Account }>): ReactElement {
  const { network } = useServices();

  useEffect(() => {
    const autoSync = startAutoSync(account, network);
    const unsubscribe = focusManager.subscribe(autoSync.requestRun);
    return () => {
      unsubscribe();
      autoSync.stop();
    };
  }, [account, network]);

  return <AccountProvider account={account}>{children}</AccountProvider>;
}

function LaunchScreen(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.launch, { backgroundColor: colors.background }]}>
      <AppLogo size={72} />
    </View>
  );
}

function RestoreFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen title="">
      <EmptyState
        illustration={<IconIllustration icon={TriangleAlert} tone="danger" />}
        title="Couldn't open your data"
        message="Nothing has been deleted. Check that the phone has free storage and that the app is up to date, then try again."
      >
        <Button label="Try again" icon={RotateCw} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: "center", justifyContent: "center" },
});
