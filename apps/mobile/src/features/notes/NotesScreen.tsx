import type { Field } from "@cropmap/contracts/field";
import { formatCount } from "@cropmap/contracts/formatting";
import { useNavigation } from "@react-navigation/native";
import MapIcon from "lucide-react-native/icons/map";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../app/routes.ts";
import { Button } from "../../ui/Button.tsx";
import { EmptyState, IconIllustration } from "../../ui/EmptyState.tsx";
import { QueryView } from "../../ui/QueryView.tsx";
import { RecordScreen } from "../../ui/RecordScreen.tsx";
import { Screen } from "../../ui/Screen.tsx";
import { useField } from "../fields/useField.ts";
import { useNotes } from "./note-queries.ts";
import { NoteList } from "./NoteList.tsx";
import { useOpenMap } from "./useOpenMap.ts";

export function AllNotesScreen(): ReactElement {
  return <NotesScreen />;
}

export function FieldNotesScreen({ route }: ScreenProps<"FieldNotes">): ReactElement {
  return (
    <RecordScreen query={useField(route.params.fieldId)} recordName="field">
      {(field) => <NotesScreen field={field} />}
    </RecordScreen>
  );
}

function NotesScreen({ field }: { field?: Field }): ReactElement {
  const query = useNotes(field?.id);
  const noteCount = query.data?.length ?? 0;
  const subtitleParts = [noteCount > 0 && formatCount(noteCount, "note"), field?.name];
  return (
    <Screen
      title={field ? "Scout notes" : "Notes"}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      hasBackButton={field !== undefined}
      isList={noteCount > 0}
    >
      <QueryView query={query} subject="your notes" skeletonHeights={[52, 90, 90, 90]}>
        {(entries) =>
          noteCount > 0 ? (
            <NoteList entries={entries} hasFieldNames={!field} />
          ) : (
            <NoNotes field={field} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function NoNotes({ field }: { field?: Field }): ReactElement {
  const navigation = useNavigation();
  const openMap = useOpenMap();
  return (
    <EmptyState
      illustration={<IconIllustration icon={NotebookPen} />}
      title="No notes yet"
      message="Tap Add note on a field's map to pin what you find, even without a signal."
    >
      {field ? (
        <Button label="Open map" icon={MapIcon} onPress={() => openMap({ fieldId: field.id })} />
      ) : (
        <Button
          label="Choose a field"
          icon={MapIcon}
          onPress={() => navigation.navigate("Tabs", { screen: "Fields" })}
        />
      )}
    </EmptyState>
  );
}
