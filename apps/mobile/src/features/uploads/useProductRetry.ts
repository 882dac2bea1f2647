import { and, eq } from "drizzle-orm";
import { useAccount } from "../../account/AccountContext.ts";
import { missionUploads } from "../../database/schema/uploads.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";
import { retryFailedProducts } from "./upload-actions.ts";
import { useUploadAction } from "./useUploadAction.ts";

export interface ProductRetry {
  /** Works offline: the upload queue sends the request. */
  retryProducts: () => void;
  /** True until the server has answered. */
  isQueued: boolean;
}

/** Retries the failed products of a mission, and leaves its ready products unchanged. */
export function useProductRetry(missionId: string): ProductRetry {
  const { database } = useAccount();
  const { runAction, isRunning } = useUploadAction();
  const isUnanswered = and(
    eq(missionUploads.missionId, missionId),
    eq(missionUploads.requestedPhotoCount, 0),
  );
  const { data: unansweredCount = 0 } = useDatabaseQuery({
    queryKey: ["unanswered-process-request", missionId],
    tables: [missionUploads],
    read: async () => await database.$count(missionUploads, isUnanswered),
  });
  return {
    retryProducts: () => runAction(() => retryFailedProducts(database, missionId)),
    isQueued: isRunning || unansweredCount > 0,
  };
}
