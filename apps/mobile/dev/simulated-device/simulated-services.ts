import type { LocationService } from "../../src/services/location.ts";
import type { Permissions } from "../../src/services/permissions.ts";
import type { Services } from "../../src/services/services.ts";
import type { Unsubscribe } from "../../src/services/subscription.ts";
import type { DeviceConditions, SimulatedDevice } from "./simulated-device.ts";

type Transport = Pick<Services, "fetch" | "fileTransfer">;
type SimulatedServices = Transport & Pick<Services, "location" | "network" | "permissions">;

function createLocation(device: SimulatedDevice): LocationService {
  function watchConditions(listener: (conditions: DeviceConditions) => void): Unsubscribe {
    listener(device.getConditions());
    return device.subscribeToConditions(() => listener(device.getConditions()));
  }

  return {
    async getCurrentFix() {
      const { locationFix, permissions } = device.getConditions();
      if (locationFix && permissions.location === "granted") return locationFix;
      throw new Error(`No location fix; the location permission is ${permissions.location}`);
    },
    subscribeToFixes: (listener) =>
      watchConditions(({ locationFix, permissions }) => {
        if (locationFix && permissions.location === "granted") listener(locationFix);
      }),
    subscribeToHeading: (listener) => watchConditions(({ headingDeg }) => listener(headingDeg)),
  };
}

/** The simulated user accepts every prompt, and grants everything in the system settings. */
function createPermissions(device: SimulatedDevice): Permissions {
  return {
    getStatus: async (permission) => device.getConditions().permissions[permission],
    async requestPermission(permission) {
      if (device.getConditions().permissions[permission] === "denied") return "denied";
      device.setPermission(permission, "granted");
      return "granted";
    },
    async openSettings() {
      device.setConditions({
        permissions: {
          location: "granted",
          camera: "granted",
          photos: "granted",
          mediaLocation: "granted",
        },
      });
    },
  };
}

/** The services that follow `device`. Requests through `transport` fail while it is offline. */
export function createSimulatedServices(
  device: SimulatedDevice,
  transport: Transport,
): SimulatedServices {
  function requireConnection<Arguments extends unknown[], Result>(
    sendRequest: (...requestArguments: Arguments) => Promise<Result>,
  ): typeof sendRequest {
    return async (...requestArguments) => {
      if (device.getConditions().networkStatus === "offline")
        throw new TypeError("Network request failed");
      return sendRequest(...requestArguments);
    };
  }

  return {
    location: createLocation(device),
    permissions: createPermissions(device),
    network: {
      getStatus: () => device.getConditions().networkStatus,
      subscribeToStatus: device.subscribeToConditions,
    },
    fetch: requireConnection(transport.fetch),
    fileTransfer: {
      ...transport.fileTransfer,
      uploadFile: requireConnection(transport.fileTransfer.uploadFile),
      downloadFile: requireConnection(transport.fileTransfer.downloadFile),
    },
  };
}
