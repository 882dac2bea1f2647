import { eq } from "drizzle-orm";
import { confirmedPhotos } from "../database/schema/flight-progress.ts";
import { checkCard } from "./card-check.ts";
import { waitMillis } from "./clock.ts";
import type { DroneContext } from "./drone-context.ts";
import type { FlightRecorder } from "./flight-recorder.ts";
import { discardFlight, endFlight } from "./flight-store.ts";
import type { Flight } from "./live-state.ts";
import { readMemoryCard } from "./memory-card.ts";
import { ignoreDroneError } from "./sdk-client.ts";

const SAVE_RETRY_MILLIS = 5000;

async function saveLanding(context: DroneContext, flight: Flight): Promise<void> {
  // If the drone is already switched off, the next preflight or download checks the card.
  const isCardChecked = await readMemoryCard(context, (card) => checkCard(context, card)).then(
    () => true,
    ignoreDroneError,
  );
  const photoCount = await context.database.$count(
    confirmedPhotos,
    eq(confirmedPhotos.sessionId, flight.sessionId),
  );
  // The app may have been closed for the whole flight, so only the card proves that none took place.
  const hasNeverFlown = !flight.state.hasTakenOff && isCardChecked && photoCount === 0;
  await (hasNeverFlown ? discardFlight(context, flight) : endFlight(context, flight));
}

/** Saves the session's outcome, and retries until that succeeds or `isStopped` returns true. */
export async function concludeFlight(
  context: DroneContext,
  recorder: FlightRecorder,
  isStopped: () => boolean,
): Promise<void> {
  await recorder.waitForSavedPhotos();
  while (!isStopped()) {
    try {
      return await saveLanding(context, recorder.getFlight());
    } catch {
      recorder.updateFlight({ hasSaveFailed: true });
      await waitMillis(context.client.clock, SAVE_RETRY_MILLIS);
    }
  }
}
