import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";

export type NoteImageVariant = "thumbnail" | "full";

/** Fills its parent. The full variant shows the whole photo, over a blurred copy in the margins. */
export function NoteImage({
  uri,
  variant,
}: {
  uri: string;
  variant: NoteImageVariant;
}): ReactElement {
  const isFull = variant === "full";
  const imageProps = { source: { uri }, style: StyleSheet.absoluteFill };
  return (
    <>
      {isFull && <Image {...imageProps} blurRadius={24} />}
      <Image
        {...imageProps}
        accessible
        aria-label="Note photo"
        resizeMode={isFull ? "contain" : "cover"}
      />
    </>
  );
}
