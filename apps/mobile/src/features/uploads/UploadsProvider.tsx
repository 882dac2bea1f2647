import { createContext, type PropsWithChildren, type ReactNode, useContext } from "react";
import type { Account } from "../../account/account.ts";
import { useAccountService } from "../../account/useAccountService.ts";
import type { Services } from "../../services/services.ts";
import { createPhotoImporter, type PhotoImporter } from "../photos/photo-importer.ts";
import { DEFAULT_RETRY_DELAY_MILLIS } from "./backoff.ts";
import { startUploadQueue, type UploadQueue } from "./upload-queue.ts";

interface Uploads {
  importer: PhotoImporter;
  queue: UploadQueue;
  stop: () => Promise<void>;
}

const UploadsContext = createContext<Uploads | null>(null);

export function useUploads(): Uploads {
  const uploads = useContext(UploadsContext);
  if (!uploads) throw new Error("useUploads requires an UploadsProvider ancestor");
  return uploads;
}

function startUploads(account: Account, { fileTransfer, network }: Services): Uploads {
  const importer = createPhotoImporter(account);
  const queue = startUploadQueue(
    { account, fileTransfer, network, retryDelayMillis: DEFAULT_RETRY_DELAY_MILLIS },
    importer.statuses,
  );
  return {
    importer,
    queue,
    stop() {
      importer.stop();
      return queue.stop();
    },
  };
}

/** Runs card imports and the upload queue for the signed-in account, whichever screen is open. */
export function UploadsProvider({ children }: PropsWithChildren): ReactNode {
  const uploads = useAccountService(startUploads);
  return uploads && <UploadsContext value={uploads}>{children}</UploadsContext>;
}
