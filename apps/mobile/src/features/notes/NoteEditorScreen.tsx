import type { ScoutNote } from "@cropmap/contracts/scout-note";
import { type ReactElement, useState } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import type { ScreenProps } from "../../app/routes.ts";
import { deleteNote } from "../../database/records.ts";
import { Banner } from "../../ui/Banner.tsx";
import { formatDateTime } from "../../ui/dates.ts";
import { RecordScreen } from "../../ui/RecordScreen.tsx";
import {
  EMPTY_NOTE_VALUES,
  getNoteFormValues,
  type NoteLocation,
  saveNewNote,
  saveNoteChanges,
} from "./note-form.ts";
import { useNote } from "./note-queries.ts";
import { NoteForm } from "./NoteForm.tsx";

export function NoteEditorScreen({ route: { params } }: ScreenProps<"NoteEditor">): ReactElement {
  if ("noteId" in params) return <NoteLoader noteId={params.noteId} />;
  const { fieldId, productId, position } = params;
  return <NewNote fieldId={fieldId} productId={productId} lat={position.lat} lng={position.lng} />;
}

function NewNote(location: NoteLocation): ReactElement {
  const account = useAccount();
  return (
    <NoteForm
      title="New note"
      location={location}
      initialValues={EMPTY_NOTE_VALUES}
      onSave={(values) => saveNewNote(account, location, values)}
    />
  );
}

/** Keeps the editor open when another device deletes the note, so that typed text is not lost. */
function NoteLoader({ noteId }: { noteId: string }): ReactElement {
  const query = useNote(noteId);
  const [openedNote, setOpenedNote] = useState<ScoutNote | null>(null);
  if (query.data && !openedNote) setOpenedNote(query.data);
  if (openedNote) return <ExistingNote note={openedNote} isDeleted={query.data === null} />;
  return (
    <RecordScreen query={query} recordName="note">
      {(note) => <ExistingNote note={note} isDeleted={false} />}
    </RecordScreen>
  );
}

function ExistingNote({ note, isDeleted }: { note: ScoutNote; isDeleted: boolean }): ReactElement {
  const account = useAccount();
  const initialValues = getNoteFormValues(note);
  return (
    <NoteForm
      title="Edit note"
      subtitle={formatDateTime(note.createdAt)}
      isDeleted={isDeleted}
      location={note}
      initialValues={initialValues}
      onSave={(values) =>
        isDeleted
          ? saveNewNote(account, note, values)
          : saveNoteChanges(account, note.id, initialValues, values)
      }
      onDelete={isDeleted ? undefined : () => deleteNote(account, note.id)}
    >
      {isDeleted && (
        <Banner
          tone="warning"
          title="This note was deleted"
          message="Save to keep your text as a new note."
        />
      )}
      {note.isConflictCopy && (
        <Banner
          tone="warning"
          title="Edited on two devices"
          message="This copy holds the text that the later edit replaced. Keep both notes, or delete the one you don't need."
        />
      )}
    </NoteForm>
  );
}
