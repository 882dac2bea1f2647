import { defineConfig } from "vitest/config";

// Vitest instead of Detox's Jest runner, so that the specs can use the server's test support.
export default defineConfig({
  test: {
    setupFiles: ["support/setup.ts"],
    fileParallelism: false,
    testTimeout: 900_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 180_000, interval: 500 } },
  },
});
