import { existsSync, globSync, readFileSync } from "node:fs";
import path from "node:path";
import { APP_SSO_REDIRECT_URL } from "@cropmap/contracts/auth";
import { expect, test } from "vitest";
import { APP_DIRECTORY } from "../../scripts/check-phone/react-native-cli.ts";

const INFO_PLIST_PATH = "ios/DroneCropMapping/Info.plist";
const XCODE_PROJECT_PATH = "ios/DroneCropMapping.xcodeproj/project.pbxproj";
const [DEEP_LINK_SCHEME] = APP_SSO_REDIRECT_URL.split("://");

function readAppFile(filePath: string) {
  return readFileSync(path.join(APP_DIRECTORY, filePath), "utf8");
}

function capturePaths(filePath: string, pattern: RegExp) {
  return [...readAppFile(filePath).matchAll(pattern)].map((match) => match[1]);
}

function findMissingPaths(directory: string, paths: string[]) {
  return paths.filter((filePath) => !existsSync(path.join(APP_DIRECTORY, directory, filePath)));
}

function listFileNames(pattern: string) {
  return globSync(pattern, { cwd: APP_DIRECTORY }).map((filePath) => path.basename(filePath));
}

test.each(["android/settings.gradle", "android/app/build.gradle"])(
  "every hoisted package path in %s exists",
  (gradlePath) => {
    const paths = capturePaths(gradlePath, /"([./]+node_modules\/[^"]+)"/g);

    expect(paths).not.toEqual([]);
    expect(findMissingPaths(path.dirname(gradlePath), paths)).toEqual([]);
  },
);

test("every app file that the Xcode project references exists", () => {
  const paths = capturePaths(XCODE_PROJECT_PATH, /path = ((?:DroneCropMapping|\.\.)\/[^;]+);/g);

  expect(paths).not.toEqual([]);
  expect(findMissingPaths("ios", paths)).toEqual([]);
});

test("the Xcode project compiles every iOS source file", () => {
  const compiledNames = capturePaths(XCODE_PROJECT_PATH, /\/\* (\S+) in Sources \*\/,/g);

  expect(compiledNames.sort()).toEqual(
    listFileNames("ios/DroneCropMapping/**/*.{swift,m,mm}").sort(),
  );
});

test("Info.plist registers every bundled font", () => {
  const registeredNames = capturePaths(INFO_PLIST_PATH, /<string>fonts\/(.+?)<\/string>/g);

  expect(registeredNames.sort()).toEqual(listFileNames("assets/fonts/*.ttf").sort());
});

test("Android registers the deep link scheme", () => {
  expect(readAppFile("android/app/src/main/AndroidManifest.xml")).toContain(
    `<data android:scheme="${DEEP_LINK_SCHEME}" />`,
  );
});

test("iOS registers the deep link scheme", () => {
  expect(readAppFile(INFO_PLIST_PATH)).toContain(`<string>${DEEP_LINK_SCHEME}</string>`);
});
