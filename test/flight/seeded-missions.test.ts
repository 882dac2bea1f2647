import { expect, test } from "vitest";
import { compareEstimate } from "../../benchmarks/flight/estimate-cases.ts";
import { flyFaultMission } from "../../benchmarks/flight/fault-mission.ts";

// Seed 463 resumes within 3 m of a sampling stop; 829 awaits landing confirmation on a weak battery.
test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 463, 829])(
  "fault mission %i keeps every invariant",
  async (seed) => {
    expect((await flyFaultMission(seed)).violations).toEqual([]);
  },
);

test.each(["mini-4-pro", "mini-3"] as const)(
  "the estimates of a two-battery %s mission match its simulation",
  async (modelId) => {
    const result = await compareEstimate({
      conditions: { modelId },
      fieldWidthM: 350,
      fieldHeightM: 350,
      homeDistanceM: 900,
      settings: { speedMs: 2.5 },
    });

    expect(Math.abs(result.errorPct)).toBeLessThan(10);
    expect(result).toMatchObject({ estimatedBatteries: 2, simulatedBatteries: 2 });
  },
);
