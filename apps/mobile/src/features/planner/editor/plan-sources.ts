import {
  type BatterySegment,
  createPhotoSequence,
  type PlannedMission,
} from "@cropmap/flight-planning";
import { calculateMetersPerPixel, toPosition } from "@cropmap/geo";
import { range, uniqBy } from "es-toolkit";
import type { Feature, Position } from "geojson";
import { createMarkerLayers } from "../../../map/layers.ts";
import { createFeature, createFeatureSource } from "../../../map/shapes.ts";
import type { MapExpression, ShapeSource } from "../../../services/map-view.ts";
import { MAP_COLORS } from "../../../ui/theme.ts";

/** Beyond these counts the symbols would hide the route. */
const MAX_ANNOTATED_BATTERY_COUNT = 12;
const MAX_DRAWN_SAMPLE_COUNT = 5000;

const BATTERY_COLORS = [MAP_COLORS.route, MAP_COLORS.nextBatteryRoute];

/** The on-screen line spacing from which symbols have their full size. */
const FULL_SIZE_SPACING_PX = 12;

type SizeScale = (fullSizePx: number) => MapExpression;

/** Symbols shrink as the map zooms out, so that dense lines do not merge into a solid area. */
function createSizeScale({ plan, lineSpacingM }: PlannedMission): SizeScale {
  const metersPerPixelAtZoom0 = calculateMetersPerPixel(plan.homePoint.lat, 0);
  const zoom = Math.log2((FULL_SIZE_SPACING_PX * metersPerPixelAtZoom0) / lineSpacingM);
  return (fullSizePx) => [
    "interpolate",
    ["exponential", 2],
    ["zoom"],
    zoom - 7,
    fullSizePx / 100,
    zoom - 3,
    fullSizePx / 5,
    zoom,
    fullSizePx,
  ];
}

/** One feature per color, because thousands of features are slow to send to the map. */
function groupByBatteryColor(
  segments: BatterySegment[],
  listLines: (segment: BatterySegment) => Position[][],
): Feature[] {
  return BATTERY_COLORS.map((color, colorIndex) => {
    const coordinates = segments
      .filter((_, index) => index % BATTERY_COLORS.length === colorIndex)
      .flatMap(listLines);
    return createFeature({ type: "MultiLineString", coordinates }, { color });
  });
}

function createLineSource(
  id: string,
  features: Feature[],
  widthPx: number,
  scaleSize: SizeScale,
): ShapeSource {
  return createFeatureSource(id, features, [
    {
      id: `${id}-casing`,
      type: "line",
      style: { lineColor: MAP_COLORS.casing, lineWidth: scaleSize(widthPx + 2), lineOpacity: 0.55 },
    },
    {
      id: `${id}-line`,
      type: "line",
      style: { lineColor: ["get", "color"], lineWidth: scaleSize(widthPx) },
    },
  ]);
}

function createRunSource({ segments, plan }: PlannedMission, scaleSize: SizeScale): ShapeSource {
  const listRuns = (
    { runs }: BatterySegment,
    { isOutOfRange }: { isOutOfRange: boolean },
  ): Position[][] =>
    runs.filter((run) => run.isOutOfRange === isOutOfRange).map((run) => [run.entry, run.exit]);
  const inRange = groupByBatteryColor(segments, (segment) =>
    listRuns(segment, { isOutOfRange: false }),
  );
  const outOfRange = createFeature(
    {
      type: "MultiLineString",
      coordinates: segments.flatMap((segment) => listRuns(segment, { isOutOfRange: true })),
    },
    { color: MAP_COLORS.alert },
  );
  return createLineSource(
    "plan-runs",
    [...inRange, outOfRange],
    plan.pattern === "mapping" ? 2.5 : 1.2,
    scaleSize,
  );
}

function createTurnSource({ segments }: PlannedMission, scaleSize: SizeScale): ShapeSource {
  const features = groupByBatteryColor(segments, ({ runs }) =>
    runs.slice(1).map((run, index) => [runs[index].exit, run.entry]),
  );
  return createLineSource("plan-turns", features, 1.2, scaleSize);
}

function createTransitSource(segments: BatterySegment[], home: Position): ShapeSource {
  const endpoints = segments
    .filter((segment) => !segment.needsNewHome)
    .flatMap(({ runs }) => [runs[0].entry, runs[runs.length - 1].exit]);
  // A battery usually starts where the previous one ended.
  const coordinates = uniqBy(endpoints, String).map((endpoint) => [home, endpoint]);
  return createFeatureSource(
    "plan-transits",
    [createFeature({ type: "MultiLineString", coordinates })],
    [
      {
        id: "plan-transits-casing",
        type: "line",
        style: { lineColor: MAP_COLORS.casing, lineWidth: 3, lineOpacity: 0.35 },
      },
      {
        id: "plan-transits-line",
        type: "line",
        style: { lineColor: MAP_COLORS.label, lineWidth: 1.5, lineDasharray: [1, 2.5] },
      },
    ],
  );
}

function createSampleSource({ plan }: PlannedMission, scaleSize: SizeScale): ShapeSource {
  const isDrawn = plan.pattern === "point_sampling" && plan.estPhotos <= MAX_DRAWN_SAMPLE_COUNT;
  const coordinates = isDrawn
    ? range(plan.estPhotos).map(createPhotoSequence(plan).getPosition).map(toPosition)
    : [];
  const style = {
    circleColor: MAP_COLORS.label,
    circleRadius: scaleSize(3.5),
    circleStrokeColor: MAP_COLORS.casing,
    circleStrokeWidth: scaleSize(1),
  };
  return createFeatureSource(
    "plan-samples",
    [createFeature({ type: "MultiPoint", coordinates })],
    [{ id: "plan-samples-circle", type: "circle", style }],
  );
}

/** Numbers the point where each battery starts its photos. */
function createBatteryStartSource(segments: BatterySegment[]): ShapeSource {
  const features = segments.map(({ runs }, index) =>
    createFeature(
      { type: "Point", coordinates: runs[0].entry },
      { label: String(index + 1), color: BATTERY_COLORS[index % BATTERY_COLORS.length] },
    ),
  );
  const layers = createMarkerLayers("plan-batteries", {
    color: ["get", "color"],
    radius: 9,
    text: ["get", "label"],
    textColor: MAP_COLORS.casing,
  });
  return createFeatureSource("plan-batteries", features, layers);
}

/** Without `hasHomePoint`, the plan's home is provisional and the trips to it are not drawn. */
export function createPlanSources(
  mission: PlannedMission,
  { hasHomePoint }: { hasHomePoint: boolean },
): ShapeSource[] {
  const { segments, plan } = mission;
  const scaleSize = createSizeScale(mission);
  const annotated = segments.length > MAX_ANNOTATED_BATTERY_COUNT ? segments.slice(0, 1) : segments;
  return [
    createTurnSource(mission, scaleSize),
    createRunSource(mission, scaleSize),
    createSampleSource(mission, scaleSize),
    createTransitSource(hasHomePoint ? annotated : [], toPosition(plan.homePoint)),
    createBatteryStartSource(hasHomePoint ? annotated : []),
  ];
}
