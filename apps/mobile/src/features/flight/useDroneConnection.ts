import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { AppState } from "react-native";
import { useNetworkStatus } from "../../services/ServicesContext.ts";
import { useFlightServices, useLiveState } from "./FlightContext.ts";

const REGISTRATION_RETRY_MILLIS = 10_000;

/** Runs the drone controller, and opens the monitor of a flight that was in progress at launch. */
export function useDroneConnection(): void {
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
