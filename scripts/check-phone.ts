// The checks of the phone app that need neither the Android SDK nor Xcode.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { checkAutolinking } from "./check-phone/autolinking.ts";
import { checkCodegen } from "./check-phone/codegen.ts";
import { PLATFORMS } from "./check-phone/react-native-cli.ts";
import { checkReleaseBundle } from "./check-phone/release-bundle.ts";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "check-phone-"));
try {
  for (const platform of PLATFORMS) {
    console.log(`${platform} autolinking: ${checkAutolinking(platform)}`);
    console.log(`${platform} codegen: ${checkCodegen(platform, outputDirectory)}`);
    console.log(`${platform} release bundle: ${checkReleaseBundle(platform, outputDirectory)}`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
