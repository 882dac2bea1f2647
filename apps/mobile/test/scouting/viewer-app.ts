import type { ProductType } from "@cropmap/contracts/product";
import { act, fireEvent, screen } from "@testing-library/react-native";
import type { DeviceConditions } from "../../dev/simulated-device/simulated-device.ts";
import { createTestApp, getMapProps } from "../support/test-app.tsx";
import { createProductFetch, createSyntheticFlight, storeFlight } from "./synthetic-flight.ts";

/** An app that has synchronized `flights`, which belong to one field. */
export async function createViewerApp(flights = [createSyntheticFlight()]) {
  const app = await createTestApp({ fetch: createProductFetch(flights) });
  for (const flight of flights) await storeFlight(app.database, flight);
  const { field } = flights[0];
  return {
    ...app,
    field,
    openViewer: (productType?: ProductType) =>
      app.openScreen("MapViewer", { fieldId: field.id, productType }),
    setConditions: (changes: Partial<DeviceConditions>) =>
      act(() => app.device.setConditions(changes)),
  };
}

/** Resolves once the layer's data is shown. */
export async function openLayer(productType: ProductType, flight = createSyntheticFlight()) {
  const app = await createViewerApp([flight]);
  await app.openViewer(productType);
  await screen.findByText("Opacity");
  return app;
}

export async function pressRadio(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

export async function listTileUrls() {
  const { sources } = await getMapProps();
  return sources.flatMap((source) => (source.type === "raster" ? source.tileUrlTemplate : []));
}
