import { formatHeight } from "@cropmap/contracts/formatting";
import { CommonActions, useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { lowerCase } from "es-toolkit";
import { useEffect, useRef, useState } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import type { FlightMission } from "../../../drone/flight-mission.ts";
import { DroneError, isTimeout } from "../../../drone/sdk-client.ts";
import {
  CANCELED_CODE,
  FLIGHT_IN_PROGRESS_CODE,
  PREFLIGHT_FAILED_CODE,
} from "../../../drone/takeoff.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import { useConfirmation } from "../../../ui/Confirmation.tsx";
import { useFlightServices } from "../FlightContext.ts";
import { DRONE_SETUP_QUERY_KEY } from "./usePreflight.ts";

export interface Takeoff {
  /** Asks for confirmation first. */
  requestTakeoff: () => Promise<void>;
  cancelTakeoff: () => void;
  isPending: boolean;
  /** A canceled take-off stays pending until its route upload settles. */
  isCanceled: boolean;
  failureMessage: string | null;
  dismissFailure: () => void;
}

function describeFailure(error: Error): string | null {
  if (!(error instanceof DroneError))
    return "The flight couldn't be saved on this phone. Free some space, then try again.";
  if (error.code === CANCELED_CODE) return null;
  if (error.code === PREFLIGHT_FAILED_CODE)
    return "A check failed at the last moment. Look over the list, then try again.";
  if (error.code === FLIGHT_IN_PROGRESS_CODE)
    return "Another flight is still in progress. Finish that one first.";
  if (isTimeout(error)) return "It didn't answer. Bring the controller closer, then try again.";
  return `Check the controller for a warning, then try again. The drone reports: ${lowerCase(error.code)}.`;
}

/** Leaving the screen cancels a take-off whose route is still being sent. */
export function useTakeoff(mission: FlightMission): Takeoff {
  const { controller } = useFlightServices();
  const { haptics } = useServices();
  const { units } = useSettings();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const abortController = useRef<AbortController | null>(null);
  const [isCanceled, setIsCanceled] = useState(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: async (signal: AbortSignal) => controller?.takeOff(mission, signal),
    onError: () => void queryClient.invalidateQueries({ queryKey: [DRONE_SETUP_QUERY_KEY] }),
  });
  useEffect(() => () => abortController.current?.abort(), []);

  function openMonitor(): void {
    haptics.playPattern("success");
    // The plan is fixed from now on, so going back must not lead to the planner.
    navigation.dispatch((state) => {
      const routes = state.routes.slice(0, -1).filter(({ name }) => name !== "MissionPlanner");
      return CommonActions.reset({
        ...state,
        index: routes.length,
        routes: [...routes, { name: "FlightMonitor", params: { missionId: mission.id } }],
      });
    });
  }

  return {
    async requestTakeoff() {
      const isConfirmed = await requestConfirmation({
        title: "Ready to take off?",
        message: `The propellers will start, and the drone will climb straight up to ${formatHeight(mission.plan.altitudeM, units)}. Keep people and animals clear, and check for wires and branches overhead.`,
        confirmLabel: "Take off now",
        cancelLabel: "Not yet",
      });
      if (!isConfirmed) return;
      setIsCanceled(false);
      abortController.current = new AbortController();
      mutate(abortController.current.signal, { onSuccess: openMonitor });
    },
    cancelTakeoff() {
      abortController.current?.abort();
      setIsCanceled(true);
    },
    isCanceled,
    isPending: isPending || isSuccess,
    failureMessage: error && describeFailure(error),
    dismissFailure: reset,
  };
}
