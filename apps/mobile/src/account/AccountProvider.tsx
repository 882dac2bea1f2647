import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { createQueryClient } from "../api/query-client.ts";
import { refreshQueriesOnWrite } from "../database/query-refresh.ts";
import { settings } from "../database/schema/settings.ts";
import { readSettings } from "../database/settings.ts";
import { useDatabaseQuery } from "../database/useDatabaseQuery.ts";
import type { Account } from "./account.ts";
import { AccountContext, SettingsContext } from "./AccountContext.ts";

export const SETTINGS_QUERY_KEY = ["settings"];

interface AccountProviderProps extends PropsWithChildren {
  account: Account;
  /** Shown until the settings have been read. */
  fallback?: ReactNode;
}

/** Provides the account, its settings and its own query cache. Remount it for another account. */
export function AccountProvider({ account, fallback, children }: AccountProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => refreshQueriesOnWrite(account.database, queryClient), [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <SettingsProvider fallback={fallback}>{children}</SettingsProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

function SettingsProvider({
  fallback,
  children,
}: Omit<AccountProviderProps, "account">): ReactNode {
  const { data } = useDatabaseQuery({
    queryKey: SETTINGS_QUERY_KEY,
    tables: [settings],
    read: readSettings,
    throwOnError: (_error, query) => query.state.data === undefined,
  });
  return data ? <SettingsContext value={data}>{children}</SettingsContext> : fallback;
}
