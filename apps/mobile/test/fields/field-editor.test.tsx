import { calculateDistanceM, createPolygon, type LatLng } from "@cropmap/geo";
import { fireEvent, screen } from "@testing-library/react-native";
import { createRing, createSquareRing } from "../../../../packages/geo/test/shapes.ts";
import { createField } from "../../../server/test/support/records.ts";
import { saveField } from "../../src/database/records.ts";
import { fields } from "../../src/database/schema/fields.ts";
import {
  createTestApp,
  enterText,
  getMapProps,
  pressButton,
  pressMap,
  type TestApp,
} from "../support/test-app.tsx";

const CORNERS = createSquareRing(40);

let app: TestApp;
beforeEach(async () => {
  app = await createTestApp();
});

async function drawNewField(corners: LatLng[]) {
  await app.openScreen("FieldEditor", {});
  for (const corner of corners) await pressMap(corner);
  await enterText("Name", "North 40");
}

async function editStoredField(holes: LatLng[][] = []) {
  const field = createField({ boundary: createPolygon(CORNERS, holes), rowSpacingCm: 76 });
  await saveField(app.database, field);
  await app.openScreen("FieldEditor", { fieldId: field.id });
  await getMapProps();
}

async function saveAndReadField() {
  await pressButton("Save");
  await screen.findByRole("button", { name: "Plan mission" });
  return app.database.select().from(fields).get();
}

test("the area is shown while drawing", async () => {
  await drawNewField(CORNERS);

  expect(await screen.findByText("40 ha (98.8 ac)")).toBeVisible();
});

test("Save stores the name, crop and boundary", async () => {
  await drawNewField(CORNERS);
  await pressButton("Soybeans");

  expect(await saveAndReadField()).toMatchObject({
    name: "North 40",
    crop: "soybean",
    boundary: createPolygon(CORNERS),
  });
});

test("a boundary that crosses itself is reported before Save", async () => {
  await drawNewField([CORNERS[0], CORNERS[2], CORNERS[1], CORNERS[3]]);

  expect(await screen.findByText("The boundary crosses itself.")).toBeVisible();
});

test("a boundary that crosses itself keeps its outline", async () => {
  const corners = [CORNERS[0], CORNERS[2], CORNERS[1], CORNERS[3]];
  await drawNewField(corners);

  const outline = (await getMapProps()).sources.find(({ id }) => id === "draft-outline");

  expect(outline.shape.features[0].geometry).toEqual({
    ...createPolygon(corners),
    type: "MultiLineString",
  });
});

test("a blank name is reported beside its input", async () => {
  await drawNewField(CORNERS);
  await enterText("Name", "  ");

  await pressButton("Save");

  expect(await screen.findByText("Give the field a name.")).toBeVisible();
});

test("Undo removes the last corner", async () => {
  await drawNewField(CORNERS);

  await pressButton("Undo");

  expect(await screen.findByText("20 ha (49.4 ac)")).toBeVisible();
});

test("a selected corner can be removed", async () => {
  await editStoredField();

  await fireEvent(await screen.findByLabelText("Corner 2"), "accessibilityAction");
  await pressButton("Remove corner");

  expect((await saveAndReadField())?.boundary).toEqual(
    createPolygon([CORNERS[0], CORNERS[2], CORNERS[3]]),
  );
});

test("a hole that is left outside the boundary is reported", async () => {
  const [northWestCenter] = createRing([[-200, 200]]);
  await editStoredField([createSquareRing(1, northWestCenter).slice(0, 3)]);

  await fireEvent(await screen.findByLabelText("Corner 4"), "accessibilityAction");
  await pressButton("Remove corner");

  expect(await screen.findByText("A hole lies outside the boundary.")).toBeVisible();
});

test.each([
  ["A field needs at least 3 corners.", CORNERS.slice(0, 2)],
  ["A field must be larger than 0.1 ha (0.25 ac).", createSquareRing(0.05)],
])("Save is refused with '%s'", async (expectedMessage, corners) => {
  await drawNewField(corners);

  await pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test("a failed save is shown", async () => {
  await drawNewField(CORNERS);
  await app.database.run(
    "create trigger full before insert on fields begin select raise(fail, 'disk full'); end",
  );

  await pressButton("Save");

  expect(await screen.findByText("Couldn't save the field")).toBeVisible();
});

test("a midpoint handle inserts a corner", async () => {
  await editStoredField();

  await fireEvent(
    await screen.findByLabelText("Add a corner after corner 1"),
    "accessibilityAction",
  );

  expect(await screen.findByLabelText("Corner 5")).toBeVisible();
});

test("a boundary that is small on screen has no midpoint handles to intercept taps", async () => {
  await drawNewField(createSquareRing(1).slice(0, 3));

  await screen.findByLabelText("Corner 3");

  expect(screen.queryAllByLabelText(/^Add a corner/)).toEqual([]);
});

test("planting values are stored in metric units", async () => {
  await drawNewField(CORNERS);
  await pressButton("More");
  await enterText("Row spacing (optional)", "30");
  await enterText("Seeding rate (optional)", "34,000");
  await pressButton("Done");

  expect(await saveAndReadField()).toMatchObject({
    rowSpacingCm: 76.2,
    seedingRatePerAcre: 34_000,
  });
});

test("a value that was not edited is not rounded by saving", async () => {
  await editStoredField();
  await enterText("Name", "Renamed");

  expect((await saveAndReadField())?.rowSpacingCm).toBe(76);
});

test("typed coordinates move the map", async () => {
  await drawNewField([]);
  await getMapProps();
  await pressButton("Go to coordinates");
  await enterText("Latitude, longitude", "52.1, 5.2");

  await pressButton("Go");

  const { cameraRequest } = await getMapProps();
  expect(calculateDistanceM(cameraRequest.center, { lat: 52.1, lng: 5.2 })).toBeLessThan(200);
});

test("leaving with unsaved changes asks first", async () => {
  await drawNewField(CORNERS);

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

test("a confirmed deletion removes the field", async () => {
  await editStoredField();

  await pressButton("Delete field");
  await pressButton("Delete");

  expect(await screen.findByText("No fields yet — draw your first field.")).toBeVisible();
});
