import type { Settings } from "@cropmap/contracts/settings";
import { createContext, useContext } from "react";
import type { Account } from "./account.ts";

export const AccountContext = createContext<Account | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error("useAccount requires an AccountProvider ancestor");
  return account;
}

export function useSettings(): Settings {
  const settings = useContext(SettingsContext);
  if (!settings) throw new Error("useSettings requires an AccountProvider ancestor");
  return settings;
}
