import { expect, test } from "vitest";
import { applyQualityGate } from "../../src/alignment/quality-gate.ts";

const PASSING_METRICS = {
  usablePhotoCount: 40,
  matchedPhotoCount: 40,
  hasHeightTags: true,
  flyingHeightM: 60,
  overlappingPairCount: 100,
  connectedPairCount: 100,
  gpsResidualM: 1.5,
  seamMedianWorkingPx: 0.1,
  seamP95WorkingPx: 1,
};

test.each([
  ["good", {}],
  ["failed", { gpsResidualM: 12 }],
  ["failed", { seamMedianWorkingPx: 3 }],
  ["failed", { connectedPairCount: 33 }],
  ["approximate", { connectedPairCount: 90 }],
  ["approximate", { matchedPhotoCount: 39 }],
  ["approximate", { seamP95WorkingPx: 8 }],
])("gives the verdict %s with %o", (verdict, metrics) => {
  expect(applyQualityGate({ ...PASSING_METRICS, ...metrics }).verdict).toBe(verdict);
});
