const { existsSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const { BUNDLE_VARIABLE_NAMES } = require("./bundle-settings.js");

const envPath = path.join(__dirname, ".env");
if (existsSync(envPath)) process.loadEnvFile(envPath);

// Tool caches and the development server's data. Without Watchman, Metro crashes if a directory
// is deleted just as it starts to watch it.
const TRANSIENT_DIRECTORIES = /[\\/](\.data|\.vite|node_modules[\\/]\.cache)\b/;

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [path.resolve(__dirname, "../..")],
  resolver: { blockList: [defaultConfig.resolver.blockList, TRANSIENT_DIRECTORIES] },
  // Metro's cache key does not otherwise cover the values that Babel inlines.
  cacheVersion: BUNDLE_VARIABLE_NAMES.map((name) => process.env[name]).join(),
});
