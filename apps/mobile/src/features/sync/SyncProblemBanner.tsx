import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Banner } from "../../ui/Banner.tsx";
import {
  useIsSessionExpired,
  useReauthentication,
  useRejectedChanges,
  useUnconfirmedDeletions,
} from "./useSyncStatus.ts";

/** Opens sign-in or Settings while sync needs the user. Renders nothing otherwise. */
export function SyncProblemBanner(): ReactNode {
  const navigation = useNavigation();
  const isExpired = useIsSessionExpired();
  const openSignIn = useReauthentication();
  const openSettings = (): void =>
    navigation.navigate("Tabs", { screen: "Settings" }, { pop: true });
  const problemCount = useRejectedChanges().length + useUnconfirmedDeletions().length;
  if (!isExpired && problemCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={isExpired ? "Sign in again to sync" : "Some changes couldn't be synced"}
      message="Your work is safe on this phone."
      onPress={isExpired && openSignIn ? openSignIn : openSettings}
    />
  );
}
