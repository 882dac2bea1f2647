import Geolocation, { type GeolocationResponse } from "@react-native-community/geolocation";
import { debounce } from "es-toolkit";
import type { LocationFix, LocationService } from "../services/location.ts";
import type { Unsubscribe } from "../services/subscription.ts";
import NativeCompass from "./NativeCompass.ts";
import { shareSubscription } from "./shared-subscription.ts";

const CURRENT_FIX_OPTIONS = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 10_000 };
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };
const WATCH_RETRY_MILLIS = 5000;

function convertPosition({ coords }: GeolocationResponse): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

function requestFix(): Promise<LocationFix> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      (position) => resolve(convertPosition(position)),
      ({ code, message }) => reject(new Error(`No location fix: code=${code}, ${message}`)),
      CURRENT_FIX_OPTIONS,
    );
  });
}

function createFixSource(): Pick<LocationService, "getCurrentFix" | "subscribeToFixes"> {
  let restartActiveWatch: (() => void) | null = null;

  function watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
    // On Android, a watch that starts while location is switched off never recovers by itself.
    const scheduleRestart = debounce(restartWatch, WATCH_RETRY_MILLIS);
    const onPosition = (position: GeolocationResponse): void => listener(convertPosition(position));
    const startWatch = (): number =>
      Geolocation.watchPosition(onPosition, scheduleRestart, WATCH_OPTIONS);

    function restartWatch(): void {
      Geolocation.clearWatch(watchId);
      watchId = startWatch();
    }

    let watchId = startWatch();
    restartActiveWatch = restartWatch;
    return () => {
      restartActiveWatch = null;
      scheduleRestart.cancel();
      Geolocation.clearWatch(watchId);
    };
  }

  return {
    // On iOS, the library's `getCurrentPosition` stops the active watch and never resumes it.
    getCurrentFix: () => requestFix().finally(() => restartActiveWatch?.()),
    // The library can give two concurrent watches the same ID, so the app keeps only one.
    subscribeToFixes: shareSubscription(watchFixes),
  };
}

function watchHeading(listener: (headingDeg: number) => void): Unsubscribe {
  const subscription = NativeCompass.onHeading(({ headingDeg }) => listener(headingDeg));
  NativeCompass.startHeadingUpdates();
  return () => {
    NativeCompass.stopHeadingUpdates();
    subscription.remove();
  };
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: "whenInUse",
    enableBackgroundLocationUpdates: false,
    // DJI's controllers have no Google Play services.
    locationProvider: "android",
  });
  return { ...createFixSource(), subscribeToHeading: shareSubscription(watchHeading) };
}
