import { beforeAll, expect, test } from "vitest";
import {
  alignBlock,
  mergeBlocks,
  planAlignment,
  readAlignment,
} from "../../src/alignment/index.ts";
import { extractFlight } from "./flight-store.ts";
import { measureTrueErrors } from "./ground-truth.ts";
import { simulateFlight } from "./simulated-flight.ts";

const blockFractions = [];
const mergeFractions = [];
let truth;
let flight;
let alignment;

beforeAll(async () => {
  const pattern = { type: "grid", frontOverlapPct: 75, sideOverlapPct: 70 };
  const simulated = await simulateFlight({ widthM: 260, lengthM: 220, altitudeM: 120, pattern });
  truth = simulated.truth;
  flight = await extractFlight(simulated.files);
  const { store } = flight;
  await planAlignment(flight);
  await alignBlock({ blockIndex: 0, store, onProgress: (value) => blockFractions.push(value) });
  await mergeBlocks({ store, onProgress: (value) => mergeFractions.push(value) });
  alignment = await readAlignment(store);
});

test("joins every photo into one map", () => {
  expect(alignment.quality).toMatchObject({
    verdict: "good",
    matchedPhotoCount: flight.photoIds.length,
    componentCount: 1,
  });
});

test("recovers the scale within 0.5 %", () => {
  expect(measureTrueErrors(alignment, truth).scaleErrorPct).toBeLessThan(0.5);
});

test("has a position error below its positionAccuracyM", () => {
  expect(measureTrueErrors(alignment, truth).meanPositionErrorM).toBeLessThan(
    alignment.quality.positionAccuracyM,
  );
});

test.each([
  ["alignBlock", blockFractions],
  ["mergeBlocks", mergeFractions],
])("%s reports progress that rises to 1", (_, fractions) => {
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test("produces a JSON-serializable alignment", () => {
  expect(JSON.parse(JSON.stringify(alignment))).toEqual(alignment);
});

test("leaves no step between two blocks that were solved separately", async () => {
  const { store } = flight;
  expect(await planAlignment({ ...flight, workerCount: 2 })).toEqual({ blockCount: 2 });
  await alignBlock({ blockIndex: 1, store });
  await alignBlock({ blockIndex: 0, store });

  const merged = await mergeBlocks({ store });

  const halfPixelM = merged.quality.gsdCm / 200;
  expect(merged.quality).toMatchObject({ verdict: "good", componentCount: 1 });
  expect(measureTrueErrors(merged, truth).maxSeamStepM).toBeLessThan(halfPixelM);
});
