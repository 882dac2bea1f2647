import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText.tsx";
import { Row } from "./Stack.tsx";
import { RADIUS, type Tone, useColors } from "./theme.ts";

export interface BadgeProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export function Badge({ label, icon: Icon, tone }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon size={14} color={colors[tone]} />
      <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill },
});
