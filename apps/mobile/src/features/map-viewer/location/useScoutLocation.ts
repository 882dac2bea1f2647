import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useRef, useState, useSyncExternalStore } from "react";
import { proxy, ref } from "valtio";
import type { LocationFix, LocationService } from "../../../services/location.ts";
import { useServices } from "../../../services/ServicesContext.ts";
import type { Unsubscribe } from "../../../services/subscription.ts";
import { usePermission } from "../../../services/usePermission.ts";

/** A valtio proxy: a component re-renders only for the properties that it reads. */
export interface ScoutLocation {
  fix: LocationFix | null;
  /** Null without a compass. */
  headingDeg: number | null;
}

/** A stationary phone emits no updates, so a fix is discarded only if a new request also fails. */
const FIX_CHECK_INTERVAL_MILLIS = 15_000;

function trackLocation(service: LocationService, location: ScoutLocation): Unsubscribe {
  let checkedFix: LocationFix | null = null;

  function checkFix(): void {
    const { fix } = location;
    if (fix && fix === checkedFix) {
      service.getCurrentFix().catch(() => {
        if (location.fix === fix) location.fix = null;
      });
    }
    checkedFix = fix;
  }

  const timer = setInterval(checkFix, FIX_CHECK_INTERVAL_MILLIS);
  const unsubscribers = [
    service.subscribeToFixes((fix) => (location.fix = ref(fix))),
    service.subscribeToHeading((headingDeg) => (location.headingDeg = Math.round(headingDeg))),
  ];
  return () => {
    clearInterval(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
    location.fix = null;
  };
}

/**
 * Requests the permission once, and tracks the phone while the screen is visible. The fix is
 * discarded in the background, so that a note is never placed where the phone was last unlocked.
 */
export function useScoutLocation(): ScoutLocation {
  const service = useServices().location;
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { status, requestPermission } = usePermission("location");
  const [location] = useState(() => proxy<ScoutLocation>({ fix: null, headingDeg: null }));
  const hasRequested = useRef(false);

  useEffect(() => {
    if (status !== "undetermined" || hasRequested.current) return;
    hasRequested.current = true;
    void requestPermission();
  }, [status, requestPermission]);

  useEffect(() => {
    if (status === "granted" && isFocused && isAppActive) return trackLocation(service, location);
  }, [status, isFocused, isAppActive, service, location]);

  return location;
}
