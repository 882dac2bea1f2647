import { globSync } from "node:fs";
import path from "node:path";
import { type Platform, runReactNativeCli, WORKSPACE_DIRECTORY } from "./react-native-cli.ts";

type PlatformConfigs = Partial<Record<Platform, object | null>>;

interface CliConfig {
  project: PlatformConfigs;
  dependencies: Partial<Record<string, { platforms: PlatformConfigs }>>;
}

/** Includes a library that npm installed only as a peer, which autolinking does not see. */
function listNativeLibraries(): string[] {
  const cwd = path.join(WORKSPACE_DIRECTORY, "node_modules");
  return globSync(["*/*.podspec", "@*/*/*.podspec"], { cwd })
    .map((podspecPath) => path.dirname(podspecPath).replaceAll(path.sep, "/"))
    .filter((packageName) => packageName !== "react-native");
}

export function checkAutolinking(platform: Platform): string {
  const { project, dependencies } = JSON.parse(runReactNativeCli(["config"])) as CliConfig;
  if (!project[platform]) throw new Error(`React Native's CLI finds no ${platform} project`);
  const libraryNames = listNativeLibraries();
  const unlinkedNames = libraryNames.filter((name) => !dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0)
    throw new Error(`Autolinking on ${platform} omits ${unlinkedNames.join(", ")}`);
  return `all ${libraryNames.length} native libraries`;
}
