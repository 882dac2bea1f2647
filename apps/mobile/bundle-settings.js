/** The environment variables that Babel writes into the bundle. */
const BUNDLE_VARIABLE_NAMES = ["SERVER_URL", "MAPBOX_ACCESS_TOKEN"];

function validateReleaseSettings({ SERVER_URL = "", MAPBOX_ACCESS_TOKEN = "" }) {
  if (!SERVER_URL.startsWith("https://")) {
    throw new Error(
      `A release needs an https:// SERVER_URL in apps/mobile/.env; got "${SERVER_URL}"`,
    );
  }
  // Anyone can read a token from the app, so a secret token (sk.) must not be bundled.
  if (!MAPBOX_ACCESS_TOKEN.startsWith("pk.")) {
    throw new Error("A release needs a public (pk.) MAPBOX_ACCESS_TOKEN in apps/mobile/.env");
  }
}

module.exports = { BUNDLE_VARIABLE_NAMES, validateReleaseSettings };
