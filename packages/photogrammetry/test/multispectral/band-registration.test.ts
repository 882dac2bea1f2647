import { max } from "d3-array";
import { expect, test } from "vitest";
import { registerBands } from "../../src/multispectral/index.ts";

const [WIDTH_PX, HEIGHT_PX] = [640, 480];
const CHECK_PIXELS = [
  { x: 60, y: 60 },
  { x: 320, y: 240 },
  { x: 580, y: 420 },
];

/** Chirps, so that no shift maps the texture onto itself. */
function getLeafCover({ x, y }) {
  return (
    Math.sin((x * x) / 2500 + y / 9) + Math.sin((y * y) / 2000 - x / 7) + Math.sin((x * y) / 1500)
  );
}

function createBand(getRawValue, relativeOpticalCenterPx = { x: 0, y: 0 }) {
  const rawValues = new Uint16Array(WIDTH_PX * HEIGHT_PX).map((_, index) =>
    getRawValue({ x: (index % WIDTH_PX) + 0.5, y: Math.floor(index / WIDTH_PX) + 0.5 }),
  );
  const radiometry = { relativeOpticalCenterPx, calibratedHomography: null };
  return { widthPx: WIDTH_PX, heightPx: HEIGHT_PX, rawValues, radiometry, calibration: null };
}

const NIR = createBand((pixel) => 30_000 + 5000 * getLeafCover(pixel));

test("recovers an untagged shift and rotation between bands of opposite contrast", () => {
  const mapToNir = ({ x, y }) => ({ x: x + 0.008 * y + 5.3, y: y - 0.008 * x - 2.6 });
  const red = createBand((pixel) => 12_000 - 2000 * getLeafCover(mapToNir(pixel)));

  const mapToRed = registerBands(NIR, red);

  const errorsPx = CHECK_PIXELS.map((pixel) => {
    const { x, y } = mapToNir(mapToRed(pixel));
    return Math.hypot(x - pixel.x, y - pixel.y);
  });
  expect(max(errorsPx)).toBeLessThan(0.3);
});

test("keeps the factory's offset where a band shows only noise", () => {
  const getNoise = ({ x, y }) => 9000 + ((Math.sin(x * 12.9898 + y * 78.233) * 1e7) % 200);
  const red = createBand(getNoise, { x: -3, y: 2 });

  expect(registerBands(NIR, red)({ x: 100, y: 100 })).toEqual({ x: 97, y: 102 });
});
