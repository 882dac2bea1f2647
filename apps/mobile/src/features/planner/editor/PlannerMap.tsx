import type { Field } from "@cropmap/contracts/field";
import type { PlannedMission } from "@cropmap/flight-planning";
import { getBounds, getOpenRings, type LatLng } from "@cropmap/geo";
import { clamp } from "es-toolkit";
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DragHandle } from "../../../map/DragHandle.tsx";
import { createBoundarySource, createHomeSource } from "../../../map/layers.ts";
import { useMapController } from "../../../map/map-controller.ts";
import { MapScreen } from "../../../map/MapScreen.tsx";
import { createPlanSources } from "./plan-sources.ts";
import type { HomePoint } from "./useHomePoint.ts";

const COLLAPSED_PANEL_HEIGHT = { min: 196, max: 390 };
/** For the header, the visible map and the footer. */
const RESERVED_HEIGHT = { collapsed: 444, expandedWithinSafeArea: 264 };
const MIN_PANEL_EXPANSION = 48;
/** Larger text wraps the estimates, which would leave no space for the settings. */
const MAX_PINNED_FONT_SCALE = 1.3;

interface PlannerMapProps extends PropsWithChildren {
  boundary: Field["boundary"];
  /** Null while the settings cannot be flown. */
  mission: PlannedMission | null;
  home: HomePoint;
  header: ReactNode;
  estimates: ReactNode;
  footer: ReactNode;
}

/** The expanded sheet leaves enough of the map to show the effect of each setting on the lines. */
function usePanelHeights(): { collapsedPanelHeight: number; expandedPanelHeight: number } {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { min, max } = COLLAPSED_PANEL_HEIGHT;
  const collapsedPanelHeight = clamp(height - RESERVED_HEIGHT.collapsed, min, max);
  const expandedPanelHeight = Math.max(
    height - top - bottom - RESERVED_HEIGHT.expandedWithinSafeArea,
    collapsedPanelHeight + MIN_PANEL_EXPANSION,
  );
  return { collapsedPanelHeight, expandedPanelHeight };
}

/** Holds the drag state of the home marker, so that a drag neither replans nor renders the panel. */
export function PlannerMap({
  boundary,
  mission,
  home,
  estimates,
  children,
  ...screenProps
}: PlannerMapProps): ReactElement {
  const controller = useMapController();
  const panelHeights = usePanelHeights();
  const areEstimatesPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
  const [draggedPosition, setDraggedPosition] = useState<LatLng | null>(null);
  const markerPosition = draggedPosition ?? home.position;
  const hasHomePoint = mission?.plan.homePoint === home.position;

  const planSources = useMemo(
    () => (mission ? createPlanSources(mission, { hasHomePoint }) : []),
    [mission, hasHomePoint],
  );
  const sources = useMemo(
    () => [createBoundarySource(boundary), ...planSources, createHomeSource(markerPosition)],
    [boundary, planSources, markerPosition],
  );
  const bounds = useMemo(
    () => getBounds(getOpenRings(boundary)[0].concat(home.position ?? [])),
    [boundary, home.position],
  );

  function finishDrag(): void {
    if (draggedPosition) home.moveTo(draggedPosition);
    setDraggedPosition(null);
  }

  return (
    <MapScreen
      {...screenProps}
      controller={controller}
      bounds={bounds}
      sources={sources}
      onMapPress={home.position ? undefined : home.moveTo}
      {...panelHeights}
      panelHeader={areEstimatesPinned && estimates}
      overlays={
        markerPosition && (
          <DragHandle
            controller={controller}
            position={markerPosition}
            label="Home point"
            onDrag={setDraggedPosition}
            onDragEnd={finishDrag}
          />
        )
      }
    >
      {!areEstimatesPinned && estimates}
      {children}
    </MapScreen>
  );
}
