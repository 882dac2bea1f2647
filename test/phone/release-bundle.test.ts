import { expect, test } from "vitest";
import { validateReleaseSettings } from "../../apps/mobile/bundle-settings.js";
import { findDevelopmentModules } from "../../scripts/check-phone/release-bundle.ts";

const RELEASE_SETTINGS = { SERVER_URL: "https://maps.example.com", MAPBOX_ACCESS_TOKEN: "pk.test" };

test.each([
  "apps/mobile/dev/drone-simulator/world.ts",
  "apps/mobile/test/support/node-sqlite.ts",
  "packages/geo/test/shapes.ts",
  "packages/farm-simulator/src/index.ts",
  "test/dataset-directory.ts",
])("%s counts as development code", (modulePath) => {
  expect(findDevelopmentModules(["apps/mobile/src/app/App.tsx", modulePath])).toEqual([modulePath]);
});

test("a release accepts an https server and a public token", () => {
  expect(() => validateReleaseSettings(RELEASE_SETTINGS)).not.toThrow();
});

test.each([undefined, "http://maps.example.com"])(
  "a release refuses SERVER_URL=%s",
  (SERVER_URL) => {
    expect(() => validateReleaseSettings({ ...RELEASE_SETTINGS, SERVER_URL })).toThrow(
      "SERVER_URL",
    );
  },
);

test.each([undefined, "sk.secret"])(
  "a release refuses MAPBOX_ACCESS_TOKEN=%s",
  (MAPBOX_ACCESS_TOKEN) => {
    expect(() => validateReleaseSettings({ ...RELEASE_SETTINGS, MAPBOX_ACCESS_TOKEN })).toThrow(
      "MAPBOX_ACCESS_TOKEN",
    );
  },
);
