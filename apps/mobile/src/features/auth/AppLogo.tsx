import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { useColors } from "../../ui/theme.ts";

export function AppLogo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const iconColor = useColorScheme() === "dark" ? colors.onPrimary : colors.accent;
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.logo, shape, { backgroundColor: colors.primary }]}>
      <Sprout size={size * 0.6} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: "center", justifyContent: "center" } });
