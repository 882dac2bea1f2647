import type { LucideIcon } from "lucide-react-native";
import { Children, type PropsWithChildren, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "./AppText.tsx";
import { Column, Row } from "./Stack.tsx";
import { type ColorName, RADIUS, TOUCH_TARGET, useColors } from "./theme.ts";
import { Touchable } from "./Touchable.tsx";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

const BUTTON_COLORS: Record<ButtonVariant | "disabled", { fill?: ColorName; label: ColorName }> = {
  primary: { fill: "primary", label: "onPrimary" },
  secondary: { fill: "primaryMuted", label: "primary" },
  danger: { fill: "dangerFill", label: "danger" },
  text: { label: "primary" },
  disabled: { fill: "neutralFill", label: "placeholder" },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** A 48 dp pill, for headers and cards. */
  isCompact?: boolean;
  isLoading?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string | null;
  /** For a screen that already shows the reason elsewhere. */
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  isCompact,
  isLoading = false,
  disabledReason,
  isDisabled = Boolean(disabledReason),
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, label: labelColor } = BUTTON_COLORS[isDisabled ? "disabled" : variant];
  return (
    <Column gap={8}>
      {disabledReason ? (
        <AppText variant="caption" color="textSecondary" isCentered>
          {disabledReason}
        </AppText>
      ) : null}
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={onPress}
        style={[
          styles.button,
          isCompact && styles.compact,
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        {isLoading && <ActivityIndicator color={colors[labelColor]} />}
        {!isLoading && Icon && <Icon size={20} color={colors[labelColor]} />}
        <AppText
          variant="bodyStrong"
          color={labelColor}
          maxFontSizeMultiplier={isCompact ? 1.4 : 1.7}
          isCentered
        >
          {label}
        </AppText>
      </Touchable>
    </Column>
  );
}

/** Buttons side by side, which wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row isWrapping style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET.primary,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: TOUCH_TARGET.minimum, paddingHorizontal: 16, borderRadius: RADIUS.pill },
  row: { alignItems: "flex-end" },
  rowItem: { flexGrow: 1, maxWidth: "100%" },
});
