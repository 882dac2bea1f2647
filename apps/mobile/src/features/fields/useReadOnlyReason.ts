import { useNetworkStatus } from "../../services/ServicesContext.ts";

/** Why fields cannot be changed at the moment, or null. */
export function useReadOnlyReason(): string | null {
  return useNetworkStatus() === "offline" ? "Fields are read-only while you're offline." : null;
}
