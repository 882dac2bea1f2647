import type { Product } from "@cropmap/contracts/product";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { eq } from "drizzle-orm";
import { updateSettings } from "../../src/database/records.ts";
import { products } from "../../src/database/schema/products.ts";
import { getMapProps, pressButton, pressMap } from "../support/test-app.tsx";
import { createSyntheticFlight, SMALL_FIELD } from "./synthetic-flight.ts";
import { FIELD_CENTER, getScatteredPosition, offsetPosition } from "./synthetic-results.ts";
import { createViewerApp, openLayer, pressRadio } from "./viewer-app.ts";

const LARGEST_PATCH = getScatteredPosition(SMALL_FIELD, 0);
const THINNEST_CELL = offsetPosition(FIELD_CENTER, -50, -50);
const SOUTH_OF_PATCH = { ...offsetPosition(LARGEST_PATCH, 0, -30.48), accuracyM: 3 };

async function listTileUrls() {
  const { sources } = await getMapProps();
  return sources.flatMap((source) => (source.type === "raster" ? source.tileUrlTemplate : []));
}

async function getShape(sourceId: string) {
  const source = (await getMapProps()).sources.find(({ id }) => id === sourceId);
  if (source?.type !== "shape") throw new Error(`No shape source has id=${sourceId}`);
  return source.shape;
}

describe("layers", () => {
  test("a tap on NDVI shows the value and its class", async () => {
    await openLayer("ndvi");

    await pressMap(THINNEST_CELL);

    expect(await screen.findByText("0.34")).toBeOnTheScreen();
    expect(screen.getByText("NDVI · low")).toBeOnTheScreen();
  });

  test("a tap outside the data says so", async () => {
    await openLayer("ndvi");
    const center = offsetPosition(FIELD_CENTER, 3000, 0);
    const { onCameraChange } = await getMapProps();
    await act(() => onCameraChange({ center, zoom: 16 }));

    await pressMap(center);

    expect(await screen.findByText("No data here")).toBeOnTheScreen();
  });

  test("the index tiles follow the scale and the color-blind setting", async () => {
    const app = await createViewerApp();
    await updateSettings(app.database, { hasColorBlindPalette: true });
    await app.openViewer("ndvi");

    await pressRadio("Stretch to field");

    expect((await listTileUrls()).at(-1)).toContain("/colors/viridis/field/");
  });

  test("See the plants marks each counted plant of the tapped cell", async () => {
    await openLayer("plant_count");
    await pressMap(THINNEST_CELL);

    await pressButton("See the plants");

    expect(await screen.findByText("18,000 plants/ac")).toBeOnTheScreen();
    expect(await screen.findAllByTestId("plant-mark")).toHaveLength(3);
  });

  test("ground between samples is not called weed-free", async () => {
    await openLayer("weeds", createSyntheticFlight({ layout: "samples", patchCount: 0 }));

    await pressMap(FIELD_CENTER);

    expect(await screen.findByText("Not checked")).toBeOnTheScreen();
    expect(screen.getByText(/^0.6% of the field checked in 4 photos/)).toBeOnTheScreen();
  });

  test("another flight date shows that flight's layer", async () => {
    const newer = createSyntheticFlight();
    const missionValues = { fieldId: newer.field.id, flownAt: "2026-05-21T12:00:00.000Z" };
    const older = createSyntheticFlight({ patchCount: 1 }, missionValues);
    await (await createViewerApp([newer, older])).openViewer("weeds");
    await screen.findByText("30 weeds");

    await pressButton(/North 40.*June/);
    await pressRadio(/May 21/);

    expect(await screen.findByText("10 weeds")).toBeOnTheScreen();
  });

  test("a fix and a change of opacity leave the weed points as they are", async () => {
    const app = await openLayer("weeds");
    const [weeds, dot] = [await getShape("weeds"), await getShape("location")];

    await fireEvent(screen.getByLabelText("Opacity"), "valueChange", 0.5);
    await app.setConditions({ locationFix: SOUTH_OF_PATCH });

    await waitFor(async () => expect(await getShape("location")).not.toBe(dot));
    expect(await getShape("weeds")).toBe(weeds);
  });
});

describe("product states", () => {
  async function openWeeds(values: Partial<Product>) {
    const flight = createSyntheticFlight();
    Object.assign(flight.products.weeds, values);
    const app = await createViewerApp([flight]);
    await app.openViewer("weeds");
    return app;
  }

  test.each<[Partial<Product>, string]>([
    [{ status: "failed", failureReason: "The photos don't overlap." }, "The photos don't overlap."],
    [{ stats: { noResultReason: "no_rows" } }, "No rows found"],
  ])("a product with %j says why it has no map", async (values, expectedText) => {
    await openWeeds(values);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("a product that becomes ready appears without reopening", async () => {
    const { database } = await openWeeds({ status: "queued" });
    await screen.findByText("Weeds: queued");

    await act(async () => {
      await database.update(products).set({ status: "ready" }).where(eq(products.type, "weeds"));
    });

    expect(await screen.findByText("30 weeds")).toBeOnTheScreen();
  });
});

describe("location", () => {
  async function navigateFromSouth() {
    const app = await openLayer("weeds");
    await app.setConditions({ locationFix: SOUTH_OF_PATCH });
    await pressButton("Navigate to weed patch 1");
    return app;
  }

  test("navigation shows the distance, the bearing and the GPS accuracy", async () => {
    await navigateFromSouth();

    expect(await screen.findByText("100 ft N 0°")).toBeOnTheScreen();
    expect(screen.getByText(/GPS within 10 ft/)).toBeOnTheScreen();
  });

  test("a tapped low zone can be navigated to", async () => {
    await openLayer("ndvi");

    await pressMap(getScatteredPosition(SMALL_FIELD, 1));
    await pressButton(/Low zone 2.*Navigate to/);

    expect(await screen.findByText("Low zone 2 of 2")).toBeOnTheScreen();
  });

  test("the arrow points left when the scout faces east of the target", async () => {
    const app = await navigateFromSouth();

    await app.setConditions({ headingDeg: 90 });

    await waitFor(() =>
      expect(screen.getByTestId("course-arrow")).toHaveStyle({ transform: [{ rotate: "270deg" }] }),
    );
  });

  test("arrival vibrates once, although the position leaves the patch and returns", async () => {
    const app = await navigateFromSouth();
    const atPatch = { ...LARGEST_PATCH, accuracyM: 3 };

    for (const locationFix of [atPatch, SOUTH_OF_PATCH, atPatch]) {
      await app.setConditions({ locationFix });
      await screen.findByText(locationFix === atPatch ? "You've arrived" : "100 ft N 0°");
    }

    expect(app.services.haptics.playPattern).toHaveBeenCalledTimes(1);
  });

  test("the next patch is the nearest one, not the next in rank", async () => {
    const app = await navigateFromSouth();
    await app.setConditions({
      locationFix: { ...getScatteredPosition(SMALL_FIELD, 2), accuracyM: 3 },
    });

    await pressButton("Next patch");

    expect(await screen.findByText("Weed patch 3 of 3")).toBeOnTheScreen();
  });

  test.each([
    [null, "Waiting for GPS"],
    [{ ...offsetPosition(FIELD_CENTER, 0, 3319), accuracyM: 3 }, "You're 2 mi from this field"],
  ])("the fix %j shows %s", async (locationFix, expectedText) => {
    const app = await createViewerApp();
    app.device.setConditions({ locationFix });

    await app.openViewer();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("a denied permission is explained", async () => {
    const app = await createViewerApp();
    app.device.setPermission("location", "denied");
    await app.openViewer();

    await pressButton(/Location is off/);

    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });
});

describe("offline", () => {
  async function openPartlySavedMap() {
    const flight = createSyntheticFlight();
    for (const path of flight.files.keys()) {
      if (path.includes("/tiles/16/")) flight.files.delete(path);
    }
    const app = await openLayer("orthomosaic", flight);
    await screen.findByText("Saving interrupted");
    await waitFor(async () =>
      expect((await getMapProps()).sources[0]).toMatchObject({ maxZoom: 15 }),
    );
    return app;
  }

  test("a partly saved map takes its finest zoom from the server", async () => {
    await openPartlySavedMap();

    expect((await getMapProps()).sources[1]).toMatchObject({
      minZoom: 16,
      tileUrlTemplate: expect.stringMatching(/^http:/),
    });
  });

  test("a partly saved map keeps its saved zooms offline", async () => {
    const app = await openPartlySavedMap();

    await app.setConditions({ networkStatus: "offline" });

    expect(await listTileUrls()).toEqual([expect.stringMatching(/^file:/)]);
  });

  test("a layer that was never saved says so offline", async () => {
    const app = await createViewerApp();
    app.device.setConditions({ networkStatus: "offline" });

    await app.openViewer("weeds");

    expect(await screen.findByText("Not saved on this phone")).toBeOnTheScreen();
  });

  test("removed maps are offered again with their size", async () => {
    const app = await createViewerApp();
    await app.openScreen("FieldDetail", { fieldId: app.field.id });

    await pressButton("Saved for offline");
    await pressButton("Remove from this phone");
    await pressButton("Remove");

    expect(await screen.findByText(/^Download \(\d+ [kM]B\)$/)).toBeOnTheScreen();
  });
});
