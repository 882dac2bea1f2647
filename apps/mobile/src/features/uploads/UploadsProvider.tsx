import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { createPhotoImporter, type PhotoImporter } from "../photos/photo-importer.ts";
import { DEFAULT_RETRY_DELAY_MILLIS } from "./backoff.ts";
import { startUploadQueue, type UploadQueue } from "./upload-queue.ts";

interface Uploads {
  importer: PhotoImporter;
  queue: UploadQueue;
}

const UploadsContext = createContext<Uploads | null>(null);

export function useUploads(): Uploads {
  const uploads = useContext(UploadsContext);
  if (!uploads) throw new Error("useUploads requires an UploadsProvider ancestor");
  return uploads;
}

/** Runs card imports and the upload queue for the signed-in account, whichever screen is open. */
export function UploadsProvider({ children }: PropsWithChildren): ReactNode {
  const account = useAccount();
  const { fileTransfer, network } = useServices();
  const [uploads, setUploads] = useState<Uploads | null>(null);

  useLayoutEffect(() => {
    const importer = createPhotoImporter(account);
    const context = {
      account,
      fileTransfer,
      network,
      retryDelayMillis: DEFAULT_RETRY_DELAY_MILLIS,
    };
    const queue = startUploadQueue(context, importer.statuses);
    setUploads({ importer, queue });
    return () => {
      importer.stop();
      void queue.stop();
    };
  }, [account, fileTransfer, network]);

  return uploads && <UploadsContext value={uploads}>{children}</UploadsContext>;
}
