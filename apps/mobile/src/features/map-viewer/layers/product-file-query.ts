import type { QueryStatus } from "@tanstack/react-query";

const RETRY_INTERVAL_MILLIS = 5000;

/** A product's files never change. A failed download is repeated while its query is observed. */
export const PRODUCT_FILE_QUERY_OPTIONS = {
  structuralSharing: false,
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  refetchInterval: ({ state }: { state: { status: QueryStatus } }): number | false =>
    state.status === "error" && RETRY_INTERVAL_MILLIS,
};
