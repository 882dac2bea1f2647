import { toPosition } from "@cropmap/geo";
import { Camera, type CameraStop } from "@rnmapbox/maps";
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import { type CameraRequest, MAX_MAP_ZOOM } from "../../services/map-view.ts";

function createCameraStop({ center, zoom, durationMillis }: CameraRequest): CameraStop {
  return {
    centerCoordinate: toPosition(center),
    zoomLevel: zoom,
    animationDuration: durationMillis,
    animationMode: durationMillis > 0 ? "easeTo" : "none",
  };
}

/** Moves by command: with props, a repeated request would not undo the user's panning. */
export function MapboxCamera({ request }: { request: CameraRequest }): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialStop] = useState(() => createCameraStop(request));

  useEffect(() => {
    cameraRef.current?.setCamera(createCameraStop(request));
  }, [request]);

  return <Camera ref={cameraRef} defaultSettings={initialStop} maxZoomLevel={MAX_MAP_ZOOM} />;
}
