import type { Services } from "../../../src/services/services.ts";
import { createSimulatedBasemap } from "../../simulated-device/simulated-basemap.ts";
import { createSimulatedServices } from "../../simulated-device/simulated-services.ts";
import type { Simulation } from "../simulation.ts";
import {
  previewAuthBrowser,
  previewHaptics,
  previewSecureStorage,
  previewSharing,
  previewWakeLock,
} from "./browser-services.ts";
import { previewFileSystem } from "./file-system.ts";
import { previewFileTransfer } from "./file-transfer.ts";
import { createBasemapSource } from "./maplibre-style.ts";
import { previewPickers } from "./pickers.ts";
import { createPreviewMapView } from "./PreviewMapView.tsx";
import { createPreviewSqlite } from "./sqlite.ts";

export async function createPreviewServices({
  serverUrl,
  device,
  connectDjiSdk,
}: Simulation): Promise<Services> {
  return {
    ...createSimulatedServices(device, { fetch, fileTransfer: previewFileTransfer }),
    serverUrl,
    deepLinkPrefixes: [],
    djiSdk: connectDjiSdk(),
    MapView: createPreviewMapView(
      createBasemapSource(serverUrl, import.meta.env.VITE_MAPBOX_TOKEN),
    ),
    authBrowser: previewAuthBrowser,
    basemap: createSimulatedBasemap(device, serverUrl),
    fileSystem: previewFileSystem,
    haptics: previewHaptics,
    pickers: previewPickers,
    secureStorage: previewSecureStorage,
    sharing: previewSharing,
    sqlite: await createPreviewSqlite(),
    wakeLock: previewWakeLock,
  };
}
