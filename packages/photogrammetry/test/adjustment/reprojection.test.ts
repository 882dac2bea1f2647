import { range } from "d3-array";
import { expect, test } from "vitest";
import { createCameras, updateBundle } from "../../src/adjustment/bundle.ts";
import { Reprojection } from "../../src/adjustment/reprojection.ts";
import { createPinholeLens, createRotation, projectPoint } from "../../src/camera/index.ts";

const STEP = 1e-7;
const POINT = { eastM: 25, northM: 10, upM: 3 };
const BUNDLE = {
  poses: [
    {
      lensIndex: 0,
      center: { eastM: 1, northM: -2, upM: 60 },
      rotation: createRotation(20, -80),
      stretch: 0,
      shear: 0,
    },
  ],
  lenses: [{ ...createPinholeLens(720, 540, 500), k1: -0.1, k2: 0.05, k3: 0.01 }],
};

function differentiateNumerically(parameter, axis) {
  const step = new Float64Array(16);
  step[parameter] = STEP;
  const project = (bundle) => projectPoint(createCameras(bundle)[0], POINT)[axis];
  return expect.closeTo((project(updateBundle(BUNDLE, step)) - project(BUNDLE)) / STEP, 2);
}

test.each([
  ["writePoseJacobian", range(0, 8)],
  ["writeLensJacobian", range(8, 16)],
])("%s agrees with finite differences of the camera model", (method, parameters) => {
  const [camera] = createCameras(BUNDLE);
  const reprojection = new Reprojection();
  reprojection.evaluate(camera, new Float64Array(Object.values(POINT)), 0, new Float32Array(2), 0);
  reprojection.differentiate(camera);
  const jacobian = new Float64Array(16);

  reprojection[method](camera, jacobian);

  expect([...jacobian]).toEqual(
    ["x", "y"].flatMap((axis) =>
      parameters.map((parameter) => differentiateNumerically(parameter, axis)),
    ),
  );
});
