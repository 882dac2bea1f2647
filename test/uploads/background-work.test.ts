import { beforeEach, expect, test } from "vitest";
import {
  createBackgroundWork,
  OUTAGE_TIMEOUT_MILLIS,
} from "../../apps/mobile/src/features/uploads/background-work.ts";

const summaries = [
  { fieldName: "North 40", uploadedCount: 1, totalCount: 4, bandCount: 1, failedCaptureCount: 0 },
];
let work, notice;

beforeEach(() => {
  notice = null;
  work = createBackgroundWork({
    startBackgroundWork: (newNotice) => (notice = newNotice),
    stopBackgroundWork: () => (notice = null),
  });
});

test("does not start while uploads are blocked", () => {
  work.applyActivity({ summaries, isBlocked: true, timeMillis: 0 });

  expect(notice).toBeNull();
});

test("continues through a short outage", () => {
  work.applyActivity({ summaries, isBlocked: false, timeMillis: 0 });

  work.applyActivity({ summaries, isBlocked: true, timeMillis: OUTAGE_TIMEOUT_MILLIS - 1 });

  expect(notice).toEqual({
    title: "Waiting to upload North 40",
    text: "1 of 4 photos",
    progressPct: 25,
  });
});

test("stops at the outage timeout", () => {
  work.applyActivity({ summaries, isBlocked: false, timeMillis: 0 });

  work.applyActivity({ summaries, isBlocked: true, timeMillis: OUTAGE_TIMEOUT_MILLIS });

  expect(notice).toBeNull();
});
