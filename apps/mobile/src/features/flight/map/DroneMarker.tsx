import type { MissionPlan } from "@cropmap/contracts/mission-plan";
import { calculateFootprint, getPlanCamera } from "@cropmap/flight-planning";
import { calculateMetersPerPixel, type LatLng } from "@cropmap/geo";
import Navigation2 from "lucide-react-native/icons/navigation-2";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { STATUS_INTERVAL_MILLIS } from "../../../drone/drone-status.ts";
import { getRotationDeg } from "../../../drone/vector.ts";
import { type MapController, useViewport } from "../../../map/map-controller.ts";
import { projectToScreen, type Viewport } from "../../../map/viewport.ts";
import { FLOATING_SHADOW, MAP_COLORS, RADIUS } from "../../../ui/theme.ts";
import { useLiveState } from "../FlightContext.ts";

const MARKER_SIZE = 32;
const SAMPLE_TIMING = { duration: STATUS_INTERVAL_MILLIS, easing: Easing.linear };

interface MarkerProps {
  plan: MissionPlan;
  viewport: Viewport;
  position: LatLng;
  headingDeg: number;
  isTakingPhotos: boolean;
}

function InterpolatedMarker({
  plan,
  viewport,
  position,
  headingDeg,
  isTakingPhotos,
}: MarkerProps): ReactElement {
  const { x, y } = projectToScreen(position, viewport);
  const pose = useSharedValue({ x, y, rotationDeg: headingDeg });
  const previous = useRef({ viewport, rotationDeg: headingDeg });

  useEffect(() => {
    const rotationDeg =
      previous.current.rotationDeg + getRotationDeg(previous.current.rotationDeg, headingDeg);
    const target = { x, y, rotationDeg };
    // While the map moves, the marker must stay on it without lag.
    pose.set(previous.current.viewport === viewport ? withTiming(target, SAMPLE_TIMING) : target);
    previous.current = { viewport, rotationDeg };
  }, [x, y, headingDeg, viewport, pose]);

  const poseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pose.value.x },
      { translateY: pose.value.y },
      { rotate: `${pose.value.rotationDeg}deg` },
    ],
  }));
  const { widthM, heightM } = calculateFootprint(getPlanCamera(plan), plan.altitudeM);
  const metersPerPixel = calculateMetersPerPixel(position.lat, viewport.camera.zoom);
  return (
    <Animated.View accessible aria-label="Drone position" style={[styles.marker, poseStyle]}>
      {isTakingPhotos && (
        <View
          style={[
            styles.footprint,
            { width: widthM / metersPerPixel, height: heightM / metersPerPixel },
          ]}
        />
      )}
      <View style={styles.disc}>
        <Navigation2 size={18} color={MAP_COLORS.casing} fill={MAP_COLORS.casing} />
      </View>
    </Animated.View>
  );
}

/** The drone and its camera's footprint, moving smoothly between telemetry samples. */
export function DroneMarker({
  controller,
  plan,
}: {
  controller: MapController;
  plan: MissionPlan;
}): ReactElement | null {
  const viewport = useViewport(controller);
  const drone = useLiveState(({ status, flight }) => {
    if (!status?.position) return null;
    const isTakingPhotos =
      flight?.state.phase === "on_route" &&
      flight.photoIndex !== null &&
      !flight.state.hasFinishedRoute;
    return { position: status.position, headingDeg: status.headingDeg, isTakingPhotos };
  });
  return viewport && drone && <InterpolatedMarker {...drone} plan={plan} viewport={viewport} />;
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  footprint: { position: "absolute", opacity: 0.3, backgroundColor: MAP_COLORS.route },
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: MAP_COLORS.label,
    boxShadow: FLOATING_SHADOW,
  },
});
