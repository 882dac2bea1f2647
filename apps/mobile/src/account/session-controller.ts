import type { AuthSession } from "@cropmap/contracts/auth";
import { proxy, ref } from "valtio/vanilla";
import type { Services } from "../services/services.ts";
import { deleteAccountData, openAccount, type Account, type AccountServices } from "./account.ts";
import {
  deleteStoredSession,
  readOrCreateDeviceId,
  readStoredSession,
  writeStoredSession,
} from "./session-store.ts";

const REVOCATION_TIMEOUT_MILLIS = 4000;

/** Marked with `ref`, so valtio does not wrap the database in a proxy. */
type AccountRef = ReturnType<typeof ref<Account>>;

interface SessionState {
  status: "restoring" | "failed" | "ready";
  account: AccountRef | null;
}

export interface SessionController {
  /** A valtio proxy. */
  state: SessionState;
  /** Opens the stored session's account, without contacting the server. */
  restoreSession: () => Promise<void>;
  /** After a failed `restoreSession`: continues signed out, and deletes no account data. */
  abandonSession: () => void;
  startSession: (session: AuthSession) => Promise<void>;
  /** Data that is kept is visible again only after the same account signs in. */
  signOut: (options: { isDataKept: boolean }) => Promise<void>;
  /** Deletes the account on the server, then on this device. */
  deleteAccount: (email: string) => Promise<void>;
}

export function createSessionController(
  services: AccountServices & Pick<Services, "basemap" | "secureStorage">,
): SessionController {
  const { secureStorage } = services;
  const state = proxy<SessionState>({ status: "restoring", account: null });

  async function openSessionAccount(session: AuthSession): Promise<AccountRef> {
    const deviceId = await readOrCreateDeviceId(secureStorage);
    return ref(await openAccount(services, { ...session, deviceId }));
  }

  async function restoreSession(): Promise<void> {
    state.status = "restoring";
    try {
      const session = await readStoredSession(secureStorage);
      state.account = session && (await openSessionAccount(session));
      state.status = "ready";
    } catch (error) {
      console.warn("Cannot restore the session", error);
      state.status = "failed";
    }
  }

  async function startSession(session: AuthSession): Promise<void> {
    await writeStoredSession(secureStorage, session);
    const previousAccount = state.account;
    if (previousAccount?.user.id === session.user.id) {
      Object.assign(previousAccount.credentials, {
        token: session.token,
        isExpired: false,
        isReauthenticating: false,
      });
    } else {
      state.account = await openSessionAccount(session);
      await previousAccount?.database.close();
    }
  }

  async function endSession({ isDataKept }: { isDataKept: boolean }): Promise<void> {
    const { account } = state;
    if (!account) return;
    await deleteStoredSession(secureStorage);
    state.account = null;
    await account.database.close();
    if (!isDataKept) await deleteAccountData(services, account);
  }

  return {
    state,
    restoreSession,
    abandonSession() {
      state.status = "ready";
    },
    startSession,
    async signOut(options) {
      // Signing out works offline too: the token is then only deleted from this device.
      await state.account?.api
        .request({
          method: "POST",
          path: "/auth/sign-out",
          timeoutMillis: REVOCATION_TIMEOUT_MILLIS,
        })
        .catch(() => {});
      await endSession(options);
    },
    async deleteAccount(email) {
      await state.account?.api.request({ method: "DELETE", path: "/account", body: { email } });
      await endSession({ isDataKept: false });
    },
  };
}
