import { QueryClient } from "@tanstack/react-query";

/** Mutations write SQLite or report a connection error, so none is paused while offline. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always" },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
