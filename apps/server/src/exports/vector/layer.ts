import type { MultiPolygon, Point, Polygon, Position } from "geojson";

export type LayerGeometry = Point | Polygon | MultiPolygon;

/** "text", or the count of a numeric column's decimal places. */
type ColumnType = "text" | number;

interface LayerFeature {
  geometry: LayerGeometry;
  properties: Record<string, string | number>;
}

/** Features in WGS 84. Column names are ASCII and have at most 10 characters, as dBASE requires. */
export interface Layer {
  shapeType: "point" | "polygon";
  columns: Record<string, ColumnType>;
  features: LayerFeature[];
}

type Winding = "clockwise" | "counterclockwise";

/** `ring` must be closed. */
function getWinding(ring: Position[]): Winding {
  const [originLng, originLat] = ring[0];
  let doubledArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const [[startLng, startLat], [endLng, endLat]] = [ring[index - 1], ring[index]];
    doubledArea +=
      (startLng - originLng) * (endLat - originLat) - (endLng - originLng) * (startLat - originLat);
  }
  return doubledArea < 0 ? "clockwise" : "counterclockwise";
}

/** Winds a polygon's outer ring as `outerWinding`, and its holes the other way. */
export function orientRings(rings: Position[][], outerWinding: Winding): Position[][] {
  return rings.map((ring, index) => {
    const isOuter = index === 0;
    const hasOuterWinding = getWinding(ring) === outerWinding;
    return hasOuterWinding === isOuter ? ring : ring.toReversed();
  });
}
