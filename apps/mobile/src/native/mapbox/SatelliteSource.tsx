import { RasterLayer, RasterSource } from "@rnmapbox/maps";
import type { ReactElement } from "react";

/** The source of Mapbox's Satellite style, from which the offline packs are made. */
export function SatelliteSource(): ReactElement {
  return (
    <RasterSource id="satellite" url="mapbox://mapbox.satellite" tileSize={256}>
      <RasterLayer id="satellite" style={{ rasterOpacity: 1 }} />
    </RasterSource>
  );
}
