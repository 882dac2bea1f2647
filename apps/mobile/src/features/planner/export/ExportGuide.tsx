import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Card } from "../../../ui/Card.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { RADIUS, useColors } from "../../../ui/theme.ts";
import type { GuideStep } from "./export-guide.ts";

export function ExportGuide({ steps }: { steps: GuideStep[] }): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      {steps.map(({ title, instruction }, index) => (
        <Row key={title} accessible gap={12} style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.accent }]}>
            <AppText variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <Column isFlexible gap={2}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="subtitle" color="textSecondary" selectable>
              {instruction}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  step: { alignItems: "flex-start" },
  number: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
