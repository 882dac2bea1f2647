import type { Field } from "@cropmap/contracts/field";
import { eq } from "drizzle-orm";
import type { Executor } from "../../database/database.ts";
import { saveField, saveMission, updateMission } from "../../database/records.ts";
import { photos } from "../../database/schema/photos.ts";
import { missionUploads } from "../../database/schema/uploads.ts";
import { createField } from "../fields/create-field.ts";
import { createMission } from "../planner/missions/create-mission.ts";
import { saveMissionUpload } from "../uploads/upload-actions.ts";
import type { CardFlight, ImportDestination } from "./import-plan.ts";
import { isAwaitingExportedFlight } from "./match-mission.ts";
import { getFingerprint, type ScannedPhoto } from "./scan-files.ts";

export interface FlightSelection {
  flight: CardFlight;
  destination: ImportDestination;
  /** Used if `destination` is a new field. */
  newField: Pick<Field, "name" | "crop">;
}

/** Records how many photos the mission awaits, so that processing waits for a complete import. */
export async function saveExpectedPhotos(
  transaction: Executor,
  missionId: string,
  newPhotos: ScannedPhoto[],
): Promise<void> {
  const { band, captureId, lat, lng, takenAt, byteCount } = photos;
  const storedPhotos = await transaction
    .select({ band, captureId, lat, lng, takenAt, byteCount })
    .from(photos)
    .where(eq(photos.missionId, missionId));
  const storedFingerprints = new Set(storedPhotos.map(getFingerprint));
  const addedPhotos = newPhotos.filter(({ fingerprint }) => !storedFingerprints.has(fingerprint));
  const [upload] = await transaction
    .select()
    .from(missionUploads)
    .where(eq(missionUploads.missionId, missionId));
  const expectedPhotoCount = Math.max(
    upload?.expectedPhotoCount ?? 0,
    storedPhotos.length + addedPhotos.length,
  );
  await saveMissionUpload(transaction, missionId, {
    expectedPhotoCount,
    isIncompleteAccepted: false,
  });
}

/** Creates or completes the flight's mission, and resolves with its ID. */
export async function saveDestination(
  transaction: Executor,
  userId: string,
  { flight, destination, newField }: FlightSelection,
): Promise<string> {
  const flownAt = flight.photos[0].takenAt;
  switch (destination.type) {
    case "mission":
      if (isAwaitingExportedFlight(destination.mission)) {
        await updateMission(transaction, destination.mission.id, { status: "completed", flownAt });
      }
      return destination.mission.id;
    case "field":
      return insertCompletedMission(transaction, destination.field, flownAt);
    case "new_field": {
      const field = createField({ ...newField, userId, boundary: destination.boundary });
      await saveField(transaction, field);
      return insertCompletedMission(transaction, field, flownAt);
    }
  }
}

async function insertCompletedMission(
  transaction: Executor,
  field: Field,
  flownAt: string,
): Promise<string> {
  const mission = createMission(field, { status: "completed", plan: null, flownAt });
  await saveMission(transaction, mission);
  return mission.id;
}
