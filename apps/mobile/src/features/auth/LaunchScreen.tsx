import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../ui/theme.ts";
import { AppLogo } from "./AppLogo.tsx";

/** Continues the native launch screen while the account's database opens. */
export function LaunchScreen(): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      aria-label="Opening Drone Crop Mapping"
      aria-busy
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <AppLogo size={72} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center" },
});
