import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import { getUserMessage } from "../../api/api-error.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import type { NotePhoto } from "../photos/note-photos.ts";
import { useNotePhotoUri } from "../photos/useNotePhotoUri.ts";

interface SavedPhotoProps {
  photo: NotePhoto;
  variant: "thumbnail" | "full";
}

/** Fills its parent, whose background shows while the photo loads. */
export function SavedPhoto({ photo, variant }: SavedPhotoProps): ReactElement | null {
  const colors = useColors();
  const { data: uri, error } = useNotePhotoUri(photo);
  if (uri) {
    return (
      <Image
        accessible
        aria-label="Note photo"
        source={{ uri }}
        resizeMode={variant === "full" ? "contain" : "cover"}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (!error) return null;
  return (
    <Column gap={8} style={[StyleSheet.absoluteFill, styles.failure]}>
      <ImageOff size={24} color={colors.textSecondary} />
      {variant === "full" && (
        <AppText variant="subtitle" color="textSecondary" isCentered>
          {getUserMessage(error)}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: "center", justifyContent: "center", padding: 12 },
});
