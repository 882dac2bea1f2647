import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { View } from "react-native";
import type { MapViewProps } from "../../src/services/map-view.ts";
import type { Services } from "../../src/services/services.ts";
import { createNodeServices } from "./node-services.ts";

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
  const { services: nodeServices, device } = createNodeServices({
    directory,
    serverUrl: SERVER_URL,
    fetch,
  });
  const services: Services = {
    ...nodeServices,
    deepLinkPrefixes: [],
    djiSdk: null,
    MapView: FakeMapView,
    authBrowser: { redirectUrl: "dronecropmapping://sso", openAuthSession: async () => null },
    haptics: { playPattern: jest.fn() },
    pickers: {
      pickFile: async () => null,
      pickDirectory: async () => null,
      pickPhoto: async () => null,
    },
    sharing: { shareFiles: jest.fn(async () => {}) },
    wakeLock: { acquireLock: jest.fn(() => jest.fn()) },
    ...otherOverrides,
  };
  return { services, device };
}
