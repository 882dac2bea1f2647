import type { IndexScale } from "@cropmap/contracts/index-legend";
import type { ProductType } from "@cropmap/contracts/product";
import { calculateMetersPerPixel, expandBounds, getBounds, type LatLng } from "@cropmap/geo";
import { listTargets } from "./layers/layer-data.ts";
import type { Target } from "./layers/targets.ts";
import {
  advanceGuidance,
  chooseTarget,
  type Guidance,
  isNearField,
  startGuidance,
} from "./location/guidance.ts";
import { getSelectedPosition, resolveTap } from "./selection/selection.ts";
import type { ViewerModel } from "./useViewer.ts";
import type { ViewerState } from "./viewer-state.ts";

export interface ViewerActions {
  showFlight: (missionId: string) => void;
  showLayer: (productType: ProductType) => void;
  setOpacity: (opacity: number) => void;
  setScale: (scale: IndexScale) => void;
  handleMapPress: (position: LatLng) => void;
  clearSelection: () => void;
  showTarget: (target: Target) => void;
  navigateTo: (target: Target) => void;
  navigateToNearest: () => void;
  stopGuidance: () => void;
  /** At the selected position, or else the scout's. Without either it asks for a tap. */
  addNote: () => void;
  cancelNotePlacement: () => void;
}

interface ViewerEffects {
  updateState: (changes: Partial<ViewerState>) => void;
  openNoteEditor: (position: LatLng) => void;
}

const TAP_RADIUS_DP = 22;
const CLUSTER_ZOOM_STEP = 2;
const MIN_TARGET_MARGIN_M = 10;

export function createViewerActions(
  { state, productType, layer, notes, bounds, controller, location }: ViewerModel,
  { updateState, openNoteEditor }: ViewerEffects,
): ViewerActions {
  const targets = listTargets(layer);
  const panelResetKey = state.panelResetKey + 1;
  // A point stays selected, so that its value can be compared between layers and dates.
  const lastingSelection = state.selection?.type === "target" ? null : state.selection;

  function getPositionNearField(): LatLng | null {
    return location.fix && isNearField(location.fix, bounds) ? location.fix : null;
  }

  function fitTarget(target: Target, position: LatLng | null): void {
    const marginM = Math.max(MIN_TARGET_MARGIN_M, Math.sqrt(target.areaM2));
    controller.stopAutoFit();
    controller.fitBounds(expandBounds(getBounds([target, position ?? target]), marginM));
  }

  function setGuidance(guidance: Guidance | null): void {
    updateState({ guidance, selection: null, panelResetKey });
    if (guidance) fitTarget(guidance.target, getPositionNearField());
  }

  function navigateToNearest(): void {
    const position = getPositionNearField();
    if (state.guidance) return setGuidance(advanceGuidance(state.guidance, position));
    const target = chooseTarget(targets, position);
    setGuidance(target && startGuidance(target, targets));
  }

  function addNoteAt({ lat, lng }: LatLng): void {
    updateState({ selection: null, isPlacingNote: false });
    openNoteEditor({ lat, lng });
  }

  function handleMapPress(position: LatLng): void {
    if (state.isPlacingNote) return addNoteAt(position);
    const zoom = controller.state.viewport?.camera.zoom;
    if (zoom === undefined) return;
    const radiusM = TAP_RADIUS_DP * calculateMetersPerPixel(position.lat, zoom);
    const result = resolveTap({ position, radiusM }, layer, notes);
    if (result.type === "cluster") controller.centerOn(position, zoom + CLUSTER_ZOOM_STEP);
    else updateState({ selection: result });
  }

  return {
    handleMapPress,
    navigateToNearest,
    showFlight: (missionId) =>
      updateState({ missionId, selection: lastingSelection, guidance: null }),
    showLayer: (type) => updateState({ productType: type, selection: lastingSelection }),
    setOpacity: (opacity) =>
      updateState({ opacities: { ...state.opacities, [productType]: opacity } }),
    setScale: (scale) => updateState({ scale }),
    clearSelection: () => updateState({ selection: null }),
    showTarget(target) {
      updateState({ selection: { type: "target", target }, panelResetKey });
      fitTarget(target, null);
    },
    navigateTo: (target) => setGuidance(startGuidance(target, targets)),
    stopGuidance: () => setGuidance(null),
    addNote() {
      const position = getSelectedPosition(state.selection) ?? getPositionNearField();
      if (position) addNoteAt(position);
      else updateState({ isPlacingNote: true, selection: null, panelResetKey });
    },
    cancelNotePlacement: () => updateState({ isPlacingNote: false }),
  };
}
