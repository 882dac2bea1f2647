import { createLocalProjection, createPolygon, toPosition } from "@cropmap/geo";
import type { Feature, Polygon } from "geojson";
import { createMarkerLayers } from "../../../map/layers.ts";
import { createFeature, createFeatureSource, createPointFeature } from "../../../map/shapes.ts";
import type { LocationFix } from "../../../services/location.ts";
import type { MapExpression, MapLayer, ShapeSource } from "../../../services/map-view.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";
import type { Target } from "../layers/targets.ts";

const CIRCLE_VERTEX_COUNT = 48;

function matchPart(part: "accuracy" | "course" | "target" | "dot"): MapExpression {
  return ["==", ["get", "part"], part];
}

const TARGET_LAYERS = createMarkerLayers("location-target", {
  color: MAP_COLORS.selection,
  radius: ["step", ["get", "rank"], 17, 1000, 20],
  text: ["to-string", ["get", "rank"]],
  textColor: MAP_COLORS.casing,
});

const LOCATION_LAYERS: MapLayer[] = [
  {
    id: "location-accuracy",
    type: "fill",
    filter: matchPart("accuracy"),
    style: { fillColor: MAP_COLORS.userLocation, fillOpacity: 0.2 },
  },
  {
    id: "location-course-casing",
    type: "line",
    filter: matchPart("course"),
    style: { lineColor: MAP_COLORS.casing, lineWidth: 5, lineOpacity: 0.35 },
  },
  {
    id: "location-course",
    type: "line",
    filter: matchPart("course"),
    style: { lineColor: MAP_COLORS.label, lineWidth: 2.5, lineDasharray: [0.6, 2.2] },
  },
  ...TARGET_LAYERS.map((layer) => ({ ...layer, filter: matchPart("target") })),
  {
    id: "location-dot",
    type: "circle",
    filter: matchPart("dot"),
    style: {
      circleColor: MAP_COLORS.userLocation,
      circleRadius: 7,
      circleStrokeColor: MAP_COLORS.label,
      circleStrokeWidth: 3,
    },
  },
];

function createAccuracyCircle(fix: LocationFix): Polygon {
  const { toLatLng } = createLocalProjection(fix);
  const vertices = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return toLatLng({
      eastM: fix.accuracyM * Math.cos(angleRad),
      northM: fix.accuracyM * Math.sin(angleRad),
    });
  });
  return createPolygon(vertices);
}

/** The GPS dot, its accuracy circle and the line to the highlighted `target`. */
export function createLocationSource(fix: LocationFix | null, target: Target | null): ShapeSource {
  const features: Feature[] = [];
  if (target) features.push(createPointFeature(target, { part: "target", rank: target.rank }));
  if (fix) {
    features.push(createPointFeature(fix, { part: "dot" }));
    features.push(createFeature(createAccuracyCircle(fix), { part: "accuracy" }));
  }
  if (fix && target) {
    const coordinates = [fix, target].map(toPosition);
    features.push(createFeature({ type: "LineString", coordinates }, { part: "course" }));
  }
  return createFeatureSource("location", features, LOCATION_LAYERS);
}
