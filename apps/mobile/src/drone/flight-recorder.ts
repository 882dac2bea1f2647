import { isEqual } from "es-toolkit";
import type { DroneContext } from "./drone-context.ts";
import { type FlightEvent, reduceFlightState } from "./flight-state.ts";
import { saveFlightState, saveFlightValues } from "./flight-store.ts";
import { type Flight, type LiveFlight, publishFlight } from "./live-state.ts";
import { confirmPhoto } from "./mission-progress.ts";
import { type ConfirmedPhoto, saveConfirmedPhotos } from "./progress-store.ts";
import { RETURN_MARGIN_PCT } from "./return-threshold.ts";

/** Holds a flight, publishes each change, and saves in the background: no command waits for SQLite. */
export interface FlightRecorder {
  getFlight: () => LiveFlight;
  updateFlight: (changes: Partial<LiveFlight>) => void;
  applyEvent: (event: FlightEvent) => void;
  recordPhoto: (fileIndex: number, photoIndex: number) => void;
  waitForSavedPhotos: () => Promise<void>;
  recordDrainRate: (drainPctPerSecond: number) => void;
  /** Removes the flight from the live state. Later updates are not published. */
  close: () => void;
}

export function createFlightRecorder(context: DroneContext, initialFlight: Flight): FlightRecorder {
  const unsavedPhotos: ConfirmedPhoto[] = [];
  let photoSaving = Promise.resolve();
  let isClosed = false;
  let flight: LiveFlight = {
    ...initialFlight,
    photoIndex: null,
    track: [],
    homeDistanceM: 0,
    returnThresholdPct: RETURN_MARGIN_PCT,
    hasCameraStalled: false,
    isResuming: false,
    hasSaveFailed: false,
  };
  publishFlight(context.live, flight);

  function updateFlight(changes: Partial<LiveFlight>): void {
    flight = { ...flight, ...changes };
    if (!isClosed) publishFlight(context.live, flight);
  }

  /** The photos that arrive during one save share the next, so slow storage builds no backlog. */
  async function savePhotos(): Promise<void> {
    if (unsavedPhotos.length > 0)
      await saveConfirmedPhotos(context, flight, unsavedPhotos.splice(0));
  }

  function reportSaveFailure(): void {
    updateFlight({ hasSaveFailed: true });
  }

  return {
    getFlight: () => flight,
    updateFlight,
    applyEvent(event) {
      const state = reduceFlightState(flight.state, event);
      if (isEqual(state, flight.state)) return;
      updateFlight({ state });
      saveFlightState(context, flight).catch(reportSaveFailure);
    },
    recordPhoto(fileIndex, photoIndex) {
      updateFlight({ progress: confirmPhoto(flight.progress, photoIndex) });
      unsavedPhotos.push({ fileIndex, photoIndex });
      photoSaving = photoSaving.then(savePhotos).catch(reportSaveFailure);
    },
    waitForSavedPhotos: () => photoSaving,
    recordDrainRate(drainPctPerSecond) {
      if (drainPctPerSecond === flight.drainPctPerSecond) return;
      updateFlight({ drainPctPerSecond });
      saveFlightValues(context, flight.sessionId, { drainPctPerSecond }).catch(reportSaveFailure);
    },
    close() {
      isClosed = true;
      publishFlight(context.live, null);
    },
  };
}
