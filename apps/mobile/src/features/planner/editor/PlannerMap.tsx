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
import { DragHandle } from "../../../map/DragHandle.tsx";
import { createBoundarySource, createHomeSource } from "../../../map/layers.ts";
import { useMapController } from "../../../map/map-controller.ts";
import { MapScreen } from "../../../map/MapScreen.tsx";
import { createPlanSources } from "./plan-sources.ts";
import type { HomePoint } from "./useHomePoint.ts";

const COLLAPSED_PANEL_HEIGHT = { min: 196, max: 400 };
/** For the header, the visible map and the footer. */
const RESERVED_HEIGHT = 444;

interface PlannerMapProps extends PropsWithChildren {
  boundary: Field["boundary"];
  /** Null while the settings cannot be flown. */
  mission: PlannedMission | null;
  home: HomePoint;
  header: ReactNode;
  footer: ReactNode;
}

/** Holds the drag state of the home marker, so that a drag neither replans nor renders the panel. */
export function PlannerMap({
  boundary,
  mission,
  home,
  ...screenProps
}: PlannerMapProps): ReactElement {
  const controller = useMapController();
  const { height } = useWindowDimensions();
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
      collapsedPanelHeight={clamp(
        height - RESERVED_HEIGHT,
        COLLAPSED_PANEL_HEIGHT.min,
        COLLAPSED_PANEL_HEIGHT.max,
      )}
      overlays={
        markerPosition && (
          <DragHandle
            controller={controller}
            position={markerPosition}
            label="Home point"
            onDragStart={controller.stopAutoFit}
            onDrag={setDraggedPosition}
            onDragEnd={finishDrag}
          />
        )
      }
    />
  );
}
