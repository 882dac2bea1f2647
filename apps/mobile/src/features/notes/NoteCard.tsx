import { useNavigation } from "@react-navigation/native";
import MapPinned from "lucide-react-native/icons/map-pinned";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui/AppText.tsx";
import { Card } from "../../ui/Card.tsx";
import { formatDateTime } from "../../ui/dates.ts";
import { IconButton } from "../../ui/IconButton.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import { Touchable } from "../../ui/Touchable.tsx";
import { useField } from "../fields/useField.ts";
import { ConflictBadge } from "./ConflictBadge.tsx";
import { getNoteTitle } from "./note-form.ts";
import type { NoteEntry } from "./note-queries.ts";
import { NotePositionThumbnail } from "./NotePositionThumbnail.tsx";
import { SavedPhoto } from "./SavedPhoto.tsx";
import { useOpenMap } from "./useOpenMap.ts";

const THUMBNAIL_SIZE = 64;

interface NoteCardProps {
  note: NoteEntry;
  hasFieldName: boolean;
}

export function NoteCard({ note, hasFieldName }: NoteCardProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const openMap = useOpenMap();
  const { id: noteId, fieldId, fieldName, photoId } = note;
  const { data: field } = useField(fieldId);
  return (
    <Card style={styles.card}>
      <Touchable style={styles.body} onPress={() => navigation.navigate("NoteEditor", { noteId })}>
        <View style={[styles.thumbnail, { backgroundColor: colors.neutralFill }]}>
          {photoId ? (
            <SavedPhoto photo={{ noteId, photoId }} variant="thumbnail" />
          ) : (
            field && (
              <NotePositionThumbnail
                boundary={field.boundary}
                position={note}
                size={THUMBNAIL_SIZE}
              />
            )
          )}
        </View>
        <Column gap={2} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {getNoteTitle(note)}
          </AppText>
          {hasFieldName && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.5}
              numberOfLines={1}
            >
              {fieldName}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {formatDateTime(note.createdAt)}
          </AppText>
          {note.isConflictCopy && <ConflictBadge />}
        </Column>
      </Touchable>
      <IconButton
        variant="muted"
        icon={MapPinned}
        label={`Show on map: ${getNoteTitle(note)}`}
        onPress={() => openMap({ fieldId, noteId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: 12 },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    overflow: "hidden",
  },
});
