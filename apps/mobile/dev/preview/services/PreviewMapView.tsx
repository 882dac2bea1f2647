import {
  addProtocol,
  Map as MapLibreMap,
  type RasterSourceSpecification,
  setWorkerUrl,
} from "maplibre-gl";
import "maplibre-gl/dist/maplibre-gl.css";
import workerUrl from "maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url";
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { type MapViewProps, MAX_MAP_ZOOM } from "../../../src/services/map-view.ts";
import { STORED_FILE_PROTOCOL } from "./file-system.ts";
import { createMapStyle } from "./maplibre-style.ts";
import { readStoredFile } from "./origin-storage.ts";

setWorkerUrl(workerUrl);
addProtocol(STORED_FILE_PROTOCOL, async ({ url }) => {
  const file = await readStoredFile(new URL(url).pathname);
  return { data: await file.arrayBuffer() };
});

function createMap(
  container: HTMLElement,
  basemap: RasterSourceSpecification,
  getProps: () => MapViewProps,
): MapLibreMap {
  const { center, zoom } = getProps().cameraRequest;
  const map = new MapLibreMap({
    container,
    center,
    zoom,
    style: createMapStyle(basemap, []),
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    doubleClickZoom: false,
    attributionControl: false,
    transformRequest(url) {
      const { urlPrefix, header } = getProps().tileAuthorization;
      return url.startsWith(urlPrefix) ? { url, headers: { Authorization: header } } : { url };
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on("click", ({ lngLat }) => getProps().onPress({ lat: lngLat.lat, lng: lngLat.lng }));
  map.on("move", () => {
    const { lat, lng } = map.getCenter();
    getProps().onCameraChange({ center: { lat, lng }, zoom: map.getZoom() });
  });
  // A missing tile is normal: offline, or outside the photographed ground.
  map.on("error", (event) => {
    // MapLibre reports `idle` only after a frame, and draws none for a failed tile.
    if ("tile" in event) map.triggerRepaint();
    else console.error(event.error);
  });
  // Browser tests wait for these attributes, and read the camera to convert positions to pixels.
  map.on("render", () => container.setAttribute("aria-busy", "true"));
  map.on("idle", () => {
    container.dataset.camera = JSON.stringify({ center: map.getCenter(), zoom: map.getZoom() });
    container.setAttribute("aria-busy", "false");
  });
  return map;
}

export function createPreviewMapView(
  basemap: RasterSourceSpecification,
): ComponentType<MapViewProps> {
  return function PreviewMapView(props: MapViewProps): ReactElement {
    const { cameraRequest, sources, attributionOffset } = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const [map, setMap] = useState<MapLibreMap | null>(null);
    const getProps = useEffectEvent(() => props);

    useEffect(() => {
      const newMap = createMap(containerRef.current!, basemap, () => getProps());
      newMap.once("style.load", () => setMap(newMap));
      return () => newMap.remove();
    }, []);

    useEffect(() => {
      map?.setStyle(createMapStyle(basemap, sources));
    }, [map, sources]);

    useEffect(() => {
      const { center, zoom, durationMillis } = cameraRequest;
      map?.easeTo({ center, zoom, duration: durationMillis });
    }, [map, cameraRequest]);

    return (
      <div className="map">
        <div ref={containerRef} className="map-canvas" aria-busy />
        <span className="map-attribution" style={attributionOffset}>
          {basemap.attribution}
        </span>
      </div>
    );
  };
}
