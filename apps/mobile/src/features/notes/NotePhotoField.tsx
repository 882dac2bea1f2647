import { useMutation } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { useServices } from "../../services/ServicesContext.ts";
import { Banner } from "../../ui/Banner.tsx";
import { Button, ButtonRow } from "../../ui/Button.tsx";
import { IconButton } from "../../ui/IconButton.tsx";
import { PermissionExplanation } from "../../ui/PermissionExplanation.tsx";
import { RADIUS, useColors } from "../../ui/theme.ts";
import { useIsLandscape } from "../../ui/useIsLandscape.ts";
import type { NoteFormValues } from "./note-form.ts";
import { NoteImage } from "./NoteImage.tsx";
import { SavedPhoto } from "./SavedPhoto.tsx";

const PHOTO_SOURCES = {
  camera: {
    permission: "camera",
    message: "Allow the camera to photograph what you find. You can save the note without a photo.",
  },
  library: {
    permission: "photos",
    message:
      "Allow access to your photos to add one to this note. You can save the note without a photo.",
  },
} as const;

export function NotePhotoField({ control }: { control: Control<NoteFormValues> }): ReactElement {
  const colors = useColors();
  const isLandscape = useIsLandscape();
  const { permissions, pickers } = useServices();
  const { field, fieldState } = useController({ control, name: "photo", rules: { deps: "text" } });
  const choice = field.value;
  const pickMutation = useMutation({
    async mutationFn(source: keyof typeof PHOTO_SOURCES) {
      Keyboard.dismiss();
      const status = await permissions.requestPermission(PHOTO_SOURCES[source].permission);
      const file = status === "granted" ? await pickers.pickPhoto(source) : null;
      if (file) field.onChange({ source: "picked", file });
      return status;
    },
  });

  return (
    <>
      {choice && (
        <View
          style={[
            styles.frame,
            isLandscape ? styles.landscapeFrame : styles.portraitFrame,
            { backgroundColor: colors.neutralFill },
          ]}
        >
          {choice.source === "saved" ? (
            <SavedPhoto photo={choice.photo} variant="full" />
          ) : (
            <NoteImage uri={choice.file.uri} variant="full" />
          )}
          <View style={styles.removeButton}>
            <IconButton icon={X} label="Remove photo" onPress={() => field.onChange(null)} />
          </View>
        </View>
      )}
      {fieldState.error?.message && <Banner tone="danger" title={fieldState.error.message} />}
      {pickMutation.isError && <Banner tone="danger" title="Couldn't add that photo. Try again." />}
      {!choice && (
        <ButtonRow>
          <Button
            variant="secondary"
            label="Take photo"
            icon={Camera}
            onPress={() => pickMutation.mutate("camera")}
          />
          <Button
            variant="secondary"
            label="Choose photo"
            icon={ImagePlus}
            onPress={() => pickMutation.mutate("library")}
          />
        </ButtonRow>
      )}
      {pickMutation.data === "denied" && (
        <PermissionExplanation
          {...PHOTO_SOURCES[pickMutation.variables]}
          dismissLabel="Continue without"
          onDismiss={pickMutation.reset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", borderRadius: RADIUS.card, overflow: "hidden" },
  portraitFrame: { aspectRatio: 4 / 3 },
  // As high as the text input beside it.
  landscapeFrame: { flex: 1 },
  removeButton: { position: "absolute", top: 8, right: 8 },
});
