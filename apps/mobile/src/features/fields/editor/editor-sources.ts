import type { LatLng } from "@cropmap/geo";
import type { Feature } from "geojson";
import { createCasedLineLayers } from "../../../map/layers.ts";
import { createFeature, createFeatureSource, createPointFeature } from "../../../map/shapes.ts";
import type { MapSource } from "../../../services/map-view.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";
import { getDraftPolygon } from "./boundary-draft.ts";
import type { BoundaryHandle } from "./boundary-handles.ts";

const HANDLE_STYLES = {
  selected: { color: MAP_COLORS.selection, radius: 12, strokeWidth: 3 },
  vertex: { color: MAP_COLORS.boundary, radius: 8, strokeWidth: 3 },
  midpoint: { color: MAP_COLORS.boundary, radius: 5, strokeWidth: 0 },
};

const VALID_FILL = { fillColor: MAP_COLORS.selection, fillOpacity: 0.18 };
const INVALID_FILL = { fillColor: MAP_COLORS.alert, fillOpacity: 0.5 };

/** Above this count, full-size handles would hide the boundary. */
const DENSE_HANDLE_COUNT = 80;
const DENSE_HANDLE_SCALE = 0.4;

/** Lines, because the map omits a polygon whose signed area is zero, such as a symmetric crossing. */
function listOutlineFeatures(rings: LatLng[][]): Feature[] {
  const { coordinates } = getDraftPolygon(rings);
  return rings[0].length < 2 ? [] : [createFeature({ type: "MultiLineString", coordinates })];
}

function listInteriorFeatures(rings: LatLng[][]): Feature[] {
  return rings[0].length < 3 ? [] : [createFeature(getDraftPolygon(rings))];
}

function listHandleFeatures(handles: BoundaryHandle[]): Feature[] {
  return handles.map(({ kind, position }) => {
    const { color, radius, strokeWidth } = HANDLE_STYLES[kind];
    const scale =
      handles.length > DENSE_HANDLE_COUNT && kind !== "selected" ? DENSE_HANDLE_SCALE : 1;
    return createPointFeature(position, {
      color,
      radius: radius * scale,
      strokeWidth: strokeWidth * scale,
    });
  });
}

export function createEditorSources(
  rings: LatLng[][],
  handles: BoundaryHandle[],
  { isInvalid }: { isInvalid: boolean },
): MapSource[] {
  return [
    createFeatureSource("draft-interior", listInteriorFeatures(rings), [
      {
        id: "draft-fill",
        type: "fill",
        style: isInvalid ? INVALID_FILL : VALID_FILL,
      },
    ]),
    createFeatureSource(
      "draft-outline",
      listOutlineFeatures(rings),
      createCasedLineLayers("draft", MAP_COLORS.boundary, 2.5),
    ),
    createFeatureSource("handles", listHandleFeatures(handles), [
      {
        id: "handles",
        type: "circle",
        style: {
          circleColor: ["get", "color"],
          circleRadius: ["get", "radius"],
          circleStrokeColor: MAP_COLORS.casing,
          circleStrokeWidth: ["get", "strokeWidth"],
        },
      },
    ]),
  ];
}
