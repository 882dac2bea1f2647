import type { DjiGeneratedMediaFile } from "../native/NativeDjiSdk.ts";
import {
  canResumeInAir,
  findNewestPhotoIndex,
  planResumeRoute,
  prepareToResume,
} from "./airborne-resume.ts";
import { createCommandSender } from "./command-sender.ts";
import type { DroneContext } from "./drone-context.ts";
import type { DroneStatus } from "./drone-status.ts";
import type { RouteExecutor } from "./executors/route-executor.ts";
import { measureFlight } from "./flight-measurements.ts";
import type { FlightRecorder } from "./flight-recorder.ts";
import { type FlightEvent, getRequiredCommand } from "./flight-state.ts";
import { saveFlightValues } from "./flight-store.ts";
import { getCurrentStatus } from "./live-state.ts";
import { confirmPhoto, getRouteRange } from "./mission-progress.ts";
import { createPhotoTracker } from "./photo-tracker.ts";
import { createDrainMeter } from "./return-threshold.ts";
import { type DroneError, ignoreDroneError } from "./sdk-client.ts";
import { getLength } from "./vector.ts";

const ACKNOWLEDGMENT_TIMEOUT_MILLIS = 15_000;
const MAX_STATIONARY_SPEED_MS = 0.7;
const MIN_PILOT_SPEED_GAIN_MS = 1;
const MAX_POSITION_COUNT_WITHOUT_FILE = 4;

/** Runs the state machine of one flight against telemetry. */
export interface FlightSupervisor {
  handleStatus: (status: DroneStatus) => void;
  handleMediaFile: (file: DjiGeneratedMediaFile) => void;
  /** Cancels a resume that is being prepared. */
  dispatchEvent: (event: FlightEvent) => void;
  /** Call when photos may have been taken unannounced. */
  reportTelemetryGap: () => void;
  /** Uploads and starts a new route from the drone's position. */
  resumeRoute: () => Promise<void>;
  getLastCommandError: () => DroneError | null;
}

export function createFlightSupervisor(
  context: DroneContext,
  recorder: FlightRecorder,
  executor: RouteExecutor,
): FlightSupervisor {
  const { client, live } = context;
  const { getFlight, updateFlight, applyEvent } = recorder;
  const { sessionId, mission, route: initialRoute } = getFlight();
  const commandSender = createCommandSender(client, executor);
  const drainMeter = createDrainMeter(mission.model, getFlight().drainPctPerSecond);
  let photoTracker = createPhotoTracker(client, mission, initialRoute);
  let nextPhotoIndex = getRouteRange(initialRoute).startIndex;
  let hasTelemetryGap = false;
  let isResumeCanceled = false;
  /** Since manual flight began, or since the latest tap. */
  let minManualSpeedMs = Infinity;
  let awaitedPhase: { name: string; sinceMillis: number } | null = null;

  function observeDrone(status: DroneStatus): void {
    const { activity, batteryPct, timeMillis } = status;
    if (batteryPct !== null) drainMeter.addSample(timeMillis, batteryPct);
    const speedMs = getLength(status.velocity);
    minManualSpeedMs = activity === "manual" ? Math.min(minManualSpeedMs, speedMs) : Infinity;
    const isAccelerating = speedMs > minManualSpeedMs + MIN_PILOT_SPEED_GAIN_MS;
    isResumeCanceled ||= isAccelerating;
    recorder.recordDrainRate(drainMeter.getPctPerSecond());
    updateFlight(measureFlight(getFlight(), status));
    applyEvent({
      type: "observe",
      observation: {
        activity,
        isAccelerating,
        isStationary: speedMs <= MAX_STATIONARY_SPEED_MS,
        isBatteryLow: batteryPct !== null && batteryPct <= getFlight().returnThresholdPct,
        hasWatchdogExpired: executor.isSteeredByApp && status.hasWatchdogExpired,
      },
    });
    if (executor.isSteeredByApp && !live.isInForeground)
      applyEvent({ type: "pause", cause: "background" });
  }

  function followRoute(status: DroneStatus): void {
    const step = executor.followRoute(status);
    if (step.type === "failed") applyEvent({ type: "pause", cause: step.cause });
    if (step.type === "following") {
      updateFlight({
        photoIndex:
          photoTracker.trackPosition(status, step.waypointIndex) ?? getFlight().photoIndex,
        hasCameraStalled:
          photoTracker.countPositionsWithoutFile() > MAX_POSITION_COUNT_WITHOUT_FILE,
      });
    }
    if (step.type === "finished" || photoTracker.hasPassedLastPhoto())
      applyEvent({ type: "route_finished" });
    if (step.type === "finished") applyEvent({ type: "return_home" });
  }

  /** A command times out only if the pilot can fly instead. A running route is commanded until it stops. */
  function checkAcknowledgment({ activity, timeMillis }: DroneStatus): void {
    const { phase, isAcknowledged } = getFlight().state;
    if (isAcknowledged || activity === "route" || activity === "taking_off") awaitedPhase = null;
    else if (awaitedPhase?.name !== phase) awaitedPhase = { name: phase, sinceMillis: timeMillis };
    else if (timeMillis - awaitedPhase.sinceMillis > ACKNOWLEDGMENT_TIMEOUT_MILLIS)
      applyEvent({ type: "command_timed_out" });
  }

  function sendRequiredCommand(status: DroneStatus): void {
    checkAcknowledgment(status);
    commandSender.requireCommand(getRequiredCommand(getFlight().state, status.activity), status);
  }

  function dispatchEvent(event: FlightEvent): void {
    isResumeCanceled = true;
    minManualSpeedMs = Infinity;
    applyEvent(event);
    const status = getCurrentStatus(live);
    if (status) sendRequiredCommand(status);
  }

  function advanceNextPhotoIndex(photoIndex: number): void {
    nextPhotoIndex = Math.max(nextPhotoIndex, photoIndex + 1);
    hasTelemetryGap = false;
  }

  async function loadResumeRoute(): Promise<void> {
    await prepareToResume(context, getFlight());
    const newestPhotoIndex = hasTelemetryGap
      ? await findNewestPhotoIndex(context, getFlight())
      : null;
    if (newestPhotoIndex !== null) {
      advanceNextPhotoIndex(newestPhotoIndex);
      updateFlight({ progress: confirmPhoto(getFlight().progress, newestPhotoIndex) });
    }
    if (isResumeCanceled) return;
    const route = planResumeRoute(context, getFlight(), nextPhotoIndex);
    await executor.loadRoute(route);
    await saveFlightValues(context, sessionId, { route });
    photoTracker = createPhotoTracker(client, mission, route);
    updateFlight({ route, photoIndex: null, hasCameraStalled: false });
  }

  return {
    dispatchEvent,
    getLastCommandError: commandSender.getLastError,
    handleStatus(status) {
      observeDrone(status);
      if (getFlight().state.phase === "on_route") followRoute(status);
      sendRequiredCommand(status);
    },
    handleMediaFile({ elapsedMillis, fileIndex, fileType }) {
      const photoIndex = fileType === "JPEG" ? photoTracker.identifyFile(elapsedMillis) : null;
      if (photoIndex === null) return;
      advanceNextPhotoIndex(photoIndex);
      recorder.recordPhoto(fileIndex, photoIndex);
    },
    reportTelemetryGap() {
      hasTelemetryGap = true;
      isResumeCanceled = true;
    },
    async resumeRoute() {
      const status = getCurrentStatus(live);
      if (!status || getFlight().isResuming || !canResumeInAir(getFlight(), status)) return;
      isResumeCanceled = false;
      minManualSpeedMs = Infinity;
      updateFlight({ isResuming: true });
      try {
        await loadResumeRoute();
        if (!isResumeCanceled) dispatchEvent({ type: "resume" });
      } catch (error) {
        // A failed resume must not leave a drone hovering that was on its way home.
        if (status.activity === "returning" && !isResumeCanceled)
          client.sendCommand("startGoHome").catch(ignoreDroneError);
        throw error;
      } finally {
        updateFlight({ isResuming: false });
      }
    },
  };
}
