import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import MapIcon from "lucide-react-native/icons/map";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../ui/AppText.tsx";
import { RADIUS, TOUCH_TARGET, useColors } from "../ui/theme.ts";
import { Touchable } from "../ui/Touchable.tsx";
import { useIsLandscape } from "../ui/useIsLandscape.ts";
import type { TabParams } from "./routes.ts";

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Fields: MapIcon,
  Uploads: CloudUpload,
  Notes: NotebookPen,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const isLandscape = useIsLandscape();
  const barStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const Icon = TAB_ICONS[name as keyof TabParams];
        const selectedColor = isLandscape ? "onAccent" : "text";
        const label = (
          <AppText
            variant="captionStrong"
            color={isSelected ? selectedColor : "textSecondary"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </AppText>
        );
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.accent }]}>
              <Icon size={22} color={isSelected ? colors.onAccent : colors.textSecondary} />
              {isLandscape && label}
            </View>
            {!isLandscape && label}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET.minimum,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
  indicator: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});
