import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { AppText } from "./AppText.tsx";
import { IconButton } from "./IconButton.tsx";
import { KeyboardSafeView } from "./KeyboardSafeView.tsx";
import { Column, Row } from "./Stack.tsx";
import { GUTTER, RADIUS, useColors } from "./theme.ts";
import { CurrentToast } from "./Toast.tsx";

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** The child is a virtualized list that scrolls itself. */
  isList?: boolean;
}

/** A sheet over the whole app, shown for as long as it is mounted. */
export function ModalSheet({
  title,
  onClose,
  footer,
  isList,
  children,
}: ModalSheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const content = (
    <KeyboardSafeView
      style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + 8 }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, GUTTER) },
        ]}
      >
        <Row isSpread style={styles.header}>
          <AppText role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <IconButton variant="muted" icon={X} label="Close" onPress={onClose} />
        </Row>
        {isList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
      <CurrentToast
        isInSheet
        position={{ top: insets.top, right: insets.right, left: insets.left }}
      />
    </KeyboardSafeView>
  );
  // iOS presents one Modal at a time, so a confirmation could not follow or cover another sheet.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 520,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 8 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
