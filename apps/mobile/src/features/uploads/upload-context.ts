import type { Account } from "../../account/account.ts";
import type { Services } from "../../services/services.ts";

export interface UploadContext extends Pick<Services, "fileTransfer" | "network"> {
  account: Account;
  /** The delay before the first retry. Each further retry doubles it. */
  retryDelayMillis: number;
}
