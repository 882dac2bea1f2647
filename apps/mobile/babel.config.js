const { BUNDLE_VARIABLE_NAMES, validateReleaseSettings } = require("./bundle-settings.js");

module.exports = (api) => {
  if (api.env("production")) validateReleaseSettings(process.env);
  return {
    presets: ["module:@react-native/babel-preset"],
    plugins: [
      ["babel-plugin-transform-inline-environment-variables", { include: BUNDLE_VARIABLE_NAMES }],
      // For zod.
      "@babel/plugin-transform-export-namespace-from",
      // Must be last.
      "react-native-worklets/plugin",
    ],
  };
};
