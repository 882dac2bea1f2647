import type { Bounds, LatLng } from "@cropmap/geo";
import type { Feature, FeatureCollection, Geometry } from "geojson";

/** An expression of the Mapbox style specification, such as `["get", "color"]`. */
export type MapExpression = readonly [string, ...unknown[]];

type StyleValue<T> = T | MapExpression;

interface LayerStyles {
  fill: { fillColor: StyleValue<string>; fillOpacity: StyleValue<number> };
  line: {
    lineColor: StyleValue<string>;
    lineWidth: StyleValue<number>;
    lineOpacity?: StyleValue<number>;
    lineDasharray?: number[];
  };
  circle: {
    circleColor: StyleValue<string>;
    circleRadius: StyleValue<number>;
    circleOpacity?: StyleValue<number>;
    circleStrokeColor?: StyleValue<string>;
    circleStrokeWidth?: StyleValue<number>;
  };
  /** Bold text centered on a point. Labels may overlap. */
  symbol: {
    textField: StyleValue<string>;
    textColor: StyleValue<string>;
    textSize: StyleValue<number>;
  };
}

/** A layer must keep its set of style properties: unsetting one can crash Mapbox on Android. */
export type MapLayer = {
  [Type in keyof LayerStyles]: {
    id: string;
    type: Type;
    style: LayerStyles[Type];
    filter?: MapExpression;
  };
}[keyof LayerStyles];

export interface ShapeSource {
  type: "shape";
  id: string;
  /** Sent to the map whenever its identity changes, so memoize large shapes. */
  shape: Geometry | Feature | FeatureCollection;
  layers: MapLayer[];
}

/** Only `opacity` may change for a given `id`. */
export interface RasterSource {
  type: "raster";
  id: string;
  tileUrlTemplate: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  opacity: number;
}

export type MapSource = ShapeSource | RasterSource;

export const MAX_MAP_ZOOM = 24;

/** The map is always north-up and unpitched, so a center and a zoom define the view. */
export interface MapCamera {
  center: LatLng;
  zoom: number;
}

export interface CameraRequest extends MapCamera {
  durationMillis: number;
}

export interface MapViewProps {
  /** The map moves whenever this object's identity changes. */
  cameraRequest: CameraRequest;
  /** Drawn over the basemap, first to last. */
  sources: MapSource[];
  /** The `Authorization` header, sent only to URLs that start with `urlPrefix`. */
  tileAuthorization: { urlPrefix: string; header: string };
  /** Position of the basemap's attribution, from the map's bottom-left corner. */
  attributionOffset: { left: number; bottom: number };
  onPress: (position: LatLng) => void;
  /** Called on every frame of a camera movement. */
  onCameraChange: (camera: MapCamera) => void;
}
