import { useIsFocused } from "@react-navigation/native";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { getCurrentStatus } from "../../../drone/live-state.ts";
import { planTakeoff, type TakeoffPlan } from "../../../drone/preflight-checks.ts";
import { canPrepareDrone, type DroneSetup } from "../../../drone/takeoff-preparation.ts";
import { useNetworkStatus } from "../../../services/ServicesContext.ts";
import { useFlightServices, useLiveState } from "../FlightContext.ts";
import type { MissionRecord } from "../useMissionRecord.ts";
import { type CheckDescription, describeChecks } from "./check-descriptions.ts";

const FAILED_SETUP_RETRY_MILLIS = 3000;
/** The pilot may change a limit or a card while the checklist is open. */
const SETUP_REFRESH_MILLIS = 20_000;

export const DRONE_SETUP_QUERY_KEY = "drone-setup";

export interface Preflight {
  checks: CheckDescription[];
  takeoffPlan: TakeoffPlan | null;
  /** Null when every check passes. */
  blocker: string | null;
}

function useDroneSetup(
  { mission }: MissionRecord,
  takeoffPlan: TakeoffPlan | null,
  isEnabled: boolean,
): DroneSetup | null {
  const { controller, downloader } = useFlightServices();
  const isFocused = useIsFocused();
  const connectionCount = useLiveState((live) => live.connectionCount);
  const canPrepare = useLiveState((live) => canPrepareDrone(mission, getCurrentStatus(live)));
  const { data } = useQuery({
    queryKey: [
      DRONE_SETUP_QUERY_KEY,
      mission.id,
      connectionCount,
      takeoffPlan?.route.returnAltitudeM,
    ],
    queryFn: controller
      ? () => {
          downloader.stopDownload();
          return controller.prepareDrone(mission);
        }
      : skipToken,
    enabled: isEnabled && isFocused && canPrepare,
    refetchInterval: ({ state }) =>
      state.data?.isCameraConfigured && state.data.nextFileIndex !== null
        ? SETUP_REFRESH_MILLIS
        : FAILED_SETUP_RETRY_MILLIS,
    gcTime: 0,
    retry: false,
  });
  return data ?? null;
}

/** Keeps the drone configured for the mission, except while `isTakingOff`, and checks it at each sample. */
export function usePreflight(record: MissionRecord, isTakingOff: boolean): Preflight {
  const { units } = useSettings();
  const isOnline = useNetworkStatus() !== "offline";
  const { mission } = record;
  const homePoint = useLiveState(
    (live) => getCurrentStatus(live)?.homePoint ?? mission.plan.homePoint,
  );
  const batteryPct = useLiveState((live) => getCurrentStatus(live)?.batteryPct ?? 100);
  const takeoffPlan = useMemo(
    () => planTakeoff({ ...record, homePoint, batteryPct }),
    [record, homePoint, batteryPct],
  );
  const setup = useDroneSetup(record, takeoffPlan, !isTakingOff);
  const checks = useLiveState((live) =>
    describeChecks(
      { mission, setup, takeoffPlan, link: live.link, status: getCurrentStatus(live) },
      { units, isOnline, registrationErrorCode: live.registrationErrorCode },
    ),
  );
  const isPending = checks.some((check) => check.outcome === "pending");
  const blocker =
    checks.find((check) => check.blocker)?.blocker ?? (isPending ? "Checking the drone" : null);
  return { checks, takeoffPlan, blocker };
}
