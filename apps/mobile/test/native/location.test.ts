import { createLocationService } from "../../src/native/location.ts";
import type { LocationFix } from "../../src/services/location.ts";

const mockPosition = { coords: { latitude: 41.59, longitude: -93.62, accuracy: 3 } };
const FIX = { lat: 41.59, lng: -93.62, accuracyM: 3 };

type PositionListener = (position: typeof mockPosition) => void;
let mockWatch: { onPosition: PositionListener; onError: () => void } | null = null;

jest.mock("../../src/native/NativeCompass.ts", () => ({}));
jest.mock("@react-native-community/geolocation", () => ({
  setRNConfiguration() {},
  watchPosition(onPosition: PositionListener, onError: () => void) {
    mockWatch = { onPosition, onError };
  },
  clearWatch() {
    mockWatch = null;
  },
  // Like the library on iOS, this stops the watch.
  getCurrentPosition(onPosition: PositionListener) {
    mockWatch = null;
    onPosition(mockPosition);
  },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function subscribeToFixes(location = createLocationService()) {
  const fixes: LocationFix[] = [];
  const unsubscribe = location.subscribeToFixes((fix) => fixes.push(fix));
  return { location, fixes, unsubscribe };
}

function emitPosition() {
  mockWatch?.onPosition(mockPosition);
}

function failWatch() {
  mockWatch?.onError();
  mockWatch = null;
}

test("fixes keep arriving after a request for the current fix", async () => {
  const { location, fixes } = subscribeToFixes();

  await location.getCurrentFix();
  emitPosition();

  expect(fixes).toEqual([FIX]);
});

test("fixes resume 5 s after a watch error", () => {
  const { fixes } = subscribeToFixes();

  failWatch();
  jest.advanceTimersByTime(5000);
  emitPosition();

  expect(fixes).toEqual([FIX]);
});

test("a subscriber keeps receiving fixes after another one unsubscribes", () => {
  const first = subscribeToFixes();
  const second = subscribeToFixes(first.location);

  first.unsubscribe();
  emitPosition();

  expect(second.fixes).toEqual([FIX]);
});

test("a failed watch is not restarted after the last unsubscription", () => {
  const { unsubscribe } = subscribeToFixes();

  failWatch();
  unsubscribe();
  jest.advanceTimersByTime(5000);

  expect(mockWatch).toBeNull();
});

test("a request for the current fix starts no watch after the last unsubscription", async () => {
  const { location, unsubscribe } = subscribeToFixes();

  unsubscribe();
  await location.getCurrentFix();

  expect(mockWatch).toBeNull();
});
