import { NavigationContainerRefContext } from "@react-navigation/native";
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useMemo,
  useSyncExternalStore,
} from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../../ui/Stack.tsx";
import { ActiveFlightBar } from "./ActiveFlightBar.tsx";
import { useLiveState } from "./FlightContext.ts";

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
