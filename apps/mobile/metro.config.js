const { existsSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const { BUNDLE_VARIABLE_NAMES } = require("./bundle-settings.js");

const envPath = path.join(__dirname, ".env");
if (existsSync(envPath)) process.loadEnvFile(envPath);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, "../..")],
  // Metro's cache key does not otherwise cover the values that Babel inlines.
  cacheVersion: BUNDLE_VARIABLE_NAMES.map((name) => process.env[name]).join(),
});
