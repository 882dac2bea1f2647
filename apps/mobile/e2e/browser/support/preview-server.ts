import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { build, preview } from "vite";

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

/** Builds the browser preview and serves it on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(join(tmpdir(), "cropmap-preview-"));
  const config = {
    configFile: join(import.meta.dirname, "../../../dev/preview/vite.config.mts"),
    logLevel: "error" as const,
    build: { outDir: outputDirectory, reportCompressedSize: false },
    preview: { host: "127.0.0.1", port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: new URL(server.resolvedUrls!.local[0]).origin,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
