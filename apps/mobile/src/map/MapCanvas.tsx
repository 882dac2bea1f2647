import type { Bounds, LatLng } from "@cropmap/geo";
import { useIsFocused } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { useTileAuthorization } from "./useTileAuthorization.ts";
import type { MapSource } from "../services/map-view.ts";
import { useServices } from "../services/ServicesContext.ts";
import { MAP_COLORS } from "../ui/theme.ts";
import type { MapController } from "./map-controller.ts";
import type { MapLayout } from "./viewport.ts";

export interface MapContentProps {
  controller: MapController;
  /** Kept in view until the user moves the map. */
  bounds: Bounds;
  sources: MapSource[];
  onMapPress?: (position: LatLng) => void;
}

type MapCanvasProps = PropsWithChildren<MapContentProps & Omit<MapLayout, "width" | "height">>;

const ATTRIBUTION_MARGIN = 8;

/** The injected map view, filling its parent. `children` are `MapAnchor`s and `DragHandle`s. */
export function MapCanvas({
  controller,
  bounds,
  sources,
  onMapPress,
  insets,
  cornerOverlays,
  children,
}: MapCanvasProps): ReactElement {
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  const tileAuthorization = useTileAuthorization();
  const { cameraRequest } = useSnapshot(controller.state);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { bottom, left } = insets;

  useEffect(() => {
    if (width > 0) controller.setLayout({ width, height, insets, cornerOverlays }, bounds);
  }, [controller, width, height, insets, cornerOverlays, bounds]);

  const attributionOffset = useMemo(
    () => ({ left: left + ATTRIBUTION_MARGIN, bottom: bottom + ATTRIBUTION_MARGIN }),
    [left, bottom],
  );

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.canvas]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      {cameraRequest && (
        <MapView
          cameraRequest={cameraRequest}
          sources={sources}
          tileAuthorization={tileAuthorization}
          attributionOffset={attributionOffset}
          onPress={(position) => onMapPress?.(position)}
          onCameraChange={controller.setCamera}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: "hidden", backgroundColor: MAP_COLORS.background },
});
