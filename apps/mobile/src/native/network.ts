import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { proxy, subscribe } from "valtio";
import type { Network, NetworkStatus } from "../services/network.ts";

/** A metered Wi-Fi network, such as another phone's hotspot, counts as cellular. */
function classifyConnection({ isConnected, type, details }: NetInfoState): NetworkStatus {
  if (isConnected === false) return "offline";
  const isUnmetered = type !== "cellular" && details?.isConnectionExpensive === false;
  return isUnmetered ? "wifi" : "cellular";
}

export function createNetwork(): Network {
  // Until the first event, "cellular" neither shows an offline banner nor starts Wi-Fi-only work.
  const state = proxy<{ status: NetworkStatus }>({ status: "cellular" });
  // The reachability test polls a Google address, and the app does not use its result.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((connection) => {
    state.status = classifyConnection(connection);
  });
  // iOS reports no change that happens while the app is suspended.
  AppState.addEventListener("change", () => void NetInfo.refresh());

  return {
    getStatus: () => state.status,
    subscribeToStatus: (listener) => subscribe(state, listener),
  };
}
