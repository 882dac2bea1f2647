/**
 * Writes of synchronized records. Each one changes the record and the outbox in one transaction.
 * Pass a transaction as `executor` to combine several.
 */
import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import type { FlightStatus } from "@cropmap/contracts/mission-status";
import type { Settings } from "@cropmap/contracts/settings";
import { SETTINGS_ID, type SyncRecord, type WritableEntityType } from "@cropmap/contracts/sync";
import { eq } from "drizzle-orm";
import type { AccountStorage } from "./account-storage.ts";
import type { Executor } from "./database.ts";
import { deleteRecord } from "./deletion.ts";
import { insertRecords, saveRecord, updateRecord } from "./outbox-writes.ts";
import type { flightSessions } from "./schema/flight-sessions.ts";
import { outbox } from "./schema/outbox.ts";
import type { photos } from "./schema/photos.ts";
import type { scoutNotes } from "./schema/scout-notes.ts";

type NewFlightSession = typeof flightSessions.$inferInsert;
type NewPhoto = typeof photos.$inferInsert;
type NewScoutNote = typeof scoutNotes.$inferInsert;
type Changes<Row> = Partial<Omit<Row, "id">>;

export type MissionChanges = Changes<Omit<Mission, "status">> & { status?: FlightStatus };

export function saveField(executor: Executor, field: Field): Promise<void> {
  return saveRecord(executor, "field", field);
}

export function updateField(
  executor: Executor,
  id: string,
  changes: Changes<Field>,
): Promise<void> {
  return updateExisting(executor, "field", { id, updatedAt: new Date().toISOString(), ...changes });
}

/** Also deletes the field's missions, products and notes, with their files. */
export function deleteField(storage: AccountStorage, id: string): Promise<void> {
  return deleteRecord(storage, "field", id);
}

export function saveMission(executor: Executor, mission: Mission): Promise<void> {
  return saveRecord(executor, "mission", mission);
}

export function updateMission(
  executor: Executor,
  id: string,
  changes: MissionChanges,
): Promise<void> {
  return updateExisting(executor, "mission", {
    id,
    updatedAt: new Date().toISOString(),
    ...changes,
  });
}

/** Also deletes the mission's sessions, photos and products, with their files. */
export function deleteMission(storage: AccountStorage, id: string): Promise<void> {
  return deleteRecord(storage, "mission", id);
}

export function saveFlightSession(executor: Executor, session: NewFlightSession): Promise<void> {
  return saveRecord(executor, "session", session);
}

export function updateFlightSession(
  executor: Executor,
  id: string,
  changes: Changes<NewFlightSession>,
): Promise<void> {
  return updateExisting(executor, "session", { id, ...changes });
}

export function deleteFlightSession(storage: AccountStorage, id: string): Promise<void> {
  return deleteRecord(storage, "session", id);
}

export function insertPhotos(executor: Executor, newPhotos: NewPhoto[]): Promise<void> {
  return insertRecords(executor, "photo", newPhotos);
}

export function saveNote(executor: Executor, note: NewScoutNote): Promise<void> {
  return saveRecord(executor, "note", note);
}

export function updateNote(
  executor: Executor,
  id: string,
  changes: Changes<NewScoutNote>,
): Promise<void> {
  return updateExisting(executor, "note", { id, updatedAt: new Date().toISOString(), ...changes });
}

/**
 * Saves an editor's text. `baseText` is the text that the editor opened with, so the server detects
 * a conflict with an edit that another device synchronized in the meantime.
 */
export async function updateNoteText(
  executor: Executor,
  id: string,
  { baseText, text }: { baseText: string; text: string },
): Promise<void> {
  if (text === baseText) return;
  await executor.transaction(async (transaction) => {
    const entry = await transaction.select().from(outbox).where(eq(outbox.entityId, id)).get();
    await updateNote(transaction, id, { text });
    await transaction
      .update(outbox)
      .set({ baseText: entry?.baseText ?? baseText })
      .where(eq(outbox.entityId, id));
  });
}

export function deleteNote(storage: AccountStorage, id: string): Promise<void> {
  return deleteRecord(storage, "note", id);
}

export function updateSettings(executor: Executor, changes: Partial<Settings>): Promise<void> {
  return updateExisting(executor, "settings", { id: SETTINGS_ID, ...changes });
}

async function updateExisting(
  executor: Executor,
  entityType: WritableEntityType,
  record: SyncRecord,
): Promise<void> {
  const isUpdated = await updateRecord(executor, entityType, record);
  if (!isUpdated) throw new Error(`Cannot update ${entityType} id=${record.id}: no such record`);
}
