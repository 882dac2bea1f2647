import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

export const PLATFORMS = ["android", "ios"] as const;
export type Platform = (typeof PLATFORMS)[number];

export const WORKSPACE_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const APP_DIRECTORY = path.join(WORKSPACE_DIRECTORY, "apps/mobile");

/** A release bundle requires these. The checked bundles are never run. */
const BUNDLE_SETTINGS = { SERVER_URL: "https://server.invalid", MAPBOX_ACCESS_TOKEN: "pk.invalid" };

export function getPackageDirectory(packageName: string): string {
  const { resolve } = createRequire(path.join(APP_DIRECTORY, "package.json"));
  return path.dirname(resolve(`${packageName}/package.json`));
}

/** Returns the standard output. Throws on a nonzero exit code. */
export function runReactNativeCli(cliArguments: string[]): string {
  const cliPath = path.join(getPackageDirectory("react-native"), "cli.js");
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...BUNDLE_SETTINGS },
    encoding: "utf8",
  });
}
