import {
  calculateFittedCamera,
  type CornerOverlay,
  overlapsCornerOverlays,
  projectToScreen,
} from "../../src/map/viewport.ts";

const VISIBLE_TOP = 100;
const VISIBLE_BOTTOM = 400;

function createLayout(cornerOverlays: CornerOverlay[]) {
  const insets = { top: VISIBLE_TOP, right: 0, bottom: 400, left: 0 };
  return { width: 400, height: 800, insets, cornerOverlays };
}

/** Fits a square into a visible map of 400 by 300 dp, and returns its edges on the screen. */
function fitSquare(cornerOverlays: CornerOverlay[]) {
  const layout = createLayout(cornerOverlays);
  const viewport = { ...layout, camera: calculateFittedCamera([0, 0, 0.01, 0.01], layout) };
  const { x: left, y: top } = projectToScreen({ lat: 0.01, lng: 0 }, viewport);
  const { x: right, y: bottom } = projectToScreen({ lat: 0, lng: 0.01 }, viewport);
  return { left, top, right, bottom };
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

test("a marker on the north edge of the bounds is below the header", () => {
  const markerRadius = 15;

  const { top } = fitSquare([{ width: 180, height: 68 }]);

  expect(top - markerRadius).toBeGreaterThan(VISIBLE_TOP);
});

test.each([
  { position: "above the controls", top: 200, expected: false },
  { position: "on the controls", top: 250, expected: true },
  { position: "behind the panel", top: 420, expected: false },
])("overlapsCornerOverlays is $expected for a view $position", ({ top, expected }) => {
  const layout = createLayout([{ width: 180, height: 68 }]);

  expect(overlapsCornerOverlays(top, top + 100, layout)).toBe(expected);
});
