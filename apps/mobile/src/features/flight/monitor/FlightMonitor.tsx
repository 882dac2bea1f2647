import Maximize from "lucide-react-native/icons/maximize";
import { type ReactElement, useMemo } from "react";
import type { LiveFlight } from "../../../drone/live-state.ts";
import { createBoundarySource, createHomeSource } from "../../../map/layers.ts";
import { useMapController } from "../../../map/map-controller.ts";
import { MapScreen } from "../../../map/MapScreen.tsx";
import { IconButton } from "../../../ui/IconButton.tsx";
import { useLiveState } from "../FlightContext.ts";
import { DroneMarker } from "../map/DroneMarker.tsx";
import {
  createCoverageSource,
  createPlanSource,
  createRouteSource,
  createTrackSource,
  getFlightBounds,
} from "../map/flight-sources.ts";
import { BatteryGauge } from "./BatteryGauge.tsx";
import { estimateGroundToGroundSeconds } from "./flight-description.ts";
import { FlightControls } from "./FlightControls.tsx";
import { FlightProgress } from "./FlightProgress.tsx";
import { FlightReadings } from "./FlightReadings.tsx";
import { MonitorHeader } from "./MonitorHeader.tsx";

export function FlightMonitor({
  mission,
  route,
  progress,
  photoIndex,
}: Pick<LiveFlight, "mission" | "route" | "progress" | "photoIndex">): ReactElement {
  const controller = useMapController();
  const track = useLiveState(({ flight }) => flight?.track ?? []);
  const bounds = useMemo(
    () => getFlightBounds(mission, route.homePoint),
    [mission, route.homePoint],
  );
  const planSources = useMemo(
    () => [createBoundarySource(mission.boundary), createPlanSource(mission)],
    [mission],
  );
  const routeSource = useMemo(() => createRouteSource(route), [route]);
  const coverageSource = useMemo(
    () => createCoverageSource(mission, progress),
    [mission, progress],
  );
  const homeSource = useMemo(() => createHomeSource(route.homePoint), [route.homePoint]);
  const sources = useMemo(
    () => [...planSources, routeSource, createTrackSource(track), coverageSource, homeSource],
    [planSources, routeSource, track, coverageSource, homeSource],
  );
  const groundToGroundSeconds = useMemo(
    () => estimateGroundToGroundSeconds({ mission, route, progress }, photoIndex),
    [mission, route, progress, photoIndex],
  );

  return (
    <MapScreen
      controller={controller}
      bounds={bounds}
      sources={sources}
      header={<MonitorHeader />}
      overlays={<DroneMarker controller={controller} plan={mission.plan} />}
      controls={
        <IconButton
          variant="floating"
          icon={Maximize}
          label="Show the whole field"
          onPress={() => controller.fitBounds(bounds)}
        />
      }
      footer={<FlightControls />}
    >
      <FlightProgress progress={progress} groundToGroundSeconds={groundToGroundSeconds} />
      <FlightReadings progress={progress} />
      <BatteryGauge groundToGroundSeconds={groundToGroundSeconds} />
    </MapScreen>
  );
}
