import type { Services } from "../services/services.ts";
import { authBrowser } from "./auth-browser.ts";
import { MAPBOX_ACCESS_TOKEN, SERVER_URL } from "./build-settings.ts";
import { createFileSystem } from "./file-system.ts";
import { createFileTransfer } from "./file-transfer.ts";
import { haptics } from "./haptics.ts";
import { createLocationService } from "./location.ts";
import { createBasemap } from "./mapbox/basemap.ts";
import { MapboxMapView } from "./mapbox/MapboxMapView.tsx";
import NativeDjiSdk from "./NativeDjiSdk.ts";
import { createNetwork } from "./network.ts";
import { createPermissions } from "./permissions.ts";
import { pickers } from "./pickers.ts";
import { secureStorage } from "./secure-storage.ts";
import { sharing } from "./sharing.ts";
import { sqlite } from "./sqlite.ts";
import { createWakeLock } from "./wake-lock.ts";

/** Configures the native libraries, so an entry point calls it once. */
export function createNativeServices(): Services {
  return {
    serverUrl: SERVER_URL,
    deepLinkPrefixes: ["dronecropmapping://"],
    fetch,
    djiSdk: NativeDjiSdk,
    MapView: MapboxMapView,
    authBrowser,
    basemap: createBasemap(MAPBOX_ACCESS_TOKEN),
    fileSystem: createFileSystem(),
    fileTransfer: createFileTransfer(),
    haptics,
    location: createLocationService(),
    network: createNetwork(),
    permissions: createPermissions(),
    pickers,
    secureStorage,
    sharing,
    sqlite,
    wakeLock: createWakeLock(),
  };
}
