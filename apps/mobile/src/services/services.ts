import type { ComponentType } from "react";
import type { Spec as DjiSdkModule } from "../native/NativeDjiSdk.ts";
import type { AuthBrowser } from "./auth-browser.ts";
import type { Basemap } from "./basemap.ts";
import type { FileSystem } from "./file-system.ts";
import type { FileTransfer } from "./file-transfer.ts";
import type { Haptics } from "./haptics.ts";
import type { LocationService } from "./location.ts";
import type { MapViewProps } from "./map-view.ts";
import type { Network } from "./network.ts";
import type { Permissions } from "./permissions.ts";
import type { Pickers } from "./pickers.ts";
import type { SecureStorage } from "./secure-storage.ts";
import type { Sharing } from "./sharing.ts";
import type { Sqlite } from "./sqlite.ts";
import type { WakeLock } from "./wake-lock.ts";

/** The device capabilities that an entry point passes to `<App>`. */
export interface Services {
  /** The backend's address, without a trailing slash. */
  serverUrl: string;
  /** The URL prefixes that the operating system opens with this app. */
  deepLinkPrefixes: string[];
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** Null where DJI's SDK does not exist: on iOS and in the emulator flavor. */
  djiSdk: DjiSdkModule | null;
  MapView: ComponentType<MapViewProps>;
  authBrowser: AuthBrowser;
  basemap: Basemap;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  location: LocationService;
  network: Network;
  permissions: Permissions;
  pickers: Pickers;
  secureStorage: SecureStorage;
  sharing: Sharing;
  sqlite: Sqlite;
  wakeLock: WakeLock;
}
