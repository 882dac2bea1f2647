import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "./theme.ts";

/** The box of a row that has the checkbox role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.textSecondary };
  return (
    <View style={[styles.box, colorStyle]}>
      {isChecked && <Check size={18} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: 8,
  },
});
