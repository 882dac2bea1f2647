import { hasFlightEnded } from "@cropmap/contracts/mission-status";
import type { Photo } from "@cropmap/contracts/photo";
import { MAX_FLIGHT_CAPTURE_COUNT } from "@cropmap/contracts/photo-limits";
import type { Product } from "@cropmap/contracts/product";
import {
  type FlightDescription,
  listAvailableProducts,
  listMissingProducts,
} from "@cropmap/contracts/product-availability";
import { and, eq } from "drizzle-orm";
import { countBy, uniq } from "es-toolkit";
import type { ServerContext } from "../context.ts";
import { type MissionRow, missions } from "../database/schema/missions.ts";
import { photos } from "../database/schema/photos.ts";
import { processingRuns } from "../database/schema/processing.ts";
import { ConflictError, NotFoundError } from "../http/errors.ts";
import type { AccountTransaction } from "../sync/change-feed.ts";
import { updateMissionStatus } from "./mission-status.ts";
import { listMissionProducts, type ProductDraft } from "./product-rows.ts";
import { rebuildProducts, retryFailedProducts } from "./start-run.ts";

type RequestedPhoto = Pick<Photo, "id" | "band">;

async function requireFlownMission(
  { transaction, userId }: AccountTransaction,
  missionId: string,
): Promise<MissionRow> {
  const [mission] = await transaction
    .select()
    .from(missions)
    .where(and(eq(missions.id, missionId), eq(missions.userId, userId)));
  if (!mission) {
    throw new NotFoundError(`No mission has id=${missionId}`, "This flight has been deleted.");
  }
  if (!hasFlightEnded(mission.status)) {
    throw new ConflictError(
      `The mission has status=${mission.status}; expected a completed or aborted flight`,
      "Finish or end this flight before making its maps.",
    );
  }
  return mission;
}

/** All runs of a mission have the same photos. Null before the first request. */
async function readProcessedPhotoIds(
  { transaction }: AccountTransaction,
  missionId: string,
): Promise<Set<string> | null> {
  const [run] = await transaction
    .select({ photoIds: processingRuns.photoIds })
    .from(processingRuns)
    .where(eq(processingRuns.missionId, missionId))
    .limit(1);
  return run ? new Set(run.photoIds) : null;
}

async function selectPhotos(
  { transaction }: AccountTransaction,
  missionId: string,
  listedIds: Set<string> | null,
  processedIds: Set<string> | null,
): Promise<RequestedPhoto[]> {
  const missionPhotos = await transaction
    .select({ id: photos.id, band: photos.band, uploadState: photos.uploadState })
    .from(photos)
    .where(eq(photos.missionId, missionId));
  const selectedPhotos = missionPhotos.filter(({ id, uploadState }) => {
    if (listedIds) return listedIds.has(id);
    // A repeated request must not start to wait for a photo that the first one left out.
    return !processedIds || processedIds.has(id) || uploadState === "uploaded";
  });

  if (listedIds && selectedPhotos.length < listedIds.size) {
    throw new ConflictError(
      `${listedIds.size - selectedPhotos.length} of photoIds are not photos of mission ${missionId}`,
      "Some of this flight's photos are no longer on the server. Try again.",
    );
  }
  if (selectedPhotos.length === 0) {
    throw new ConflictError(
      `Mission ${missionId} has no photos`,
      "This flight has no photos yet. Import them first.",
    );
  }
  return selectedPhotos;
}

function requireSupportedPhotoCount(selectedPhotos: RequestedPhoto[]): void {
  const captureCount = Math.max(...Object.values(countBy(selectedPhotos, ({ band }) => band)));
  if (captureCount <= MAX_FLIGHT_CAPTURE_COUNT) return;
  throw new ConflictError(
    `The mission has captureCount=${captureCount}; expected <= ${MAX_FLIGHT_CAPTURE_COUNT}`,
    `One map can be made of at most ${MAX_FLIGHT_CAPTURE_COUNT.toLocaleString("en-US")} photos. Import this flight in parts, or fly higher.`,
  );
}

/**
 * Applies until the alignment has measured the GSD. An imported flight starts with the maps that
 * any GSD supports, and a sampling flight is not refused on a forecast.
 */
function forecastGsdCm(plan: MissionRow["plan"]): number {
  if (!plan) return Infinity;
  return plan.pattern === "point_sampling" ? 0 : plan.gsdCm;
}

function draftProducts(
  { plan, crop }: MissionRow,
  selectedPhotos: RequestedPhoto[],
): ProductDraft[] {
  const flight: FlightDescription = {
    pattern: plan?.pattern ?? "mapping",
    gsdCm: forecastGsdCm(plan),
    bands: uniq(selectedPhotos.map(({ band }) => band)),
    crop,
  };
  const types = listAvailableProducts(flight);
  if (types.length === 0) {
    const nearestType = flight.pattern === "mapping" ? "ndvi" : "weeds";
    const { advice } = listMissingProducts(flight).find(({ type }) => type === nearestType)!;
    throw new ConflictError(
      `No product is available for flight=${JSON.stringify(flight)}`,
      `No map can be made from these photos. ${advice}`,
    );
  }
  const hasNdviBands = flight.bands.includes("red") && flight.bands.includes("nir");
  const vegetationIndex = hasNdviBands ? "ndvi" : "vari";
  return types.map((type) => ({ type, stats: type === "ndvi" ? { vegetationIndex } : {} }));
}

/** Starts, retries or rebuilds the mission's products, and returns them all. */
export async function requestProcessing(
  context: ServerContext,
  account: AccountTransaction,
  request: { missionId: string; photoIds?: string[] },
): Promise<Product[]> {
  const mission = await requireFlownMission(account, request.missionId);
  const listedIds = request.photoIds ? new Set(request.photoIds) : null;
  const processedIds = await readProcessedPhotoIds(account, mission.id);
  const selectedPhotos = await selectPhotos(account, mission.id, listedIds, processedIds);
  const photoIds = selectedPhotos.map(({ id }) => id);

  const isRepeat =
    processedIds?.size === photoIds.length && photoIds.every((id) => processedIds.has(id));
  if (isRepeat) {
    await retryFailedProducts(context, account, mission.id, photoIds);
  } else {
    requireSupportedPhotoCount(selectedPhotos);
    const drafts = draftProducts(mission, selectedPhotos);
    await rebuildProducts(context, account, { missionId: mission.id, photoIds, drafts });
  }
  await updateMissionStatus(account, mission.id);
  return listMissionProducts(account.transaction, mission.id);
}
