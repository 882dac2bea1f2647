import { processResponseSchema } from "@cropmap/contracts/upload";
import { getPolygonBounds } from "@cropmap/geo";
import { and, eq } from "drizzle-orm";
import { v5 as createNameUuid } from "uuid";
import type { Account } from "../../account/account.ts";
import { ApiError } from "../../api/api-error.ts";
import type { Executor } from "../../database/database.ts";
import { missions } from "../../database/schema/missions.ts";
import { photos } from "../../database/schema/photos.ts";
import { products } from "../../database/schema/products.ts";
import { createBackoff } from "./backoff.ts";
import type { WorkerStep } from "./queue-worker.ts";
import { saveMissionUpload } from "./upload-actions.ts";
import { canSendRequests } from "./upload-blocker.ts";
import type { UploadContext } from "./upload-context.ts";
import { getUploadPhase } from "./upload-phase.ts";
import { readUploadSummaries } from "./upload-summaries.ts";

/** The IDs of 12,000 photos are 470 kB, which takes a minute on a weak connection. */
const REQUEST_TIMEOUT_MILLIS = 120_000;

export interface ProcessRequester {
  sendPendingRequests: WorkerStep;
  resetBackoff: () => void;
}

interface ProcessOutcome {
  requestedPhotoCount: number;
  refusalReason: string | null;
}

/** Retries an unanswered request with backoff, without a limit. */
export function createProcessRequester(context: UploadContext): ProcessRequester {
  const { account } = context;
  const backoff = createBackoff(context.retryDelayMillis);

  const sendPendingRequests: WorkerStep = async (stopSignal) => {
    if (!canSendRequests(context)) return null;
    if (backoff.getRemainingMillis() > 0) return backoff.getRemainingMillis();

    let hasUnansweredRequest = false;
    for (const summary of await readUploadSummaries(account.database)) {
      if (getUploadPhase(summary) !== "request_pending") continue;
      try {
        const outcome = await requestProcessing(account, summary.missionId, stopSignal);
        await saveOutcome(account.database, summary.missionId, outcome);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        hasUnansweredRequest = true;
      }
    }
    if (!hasUnansweredRequest) {
      backoff.reset();
      return null;
    }
    backoff.recordFailure();
    return backoff.getRemainingMillis();
  };

  return { sendPendingRequests, resetBackoff: backoff.reset };
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && error.statusCode !== 401;
}

async function requestProcessing(
  { api, database, sync }: Account,
  missionId: string,
  signal: AbortSignal,
): Promise<ProcessOutcome> {
  // The server must know that the flight has ended, and the list must have every device's photos.
  await sync.synchronize();
  const uploaded = await database
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.missionId, missionId), eq(photos.uploadState, "uploaded")));
  try {
    await api.request({
      method: "POST",
      path: `/missions/${missionId}/process`,
      body: { photoIds: uploaded.map(({ id }) => id) },
      responseSchema: processResponseSchema,
      timeoutMillis: REQUEST_TIMEOUT_MILLIS,
      signal,
    });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { requestedPhotoCount: uploaded.length, refusalReason: error.userMessage };
  }
  // Products come from the change feed: the response may already be older than the local rows.
  await sync.synchronize();
  return { requestedPhotoCount: uploaded.length, refusalReason: null };
}

/** A refused first request leaves no product on the server, so a local one shows the failure. */
function saveOutcome(
  executor: Executor,
  missionId: string,
  outcome: ProcessOutcome,
): Promise<void> {
  const localProductId = createNameUuid("refused-product", missionId);
  return executor.transaction(async (transaction) => {
    const [mission] = await transaction.select().from(missions).where(eq(missions.id, missionId));
    if (!mission) return;
    await saveMissionUpload(transaction, missionId, outcome);
    await transaction.delete(products).where(eq(products.id, localProductId));

    const productCount = await transaction.$count(products, eq(products.missionId, missionId));
    if (outcome.refusalReason === null || productCount > 0) return;
    await transaction.insert(products).values({
      id: localProductId,
      missionId,
      fieldId: mission.fieldId,
      type: mission.plan?.pattern === "point_sampling" ? "plant_count" : "orthomosaic",
      status: "failed",
      failureReason: outcome.refusalReason,
      bounds: getPolygonBounds(mission.boundary),
      stats: {},
      createdAt: new Date().toISOString(),
    });
  });
}
