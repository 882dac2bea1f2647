import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from "react";
import { AccessibilityInfo } from "react-native";
import type { Account } from "../../account/account.ts";
import { useAccount } from "../../account/AccountContext.ts";
import { SYSTEM_CLOCK } from "../../drone/clock.ts";
import { createDroneController } from "../../drone/drone-controller.ts";
import { createLiveState } from "../../drone/live-state.ts";
import type { FlightStorage } from "../../drone/drone-context.ts";
import type { Services } from "../../services/services.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { readElevationGrid } from "../planner/elevation/elevation-store.ts";
import { ActiveFlightFrame } from "./ActiveFlightFrame.tsx";
import {
  FlightContext,
  type FlightServices,
  useFlightServices,
  useLiveState,
} from "./FlightContext.ts";
import { getFlightAlert } from "./monitor/flight-alerts.ts";
import { createPhotoDownloader } from "./transfer/photo-downloader.ts";
import { useDroneConnection } from "./useDroneConnection.ts";

function createFlightServices(account: Account, { djiSdk, wakeLock }: Services): FlightServices {
  const storage: FlightStorage = {
    ...account,
    readElevationGrid: (fieldId) => readElevationGrid(account.database, fieldId),
  };
  const live = createLiveState();
  const controller =
    djiSdk && createDroneController({ sdk: djiSdk, clock: SYSTEM_CLOCK, storage, live });
  return {
    live,
    storage,
    controller,
    downloader: createPhotoDownloader({ controller, storage, wakeLock }),
  };
}

/** Keeps the screen on, and defers deletions from other devices, until the flight has ended. */
function useFlightLocks(): void {
  const { wakeLock } = useServices();
  const { sync } = useAccount();
  const isInFlight = useLiveState(({ flight }) => flight !== null);

  useEffect(() => {
    if (!isInFlight) return;
    const releaseLock = wakeLock.acquireLock();
    sync.setDroneAirborne(true);
    return () => {
      releaseLock();
      sync.setDroneAirborne(false);
    };
  }, [isInFlight, wakeLock, sync]);
}

/** Vibrates and announces each alert once, although the text of some changes every second. */
function useAlertFeedback(): void {
  const { haptics } = useServices();
  const { live } = useFlightServices();
  const alertId = useLiveState((state) => getFlightAlert(state)?.id);

  useEffect(() => {
    const alert = getFlightAlert(live);
    if (!alert || alert.id !== alertId) return;
    haptics.playPattern(alert.tone === "danger" ? "error" : "warning");
    AccessibilityInfo.announceForAccessibility(`${alert.title}. ${alert.message}`);
  }, [alertId, live, haptics]);
}

/** Renders nothing, so that a change of the live state does not re-render the provider. */
function FlightEffects(): null {
  useDroneConnection();
  useFlightLocks();
  useAlertFeedback();
  return null;
}

export function FlightProvider({ children }: PropsWithChildren): ReactElement {
  const account = useAccount();
  const services = useServices();
  const flightServices = useMemo(
    () => createFlightServices(account, services),
    [account, services],
  );
  return (
    <FlightContext value={flightServices}>
      <FlightEffects />
      <ActiveFlightFrame>{children}</ActiveFlightFrame>
    </FlightContext>
  );
}
