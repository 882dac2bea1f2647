import type { Query, QueryClient } from "@tanstack/react-query";
import type { Table } from "drizzle-orm";
import type { Unsubscribe } from "../services/subscription.ts";
import type { Database } from "./database.ts";

const REFRESH_INTERVAL_MILLIS = 100;

/**
 * Refetches each query whose `meta.tables` were written. The first write refreshes at once; the
 * rest of a burst shares one refresh for each interval.
 */
export function refreshQueriesOnWrite(database: Database, queryClient: QueryClient): Unsubscribe {
  let staleQueries = new Set<Query>();
  let isRefreshing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refreshStaleQueries(): Promise<void> {
    const queries = staleQueries;
    staleQueries = new Set();
    isRefreshing = queries.size > 0;
    if (!isRefreshing) return;

    const filters = { predicate: (query: Query) => queries.has(query) };
    // Invalidation alone would reuse a first fetch that started before the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
    timer = setTimeout(refreshStaleQueries, REFRESH_INTERVAL_MILLIS);
  }

  const unsubscribe = database.subscribeToWrites((isTableWritten) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      const tables = query.meta?.tables as Table[] | undefined;
      if (tables?.some(isTableWritten)) staleQueries.add(query);
    }
    if (!isRefreshing) void refreshStaleQueries();
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
