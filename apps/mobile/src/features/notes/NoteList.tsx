import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Button } from "../../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../../ui/EmptyState.tsx";
import { SCREEN_CONTENT_STYLE } from "../../ui/Screen.tsx";
import { TextField } from "../../ui/TextField.tsx";
import type { NoteEntry } from "./note-queries.ts";
import { NoteCard } from "./NoteCard.tsx";

function filterEntries(entries: NoteEntry[], searchText: string): NoteEntry[] {
  const term = searchText.trim().toLowerCase();
  return entries.filter((note) =>
    [note.text, note.fieldName].some((text) => text.toLowerCase().includes(term)),
  );
}

export function NoteList({ entries }: { entries: NoteEntry[] }): ReactElement {
  const [searchText, setSearchText] = useState("");
  return (
    <FlatList
      data={filterEntries(entries, searchText)}
      keyExtractor={(note) => note.id}
      renderItem={({ item }) => <NoteCard note={item} />}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
      ListHeaderComponent={
        <TextField
          label="Search notes"
          isLabelHidden
          placeholder="Search notes"
          icon={Search}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          enterKeyHint="search"
        />
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<IconIllustration icon={SearchX} tone="neutral" />}
          title="No note matches"
          message="Try a word from the note, or the name of its field."
        >
          <Button variant="secondary" label="Clear search" onPress={() => setSearchText("")} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
