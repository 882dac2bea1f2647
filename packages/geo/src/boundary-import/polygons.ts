import type { Polygon, Position } from "geojson";
import proj4 from "proj4";
import { z } from "zod";
import { BoundaryFileError, type SourceLayer } from "./source-layer.ts";

type Rings = Position[][];
export type Reprojection = (position: Position) => Position;

const ringSchema = z.array(z.array(z.number()).min(2));

const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("LineString"), coordinates: ringSchema.min(2) }),
  z.object({ type: z.literal("Polygon"), coordinates: z.array(ringSchema) }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(z.array(ringSchema)) }),
  z.object({ type: z.literal("GeometryCollection"), geometries: z.array(z.unknown()) }),
]);

function isSamePosition(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

function isClosed(ring: Position[]): boolean {
  return ring.length === 0 || isSamePosition(ring[0], ring[ring.length - 1]);
}

/** The polygons and closed lines of `geometry`. Empty for any other or malformed geometry. */
export function listPolygonParts(geometry: unknown): Rings[] {
  const { data } = geometrySchema.safeParse(geometry);
  switch (data?.type) {
    case "LineString":
      return isClosed(data.coordinates) ? [[data.coordinates]] : [];
    case "Polygon":
      return [data.coordinates];
    case "MultiPolygon":
      return data.coordinates;
    case "GeometryCollection":
      return data.geometries.flatMap(listPolygonParts);
    default:
      return [];
  }
}

/** Converts the layer's positions to WGS 84 and drops their heights. */
export function createReprojection({ projection, fileName }: SourceLayer): Reprojection {
  if (projection === null) return ([lng, lat]) => [lng, lat];
  try {
    const converter = proj4(projection, "WGS84");
    return ([x, y]) => converter.forward([x, y]);
  } catch {
    throw new BoundaryFileError(
      `The coordinate system of ${fileName} isn't supported. Export the file as WGS 84.`,
    );
  }
}

/** Closes each ring and removes repeated vertices. */
export function normalizePolygon(rings: Rings, reproject: Reprojection): Polygon {
  const coordinates = rings.map((ring) => {
    const distinct = ring.filter(
      (position, index) => index === 0 || !isSamePosition(position, ring[index - 1]),
    );
    return (isClosed(distinct) ? distinct : [...distinct, distinct[0]]).map(reproject);
  });
  return { type: "Polygon", coordinates };
}
