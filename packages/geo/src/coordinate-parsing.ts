import type { LatLng } from "./coordinates.ts";

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE}\s*([NS]?)\s*[,;\s]\s*${ANGLE}\s*([EW]?)\)?$`,
);

/** Replaces the typographic signs that phone keyboards and map apps produce. */
function normalizeText(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"');
}

function parseAngleDeg([
  sign,
  degrees,
  minutes = "0",
  seconds = "0",
  hemisphere,
]: string[]): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === "-" || hemisphere === "S" || hemisphere === "W" ? -magnitude : magnitude;
}

/** Parses "latitude, longitude" in decimal or sexagesimal degrees. Returns null for other text. */
export function parseCoordinates(text: string): LatLng | null {
  const match = COORDINATES_PATTERN.exec(normalizeText(text));
  if (!match) return null;
  const lat = parseAngleDeg(match.slice(1, 6));
  const lng = parseAngleDeg(match.slice(6, 11));
  return Math.abs(lat) <= 85 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
