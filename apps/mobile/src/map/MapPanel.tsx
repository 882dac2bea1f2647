import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../ui/Stack.tsx";
import { FLOATING_SHADOW, GUTTER, RADIUS, useColors } from "../ui/theme.ts";

export interface MapPanelProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
  resetKey?: number;
  /** Reports the height of the map that the panel covers. */
  onHeightChange: (height: number) => void;
}

export const PANEL_CONTENT_STYLE = { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 8 };

export function PanelHeader({ children }: PropsWithChildren): ReactElement | null {
  return children ? <View style={styles.header}>{children}</View> : null;
}

export function PanelFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column gap={8} style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      {children}
    </Column>
  );
}

/** A bottom panel as high as its content or, given `sideWidth`, a full-height side panel. */
export function MapPanel({
  sideWidth,
  isPrimary,
  header,
  footer,
  resetKey,
  onHeightChange,
  children,
}: MapPanelProps & { sideWidth: number | null; isPrimary?: boolean }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const placement =
    sideWidth === null
      ? [styles.bottom, isPrimary && styles.tall]
      : [
          styles.side,
          {
            width: sideWidth,
            paddingTop: Math.max(insets.top - GUTTER / 2, 0),
            paddingRight: insets.right,
          },
        ];
  return (
    <View
      style={[
        styles.panel,
        placement,
        { backgroundColor: isPrimary ? colors.background : colors.surface },
      ]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {header ? (
        <View style={styles.topGutter}>
          <PanelHeader>{header}</PanelHeader>
        </View>
      ) : null}
      <ScrollView
        key={resetKey}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          PANEL_CONTENT_STYLE,
          !header && styles.topGutter,
          !footer && { paddingBottom: insets.bottom + GUTTER },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? <PanelFooter>{footer}</PanelFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: RADIUS.sheet, overflow: "hidden", boxShadow: FLOATING_SHADOW },
  bottom: { maxHeight: "72%", borderTopRightRadius: RADIUS.sheet },
  tall: { height: "72%" },
  side: { borderBottomLeftRadius: RADIUS.sheet },
  topGutter: { paddingTop: GUTTER },
  header: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
