import type { IndexScale } from "@cropmap/contracts/index-legend";
import { type ProductType, productTypeSchema } from "@cropmap/contracts/product";
import type { StackParams } from "../../app/routes.ts";
import type { Flight } from "../fields/useFlights.ts";
import { hasMap } from "../offline-maps/offline-store.ts";
import type { Guidance } from "./location/guidance.ts";
import type { Selection } from "./selection/selection.ts";
import type { ViewerRecords } from "./useViewer.ts";

export type SheetName = "flights" | "targets" | "offline" | "evidence";

export interface ViewerState {
  /** Undefined until a flight has been shown. */
  missionId: string | undefined;
  /** Undefined until the user chooses a layer or a map is ready. */
  productType: ProductType | undefined;
  opacities: Record<ProductType, number>;
  scale: IndexScale;
  selection: Selection | null;
  guidance: Guidance | null;
  sheet: SheetName | null;
  /** The next tap on the map opens the note editor. */
  isPlacingNote: boolean;
  /** Incremented to collapse the panel. */
  panelResetKey: number;
}

/** A note opens on the map on which it was written. */
export function createViewerState(
  { missionId, productType, noteId }: StackParams["MapViewer"],
  { flights, notes }: ViewerRecords,
): ViewerState {
  const note = notes.find(({ id }) => id === noteId);
  const noteProduct = flights
    .flatMap((flight) => flight.products)
    .find(({ id }) => id === note?.productId);
  return {
    missionId: missionId ?? noteProduct?.missionId,
    productType: productType ?? noteProduct?.type,
    opacities: { orthomosaic: 1, ndvi: 1, plant_count: 0.9, weeds: 1 },
    scale: "field",
    selection: noteId ? { type: "note", noteId } : null,
    guidance: null,
    sheet: null,
    isPlacingNote: false,
    panelResetKey: 0,
  };
}

/** The requested flight, or else the newest that has a map, or else the newest. */
export function chooseFlight(flights: Flight[], missionId: string | undefined): Flight | undefined {
  return (
    flights.find((flight) => flight.missionId === missionId) ??
    flights.find(({ products }) => products.some(hasMap)) ??
    flights.at(0)
  );
}

/** The first layer of the layer switcher that one of `products` fills. */
export function findFirstType(products: Flight["products"]): ProductType | undefined {
  return productTypeSchema.options.find((type) =>
    products.some((product) => product.type === type),
  );
}
