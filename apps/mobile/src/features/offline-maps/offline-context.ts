import type { Account } from "../../account/account.ts";
import type { Services } from "../../services/services.ts";
import {
  findUploadBlocker,
  type UploadBlocker,
  type UploadConditions,
} from "../uploads/upload-blocker.ts";
import type { OfflineMap } from "./offline-store.ts";
import type { ProductFiles } from "./product-files.ts";

export interface OfflineContext extends Pick<Services, "basemap" | "fileTransfer" | "network"> {
  account: Account;
  files: ProductFiles;
}

/** Downloads wait under the same conditions as uploads. */
export function findDownloadBlocker(
  { request }: OfflineMap,
  conditions: UploadConditions,
): UploadBlocker | null {
  const isWifiOnly = conditions.isWifiOnly && !request?.isCellularAllowed;
  return findUploadBlocker({ ...conditions, isWifiOnly });
}
