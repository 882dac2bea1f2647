import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { getUserMessage } from "../../api/api-error.ts";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import type { NotePhoto } from "../photos/note-photos.ts";
import { useNotePhotoUri } from "../photos/useNotePhotoUri.ts";
import { NoteImage, type NoteImageVariant } from "./NoteImage.tsx";

interface SavedPhotoProps {
  photo: NotePhoto;
  variant: NoteImageVariant;
}

/** Fills its parent. */
export function SavedPhoto({ photo, variant }: SavedPhotoProps): ReactElement {
  const colors = useColors();
  const isOffline = useNetworkStatus() === "offline";
  const { data: uri, error } = useNotePhotoUri(photo);
  if (uri) return <NoteImage uri={uri} variant={variant} />;

  const Icon = error ? ImageOff : ImageIcon;
  const errorMessage = isOffline
    ? "This photo appears as soon as you have a signal."
    : getUserMessage(error);
  return (
    <Column gap={8} style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon size={variant === "full" ? 36 : 24} color={colors.textSecondary} />
      {variant === "full" && (
        <AppText variant="subtitle" color="textSecondary" isCentered>
          {error ? errorMessage : "Loading the photo…"}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", justifyContent: "center", padding: 12 },
});
