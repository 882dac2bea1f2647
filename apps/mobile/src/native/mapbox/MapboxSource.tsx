import { TILE_SIZE_PX } from "@cropmap/geo";
import * as Mapbox from "@rnmapbox/maps";
import { type ComponentProps, memo, type ReactElement } from "react";
import type { MapLayer, MapSource, RasterSource, ShapeSource } from "../../services/map-view.ts";
import { FONTS } from "../../ui/theme.ts";

/** Mapbox's default of 18 rounds vertices to about 2 cm, which shows at the highest zooms. */
const MAX_SHAPE_ZOOM = 22;

const LINE_LAYOUT = { lineCap: "round", lineJoin: "round" };
const SYMBOL_LAYOUT = { textFont: [FONTS.bold], textAllowOverlap: true };

type Filter = ComponentProps<typeof Mapbox.FillLayer>["filter"];

/** Not a component, because a source passes its ID only to its direct children. */
function renderLayer({ id, type, style, filter }: MapLayer): ReactElement {
  const props = { id, filter: filter as Filter };
  switch (type) {
    case "fill":
      return <Mapbox.FillLayer key={id} {...props} style={style as Mapbox.FillLayerStyle} />;
    case "circle":
      return <Mapbox.CircleLayer key={id} {...props} style={style as Mapbox.CircleLayerStyle} />;
    case "line": {
      const lineStyle = { ...LINE_LAYOUT, ...style } as Mapbox.LineLayerStyle;
      return <Mapbox.LineLayer key={id} {...props} style={lineStyle} />;
    }
    case "symbol": {
      const symbolStyle = { ...SYMBOL_LAYOUT, ...style } as Mapbox.SymbolLayerStyle;
      return <Mapbox.SymbolLayer key={id} {...props} style={symbolStyle} />;
    }
  }
}

function renderShapeSource({ id, shape, layers }: ShapeSource): ReactElement {
  return (
    <Mapbox.ShapeSource id={id} shape={shape} maxZoomLevel={MAX_SHAPE_ZOOM}>
      {layers.map(renderLayer)}
    </Mapbox.ShapeSource>
  );
}

function renderRasterSource(source: RasterSource): ReactElement {
  return (
    <Mapbox.RasterSource
      id={source.id}
      tileUrlTemplates={[source.tileUrlTemplate]}
      tileSize={TILE_SIZE_PX}
      sourceBounds={source.bounds}
      minZoomLevel={source.minZoom}
      maxZoomLevel={source.maxZoom}
    >
      <Mapbox.RasterLayer id={source.id} style={{ rasterOpacity: source.opacity }} />
    </Mapbox.RasterSource>
  );
}

/** Memoized, because each render of a shape source serializes the whole shape. */
export const MapboxSource = memo(function MapboxSource({ source }: { source: MapSource }) {
  return source.type === "shape" ? renderShapeSource(source) : renderRasterSource(source);
});
