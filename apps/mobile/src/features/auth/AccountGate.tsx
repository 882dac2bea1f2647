import { focusManager } from "@tanstack/react-query";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { useSnapshot } from "valtio";
import type { Account } from "../../account/account.ts";
import { AccountProvider } from "../../account/AccountProvider.tsx";
import {
  createSessionController,
  type SessionController,
} from "../../account/session-controller.ts";
import { SessionContext } from "../../account/SessionContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { startAutoSync } from "../../sync/auto-sync.ts";
import { Button } from "../../ui/Button.tsx";
import { ErrorState } from "../../ui/ErrorState.tsx";
import { Screen } from "../../ui/Screen.tsx";
import { AuthNavigation } from "./AuthNavigation.tsx";
import { LaunchScreen } from "./LaunchScreen.tsx";

type AccountProps = PropsWithChildren<{ account: Account }>;

/** Renders `children` for a signed-in account, and the sign-in flow otherwise. */
export function AccountGate({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [session] = useState(() => createSessionController(services));
  const { status, account } = useSnapshot(session.state, { sync: true });

  useEffect(() => {
    void session.restoreSession();
    return () => void session.state.account?.database.close();
  }, [session]);

  if (status === "restoring") return <LaunchScreen />;
  if (status === "failed") return <RestoreFailureScreen session={session} />;
  return (
    <SessionContext value={session}>
      {account ? (
        <ReauthenticationGate key={account.user.id} account={account}>
          <SignedInAccount account={account}>{children}</SignedInAccount>
        </ReauthenticationGate>
      ) : (
        <AuthNavigation />
      )}
    </SessionContext>
  );
}

function ReauthenticationGate({ account, children }: AccountProps): ReactNode {
  const { isReauthenticating } = useSnapshot(account.credentials, { sync: true });
  return isReauthenticating ? <AuthNavigation /> : children;
}

function SignedInAccount({ account, children }: AccountProps): ReactElement {
  const { network } = useServices();

  useEffect(() => {
    const autoSync = startAutoSync(account, network);
    const unsubscribe = focusManager.subscribe(autoSync.requestRun);
    return () => {
      unsubscribe();
      autoSync.stop();
    };
  }, [account, network]);

  return (
    <AccountProvider account={account} fallback={<LaunchScreen />}>
      {children}
    </AccountProvider>
  );
}

function RestoreFailureScreen({ session }: { session: SessionController }): ReactElement {
  return (
    <Screen
      footer={<Button variant="text" label="Go to sign-in" onPress={session.abandonSession} />}
    >
      <ErrorState
        title="Couldn't open your data"
        message="Nothing has been deleted. Check that the phone has free space and the app is up to date."
        onRetry={session.restoreSession}
      />
    </Screen>
  );
}
