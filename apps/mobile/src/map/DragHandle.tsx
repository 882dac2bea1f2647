import type { LatLng } from "@cropmap/geo";
import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { TOUCH_TARGET } from "../ui/theme.ts";
import type { MapController } from "./map-controller.ts";
import { MapAnchor } from "./MapAnchor.tsx";
import { offsetByPixels, type ScreenPoint } from "./viewport.ts";

interface DragHandleProps {
  controller: MapController;
  position: LatLng;
  /** Read by screen readers. */
  label: string;
  onPress?: () => void;
  onDragStart?: () => void;
  onDrag: (position: LatLng) => void;
  onDragEnd?: () => void;
}

interface Gesture {
  startTouch: ScreenPoint;
  startPosition: LatLng;
  isDragging: boolean;
}

const DRAG_THRESHOLD = 4;

/** A transparent touch target that makes the marker of a map layer draggable. */
export function DragHandle({
  controller,
  position,
  label,
  onPress,
  onDragStart,
  onDrag,
  onDragEnd,
}: DragHandleProps): ReactElement {
  const gestureRef = useRef<Gesture | null>(null);

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const startTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    gestureRef.current = { startTouch, startPosition: position, isDragging: false };
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    const { viewport } = controller.state;
    if (!gesture || !viewport) return;
    const offset = {
      x: nativeEvent.pageX - gesture.startTouch.x,
      y: nativeEvent.pageY - gesture.startTouch.y,
    };
    if (!gesture.isDragging) {
      if (Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
      gesture.isDragging = true;
      controller.stopAutoFit();
      onDragStart?.();
    }
    onDrag(offsetByPixels(gesture.startPosition, offset, viewport.camera.zoom));
  }

  function handleRelease(): void {
    if (gestureRef.current?.isDragging) onDragEnd?.();
    else onPress?.();
  }

  return (
    <MapAnchor controller={controller} position={position}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onPress}
        style={styles.handle}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
        onResponderTerminate={onDragEnd}
      />
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_TARGET.minimum, height: TOUCH_TARGET.minimum },
});
