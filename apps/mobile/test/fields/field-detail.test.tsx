import type { Product } from "@cropmap/contracts/product";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createField, createMission, createProduct } from "../../../server/test/support/records.ts";
import { saveField, saveMission } from "../../src/database/records.ts";
import { missions } from "../../src/database/schema/missions.ts";
import { products } from "../../src/database/schema/products.ts";
import { missionUploads } from "../../src/database/schema/uploads.ts";
import { createTestApp, pressButton } from "../support/test-app.tsx";

async function openFieldWithProduct(productValues: Partial<Product>) {
  const app = await createTestApp();
  const field = createField();
  const mission = createMission(field, { status: "done" });
  await saveField(app.database, field);
  await saveMission(app.database, mission);
  await app.database
    .insert(products)
    .values(createProduct(mission, { status: "ready", ...productValues }));
  await app.openScreen("FieldDetail", { fieldId: field.id });
  return app;
}

test("a plant count leads with its population", async () => {
  await openFieldWithProduct({ type: "plant_count", stats: { plantsPerAcre: 31_180 } });

  expect(await screen.findByText("31,200/ac")).toBeVisible();
});

test("an index from RGB photos is named Greenness (VARI)", async () => {
  await openFieldWithProduct({ type: "ndvi", stats: { vegetationIndex: "vari" } });

  expect(await screen.findByText("Greenness (VARI)")).toBeVisible();
});

test("a ready product without a number shows the reason", async () => {
  await openFieldWithProduct({ type: "plant_count", stats: { noResultReason: "blurred" } });

  expect(await screen.findByText("Photos too blurred")).toBeVisible();
});

test("a flight in processing shows its stage", async () => {
  const progress = { stage: "matching" as const, progressPct: 30, remainingSeconds: 200 };

  await openFieldWithProduct({ status: "processing", progress });

  expect(await screen.findByText("Matching the photos · 30%")).toBeVisible();
});

test("a failed product shows its reason", async () => {
  await openFieldWithProduct({ status: "failed", failureReason: "The photos don't overlap." });

  expect(await screen.findByText("The photos don't overlap.")).toBeVisible();
});

describe("Retry of a failed product", () => {
  async function requestRetry() {
    const app = await openFieldWithProduct({ status: "failed", failureReason: "No overlap." });
    await pressButton("Retry");
    await waitFor(async () => expect(await app.database.$count(missionUploads)).toBe(1));
    await screen.findByText(/^The retry starts/);
    return app;
  }

  test("is disabled while its request is queued", async () => {
    await requestRetry();

    expect(screen.getByRole("button", { name: "Retry" })).toBeDisabled();
  });

  test("is enabled again once the server has answered", async () => {
    const { database } = await requestRetry();

    await act(
      async () => void (await database.update(missionUploads).set({ requestedPhotoCount: 6 })),
    );

    expect(await screen.findByRole("button", { name: "Retry", disabled: false })).toBeVisible();
  });
});

test("photos that the server rejected are listed under their reason", async () => {
  const rejectedPhotos = [{ reason: "Too dark.", photoCount: 3, fileNames: ["A.JPG", "B.JPG"] }];
  await openFieldWithProduct({ stats: { rejectedPhotos } });

  await pressButton("3 photos left out");

  expect(await screen.findByText("A.JPG, B.JPG and 1 more")).toBeVisible();
});

test("a field that no longer exists says so", async () => {
  const app = await createTestApp();

  await app.openScreen("FieldDetail", { fieldId: createField().id });

  expect(await screen.findByText("This field was deleted")).toBeVisible();
});

describe("flight history", () => {
  async function openFieldWithFlights(flightTimes: string[], status: Product["status"] = "ready") {
    const app = await createTestApp();
    const field = createField();
    const flights = flightTimes.map((flownAt) => createMission(field, { status: "done", flownAt }));
    await saveField(app.database, field);
    await app.database.insert(missions).values(flights);
    await app.database
      .insert(products)
      .values(flights.map((flight) => createProduct(flight, { status })));
    app.device.setConditions({ networkStatus: "offline" });
    await app.openScreen("FieldDetail", { fieldId: field.id });
    await screen.findByText("Missions");
  }

  const TWO_DATES = ["2024-06-04T09:00:00", "2024-05-21T09:00:00"];

  test("an older flight expands on a tap", async () => {
    await openFieldWithFlights(TWO_DATES);

    await fireEvent.press(screen.getByRole("button", { expanded: false }));

    expect(await screen.findAllByText("Orthomosaic")).toHaveLength(2);
  });

  test("an older flight that failed says so while it is collapsed", async () => {
    await openFieldWithFlights(TWO_DATES, "failed");

    expect(screen.getByRole("button", { expanded: false })).toHaveTextContent(/A map failed/);
  });

  test("flights of one day are titled with their times", async () => {
    await openFieldWithFlights(["2024-06-04T09:00:00", "2024-06-04T15:30:00"]);

    expect(screen.getByText("June 4, 2024, 3:30 PM")).toBeVisible();
  });

  test("200 missions are mounted one page at a time", async () => {
    await openFieldWithFlights(Array(200).fill(TWO_DATES[0]));

    await fireEvent.press(screen.getByText("Show 20 older missions"));

    expect(await screen.findAllByText("Maps ready")).toHaveLength(25);
  });
});
