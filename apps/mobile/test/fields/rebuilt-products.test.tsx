import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { missions } from "../../src/database/schema/missions.ts";
import { products } from "../../src/database/schema/products.ts";
import { createViewerApp } from "../scouting/viewer-app.ts";

const PROGRESS = { stage: "matching", progressPct: 20, remainingSeconds: null };

/** Each ready product gets a newer one of its type, which SQLite returns first. */
async function createRebuildingApp(replacementValues) {
  const app = await createViewerApp();
  const readyProducts = await app.database.delete(products).returning();
  const replacements = readyProducts.map((product) => ({
    ...product,
    id: randomUUID(),
    createdAt: new Date(Date.parse(product.createdAt) + 1000).toISOString(),
    stats: {},
    ...replacementValues,
  }));
  await app.database.insert(products).values([...replacements, ...readyProducts]);
  await app.database.update(missions).set({ status: replacementValues.status });
  return app;
}

test("the viewer shows the ready map while its replacement is processed", async () => {
  const app = await createRebuildingApp({ status: "processing", progress: PROGRESS });

  await app.openViewer("ndvi");

  expect(await screen.findByText("Opacity")).toBeOnTheScreen();
});

test("a field's progress excludes the products that are being replaced", async () => {
  const app = await createRebuildingApp({ status: "processing", progress: PROGRESS });

  await app.openScreen("Tabs");

  expect(await screen.findByText("Processing 20%")).toBeVisible();
});

test("a failed replacement offers Retry", async () => {
  const app = await createRebuildingApp({ status: "failed", failureReason: "No overlap." });

  await app.openScreen("FieldDetail", { fieldId: app.field.id });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeEnabled();
});
