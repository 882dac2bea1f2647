import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET, useColors } from "./theme.ts";
import { Touchable } from "./Touchable.tsx";

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is for buttons over a map. */
  variant?: "floating" | "outlined" | "muted" | "plain";
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "floating",
  isDisabled,
  isLoading,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const variantStyles = {
    floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
    outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    muted: { backgroundColor: colors.surfaceMuted },
    plain: null,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, variantStyles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon size={22} color={isDisabled ? colors.borderStrong : colors.text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET.minimum,
    height: TOUCH_TARGET.minimum,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
