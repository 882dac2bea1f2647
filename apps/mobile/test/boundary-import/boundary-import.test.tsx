import { fireEvent, screen } from "@testing-library/react-native";
import { createSquare } from "../../../../packages/geo/test/shapes.ts";
import { createField } from "../../../server/test/support/records.ts";
import { saveField } from "../../src/database/records.ts";
import { fields } from "../../src/database/schema/fields.ts";
import { getExternalFile } from "../support/node-file-system.ts";
import { createTestApp, pressButton, type TestApp } from "../support/test-app.tsx";

const FARM = JSON.stringify({
  type: "FeatureCollection",
  features: Object.entries({ North: 40, Creek: 12, Garden: 0.05 }).map(([name, areaHa]) => ({
    type: "Feature",
    properties: { name, crop: name === "North" ? "MAIZE" : "115" },
    geometry: createSquare(areaHa),
  })),
});

let app: TestApp;
beforeEach(async () => {
  app = await createTestApp();
});

async function chooseFile(name: string, content: string) {
  const { fileSystem, pickers } = app.services;
  await fileSystem.writeBytes(name, Buffer.from(content));
  pickers.pickFile = () => getExternalFile(fileSystem.getAbsolutePath(name));
  await app.openScreen("BoundaryImport");
}

test("only the chosen fields are imported", async () => {
  await chooseFile("farm.geojson", FARM);

  await fireEvent.press(await screen.findByRole("checkbox", { name: /Creek/ }));
  await pressButton("Import 1 field");

  await screen.findByText("Plan mission");
  expect(await app.database.select().from(fields)).toMatchObject([{ name: "North" }]);
});

test("a bad field is listed with its reason", async () => {
  await chooseFile("farm.geojson", FARM);

  expect(await screen.findByRole("alert", { name: /Garden/ })).toHaveTextContent(
    /larger than 0\.1 ha/,
  );
});

test("a field that the account already has is not selected", async () => {
  await saveField(app.database, createField({ boundary: createSquare(40), areaHa: 40 }));

  await chooseFile("farm.geojson", FARM);

  expect(await screen.findByRole("checkbox", { name: /Already in your fields/ })).not.toBeChecked();
});

test.each([
  ["North", "corn"],
  ["Creek", null],
])("the crop attribute of %s is imported as %s", async (name, crop) => {
  await chooseFile("farm.geojson", FARM);

  await pressButton("Import 2 fields");

  await screen.findByText(/^2 fields/);
  expect(await app.database.select().from(fields)).toContainEqual(
    expect.objectContaining({ name, crop }),
  );
});

test("a cancelled picker keeps the selection", async () => {
  await chooseFile("farm.geojson", FARM);
  await fireEvent.press(await screen.findByRole("checkbox", { name: /Creek/ }));
  app.services.pickers.pickFile = async () => null;

  await pressButton("Choose another file");
  await pressButton("Import 1 field");

  expect(await screen.findByText("Plan mission")).toBeVisible();
});

test("leaving with a changed selection asks first", async () => {
  await chooseFile("farm.geojson", FARM);
  await fireEvent.press(await screen.findByRole("checkbox", { name: /Creek/ }));

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

test("only the first cards of a 500-field file are mounted", async () => {
  const features = Array(500).fill({ type: "Feature", geometry: createSquare(1) });

  await chooseFile("farm.geojson", JSON.stringify({ type: "FeatureCollection", features }));

  await screen.findByText("Import 500 fields");
  expect(screen.getAllByRole("checkbox").length).toBeLessThan(50);
});

test("an unreadable file says what is wrong", async () => {
  await chooseFile("farm.kml", "<kml><Document>");

  expect(await screen.findByText(/farm\.kml is damaged/)).toBeVisible();
});

test("nothing can be imported offline", async () => {
  app.device.setConditions({ networkStatus: "offline" });

  await app.openScreen("BoundaryImport");

  expect(await screen.findByRole("button", { name: "Choose a file" })).toBeDisabled();
});
