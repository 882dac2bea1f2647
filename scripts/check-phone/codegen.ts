import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import { APP_DIRECTORY, type Platform, runReactNativeCli } from "./react-native-cli.ts";

/** The TurboModules that the app implements on each platform. */
const MODULE_NAMES: Record<Platform, string[]> = {
  android: ["Compass", "DjiSdk", "DocumentTree", "FileTransfer", "UploadService"],
  ios: ["Compass", "FileTransfer"],
};

interface MethodNames {
  declared: string[];
  implemented: string[];
}

function readMatchingFile(directory: string, pattern: string): string {
  const [filePath] = globSync(pattern, { cwd: directory });
  if (!filePath) throw new Error(`No file matches pattern=${pattern} in ${directory}`);
  return readFileSync(path.join(directory, filePath), "utf8");
}

function captureAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function readAndroidMethods(moduleName: string, generatedDirectory: string): MethodNames {
  const spec = readMatchingFile(generatedDirectory, `**/Native${moduleName}Spec.java`);
  const source = readMatchingFile(APP_DIRECTORY, `android/app/src/**/${moduleName}Module.kt`);
  return {
    declared: captureAll(spec, /public abstract \w+ (\w+)\(/g),
    implemented: captureAll(source, /override fun (\w+)\(/g),
  };
}

function readIosMethods(moduleName: string, generatedDirectory: string): MethodNames {
  const header = readMatchingFile(generatedDirectory, "**/DroneCropMappingSpec.h");
  const [protocol] = captureAll(
    header,
    new RegExp(`@protocol Native${moduleName}Spec(.*?)@end`, "gs"),
  );
  const source = readMatchingFile(APP_DIRECTORY, `ios/*/Modules/DCM${moduleName}Module.mm`);
  const methodPattern = /^- \(.*?\)(\w+)/gm;
  return {
    declared: captureAll(protocol, methodPattern),
    implemented: captureAll(source, methodPattern),
  };
}

/** Runs codegen, then compares method names. Only a native compiler can check their types. */
export function checkCodegen(platform: Platform, outputDirectory: string): string {
  const generatedDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeCli([
    "codegen",
    "--path=.",
    `--platform=${platform}`,
    `--outputPath=${generatedDirectory}`,
  ]);

  const readMethods = platform === "android" ? readAndroidMethods : readIosMethods;
  const summaries = MODULE_NAMES[platform].map((moduleName) => {
    const { declared, implemented } = readMethods(moduleName, generatedDirectory);
    const missingNames = declared.filter((name) => !implemented.includes(name));
    if (missingNames.length > 0)
      throw new Error(`${moduleName} on ${platform} does not implement ${missingNames.join(", ")}`);
    return `${moduleName} (${declared.length})`;
  });
  return `every method is implemented in ${summaries.join(", ")}`;
}
