import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, type FlatListProps, StyleSheet } from "react-native";
import { Button } from "./Button.tsx";
import { EmptyState, IconIllustration } from "./EmptyState.tsx";
import { SCREEN_CONTENT_STYLE } from "./Screen.tsx";
import { Column } from "./Stack.tsx";
import { TextField } from "./TextField.tsx";

interface SearchableListProps<Item> extends Pick<
  FlatListProps<Item>,
  "keyExtractor" | "renderItem"
> {
  items: Item[];
  getItemText: (item: Item) => string;
  searchLabel: string;
  noMatchTitle: string;
  noMatchMessage: string;
  /** Above the search input. */
  header?: ReactNode;
  /** Hidden during a search. */
  footer?: ReactElement;
}

/** Lower case without diacritics, so that "pre" finds "Pré". */
function normalizeForSearch(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

export function SearchableList<Item>({
  items,
  getItemText,
  searchLabel,
  noMatchTitle,
  noMatchMessage,
  header,
  footer,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const [searchText, setSearchText] = useState("");
  const searchTerm = normalizeForSearch(searchText);
  const matchingItems = searchTerm
    ? items.filter((item) => normalizeForSearch(getItemText(item)).includes(searchTerm))
    : items;
  return (
    <FlatList
      {...listProps}
      data={matchingItems}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
      ListHeaderComponent={
        <Column gap={10}>
          {header}
          <TextField
            label={searchLabel}
            isLabelHidden
            placeholder={searchLabel}
            icon={Search}
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
            enterKeyHint="search"
          />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<IconIllustration icon={SearchX} tone="neutral" />}
          title={noMatchTitle}
          message={noMatchMessage}
        >
          <Button variant="secondary" label="Clear search" onPress={() => setSearchText("")} />
        </EmptyState>
      }
      ListFooterComponent={searchText ? null : footer}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
