import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Banner } from "../../ui/Banner.tsx";
import {
  useIsSessionExpired,
  useRejectedChanges,
  useUnconfirmedDeletions,
} from "./useSyncStatus.ts";

/** Leads to Settings while sync needs the user. Renders nothing otherwise. */
export function SyncProblemBanner(): ReactNode {
  const navigation = useNavigation();
  const isExpired = useIsSessionExpired();
  const problemCount = useRejectedChanges().length + useUnconfirmedDeletions().length;
  if (!isExpired && problemCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={isExpired ? "Sign in again to sync" : "Some changes couldn't be synced"}
      message="Your work is safe on this phone."
      onPress={() => navigation.navigate("Tabs", { screen: "Settings" }, { pop: true })}
    />
  );
}
