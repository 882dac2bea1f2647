import { expect, test } from "vitest";
import {
  backProjectPixel,
  calculateGsdM,
  createPinholeLens,
  createRotation,
  projectPoint,
} from "../../src/camera/index.ts";
import { createFlatTerrain, getTerrainHeightM } from "../../src/terrain/index.ts";

const BARREL_DISTORTION = { k1: -0.41, k2: 0.33, k3: -0.28, p1: 0.001, p2: 0.001 };
const HILLSIDE = {
  westM: -100,
  southM: -100,
  cellSizeM: 200,
  columnCount: 2,
  rowCount: 2,
  heightsM: [-30, 30, -30, 30],
};

function createCamera({ yawDeg = 0, distortion = {} } = {}) {
  return {
    lens: { ...createPinholeLens(1600, 1200, 2000), ...distortion },
    center: { eastM: 0, northM: 0, upM: 100 },
    rotation: createRotation(yawDeg, -90),
  };
}

test("shows the ground to the east at the top of a photo taken facing east", () => {
  const pixel = projectPoint(createCamera({ yawDeg: 90 }), { eastM: 10, northM: 0, upM: 0 });

  expect(pixel).toEqual({ x: expect.closeTo(800), y: expect.closeTo(400) });
});

test("back-projects a corner pixel onto a hillside", () => {
  const point = backProjectPixel(createCamera(), HILLSIDE, { x: 1600, y: 0 });

  expect(point.upM).toBeCloseTo(getTerrainHeightM(HILLSIDE, point), 2);
});

test("projects a back-projected pixel onto itself through a strongly distorting lens", () => {
  const camera = createCamera({ yawDeg: 30, distortion: BARREL_DISTORTION });

  const pixel = projectPoint(camera, backProjectPixel(camera, HILLSIDE, { x: 20, y: 1190 }));

  expect(pixel).toEqual({ x: expect.closeTo(20), y: expect.closeTo(1190) });
});

test("does not fold a distant point back into the frame", () => {
  const camera = createCamera({ distortion: BARREL_DISTORTION });

  expect(projectPoint(camera, { eastM: 125, northM: 0, upM: 0 })).toBeNull();
});

test("has a ground sampling distance of height over focal length", () => {
  expect(calculateGsdM(createCamera(), createFlatTerrain(20))).toBeCloseTo(0.04, 6);
});
