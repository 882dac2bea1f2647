import { screen, waitFor } from "@testing-library/react-native";
import { createSquare } from "../../../../packages/geo/test/shapes.ts";
import { updateField } from "../../src/database/records.ts";
import { readElevationGrid } from "../../src/features/planner/elevation/elevation-store.ts";
import { pressButton } from "../support/test-app.tsx";
import {
  createFakeServer,
  createFakeWindForecast,
  moveSlider,
  openNewPlan,
} from "./planner-app.ts";

describe("wind", () => {
  function openInWind(...speedsMs: number[]) {
    return openNewPlan({
      services: { fetch: createFakeServer(createFakeWindForecast(...speedsMs)) },
    });
  }

  test("more than 10 m/s at flight height warns", async () => {
    await openInWind(10.7, 11, 6);

    expect(await screen.findByText(/^Strong wind, 24 mph NW, until/)).toBeOnTheScreen();
  });

  test("the warning does not block the mission", async () => {
    await openInWind(10.7);

    await screen.findByText(/^Strong wind/);

    expect(await screen.findByRole("button", { name: /^Export/, disabled: false })).toBeVisible();
  });

  test("flying lower ends the warning", async () => {
    await openInWind(10.7);

    await moveSlider("Altitude", 40);

    expect(await screen.findByText("Wind 19 mph NW.")).toBeOnTheScreen();
  });

  test("the panel opens the next hours", async () => {
    await openInWind(5, 12);

    await pressButton(/^Wind/);

    expect(await screen.findByText("Strong, 27 mph")).toBeVisible();
  });

  test("the panel is hidden when the request fails", async () => {
    await openNewPlan();

    await screen.findByRole("button", { name: /^Export/, disabled: false });
    expect(screen.queryByText(/wind/i)).toBeNull();
  });
});

describe("terrain", () => {
  test("without elevation the plan says that it assumes level ground", async () => {
    await openNewPlan();

    expect(screen.getByText("This plan assumes level ground")).toBeOnTheScreen();
  });

  test("downloaded elevation raises the return altitude over high ground", async () => {
    await openNewPlan({ services: { fetch: createFakeServer() } });

    expect(await screen.findByText(/^Raised to 29\d ft/)).toBeOnTheScreen();
  });

  test("a boundary that moves off its grid gets a new one", async () => {
    const app = await openNewPlan({ services: { fetch: createFakeServer() } });
    await screen.findByText("Follows the terrain");

    await updateField(app.database, app.field.id, {
      boundary: createSquare(40, { lat: 42, lng: -93 }),
    });

    await waitFor(async () =>
      expect((await readElevationGrid(app.database, app.field.id))?.bounds[1]).toBeCloseTo(42, 1),
    );
  });
});
