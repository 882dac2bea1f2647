import { useNavigation } from "@react-navigation/native";
import MapPinned from "lucide-react-native/icons/map-pinned";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText.tsx";
import { Card } from "../../ui/Card.tsx";
import { formatDateTime } from "../../ui/dates.ts";
import { IconButton } from "../../ui/IconButton.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import { Touchable } from "../../ui/Touchable.tsx";
import { ConflictBadge } from "./ConflictBadge.tsx";
import { getNoteTitle } from "./note-form.ts";
import type { NoteEntry } from "./note-queries.ts";
import { SavedPhoto } from "./SavedPhoto.tsx";

export function NoteCard({ note }: { note: NoteEntry }): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { id: noteId, fieldId, fieldName, photoId } = note;
  return (
    <Card style={styles.card}>
      <Touchable style={styles.body} onPress={() => navigation.navigate("NoteEditor", { noteId })}>
        <View style={[styles.thumbnail, { backgroundColor: colors.primaryMuted }]}>
          {photoId ? (
            <SavedPhoto photo={{ noteId, photoId }} variant="thumbnail" />
          ) : (
            <NotebookPen size={24} color={colors.primary} />
          )}
        </View>
        <Column gap={2} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {getNoteTitle(note)}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {fieldName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(note.createdAt)}
          </AppText>
          {note.isConflictCopy && <ConflictBadge />}
        </Column>
      </Touchable>
      <IconButton
        variant="muted"
        icon={MapPinned}
        label="Show on map"
        onPress={() => navigation.navigate("MapViewer", { fieldId, noteId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: 12 },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    overflow: "hidden",
  },
});
