import { type DroneModel, findDroneModelBySdkTypes } from "@cropmap/flight-planning";
import { useLiveState } from "../../flight/FlightContext.ts";

/** Undefined unless a supported drone is connected. */
export function useConnectedModel(): DroneModel | undefined {
  const sdkTypes = useLiveState(({ link, status }) =>
    link === "connected" ? status?.model : null,
  );
  return sdkTypes ? findDroneModelBySdkTypes(sdkTypes) : undefined;
}
