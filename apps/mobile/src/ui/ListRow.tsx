import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { AppText } from "./AppText.tsx";
import { Column } from "./Stack.tsx";
import { type ColorName, TOUCH_TARGET, useColors } from "./theme.ts";
import { Touchable } from "./Touchable.tsx";

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  color = "text",
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {leading ?? (Icon && <Icon size={22} color={colors[color]} />)}
      <Column isFlexible>
        <AppText color={color}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {onPress && trailing === undefined && <ChevronRight size={20} color={colors.textSecondary} />}
    </>
  );
  if (!onPress)
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET.primary,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  value: { maxWidth: "55%", textAlign: "right" },
});
