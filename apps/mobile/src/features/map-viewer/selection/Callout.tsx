import type { LatLng } from "@cropmap/geo";
import { clamp } from "es-toolkit";
import X from "lucide-react-native/icons/x";
import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type MapController, useViewport } from "../../../map/map-controller.ts";
import {
  isOnScreen,
  overlapsCornerOverlays,
  projectToScreen,
  type ScreenPoint,
  type Viewport,
} from "../../../map/viewport.ts";
import { IconButton } from "../../../ui/IconButton.tsx";
import { FLOATING_SHADOW, RADIUS, useColors } from "../../../ui/theme.ts";

interface CalloutProps extends PropsWithChildren {
  controller: MapController;
  position: LatLng;
  onClose: () => void;
}

interface CalloutCardProps extends Omit<CalloutProps, "position"> {
  point: ScreenPoint;
  viewport: Viewport;
}

const MARKER_CLEARANCE = 20;
const EDGE_MARGIN = 12;
const MAX_WIDTH = 320;
const ARROW_SIZE = 10;

/**
 * A card above `position`, or below it where the header would cover it. The map's controls are
 * hidden while it extends into their row.
 */
export function Callout({ position, ...cardProps }: CalloutProps): ReactElement | null {
  const viewport = useViewport(cardProps.controller);
  if (!viewport) return null;
  const point = projectToScreen(position, viewport);
  if (!isOnScreen(point, viewport) || point.y < viewport.insets.top) return null;
  return <CalloutCard {...cardProps} point={point} viewport={viewport} />;
}

function CalloutCard({
  controller,
  point,
  viewport,
  onClose,
  children,
}: CalloutCardProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const minLeft = viewport.insets.left + EDGE_MARGIN;
  const maxRight = viewport.width - viewport.insets.right - EDGE_MARGIN;
  const heightAbove = point.y - viewport.insets.top;
  const heightBelow = viewport.height - viewport.insets.bottom - point.y;
  const isAbove = heightAbove >= Math.min(MARKER_CLEARANCE + height, heightBelow);
  const translateX = clamp(point.x - width / 2, minLeft, Math.max(minLeft, maxRight - width));
  const translateY = isAbove ? point.y - MARKER_CLEARANCE - height : point.y + MARKER_CLEARANCE;
  const placement = {
    transform: [{ translateX }, { translateY }],
    maxWidth: Math.min(MAX_WIDTH, maxRight - minLeft),
    // The position depends on the size, which the first layout measures.
    opacity: width === 0 ? 0 : 1,
  };
  const arrowPlacement = {
    left: clamp(point.x - translateX, RADIUS.button, width - RADIUS.button) - ARROW_SIZE / 2,
    top: (isAbove ? height : 0) - ARROW_SIZE / 2,
  };
  const overlapsControls = overlapsCornerOverlays(translateY, translateY + height, viewport);

  useEffect(() => {
    controller.setControlsHidden(overlapsControls);
    return () => controller.setControlsHidden(false);
  }, [controller, overlapsControls]);

  return (
    <View
      style={[styles.callout, placement, { backgroundColor: colors.surface }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View style={[styles.arrow, arrowPlacement, { backgroundColor: colors.surface }]} />
      <View style={styles.content}>{children}</View>
      <IconButton variant="plain" icon={X} label="Clear selection" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: "absolute",
    flexDirection: "row",
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
  },
  arrow: {
    position: "absolute",
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    transform: [{ rotate: "45deg" }],
  },
  content: { flexShrink: 1, paddingLeft: 12, paddingVertical: 10 },
});
