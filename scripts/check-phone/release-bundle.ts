import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import {
  getPackageDirectory,
  type Platform,
  runReactNativeCli,
  WORKSPACE_DIRECTORY,
} from "./react-native-cli.ts";

const DEVELOPMENT_PATH_PATTERN =
  /^(apps|packages)\/[^/]+\/(dev|test|e2e)\/|^(test|benchmarks|scripts)\/|\/farm-simulator\//;
const ROOT_COMPONENT_PATH = "apps/mobile/src/app/App.tsx";

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "hermesc/osx-bin/hermesc",
  linux: "hermesc/linux64-bin/hermesc",
  win32: "hermesc/win64-bin/hermesc.exe",
};

/** `modulePaths` are relative to the workspace. */
export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath));
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  return sources.map((source) =>
    path.relative(WORKSPACE_DIRECTORY, source).replaceAll(path.sep, "/"),
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for platform=${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescArguments = ["-emit-binary", "-O", "-w", "-out", bytecodePath, bundlePath];
  execFileSync(path.join(getPackageDirectory("hermes-compiler"), hermescPath), hermescArguments);
  return statSync(bytecodePath).size;
}

export function checkReleaseBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    "bundle",
    `--platform=${platform}`,
    "--dev=false",
    // Gradle and Xcode also leave minification to hermesc.
    "--minify=false",
    "--entry-file=index.js",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const modulePaths = readModulePaths(sourceMapPath);
  // Paths in another format would pass the next check whatever the bundle holds.
  if (!modulePaths.includes(ROOT_COMPONENT_PATH))
    throw new Error(`The ${platform} module list lacks ${ROOT_COMPONENT_PATH}`);
  const developmentPaths = findDevelopmentModules(modulePaths);
  if (developmentPaths.length > 0)
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentPaths.join(", ")}`,
    );

  const megabytes = (compileBytecode(bundlePath) / 1e6).toFixed(1);
  return `${modulePaths.length} modules, none of them development code; ${megabytes} MB of bytecode`;
}
