import { readSettings } from "../../database/settings.ts";
import type { NetworkStatus } from "../../services/network.ts";
import type { UploadContext } from "./upload-context.ts";

/** A condition that holds every transfer, without using a retry. */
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

export async function readUploadBlocker(context: UploadContext): Promise<UploadBlocker | null> {
  const { isWifiOnly } = await readSettings(context.account.database);
  return findUploadBlocker({
    networkStatus: context.network.getStatus(),
    isWifiOnly,
    isSignInExpired: context.account.credentials.isExpired,
  });
}

/** "Wi-Fi only" holds flight photos, but not small requests. */
export function canSendRequests({ account, network }: UploadContext): boolean {
  return network.getStatus() !== "offline" && !account.credentials.isExpired;
}
