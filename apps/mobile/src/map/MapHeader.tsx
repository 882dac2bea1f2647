import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../ui/AppText.tsx";
import { BackButton } from "../ui/BackButton.tsx";
import { Row } from "../ui/Stack.tsx";
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET, useColors } from "../ui/theme.ts";
import { Touchable } from "../ui/Touchable.tsx";

interface MapHeaderProps {
  title: string;
  subtitle: string;
  /** Makes the title a menu button. */
  onTitlePress?: () => void;
  action?: ReactNode;
}

export function MapHeader({ title, subtitle, onTitlePress, action }: MapHeaderProps): ReactElement {
  const colors = useColors();
  const titleStyle = [styles.title, { backgroundColor: colors.surface }];
  const titleContent = (
    <>
      <AppText
        role="heading"
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        isCentered
      >
        {title}
      </AppText>
      <Row gap={2} style={styles.subtitle}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={onTitlePress ? 1 : 2}
          maxFontSizeMultiplier={1.3}
          isCentered
          style={styles.subtitleText}
        >
          {subtitle}
        </AppText>
        {onTitlePress && <ChevronDown size={14} color={colors.textSecondary} />}
      </Row>
    </>
  );
  return (
    <Row>
      <BackButton variant="floating" />
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={titleStyle}>
          {titleContent}
        </Touchable>
      ) : (
        <View style={titleStyle}>{titleContent}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET.minimum,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  subtitle: { justifyContent: "center" },
  subtitleText: { lineHeight: 16 },
});
