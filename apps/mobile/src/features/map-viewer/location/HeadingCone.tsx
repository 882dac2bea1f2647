import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { useSnapshot } from "valtio";
import { MapAnchor } from "../../../map/MapAnchor.tsx";
import { MAP_COLORS } from "../../../ui/theme.ts";
import type { Viewer } from "../useViewer.ts";

/** A 60° sector that points up, from the edge of the GPS dot to a radius of 44. */
const CONE = (
  <Svg width={88} height={88} viewBox="-44 -44 88 88">
    <Defs>
      <RadialGradient id="heading-cone" cx={0} cy={0} r={44} gradientUnits="userSpaceOnUse">
        <Stop offset={0.3} stopColor={MAP_COLORS.userLocation} stopOpacity={0.9} />
        <Stop offset={1} stopColor={MAP_COLORS.userLocation} stopOpacity={0.1} />
      </RadialGradient>
    </Defs>
    <Path
      d="M-5 -8.7L-22 -38.1A44 44 0 0 1 22 -38.1L5 -8.7A10 10 0 0 0 -5 -8.7Z"
      fill="url(#heading-cone)"
    />
  </Svg>
);

/** A view and not a map layer, so that compass updates never reach the map. */
export function HeadingCone({ viewer }: { viewer: Viewer }): ReactElement | null {
  const { fix, headingDeg } = useSnapshot(viewer.location);
  if (!fix || headingDeg === null) return null;
  return (
    <MapAnchor controller={viewer.controller} position={fix}>
      <View aria-hidden style={[styles.cone, { transform: [{ rotate: `${headingDeg}deg` }] }]}>
        {CONE}
      </View>
    </MapAnchor>
  );
}

const styles = StyleSheet.create({ cone: { pointerEvents: "none" } });
