import { toLatLng } from "@cropmap/geo";
import { addCustomHeader, type MapState, MapView } from "@rnmapbox/maps";
import { escapeRegExp } from "es-toolkit";
import { type ReactElement, useLayoutEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { CameraRequest, MapViewProps } from "../../services/map-view.ts";
import { MAP_STYLE_JSON } from "./map-style.ts";
import { MapboxCamera } from "./MapboxCamera.tsx";
import { MapboxSource } from "./MapboxSource.tsx";
import { SatelliteSource } from "./SatelliteSource.tsx";
import { createSourceKeys } from "./source-keys.ts";

const LOGO_WIDTH = 92;
const ZOOM_TOLERANCE = 0.001;

/** Two quick taps add two corners of a boundary, so no tap gesture zooms. */
const GESTURE_SETTINGS = {
  doubleTapToZoomInEnabled: false,
  doubleTouchToZoomOutEnabled: false,
  quickZoomEnabled: false,
};

type Offset = MapViewProps["attributionOffset"];

/** Mapbox measures from the edges of the view on Android, and from its safe area on iOS. */
function useLogoPosition({ left, bottom }: Offset): Offset {
  const safeArea = useSafeAreaInsets();
  if (Platform.OS !== "ios") return { left, bottom };
  return { left: Math.max(0, left - safeArea.left), bottom: Math.max(0, bottom - safeArea.bottom) };
}

export function MapboxMapView({
  cameraRequest,
  sources,
  tileAuthorization: { urlPrefix, header },
  attributionOffset,
  onPress,
  onCameraChange,
}: MapViewProps): ReactElement {
  const logoPosition = useLogoPosition(attributionOffset);
  const appliedRequestRef = useRef<CameraRequest | null>(null);

  useLayoutEffect(() => {
    // Android matches the whole URL and iOS any part of it. This pattern means the same to both.
    addCustomHeader("Authorization", header, { urlRegexp: `^${escapeRegExp(urlPrefix)}.*$` });
  }, [urlPrefix, header]);

  /** Drops the events that precede a requested jump, which would look like the user's panning. */
  function handleCameraChanged({ properties: { center, zoom }, gestures }: MapState): void {
    const isAnimated = cameraRequest.durationMillis > 0;
    const hasJumped = Math.abs(zoom - cameraRequest.zoom) < ZOOM_TOLERANCE;
    if (isAnimated || hasJumped || gestures.isGestureActive)
      appliedRequestRef.current = cameraRequest;
    if (appliedRequestRef.current === cameraRequest)
      onCameraChange({ center: toLatLng(center), zoom });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={MAP_STYLE_JSON}
      projection="mercator"
      // An Android SurfaceView neither fades nor slides with its screen.
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      compassEnabled={false}
      scaleBarEnabled={false}
      gestureSettings={GESTURE_SETTINGS}
      logoPosition={logoPosition}
      attributionPosition={{ ...logoPosition, left: logoPosition.left + LOGO_WIDTH }}
      onPress={({ geometry }) => onPress(toLatLng(geometry.coordinates))}
      onCameraChanged={handleCameraChanged}
    >
      <MapboxCamera request={cameraRequest} />
      <SatelliteSource />
      {createSourceKeys(sources).map((key, index) => (
        <MapboxSource key={key} source={sources[index]} />
      ))}
    </MapView>
  );
}
