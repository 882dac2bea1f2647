import { screen } from "@testing-library/react-native";
import { createField, createMission, createProduct } from "../../../server/test/support/records.ts";
import { saveField, saveMission } from "../../src/database/records.ts";
import { fields } from "../../src/database/schema/fields.ts";
import { products } from "../../src/database/schema/products.ts";
import { createTestApp, enterText, type TestApp } from "../support/test-app.tsx";

let app: TestApp;
beforeEach(async () => {
  app = await createTestApp();
});

test("an empty account is invited to draw its first field", async () => {
  await app.openScreen("Tabs");

  expect(await screen.findByText("No fields yet — draw your first field.")).toBeVisible();
});

test("a device whose first sync failed does not claim that the account is empty", async () => {
  await app.account.sync.synchronize().catch(() => {});

  await app.openScreen("Tabs");

  expect(await screen.findByText("Couldn't load your fields")).toBeVisible();
});

test("a field shows its crop and its area in both units", async () => {
  await saveField(app.database, createField({ areaHa: 40 }));

  await app.openScreen("Tabs");

  expect(await screen.findByText("Corn · 40 ha (98.8 ac)")).toBeVisible();
});

test("a field shows its last flight date and its refresh date", async () => {
  const field = createField({ refreshedAt: "2024-06-05T12:00:00" });
  await saveField(app.database, field);
  await saveMission(
    app.database,
    createMission(field, { status: "done", flownAt: "2024-05-21T12:00:00" }),
  );
  await saveMission(
    app.database,
    createMission(field, { status: "done", flownAt: "2024-06-04T12:00:00" }),
  );

  await app.openScreen("Tabs");

  expect(await screen.findByText("Flown Jun 4, 2024 · Refreshed Jun 5, 2024")).toBeVisible();
});

test("a field in processing shows the mean progress of its products", async () => {
  const field = createField();
  const mission = createMission(field, { status: "processing" });
  await saveField(app.database, field);
  await saveMission(app.database, mission);
  const progress = { stage: "rendering" as const, progressPct: 24, remainingSeconds: null };
  await app.database
    .insert(products)
    .values([
      createProduct(mission, { status: "ready" }),
      createProduct(mission, { type: "ndvi", status: "processing", progress }),
    ]);

  await app.openScreen("Tabs");

  expect(await screen.findByText("Processing 62%")).toBeVisible();
});

test("a product without a result is not counted as a map", async () => {
  const field = createField();
  const mission = createMission(field, { status: "done" });
  await saveField(app.database, field);
  await saveMission(app.database, mission);
  await app.database.insert(products).values([
    createProduct(mission, { status: "ready" }),
    createProduct(mission, {
      type: "weeds",
      status: "ready",
      stats: { noResultReason: "blurred" },
    }),
  ]);

  await app.openScreen("Tabs");

  expect(await screen.findByText("1 map ready")).toBeVisible();
});

test("an interrupted mission is shown as partly flown", async () => {
  const field = createField();
  await saveField(app.database, field);
  await saveMission(app.database, createMission(field, { status: "ready", resumeIndex: 40 }));

  await app.openScreen("Tabs");

  expect(await screen.findByText("Partly flown")).toBeVisible();
});

test("numbers in names are sorted by value", async () => {
  for (const name of ["Lot 10", "lot 2", "Lot 1"])
    await saveField(app.database, createField({ name }));

  await app.openScreen("Tabs");

  const names = (await screen.findAllByText(/^lot/i)).map(({ props }) => props.children);
  expect(names).toEqual(["Lot 1", "lot 2", "Lot 10"]);
});

test("only the first cards of 1,000 fields are mounted", async () => {
  await app.database.insert(fields).values(Array.from({ length: 1000 }, () => createField()));
  app.device.setConditions({ networkStatus: "offline" });

  await app.openScreen("Tabs");

  await screen.findByText(/^1,000 fields/);
  expect(screen.getAllByText("North 40").length).toBeLessThan(50);
});

test("search ignores case and accents", async () => {
  await saveField(app.database, createField({ name: "Pré du Moulin" }));
  await saveField(app.database, createField({ name: "North 40" }));
  await app.openScreen("Tabs");

  await enterText("Search fields", "PRE");

  expect(screen.getByText("Pré du Moulin")).toBeVisible();
  expect(screen.queryByText("North 40")).toBeNull();
});

test("fields cannot be created offline", async () => {
  app.device.setConditions({ networkStatus: "offline" });

  await app.openScreen("Tabs");

  expect(await screen.findByRole("button", { name: "New field" })).toBeDisabled();
});
