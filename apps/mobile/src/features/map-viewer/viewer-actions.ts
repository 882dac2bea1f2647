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
import type { SheetName, ViewerState } from "./viewer-state.ts";

export interface ViewerActions {
  openSheet: (sheet: SheetName) => void;
  closeSheet: () => void;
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
const MIN_TARGET_MARGIN_M = 10;

export function createViewerActions(
  { state, productType, layer, notes, bounds, controller, location }: ViewerModel,
  { updateState, openNoteEditor }: ViewerEffects,
): ViewerActions {
  const targets = listTargets(layer);
  // A point stays selected, so that its value can be compared between layers and dates.
  const retainedSelection = state.selection?.type === "target" ? null : state.selection;

  /** Also closes the modal sheet and collapses the panel. */
  function updateAndRevealMap(changes: Partial<ViewerState>): void {
    updateState({ ...changes, sheet: null, panelResetKey: state.panelResetKey + 1 });
  }

  function getPositionNearField(): LatLng | null {
    return location.fix && isNearField(location.fix, bounds) ? location.fix : null;
  }

  function fitTarget(target: Target, position: LatLng | null): void {
    const marginM = Math.max(MIN_TARGET_MARGIN_M, Math.sqrt(target.areaM2));
    controller.fitBounds(expandBounds(getBounds([target, position ?? target]), marginM));
  }

  function setGuidance(guidance: Guidance | null): void {
    updateAndRevealMap({ guidance, selection: null });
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
    updateState({ selection: resolveTap({ position, radiusM }, layer, notes) });
  }

  return {
    handleMapPress,
    navigateToNearest,
    openSheet: (sheet) => updateState({ sheet }),
    closeSheet: () => updateState({ sheet: null }),
    showFlight: (missionId) =>
      updateAndRevealMap({ missionId, selection: retainedSelection, guidance: null }),
    showLayer: (type) => updateAndRevealMap({ productType: type, selection: retainedSelection }),
    setOpacity: (opacity) =>
      updateState({ opacities: { ...state.opacities, [productType]: opacity } }),
    setScale: (scale) => updateState({ scale }),
    clearSelection: () => updateState({ selection: null }),
    showTarget(target) {
      updateAndRevealMap({ selection: { type: "target", target } });
      fitTarget(target, null);
    },
    navigateTo: (target) => setGuidance(startGuidance(target, targets)),
    stopGuidance: () => setGuidance(null),
    addNote() {
      const position = getSelectedPosition(state.selection) ?? getPositionNearField();
      if (position) addNoteAt(position);
      else updateAndRevealMap({ isPlacingNote: true, selection: null });
    },
    cancelNotePlacement: () => updateState({ isPlacingNote: false }),
  };
}
