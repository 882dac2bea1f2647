import type { Bounds } from "@cropmap/geo";
import { createMapController } from "../../src/map/map-controller.ts";
import { getVisibleCenter, projectToScreen } from "../../src/map/viewport.ts";

const BOUNDS: Bounds = [-93.62, 41.59, -93.61, 41.6];

function createLayout(panelHeight: number) {
  return { width: 390, height: 844, insets: { top: 100, right: 0, bottom: panelHeight, left: 0 } };
}

test("bounds stay above a panel that grows", () => {
  const controller = createMapController();
  controller.setLayout(createLayout(100), BOUNDS);

  controller.setLayout(createLayout(544), BOUNDS);

  expect(projectToScreen({ lat: 41.59, lng: -93.62 }, controller.state.viewport!).y).toBeLessThan(
    300,
  );
});

test("a camera that the user moved stays when the panel grows", () => {
  const controller = createMapController();
  const movedCamera = { center: { lat: 41, lng: -93 }, zoom: 12 };
  controller.setLayout(createLayout(100), BOUNDS);
  controller.setCamera(movedCamera);

  controller.setLayout(createLayout(544), BOUNDS);

  expect(controller.state.viewport?.camera).toEqual(movedCamera);
});

test("a rotation keeps the visible center of a camera that the user moved", () => {
  const controller = createMapController();
  controller.setLayout(createLayout(400), BOUNDS);
  controller.setCamera({ center: { lat: 41, lng: -93 }, zoom: 12 });
  const { lat, lng } = getVisibleCenter(controller.state.viewport!);

  const insets = { top: 56, right: 380, bottom: 0, left: 0 };
  controller.setLayout({ width: 844, height: 390, insets }, BOUNDS);

  expect(getVisibleCenter(controller.state.viewport!)).toEqual({
    lat: expect.closeTo(lat, 6),
    lng: expect.closeTo(lng, 6),
  });
});

test("requested bounds stay fitted when the panel grows", () => {
  const controller = createMapController();
  controller.setLayout(createLayout(100), BOUNDS);
  controller.fitBounds([-93, 41, -92.99, 41.01]);
  controller.setCamera(controller.state.cameraRequest!);

  controller.setLayout(createLayout(544), BOUNDS);

  expect(getVisibleCenter(controller.state.viewport!).lat).toBeCloseTo(41.005, 5);
});
