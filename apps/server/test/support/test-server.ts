import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createTemporaryDatabase } from "../../dev/databases.ts";
import { startDevServer, type DevServer, type DevServerOptions } from "../../dev/dev-server.ts";

export type TestServer = DevServer;

/** A listening server with its own database and data directory, which `stop` deletes. */
export async function startTestServer(
  options: Partial<Omit<DevServerOptions, "databaseUrl" | "dataDirectory">> = {},
): Promise<TestServer> {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(join(tmpdir(), "cropmap-server-"));
  async function deleteData(): Promise<void> {
    await drop();
    await rm(dataDirectory, { recursive: true, force: true });
  }

  try {
    const server = await startDevServer({
      databaseUrl,
      dataDirectory,
      port: 0,
      hasWorker: false,
      ...options,
      variables: { LOG_LEVEL: "error", ...options.variables },
    });
    return { ...server, stop: () => server.stop().finally(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
