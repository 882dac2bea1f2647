import { type DroneModel, findDroneModelBySdkTypes } from "@cropmap/flight-planning";
import { getCurrentStatus } from "../../../drone/live-state.ts";
import { useLiveState } from "../../flight/FlightContext.ts";

/** Undefined unless a supported drone is connected. */
export function useConnectedModel(): DroneModel | undefined {
  const sdkTypes = useLiveState((live) => getCurrentStatus(live)?.model);
  return sdkTypes ? findDroneModelBySdkTypes(sdkTypes) : undefined;
}
