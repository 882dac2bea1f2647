import type { Product } from "@cropmap/contracts/product";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { eq } from "drizzle-orm";
import { Dimensions, StyleSheet } from "react-native";
import { updateSettings } from "../../src/database/records.ts";
import { products } from "../../src/database/schema/products.ts";
import { getMapProps, pressButton, pressMap } from "../support/test-app.tsx";
import { createSyntheticFlight, SMALL_FIELD } from "./synthetic-flight.ts";
import { FIELD_CENTER, getScatteredPosition, offsetPosition } from "./synthetic-results.ts";
import { createViewerApp, listTileUrls, openLayer, pressRadio } from "./viewer-app.ts";

const THINNEST_CELL = offsetPosition(FIELD_CENTER, -50, -50);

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

  test("the tapped value has its color at that value of the legend", async () => {
    const getColor = ({ props }) => StyleSheet.flatten(props.style).backgroundColor;
    await openLayer("ndvi");
    await pressRadio("Fixed scale");

    await pressMap(THINNEST_CELL);

    // The legend spans 0 to 1.
    const legendColors = screen.getByTestId("legend-colors").children.map(getColor);
    expect(getColor(await screen.findByTestId("reading-color"))).toBe(
      legendColors[Math.floor(0.34 * legendColors.length)],
    );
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

    await pressRadio("Fixed scale");

    expect((await listTileUrls()).at(-1)).toContain("/colors/viridis/fixed/");
  });

  test("the index opens stretched to the field", async () => {
    await openLayer("ndvi");

    expect((await listTileUrls()).at(-1)).toContain("/colors/red-yellow-green/field/");
  });

  test("a tap on the plant count shows plants per acre", async () => {
    await openLayer("plant_count");

    await pressMap(THINNEST_CELL);

    expect(await screen.findByText("18,000")).toBeOnTheScreen();
    expect(screen.getByText("plants/ac")).toBeOnTheScreen();
  });

  test("a weed map without weeds says so", async () => {
    const app = await createViewerApp([createSyntheticFlight({ patchCount: 0 })]);

    await app.openViewer("weeds");

    expect(await screen.findByText("No weeds found")).toBeOnTheScreen();
  });

  test("a weed map from unmatched photos is marked approximate", async () => {
    const flight = createSyntheticFlight();
    flight.products.weeds.stats.quality = { approximatePct: 100 };

    await openLayer("weeds", flight);

    expect(screen.getByText("Positions are approximate")).toBeOnTheScreen();
  });

  test("the list of 2,000 patches mounts only its first rows", async () => {
    await openLayer("weeds", createSyntheticFlight({ patchCount: 2000 }));

    await pressButton("Show all 2,000");

    expect(screen.getByText("Weed patch 6")).toBeOnTheScreen();
    expect(screen.queryByText("Weed patch 100")).toBeNull();
  });

  test("See the plants marks each counted plant of the tapped cell", async () => {
    await openLayer("plant_count");
    await pressMap(THINNEST_CELL);

    await pressButton("See the plants");

    expect(await screen.findByText("18,000 plants/ac")).toBeOnTheScreen();
    expect(await screen.findAllByTestId("plant-mark")).toHaveLength(3);
  });

  test("the counted plants stay open through a rotation", async () => {
    const portrait = Dimensions.get("window");
    await openLayer("plant_count");
    await pressButton("See the plants");

    await act(() => Dimensions.set({ window: { ...portrait, width: 640, height: 360 } }));
    await act(() => Dimensions.set({ window: portrait }));

    expect(screen.getByText("Counted plants")).toBeOnTheScreen();
  });

  test("a tap selects a patch that has no numbered marker", async () => {
    const shape = { ...SMALL_FIELD, patchCount: 11 };
    await openLayer("weeds", createSyntheticFlight(shape));

    await pressMap(getScatteredPosition(shape, 10));

    expect(screen.getByRole("button", { name: /Weed patch 11.*Navigate to/ })).toBeOnTheScreen();
  });

  test("ground between samples is not called weed-free", async () => {
    const app = await createViewerApp([
      createSyntheticFlight({ layout: "samples", patchCount: 0 }),
    ]);
    await app.openViewer("weeds");
    await screen.findByText("No weeds found");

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
    await app.setConditions({ locationFix: { ...THINNEST_CELL, accuracyM: 3 } });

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
    [
      {
        status: "processing",
        progress: { stage: "rendering", progressPct: 62, remainingSeconds: 240 },
      },
      "Stitching the map · 62% · 4 min left",
    ],
  ])("a product with %j says why it has no map", async (values, expectedText) => {
    await openWeeds(values);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("Retry queues a failed product", async () => {
    await openWeeds({ status: "failed" });

    await pressButton("Retry");

    expect(await screen.findByText("Waiting to retry")).toBeOnTheScreen();
  });

  test("a product without a result offers another mission", async () => {
    await openWeeds({ stats: { noResultReason: "no_rows" } });

    expect(await screen.findByRole("button", { name: "Plan mission" })).toBeOnTheScreen();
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
