import { isEqual } from "es-toolkit";
import { createContext, useCallback, useContext, useRef, useSyncExternalStore } from "react";
import { subscribe } from "valtio/vanilla";
import type { FlightStorage } from "../../drone/drone-context.ts";
import type { DroneController } from "../../drone/drone-controller.ts";
import type { LiveState } from "../../drone/live-state.ts";
import type { PhotoDownloader } from "./transfer/photo-downloader.ts";

export interface FlightServices {
  live: LiveState;
  storage: FlightStorage;
  /** Null on a device without DJI's SDK. */
  controller: DroneController | null;
  downloader: PhotoDownloader;
}

export const FlightContext = createContext<FlightServices | null>(null);

export function useFlightServices(): FlightServices {
  const services = useContext(FlightContext);
  if (!services) throw new Error("useFlightServices requires a FlightProvider ancestor");
  return services;
}

/** Re-renders the caller only when the selected value changes, by deep comparison. */
export function useLiveState<Value>(selectValue: (live: LiveState) => Value): Value {
  const { live } = useFlightServices();
  const selection = useRef<{ value: Value } | null>(null);
  const subscribeToLiveState = useCallback(
    (listener: () => void) => subscribe(live, listener),
    [live],
  );
  return useSyncExternalStore(subscribeToLiveState, () => {
    const value = selectValue(live);
    if (!selection.current || !isEqual(selection.current.value, value))
      selection.current = { value };
    return selection.current.value;
  });
}
