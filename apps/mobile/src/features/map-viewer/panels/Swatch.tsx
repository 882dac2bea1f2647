import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../../ui/theme.ts";

export function Swatch({ color, testID }: { color: string; testID?: string }): ReactElement {
  const { borderStrong } = useColors();
  return (
    <View
      testID={testID}
      style={[styles.swatch, { backgroundColor: color, borderColor: borderStrong }]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, borderRadius: 5, borderWidth: 1 },
});
