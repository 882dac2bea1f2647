import { NavigationContainerRefContext, useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Drone from "lucide-react-native/icons/drone";
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useMemo,
  useSyncExternalStore,
} from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../ui/AppText.tsx";
import { Column } from "../../ui/Stack.tsx";
import { GUTTER, TOUCH_TARGET, useColors } from "../../ui/theme.ts";
import { Touchable } from "../../ui/Touchable.tsx";
import { useLiveState } from "./FlightContext.ts";
import { getFlightAlert } from "./monitor/flight-alerts.ts";
import { describeFlightState } from "./monitor/flight-description.ts";

function useIsMonitorOpen(): boolean {
  const container = useContext(NavigationContainerRefContext);
  if (!container) throw new Error("useIsMonitorOpen requires a NavigationContainer ancestor");
  const subscribeToRoute = useCallback(
    (listener: () => void) => container.addListener("state", listener),
    [container],
  );
  return useSyncExternalStore(
    subscribeToRoute,
    () => container.isReady() && container.getCurrentRoute()?.name === "FlightMonitor",
  );
}

function ActiveFlightBar({ missionId }: { missionId: string }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { navigate } = useNavigation();
  const alert = useLiveState(getFlightAlert);
  const stateText = useLiveState(describeFlightState);
  const batteryPct = useLiveState(({ status }) => status?.batteryPct ?? null);
  const { tone = "success", icon: Icon = Drone, title = stateText } = alert ?? {};
  return (
    <View
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors[`${tone}Fill`],
      }}
    >
      <Touchable
        aria-label={`Back to the flight: ${title}`}
        style={styles.bar}
        onPress={() => navigate("FlightMonitor", { missionId }, { pop: true })}
      >
        <Icon size={20} color={colors[tone]} />
        <Column isFlexible>
          <AppText variant="bodyStrong" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </Column>
        {batteryPct !== null && (
          <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={1.3} isTabular>
            Battery {batteryPct}%
          </AppText>
        )}
        <ChevronRight size={20} color={colors[tone]} />
      </Touchable>
    </View>
  );
}

/** Puts a bar above every screen but the monitor while a flight is in progress. */
export function ActiveFlightFrame({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const isMonitorOpen = useIsMonitorOpen();
  const missionId = useLiveState(({ flight }) =>
    flight?.state.hasTakenOff ? flight.mission.id : null,
  );
  const hasBar = missionId !== null && !isMonitorOpen;
  const screenInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);
  return (
    <Column isFlexible>
      {hasBar && <ActiveFlightBar missionId={missionId} />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET.minimum,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
  },
});
