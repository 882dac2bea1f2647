import type { BatteryRoute, PhotoRange } from "@cropmap/flight-planning";
import { type Bounds, getBounds, type LatLng, toLatLng, toPosition } from "@cropmap/geo";
import { range } from "es-toolkit";
import type { Geometry, Position } from "geojson";
import type { FlightMission } from "../../../drone/flight-mission.ts";
import {
  listConfirmedRanges,
  listMissedRanges,
  type MissionProgress,
} from "../../../drone/mission-progress.ts";
import { createCasedLineLayers } from "../../../map/layers.ts";
import { createShapeSource } from "../../../map/shapes.ts";
import type { MapLayer, ShapeSource } from "../../../services/map-view.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";

function createDotLayer(id: string, circleColor: string, circleStrokeColor: string): MapLayer {
  return {
    id: `${id}-dots`,
    type: "circle",
    style: { circleColor, circleRadius: 4.5, circleStrokeColor, circleStrokeWidth: 1.5 },
  };
}

function createPath(points: LatLng[]): Geometry {
  return {
    type: "MultiLineString",
    coordinates: points.length < 2 ? [] : [points.map(toPosition)],
  };
}

function createPhotoPoints({ sequence }: FlightMission, ranges: PhotoRange[]): Geometry {
  const photoIndices = ranges.flatMap(({ startIndex, endIndex }) => range(startIndex, endIndex));
  return {
    type: "MultiPoint",
    coordinates: photoIndices.map((photoIndex) => toPosition(sequence.getPosition(photoIndex))),
  };
}

function createLineSegments({ plan, sequence }: FlightMission, ranges: PhotoRange[]): Geometry {
  const coordinates = ranges
    .flatMap(sequence.listRuns)
    .map(({ line, lineIndex, startOffset, endOffset }) => {
      const [start, end] = plan.lines[lineIndex].coordinates;
      const interpolatePosition = (offset: number): Position =>
        start.map((value, axis) => value + ((end[axis] - value) * offset) / line.photoCount);
      return [interpolatePosition(startOffset), interpolatePosition(endOffset)];
    });
  return { type: "MultiLineString", coordinates };
}

export function getFlightBounds({ boundary, plan }: FlightMission, homePoint: LatLng): Bounds {
  const positions = [...boundary.coordinates[0], ...plan.lines.flatMap((line) => line.coordinates)];
  return getBounds([...positions.map(toLatLng), homePoint]);
}

/** Every planned sampling stop, or every planned line, dotted. */
export function createPlanSource(mission: FlightMission): ShapeSource {
  const { plan, sequence } = mission;
  if (plan.pattern === "point_sampling") {
    const stops = createPhotoPoints(mission, [{ startIndex: 0, endIndex: sequence.photoCount }]);
    return createShapeSource("plan", stops, [
      createDotLayer("plan", MAP_COLORS.boundary, MAP_COLORS.casing),
    ]);
  }
  return createShapeSource(
    "plan",
    { type: "MultiLineString", coordinates: plan.lines.map((line) => line.coordinates) },
    [
      {
        id: "plan-line",
        type: "line",
        style: {
          lineColor: MAP_COLORS.boundary,
          lineWidth: 1.5,
          lineOpacity: 0.8,
          lineDasharray: [1, 2.5],
        },
      },
    ],
  );
}

/** The route of the current battery. */
export function createRouteSource({ waypoints }: BatteryRoute): ShapeSource {
  return createShapeSource(
    "route",
    createPath(waypoints),
    createCasedLineLayers("route", MAP_COLORS.boundary, 1.25),
  );
}

export function createTrackSource(track: LatLng[]): ShapeSource {
  return createShapeSource(
    "track",
    createPath(track),
    createCasedLineLayers("track", MAP_COLORS.route, 1.5),
  );
}

/** The parts of the plan that have a confirmed photo. */
export function createCoverageSource(
  mission: FlightMission,
  progress: MissionProgress,
): ShapeSource {
  const ranges = listConfirmedRanges(progress);
  return mission.plan.pattern === "mapping"
    ? createShapeSource(
        "coverage",
        createLineSegments(mission, ranges),
        createCasedLineLayers("coverage", MAP_COLORS.route, 4),
      )
    : createShapeSource("coverage", createPhotoPoints(mission, ranges), [
        createDotLayer("coverage", MAP_COLORS.route, MAP_COLORS.casing),
      ]);
}

export function createMissedSource(mission: FlightMission, progress: MissionProgress): ShapeSource {
  return createShapeSource("missed", createPhotoPoints(mission, listMissedRanges(progress)), [
    createDotLayer("missed", MAP_COLORS.alert, MAP_COLORS.label),
  ]);
}
