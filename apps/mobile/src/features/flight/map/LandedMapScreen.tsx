import { hasFlightEnded } from "@cropmap/contracts/mission-status";
import Play from "lucide-react-native/icons/play";
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { createBoundarySource, createHomeSource } from "../../../map/layers.ts";
import { useMapController } from "../../../map/map-controller.ts";
import { MapAnchor } from "../../../map/MapAnchor.tsx";
import { MapHeader } from "../../../map/MapHeader.tsx";
import { MapScreen } from "../../../map/MapScreen.tsx";
import { AppText } from "../../../ui/AppText.tsx";
import { Column } from "../../../ui/Stack.tsx";
import { MAP_COLORS, RADIUS } from "../../../ui/theme.ts";
import { useIsLandscape } from "../../../ui/useIsLandscape.ts";
import type { MissionRecord } from "../useMissionRecord.ts";
import {
  createCoverageSource,
  createMissedSource,
  createPlanSource,
  getFlightBounds,
} from "./flight-sources.ts";

interface LandedMapScreenProps extends PropsWithChildren {
  record: MissionRecord;
  title: string;
  message: string;
  footer: ReactNode;
}

/** A map of what has been photographed, what was missed, and where the mission resumes. */
export function LandedMapScreen({
  record,
  title,
  message,
  footer,
  children,
}: LandedMapScreenProps): ReactElement {
  const { mission, missionStatus, progress } = record;
  const { homePoint } = mission.plan;
  const isLandscape = useIsLandscape();
  const controller = useMapController();
  const bounds = useMemo(() => getFlightBounds(mission, homePoint), [mission, homePoint]);
  const sources = useMemo(
    () => [
      createBoundarySource(mission.boundary),
      createPlanSource(mission),
      createCoverageSource(mission, progress),
      createMissedSource(mission, progress),
      createHomeSource(homePoint),
    ],
    [mission, progress, homePoint],
  );
  const resumeMarker = !progress.hasReachedEnd && !hasFlightEnded(missionStatus) && (
    <MapAnchor
      controller={controller}
      position={mission.sequence.getPosition(progress.resumeIndex)}
    >
      <View accessible aria-label="Resume point" style={styles.resumeMarker}>
        <Play size={12} color={MAP_COLORS.selection} fill={MAP_COLORS.selection} />
      </View>
    </MapAnchor>
  );
  return (
    <MapScreen
      controller={controller}
      bounds={bounds}
      sources={sources}
      header={<MapHeader title={mission.fieldName} subtitle={mission.model.name} />}
      overlays={resumeMarker}
      footer={footer}
    >
      <Column gap={2}>
        <AppText role="heading" variant={isLandscape ? "title" : "display"}>
          {title}
        </AppText>
        <AppText variant={isLandscape ? "subtitle" : "body"} color="textSecondary">
          {message}
        </AppText>
      </Column>
      {children}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  resumeMarker: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: MAP_COLORS.label,
    backgroundColor: MAP_COLORS.casing,
  },
});
