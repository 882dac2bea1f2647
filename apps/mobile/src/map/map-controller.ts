import type { Bounds, LatLng } from "@cropmap/geo";
import { isEqual } from "es-toolkit";
import { useState } from "react";
import { proxy, ref, useSnapshot } from "valtio";
import { type CameraRequest, type MapCamera, MAX_MAP_ZOOM } from "../services/map-view.ts";
import {
  calculateCenteredCamera,
  calculateFittedCamera,
  getVisibleCenter,
  type MapLayout,
  projectToScreen,
  type Viewport,
} from "./viewport.ts";

const ANIMATION_MILLIS = 300;

interface MapState {
  /** Null until the map has been laid out. Changes on every frame of a camera movement. */
  viewport: Viewport | null;
  cameraRequest: CameraRequest | null;
  areControlsHidden: boolean;
}

/** Moves the camera relative to the part of the map that no panel covers. */
export interface MapController {
  state: MapState;
  /** Keeps `bounds` fitted, instead of the screen's own, until the camera is moved from them. */
  fitBounds: (bounds: Bounds) => void;
  centerOn: (position: LatLng, zoom?: number) => void;
  zoomBy: (zoomDelta: number) => void;
  /** Keeps the camera where it is when the layout or the bounds change. */
  stopAutoFit: () => void;
  /** Hides the controls and the scale bar without changing the layout. */
  setControlsHidden: (areHidden: boolean) => void;
  /** Called by `MapCanvas`. Keeps `bounds` fitted until the camera has been moved from them. */
  setLayout: (layout: MapLayout, bounds: Bounds) => void;
  /** Called by `MapCanvas`. */
  setCamera: (camera: MapCamera) => void;
}

function isAtCamera(viewport: Viewport, camera: MapCamera): boolean {
  const { x, y } = projectToScreen(camera.center, viewport);
  const offset = Math.hypot(x - viewport.width / 2, y - viewport.height / 2);
  return offset < 1 && Math.abs(camera.zoom - viewport.camera.zoom) < 0.01;
}

export function createMapController(): MapController {
  const state = proxy<MapState>({ viewport: null, cameraRequest: null, areControlsHidden: false });
  let fittedCamera: MapCamera | null = null;
  let requestedBounds: Bounds | null = null;
  let lastLayoutArguments: [MapLayout, Bounds] | null = null;

  function animateCamera(camera: MapCamera): void {
    state.cameraRequest = ref({ ...camera, durationMillis: ANIMATION_MILLIS });
  }

  function jumpToCamera(layout: MapLayout, camera: MapCamera): void {
    state.viewport = ref({ ...layout, camera });
    state.cameraRequest = ref({ ...camera, durationMillis: 0 });
  }

  function centerOn(position: LatLng, zoom?: number): void {
    const { viewport } = state;
    if (viewport)
      animateCamera(calculateCenteredCamera(position, zoom ?? viewport.camera.zoom, viewport));
  }

  return {
    state,
    centerOn,
    fitBounds(bounds) {
      if (!state.viewport) return;
      requestedBounds = bounds;
      fittedCamera = calculateFittedCamera(bounds, state.viewport);
      animateCamera(fittedCamera);
    },
    zoomBy(zoomDelta) {
      if (!state.viewport) return;
      const zoom = Math.max(0, Math.min(MAX_MAP_ZOOM, state.viewport.camera.zoom + zoomDelta));
      centerOn(getVisibleCenter(state.viewport), zoom);
    },
    stopAutoFit() {
      fittedCamera = null;
    },
    setControlsHidden(areHidden) {
      state.areControlsHidden = areHidden;
    },
    setLayout(layout, bounds) {
      if (isEqual([layout, bounds], lastLayoutArguments)) return;
      lastLayoutArguments = [layout, bounds];
      const { viewport } = state;
      if (!viewport || (fittedCamera && isAtCamera(viewport, fittedCamera))) {
        fittedCamera = calculateFittedCamera(requestedBounds ?? bounds, layout);
        jumpToCamera(layout, fittedCamera);
      } else if (layout.width !== viewport.width || layout.insets.right !== viewport.insets.right) {
        // A rotation moves the panel, which would otherwise cover the visible center.
        const { zoom } = viewport.camera;
        jumpToCamera(layout, calculateCenteredCamera(getVisibleCenter(viewport), zoom, layout));
      } else {
        state.viewport = ref({ ...layout, camera: viewport.camera });
      }
    },
    setCamera(camera) {
      if (state.viewport) state.viewport = ref({ ...state.viewport, camera });
    },
  };
}

export function useMapController(): MapController {
  const [controller] = useState(createMapController);
  return controller;
}

/** Re-renders the caller on every frame of a camera movement, so use it in small components. */
export function useViewport(controller: MapController): Viewport | null {
  return useSnapshot(controller.state).viewport;
}
