import type { Field } from "@cropmap/contracts/field";
import {
  type Bounds,
  expandBounds,
  getBounds,
  getBoundsCenter,
  getPolygonBounds,
  isInPolygon,
  type LatLng,
} from "@cropmap/geo";
import { orderBy } from "es-toolkit";
import { proposeBoundary } from "./propose-boundary.ts";

const NEARBY_DISTANCE_M = 100;
/** Above the share of photos that the turns of a flight put on a neighboring field. */
const MIN_INSIDE_RATIO = 0.25;
const MAX_SAMPLE_COUNT = 300;

export interface FieldMatch {
  /** The field that the photos show, if there is one. */
  field: Field | null;
  /** The fields at or beside the photos, most likely first. */
  nearbyFields: Field[];
}

export type MatchFields = (positions: LatLng[]) => FieldMatch;

export function areBoundsNearby(first: Bounds, second: Bounds): boolean {
  const [west, south, east, north] = expandBounds(first, NEARBY_DISTANCE_M);
  return west <= second[2] && east >= second[0] && south <= second[3] && north >= second[1];
}

/** Of the fields that the photos show, `preferredFieldId` wins, then the one with most photos. */
export function createFieldMatcher(fields: Field[], preferredFieldId?: string): MatchFields {
  const entries = fields.map((field) => ({ field, bounds: getPolygonBounds(field.boundary) }));

  return (positions) => {
    const photoBounds = getBounds(positions);
    const outline = proposeBoundary(positions);
    const stride = Math.ceil(positions.length / MAX_SAMPLE_COUNT);
    const samples = positions.filter((_, index) => index % stride === 0);

    const candidates = entries
      .filter(({ bounds }) => areBoundsNearby(photoBounds, bounds))
      .map(({ field, bounds }) => {
        const insideCount = samples.filter((sample) => isInPolygon(sample, field.boundary)).length;
        const isShown =
          insideCount >= MIN_INSIDE_RATIO * samples.length ||
          isInPolygon(getBoundsCenter(bounds), outline);
        const isPreferred = field.id === preferredFieldId;
        return { field, insideCount, isShown, isPreferred, areaHa: field.areaHa };
      });
    const ranked = orderBy(
      candidates,
      ["isShown", "isPreferred", "insideCount", "areaHa"],
      ["desc", "desc", "desc", "asc"],
    );
    return {
      field: ranked[0]?.isShown ? ranked[0].field : null,
      nearbyFields: ranked.map(({ field }) => field),
    };
  };
}
