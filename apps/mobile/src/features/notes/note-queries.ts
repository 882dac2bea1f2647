import type { Field } from "@cropmap/contracts/field";
import type { UseQueryResult } from "@tanstack/react-query";
import { desc, eq, getTableColumns } from "drizzle-orm";
import { fields } from "../../database/schema/fields.ts";
import { type LocalScoutNote, scoutNotes } from "../../database/schema/scout-notes.ts";
import { useDatabaseQuery } from "../../database/useDatabaseQuery.ts";

export interface NoteEntry extends LocalScoutNote {
  fieldName: Field["name"];
}

/** The notes of one field, or of all fields. Newest first. */
export function useNotes(fieldId?: string): UseQueryResult<NoteEntry[]> {
  return useDatabaseQuery({
    queryKey: ["notes", fieldId],
    tables: [scoutNotes, fields],
    read: (database) =>
      database
        .select({ ...getTableColumns(scoutNotes), fieldName: fields.name })
        .from(scoutNotes)
        .innerJoin(fields, eq(fields.id, scoutNotes.fieldId))
        .where(fieldId ? eq(scoutNotes.fieldId, fieldId) : undefined)
        .orderBy(desc(scoutNotes.createdAt)),
  });
}

export function useNote(noteId: string): UseQueryResult<LocalScoutNote | null> {
  return useDatabaseQuery({
    queryKey: ["note", noteId],
    tables: [scoutNotes],
    read: async (database) =>
      (await database.select().from(scoutNotes).where(eq(scoutNotes.id, noteId)).get()) ?? null,
  });
}
