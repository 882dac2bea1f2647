import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText.tsx";
import { Column } from "./Stack.tsx";
import { RADIUS, type Tone, TOUCH_TARGET, useColors } from "./theme.ts";
import { Touchable } from "./Touchable.tsx";
import { useAnnouncement } from "./useAnnouncement.ts";

const TONE_ICONS: Record<Tone, LucideIcon> = {
  success: CircleCheck,
  info: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
  neutral: Info,
};

export interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Screen readers say it when it appears. True by default for the danger tone. */
  isAnnounced?: boolean;
  onPress?: () => void;
}

export function getBannerText({ title, message }: Pick<BannerProps, "title" | "message">): string {
  return message ? `${title}\n${message}` : title;
}

export function Banner({
  tone,
  title,
  message,
  icon: Icon = TONE_ICONS[tone],
  isAnnounced = tone === "danger",
  onPress,
}: BannerProps): ReactElement {
  const colors = useColors();
  useAnnouncement(isAnnounced ? getBannerText({ title, message }) : null);
  const style = [styles.banner, { backgroundColor: colors[`${tone}Fill`] }];
  const content = (
    <>
      <Icon size={20} color={colors[tone]} />
      <Column isFlexible>
        <AppText variant="captionStrong" color={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        ) : null}
      </Column>
    </>
  );
  if (!onPress)
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <ChevronRight size={18} color={colors[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
  },
  pressable: { minHeight: TOUCH_TARGET.minimum },
});
