import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText.tsx";
import { BackButton } from "./BackButton.tsx";
import { KeyboardSafeView } from "./KeyboardSafeView.tsx";
import { Column, Row } from "./Stack.tsx";
import { GUTTER, MAX_CONTENT_WIDTH, useColors } from "./theme.ts";
import { CurrentToast } from "./Toast.tsx";

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  headerAction?: ReactNode;
}

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The child is a virtualized list that scrolls itself, with `SCREEN_CONTENT_STYLE`. */
  isList?: boolean;
}

export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: GUTTER,
  paddingBottom: GUTTER,
};

/** The frame of every screen without a map: safe areas, header, keyboard avoidance and footer. */
export function Screen({ footer, isList, children, ...headerProps }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardSafeView style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.screen, safeAreaStyle]}>
        <View style={styles.column}>
          <ScreenHeader {...headerProps} />
          <Column isFlexible>
            {isList ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={SCREEN_CONTENT_STYLE}
              >
                {children}
              </ScrollView>
            )}
            <CurrentToast position={{ bottom: 0 }} />
          </Column>
          {footer ? (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </View>
    </KeyboardSafeView>
  );
}

function ScreenHeader({
  title,
  subtitle,
  hasBackButton,
  headerAction,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap={12} style={styles.header}>
      {hasBackButton && <BackButton variant="outlined" />}
      <Column isFlexible>
        {title ? (
          <AppText
            role="heading"
            variant={hasBackButton ? "title" : "display"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="subtitle"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {headerAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  header: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
