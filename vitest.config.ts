import { availableParallelism } from "node:os";
import { join } from "node:path";
import { defineConfig } from "vitest/config";

// Every test file and child process imports the same modules, so they share compiled code.
process.env.NODE_COMPILE_CACHE ??= join(import.meta.dirname, "node_modules/.cache/node");

// Each worker runs a server, and together they must fit PostgreSQL's default of 100 connections.
const MAX_WORKER_COUNT = 4;

// Node runs the TypeScript itself, as in production; Vite's module runner slows numeric code.
const experimental = { viteModuleRunner: false, nodeLoader: false };

// Timeouts only end a hung test. Speed is measured by `npm run benchmark`.
const timeouts = { testTimeout: 300_000, hookTimeout: 600_000 };

// React Native's tools need the app's package.json without a module type, which Node warns about.
const execArgv = ["--disable-warning=MODULE_TYPELESS_PACKAGE_JSON"];

export default defineConfig({
  test: {
    maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    projects: [
      {
        test: {
          name: "unit",
          include: [
            "packages/*/test/**/*.test.ts",
            "apps/server/test/**/*.test.ts",
            "test/**/*.test.ts",
          ],
          exclude: ["**/*.dataset.test.ts"],
          // Importing the server takes longer than most test files, so a worker imports it once.
          isolate: false,
          experimental,
          execArgv,
          ...timeouts,
        },
      },
      {
        test: {
          name: "acceptance",
          include: ["apps/mobile/e2e/browser/**/*.test.ts"],
          globalSetup: "apps/mobile/e2e/browser/support/global-setup.ts",
          fileParallelism: false,
          ...timeouts,
        },
      },
      {
        test: {
          name: "datasets",
          include: ["{packages,apps}/*/test/**/*.dataset.test.ts", "test/**/*.dataset.test.ts"],
          experimental,
          execArgv,
          ...timeouts,
        },
      },
    ],
  },
});
