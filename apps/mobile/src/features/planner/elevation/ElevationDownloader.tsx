import { useQuery } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { useAccount } from "../../../account/AccountContext.ts";
import { fields } from "../../../database/schema/fields.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { useNetworkStatus } from "../../../services/ServicesContext.ts";
import { downloadMissingGrids } from "./elevation-store.ts";

const RETRY_INTERVAL_MILLIS = 60_000;

/** Downloads a field's elevation whenever the field is saved or synchronized. */
export function ElevationDownloader({ children }: PropsWithChildren): ReactNode {
  const account = useAccount();
  const isOnline = useNetworkStatus() !== "offline";
  const { data: fieldVersions } = useDatabaseQuery({
    queryKey: ["field-versions"],
    tables: [fields],
    read: (database) =>
      database.select({ id: fields.id, updatedAt: fields.updatedAt }).from(fields),
  });
  useQuery({
    queryKey: ["elevation-downloads", fieldVersions],
    queryFn: ({ signal }) => downloadMissingGrids(account, signal),
    enabled: isOnline && fieldVersions !== undefined,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MILLIS),
    notifyOnChangeProps: [],
    retry: false,
    gcTime: 0,
  });
  return children;
}
