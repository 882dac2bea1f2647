import { mapValues, round } from "es-toolkit";
import type { FeatureCollection } from "geojson";
import { type Layer, type LayerGeometry, orientRings } from "./layer.ts";

function orientGeometry(geometry: LayerGeometry): LayerGeometry {
  switch (geometry.type) {
    case "Point":
      return geometry;
    case "Polygon":
      return {
        type: "Polygon",
        coordinates: orientRings(geometry.coordinates, "counterclockwise"),
      };
    case "MultiPolygon":
      return {
        type: "MultiPolygon",
        coordinates: geometry.coordinates.map((rings) => orientRings(rings, "counterclockwise")),
      };
  }
}

/** An RFC 7946 feature collection. */
export function encodeGeoJson({ columns, features }: Layer): string {
  const collection: FeatureCollection = {
    type: "FeatureCollection",
    features: features.map(({ geometry, properties }) => ({
      type: "Feature",
      geometry: orientGeometry(geometry),
      properties: mapValues(columns, (type, name) =>
        type === "text" ? properties[name] : round(Number(properties[name]), type),
      ),
    })),
  };
  return JSON.stringify(collection);
}
