import {
  calculateFittedCamera,
  type CornerOverlay,
  projectToScreen,
} from "../../src/map/viewport.ts";

const VISIBLE_BOTTOM = 400;

/** Fits a square into a visible map of 400 by 300 dp, and returns its edges on the screen. */
function fitSquare(cornerOverlays: CornerOverlay[]) {
  const insets = { top: 100, right: 0, bottom: 400, left: 0 };
  const layout = { width: 400, height: 800, insets, cornerOverlays };
  const viewport = { ...layout, camera: calculateFittedCamera([0, 0, 0.01, 0.01], layout) };
  const { x: left } = projectToScreen({ lat: 0, lng: 0 }, viewport);
  const { x: right, y: bottom } = projectToScreen({ lat: 0, lng: 0.01 }, viewport);
  return { left, right, bottom };
}

test("bounds are centered beside an overlay", () => {
  const { left, right } = fitSquare([{ width: 100, height: 180 }]);

  expect((left + right) / 2).toBeCloseTo(200);
});

test("bounds are fitted above a wide row of controls", () => {
  const { bottom } = fitSquare([{ width: 180, height: 68 }]);

  expect(bottom).toBeCloseTo(VISIBLE_BOTTOM - 68);
});

test("bounds are fitted beside a tall column of controls", () => {
  const { right } = fitSquare([{ width: 100, height: 180 }]);

  expect(right).toBeCloseTo(300);
});
