const { availableParallelism } = require("node:os");

const COMMONJS_PACKAGES = [
  "@babel",
  "@jest",
  "@testing-library",
  "@xmldom",
  "es-toolkit",
  "jest-[^/]+",
  "pretty-format",
  "proj4",
  "proj4js-definitions",
  "react",
  "react-reconciler",
  "semver",
];

module.exports = {
  preset: "@react-native/jest-preset",
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  // Timeouts only end a hung test. Speed is measured by `npm run benchmark`.
  testTimeout: 120_000,
  maxWorkers: Math.min(4, availableParallelism()),
  resolver: "react-native-worklets/jest/resolver.js",
  // The library's own source, which is the entry that Metro uses.
  moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts" },
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["./test/support/setup.ts"],
  transform: { "\\.mjs$": "babel-jest" },
  // Like Metro, transform every dependency, apart from large ones that are already CommonJS.
  transformIgnorePatterns: ["\\.cjs$", `node_modules/(${COMMONJS_PACKAGES.join("|")})/`],
};
