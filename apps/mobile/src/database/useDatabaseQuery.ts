import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import type { Table } from "drizzle-orm";
import { useAccount } from "../account/AccountContext.ts";
import type { Database } from "./database.ts";

export interface DatabaseQueryOptions<Data> extends Omit<
  UseQueryOptions<Data>,
  "queryFn" | "meta"
> {
  /** Every table that `read` uses. A write to any of them refreshes the query. */
  tables: Table[];
  /** Must not resolve with undefined; use null for a missing row. */
  read: (database: Database) => Promise<Data>;
}

export function useDatabaseQuery<Data>({
  tables,
  read,
  ...options
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    queryFn: async () => await read(database),
    meta: { tables },
    networkMode: "always",
    staleTime: Infinity,
    // A reopened screen reads SQLite again, so a form never starts from outdated values.
    gcTime: 0,
    retry: false,
    ...options,
  });
}
