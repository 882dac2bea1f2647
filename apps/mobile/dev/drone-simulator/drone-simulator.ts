import { createLocalProjection, type LatLng } from "@cropmap/geo";
import { remove } from "es-toolkit";
import type { Clock } from "../../src/drone/clock.ts";
import { type Vector, ZERO_VECTOR } from "../../src/drone/vector.ts";
import type { DjiGeneratedMediaFile, DjiStatus, Spec } from "../../src/native/NativeDjiSdk.ts";
import { listCaptureFiles, type PhotoSource } from "./camera.ts";
import { createCameraCommands, createMediaCommands, type WriteFile } from "./camera-commands.ts";
import type { Conditions } from "./conditions.ts";
import { flyDrone } from "./autopilot.ts";
import { createEventChannel } from "./event-channel.ts";
import { applyFailsafes } from "./failsafes.ts";
import {
  createActionCommands,
  createMissionCommands,
  createSettingCommands,
  createVirtualStickCommands,
  type ReadFile,
} from "./flight-commands.ts";
import { applyCommandRefusal, isCallbackLost } from "./radio-link.ts";
import { createStatus, isConnected } from "./status.ts";
import {
  type SimulatedDrone,
  type Capture,
  createCameraState,
  isReturning,
  setFlightMode,
  TICK_MILLIS,
  type World,
} from "./world.ts";

export interface DroneSimulatorOptions {
  /** The simulator mutates this object. */
  drone: SimulatedDrone;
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
  /** Advances the simulation by `TICK_MILLIS`, in addition to the ticks of its clock. */
  runTick: () => void;
  /** Carries a landed drone to `position`. Ignored in flight. */
  moveDrone: (position: LatLng) => void;
  /** Power-cycles a landed drone with another battery. Ignored in flight. */
  swapBattery: (batteryPct: number) => void;
  /** Presses the controller's pause button, and holds the sticks at `velocity`. */
  takeManualControl: (velocity: Vector) => void;
  /** Presses the controller's return-to-home button. */
  pressReturnButton: () => void;
  stop: () => void;
}

export function startDroneSimulator(options: DroneSimulatorOptions): DroneSimulator {
  const { drone, conditions, clock, getRandom } = options;
  let statusChannel = createEventChannel<DjiStatus>();
  let mediaChannel = createEventChannel<DjiGeneratedMediaFile>();
  const tasks: { dueMillis: number; run: () => void }[] = [];
  const world: World = {
    drone,
    conditions,
    getRandom,
    projection: createLocalProjection(drone.homePoint),
    scheduleTask: (delayMillis, run) =>
      tasks.push({ dueMillis: drone.elapsedMillis + delayMillis, run }),
    announceCapture,
  };
  let isEmittingStatus = false;
  let cancelTimer = clock.startTimer(TICK_MILLIS, runTicks);

  function announceCapture(capture: Capture): void {
    if (!isConnected(world) || isCallbackLost(world)) return;
    for (const { fileIndex, band } of listCaptureFiles(capture)) {
      mediaChannel.emit({
        elapsedMillis: drone.elapsedMillis,
        fileIndex,
        fileType: band === "rgb" ? "JPEG" : "TIFF",
      });
    }
  }

  function runTick(): void {
    drone.elapsedMillis += TICK_MILLIS;
    drone.epochMillis = Math.max(drone.epochMillis, clock.getTimeMillis() - drone.elapsedMillis);
    if (drone.areMotorsOn) {
      applyFailsafes(world);
      flyDrone(world);
    }
    if (isEmittingStatus) statusChannel.emit(createStatus(world));
    for (const task of remove(tasks, ({ dueMillis }) => dueMillis <= drone.elapsedMillis))
      task.run();
  }

  function runTicks(): void {
    cancelTimer = clock.startTimer(TICK_MILLIS, runTicks);
    const tickCount = drone.areMotorsOn ? conditions.timeScale : 1;
    for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) runTick();
  }

  function connectSdk(): Spec {
    statusChannel = createEventChannel();
    mediaChannel = createEventChannel();
    return applyCommandRefusal(world, {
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
    });
  }

  return {
    connectSdk,
    world,
    runTick,
    moveDrone({ lat, lng }) {
      if (drone.areMotorsOn) return;
      drone.homePoint = { lat, lng };
      drone.position = ZERO_VECTOR;
      world.projection = createLocalProjection(drone.homePoint);
    },
    swapBattery(batteryPct) {
      if (drone.areMotorsOn) return;
      drone.batteryPct = batteryPct;
      drone.poweredOnAtMillis = drone.elapsedMillis;
      drone.uploadedMission = null;
      drone.mission = null;
      drone.camera = createCameraState();
    },
    takeManualControl(velocity) {
      if (!drone.areMotorsOn || !isConnected(world)) return;
      setFlightMode(drone, "GPS_NORMAL");
      drone.pilotVelocity = velocity;
    },
    pressReturnButton() {
      if (drone.areMotorsOn && isConnected(world) && !isReturning(drone))
        setFlightMode(drone, "GO_HOME");
    },
    stop: () => cancelTimer(),
  };
}
