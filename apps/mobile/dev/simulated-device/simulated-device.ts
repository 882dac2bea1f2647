import type { LocationFix } from "../../src/services/location.ts";
import type { NetworkStatus } from "../../src/services/network.ts";
import type { Permission, PermissionStatus } from "../../src/services/permissions.ts";
import type { Unsubscribe } from "../../src/services/subscription.ts";

export interface DeviceConditions {
  networkStatus: NetworkStatus;
  permissions: Record<Permission, PermissionStatus>;
  /** Null while the phone has no GPS fix. */
  locationFix: LocationFix | null;
  headingDeg: number;
  isBasemapRefused: boolean;
}

/** The simulated `DeviceConditions`, which the control panel and tests change. */
export interface SimulatedDevice {
  getConditions: () => DeviceConditions;
  setConditions: (changes: Partial<DeviceConditions>) => void;
  setPermission: (permission: Permission, status: PermissionStatus) => void;
  subscribeToConditions: (listener: () => void) => Unsubscribe;
}

const INITIAL_CONDITIONS: DeviceConditions = {
  networkStatus: "wifi",
  permissions: {
    location: "granted",
    camera: "granted",
    photos: "granted",
    mediaLocation: "granted",
  },
  locationFix: { lat: 41.59, lng: -93.62, accuracyM: 3 },
  headingDeg: 0,
  isBasemapRefused: false,
};

export function createSimulatedDevice(): SimulatedDevice {
  const listeners = new Set<() => void>();
  let conditions = INITIAL_CONDITIONS;

  function setConditions(changes: Partial<DeviceConditions>): void {
    conditions = { ...conditions, ...changes };
    for (const listener of [...listeners]) listener();
  }

  return {
    getConditions: () => conditions,
    setConditions,
    setPermission(permission, status) {
      setConditions({ permissions: { ...conditions.permissions, [permission]: status } });
    },
    subscribeToConditions(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
