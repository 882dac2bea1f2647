import { createLocalProjection, type LatLng } from "@cropmap/geo";
import { remove } from "es-toolkit";
import type { Clock } from "../../src/drone/clock.ts";
import { type Vector, ZERO_VECTOR } from "../../src/drone/vector.ts";
import type { DjiGeneratedMediaFile, DjiStatus, Spec } from "../../src/native/NativeDjiSdk.ts";
import { listCaptureFiles, type PhotoSource } from "./camera.ts";
import { createCameraCommands, createMediaCommands, type WriteFile } from "./camera-commands.ts";
import type { Conditions } from "./conditions.ts";
import { flyAircraft } from "./autopilot.ts";
import { createEventChannel } from "./event-channel.ts";
import { applyFailsafes } from "./failsafes.ts";
import {
  createActionCommands,
  createMissionCommands,
  createSettingCommands,
  createVirtualStickCommands,
  type ReadFile,
} from "./flight-commands.ts";
import { isCallbackLost } from "./radio-link.ts";
import { createStatus, isConnected } from "./status.ts";
import {
  type Aircraft,
  type Capture,
  createCameraState,
  isReturning,
  setFlightMode,
  TICK_MILLIS,
  type World,
} from "./world.ts";

export interface DroneSimulatorOptions {
  /** The simulator mutates this object. */
  aircraft: Aircraft;
  /** Read at every tick, so the caller may mutate it. */
  conditions: Conditions;
  clock: Clock;
  readFile: ReadFile;
  writeFile: WriteFile;
  photoSource: PhotoSource;
  getRandom: () => number;
}

export interface DroneSimulator {
  /** Returns the native module of a newly launched app. Earlier listeners get no more events. */
  connectSdk: () => Spec;
  world: World;
  /** Carries a landed aircraft to `position`. Ignored in flight. */
  moveAircraft: (position: LatLng) => void;
  /** Power-cycles a landed aircraft with another battery. Ignored in flight. */
  swapBattery: (batteryPct: number) => void;
  /** Presses the controller's pause button, and holds the sticks at `velocity`. */
  takeManualControl: (velocity: Vector) => void;
  /** Presses the controller's return-to-home button. */
  pressReturnButton: () => void;
  stop: () => void;
}

export function startDroneSimulator(options: DroneSimulatorOptions): DroneSimulator {
  const { aircraft, conditions, clock, getRandom } = options;
  let statusChannel = createEventChannel<DjiStatus>();
  let mediaChannel = createEventChannel<DjiGeneratedMediaFile>();
  const tasks: { dueMillis: number; run: () => void }[] = [];
  const world: World = {
    aircraft,
    conditions,
    getRandom,
    projection: createLocalProjection(aircraft.homePoint),
    scheduleTask: (delayMillis, run) =>
      tasks.push({ dueMillis: aircraft.elapsedMillis + delayMillis, run }),
    announceCapture,
  };
  let isEmittingStatus = false;
  let cancelTimer = clock.startTimer(TICK_MILLIS, runTicks);

  function announceCapture(capture: Capture): void {
    if (!isConnected(world) || isCallbackLost(world)) return;
    for (const { fileIndex, band } of listCaptureFiles(capture)) {
      mediaChannel.emit({
        elapsedMillis: aircraft.elapsedMillis,
        fileIndex,
        fileType: band === "rgb" ? "JPEG" : "TIFF",
      });
    }
  }

  function runTick(): void {
    aircraft.elapsedMillis += TICK_MILLIS;
    aircraft.epochMillis = Math.max(
      aircraft.epochMillis,
      clock.getTimeMillis() - aircraft.elapsedMillis,
    );
    if (aircraft.areMotorsOn) {
      applyFailsafes(world);
      flyAircraft(world);
    }
    if (isEmittingStatus) statusChannel.emit(createStatus(world));
    for (const task of remove(tasks, ({ dueMillis }) => dueMillis <= aircraft.elapsedMillis))
      task.run();
  }

  function runTicks(): void {
    cancelTimer = clock.startTimer(TICK_MILLIS, runTicks);
    const tickCount = aircraft.areMotorsOn ? conditions.timeScale : 1;
    for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) runTick();
  }

  function connectSdk(): Spec {
    statusChannel = createEventChannel();
    mediaChannel = createEventChannel();
    return {
      registerApp() {},
      startStatusUpdates() {
        isEmittingStatus = true;
      },
      stopStatusUpdates() {
        isEmittingStatus = false;
      },
      onStatus: statusChannel.subscribe,
      onMediaFileGenerated: mediaChannel.subscribe,
      ...createSettingCommands(world),
      ...createActionCommands(world),
      ...createMissionCommands(world, options.readFile),
      ...createVirtualStickCommands(world),
      ...createCameraCommands(world),
      ...createMediaCommands(world, options.photoSource, options.writeFile),
    };
  }

  return {
    connectSdk,
    world,
    moveAircraft({ lat, lng }) {
      if (aircraft.areMotorsOn) return;
      aircraft.homePoint = { lat, lng };
      aircraft.position = ZERO_VECTOR;
      world.projection = createLocalProjection(aircraft.homePoint);
    },
    swapBattery(batteryPct) {
      if (aircraft.areMotorsOn) return;
      aircraft.batteryPct = batteryPct;
      aircraft.poweredOnAtMillis = aircraft.elapsedMillis;
      aircraft.uploadedMission = null;
      aircraft.mission = null;
      aircraft.camera = createCameraState();
    },
    takeManualControl(velocity) {
      if (!aircraft.areMotorsOn || !isConnected(world)) return;
      setFlightMode(aircraft, "GPS_NORMAL");
      aircraft.pilotVelocity = velocity;
    },
    pressReturnButton() {
      if (aircraft.areMotorsOn && isConnected(world) && !isReturning(aircraft))
        setFlightMode(aircraft, "GO_HOME");
    },
    stop: () => cancelTimer(),
  };
}
