import type { Geometry } from "geojson";

export function createGeoJson(entries: { name: string; crop?: string; geometry: Geometry }[]) {
  const features = entries.map(({ geometry, ...properties }) => ({
    type: "Feature",
    properties,
    geometry,
  }));
  return JSON.stringify({ type: "FeatureCollection", features });
}
