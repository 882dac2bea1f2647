import { and, desc, eq, lte } from "drizzle-orm";
import { proxy } from "valtio/vanilla";
import type { Account } from "../../account/account.ts";
import { getRecordDirectory } from "../../database/account-storage.ts";
import { flightSessions } from "../../database/schema/flight-sessions.ts";
import { readUploadSummaries } from "../uploads/upload-summaries.ts";
import { waitUnlessAborted } from "../uploads/wait-unless-aborted.ts";
import { clearUploadedPhotos } from "./clear-uploaded-photos.ts";
import type { ImportStatus, ImportStatuses } from "./import-status.ts";
import { type FlightSelection, saveDestination, saveExpectedPhotos } from "./import-records.ts";
import type { ScannedPhoto } from "./scan-files.ts";
import { deleteOrphanedDirectory, storePhoto } from "./store-photo.ts";

/** An import leaves this much free for the system, the database and offline maps. */
export const RESERVED_BYTE_COUNT = 300_000_000;
const FREE_SPACE_POLL_MILLIS = 500;

export interface PhotoImporter {
  /** A valtio proxy. */
  statuses: ImportStatuses;
  /** Resolves with the mission IDs once they are saved. The photos are copied afterward. */
  startImport: (selections: FlightSelection[]) => Promise<string[]>;
  /** Importing the card again continues where this stopped. */
  stop: () => void;
}

/** Copies one photo at a time, and never writes to the card. */
export function createPhotoImporter(account: Account): PhotoImporter {
  const { database, fileSystem } = account;
  const statuses = proxy<ImportStatuses>({});
  const stopController = new AbortController();
  let latestImport = Promise.resolve();

  /** Resolves with false if no further upload can free enough space. */
  async function waitForFreeSpace(missionId: string, byteCount: number): Promise<boolean> {
    while ((await fileSystem.getFreeByteCount()) < RESERVED_BYTE_COUNT + byteCount) {
      const summaries = await readUploadSummaries(database);
      const clearable = summaries.find(({ clearableByteCount }) => clearableByteCount > 0);
      if (clearable) {
        await clearUploadedPhotos(account, clearable.missionId);
        continue;
      }
      if (summaries.every(({ queuedCount }) => queuedCount === 0)) return false;
      statuses[missionId] = "waiting_for_space";
      await waitUnlessAborted(FREE_SPACE_POLL_MILLIS, stopController.signal);
      if (stopController.signal.aborted) return false;
    }
    return true;
  }

  /** Resolves with the cause if a photo was not copied. */
  async function copyPhotos(
    missionId: string,
    newPhotos: ScannedPhoto[],
  ): Promise<ImportStatus | undefined> {
    statuses[missionId] = "copying";
    let failure: ImportStatus | undefined;
    for (const photo of newPhotos) {
      if (stopController.signal.aborted) break;
      if (!(await waitForFreeSpace(missionId, photo.file.byteCount))) return "storage_full";
      try {
        await copyPhoto(account, missionId, photo);
      } catch {
        failure = "unreadable";
        if (await deleteOrphanedDirectory(account, missionId)) break;
      }
    }
    return failure;
  }

  async function startImport(selections: FlightSelection[]): Promise<string[]> {
    const photosByMissionId = new Map<string, ScannedPhoto[]>();
    await database.transaction(async (transaction) => {
      for (const selection of selections) {
        const missionId = await saveDestination(transaction, account.user.id, selection);
        const earlierPhotos = photosByMissionId.get(missionId) ?? [];
        photosByMissionId.set(missionId, earlierPhotos.concat(selection.flight.newPhotos));
      }
      for (const [missionId, newPhotos] of photosByMissionId) {
        await saveExpectedPhotos(transaction, missionId, newPhotos);
      }
    });

    for (const [missionId, newPhotos] of photosByMissionId) {
      statuses[missionId] = "copying";
      latestImport = latestImport
        .then(() => copyPhotos(missionId, newPhotos))
        .catch(() => "unreadable" as const)
        .then((failure) => void (statuses[missionId] = failure));
    }
    return [...photosByMissionId.keys()];
  }

  return { statuses, startImport, stop: () => stopController.abort() };
}

async function copyPhoto(account: Account, missionId: string, photo: ScannedPhoto): Promise<void> {
  const { database, fileSystem } = account;
  const { name: fileName, byteCount } = photo.file;
  // One fixed name, so that the next import replaces the file that an interrupted one left.
  const path = `${getRecordDirectory(account, "mission", missionId)}/import.partial`;
  await fileSystem.copyExternalFile(photo.file, path);
  const copiedByteCount = await fileSystem.getByteCount(path);
  if (copiedByteCount !== byteCount) {
    throw new Error(`Copy of ${fileName} has byteCount=${copiedByteCount}; expected ${byteCount}`);
  }

  const [session] = await database
    .select({ id: flightSessions.id })
    .from(flightSessions)
    .where(
      and(eq(flightSessions.missionId, missionId), lte(flightSessions.startedAt, photo.takenAt)),
    )
    .orderBy(desc(flightSessions.startedAt))
    .limit(1);
  const file = { missionId, sessionId: session?.id ?? null, fileName, path, byteCount };
  await storePhoto(account, file, photo.metadata);
}
