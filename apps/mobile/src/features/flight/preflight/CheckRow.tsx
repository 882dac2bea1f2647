import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { RADIUS, useColors } from "../../../ui/theme.ts";
import type { CheckDescription } from "./check-descriptions.ts";

const OUTCOME_STYLES = {
  pass: { icon: Check, iconFill: "success", valueColor: "text", outcomeText: "passed" },
  pending: {
    icon: Ellipsis,
    iconFill: "placeholder",
    valueColor: "textSecondary",
    outcomeText: "not checked yet",
  },
  fail: { icon: X, iconFill: "danger", valueColor: "danger", outcomeText: "failing" },
} as const;

export function CheckRow({
  label,
  outcome,
  value,
  advice,
}: Omit<CheckDescription, "id">): ReactElement {
  const colors = useColors();
  const { icon: Icon, iconFill, valueColor, outcomeText } = OUTCOME_STYLES[outcome];
  return (
    <Row
      accessible
      aria-label={`${label}, ${outcomeText}: ${value}. ${advice ?? ""}`.trim()}
      gap={12}
      style={[styles.row, outcome === "fail" && { backgroundColor: colors.dangerFill }]}
    >
      <View style={[styles.icon, { backgroundColor: colors[iconFill] }]}>
        <Icon size={15} strokeWidth={3} color={colors.surface} />
      </View>
      <Column gap={2} isFlexible>
        <Row isSpread isWrapping gap={0}>
          <AppText style={styles.label}>{label}</AppText>
          <AppText variant="bodyStrong" color={valueColor}>
            {value}
          </AppText>
        </Row>
        {advice && (
          <AppText variant="subtitle" color="danger">
            {advice}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingHorizontal: 14, paddingVertical: 9 },
  label: { marginRight: 8 },
  icon: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
