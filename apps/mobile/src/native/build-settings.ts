// Babel replaces these variables at bundle time, and requires both in a release bundle.
declare const process: { env: { SERVER_URL?: string; MAPBOX_ACCESS_TOKEN?: string } };

export const SERVER_URL = (process.env.SERVER_URL || "http://127.0.0.1:3000").replace(/\/+$/, "");

/** Mapbox refuses the default with status 401, which the app shows as "Map unavailable". */
export const MAPBOX_ACCESS_TOKEN = process.env.MAPBOX_ACCESS_TOKEN || "pk.unset";
