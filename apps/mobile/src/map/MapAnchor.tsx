import type { LatLng } from "@cropmap/geo";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type MapController, useViewport } from "./map-controller.ts";
import { isOnScreen, projectToScreen } from "./viewport.ts";

interface MapAnchorProps extends PropsWithChildren {
  controller: MapController;
  position: LatLng;
  /** The point of the content that lies on `position`. */
  anchor?: "center" | "bottom";
}

const FRAME_SIZE = 280;

/** Shows a view at a map position. For a few labels and callouts; draw markers as map layers. */
export function MapAnchor({
  controller,
  position,
  anchor = "center",
  children,
}: MapAnchorProps): ReactElement | null {
  const viewport = useViewport(controller);
  if (!viewport) return null;
  const point = projectToScreen(position, viewport);
  if (!isOnScreen(point, viewport)) return null;
  return (
    <View style={[styles.frame, styles[anchor], { left: point.x, top: point.y }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    marginLeft: -FRAME_SIZE / 2,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  center: { marginTop: -FRAME_SIZE / 2, justifyContent: "center" },
  bottom: { marginTop: -FRAME_SIZE, justifyContent: "flex-end" },
});
