import { useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { useErrorBoundary } from "react-error-boundary";
import type { Account } from "../../account/account.ts";
import { useAccount } from "../../account/AccountContext.ts";
import { SYSTEM_CLOCK } from "../../drone/clock.ts";
import { createDroneController } from "../../drone/drone-controller.ts";
import { createLiveState } from "../../drone/live-state.ts";
import type { FlightStorage } from "../../drone/drone-context.ts";
import type { Services } from "../../services/services.ts";
import { useNetworkStatus, useServices } from "../../services/ServicesContext.ts";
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

const REGISTRATION_RETRY_MILLIS = 10_000;

function createFlightServices(account: Account, { djiSdk, wakeLock }: Services): FlightServices {
  const storage: FlightStorage = {
    ...account,
    readElevationGrid: (fieldId) => readElevationGrid(account.database, fieldId),
  };
  const live = createLiveState(djiSdk ? "no_controller" : "unavailable");
  const controller =
    djiSdk && createDroneController({ sdk: djiSdk, clock: SYSTEM_CLOCK, storage, live });
  return {
    live,
    storage,
    controller,
    downloader: createPhotoDownloader({ controller, storage, wakeLock }),
  };
}

function useDroneConnection(): void {
  const { controller, downloader, live } = useFlightServices();
  const { navigate } = useNavigation();
  const { showBoundary } = useErrorBoundary();
  const isOnline = useNetworkStatus() !== "offline";
  const isUnregistered = useLiveState(({ link }) => link === "unregistered");

  useEffect(() => {
    if (!controller) return;
    controller.start().then(() => {
      if (live.flight) navigate("FlightMonitor", { missionId: live.flight.mission.id });
    }, showBoundary);
    const subscription = AppState.addEventListener("change", (appState) =>
      controller.setInForeground(appState === "active"),
    );
    return () => {
      subscription.remove();
      downloader.stopDownload();
      controller.stop();
    };
  }, [controller, downloader, live, navigate, showBoundary]);

  useEffect(() => {
    if (!controller || !isUnregistered || !isOnline) return;
    const timer = setInterval(controller.retryRegistration, REGISTRATION_RETRY_MILLIS);
    return () => clearInterval(timer);
  }, [controller, isUnregistered, isOnline]);
}

/** What a flight needs from the phone, whichever screen is open. */
function FlightEffects(): null {
  const { wakeLock, haptics } = useServices();
  const { sync } = useAccount();
  const isInFlight = useLiveState(({ flight }) => flight !== null);
  const alert = useLiveState(getFlightAlert);
  useDroneConnection();

  useEffect(() => {
    if (!isInFlight) return;
    const releaseLock = wakeLock.acquireLock();
    sync.setDroneAirborne(true);
    return () => {
      releaseLock();
      sync.setDroneAirborne(false);
    };
  }, [isInFlight, wakeLock, sync]);

  useEffect(() => {
    if (alert?.id) haptics.playPattern(alert.tone === "danger" ? "error" : "warning");
  }, [alert?.id, alert?.tone, haptics]);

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
