import { Mutex } from "es-toolkit";
import { subscribe } from "valtio/vanilla";
import type { DjiStatus, Spec } from "../native/NativeDjiSdk.ts";
import { checkCard } from "./card-check.ts";
import type { Clock } from "./clock.ts";
import type { DroneContext, FlightStorage } from "./drone-context.ts";
import { getLinkState, STATUS_INTERVAL_MILLIS, toDroneStatus } from "./drone-status.ts";
import type { RouteExecutor } from "./executors/route-executor.ts";
import type { FlightMission } from "./flight-mission.ts";
import { createFlightRecorder } from "./flight-recorder.ts";
import { readActiveFlight } from "./flight-store.ts";
import { createFlightSupervisor, type FlightSupervisor } from "./flight-supervisor.ts";
import { concludeFlight } from "./landing.ts";
import { type Flight, type LiveState, publishStatus } from "./live-state.ts";
import { type MemoryCard, readMemoryCard } from "./memory-card.ts";
import { createSdkClient, DroneError, TIMEOUT_CODE } from "./sdk-client.ts";
import {
  CANCELED_CODE,
  createExecutor,
  FLIGHT_IN_PROGRESS_CODE,
  prepareFlight,
} from "./takeoff.ts";
import { type DroneSetup, prepareDrone } from "./takeoff-preparation.ts";

/** The SDK reports brief disconnections, such as when DJI's own app runs in the background. */
const DISCONNECT_DEBOUNCE_MILLIS = 1000;

export interface DroneControllerOptions {
  sdk: Spec;
  clock: Clock;
  storage: FlightStorage;
  /** The controller publishes to it. */
  live: LiveState;
}

/** The app's only interface to the drone. */
export interface DroneController {
  /** Restores a flight that was in progress when the app last ran, then starts telemetry. */
  start: () => Promise<void>;
  /** Stops telemetry. A pending `takeOff` rejects, since only telemetry can resolve it. */
  stop: () => void;
  retryRegistration: () => void;
  /** In the background, a route that the app steers pauses at the next sample. */
  setInForeground: (isInForeground: boolean) => void;
  /** Configures the drone for the mission. */
  prepareDrone: (mission: FlightMission) => Promise<DroneSetup>;
  /** Resolves once telemetry shows the motors running. `signal` cancels until the start command. */
  takeOff: (mission: FlightMission, signal?: AbortSignal) => Promise<void>;
  pauseFlight: () => void;
  resumeFlight: () => Promise<void>;
  returnHome: () => void;
  abortMission: () => void;
  confirmLanding: () => Promise<void>;
  /** Ends the flight of a drone that does not reconnect. */
  declareLanding: () => void;
  /** Rejects during a flight. */
  readMemoryCard: <Result>(task: (card: MemoryCard) => Promise<Result>) => Promise<Result>;
}

export function createDroneController({
  sdk,
  clock,
  storage,
  live,
}: DroneControllerOptions): DroneController {
  const client = createSdkClient(sdk, clock);
  const context: DroneContext = { ...storage, client, live, cameraMutex: new Mutex() };
  const conditionChecks = new Set<() => void>();
  let subscriptions: { remove: () => void }[] = [];
  let supervisor: FlightSupervisor | null = null;
  let firstSampleMillis: number | null = null;
  let isTakingOff = false;
  let isStopped = false;

  /** Evaluates `isMet` at each change of `live`, and at `stop`. */
  function waitUntil(isMet: () => boolean): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = subscribe(live, checkCondition);
      conditionChecks.add(checkCondition);
      function checkCondition(): void {
        if (!isMet()) return;
        unsubscribe();
        conditionChecks.delete(checkCondition);
        resolve();
      }
      checkCondition();
    });
  }

  function superviseFlight(flight: Flight, executor: RouteExecutor): FlightSupervisor {
    const recorder = createFlightRecorder(context, flight);
    supervisor = createFlightSupervisor(context, recorder, executor);
    void waitUntil(() => recorder.getFlight().state.phase === "landed").then(async () => {
      await concludeFlight(context, recorder, () => isStopped);
      supervisor = null;
      recorder.close();
    });
    return supervisor;
  }

  function handleDisconnection(djiStatus: DjiStatus): void {
    firstSampleMillis ??= djiStatus.elapsedMillis;
    const ageMillis = djiStatus.elapsedMillis - (live.status?.timeMillis ?? firstSampleMillis);
    if (live.link === "connected" && ageMillis < DISCONNECT_DEBOUNCE_MILLIS) return;
    const link = getLinkState(djiStatus);
    // A drone that has not reported its flight mode is not usable yet.
    live.link = link === "connected" ? "no_drone" : link;
    live.registrationErrorCode = djiStatus.registrationErrorCode;
    live.statusAgeSeconds = Math.floor(ageMillis / 1000);
    supervisor?.reportTelemetryGap();
    if (live.status) supervisor?.dispatchEvent({ type: "signal_lost" });
  }

  function handleStatus(djiStatus: DjiStatus): void {
    const status = toDroneStatus(djiStatus);
    if (!status) return handleDisconnection(djiStatus);
    publishStatus(live, status);
    supervisor?.handleStatus(status);
  }

  function assertIdle(): void {
    if (supervisor || isTakingOff)
      throw new DroneError(FLIGHT_IN_PROGRESS_CODE, "A flight is already in progress");
  }

  async function takeOff(mission: FlightMission, signal?: AbortSignal): Promise<void> {
    assertIdle();
    isTakingOff = true;
    try {
      const executor = createExecutor(context, mission);
      const { getLastCommandError } = superviseFlight(
        await prepareFlight(context, mission, executor, signal),
        executor,
      );
      await waitUntil(() => isStopped || (live.flight?.state.hasTakenOff ?? true));
      if (isStopped) throw new DroneError(CANCELED_CODE, "The controller stopped during take-off");
      if (!live.flight)
        throw getLastCommandError() ?? new DroneError(TIMEOUT_CODE, "The motors did not start");
    } finally {
      isTakingOff = false;
    }
  }

  return {
    async start() {
      isStopped = false;
      const flight = await readActiveFlight(storage);
      if (isStopped) return;
      if (flight) {
        const { dispatchEvent, reportTelemetryGap } = superviseFlight(
          flight,
          createExecutor(context, flight.mission),
        );
        reportTelemetryGap();
        dispatchEvent({ type: "app_restarted" });
      }
      subscriptions = [
        sdk.onStatus(handleStatus),
        sdk.onMediaFileGenerated((file) => supervisor?.handleMediaFile(file)),
      ];
      sdk.startStatusUpdates(STATUS_INTERVAL_MILLIS);
    },
    stop() {
      isStopped = true;
      for (const subscription of subscriptions) subscription.remove();
      sdk.stopStatusUpdates();
      for (const checkCondition of conditionChecks) checkCondition();
    },
    takeOff,
    setInForeground(isInForeground) {
      live.isInForeground = isInForeground;
    },
    retryRegistration: () => sdk.registerApp(),
    prepareDrone: (mission) => prepareDrone(context, mission),
    pauseFlight: () => supervisor?.dispatchEvent({ type: "pause", cause: "user" }),
    resumeFlight: async () => supervisor?.resumeRoute(),
    returnHome: () => supervisor?.dispatchEvent({ type: "return_home" }),
    abortMission: () => supervisor?.dispatchEvent({ type: "abort" }),
    confirmLanding: () => client.sendCommand("confirmLanding"),
    declareLanding() {
      if (live.link !== "connected") supervisor?.dispatchEvent({ type: "landing_declared" });
    },
    async readMemoryCard(task) {
      assertIdle();
      return readMemoryCard(context, async (card) => {
        await checkCard(context, card);
        return task(card);
      });
    },
  };
}
