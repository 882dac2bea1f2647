import type { ReactElement } from "react";
import { SearchableList } from "../../ui/SearchableList.tsx";
import type { NoteEntry } from "./note-queries.ts";
import { NoteCard } from "./NoteCard.tsx";

interface NoteListProps {
  entries: NoteEntry[];
  hasFieldNames: boolean;
}

export function NoteList({ entries, hasFieldNames }: NoteListProps): ReactElement {
  return (
    <SearchableList
      items={entries}
      keyExtractor={(note) => note.id}
      renderItem={({ item }) => <NoteCard note={item} hasFieldName={hasFieldNames} />}
      getItemText={({ text, fieldName }) => `${text}\n${fieldName}`}
      searchLabel="Search notes"
      noMatchTitle="No note matches"
      noMatchMessage="Try a word from the note, or the name of its field."
    />
  );
}
