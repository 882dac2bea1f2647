import {
  getIndexTileDirectory,
  ORTHOMOSAIC_TILE_DIRECTORY,
} from "@cropmap/contracts/product-files";
import type { LatLng } from "@cropmap/geo";
import { partition } from "es-toolkit";
import { useMemo } from "react";
import {
  createBoundarySource,
  createMarkerLayers,
  NOTE_MARKER_COLOR,
} from "../../../map/layers.ts";
import { createFeatureSource, createPointFeature } from "../../../map/shapes.ts";
import { useColorRamp } from "../../../map/useColorRamp.ts";
import type { MapLayer, MapSource, ShapeSource } from "../../../services/map-view.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";
import { useTileSources } from "../../offline-maps/useTileSources.ts";
import type { Viewer } from "../useViewer.ts";
import { createLayerSources } from "./layer-sources.ts";

const NOTE_LAYERS = createMarkerLayers("notes", {
  color: NOTE_MARKER_COLOR,
  radius: 13,
  text: "!",
  textColor: MAP_COLORS.casing,
});

const TAP_LAYER: MapLayer = {
  id: "tap-circle",
  type: "circle",
  style: {
    circleColor: MAP_COLORS.casing,
    circleOpacity: 0,
    circleRadius: 6,
    circleStrokeColor: MAP_COLORS.label,
    circleStrokeWidth: 3,
  },
};

const TAP_CASING_LAYER: MapLayer = {
  ...TAP_LAYER,
  id: "tap-casing",
  style: { ...TAP_LAYER.style, circleStrokeColor: MAP_COLORS.casing, circleStrokeWidth: 4 },
};

function createPointSource(id: string, positions: LatLng[], layers: MapLayer[]): ShapeSource {
  const features = positions.map((position) => createPointFeature(position));
  return createFeatureSource(id, features, layers);
}

function hasLabels({ layers }: ShapeSource): boolean {
  return layers.some(({ type }) => type === "symbol");
}

/** The orthomosaic lies under every other layer, which the opacity slider reveals. */
export function useViewerSources(viewer: Viewer): MapSource[] {
  const { field, flight, product, layer, notes, opacity, state } = viewer;
  const ramp = useColorRamp();
  const photoSources = useTileSources(field.id, {
    product: flight?.products.find(({ type }) => type === "orthomosaic"),
    tileDirectory: ORTHOMOSAIC_TILE_DIRECTORY,
    opacity: product?.type === "orthomosaic" ? opacity : 1,
  });
  const indexSources = useTileSources(field.id, {
    product: product?.type === "ndvi" ? product : undefined,
    tileDirectory: getIndexTileDirectory(ramp, state.scale),
    opacity,
  });
  const layerSources = useMemo(() => {
    const sources = layer ? createLayerSources(layer, { ramp, opacity }) : [];
    const [markerSources, groundSources] = partition(sources, hasLabels);
    return [...groundSources, createBoundarySource(field.boundary), ...markerSources];
  }, [layer, ramp, opacity, field.boundary]);
  const noteSource = useMemo(() => createPointSource("notes", notes, NOTE_LAYERS), [notes]);
  const tap = state.selection?.type === "point" ? state.selection.position : null;
  const tapSource = useMemo(
    () => createPointSource("tap", tap ? [tap] : [], [TAP_CASING_LAYER, TAP_LAYER]),
    [tap],
  );
  return useMemo(
    () => [photoSources, indexSources, layerSources, noteSource, tapSource].flat(),
    [photoSources, indexSources, layerSources, noteSource, tapSource],
  );
}
