import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { View } from "react-native";
import { createSimulatedBasemap } from "../../dev/simulated-device/simulated-basemap.ts";
import { createSimulatedDevice } from "../../dev/simulated-device/simulated-device.ts";
import { createSimulatedServices } from "../../dev/simulated-device/simulated-services.ts";
import type { MapViewProps } from "../../src/services/map-view.ts";
import type { Services } from "../../src/services/services.ts";
import { createNodeFileSystem } from "./node-file-system.ts";
import { createNodeFileTransfer } from "./node-file-transfer.ts";
import { createNodeSqlite } from "./node-sqlite.ts";

const SERVER_URL = "http://server.test";

const rootDirectory = mkdtempSync(join(tmpdir(), "cropmap-phone-"));
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 }));

function FakeMapView(props: MapViewProps) {
  return <View testID="map-view" {...props} />;
}

async function rejectRequest(): Promise<Response> {
  throw new TypeError("Network request failed");
}

/** Real SQLite and files in a temporary directory. The server is unreachable unless `fetch` is given. */
export function createTestServices(overrides: Partial<Services> = {}) {
  const { fetch = rejectRequest, ...otherOverrides } = overrides;
  const directory = mkdtempSync(join(rootDirectory, "device-"));
  const device = createSimulatedDevice();
  const fileSystem = createNodeFileSystem(directory);
  const secrets = new Map<string, string>();
  const services: Services = {
    ...createSimulatedServices(device, {
      fetch,
      fileTransfer: createNodeFileTransfer({ fileSystem, fetch }),
    }),
    serverUrl: SERVER_URL,
    deepLinkPrefixes: [],
    djiSdk: null,
    MapView: FakeMapView,
    authBrowser: { redirectUrl: "dronecropmapping://sso", openAuthSession: async () => null },
    basemap: createSimulatedBasemap(device, SERVER_URL),
    fileSystem,
    haptics: { playPattern: jest.fn() },
    pickers: {
      pickFile: async () => null,
      pickDirectory: async () => null,
      pickPhoto: async () => null,
    },
    secureStorage: {
      readValue: async (key) => secrets.get(key) ?? null,
      writeValue: async (key, value) => void secrets.set(key, value),
      deleteValue: async (key) => void secrets.delete(key),
    },
    sharing: { shareFiles: jest.fn(async () => {}) },
    sqlite: createNodeSqlite(directory),
    wakeLock: { acquireLock: jest.fn(() => jest.fn()) },
    ...otherOverrides,
  };
  return { services, device };
}
