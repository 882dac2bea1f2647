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
    properties: { name },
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
  await pressButton("Choose a file");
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

test("an unreadable file says what is wrong", async () => {
  await chooseFile("farm.kml", "<kml><Document>");

  expect(await screen.findByText(/farm\.kml is damaged/)).toBeVisible();
});

test("nothing can be imported offline", async () => {
  app.device.setConditions({ networkStatus: "offline" });

  await app.openScreen("BoundaryImport");

  expect(await screen.findByRole("button", { name: "Choose a file" })).toBeDisabled();
});
