import { readSettings } from "../../database/settings.ts";
import type { NetworkStatus } from "../../services/network.ts";
import type { UploadContext } from "./upload-context.ts";

/** A condition that suspends every transfer, without using a retry. */
export type UploadBlocker = "offline" | "sign_in_expired" | "wifi_required";

export interface UploadConditions {
  networkStatus: NetworkStatus;
  isWifiOnly: boolean;
  isSignInExpired: boolean;
}

export function findUploadBlocker(conditions: UploadConditions): UploadBlocker | null {
  if (conditions.networkStatus === "offline") return "offline";
  if (conditions.isSignInExpired) return "sign_in_expired";
  if (conditions.isWifiOnly && conditions.networkStatus !== "wifi") return "wifi_required";
  return null;
}

export async function readUploadConditions({
  account,
  network,
}: Pick<UploadContext, "account" | "network">): Promise<UploadConditions> {
  const { isWifiOnly } = await readSettings(account.database);
  return {
    networkStatus: network.getStatus(),
    isWifiOnly,
    isSignInExpired: account.credentials.isExpired,
  };
}

export async function readUploadBlocker(context: UploadContext): Promise<UploadBlocker | null> {
  return findUploadBlocker(await readUploadConditions(context));
}

/** "Wi-Fi only" suspends the transfer of flight photos, but not small requests. */
export function canSendRequests({ account, network }: UploadContext): boolean {
  return network.getStatus() !== "offline" && !account.credentials.isExpired;
}
