import { createSimulatedBasemap } from "../../dev/simulated-device/simulated-basemap.ts";
import { createSimulatedDevice } from "../../dev/simulated-device/simulated-device.ts";
import { createSimulatedServices } from "../../dev/simulated-device/simulated-services.ts";
import type { SecureStorage } from "../../src/services/secure-storage.ts";
import type { Services } from "../../src/services/services.ts";
import { createNodeFileSystem } from "./node-file-system.ts";
import { createNodeFileTransfer } from "./node-file-transfer.ts";
import { createNodeSqlite } from "./node-sqlite.ts";

interface NodeServiceOptions extends Pick<Services, "serverUrl" | "fetch"> {
  /** Holds the databases and files. It must exist. */
  directory: string;
}

function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    readValue: async (key) => values.get(key) ?? null,
    writeValue: async (key, value) => void values.set(key, value),
    deleteValue: async (key) => void values.delete(key),
  };
}

/** The storage and network of a simulated phone, for tests and benchmarks that run in Node. */
export function createNodeServices({ directory, serverUrl, fetch }: NodeServiceOptions) {
  const device = createSimulatedDevice();
  const fileSystem = createNodeFileSystem(directory);
  const fileTransfer = createNodeFileTransfer({ fileSystem, fetch });
  const services = {
    ...createSimulatedServices(device, { fetch, fileTransfer }),
    serverUrl,
    basemap: createSimulatedBasemap(device, serverUrl),
    fileSystem,
    secureStorage: createMemorySecureStorage(),
    sqlite: createNodeSqlite(directory),
  };
  return { services, device };
}
