import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Drone from "lucide-react-native/icons/drone";
import type { ReactElement } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../ui/AppText.tsx";
import { Column } from "../../ui/Stack.tsx";
import { GUTTER, MAP_COLORS, TOUCH_TARGET } from "../../ui/theme.ts";
import { Touchable } from "../../ui/Touchable.tsx";
import { useLiveState } from "./FlightContext.ts";
import { getFlightAlert } from "./monitor/flight-alerts.ts";
import { describeFlightState } from "./monitor/flight-description.ts";
import { MAX_FONT_SCALE } from "./monitor/font-scale.ts";

/** Dark in both themes, because a map screen below the bar makes the status bar's icons white. */
const BAR_COLORS = {
  normal: { backgroundColor: MAP_COLORS.background, color: MAP_COLORS.selection },
  warning: { backgroundColor: MAP_COLORS.background, color: MAP_COLORS.homePoint },
  danger: { backgroundColor: MAP_COLORS.alert, color: MAP_COLORS.label },
};

export function ActiveFlightBar({ missionId }: { missionId: string }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const { navigate } = useNavigation();
  const alert = useLiveState(getFlightAlert);
  const stateText = useLiveState(describeFlightState);
  const batteryPct = useLiveState(({ status }) => status?.batteryPct ?? null);
  const { tone = "normal", icon: Icon = Drone, title = stateText } = alert ?? {};
  const { backgroundColor, color } = BAR_COLORS[tone];
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, style: { color } };
  return (
    <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor }}>
      <StatusBar barStyle="light-content" />
      <Touchable
        aria-label={`Back to the flight: ${title}`}
        style={styles.bar}
        onPress={() => navigate("FlightMonitor", { missionId }, { pop: true })}
      >
        <Icon size={20} color={color} />
        <Column isFlexible>
          <AppText {...textProps} variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
        </Column>
        {batteryPct !== null && (
          <AppText {...textProps} variant="captionStrong" isTabular>
            Battery {batteryPct}%
          </AppText>
        )}
        <ChevronRight size={20} color={color} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET.minimum,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
});
