import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../ui/AppText.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { RADIUS, type Tone, useColors } from "../../../ui/theme.ts";

interface StatusMessageProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export function StatusMessage({
  icon: Icon,
  tone,
  title,
  message,
}: StatusMessageProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap={12}>
      <View style={[styles.icon, { backgroundColor: colors[`${tone}Fill`] }]}>
        <Icon size={26} color={colors[tone]} />
      </View>
      <Column isFlexible>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="subtitle" color="textSecondary">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 56,
    height: 56,
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
