import type { Field } from "@cropmap/contracts/field";
import type { Product, ProductType } from "@cropmap/contracts/product";
import type { ScoutNote } from "@cropmap/contracts/scout-note";
import { type Bounds, getPolygonBounds } from "@cropmap/geo";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import type { StackParams } from "../../app/routes.ts";
import { type MapController, useMapController } from "../../map/map-controller.ts";
import type { Flight } from "../fields/useFlights.ts";
import { hasMap } from "../offline-maps/offline-store.ts";
import type { LayerData } from "./layers/layer-data.ts";
import { type LayerQueries, useLayerQueries } from "./layers/useLayerQueries.ts";
import { type ScoutLocation, useScoutLocation } from "./location/useScoutLocation.ts";
import { createViewerActions, type ViewerActions } from "./viewer-actions.ts";
import {
  chooseFlight,
  createViewerState,
  findFirstType,
  type ViewerState,
} from "./viewer-state.ts";

export interface ViewerRecords {
  field: Field;
  /** Newest first. */
  flights: Flight[];
  notes: ScoutNote[];
}

export interface ViewerModel extends ViewerRecords {
  state: ViewerState;
  /** Of the field. */
  bounds: Bounds;
  flight: Flight | undefined;
  productType: ProductType;
  /** Undefined where the flight has no product of `productType`. */
  product: Product | undefined;
  layerQueries: LayerQueries;
  /** Undefined until `product` has a map that is loaded. */
  layer: LayerData | undefined;
  opacity: number;
  controller: MapController;
  location: ScoutLocation;
}

export interface Viewer extends ViewerModel {
  actions: ViewerActions;
}

export function useViewer(records: ViewerRecords, params: StackParams["MapViewer"]): Viewer {
  const { field, flights } = records;
  const navigation = useNavigation();
  const [state, setState] = useState(() => createViewerState(params, records));
  const updateState = (changes: Partial<ViewerState>): void =>
    setState((previous) => ({ ...previous, ...changes }));

  const flight = chooseFlight(flights, state.missionId);
  const products = flight?.products ?? [];
  const chosenType = state.productType ?? findFirstType(products.filter(hasMap));
  // Storing both choices keeps a map that becomes ready later from replacing the one on screen.
  if (flight?.missionId !== state.missionId || chosenType !== state.productType) {
    updateState({ missionId: flight?.missionId, productType: chosenType });
  }
  const productType = chosenType ?? findFirstType(products) ?? "orthomosaic";
  const product = products.find(({ type }) => type === productType);
  const layerQueries = useLayerQueries(products);

  const model: ViewerModel = {
    ...records,
    state,
    bounds: useMemo(() => getPolygonBounds(field.boundary), [field.boundary]),
    flight,
    productType,
    product,
    layerQueries,
    layer: layerQueries[productType]?.data,
    opacity: state.opacities[productType],
    controller: useMapController(),
    location: useScoutLocation(),
  };
  const actions = createViewerActions(model, {
    updateState,
    openNoteEditor: (position) =>
      navigation.navigate("NoteEditor", {
        fieldId: field.id,
        productId: product?.id ?? null,
        position,
      }),
  });
  return { ...model, actions };
}
