import { Platform } from "react-native";
import {
  checkMultiple,
  openSettings,
  type Permission as SystemPermission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
} from "react-native-permissions";
import type { Permission, Permissions } from "../services/permissions.ts";

const { ANDROID, IOS } = PERMISSIONS;
const MIN_MEDIA_LOCATION_API_LEVEL = 29;

const SYSTEM_PERMISSIONS: Record<Permission, SystemPermission[]> =
  Platform.OS === "ios"
    ? {
        location: [IOS.LOCATION_WHEN_IN_USE],
        camera: [IOS.CAMERA],
        photos: [IOS.PHOTO_LIBRARY],
        mediaLocation: [],
      }
    : {
        // Android ignores a request for the fine location alone.
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
        camera: [ANDROID.CAMERA],
        // The system photo picker needs no permission.
        photos: [],
        mediaLocation:
          Number(Platform.Version) >= MIN_MEDIA_LOCATION_API_LEVEL
            ? [ANDROID.ACCESS_MEDIA_LOCATION]
            : [],
      };

function isGranted(status: SystemStatus): boolean {
  return status === "granted" || status === "limited";
}

export function createPermissions(): Permissions {
  // Android reports a refusal only to the request, never to a later check.
  const refusedPermissions = new Set<Permission>();

  return {
    async getStatus(permission) {
      const statuses = Object.values(await checkMultiple(SYSTEM_PERMISSIONS[permission]));
      if (statuses.every(isGranted)) return "granted";
      // The library's "denied" means that the permission can still be requested.
      const canRequest = statuses.includes("denied") && !refusedPermissions.has(permission);
      return canRequest ? "undetermined" : "denied";
    },
    async requestPermission(permission) {
      const statuses = Object.values(await requestMultiple(SYSTEM_PERMISSIONS[permission]));
      if (statuses.every(isGranted)) return "granted";
      refusedPermissions.add(permission);
      return "denied";
    },
    openSettings: () => openSettings("application"),
  };
}
